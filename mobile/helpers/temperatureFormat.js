import { convertToFahrenheit } from '@inglenook/domain/temperatureUnits';
import { formatNumber, MISSING_VALUE } from './numberFormat';
import { NO_BREAK_SPACE } from './textFormat';

const UNIT_SYMBOLS = { celsius: '°C', fahrenheit: '°F' };

/**
 * @param {number | null | undefined} tempC
 * @param {object} options
 * @param {string} options.language
 * @param {'celsius' | 'fahrenheit'} options.temperatureUnit
 * @param {number} [options.digits] The number of decimals.
 * @param {boolean} [options.hasUnit] True for "20.4 °C", false for "20.4°".
 * @returns {string}
 */
export function formatTemperature(tempC, { language, temperatureUnit, digits = 1, hasUnit }) {
  if (!Number.isFinite(tempC)) return MISSING_VALUE;
  const value = temperatureUnit === 'fahrenheit' ? convertToFahrenheit(tempC) : tempC;
  const suffix = hasUnit ? NO_BREAK_SPACE + UNIT_SYMBOLS[temperatureUnit] : '°';
  return formatNumber(value, { language, digits }) + suffix;
}

/**
 * Like formatTemperature, at the stepper's precision: whole degrees in Fahrenheit, and in Celsius
 * a decimal only when there is one, unless `options.digits` asks for it.
 *
 * @param {number | null | undefined} setpointC
 * @param {object} options As for formatTemperature.
 * @returns {string} For example "21°", "17.5°" or "70°".
 */
export function formatSetpoint(setpointC, options) {
  const celsiusDigits = options.digits ?? (Number.isInteger(setpointC) ? 0 : 1);
  const digits = options.temperatureUnit === 'fahrenheit' ? 0 : celsiusDigits;
  return formatTemperature(setpointC, { ...options, digits });
}
