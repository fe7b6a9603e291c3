import assert from 'node:assert/strict';
import { test } from 'node:test';
import { START_TIME, startPairedBridge } from '../testing/testBridge.js';
import { waitUntil } from '../../server/testing/waitUntil.js';

const COMMAND = { id: 'first', localId: 'radiator', field: 'setpointC', value: '21' };

test('acknowledges a command with the state that confirms it', async (context) => {
  const { server } = await startPairedBridge(context);

  server.sendMessage('command', COMMAND);

  assert.deepEqual(await server.readMessage('commandResult'), {
    id: 'first',
    status: 'acked',
    state: { localId: 'radiator', ts: START_TIME, setpointC: 21 },
  });
});

test("fails a command with the driver's reason", async (context) => {
  const { server, driver } = await startPairedBridge(context);
  driver.failureReason = 'deviceOffline';

  server.sendMessage('command', COMMAND);

  assert.deepEqual(await server.readMessage('commandResult'), {
    id: 'first',
    status: 'failed',
    reason: 'deviceOffline',
  });
});

test('sends no result for a command that the device does not confirm', async (context) => {
  const { server, driver } = await startPairedBridge(context);
  driver.failureReason = 'unconfirmed';
  server.sendMessage('command', COMMAND);
  await waitUntil(() => driver.receivedSettings.length === 1);

  driver.failureReason = null;
  server.sendMessage('command', { ...COMMAND, id: 'second' });

  assert.equal((await server.readMessage('commandResult')).id, 'second');
});

test('answers a command repeated after a reconnection without applying it again', async (context) => {
  const { server, driver } = await startPairedBridge(context);
  server.sendMessage('command', COMMAND);
  await server.readMessage('commandResult');
  server.dropConnections();
  await server.readMessage('hello');

  server.sendMessage('command', COMMAND);

  assert.equal((await server.readMessage('commandResult')).status, 'acked');
  assert.equal(driver.receivedSettings.length, 1);
});
