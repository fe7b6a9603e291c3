import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { getSetpointRange, stepSetpoint } from './setpoints.js';
import { convertToFahrenheit } from './temperatureUnits.js';
import { createDevice } from './testing/deviceFactory.js';

describe('getSetpointRange', () => {
  test('limits heating to 7 to 30 °C', () => {
    assert.deepEqual(getSetpointRange(createDevice(), 'comfort'), {
      minC: 7,
      maxC: 30,
      stepC: 0.5,
    });
  });

  test('limits cooling to 16 to 30 °C', () => {
    assert.deepEqual(getSetpointRange(createDevice(), 'cool'), { minC: 16, maxC: 30, stepC: 0.5 });
  });

  test('limits a water heater to 40 to 65 °C', () => {
    const device = createDevice({ kind: 'waterHeater' });

    assert.deepEqual(getSetpointRange(device, 'eco'), { minC: 40, maxC: 65, stepC: 0.5 });
  });

  test("rounds the device's own range inwards to its step", () => {
    const device = createDevice({ setpointRange: { minC: 15.6, maxC: 27.8, stepC: 1 } });

    assert.deepEqual(getSetpointRange(device, 'heat'), { minC: 16, maxC: 27, stepC: 1 });
  });

  test("returns null when the device's range is outside the limits", () => {
    const device = createDevice({ setpointRange: { minC: 35, maxC: 55, stepC: 1 } });

    assert.equal(getSetpointRange(device, 'heat'), null);
  });
});

describe('stepSetpoint', () => {
  const range = { minC: 7, maxC: 30, stepC: 0.5 };
  const celsiusStep = { direction: 1, range, temperatureUnit: 'celsius' };
  const fahrenheitStep = { direction: 1, range, temperatureUnit: 'fahrenheit' };

  test('adds 0.5 °C', () => {
    assert.equal(stepSetpoint({ ...celsiusStep, setpointC: 19 }), 19.5);
  });

  test('stops at the maximum', () => {
    assert.equal(stepSetpoint({ ...celsiusStep, setpointC: 30 }), 30);
  });

  test('goes from 45 to 86 °F in 41 taps of 1 °F', () => {
    const displayedValuesF = [];
    let setpointC = 7;

    for (let tapCount = 0; tapCount < 41; tapCount += 1) {
      setpointC = stepSetpoint({ ...fahrenheitStep, setpointC });
      displayedValuesF.push(Math.round(convertToFahrenheit(setpointC)));
    }

    assert.deepEqual(
      displayedValuesF,
      Array.from({ length: 41 }, (_, index) => 46 + index),
    );
  });

  test('moves a whole degree Celsius in Fahrenheit when the device steps by 1 °C', () => {
    const coarseRange = { ...range, stepC: 1 };

    assert.equal(stepSetpoint({ ...fahrenheitStep, range: coarseRange, setpointC: 19 }), 20);
  });

  test('gives a multiple of 0.5 °C from any setpoint in Fahrenheit', () => {
    const setpoints = fc.double({ min: 0, max: 40, noNaN: true });

    fc.assert(
      fc.property(setpoints, (setpointC) => {
        assert.equal(stepSetpoint({ ...fahrenheitStep, setpointC }) % 0.5, 0);
      }),
      { seed: 1 },
    );
  });
});
