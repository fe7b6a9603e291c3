import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseConfigId, parseEntities } from './entities.js';

function parseConfig(config, configId = 'climate/hall') {
  return parseEntities(configId, JSON.stringify(config));
}

describe('parseConfigId', () => {
  for (const [topic, expectedId] of [
    ['home/assistant/fan/attic/config', 'fan/attic'],
    ['home/assistant/fan/node/attic/config', 'fan/node/attic'],
    ['home/assistant/fan/node/attic/state', null],
    ['other/fan/attic/config', null],
  ]) {
    test(`returns ${expectedId} for ${topic}`, () => {
      assert.equal(parseConfigId(topic, 'home/assistant'), expectedId);
    });
  }
});

describe('parseEntities', () => {
  test('expands abbreviated keys at every level', () => {
    const [entity] = parseConfig({
      temp_cmd_t: 'a',
      avty: [{ t: 'b' }],
      dev: { sa: 'Hall' },
    }).entities;

    assert.deepEqual(entity.config, {
      temperature_command_topic: 'a',
      availability: [{ topic: 'b' }],
      device: { suggested_area: 'Hall' },
    });
  });

  test('replaces ~ at either end of a topic', () => {
    const [{ config }] = parseConfig({ '~': 'hall', stat_t: '~/a', avty: [{ t: 'b/~' }] }).entities;

    assert.deepEqual([config.state_topic, config.availability[0].topic], ['hall/a', 'b/hall']);
  });

  test('reads a number given as a string', () => {
    assert.equal(parseConfig({ min_temp: '7.50' }).entities[0].config.min_temp, 7.5);
  });

  for (const [source, device, expectedGroupId] of [
    ['an identifier list', { identifiers: ['unit'] }, 'group/unit'],
    ['an identifier string', { identifiers: 'unit' }, 'group/unit'],
    ['a connection', { connections: [['mac', '01']] }, 'group/mac/01'],
    ['the topic', undefined, 'climate/hall'],
  ]) {
    test(`groups by ${source}`, () => {
      assert.equal(parseConfig({ device }).entities[0].groupId, expectedGroupId);
    });
  }

  test("gives a device's components the root's topics", () => {
    const config = {
      stat_t: 'state',
      avty_t: 'status',
      cmps: { co2: { p: 'sensor', name: 'Air' } },
    };

    assert.deepEqual(parseConfig(config, 'device/unit').entities[0].config, {
      state_topic: 'state',
      availability_topic: 'status',
      name: 'Air',
    });
  });

  test('treats a component with only a platform as removed', () => {
    assert.deepEqual(parseConfig({ cmps: { fan: { p: 'fan' } } }, 'device/unit').entities, []);
  });

  test('keeps the other components of a device with an invalid one', () => {
    const cmps = { bad: { p: 'fan', cmd_t: 5 }, good: { p: 'fan', cmd_t: 'set' } };

    const { entities } = parseConfig({ cmps }, 'device/unit');

    assert.deepEqual(
      entities.map(({ id }) => id),
      ['device/unit/good'],
    );
  });

  test('skips a config with a wildcard in a topic', () => {
    assert.deepEqual(parseConfig({ state_topic: '#' }).skippedEntities, [
      {
        id: 'climate/hall',
        reason: 'invalid config: state_topic: must have no wildcard or control character',
      },
    ]);
  });

  test('skips a name that is long enough to overflow the device list', () => {
    assert.deepEqual(parseConfig({ name: 'a'.repeat(1_000_000) }).entities, []);
  });

  test('skips a template that is long enough to overflow the engine', () => {
    assert.deepEqual(parseConfig({ value_template: `{{ ${'-'.repeat(4000)}1 }}` }).entities, []);
  });
});
