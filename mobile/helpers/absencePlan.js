import { getAbsenceAction } from '@inglenook/domain/absenceActions';
import { isAirTemperatureDevice } from '@inglenook/domain/devices';

const ACTIONS = ['frostProtection', 'lowestSetpoint', 'off', 'lowSpeed', 'unchanged'];

/** True for a device that takes no commands, and so has no part in an absence. */
export function isSensor(device) {
  return getAbsenceAction(device, null, {}) === null;
}

/**
 * @param {object} plan
 * @param {object[]} plan.devices
 * @param {Record<string, object | null>} plan.statesByDeviceId
 * @param {object | null} plan.absence Once it is active, the actions that it recorded count.
 * @param {boolean} plan.isVentilationEnabled
 * @returns {{ action: string, devices: object[] }[]} The non-empty groups. Sensors are in none.
 */
export function groupDevicesByAction({ devices, statesByDeviceId, absence, isVentilationEnabled }) {
  const recordedActions = absence?.status === 'active' ? absence.deviceActions : {};
  const getAction = (device) =>
    recordedActions[device.id] ??
    getAbsenceAction(device, statesByDeviceId[device.id], { isVentilationEnabled })?.action;

  return ACTIONS.map((action) => ({
    action,
    devices: devices.filter((device) => getAction(device) === action),
  })).filter((group) => group.devices.length > 0);
}

/**
 * The heaters of a room start together; a tank, a heat pump and a device without a room stand alone.
 *
 * @param {object[]} preheatStarts The field of an Absence.
 * @param {{ devices: object[], rooms: object[] }} site
 * @returns {{ id: string, name: string, starts: object[] }[]} Rooms and devices, earliest first.
 */
export function groupPreheatStarts(preheatStarts, { devices, rooms }) {
  const sortedStarts = [...preheatStarts].sort(
    (a, b) => Date.parse(a.startAt) - Date.parse(b.startAt),
  );
  const groupsById = new Map();
  for (const start of sortedStarts) {
    const device = devices.find(({ id }) => id === start.deviceId);
    if (!device) continue;

    const room = isAirTemperatureDevice(device) && rooms.find(({ id }) => id === device.roomId);
    const { id, name } = room || device;
    if (!groupsById.has(id)) groupsById.set(id, { id, name, starts: [] });
    groupsById.get(id).starts.push(start);
  }
  return [...groupsById.values()];
}

/**
 * @param {object[]} starts Those of one group of `groupPreheatStarts`.
 * @param {object} absence
 * @returns {'planned' | 'unconfirmed' | 'changed' | 'started'} `started` only while every device
 *   of the group follows its start.
 */
export function getPreheatStatus(starts, absence) {
  const hasDeviceIn = (deviceIds) => starts.some(({ deviceId }) => deviceIds.includes(deviceId));

  if (!starts[0].isStarted) return 'planned';
  if (hasDeviceIn(absence.unconfirmedDeviceIds)) return 'unconfirmed';
  const changedDeviceIds = [...absence.notFollowingDeviceIds, ...absence.changedFromAppDeviceIds];
  return hasDeviceIn(changedDeviceIds) ? 'changed' : 'started';
}
