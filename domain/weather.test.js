import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getFreshness } from './weather.js';

describe('getFreshness', () => {
  const cases = [
    { now: '2025-01-10T10:00:00Z', expectedFreshness: 'fresh' },
    { now: '2025-01-10T10:00:01Z', expectedFreshness: 'aged' },
    { now: '2025-01-11T09:00:00Z', expectedFreshness: 'aged' },
    { now: '2025-01-11T09:00:01Z', expectedFreshness: 'expired' },
  ];

  for (const { now, expectedFreshness } of cases) {
    test(`rates a record of 10 January 09:00 as ${expectedFreshness} at ${now}`, () => {
      assert.equal(getFreshness('2025-01-10T09:00:00Z', new Date(now)), expectedFreshness);
    });
  }
});
