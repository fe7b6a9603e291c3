import { DAY_MS, HOUR_MS } from '@inglenook/domain/durations';

/** Far above any household appliance: more than this is a corrupt value or a replaced meter. */
export const MAX_POWER_KW = 100;

const RESET_RATIO = 0.9;
const MIN_DOWNTIME_MS = 3 * HOUR_MS;
const FRESH_READING_TIMEOUT_MS = DAY_MS;

/**
 * @typedef {object} Counter
 * @property {number} totalKWh The last accepted reading.
 * @property {number} timeMs When it was taken.
 * @property {number|null} outlierKWh The previous reading, if it was a large drop or jump.
 * @property {number} [downtimeEndMs] The time of the first unchanged reading after a downtime.
 */

function acceptReading({ totalKWh, timeMs }, consumedKWh) {
  return { counter: { totalKWh, timeMs, outlierKWh: null }, consumedKWh };
}

function rejectReading(counter, outlierKWh) {
  return { counter: { ...counter, outlierKWh }, consumedKWh: null };
}

/**
 * After a downtime, brokers and publishers replay the value from before it. Accepting that would
 * record the downtime as 0 kWh, and turn the device's next reading into an implausible jump.
 */
function advanceUnchangedCounter(counter, reading) {
  if (reading.timeMs - counter.timeMs < MIN_DOWNTIME_MS) return acceptReading(reading, 0);

  const downtimeEndMs = counter.downtimeEndMs ?? reading.timeMs;
  if (reading.timeMs - downtimeEndMs >= FRESH_READING_TIMEOUT_MS) return acceptReading(reading, 0);
  return rejectReading({ ...counter, downtimeEndMs }, null);
}

/**
 * Turns a reading of a cumulative energy counter into consumption. A small dip is ignored. A large
 * drop or jump is a glitch, unless the next reading counts up from it; an equal reading does not
 * confirm it, because publishers repeat their whole state whenever one attribute changes.
 *
 * @param {Counter|null} counter Null before the first reading, which is a baseline.
 * @param {{ totalKWh: number, timeMs: number }} reading
 * @returns {{ counter: Counter, consumedKWh: number|null }} `consumedKWh` covers the time since the
 *   previous `counter.timeMs`, and is null for a baseline or a rejected reading.
 */
export function advanceCounter(counter, reading) {
  if (!counter) return acceptReading(reading, null);
  if (reading.totalKWh === counter.totalKWh) return advanceUnchangedCounter(counter, reading);

  const { totalKWh, timeMs } = reading;
  const maxIncreaseKWh = MAX_POWER_KW * Math.max(1, (timeMs - counter.timeMs) / HOUR_MS);
  const isPlausible = (kWh) => kWh >= 0 && kWh <= maxIncreaseKWh;

  const increaseKWh = totalKWh - counter.totalKWh;
  if (isPlausible(increaseKWh)) return acceptReading(reading, increaseKWh);

  const isSmallDip = increaseKWh < 0 && totalKWh >= RESET_RATIO * counter.totalKWh;
  if (isSmallDip) return rejectReading(counter, null);

  const sinceOutlierKWh = totalKWh - (counter.outlierKWh ?? totalKWh);
  const isConfirmed = sinceOutlierKWh > 0 && isPlausible(sinceOutlierKWh);
  if (!isConfirmed) return rejectReading(counter, totalKWh);

  const isResetToZero = isPlausible(totalKWh);
  return acceptReading(reading, isResetToZero ? totalKWh : sinceOutlierKWh);
}
