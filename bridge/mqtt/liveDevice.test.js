import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createSensorConfig } from '../testing/discoveryConfigs.js';
import { createTestAppliance } from '../testing/testAppliance.js';

function createThermometer(overrides, state) {
  return createTestAppliance(
    { 'sensor/hall': createSensorConfig('temperature', overrides) },
    state,
  );
}

describe('readings', () => {
  for (const [behaviour, payload, expectedTempC] of [
    ['keep their value on a message without the field', '{"battery":90}', 20],
    ['keep their value on a message that makes the template fail', 'not JSON', 20],
    ['are null for an unknown value', '{"value":null}', null],
    ['are null for a value that is not a number', '{"value":"error"}', null],
    ['are null for a sentinel value', '{"value":-327.68}', null],
    ['show zero', '{"value":0}', 0],
  ]) {
    test(behaviour, () => {
      const config = { value_template: '{{ value_json.value }}' };
      const sensor = createThermometer(config, { temperature: '{"value":20}' });

      sensor.reportState({ temperature: payload });

      assert.equal(sensor.readings.tempC, expectedTempC);
    });
  }

  test('are absent before the first state', () => {
    assert.equal(createThermometer({ availability_topic: 'a' }, { a: 'online' }).readings, null);
  });
});

describe('availability', () => {
  for (const [mode, reports, isExpectedOnline] of [
    ['all', { a: 'online', b: 'online' }, true],
    ['all', { a: 'offline', b: 'online' }, false],
    ['all', { a: 'online' }, false],
    ['all', { a: 'online', temperature: 20 }, true],
    ['any', { a: 'online', b: 'offline' }, true],
    ['any', { a: 'offline', b: 'offline' }, false],
    ['latest', { a: 'online', b: 'offline' }, false],
    ['latest', { a: 'offline', b: 'online' }, true],
    ['latest', { a: 'offline', temperature: 20 }, false],
  ]) {
    test(`is ${isExpectedOnline} in mode ${mode} after ${JSON.stringify(reports)}`, () => {
      const config = { availability: [{ topic: 'a' }, { topic: 'b' }], availability_mode: mode };

      assert.equal(createThermometer(config, reports).device.isOnline, isExpectedOnline);
    });
  }

  test('is true without an availability topic', () => {
    assert.equal(createThermometer().device.isOnline, true);
  });

  test('compares a boolean payload as a Python string', () => {
    const config = { avty_t: 'a', avty_tpl: '{{ value_json.up }}', pl_avail: true };

    assert.equal(createThermometer(config, { a: '{"up":true}' }).device.isOnline, true);
  });

  test('is false once the only reading has expired', (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const sensor = createThermometer({ expire_after: 60 }, { temperature: 20 });

    context.mock.timers.tick(60_000);

    assert.equal(sensor.device.isOnline, false);
  });
});
