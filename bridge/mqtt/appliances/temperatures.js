import { clampNumber, roundToStep } from '@inglenook/domain/numbers';
import { SETPOINT_STEP_C } from '@inglenook/domain/setpoints';
import { convertToCelsius, convertToFahrenheit } from '@inglenook/domain/temperatureUnits';
import { createNumberChannel, getPrefixedTopics } from '../channels.js';

/** `fahrenheitThreshold`: when no unit is announced, a setpoint from there up is in °F. */
const AIR_DEFAULTS = { minC: 7, maxC: 35, fahrenheitThreshold: 40 };
const WATER_DEFAULTS = { minC: 43.3, maxC: 60, fahrenheitThreshold: 90 };

/** Removes the floating-point noise of a conversion or of a 0.1 step. */
export function roundToHundredths(number) {
  return Number(number.toFixed(2));
}

/** @returns {object} The `temperature` and `setpoint` channels of a climate or a water heater. */
export function createTemperatureChannels(config) {
  return {
    temperature: createNumberChannel(getPrefixedTopics(config, 'current_temperature')),
    setpoint: createNumberChannel(getPrefixedTopics(config, 'temperature')),
  };
}

/**
 * @param {import('./appliances.js').Appliance} appliance
 * @param {object} values The reported setpoint reveals a unit that the config leaves out.
 * @returns {{ isFahrenheit: boolean, min: number, max: number, step: number }} In that unit.
 */
function getScale({ entity: { component, config }, kind }, values) {
  const { minC, maxC } = component === 'climate' ? AIR_DEFAULTS : WATER_DEFAULTS;
  const { fahrenheitThreshold } = kind === 'waterHeater' ? WATER_DEFAULTS : AIR_DEFAULTS;
  const unit = config.temperature_unit ?? config.unit_of_measurement;
  const min = config.min_temp ?? config.min;
  const step = config.temp_step ?? config.step;
  const isFahrenheit = unit ? /F$/i.test(unit) : (min ?? values.setpoint) >= fahrenheitThreshold;
  const convertDefault = (tempC) => (isFahrenheit ? Math.round(convertToFahrenheit(tempC)) : tempC);
  return {
    isFahrenheit,
    min: min ?? convertDefault(minC),
    max: config.max_temp ?? config.max ?? convertDefault(maxC),
    step: step > 0 ? step : 1,
  };
}

/** A whole number of °F becomes the nearest setpoint that the app can show and send. */
function convertSetpointToCelsius(setpoint, { isFahrenheit }) {
  return isFahrenheit ? roundToStep(convertToCelsius(setpoint), SETPOINT_STEP_C) : setpoint;
}

/** @returns {{ minC: number, maxC: number, stepC: number }|null} Null when none can be set. */
export function getOwnSetpointRange(appliance) {
  const scale = getScale(appliance, {});
  if (!appliance.channels.setpoint?.commandTopic || scale.min >= scale.max) return null;
  return {
    minC: convertSetpointToCelsius(scale.min, scale),
    maxC: convertSetpointToCelsius(scale.max, scale),
    stepC: scale.isFahrenheit ? scale.step * SETPOINT_STEP_C : scale.step,
  };
}

/** True when `values.setpoint` is a number that can be sent to the device unchanged. */
export function isSetpointInRange(appliance, values) {
  if (!getOwnSetpointRange(appliance) || !Number.isFinite(values.setpoint)) return false;
  const { min, max } = getScale(appliance, values);
  return values.setpoint >= min && values.setpoint <= max;
}

/** @returns {string} The channel of the setpoint that applies in `hvacMode`. */
export function getSetpointChannelName({ channels }, hvacMode) {
  const isCooling = /^(cool|dry)$/i.test(hvacMode);
  return isCooling && channels.coolingSetpoint?.commandTopic ? 'coolingSetpoint' : 'setpoint';
}

/** @returns {number} The nearest step to `setpointC`, in the device's unit. */
export function convertToDeviceSetpoint(appliance, values, setpointC) {
  const { isFahrenheit, step } = getScale(appliance, values);
  const setpoint = isFahrenheit ? convertToFahrenheit(setpointC) : setpointC;
  return roundToHundredths(roundToStep(setpoint, step));
}

/**
 * The only source of setpoint writes, so that each one is clamped: some firmware replaces a
 * setpoint that is out of range with a comfortable default.
 *
 * @param {number} setpoint In the device's unit.
 * @returns {import('./writes.js').Write}
 */
export function createSetpointWrite(appliance, values, setpoint, channel = 'setpoint') {
  const { min, max, step } = getScale(appliance, values);
  return { channel, value: clampNumber(setpoint, min, max), tolerance: step / 2 };
}

/** @returns {{ tempC: number|null, setpointC: number|null }} */
export function readTemperatures(appliance, values) {
  const scale = getScale(appliance, values);
  const setpoint = values[getSetpointChannelName(appliance, values.mode)] ?? null;
  const temperature = values.temperature ?? null;
  const isConverted = scale.isFahrenheit && temperature !== null;
  return {
    tempC: isConverted
      ? roundToHundredths(convertToCelsius(temperature))
      : (temperature ?? values.sensorTempC ?? null),
    setpointC: setpoint === null ? null : convertSetpointToCelsius(setpoint, scale),
  };
}
