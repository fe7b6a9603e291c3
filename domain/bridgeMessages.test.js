import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BRIDGE_TO_SERVER_SCHEMAS } from './bridgeMessages.js';

const SAMPLE = { localId: 'radiator', hourStart: '2025-01-06T00:00:00Z', kWh: 1 };

function parseSamples(samples) {
  return BRIDGE_TO_SERVER_SCHEMAS.get('consumption').safeParse({ batchId: 'first', samples });
}

test('accepts 1,000 samples in a message', () => {
  const { data } = parseSamples(Array(1000).fill(SAMPLE));

  assert.equal(data.samples.length, 1000);
});

test('refuses 1,001 samples, naming the limit', () => {
  const { error } = parseSamples(Array(1001).fill(SAMPLE));

  assert.match(error.issues[0].message, /1000/);
});

test('does not validate the items of a list that is too long', () => {
  const { error } = parseSamples(Array(1001).fill('not a sample'));

  assert.equal(error.issues.length, 1);
});
