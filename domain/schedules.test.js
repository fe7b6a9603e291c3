import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  findCurrentSlot,
  findNextSlot,
  listSlots,
  scheduleSchema,
  TEMPLATE_TRANSITIONS,
} from './schedules.js';

const timezone = 'Europe/Paris';

function listSundaySlots(date, modesByTime) {
  return listSlots({
    transitions: Object.entries(modesByTime).map(([time, mode]) => ({ weekday: 7, time, mode })),
    timezone,
    from: new Date(`${date}T00:00:00+03:00`),
    to: new Date(`${date}T20:00:00Z`),
  });
}

function parseMondayTimes(times) {
  const transitions = times.map((time) => ({ weekday: 1, time, mode: 'eco' }));
  return scheduleSchema.safeParse({ enabled: true, transitions });
}

describe('listSlots', () => {
  test('applies a time that DST skips at the next valid minute', () => {
    assert.deepEqual(listSundaySlots('2025-03-30', { '02:30': 'comfort' }), [
      { startAt: new Date('2025-03-30T03:00:00+02:00'), mode: 'comfort' },
    ]);
  });

  test('keeps the last of two transitions that DST skips', () => {
    assert.deepEqual(listSundaySlots('2025-03-30', { '02:45': 'eco', '02:15': 'comfort' }), [
      { startAt: new Date('2025-03-30T03:00:00+02:00'), mode: 'eco' },
    ]);
  });

  test('applies a time that DST repeats once', () => {
    assert.deepEqual(listSundaySlots('2025-10-26', { '02:30': 'comfort' }), [
      { startAt: new Date('2025-10-26T02:30:00+02:00'), mode: 'comfort' },
    ]);
  });
});

describe('findCurrentSlot', () => {
  test("carries Sunday's last slot into Monday morning", () => {
    const now = new Date('2025-01-06T05:00:00+01:00');

    assert.deepEqual(findCurrentSlot({ transitions: TEMPLATE_TRANSITIONS, timezone, now }), {
      startAt: new Date('2025-01-05T23:00:00+01:00'),
      mode: 'eco',
    });
  });

  test('returns the slot that starts at this instant', () => {
    const now = new Date('2025-01-06T06:30:00+01:00');

    assert.equal(
      findCurrentSlot({ transitions: TEMPLATE_TRANSITIONS, timezone, now }).mode,
      'comfort',
    );
  });

  test('returns null without transitions', () => {
    assert.equal(findCurrentSlot({ transitions: [], timezone, now: new Date() }), null);
  });
});

describe('findNextSlot', () => {
  test('finds a weekly transition a week ahead', () => {
    const transitions = [{ weekday: 1, time: '06:30', mode: 'comfort' }];
    const now = new Date('2025-10-20T06:30:00+02:00');

    assert.deepEqual(findNextSlot({ transitions, timezone, now }), {
      startAt: new Date('2025-10-27T06:30:00+01:00'),
      mode: 'comfort',
    });
  });
});

describe('scheduleSchema', () => {
  test('pads a one-digit hour', () => {
    assert.equal(parseMondayTimes([' 6:30']).data.transitions[0].time, '06:30');
  });

  test('rejects 24:00', () => {
    assert.match(parseMondayTimes(['24:00']).error.message, /from 00:00 to 23:59/);
  });

  test('rejects two transitions at the same time', () => {
    assert.match(parseMondayTimes(['06:30', '6:30']).error.message, /same weekday and time/);
  });

  test('rejects 11 transitions on one day', () => {
    const times = Array.from({ length: 11 }, (_, hour) => `${hour}:00`);

    assert.match(parseMondayTimes(times).error.message, /at most 10 entries/);
  });
});
