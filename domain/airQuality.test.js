import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { computeAirQualityIndex, getAirQualityBand } from './airQuality.js';

describe('computeAirQualityIndex', () => {
  test('interpolates between two breakpoints', () => {
    assert.equal(computeAirQualityIndex({ co2ppm: 900 }), 75);
  });

  test('takes the worse pollutant', () => {
    assert.equal(computeAirQualityIndex({ co2ppm: 900, pm25: 55.4 }), 150);
  });

  test('stops at 500', () => {
    assert.equal(computeAirQualityIndex({ co2ppm: 9000 }), 500);
  });

  test('is null without a pollutant', () => {
    assert.equal(computeAirQualityIndex({}), null);
  });
});

describe('getAirQualityBand', () => {
  const expectedBands = [
    [50, 'good'],
    [51, 'fair'],
    [150, 'poor'],
    [151, 'veryPoor'],
    [201, 'severe'],
  ];
  for (const [airQualityIndex, expectedId] of expectedBands) {
    test(`puts ${airQualityIndex} in the band ${expectedId}`, () => {
      assert.equal(getAirQualityBand(airQualityIndex).id, expectedId);
    });
  }
});
