import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  fillFanSpeeds,
  findPeakState,
  findVentilation,
  isAirPoor,
  listBandDurations,
  rankAirSensors,
} from './indoorAir.js';

function createSensor(id, overrides) {
  const capabilities = ['airQualityIndex'];
  return { id, kind: 'interface', roomId: null, online: true, capabilities, ...overrides };
}

function createVentilation(id, overrides) {
  return createSensor(id, { kind: 'ventilation', capabilities: ['fanSpeed'], ...overrides });
}

function createHistory(indexesByTime) {
  return Object.entries(indexesByTime).map(([time, airQualityIndex]) => ({
    ts: `2025-01-10T${time}:00Z`,
    airQualityIndex,
  }));
}

describe('rankAirSensors', () => {
  const statesByDeviceId = { study: { airQualityIndex: 0 }, bedroom: { airQualityIndex: 120 } };

  test('puts the worst air first', () => {
    const devices = [createSensor('study'), createSensor('bedroom')];

    assert.equal(rankAirSensors(devices, statesByDeviceId)[0].id, 'bedroom');
  });

  test('puts an offline sensor after an online one', () => {
    const devices = [createSensor('bedroom', { online: false }), createSensor('study')];

    assert.equal(rankAirSensors(devices, statesByDeviceId)[0].id, 'study');
  });

  test('puts an index of 0 before a sensor without a reading', () => {
    const devices = [createSensor('kitchen'), createSensor('study')];

    assert.equal(rankAirSensors(devices, statesByDeviceId)[0].id, 'study');
  });
});

describe('findVentilation', () => {
  const sensor = createSensor('sensor', { roomId: 'bedroom' });

  test("prefers the ventilation in the sensor's room", () => {
    const devices = [
      createVentilation('central'),
      createVentilation('local', { roomId: 'bedroom' }),
    ];

    assert.equal(findVentilation(sensor, devices).id, 'local');
  });

  test('ignores the fan of an air conditioner', () => {
    assert.equal(findVentilation(sensor, [createVentilation('split', { kind: 'airCon' })]), null);
  });
});

describe('isAirPoor', () => {
  test('is true at the lowest index of the poor band', () => {
    assert.equal(isAirPoor(101), true);
  });

  test('is false at the highest index of the fair band', () => {
    assert.equal(isAirPoor(100), false);
  });
});

describe('findPeakState', () => {
  test('returns the most recent of equal peaks', () => {
    const history = createHistory({ '09:00': 90, '09:05': 20, '09:10': 90, '09:15': null });

    assert.equal(findPeakState(history, 'airQualityIndex').ts, '2025-01-10T09:10:00Z');
  });

  test('returns null without readings', () => {
    assert.equal(findPeakState(createHistory({ '09:00': null }), 'airQualityIndex'), null);
  });
});

describe('fillFanSpeeds', () => {
  const fanHistory = [{ ts: '2025-01-10T09:02:00Z', fanSpeed: 3 }];
  const sensorHistory = createHistory({ '09:00': 90, '09:05': 80 });

  test('ends at the last report of an offline fan', () => {
    const states = fillFanSpeeds(fanHistory, sensorHistory, { isOnline: false });

    assert.equal(states.at(-1).ts, '2025-01-10T09:02:00Z');
  });

  test('carries a speed forward to later readings but not back to earlier ones', () => {
    assert.deepEqual(fillFanSpeeds(fanHistory, sensorHistory, { isOnline: true }), [
      { ts: '2025-01-10T09:00:00Z', fanSpeed: null },
      { ts: '2025-01-10T09:02:00Z', fanSpeed: 3 },
      { ts: '2025-01-10T09:05:00Z', fanSpeed: 3 },
    ]);
  });
});

describe('listBandDurations', () => {
  const nowMs = Date.parse('2025-01-10T15:02:00Z');

  test('counts each reading until the next one', () => {
    const history = createHistory({ '09:00': 50, '09:15': 51, '09:20': 201, '09:30': null });

    assert.deepEqual(listBandDurations(history, nowMs), [
      { bandId: 'good', durationMs: 900_000 },
      { bandId: 'fair', durationMs: 300_000 },
      { bandId: 'poor', durationMs: 0 },
      { bandId: 'veryPoor', durationMs: 0 },
      { bandId: 'severe', durationMs: 600_000 },
    ]);
  });

  test('does not count a gap in the data', () => {
    const [goodBand] = listBandDurations(createHistory({ '09:00': 0, '15:00': 0 }), nowMs);

    assert.equal(goodBand.durationMs, 420_000);
  });
});
