import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BRIDGE_TO_SERVER_SCHEMAS } from '@inglenook/domain/bridgeMessages';
import fc from 'fast-check';
import {
  createClimateConfig,
  createCounterConfig,
  createFanConfig,
  createSensorConfig,
} from '../../testing/discoveryConfigs.js';
import { createTestAppliance, createTestAppliances } from '../../testing/testAppliance.js';
import { configSchema } from '../discovery/configSchema.js';
import { planSetting } from './settings.js';

function listCompanionIds({ device }) {
  return device.appliance.companions.map(({ objectId }) => objectId);
}

describe('the guessed kind', () => {
  for (const [objectId, config, expectedKind] of [
    ['dhw_control', {}, 'waterHeater'],
    ['climate_water', {}, 'waterHeater'],
    ['air_to_water', { name: 'Heat pump' }, 'heatPump'],
    ['bathroom', { device: { model: 'Towel radiator' } }, 'towelWarmer'],
    ['bedroom', { device: { model: 'Thermostatic valve' } }, 'radiator'],
    ['office', { modes: ['cool'], fan_modes: ['auto'] }, 'airCon'],
    ['hall', {}, 'interface'],
  ]) {
    test(`is ${expectedKind} for climate ${objectId} with ${JSON.stringify(config)}`, () => {
      const appliance = createTestAppliance({
        [`climate/${objectId}`]: createClimateConfig(config),
      });

      assert.equal(appliance.description.kind, expectedKind);
    });
  }
});

describe('sensors', () => {
  const airSensorConfigs = {
    'sensor/co2': createSensorConfig('carbon_dioxide'),
    'sensor/pm25': createSensorConfig('pm25'),
    'sensor/aqi': createSensorConfig('aqi'),
  };

  test('give the index of the worse pollutant', () => {
    const sensor = createTestAppliance(airSensorConfigs, {
      carbon_dioxide: 1500,
      pm25: 9,
      aqi: 300,
    });

    assert.equal(sensor.readings.airQualityIndex, 150);
  });

  test('leave an impossible concentration out of the index', () => {
    const sensor = createTestAppliance(airSensorConfigs, { carbon_dioxide: 800, pm25: 65535 });

    assert.equal(sensor.readings.airQualityIndex, 50);
  });

  test("give the device's own index when it measures no pollutant", () => {
    const sensor = createTestAppliance({ 'sensor/aqi': createSensorConfig('aqi') }, { aqi: 42 });

    assert.equal(sensor.readings.airQualityIndex, 42);
  });

  test('convert Fahrenheit', () => {
    const config = createSensorConfig('temperature', { unit_of_measurement: '°F' });

    assert.equal(
      createTestAppliance({ 'sensor/hall': config }, { temperature: 68 }).readings.tempC,
      20,
    );
  });

  test('join the appliance of their device', () => {
    const fan = createTestAppliance({ 'fan/attic': createFanConfig(), ...airSensorConfigs });

    assert.deepEqual(fan.description.capabilities, ['airQualityIndex', 'co2ppm', 'fanSpeed']);
  });
});

describe('the energy counter', () => {
  for (const [counterIds, expectedIds] of [
    [['energy_today', 'energy_yesterday', 'energy'], ['energy']],
    [['boiler_nrgtotal', 'boiler_meterheat', 'boiler_metertotal'], ['boiler_metertotal']],
    [['boiler_nrgtotal', 'boiler_nrgconstotal'], ['boiler_nrgconstotal']],
    [['energy_yesterday', 'produced_energy'], []],
  ]) {
    test(`is ${expectedIds[0] ?? 'none'} among ${counterIds.join(', ')}`, () => {
      const counters = Object.fromEntries(
        counterIds.map((id) => [`sensor/${id}`, createCounterConfig()]),
      );

      const heater = createTestAppliance({ 'climate/hall': createClimateConfig(), ...counters });

      assert.deepEqual(listCompanionIds(heater), expectedIds);
    });
  }

  for (const [behaviour, counterId, expectedIds] of [
    ['goes to the zone of its endpoint', 'energy_l2', [[], ['energy_l2']]],
    ['counts for one zone only when it measures the whole device', 'energy', [['energy'], []]],
  ]) {
    test(behaviour, () => {
      const zones = createTestAppliances({
        'climate/climate_l1': createClimateConfig(),
        'climate/climate_l2': createClimateConfig(),
        [`sensor/${counterId}`]: createCounterConfig(),
      });

      assert.deepEqual(zones.map(listCompanionIds), expectedIds);
    });
  }
});

describe('a config with arbitrary values', () => {
  const baseConfig = {
    ...createClimateConfig({ preset_modes: ['auto', 'low', 'high'] }),
    ...createFanConfig({ options: ['comfort', 'off', 'eco'], device_class: 'temperature' }),
  };
  const applianceLists = fc
    .tuple(
      fc.constantFrom(
        'climate/a',
        'water_heater/a',
        'fan/a',
        'sensor/a',
        'select/a_ventmode',
        'select/manual_mode',
        'number/dhw_seltemp',
      ),
      fc.dictionary(fc.constantFrom(...Object.keys(configSchema.shape)), fc.jsonValue(), {
        maxKeys: 2,
      }),
    )
    .map(([configId, keys]) => createTestAppliances({ [configId]: { ...baseConfig, ...keys } }));

  test('gives only devices that the server accepts', () => {
    const property = fc.property(applianceLists, (appliances) => {
      const devices = appliances.map(({ description }) => ({ ...description, online: true }));

      assert.equal(BRIDGE_TO_SERVER_SCHEMAS.get('devices').safeParse({ devices }).error, undefined);
    });

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test('offers only modes that have a plan', () => {
    const property = fc.property(applianceLists, (appliances) =>
      appliances.every(({ description, device }) =>
        description.modes.every((value) =>
          planSetting(device.appliance, device.getState(), { field: 'mode', value }),
        ),
      ),
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
