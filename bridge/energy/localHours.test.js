import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@inglenook/domain/durations';
import { getSum } from '@inglenook/domain/numbers';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { splitByLocalHour } from './localHours.js';

function splitInterval([startTime, endTime], kWh, timezone) {
  const interval = { startMs: Date.parse(startTime), endMs: Date.parse(endTime), kWh };
  return splitByLocalHour(interval, timezone).map((hour) => [
    new Date(hour.hourStartMs).toISOString(),
    hour.kWh,
  ]);
}

test('splits energy between two hours in proportion to time', () => {
  assert.deepEqual(splitInterval(['2025-01-10T09:45Z', '2025-01-10T10:05Z'], 1, 'Europe/Paris'), [
    ['2025-01-10T09:00:00.000Z', 0.75],
    ['2025-01-10T10:00:00.000Z', 0.25],
  ]);
});

test('aligns hours to a time zone with a 45-minute offset', () => {
  assert.deepEqual(splitInterval(['2025-01-10T09:20Z', '2025-01-10T10:10Z'], 1, 'Asia/Kathmandu'), [
    ['2025-01-10T09:15:00.000Z', 1],
  ]);
});

test('assigns an interval of no duration to its hour', () => {
  assert.deepEqual(splitInterval(['2025-01-10T09:20Z', '2025-01-10T09:20Z'], 1, 'UTC'), [
    ['2025-01-10T09:00:00.000Z', 1],
  ]);
});

for (const [week, expectedHourCount] of [
  [['2025-03-24T00:00+01:00', '2025-03-31T00:00+02:00'], 167],
  [['2025-10-20T00:00+02:00', '2025-10-27T00:00+01:00'], 169],
]) {
  test(`finds ${expectedHourCount} distinct hours in the Paris week from ${week[0]}`, () => {
    assert.equal(new Map(splitInterval(week, 1, 'Europe/Paris')).size, expectedHourCount);
  });
}

test('preserves the total of any interval in any time zone', () => {
  const property = fc.property(
    fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2026, 0) }),
    fc.integer({ min: 0, max: 3 * DAY_MS }),
    fc.constantFrom(...moment.tz.names()),
    (startMs, durationMs, timezone) => {
      const hours = splitByLocalHour({ startMs, endMs: startMs + durationMs, kWh: 10 }, timezone);

      assert.equal(getSum(hours.map(({ kWh }) => kWh)).toFixed(9), '10.000000000');
    },
  );

  fc.assert(property, { seed: 4711, numRuns: 300 });
});
