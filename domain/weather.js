import { DAY_MS, HOUR_MS } from './durations.js';

export const WEATHER_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'rain',
  'snow',
  'thunderstorm',
];

export const MAX_CITY_NAME_LENGTH = 200;

const MAX_FRESH_AGE_MS = HOUR_MS;
const MAX_VISIBLE_AGE_MS = DAY_MS;

/**
 * @param {string} observedAt ISO 8601 time of a weather snapshot or an outdoor air measurement.
 * @param {Date | number} now
 * @returns {'fresh' | 'aged' | 'expired'} An aged record is shown with its age; an expired one
 *   is hidden.
 */
export function getFreshness(observedAt, now) {
  const ageMs = now - Date.parse(observedAt);
  if (ageMs > MAX_VISIBLE_AGE_MS) {
    return 'expired';
  }
  return ageMs > MAX_FRESH_AGE_MS ? 'aged' : 'fresh';
}
