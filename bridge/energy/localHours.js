import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import moment from 'moment-timezone';

function getHourStartMs(timeMs, timezone) {
  const localTimeMs = timeMs + moment.tz(timeMs, timezone).utcOffset() * MINUTE_MS;
  return timeMs - (localTimeMs % HOUR_MS);
}

/**
 * Distributes an interval's energy over the local hours that it overlaps, in proportion to time.
 * Local hours differ from UTC hours in zones such as Asia/Kolkata.
 *
 * @param {{ startMs: number, endMs: number, kWh: number }} interval `endMs` may equal `startMs`.
 * @param {string} timezone
 * @returns {{ hourStartMs: number, kWh: number }[]}
 */
export function splitByLocalHour({ startMs, endMs, kWh }, timezone) {
  if (endMs === startMs) return [{ hourStartMs: getHourStartMs(startMs, timezone), kWh }];

  const hours = [];
  let segmentStartMs = startMs;
  while (segmentStartMs < endMs) {
    const hourStartMs = getHourStartMs(segmentStartMs, timezone);
    const segmentEndMs = Math.min(hourStartMs + HOUR_MS, endMs);
    hours.push({ hourStartMs, kWh: (kWh * (segmentEndMs - segmentStartMs)) / (endMs - startMs) });
    segmentStartMs = segmentEndMs;
  }
  return hours;
}
