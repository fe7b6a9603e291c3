import { COMMAND_FIELDS, findCommandError } from './commands.js';
import { hasCapability, isAirTemperatureDevice, isHeatingDevice } from './devices.js';
import { DEFAULT_SETPOINTS_C, getSetpointRange } from './setpoints.js';

// An air conditioner has comfort, eco and frost protection as heating setpoints.
const AIR_CON_HEATING_MODES = ['heat', 'auto', 'comfort', 'eco', 'frostProtection'];

const FROST_PROTECTION = { action: 'frostProtection', field: 'mode', value: 'frostProtection' };
const MODE_OFF = { action: 'off', field: 'mode', value: 'off' };
const FAN_OFF = { action: 'off', field: 'fanSpeed', value: '0' };
const FAN_LOW = { action: 'lowSpeed', field: 'fanSpeed', value: '1' };
const UNCHANGED = { action: 'unchanged', field: null, value: null };

/**
 * @param {object} device
 * @param {string|null} mode The device's mode, which decides for an air conditioner only.
 */
export function isUsedForHeating(device, mode) {
  return device.kind === 'airCon' ? AIR_CON_HEATING_MODES.includes(mode) : isHeatingDevice(device);
}

function listHeatingActions(device, mode) {
  // In `auto`, a device that can cool would cool the room down to its lowest setpoint.
  const isCooling = mode === 'cool' || (mode === 'auto' && device.modes.includes('cool'));
  if (isCooling || mode === 'off') return [FROST_PROTECTION, MODE_OFF];

  const range = getSetpointRange(device, 'heat');
  if (range === null) return [FROST_PROTECTION];

  const lowestSetpoint = { action: 'lowestSetpoint', field: 'setpointC', value: `${range.minC}` };
  const isMinimumAboveEco = isAirTemperatureDevice(device) && range.minC > DEFAULT_SETPOINTS_C.eco;
  return isMinimumAboveEco
    ? [FROST_PROTECTION, MODE_OFF, lowestSetpoint]
    : [FROST_PROTECTION, lowestSetpoint];
}

function listPreferredActions(device, mode, isVentilationEnabled) {
  if (device.kind === 'ventilation') {
    return isVentilationEnabled ? [FAN_LOW] : [MODE_OFF, FAN_OFF, FAN_LOW];
  }
  return isUsedForHeating(device, mode) ? listHeatingActions(device, mode) : [MODE_OFF];
}

/**
 * What an absence does to a device.
 *
 * @param {object} device
 * @param {object|null} [state] Its DeviceState.
 * @param {{ isVentilationEnabled: boolean }} absence
 * @returns {{ action: 'frostProtection'|'lowestSetpoint'|'off'|'lowSpeed'|'unchanged',
 *   field: string|null, value: string|null }|null} `field` and `value` are those of the command,
 *   and null with `unchanged`. The result is null for a sensor.
 */
export function getAbsenceAction(device, state, { isVentilationEnabled }) {
  const isControllable = COMMAND_FIELDS.some((field) => hasCapability(device, field));
  if (device.kind === 'interface' && !isControllable) return null;

  const mode = state?.mode ?? null;
  const actions = listPreferredActions(device, mode, isVentilationEnabled);
  return actions.find((action) => findCommandError(device, mode, action) === null) ?? UNCHANGED;
}
