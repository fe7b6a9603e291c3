import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  PERIODS,
  getComparisonRange,
  getLocalDate,
  getPeriodStartDate,
  listPeriodBuckets,
  listPreviousPeriodDays,
} from './periods.js';

const PROPERTY_OPTIONS = { seed: 20250324, numRuns: 500 };

const selectionArbitrary = fc.record({
  period: fc.constantFrom(...PERIODS),
  date: fc
    .date({ min: new Date('2013-01-01'), max: new Date('2036-12-31'), noInvalidDate: true })
    .map((instant) => getLocalDate(instant, 'UTC')),
  timezone: fc.constantFrom(...moment.tz.names()),
});

function getDurationHours({ startAt, endAt }) {
  return (endAt - startAt) / 3_600_000;
}

describe('getPeriodStartDate', () => {
  test('puts a Sunday in the week of the previous Monday', () => {
    assert.equal(getPeriodStartDate('week', '2025-01-05'), '2024-12-30');
  });

  test('steps from 31 March back to February', () => {
    assert.equal(getPeriodStartDate('month', '2025-03-31', -1), '2025-02-01');
  });
});

describe('listPeriodBuckets', () => {
  test('gives February 29 days in a leap year', () => {
    const buckets = listPeriodBuckets({ period: 'month', date: '2024-02-10', timezone: 'UTC' });

    assert.equal(buckets.length, 29);
  });

  test('gives a year 12 months', () => {
    const buckets = listPeriodBuckets({ period: 'year', date: '2024-02-10', timezone: 'UTC' });

    assert.equal(buckets.length, 12);
  });

  test('starts at local midnight in a zone with a fractional offset', () => {
    const [monday] = listPeriodBuckets({
      period: 'week',
      date: '2025-01-08',
      timezone: 'Asia/Kathmandu',
    });

    assert.deepEqual(monday.startAt, new Date('2025-01-05T18:15:00Z'));
  });

  test('shortens only the day whose midnight DST skips', () => {
    const buckets = listPeriodBuckets({
      period: 'week',
      date: '2025-04-25',
      timezone: 'Africa/Cairo',
    });

    assert.deepEqual(buckets.map(getDurationHours), [24, 24, 24, 24, 23, 24, 24]);
  });

  test('tiles consecutive periods without a gap or an overlap in any time zone', () => {
    const property = fc.property(selectionArbitrary, (selection) => {
      const nextDate = getPeriodStartDate(selection.period, selection.date, 1);
      const buckets = [selection, { ...selection, date: nextDate }].flatMap(listPeriodBuckets);

      assert.deepEqual(
        buckets.slice(1).map((bucket) => bucket.startAt),
        buckets.slice(0, -1).map((bucket) => bucket.endAt),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('starts each bucket at the first instant of its local date in any time zone', () => {
    const property = fc.property(selectionArbitrary, (selection) =>
      listPeriodBuckets(selection).every(
        ({ startDate, startAt }) =>
          getLocalDate(startAt, selection.timezone) === startDate &&
          getLocalDate(startAt - 1, selection.timezone) < startDate,
      ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('covers the selected date in any time zone', () => {
    const property = fc.property(selectionArbitrary, (selection) => {
      const noon = moment.tz(`${selection.date}T12:00`, selection.timezone).toDate();
      return listPeriodBuckets(selection).some(
        ({ startAt, endAt }) => startAt <= noon && noon < endAt,
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('listPreviousPeriodDays', () => {
  test('lists every day of the previous year', () => {
    const days = listPreviousPeriodDays({ period: 'year', date: '2025-06-01', timezone: 'UTC' });

    assert.equal(days.length, 366);
  });
});

describe('getComparisonRange', () => {
  const march = { period: 'month', date: '2025-03-01', timezone: 'UTC' };

  test('covers the time that has elapsed in a period in progress', () => {
    assert.deepEqual(getComparisonRange(march, new Date('2025-03-03T10:45:00Z')), {
      startAt: new Date('2025-02-01T00:00:00Z'),
      endAt: new Date('2025-02-03T10:00:00Z'),
      nextHourFraction: 0.75,
    });
  });

  test('stops at the end of a shorter previous period', () => {
    const range = getComparisonRange(march, new Date('2025-03-30T12:00:00Z'));

    assert.deepEqual(range.endAt, new Date('2025-03-01T00:00:00Z'));
  });

  test('covers the whole previous period once the selected one has ended', () => {
    const february = { ...march, date: '2025-02-01' };

    assert.deepEqual(getComparisonRange(february, new Date('2025-03-01T00:00:00Z')), {
      startAt: new Date('2025-01-01T00:00:00Z'),
      endAt: new Date('2025-02-01T00:00:00Z'),
      nextHourFraction: 0,
    });
  });

  test('returns null for a period that has not started', () => {
    assert.equal(getComparisonRange(march, new Date('2025-02-20T00:00:00Z')), null);
  });
});
