import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { getSum } from '@inglenook/domain/numbers';
import fc from 'fast-check';
import { advanceCounter } from './energyCounter.js';

const PROPERTY_OPTIONS = { seed: 4711, numRuns: 300 };

/** Feeds one reading a minute, and returns the consumption that each one adds. */
function listConsumptions(totalsKWh) {
  let counter = null;
  return totalsKWh.map((totalKWh, index) => {
    const result = advanceCounter(counter, { totalKWh, timeMs: index * MINUTE_MS });
    counter = result.counter;
    return result.consumedKWh ?? 0;
  });
}

function getTotalKWh(totalsKWh) {
  return Number(getSum(listConsumptions(totalsKWh)).toFixed(6));
}

function getLastConsumedKWh(totalsKWhByHour) {
  let result = { counter: null };
  for (const [hour, totalKWh] of Object.entries(totalsKWhByHour)) {
    result = advanceCounter(result.counter, { totalKWh, timeMs: Number(hour) * HOUR_MS });
  }
  return result.consumedKWh;
}

function accumulateIncreases(startKWh, increasesKWh) {
  return increasesKWh.map((_, index) => startKWh + getSum(increasesKWh.slice(0, index + 1)));
}

for (const [title, totalsKWh, expectedKWh] of [
  ['takes the first reading as a baseline', [1200], 0],
  ['ignores a single drop to zero', [1200, 1200.5, 0, 1201], 1],
  ['ignores a repeated drop to zero', [1200, 1200.5, 0, 0, 1201], 1],
  ['counts from zero after a confirmed reset', [1200, 1200.5, 0.2, 0.7], 1.2],
  ['ignores a dip of less than 10%', [1200, 1199, 1199.5, 1201], 1],
  ['ignores a single implausible jump', [1200, 65535, 1201], 1],
  ['does not count the starting value of a replaced meter', [1200, 5000, 5000.5, 5001], 1],
]) {
  test(title, () => {
    assert.equal(getTotalKWh(totalsKWh), expectedKWh);
  });
}

test('accepts a large increase after a long downtime', () => {
  assert.equal(getLastConsumedKWh({ 0: 1200, 336: 1900 }), 700);
});

test('accepts a large increase that follows a retained reading after a downtime', () => {
  assert.equal(getLastConsumedKWh({ 0: 1200, 336: 1200, 337: 1900 }), 700);
});

test('accepts an unchanged reading a day after a downtime', () => {
  assert.equal(getLastConsumedKWh({ 0: 1200, 336: 1200, 360: 1200 }), 0);
});

const increasesArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 2 });

test('never yields negative consumption, whatever the readings', () => {
  const totalsArbitrary = fc.array(fc.double({ min: 0, max: 500, noNaN: true }));
  const isNonNegative = (totalsKWh) => listConsumptions(totalsKWh).every((kWh) => kWh >= 0);

  fc.assert(fc.property(totalsArbitrary, isNonNegative), PROPERTY_OPTIONS);
});

test('gives the same total with a drop to zero after any reading', () => {
  const property = fc.property(increasesArbitrary, fc.nat(), (increasesKWh, glitchIndex) => {
    const totalsKWh = accumulateIncreases(1200, increasesKWh);
    totalsKWh.splice(glitchIndex % totalsKWh.length, 0, 0);

    assert.equal(getTotalKWh([1200, ...totalsKWh]), getSum(increasesKWh));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('adds up the increases before and after any reset', () => {
  const property = fc.property(increasesArbitrary, increasesArbitrary, (before, after) => {
    const totalsKWh = [...accumulateIncreases(1200, before), ...accumulateIncreases(0, after)];

    assert.equal(getTotalKWh([1200, ...totalsKWh]), getSum([...before, ...after]));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
