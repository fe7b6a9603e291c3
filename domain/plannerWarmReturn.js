import { isUsedForHeating } from './absenceActions.js';
import { isSettingApplied } from './commands.js';
import { isAirTemperatureDevice } from './devices.js';
import { getModeSetpointC, hasOwnWarmUp, planEarlyStart } from './plannerEarlyStart.js';
import { isWarmUpMode } from './preheat.js';
import { FROST_SETPOINT_C } from './setpoints.js';

function isHeatingAtReturn(device, { field, value }) {
  if (field === 'setpointC') return true;
  return (device.kind === 'waterHeater' || isUsedForHeating(device, value)) && isWarmUpMode(value);
}

/** @returns {object} `setting` at the time that the device would need if it were alone. */
function planOwnStart(site, device, setting, now) {
  const { entries, startAt } = site.absence;
  const { priorValue, priorSetpointC } = entries[device.id];
  const restoredSetpointC = setting.value === String(priorValue) ? priorSetpointC : null;
  const targetC = restoredSetpointC ?? getModeSetpointC(device, setting.value);
  const warmUp = { site, device, targetC, setbackAt: startAt, setbackC: FROST_SETPOINT_C };
  return planEarlyStart(setting, warmUp, now);
}

/** @returns {object[]} `device`, and the devices that heat the air of the same room. */
function listRoomGroup(site, device) {
  if (device.roomId === null || !isAirTemperatureDevice(device)) return [device];
  return site.devices.filter(
    (other) => other.roomId === device.roomId && isAirTemperatureDevice(other),
  );
}

/** A heat pump that heats water, and that the user has linked to nothing, may feed any room. */
function listFedDevices(site, device) {
  const linkedDevices = site.devices.filter(({ heatPumpId }) => heatPumpId === device.id);
  const mayFeedAnyRoom = linkedDevices.length === 0 && !hasOwnWarmUp(device);
  return mayFeedAnyRoom ? site.devices.filter(isAirTemperatureDevice) : linkedDevices;
}

/** @returns {object} `setting` at the earliest own start of its room and of the rooms it feeds. */
function planGroupStart(site, device, setting, ownStarts) {
  const group = [device, ...listFedDevices(site, device)].flatMap((member) =>
    listRoomGroup(site, member),
  );
  const groupIds = new Set(group.map(({ id }) => id));
  const starts = ownStarts.filter(({ deviceId }) => groupIds.has(deviceId));
  if (starts.length === 0) return setting;

  const [{ applyAt, earlyStart }] = starts.sort((a, b) => a.applyAt - b.applyAt);
  const offlineApplyAt = new Date(Math.min(...starts.map((start) => start.offlineApplyAt)));
  return { ...setting, applyAt, offlineApplyAt, earlyStart };
}

/**
 * Moves return settings earlier, so that rooms are warm and tanks hot at `returnAt`. The heaters
 * of a room start together, and a heat pump starts with the earliest room that it feeds.
 *
 * @param {import('./planner.js').PlanningSite} site
 * @param {import('./planner.js').PlannedSetting[]} returnSettings One per device, at `returnAt`.
 * @param {Date} now
 * @returns {import('./planner.js').PlannedSetting[]}
 */
export function planWarmReturn(site, returnSettings, now) {
  const getDevice = ({ deviceId }) => site.devices.find(({ id }) => id === deviceId);
  const isHeating = (setting) => isHeatingAtReturn(getDevice(setting), setting);

  const ownStarts = returnSettings
    .filter((setting) => isHeating(setting) && hasOwnWarmUp(getDevice(setting)))
    .map((setting) => planOwnStart(site, getDevice(setting), setting, now));

  return returnSettings.flatMap((setting) => {
    if (!isHeating(setting)) return [setting];

    const device = getDevice(setting);
    const start = planGroupStart(site, device, setting, ownStarts);
    // A due start leaves the bridge's plan, which then needs the return until the device follows.
    const isReturnRequired = start.applyAt <= now && !isSettingApplied(device.state, setting);
    return isReturnRequired ? [start, setting] : [start];
  });
}
