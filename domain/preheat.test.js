import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from './durations.js';
import { estimateLeadHours, learnWarmUpProfile } from './preheat.js';

function createHistory(rows) {
  return rows.map(([minute, tempC, setpointC, mode = 'comfort']) => ({
    ts: new Date(minute * MINUTE_MS),
    tempC,
    setpointC,
    mode,
  }));
}

describe('learnWarmUpProfile', () => {
  test('measures a warm-up from the setpoint change', () => {
    const history = createHistory([
      [0, 17, 17],
      [60, 17, 20],
      [120, 19, 20],
      [180, 20, 20],
      [600, 20, 20],
    ]);

    assert.deepEqual(learnWarmUpProfile(history, 'air'), {
      usualRiseC: 3,
      medianRateCPerHour: 1.5,
      coldRateCPerHour: 0.375,
    });
  });

  test('ends a warm-up where a room settles below its setpoint', () => {
    const history = createHistory([
      [0, 17, 20],
      [120, 19, 20],
      [600, 19, 20],
    ]);

    assert.deepEqual(learnWarmUpProfile(history, 'air'), {
      usualRiseC: 2,
      medianRateCPerHour: 1,
      coldRateCPerHour: 0.25,
    });
  });

  test('caps the cold rate of a room whose air warms quickly', () => {
    const history = createHistory([
      [0, 17, 20],
      [20, 20, 20],
    ]);

    assert.equal(learnWarmUpProfile(history, 'air').coldRateCPerHour, 1.2);
  });

  test('ignores the recovery after an open window', () => {
    const history = createHistory([
      [0, 20, 20],
      [10, 16, 20],
      [25, 20, 20],
    ]);

    assert.equal(learnWarmUpProfile(history, 'air'), null);
  });

  test('ignores a rise while the device is off', () => {
    const history = createHistory([
      [0, 17, 20, 'off'],
      [120, 20, 20, 'off'],
    ]);

    assert.equal(learnWarmUpProfile(history, 'air'), null);
  });

  test("measures a tank's recovery after a draw", () => {
    const history = createHistory([
      [0, 55, 55],
      [10, 50, 55],
      [20, 45, 55],
      [80, 55, 55],
    ]);

    assert.deepEqual(learnWarmUpProfile(history, 'water'), {
      usualRiseC: 10,
      medianRateCPerHour: 10,
      coldRateCPerHour: 2.5,
    });
  });
});

describe('estimateLeadHours', () => {
  const profile = { usualRiseC: 3, medianRateCPerHour: 2, coldRateCPerHour: 0.5 };

  test('predicts 160 minutes for a rise that took 160 minutes before', () => {
    const history = createHistory([
      [0, 18.4, 20],
      [80, 19.2, 20],
      [150, 19.9, 20],
      [160, 20, 20],
    ]);
    const learnedProfile = learnWarmUpProfile(history, 'air');

    const leadHours = estimateLeadHours({ tempC: 18.4, targetC: 20, profile: learnedProfile });

    assert.equal(Math.round(leadHours * 60), 160);
  });

  test('heats the degrees beyond the usual rise at the cold rate', () => {
    assert.equal(estimateLeadHours({ tempC: 15, targetC: 20, profile }), 5.5);
  });

  test('guesses an hour a degree without a profile', () => {
    assert.equal(estimateLeadHours({ tempC: 12, targetC: 20, profile: null }), 8);
  });

  test('caps the lead at 24 hours', () => {
    assert.equal(estimateLeadHours({ tempC: 5, targetC: 22, profile }), 24);
  });

  test('needs no lead above the target', () => {
    assert.equal(estimateLeadHours({ tempC: 22, targetC: 20, profile }), 0);
  });
});
