import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBroker } from '../../dev/broker.js';
import { FIRMWARE_VERSION } from '../firmwareVersion.js';
import { createBridgeEnvironment, startBridgeProcess } from '../testing/bridgeProcess.js';
import { startFakeServer } from '../testing/fakeServer.js';
import { silentLogger } from '../testing/silentLogger.js';
import { createTestRelease } from '../testing/testReleases.js';
import { runLauncher } from './launcher.js';
import { findActiveRelease } from './releaseStore.js';

const VERSION = '100.0.0';
const CRASHING_SOURCE = 'throw new Error("defective release");';
const LATE_CRASHING_SOURCE = 'process.send({ type: "serverContacted" }, () => process.exit(1));';
const HANGING_SOURCE = 'process.on("disconnect", () => process.exit());';

const broker = await startBroker();
after(() => broker.stopBroker());

async function prepareBridge(context) {
  const server = await startFakeServer(context);
  return { server, environment: createBridgeEnvironment({ server, broker }) };
}

async function requestUpdate(server, entrySource) {
  server.releases.set(VERSION, await createTestRelease(VERSION, entrySource));
  await server.readMessage('hello');
  server.sendMessage('startUpdate', { version: VERSION, url: `/bridge/firmware/${VERSION}` });
}

function readFailure(server) {
  return server.readMessage('updateStatus', ({ updateState }) => updateState === 'failed');
}

test('rolls back a release that crashes at start, and reports it', async (context) => {
  const { server, environment } = await prepareBridge(context);
  await startBridgeProcess(context, environment);

  await requestUpdate(server, CRASHING_SOURCE);

  assert.equal((await server.readMessage('hello')).firmwareVersion, FIRMWARE_VERSION);
  assert.equal((await readFailure(server)).reason, 'releaseCrashed');
});

test('deactivates a release that crashes after reaching the server', async (context) => {
  const { server, environment } = await prepareBridge(context);
  await startBridgeProcess(context, environment);

  await requestUpdate(server, LATE_CRASHING_SOURCE);
  await readFailure(server);

  assert.equal((await findActiveRelease(environment.DATA_DIRECTORY)).version, FIRMWARE_VERSION);
});

test('starts the previous release after a power cut during the trial', async (context) => {
  const { server, environment } = await prepareBridge(context);
  const bridge = await startBridgeProcess(context, environment);
  await requestUpdate(server, HANGING_SOURCE);
  await bridge.waitForOutput(/Starting the new release/);

  await bridge.killProcessGroup();
  await startBridgeProcess(context, environment);

  assert.equal((await server.readMessage('hello')).firmwareVersion, FIRMWARE_VERSION);
});

test('rolls back a release that does not reach the server', async (context) => {
  const { server, environment } = await prepareBridge(context);
  const shutdown = new AbortController();
  const exit = runLauncher({
    dataDirectory: environment.DATA_DIRECTORY,
    environment: { ...environment, LOG_LEVEL: 'silent' },
    logger: silentLogger,
    signal: shutdown.signal,
    trialDurationMs: 100,
  });
  context.after(() => {
    shutdown.abort();
    return exit;
  });

  await requestUpdate(server, HANGING_SOURCE);

  assert.equal((await readFailure(server)).reason, 'reconnectTimeout');
});
