import { isSettingApplied } from '@inglenook/domain/commands';
import { getSetpointRange } from '@inglenook/domain/setpoints';

// A valve reads as `heat` at 21 °C and at 8 °C alike, so a return's mode does not prove that the
// room is heated again. Each function takes a DesiredSetting, and concerns its `setpointC`.

export function getSetpointCommand({ setpointC }) {
  return { field: 'setpointC', value: String(setpointC) };
}

/** @returns {boolean} True when the device reports the desired mode with another setpoint. */
export function isSetpointOutstanding(desired, state) {
  if (desired.setpointC === null || !isSettingApplied(state, desired)) return false;
  return state.setpointC !== null && !isSettingApplied(state, getSetpointCommand(desired));
}

/** @returns {boolean} True when the device heats to its lowest setpoint and a higher one is desired. */
export function isAtFrostSetpoint(desired, device) {
  const range = getSetpointRange(device, 'heat');
  const setpointC = device.state?.setpointC ?? null;
  if (desired.setpointC === null || range === null || setpointC === null) return false;
  const isHeating = !['off', 'cool'].includes(device.state.mode);
  return isHeating && setpointC <= range.minC && desired.setpointC > range.minC;
}
