import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClimateConfig, createControlConfig } from '../../testing/discoveryConfigs.js';
import { createTestAppliance } from '../../testing/testAppliance.js';

function createScheduledThermostat({
  controlId,
  options,
  schedulePayload,
  modes = ['off', 'heat'],
}) {
  return createTestAppliance(
    {
      'climate/hall': createClimateConfig({ modes }),
      [controlId]: createControlConfig('control', { options }),
    },
    { mode: 'heat', setpoint: 21, control: schedulePayload },
  );
}

const SELECT_CONTROL = {
  controlId: 'select/programming_operation_mode',
  options: ['setpoint', 'schedule', 'eco'],
  schedulePayload: 'schedule',
  manualPayload: 'setpoint',
};

for (const control of [
  SELECT_CONTROL,
  { controlId: 'switch/schedule_mode', schedulePayload: 'ON', manualPayload: 'OFF' },
  { controlId: 'switch/manual_mode', schedulePayload: 'OFF', manualPayload: 'ON' },
]) {
  describe(`a thermostat that follows its schedule through ${control.controlId}`, () => {
    test('reads as auto', () => {
      assert.equal(createScheduledThermostat(control).readings.mode, 'auto');
    });

    test('leaves the schedule for frost protection', () => {
      const thermostat = createScheduledThermostat(control);

      assert.deepEqual(thermostat.sendSetting('mode', 'frostProtection'), [
        'mode=heat',
        `control=${control.manualPayload}`,
        'setpoint=7',
      ]);
    });

    test('returns to the schedule', () => {
      const thermostat = createScheduledThermostat(control);
      thermostat.applySetting('mode', 'frostProtection');

      assert.deepEqual(thermostat.sendSetting('mode', 'auto'), [
        'setpoint=21',
        'mode=heat',
        `control=${control.schedulePayload}`,
      ]);
    });
  });
}

describe('a schedule select', () => {
  test('does not provide eco', () => {
    const thermostat = createScheduledThermostat(SELECT_CONTROL);

    assert.deepEqual(thermostat.sendSetting('mode', 'eco'), [
      'mode=heat',
      'control=setpoint',
      'setpoint=17',
    ]);
  });

  test('does not hide that the unit is cooling', () => {
    const thermostat = createScheduledThermostat({ ...SELECT_CONTROL, modes: ['heat', 'cool'] });

    thermostat.reportState({ mode: 'cool' });

    assert.equal(thermostat.readings.mode, 'cool');
  });

  test('is left alone until it has reported', () => {
    const thermostat = createScheduledThermostat({ ...SELECT_CONTROL, schedulePayload: 'None' });

    assert.deepEqual(thermostat.sendSetting('mode', 'frostProtection'), [
      'mode=heat',
      'setpoint=7',
    ]);
  });

  test('is left alone where the hvac mode auto is the schedule', () => {
    const thermostat = createScheduledThermostat({ ...SELECT_CONTROL, modes: ['heat', 'auto'] });

    assert.deepEqual(thermostat.sendSetting('mode', 'frostProtection'), [
      'mode=heat',
      'setpoint=7',
    ]);
  });
});

describe('a power switch that had not reported before off', () => {
  test('is switched on again by the earlier mode', () => {
    const configs = {
      'climate/hall': createClimateConfig({ modes: ['heat'] }),
      'switch/switch_state': createControlConfig('power'),
    };
    const thermostat = createTestAppliance(configs, { mode: 'heat', setpoint: 21 });
    thermostat.applySetting('mode', 'off');

    assert.deepEqual(thermostat.sendSetting('mode', 'heat'), [
      'power=ON',
      'mode=heat',
      'setpoint=21',
    ]);
  });
});
