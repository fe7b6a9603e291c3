import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getHotWaterLevel, sanitizeReadings } from './deviceStates.js';
import { createDevice } from './testing/deviceFactory.js';

describe('sanitizeReadings', () => {
  test('nulls an impossible value and keeps the other fields', () => {
    const { tempC, setpointC } = sanitizeReadings({ tempC: -327.68, setpointC: 19 }, 'air');

    assert.deepEqual({ tempC, setpointC }, { tempC: null, setpointC: 19 });
  });

  test('keeps zero as a reading', () => {
    const readings = sanitizeReadings({ tempC: 0, hotWaterPct: 0, fanSpeed: 0 }, 'air');

    assert.deepEqual([readings.tempC, readings.hotWaterPct, readings.fanSpeed], [0, 0, 0]);
  });

  test('keeps 65 °C for water', () => {
    assert.equal(sanitizeReadings({ tempC: 65 }, 'water').tempC, 65);
  });

  test('nulls 65 °C for air', () => {
    assert.equal(sanitizeReadings({ tempC: 65 }, 'air').tempC, null);
  });

  test('nulls an unknown mode', () => {
    assert.equal(sanitizeReadings({ mode: 'dry' }, 'air').mode, null);
  });
});

describe('getHotWaterLevel', () => {
  const tank = createDevice({ kind: 'waterHeater', tankVolumeLitres: 65 });

  test("prefers the device's own litres, even above the tank's volume", () => {
    assert.equal(
      getHotWaterLevel(tank, { hotWaterPct: 100, hotWaterLitres: 140 }).hotWaterLitres,
      140,
    );
  });

  test("derives litres from the percentage and the tank's volume", () => {
    assert.equal(getHotWaterLevel(tank, { hotWaterPct: 40 }).hotWaterLitres, 26);
  });

  test('has no litres without a tank volume', () => {
    assert.equal(getHotWaterLevel(createDevice(), { hotWaterPct: 40 }).hotWaterLitres, null);
  });

  test('caps a percentage derived from litres at 100', () => {
    assert.equal(getHotWaterLevel(tank, { hotWaterLitres: 140 }).hotWaterPct, 100);
  });
});
