import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@inglenook/domain/durations';
import { createHomeState } from './homeModel.js';
import { WATER_HEATER } from './publishers/applianceGateway.js';
import { VENTILATION_UNIT } from './publishers/deviceDiscovery.js';
import { AIR_SENSOR, RADIATOR } from './publishers/zigbee2mqtt.js';
import { replayHome } from './replay.js';

const WINTER_MORNING_MS = Date.parse('2025-01-15T06:00:00Z');

function replayDevices(devices, hourCount) {
  const home = {
    city: 'Lyon',
    timezone: 'UTC',
    devices: devices.map((device) => ({ roomName: 'Room', ratedPowerW: 2000, ...device })),
  };
  const initialState = createHomeState(home, WINTER_MORNING_MS);
  return replayHome(home, initialState, WINTER_MORNING_MS + hourCount * HOUR_MS);
}

function getTempCAfterSixHours(type, initialState) {
  const device = { id: 'device', type, initialState, tankVolumeLitres: 200 };
  return replayDevices([device], 6).state.devices.device.tempC;
}

function getCo2ppmAtFanSpeed(fanSpeed) {
  const fan = { id: 'fan', type: VENTILATION_UNIT, initialState: { fanSpeed } };
  return replayDevices([fan, { id: 'sensor', type: AIR_SENSOR }], 2).state.devices.sensor.co2ppm;
}

test('a room warms to its radiator’s setpoint', () => {
  assert.equal(Math.round(getTempCAfterSixHours(RADIATOR, { setpointC: 22 })), 22);
});

test('a room cools in winter while its radiator is off', () => {
  assert.ok(getTempCAfterSixHours(RADIATOR, { hvacMode: 'off' }) < 16);
});

test('a tank that is off stays lukewarm after the morning showers', () => {
  assert.ok(getTempCAfterSixHours(WATER_HEATER, { operation: 'off' }) < 42);
});

test('a tank that is on reheats after the morning showers', () => {
  assert.ok(getTempCAfterSixHours(WATER_HEATER, { operation: 'electric' }) > 55);
});

test('a higher fan speed lowers CO₂', () => {
  assert.ok(getCo2ppmAtFanSpeed(4) < getCo2ppmAtFanSpeed(1));
});

test('a 2,000 W radiator at full power consumes 2 kWh in an hour', () => {
  const radiator = { id: 'radiator', type: RADIATOR, initialState: { setpointC: 30 } };

  const { samples } = replayDevices([radiator], 1);

  assert.deepEqual(
    samples.map(({ kWh }) => kWh.toFixed(3)),
    ['2.000'],
  );
});
