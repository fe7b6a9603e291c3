import { getVariation } from './outdoorModel.js';

const VARIATION_RATIO = 0.35;

/** Mean number of people in a room, by the room's `usage`. */
export const OCCUPANCY_PROFILES = {
  living: {
    baseline: 0.9,
    peaks: [
      { fromHour: 7, toHour: 8.5, value: 1.8 },
      { fromHour: 18, toHour: 22.5, value: 2.8 },
    ],
  },
  sleeping: {
    baseline: 0.3,
    peaks: [
      { fromHour: 0, toHour: 7, value: 1.5 },
      { fromHour: 22.5, toHour: 24, value: 1.5 },
    ],
  },
  occasional: { baseline: 0.3, peaks: [] },
};

/** PM2.5 emission in µg/m³ per hour; the peaks are cooking. */
export const PM25_PROFILE = {
  baseline: 8,
  peaks: [
    { fromHour: 12, toHour: 12.5, value: 50 },
    { fromHour: 19, toHour: 19.75, value: 140 },
  ],
};

/** Hot water drawn, in litres per hour; the peaks are showers. */
export const HOT_WATER_PROFILE = {
  baseline: 2,
  peaks: [
    { fromHour: 6.75, toHour: 7.25, value: 170 },
    { fromHour: 20, toHour: 20.25, value: 170 },
  ],
};

/** @returns {unknown} The `value` of the period that contains `localHour`, else undefined. */
export function findPeriodValue(periods, localHour) {
  return periods.find(({ fromHour, toHour }) => localHour >= fromHour && localHour < toHour)?.value;
}

/**
 * @param {{ baseline: number, peaks: object[] }} profile
 * @param {{ timeMs: number, localHour: number }} step
 * @returns {number} The value at that time, in the profile's unit, varied from day to day.
 */
export function getProfileValue(profile, { timeMs, localHour }) {
  const value = findPeriodValue(profile.peaks, localHour) ?? profile.baseline;
  return value * (1 + VARIATION_RATIO * getVariation(timeMs));
}
