import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createControlConfig,
  createCounterConfig,
  createSensorConfig,
} from '../../testing/discoveryConfigs.js';
import { createTestAppliance, createTestAppliances } from '../../testing/testAppliance.js';

function createThermometerConfigs(overrides) {
  return { 'sensor/temperature': createSensorConfig('temperature', overrides) };
}

describe('a device without a comfort control', () => {
  for (const [source, configs] of [
    ['a diagnostic temperature', createThermometerConfigs({ entity_category: 'diagnostic' })],
    ['an outdoor temperature', { 'sensor/outdoor': createSensorConfig('temperature') }],
    ['a solar collector', { 'sensor/collectortemp': createSensorConfig('temperature') }],
    ['a pool thermometer', createThermometerConfigs({ device: { model: 'Pool thermometer' } })],
    [
      'a soil probe',
      { ...createThermometerConfigs(), 'sensor/soil': createSensorConfig('moisture') },
    ],
    ['a metering plug', { ...createThermometerConfigs(), 'sensor/energy': createCounterConfig() }],
    ['a relay', { ...createThermometerConfigs(), 'switch/switch': createControlConfig('relay') }],
    [
      'a curtain motor',
      { ...createThermometerConfigs(), 'cover/cover': createControlConfig('motor') },
    ],
  ]) {
    test(`is left out for ${source}`, () => {
      assert.deepEqual(createTestAppliances(configs), []);
    });
  }

  for (const name of ['Pool house', 'Boiler cupboard', 'Liverpool suite']) {
    test(`is a room sensor when it is named ${name}`, () => {
      assert.equal(createTestAppliances(createThermometerConfigs({ name })).length, 1);
    });
  }

  test('is a room sensor when it has a light and measures humidity', () => {
    const sensor = createTestAppliance({
      ...createThermometerConfigs(),
      'sensor/humidity': createSensorConfig('humidity'),
      'light/status': createControlConfig('light'),
    });

    assert.deepEqual(sensor.description.capabilities, ['tempC']);
  });
});

describe('a hot-water sensor without a control', () => {
  const configs = { 'sensor/dhw_temp': { state_topic: 'tank', unit_of_measurement: '°C' } };

  test('is a water heater', () => {
    assert.equal(createTestAppliance(configs).description.kind, 'waterHeater');
  });

  test('reads a temperature that would be impossible for air', () => {
    assert.equal(createTestAppliance(configs, { tank: 65 }).readings.tempC, 65);
  });
});
