import { isAirTemperatureDevice } from './devices.js';
import { getMean } from './numbers.js';

export const MIXED_MODE = 'mixed';

function isClimateDevice(device) {
  return device.kind !== 'waterHeater' && device.kind !== 'ventilation';
}

function listReadings(members, field) {
  return members.map(({ state }) => state?.[field] ?? null).filter((value) => value !== null);
}

function getCommonMode(modes) {
  if (modes.length === 0) return null;
  return modes.every((mode) => mode === modes[0]) ? modes[0] : MIXED_MODE;
}

/**
 * @param {object[]} devices The room's devices.
 * @param {Object<string, object>} statesByDeviceId
 * @returns {{ tempC: number|null, minSetpointC: number|null, maxSetpointC: number|null,
 *   mode: string|null }} `tempC` is the mean air temperature of the online devices. Setpoints and
 *   mode come from the heating and cooling devices; `mode` is MIXED_MODE when they differ.
 */
export function summarizeRoom(devices, statesByDeviceId) {
  const members = devices.map((device) => ({ device, state: statesByDeviceId[device.id] }));
  const sensingMembers = members.filter(
    ({ device }) => device.online && isAirTemperatureDevice(device),
  );
  const climateMembers = members.filter(({ device }) => isClimateDevice(device));
  const regulatingMembers = climateMembers.filter(
    ({ device, state }) => isAirTemperatureDevice(device) && state?.mode !== 'off',
  );
  const setpointsC = listReadings(regulatingMembers, 'setpointC');

  return {
    tempC: getMean(listReadings(sensingMembers, 'tempC')),
    minSetpointC: setpointsC.length > 0 ? Math.min(...setpointsC) : null,
    maxSetpointC: setpointsC.length > 0 ? Math.max(...setpointsC) : null,
    mode: getCommonMode(listReadings(climateMembers, 'mode')),
  };
}
