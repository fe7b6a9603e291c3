import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createThermostat } from '../../testing/testAppliance.js';

const HEATING_STATE = { mode: 'heat', setpoint: 21 };

function createProtectedThermostat(config, priorState) {
  const thermostat = createThermostat(config, priorState);
  thermostat.applySetting('mode', 'frostProtection');
  return thermostat;
}

describe('entering frost protection', () => {
  for (const [behaviour, config, state, expectedCommands] of [
    [
      "uses the device's own preset",
      { preset_modes: ['antifrost'] },
      HEATING_STATE,
      ['preset=antifrost'],
    ],
    [
      'does not use the away preset',
      { preset_modes: ['away', 'manual'] },
      HEATING_STATE,
      ['mode=heat', 'preset=manual', 'setpoint=7'],
    ],
    [
      "goes no lower than the device's minimum",
      { min_temp: 16 },
      HEATING_STATE,
      ['mode=heat', 'setpoint=16'],
    ],
    [
      'lowers the setpoint before it switches a heater on',
      {},
      { mode: 'off', setpoint: 21 },
      ['setpoint=7', 'mode=heat', 'setpoint=7'],
    ],
    [
      'avoids heat on a valve that it opens fully',
      { device: { model_id: 'SPZB0001' } },
      HEATING_STATE,
      ['mode=auto', 'setpoint=7'],
    ],
    [
      'sends no hvac mode to a valve that has the presets on and off',
      { preset_modes: ['auto', 'manual', 'off', 'on'] },
      { mode: 'auto', preset: 'auto' },
      ['preset=manual', 'setpoint=7'],
    ],
    [
      'is refused by a device whose minimum is a comfort temperature',
      { min_temp: 20 },
      HEATING_STATE,
      null,
    ],
    [
      'uses the minimum of a water circuit',
      { min_temp: 20, max_temp: 60 },
      HEATING_STATE,
      ['mode=heat', 'setpoint=20'],
    ],
    [
      'ends a boost',
      { preset_modes: ['boost'] },
      { ...HEATING_STATE, preset: 'boost' },
      ['mode=heat', 'preset=none', 'setpoint=7'],
    ],
    [
      'is refused by a device that is off and has no mode command',
      { mode_command_topic: undefined },
      { mode: 'off' },
      null,
    ],
  ]) {
    test(behaviour, () => {
      const thermostat = createThermostat(config, state);

      assert.deepEqual(thermostat.sendSetting('mode', 'frostProtection'), expectedCommands);
    });
  }

  test('is not shown while the setpoint is unconfirmed', () => {
    const thermostat = createThermostat({}, { mode: 'off', setpoint: 21 });
    thermostat.sendSetting('mode', 'frostProtection');

    thermostat.reportState({ mode: 'heat' });

    assert.equal(thermostat.readings.mode, 'heat');
  });

  test('is shown on a device whose preset is always comfort or eco', () => {
    const config = { preset_modes: ['comfort', 'eco'] };

    const thermostat = createProtectedThermostat(config, { ...HEATING_STATE, preset: 'comfort' });

    assert.equal(thermostat.readings.mode, 'frostProtection');
  });

  test('is not shown on a valve that was opened fully', () => {
    const thermostat = createProtectedThermostat({ preset_modes: ['manual', 'off', 'on'] });

    thermostat.reportState({ mode: 'heat', preset: 'on' });

    assert.equal(thermostat.readings.mode, 'boost');
  });

  test('is shown on a device that never reports its only hvac mode', () => {
    const thermostat = createThermostat({ modes: ['heat'] });
    thermostat.sendSetting('mode', 'frostProtection');

    thermostat.reportState({ mode: '', setpoint: 7 });

    assert.equal(thermostat.readings.mode, 'frostProtection');
  });

  test('is shown on a device that reports heat as manual', () => {
    const thermostat = createThermostat();
    thermostat.sendSetting('mode', 'frostProtection');

    thermostat.reportState({ mode: 'manual', setpoint: 7 });

    assert.equal(thermostat.readings.mode, 'frostProtection');
  });

  test('is shown on a valve that reports it as off', () => {
    const config = { preset_modes: ['antifrost'], device: { model_id: 'APRM-04-005' } };

    const thermostat = createThermostat(config, { mode: 'off', preset: 'antifrost' });

    assert.equal(thermostat.readings.mode, 'frostProtection');
  });
});

describe('leaving frost protection', () => {
  for (const [behaviour, priorState, mode, expectedCommands] of [
    [
      'sends the setpoint before a schedule resumes',
      { mode: 'auto', setpoint: 21 },
      'auto',
      ['setpoint=21', 'mode=auto'],
    ],
    ['switches off last', { mode: 'off', setpoint: 21 }, 'off', ['setpoint=21', 'mode=off']],
    [
      'takes back the frost setpoint for any other mode',
      HEATING_STATE,
      'auto',
      ['setpoint=21', 'mode=auto'],
    ],
    [
      'uses the comfort setpoint when the prior one is unknown',
      { mode: 'heat' },
      'heat',
      ['setpoint=20', 'mode=heat'],
    ],
  ]) {
    test(behaviour, () => {
      assert.deepEqual(
        createProtectedThermostat({}, priorState).sendSetting('mode', mode),
        expectedCommands,
      );
    });
  }

  for (const [behaviour, presets, priorState, mode, expectedCommands] of [
    [
      'sends the setpoint before a preset that has its own',
      ['manual', 'away'],
      { ...HEATING_STATE, preset: 'away' },
      'heat',
      ['setpoint=21', 'mode=heat', 'preset=away'],
    ],
    [
      'sends a manual setpoint after its preset',
      ['manual', 'away'],
      { ...HEATING_STATE, preset: 'manual' },
      'heat',
      ['mode=heat', 'preset=manual', 'setpoint=21'],
    ],
    [
      'leaves the frost preset for a listed one when the prior one is unknown',
      ['antifrost', 'manual'],
      HEATING_STATE,
      'heat',
      ['mode=heat', 'preset=manual', 'setpoint=21'],
    ],
    [
      'does not send the preset none to a device that reports it',
      ['boost'],
      { mode: 'auto', preset: 'none', setpoint: 21 },
      'auto',
      ['setpoint=21', 'mode=auto'],
    ],
  ]) {
    test(behaviour, () => {
      const thermostat = createProtectedThermostat({ preset_modes: presets }, priorState);

      assert.deepEqual(thermostat.sendSetting('mode', mode), expectedCommands);
    });
  }

  test('is confirmed by a valve that reports the setpoint 0 when it is off', () => {
    const offState = { mode: 'off', setpoint: 0 };
    const thermostat = createProtectedThermostat({}, offState);
    thermostat.sendSetting('mode', 'off');

    thermostat.reportState(offState);

    assert.equal(thermostat.isSettingConfirmed, true);
  });

  test('is not shown while the device still holds the frost setpoint', () => {
    const thermostat = createProtectedThermostat({}, HEATING_STATE);
    thermostat.sendSetting('mode', 'heat');

    thermostat.reportState({ mode: 'heat', setpoint: 7 });

    assert.equal(thermostat.readings.mode, 'frostProtection');
  });

  test('restores the first state after a half-applied request was retried', () => {
    const config = { preset_modes: ['manual', 'holiday'] };
    const thermostat = createThermostat(config, { ...HEATING_STATE, preset: 'holiday' });
    thermostat.sendSetting('mode', 'frostProtection');
    thermostat.reportState({ preset: 'manual' });
    thermostat.applySetting('mode', 'frostProtection');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), [
      'setpoint=21',
      'mode=heat',
      'preset=holiday',
    ]);
  });

  test('restores the first state after a power cut reset the device', () => {
    const thermostat = createProtectedThermostat({ availability_topic: 'status' }, HEATING_STATE);
    thermostat.reportState({ status: 'offline' });
    thermostat.reportState({ status: 'online', setpoint: 25 });
    thermostat.applySetting('mode', 'frostProtection');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=21']);
  });

  test('restores the newer state when frost protection was left at the wall in between', () => {
    const thermostat = createProtectedThermostat({}, HEATING_STATE);
    thermostat.reportState({ setpoint: 23 });
    thermostat.applySetting('mode', 'frostProtection');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=23']);
  });

  test('restores a setpoint that was chosen after an earlier request was lost', () => {
    const thermostat = createThermostat({}, HEATING_STATE);
    thermostat.sendSetting('mode', 'frostProtection');
    thermostat.applySetting('setpointC', '23');
    thermostat.applySetting('mode', 'frostProtection');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=23']);
  });

  test('restores the first state after a period in off', () => {
    const thermostat = createProtectedThermostat({}, HEATING_STATE);
    thermostat.applySetting('mode', 'off');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=21']);
  });

  test('keeps a setpoint that ended it by hand', () => {
    const thermostat = createProtectedThermostat({}, HEATING_STATE);
    thermostat.reportState({ setpoint: 23 });
    thermostat.applySetting('mode', 'eco');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), ['mode=heat', 'setpoint=23']);
  });
});
