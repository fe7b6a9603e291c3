import { hasCapability, MAX_FAN_SPEED } from './devices.js';
import { SECOND_MS } from './durations.js';
import { getSetpointRange, SETPOINT_STEP_C } from './setpoints.js';

export const COMMAND_TIMEOUT_MS = 15 * SECOND_MS;
export const COMMAND_FIELDS = ['setpointC', 'mode', 'fanSpeed'];

/**
 * @param {string} field
 * @param {string} value A command's value, which is always a string.
 * @returns {string|number} The value as a DeviceState holds it; NaN for a malformed number.
 */
export function parseCommandValue(field, value) {
  if (field === 'mode') return value;
  return /^-?\d+(\.\d+)?$/.test(value) ? Number(value) : NaN;
}

/**
 * @param {object} [state] A DeviceState.
 * @param {{ field: string, value: string }} setting A command or a desired setting.
 * @returns {boolean} True when the state holds the value. A setpoint may differ by up to half a
 *   step, because a Fahrenheit device cannot hold every Celsius value.
 */
export function isSettingApplied(state, { field, value }) {
  const stateValue = state?.[field] ?? null;
  if (stateValue === null) return false;

  const expectedValue = parseCommandValue(field, value);
  if (field === 'setpointC') return Math.abs(stateValue - expectedValue) <= SETPOINT_STEP_C / 2;
  return stateValue === expectedValue;
}

function findSetpointError(device, mode, value) {
  const range = getSetpointRange(device, mode);
  if (range === null) return `setpointC has no allowed range in mode ${mode}`;

  const setpointC = parseCommandValue('setpointC', value);
  if (!(setpointC >= range.minC && setpointC <= range.maxC)) {
    return `setpointC must be between ${range.minC} and ${range.maxC}, received ${value}`;
  }
  if (setpointC % range.stepC !== 0) {
    return `setpointC must be a multiple of ${range.stepC}, received ${value}`;
  }
  return null;
}

function findChoiceError(field, value, choices) {
  if (choices.includes(parseCommandValue(field, value))) return null;
  return `${field} must be one of ${choices.join(', ')}, received ${value}`;
}

/** @returns {number[]} The speeds that the device offers, ascending; 0 is off. */
export function listFanSpeeds(device) {
  const minFanSpeed = device.minFanSpeed ?? 0;
  const maxFanSpeed = device.maxFanSpeed ?? MAX_FAN_SPEED;
  return Array.from({ length: maxFanSpeed - minFanSpeed + 1 }, (_, index) => minFanSpeed + index);
}

/**
 * @param {object} device
 * @param {string|null} mode The device's current mode, which decides the setpoint limits.
 * @param {{ field: string, value: string }} command
 * @returns {string|null} Why the device cannot take the command, or null when it can.
 */
export function findCommandError(device, mode, { field, value }) {
  if (!hasCapability(device, field)) return `field ${field} is not a capability of the device`;
  if (field === 'setpointC') return findSetpointError(device, mode, value);
  return findChoiceError(field, value, field === 'mode' ? device.modes : listFanSpeeds(device));
}
