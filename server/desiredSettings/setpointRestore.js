import { isSettingApplied } from '@inglenook/domain/commands';
import { getSetpointRange } from '@inglenook/domain/setpoints';

// A valve reads as `heat` at 21 °C and at 8 °C alike, so a return's mode does not prove that the
// room is heated again. These functions take the `setpointC` of a DesiredSetting into account.

export function getSetpointCommand({ setpointC }) {
  return { field: 'setpointC', value: String(setpointC) };
}

/** @returns {boolean} True when the device reports the desired mode with another setpoint. */
export function isSetpointOutstanding(state, desired) {
  if (desired.setpointC === null || !isSettingApplied(state, desired)) return false;
  return state.setpointC !== null && !isSettingApplied(state, getSetpointCommand(desired));
}

export function isAppliedWithSetpoint(state, desired) {
  return isSettingApplied(state, desired) && !isSetpointOutstanding(state, desired);
}

/** @returns {boolean} True when the device heats to its lowest setpoint, in whatever mode. */
export function isAtFrostSetpoint(device) {
  const range = getSetpointRange(device, 'heat');
  const setpointC = device.state?.setpointC ?? null;
  if (range === null || setpointC === null) return false;
  return setpointC <= range.minC && !['off', 'cool'].includes(device.state.mode);
}
