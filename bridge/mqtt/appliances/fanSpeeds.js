import { MAX_FAN_SPEED } from '@inglenook/domain/devices';
import { findOption } from '../channels.js';

/**
 * @typedef {object} FanSpeeds How the values of a `fanSpeed` channel map to the speeds 0 to 4.
 * @property {number[]} levels For each speed from 1, the device's own level, numbered from 1.
 * @property {string[]} [names] The option of each level, when levels are named.
 * @property {string|number} [offValue] Of level 0. Unnamed levels count up from it.
 * @property {boolean} canStop
 */

/** From slowest to fastest. */
const LEVEL_NAMES = [
  ...['quiet', 'silent', 'diffuse', 'min', 'very_low', 'low', 'low_medium', 'medium_low'],
  ...['middle', 'mid', 'medium', 'medium_high', 'high', 'very_high', 'turbo', 'max'],
  ...['1', '2', '3', '4', '5', '6'],
];

/** The highest speed that an absence sets. */
export const LOW_FAN_SPEED = 1;

export function isSpeedName(option) {
  return Boolean(findOption([option], ['off', 'none', ...LEVEL_NAMES]));
}

/** @returns {number[]} Up to four levels, spread evenly over those of a device. */
export function selectLevels(levelCount) {
  const speedCount = Math.min(levelCount, MAX_FAN_SPEED);
  return Array.from({ length: speedCount }, (_, index) =>
    Math.ceil(((index + 1) * levelCount) / speedCount),
  );
}

/** @returns {FanSpeeds|undefined} Undefined unless at least two options are speeds. */
export function createNamedSpeeds(options) {
  const names = LEVEL_NAMES.map((name) => findOption(options, [name])).filter(Boolean);
  if (names.length < 2) return undefined;
  const offValue = findOption(options, ['off']);
  return { levels: selectLevels(names.length), names, offValue, canStop: offValue !== undefined };
}

/** @param {FanSpeeds} fanSpeeds */
export function getFanSpeedRange({ levels, canStop }) {
  return { minFanSpeed: canStop ? 0 : 1, maxFanSpeed: levels.length };
}

/** @returns {number|null} The nearest speed; null while the device chooses its own. */
export function readFanSpeed({ channels, fanSpeeds }, values) {
  const { levels, names, offValue } = fanSpeeds;
  const value = values.fanSpeed ?? null;
  if (values.fanPower === false) return 0;
  if (!channels.fanSpeed) return values.fanPower ? 1 : null;
  if (value === null) return null;

  const level = names ? names.indexOf(value) + 1 : value - offValue;
  if (level > 0) {
    const distances = levels.map((speedLevel) => Math.abs(speedLevel - level));
    return distances.lastIndexOf(Math.min(...distances)) + 1;
  }
  return fanSpeeds.canStop && (!names || value === offValue) ? 0 : null;
}

/**
 * One speed stands for many raw values, such as 47% and 55%. An absence sets speed 0 or 1 and
 * afterwards asks for the earlier speed, so the raw value of each speed is kept until then.
 *
 * @returns {Record<number, string|number>} The `fanValues` to keep before `speed` is sent.
 */
export function selectFanValues(appliance, { values, memory }, speed) {
  if (appliance.fanSpeeds.levels.length < MAX_FAN_SPEED) return {};
  const currentSpeed = readFanSpeed(appliance, values);
  const fanValues = { ...memory.fanValues };
  if (currentSpeed > 0) fanValues[currentSpeed] = values.fanSpeed;
  return speed > LOW_FAN_SPEED ? { [speed]: fanValues[speed] } : fanValues;
}

/** @returns {import('./writes.js').Write[]} */
export function listFanSpeedWrites({ channels, fanSpeeds }, { values, memory }, speed) {
  const { levels, names, offValue } = fanSpeeds;
  const powerWrite = { channel: 'fanPower', value: speed > 0 };
  if (!channels.fanSpeed || (speed === 0 && channels.fanPower)) return [powerWrite];
  if (speed === 0) return [{ channel: 'fanSpeed', value: offValue }];

  const level = levels[speed - 1];
  const defaultValue = names ? names[level - 1] : offValue + level;
  const speedWrite = { channel: 'fanSpeed', value: memory.fanValues[speed] ?? defaultValue };
  return channels.fanPower && !values.fanPower ? [powerWrite, speedWrite] : [speedWrite];
}
