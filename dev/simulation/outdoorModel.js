import { HOUR_MS } from '@inglenook/domain/durations';

/** Near 0 °C in every season, so that an unheated home there is always at frost risk. */
export const FREEZING_CITY = 'Chamonix-Mont-Blanc';

const FREEZING_CLIMATE = { meanC: 1, seasonalAmplitudeC: 0, dailyAmplitudeC: 1 };
const TEMPERATE_CLIMATE = { meanC: 12.5, seasonalAmplitudeC: 8.5, dailyAmplitudeC: 3.5 };
const HOURS_PER_YEAR = 8766;
const COLDEST_HOUR_OF_YEAR = 20 * 24;
const COLDEST_UTC_HOUR = 4;

function getWave(hours, periodHours) {
  return Math.cos((2 * Math.PI * hours) / periodHours);
}

/**
 * Smooth, deterministic noise, so that no two simulated days are alike.
 *
 * @param {number} timeMs Epoch milliseconds.
 * @returns {number} A value from -1 to 1.
 */
export function getVariation(timeMs) {
  const hours = timeMs / HOUR_MS;
  return 0.5 * getWave(hours, 223) + 0.3 * getWave(hours, 79) + 0.2 * getWave(hours, 37);
}

/**
 * @param {string} city
 * @param {number} timeMs Epoch milliseconds.
 * @returns {number} °C
 */
export function getOutdoorTempC(city, timeMs) {
  const climate = city === FREEZING_CITY ? FREEZING_CLIMATE : TEMPERATE_CLIMATE;
  const hours = timeMs / HOUR_MS;
  const seasonalC =
    -climate.seasonalAmplitudeC * getWave(hours - COLDEST_HOUR_OF_YEAR, HOURS_PER_YEAR);
  const dailyC = -climate.dailyAmplitudeC * getWave(hours - COLDEST_UTC_HOUR, 24);
  const weatherC = climate.dailyAmplitudeC * getVariation(timeMs);
  return climate.meanC + seasonalC + dailyC + weatherC;
}
