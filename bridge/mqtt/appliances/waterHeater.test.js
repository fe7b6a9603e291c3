import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createControlConfig,
  createSensorConfig,
  createWaterHeaterConfig,
} from '../../testing/discoveryConfigs.js';
import { createTestAppliance } from '../../testing/testAppliance.js';

const EMS_CONFIGS = {
  'number/boiler_dhw_seltemp': createControlConfig('setpoint', { min: 30, max: 80 }),
  'sensor/boiler_dhw_curtemp': createSensorConfig('temperature'),
  'switch/boiler_dhw_onetime': createControlConfig('charge'),
};

function createTank(overrides, state) {
  return createTestAppliance({ 'water_heater/tank': createWaterHeaterConfig(overrides) }, state);
}

describe('a water heater', () => {
  for (const [temperature, expectedPct] of [
    [47.5, 75],
    [65, 100],
    [34, 0],
    [-127, null],
  ]) {
    test(`estimates a level of ${expectedPct} at ${temperature} °C of 60 °C`, () => {
      assert.equal(createTank({}, { temperature, setpoint: 60 }).readings.hotWaterPct, expectedPct);
    });
  }

  test('uses performance for comfort only without a normal mode', () => {
    const tank = createTank({ modes: ['performance', 'gas'] });

    assert.deepEqual(tank.sendSetting('mode', 'comfort'), ['mode=gas']);
  });

  test('returns from off to the raw mode that it had', () => {
    const tank = createTank({ modes: ['off', 'electric', 'heat_pump'] }, { mode: 'heat_pump' });
    tank.applySetting('mode', 'off');

    assert.deepEqual(tank.sendSetting('mode', 'comfort'), ['mode=heat_pump']);
  });

  test('clamps to 60 °C by default', () => {
    assert.deepEqual(createTank().sendSetting('setpointC', '65'), ['setpoint=60']);
  });

  test('reads Fahrenheit when the setpoint shows that unit', () => {
    assert.equal(createTank({}, { setpoint: 120, temperature: 122 }).readings.tempC, 50);
  });

  test('sends Fahrenheit when the setpoint shows that unit', () => {
    assert.deepEqual(createTank({}, { setpoint: 120 }).sendSetting('setpointC', '55'), [
      'setpoint=131',
    ]);
  });

  test('is switched off through the relay of a controller', () => {
    const config = createControlConfig('relay', { device: { model: 'Water heater relay' } });

    const tank = createTestAppliance({ 'switch/switch': config });

    assert.deepEqual(tank.sendSetting('mode', 'off'), ['relay=OFF']);
  });
});

describe('a water heater in its holiday program', () => {
  const config = { modes: ['Off', 'Eco', 'Manual', 'Holiday'] };
  const state = { mode: 'Holiday' };

  test('reads as frost protection', () => {
    assert.equal(createTank(config, state).readings.mode, 'frostProtection');
  });

  test('does not offer frost protection', () => {
    assert.deepEqual(createTank(config, state).description.modes, ['comfort', 'eco', 'off']);
  });

  for (const [mode, expectedCommand] of [
    ['frostProtection', 'mode=Holiday'],
    ['eco', 'mode=Eco'],
  ]) {
    test(`sends ${expectedCommand} for ${mode} after it was switched off`, () => {
      const tank = createTank(config, state);
      tank.applySetting('mode', 'off');

      assert.deepEqual(tank.sendSetting('mode', mode), [expectedCommand]);
    });
  }
});

describe('EMS-ESP hot water with a circuit switch', () => {
  const configs = { ...EMS_CONFIGS, 'switch/boiler_dhw_activated': createControlConfig('circuit') };

  for (const [behaviour, state, mode, expectedCommands] of [
    ['is switched off by it', { circuit: 'ON' }, 'off', ['circuit=OFF']],
    ['is switched on for a charge', { circuit: 'OFF' }, 'boost', ['circuit=ON', 'charge=ON']],
    ['ends a charge for comfort', { charge: 'ON' }, 'comfort', ['charge=OFF', 'circuit=ON']],
  ]) {
    test(behaviour, () => {
      const tank = createTestAppliance(configs, state);

      assert.deepEqual(tank.sendSetting('mode', mode), expectedCommands);
    });
  }
});

describe('EMS-ESP hot water', () => {
  test('combines the number and the sensor into a level', () => {
    const tank = createTestAppliance(EMS_CONFIGS, { setpoint: 50, temperature: 40 });

    assert.equal(tank.readings.hotWaterPct, 75);
  });

  for (const [mode, expectedCommand] of [
    ['boost', 'charge=ON'],
    ['comfort', 'charge=OFF'],
  ]) {
    test(`sends ${expectedCommand} for ${mode}`, () => {
      assert.deepEqual(createTestAppliance(EMS_CONFIGS).sendSetting('mode', mode), [
        expectedCommand,
      ]);
    });
  }
});
