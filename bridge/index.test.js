import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBroker } from '../dev/broker.js';
import { createBridgeEnvironment, startBridgeProcess } from './testing/bridgeProcess.js';
import { startFakeServer } from './testing/fakeServer.js';
import { runScript } from './testing/runScript.js';

const broker = await startBroker();
after(() => broker.stopBroker());

test('stops with the name of a missing variable', async () => {
  const environment = createBridgeEnvironment({ server: { url: '' }, broker });

  await assert.rejects(runScript('index.js', [], environment), {
    code: 1,
    stderr: 'SERVER_URL is required\n',
  });
});

test('exits with code 0 on SIGTERM', async (context) => {
  const server = await startFakeServer(context);
  const bridge = await startBridgeProcess(context, createBridgeEnvironment({ server, broker }));
  await server.readMessage('hello');

  assert.equal(await bridge.stopProcess(), 0);
});
