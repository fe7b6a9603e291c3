import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getOutdoorAirBandId } from './outdoorAir.js';

describe('getOutdoorAirBandId', () => {
  const cases = [
    { pm25: 5, no2: 10, expectedBand: 'good' },
    { pm25: 5.1, no2: 0, expectedBand: 'fair' },
    { pm25: 2, no2: 60, expectedBand: 'moderate' },
    { pm25: 90, no2: 12, expectedBand: 'poor' },
    { pm25: 20, no2: 101, expectedBand: 'veryPoor' },
    { pm25: 141, no2: 0, expectedBand: 'extremelyPoor' },
  ];

  for (const { pm25, no2, expectedBand } of cases) {
    test(`rates PM2.5 ${pm25} with NO2 ${no2} as ${expectedBand}`, () => {
      assert.equal(getOutdoorAirBandId({ pm25, no2 }), expectedBand);
    });
  }
});
