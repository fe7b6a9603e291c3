import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFakeServer } from '../testing/fakeServer.js';
import { restartTestBridge, startPairedBridge, startTestBridge } from '../testing/testBridge.js';
import { waitUntil } from '../../server/testing/waitUntil.js';

test('keeps its ID across a restart', async (context) => {
  const bridge = await startTestBridge(context);

  const restartedBridge = await restartTestBridge(context, bridge);

  assert.equal(restartedBridge.bridgeId, bridge.bridgeId);
});

test('starts with its saved ID while the server is down', async (context) => {
  const bridge = await startTestBridge(context);
  bridge.server.stopListening();

  const restartedBridge = await restartTestBridge(context, bridge);

  assert.equal(restartedBridge.bridgeId, bridge.bridgeId);
});

test('retries the first registration until the server answers', async (context) => {
  const server = await startFakeServer(context);
  server.startOutage();
  const pendingBridge = startTestBridge(context, { server });
  await waitUntil(() => server.refusedRequestCount >= 2);

  server.isAvailable = true;

  assert.match((await pendingBridge).bridgeId, /^[0-9A-F]{12}$/);
});

test('announces a new ID when the server has deleted its registration', async (context) => {
  const bridgeIds = new Set();
  const { server } = await startTestBridge(context, { onBridgeId: (id) => bridgeIds.add(id) });
  await server.readMessage('hello');

  server.tokens.clear();
  server.dropConnections();
  await server.readMessage('hello');

  assert.equal(bridgeIds.size, 2);
});

test('does not register again when the token of a paired bridge is refused', async (context) => {
  const { server } = await startPairedBridge(context);

  server.tokens.clear();
  server.dropConnections();
  await waitUntil(() => server.refusedRequestCount >= 2);

  assert.equal(server.tokens.size, 0);
});
