import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseEntities } from './entities.js';
import { EntityGroups } from './entityGroups.js';

function announceEntity(groups, configId, deviceKeys) {
  const payload = JSON.stringify({ device: { identifiers: 'unit', ...deviceKeys } });
  return groups.replaceEntities(configId, parseEntities(configId, payload).entities);
}

describe('EntityGroups', () => {
  test('reports no change for a config that is published again', () => {
    const groups = new EntityGroups();
    announceEntity(groups, 'climate/hall');

    assert.deepEqual(announceEntity(groups, 'climate/hall'), []);
  });

  test('moves an entity whose device identifier changes', () => {
    const groups = new EntityGroups();
    announceEntity(groups, 'climate/hall');

    announceEntity(groups, 'climate/hall', { identifiers: 'other' });

    assert.deepEqual(groups.listGroupIds(), ['group/other']);
  });

  test('gives every entity the device name that one config holds', () => {
    const groups = new EntityGroups();
    announceEntity(groups, 'climate/hall');

    announceEntity(groups, 'sensor/hall', { name: 'Hall' });

    assert.equal(groups.listEntities('group/unit')[0].config.device.name, 'Hall');
  });
});
