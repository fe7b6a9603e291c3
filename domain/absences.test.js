import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { absenceUpdateSchema, findAbsenceDateError, isAbsenceCurrent } from './absences.js';

const now = new Date('2025-01-10T09:00:00Z');

function findErrorCode(startAt, returnAt) {
  const dates = { startAt: startAt && new Date(startAt), returnAt: new Date(returnAt) };
  return findAbsenceDateError(dates, now)?.code ?? null;
}

describe('findAbsenceDateError', () => {
  for (const [title, startAt, returnAt, expectedCode] of [
    ['accepts a start now', null, '2025-01-10T09:01Z', null],
    ['accepts a past startAt', '2025-01-01T00:00Z', '2025-01-11T00:00Z', null],
    ['accepts a startAt 365 days away', '2026-01-10T09:00Z', '2026-02-01T00:00Z', null],
    ['rejects a later startAt', '2026-01-10T09:01Z', '2026-02-01T00:00Z', 'startTooLate'],
    [
      'rejects returnAt before startAt',
      '2025-01-12T00:00Z',
      '2025-01-11T00:00Z',
      'returnBeforeStart',
    ],
    ['rejects returnAt at startAt', '2025-01-12T00:00Z', '2025-01-12T00:00Z', 'returnBeforeStart'],
    ['rejects a returnAt of now', null, '2025-01-10T09:00Z', 'returnInPast'],
    ['rejects two past dates', '2025-01-01T00:00Z', '2025-01-02T00:00Z', 'returnInPast'],
  ]) {
    test(title, () => assert.equal(findErrorCode(startAt, returnAt), expectedCode));
  }
});

describe('absenceUpdateSchema', () => {
  test('adds no defaults', () => {
    assert.deepEqual(absenceUpdateSchema.parse({}), {});
  });
});

describe('isAbsenceCurrent', () => {
  const ended = { status: 'ended', unconfirmedDeviceIds: [], isChangeUndelivered: false };

  test('is false for an ended absence that the home has confirmed', () => {
    assert.equal(isAbsenceCurrent(ended), false);
  });

  test('is true while a restore is unconfirmed', () => {
    assert.equal(isAbsenceCurrent({ ...ended, unconfirmedDeviceIds: ['radiator'] }), true);
  });

  test('is true while the home has not received a cancellation', () => {
    assert.equal(
      isAbsenceCurrent({ ...ended, status: 'cancelled', isChangeUndelivered: true }),
      true,
    );
  });
});
