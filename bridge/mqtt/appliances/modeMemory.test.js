import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { createThermostat } from '../../testing/testAppliance.js';

describe('a suspension whose every request is sent twice', () => {
  const presets = ['manual', 'schedule', 'eco', 'comfort', 'boost', 'antifrost', 'holiday', 'off'];
  const modes = ['off', 'heat', 'cool', 'auto', 'dry'];
  const scenarios = fc.record({
    presetModes: fc.shuffledSubarray(presets, { minLength: 1 }),
    mode: fc.constantFrom(...modes),
    setpoint: fc.integer({ min: 5, max: 30 }),
    suspendingMode: fc.constantFrom('frostProtection', 'off'),
  });

  function runSuspension({ presetModes, mode, setpoint, suspendingMode }) {
    const priorValues = { mode, preset: presetModes[0], setpoint };
    const thermostat = createThermostat({ modes, preset_modes: presetModes }, priorValues);
    const priorMode = thermostat.readings.mode;
    const confirmations = [];
    for (const value of [suspendingMode, suspendingMode, priorMode, priorMode]) {
      thermostat.applySetting('mode', value);
      confirmations.push(thermostat.isSettingConfirmed);
    }
    return { priorValues, finalValues: thermostat.device.getState().values, confirmations };
  }

  test('ends in the raw hvac mode, preset and setpoint that it started from', () => {
    const property = fc.property(scenarios, (scenario) => {
      const { priorValues, finalValues } = runSuspension(scenario);

      assert.deepEqual(finalValues, priorValues);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('has each request confirmed', () => {
    const property = fc.property(scenarios, (scenario) => {
      assert.deepEqual(runSuspension(scenario).confirmations, [true, true, true, true]);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
