import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClimateConfig, createControlConfig } from '../../testing/discoveryConfigs.js';
import { createTestAppliance, createThermostat } from '../../testing/testAppliance.js';

const FAHRENHEIT_KEYS = { temperature_unit: 'F', min_temp: 61, max_temp: 88, temp_step: 1 };
const SETPOINT_PAIR_KEYS = {
  modes: ['off', 'heat', 'cool'],
  temperature_command_topic: undefined,
  temperature_low_command_topic: 'low/set',
  temperature_high_command_topic: 'high/set',
};

describe('climate setpoints', () => {
  for (const [behaviour, config, state, value, expectedCommands] of [
    ['sends no mode along with a setpoint', {}, { mode: 'auto' }, '21', ['setpoint=21']],
    ['clamps to the minimum', { min_temp: 16 }, {}, '7', ['setpoint=16']],
    ['clamps to the maximum', { max_temp: 28 }, {}, '30', ['setpoint=28']],
    ["rounds to the device's step", { temp_step: 1 }, {}, '20.5', ['setpoint=21']],
    ['converts to Fahrenheit', FAHRENHEIT_KEYS, {}, '21', ['setpoint=70']],
    [
      'passes a number to the template',
      { temp_cmd_tpl: '{{ value * 10 }}' },
      {},
      '21',
      ['setpoint=210'],
    ],
    ['sets the low setpoint while heating', SETPOINT_PAIR_KEYS, { mode: 'heat' }, '21', ['low=21']],
    [
      'sets the high setpoint while cooling',
      SETPOINT_PAIR_KEYS,
      { mode: 'cool' },
      '26',
      ['high=26'],
    ],
    ['refuses a value that is not a number', {}, {}, '', null],
    ['refuses any value when the range is empty', { min_temp: 22, max_temp: 22 }, {}, '22', null],
  ]) {
    test(behaviour, () => {
      assert.deepEqual(
        createThermostat(config, state).sendSetting('setpointC', value),
        expectedCommands,
      );
    });
  }

  test('announces a Fahrenheit range in Celsius', () => {
    const { setpointRange } = createThermostat(FAHRENHEIT_KEYS).description;

    assert.deepEqual(setpointRange, { minC: 16, maxC: 31, stepC: 0.5 });
  });

  test('keeps one setpoint for each mode', () => {
    const thermostat = createThermostat(
      { modes: ['heat', 'cool'] },
      { mode: 'heat', setpoint: 12 },
    );
    thermostat.applySetting('mode', 'cool');
    thermostat.applySetting('setpointC', '26');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=12']);
  });
});

describe('offered climate modes', () => {
  for (const [device, config, expectedModes] of [
    ['a plain thermostat', {}, ['comfort', 'eco', 'heat', 'frostProtection', 'auto', 'off']],
    ['a thermostat that lists none', { modes: undefined }, ['comfort', 'eco', 'frostProtection']],
    [
      'a thermostat without a mode command',
      { mode_command_topic: undefined },
      ['comfort', 'eco', 'frostProtection'],
    ],
    ['a thermostat without a setpoint', { max_temp: 5 }, ['heat', 'auto', 'off']],
    ['a unit that only cools', { modes: ['off', 'cool', 'auto'] }, ['cool', 'auto', 'off']],
    [
      'a valve on which cool means eco heating',
      { modes: ['heat', 'cool'], device: { model: 'Spirit valve' } },
      ['comfort', 'eco', 'heat', 'frostProtection'],
    ],
  ]) {
    test(`are ${expectedModes.join(', ')} for ${device}`, () => {
      assert.deepEqual(createThermostat(config).description.modes, expectedModes);
    });
  }
});

describe('setting a climate mode', () => {
  for (const [behaviour, config, state, mode, expectedCommands] of [
    [
      "sends a preset in the device's spelling",
      { preset_modes: ['Eco'] },
      { mode: 'heat' },
      'eco',
      ['preset=Eco'],
    ],
    [
      'switches on for a preset',
      { preset_modes: ['eco'] },
      { mode: 'off' },
      'eco',
      ['mode=heat', 'preset=eco'],
    ],
    ['emulates eco with a setpoint', {}, { mode: 'auto' }, 'eco', ['mode=heat', 'setpoint=17']],
    [
      "leaves the device's schedule for heat",
      { preset_modes: ['program', 'manual'] },
      { mode: 'heat', preset: 'program' },
      'heat',
      ['mode=heat', 'preset=manual'],
    ],
    [
      'clears a preset with none where there is no manual one',
      { preset_modes: ['boost'] },
      { mode: 'heat', preset: 'boost' },
      'heat',
      ['mode=heat', 'preset=none'],
    ],
    [
      'uses the power command without an hvac off',
      { modes: ['heat'], power_command_topic: 'power/set', payload_off: 0 },
      { mode: 'heat' },
      'off',
      ['power=0'],
    ],
    [
      'uses the presets on and off as a power switch when there are no others',
      { modes: ['heat', 'cool'], preset_modes: ['on', 'off'] },
      { mode: 'heat', preset: 'off' },
      'cool',
      ['preset=on', 'mode=cool'],
    ],
    [
      'leaves a preset before it starts the schedule',
      { preset_modes: ['boost'] },
      { mode: 'heat', preset: 'boost' },
      'auto',
      ['preset=none', 'mode=auto'],
    ],
    ['refuses a mode that is not offered', {}, { mode: 'heat' }, 'cool', null],
  ]) {
    test(behaviour, () => {
      assert.deepEqual(createThermostat(config, state).sendSetting('mode', mode), expectedCommands);
    });
  }

  for (const [controlId, config, mode, expectedCommand] of [
    ['switch/switch_boost_heating', {}, 'boost', 'control=ON'],
    ['switch/switch_state', {}, 'off', 'control=OFF'],
    [
      'select/hc1_hpmode',
      { options: ['chauffage', 'refroidissement'] },
      'cool',
      'control=refroidissement',
    ],
  ]) {
    test(`sets ${mode} through ${controlId}`, () => {
      const configs = {
        'climate/hc1': createClimateConfig({ modes: ['heat'] }),
        [controlId]: createControlConfig('control', config),
      };

      const thermostat = createTestAppliance(configs, { mode: 'heat' });

      assert.deepEqual(thermostat.sendSetting('mode', mode), [expectedCommand]);
    });
  }
});

describe('a thermostat with a boost switch', () => {
  const configs = {
    'climate/hall': createClimateConfig(),
    'switch/boost_heating': createControlConfig('boost'),
  };

  test('ends a boost when it is switched off', () => {
    const thermostat = createTestAppliance(configs, { mode: 'heat', boost: 'ON' });

    assert.deepEqual(thermostat.sendSetting('mode', 'off'), ['boost=OFF', 'mode=off']);
  });

  test('stops cooling for a boost', () => {
    const thermostat = createTestAppliance(configs, { mode: 'cool' });

    assert.deepEqual(thermostat.sendSetting('mode', 'boost'), ['mode=heat', 'boost=ON']);
  });

  test('does not confirm a mode that a boost overrides', () => {
    const thermostat = createTestAppliance(configs, { mode: 'heat', boost: 'OFF' });
    thermostat.sendSetting('mode', 'auto');

    thermostat.reportState({ boost: 'ON', mode: 'auto' });

    assert.equal(thermostat.isSettingConfirmed, false);
  });
});

describe('reading a climate mode', () => {
  for (const [state, expectedMode] of [
    [{ mode: 'off', preset: 'eco' }, 'off'],
    [{ mode: 'heat', preset: 'eco' }, 'eco'],
    [{ mode: 'heat', preset: 'away' }, 'heat'],
    [{ mode: 'heat_cool' }, 'auto'],
    [{ mode: 'None' }, null],
  ]) {
    test(`gives ${expectedMode} for ${JSON.stringify(state)}`, () => {
      assert.equal(
        createThermostat({ preset_modes: ['eco', 'away'] }, state).readings.mode,
        expectedMode,
      );
    });
  }

  test('keeps an emulated mode when the app changes its setpoint', () => {
    const thermostat = createThermostat();
    thermostat.applySetting('mode', 'eco');

    thermostat.applySetting('setpointC', '16');

    assert.equal(thermostat.readings.mode, 'eco');
  });

  test('leaves an emulated mode when the setpoint changes at the wall', () => {
    const thermostat = createThermostat();
    thermostat.applySetting('mode', 'eco');

    thermostat.reportState({ setpoint: 23 });

    assert.equal(thermostat.readings.mode, 'heat');
  });
});

describe("a thermostat's name", () => {
  test('starts with the model while the publisher gives only an address', () => {
    const device = { name: '0x00158d0001a2b3c4', model_id: 'TRV-1' };

    assert.equal(createThermostat({ device }).description.name, 'TRV-1 0x00158d0001a2b3c4');
  });
});
