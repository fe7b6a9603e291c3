import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getAbsenceAction } from './absenceActions.js';
import { createDevice } from './testing/deviceFactory.js';

const REVERSIBLE_MODES = ['heat', 'cool', 'auto', 'frostProtection', 'off'];
const airCon = { kind: 'airCon', modes: REVERSIBLE_MODES };
const heatPump = { kind: 'heatPump', modes: REVERSIBLE_MODES };
const plainHeatPump = { kind: 'heatPump', modes: ['heat', 'cool', 'off'] };
const splitUnit = { ...heatPump, setpointRange: { minC: 16, maxC: 30, stepC: 1 } };
const coolingOnlyAirCon = { kind: 'airCon', modes: ['cool', 'auto', 'off'] };
const fan = { kind: 'ventilation', capabilities: ['fanSpeed'], modes: [] };

function describeAction(overrides, mode, isVentilationEnabled = false) {
  const device = createDevice(overrides);
  const { action, field, value } = getAbsenceAction(device, { mode }, { isVentilationEnabled });
  return field === null ? action : `${field} ${value}`;
}

describe('getAbsenceAction', () => {
  for (const [description, overrides, mode, expectedAction] of [
    ['a radiator', {}, 'comfort', 'mode frostProtection'],
    ['a towel warmer that is off', { kind: 'towelWarmer' }, 'off', 'mode frostProtection'],
    ['a thermostat that heats', { kind: 'interface' }, 'eco', 'mode frostProtection'],
    ['a cooling heat pump', heatPump, 'cool', 'mode frostProtection'],
    ['an air conditioner in heat', airCon, 'heat', 'mode frostProtection'],
    ['an air conditioner in auto', airCon, 'auto', 'mode frostProtection'],
    ['an air conditioner in cool', airCon, 'cool', 'mode off'],
    ['an air conditioner that is off', airCon, 'off', 'mode off'],
    ['a water heater', { kind: 'waterHeater' }, 'eco', 'mode off'],
    [
      'a water heater that cannot stop',
      { kind: 'waterHeater', modes: ['eco'] },
      'eco',
      'unchanged',
    ],
    ['ventilation', fan, null, 'fanSpeed 0'],
    ['ventilation that cannot stop', { ...fan, minFanSpeed: 1 }, null, 'fanSpeed 1'],
    ['a heater without frost protection', plainHeatPump, 'heat', 'setpointC 7'],
    ['a cooling heater without frost protection', plainHeatPump, 'cool', 'mode off'],
    ['a heating unit with a 16 °C minimum', splitUnit, 'heat', 'mode frostProtection'],
    ['a unit with a 16 °C minimum that is off', splitUnit, 'off', 'mode frostProtection'],
    [
      'a water circuit that is off',
      { ...splitUnit, temperatureMedium: 'water' },
      'off',
      'mode frostProtection',
    ],
    [
      'a heater with a 20 °C minimum',
      { ...plainHeatPump, setpointRange: { minC: 20, maxC: 30, stepC: 1 } },
      'heat',
      'mode off',
    ],
    ['a cooling-only air conditioner in auto', coolingOnlyAirCon, 'auto', 'mode off'],
    ['a heater without controls', { capabilities: ['tempC'] }, null, 'unchanged'],
  ]) {
    test(`gives ${expectedAction} for ${description}`, () => {
      assert.equal(describeAction(overrides, mode), expectedAction);
    });
  }

  test('keeps ventilation on low with isVentilationEnabled', () => {
    assert.equal(describeAction(fan, null, true), 'fanSpeed 1');
  });

  test('gives null for a sensor', () => {
    const sensor = createDevice({ kind: 'interface', capabilities: ['tempC'], modes: [] });

    assert.equal(getAbsenceAction(sensor, undefined, { isVentilationEnabled: false }), null);
  });
});
