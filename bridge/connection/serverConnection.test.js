import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { startPairedBridge, startTestBridge } from '../testing/testBridge.js';
import { waitUntil } from '../../server/testing/waitUntil.js';

test('opens a connection with hello', async (context) => {
  const { server } = await startTestBridge(context, { firmwareVersion: '1.4.0' });

  assert.deepEqual(await server.readMessage('hello'), {
    firmwareVersion: '1.4.0',
    uptimeSeconds: 0,
    appliedSettings: [],
  });
});

test('reconnects with its uptime after an outage', async (context) => {
  const { server, systemClock } = await startPairedBridge(context);
  server.startOutage();
  await waitUntil(() => server.refusedRequestCount >= 2);

  systemClock.advanceTime(40 * MINUTE_MS);
  server.isAvailable = true;

  assert.equal((await server.readMessage('hello')).uptimeSeconds, 2400);
});

test('replaces a connection that stops answering pings', async (context) => {
  const { server } = await startTestBridge(context, { timings: { heartbeatIntervalMs: 100 } });
  await server.readMessage('hello');

  server.stallConnection();

  assert.equal((await server.readMessage('hello')).firmwareVersion, '1.0.0');
});

for (const [description, text] of [
  ['text that is not JSON', '{'],
  ['a message of an unknown type', '{"type":"error","payload":{}}'],
  ['an invalid payload', '{"type":"command","payload":{"id":"0","field":"colour"}}'],
]) {
  test(`ignores ${description}`, async (context) => {
    const { server } = await startPairedBridge(context);

    server.sendText(text);
    server.sendMessage('command', { id: '1', localId: 'radiator', field: 'mode', value: 'eco' });

    assert.equal((await server.readMessage('commandResult')).id, '1');
  });
}
