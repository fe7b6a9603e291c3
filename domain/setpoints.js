import { hasCapability } from './devices.js';
import { clampNumber, roundToStep } from './numbers.js';
import { convertToCelsius, convertToFahrenheit } from './temperatureUnits.js';

export const SETPOINT_STEP_C = 0.5;
export const FROST_SETPOINT_C = 7;
/** A heater's setpoint in each mode until the user chooses another. */
export const DEFAULT_SETPOINTS_C = { comfort: 20, eco: 17, frostProtection: FROST_SETPOINT_C };

const HEATING_LIMITS = { minC: FROST_SETPOINT_C, maxC: 30 };
const COOLING_LIMITS = { minC: 16, maxC: 30 };
const WATER_HEATER_LIMITS = { minC: 40, maxC: 65 };

function getSetpointLimits(kind, mode) {
  if (kind === 'waterHeater') return WATER_HEATER_LIMITS;
  return mode === 'cool' ? COOLING_LIMITS : HEATING_LIMITS;
}

/**
 * The setpoints that a user may choose: the device's own range within the product's limits.
 *
 * @param {object} device
 * @param {string|null} mode The device's current mode.
 * @returns {{ minC: number, maxC: number, stepC: number }|null} Null when there is no choice.
 */
export function getSetpointRange(device, mode) {
  if (!hasCapability(device, 'setpointC')) return null;

  const limits = getSetpointLimits(device.kind, mode);
  const deviceRange = device.setpointRange ?? { ...limits, stepC: SETPOINT_STEP_C };
  const stepC = Math.max(roundToStep(deviceRange.stepC, SETPOINT_STEP_C), SETPOINT_STEP_C);
  const minC = Math.ceil(Math.max(deviceRange.minC, limits.minC) / stepC) * stepC;
  const maxC = Math.floor(Math.min(deviceRange.maxC, limits.maxC) / stepC) * stepC;
  return minC < maxC ? { minC, maxC, stepC } : null;
}

/** False in the modes that have no setpoint of the user's: `off` and `frostProtection`. */
export function isSetpointAdjustable(mode) {
  return mode !== 'off' && mode !== 'frostProtection';
}

/** @returns {number} The setpoint of `range` that is nearest to `tempC`. */
export function snapSetpoint(tempC, range) {
  return clampNumber(roundToStep(tempC, range.stepC), range.minC, range.maxC);
}

/**
 * One tap of the stepper. In Fahrenheit it moves 1 °F, unless the device's step is coarser.
 *
 * @param {object} step
 * @param {number} step.setpointC
 * @param {1|-1} step.direction
 * @param {{ minC: number, maxC: number, stepC: number }} step.range
 * @param {'celsius'|'fahrenheit'} step.temperatureUnit
 * @returns {number} The next setpoint in °C, within the range.
 */
export function stepSetpoint({ setpointC, direction, range, temperatureUnit }) {
  if (temperatureUnit === 'fahrenheit' && range.stepC === SETPOINT_STEP_C) {
    const nextSetpointF = Math.round(convertToFahrenheit(setpointC)) + direction;
    return snapSetpoint(convertToCelsius(nextSetpointF), range);
  }
  return snapSetpoint(setpointC + direction * range.stepC, range);
}
