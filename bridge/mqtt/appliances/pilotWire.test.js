import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createControlConfig } from '../../testing/discoveryConfigs.js';
import { createTestAppliance, createTestAppliances } from '../../testing/testAppliance.js';

const CONFIG = createControlConfig('order', {
  options: ['comfort_-1', 'Confort', 'energy_saving', 'antifrost', 'stop'],
});

function createModule(state) {
  return createTestAppliance({ 'select/pilot_wire_mode': CONFIG }, state);
}

describe('a pilot-wire module', () => {
  test('has a mode and nothing else', () => {
    assert.deepEqual(createModule().description.capabilities, ['mode']);
  });

  for (const [mode, expectedCommand] of [
    ['comfort', 'order=Confort'],
    ['eco', 'order=energy_saving'],
    ['frostProtection', 'order=antifrost'],
    ['off', 'order=stop'],
  ]) {
    test(`sends ${expectedCommand} for ${mode}`, () => {
      assert.deepEqual(createModule().sendSetting('mode', mode), [expectedCommand]);
    });
  }

  test('reads comfort_-1 as comfort', () => {
    assert.equal(createModule({ order: 'comfort_-1' }).readings.mode, 'comfort');
  });

  test('returns from frost protection to comfort_-1', () => {
    const module = createModule({ order: 'comfort_-1' });
    module.applySetting('mode', 'frostProtection');

    assert.deepEqual(module.sendSetting('mode', 'comfort'), ['order=comfort_-1']);
  });

  test('reads its order from a sensor when the select has no state', () => {
    const configs = {
      'select/pilotwire_set_order': { ...CONFIG, state_topic: undefined },
      'sensor/actual_order': { state_topic: 'actual' },
    };

    assert.equal(createTestAppliance(configs, { actual: 'stop' }).readings.mode, 'off');
  });

  test('is not built from the select of a fallback order', () => {
    assert.deepEqual(createTestAppliances({ 'select/fallback_order': CONFIG }), []);
  });
});
