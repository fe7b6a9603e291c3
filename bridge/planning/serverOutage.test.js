import assert from 'node:assert/strict';
import path from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { startBroker } from '../../dev/broker.js';
import { requireSuccess } from '../../server/testing/apiClient.js';
import { addRoom, getSnapshot } from '../../server/testing/factories.js';
import { startTestServer } from '../../server/testing/testServer.js';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { DATA_FILE_NAMES } from '../dataFiles.js';
import { readJsonFile } from '../jsonFile.js';
import {
  createBridgeEnvironment,
  pairBridgeProcess,
  startBridgeProcess,
} from '../testing/bridgeProcess.js';
import { startMqttRadiator } from '../testing/mqttRadiator.js';

// The server's clock stands still on this Monday, while the bridge's runs on past 18:00.
const START_TIME = '2025-01-06T17:59:59Z';
const server = await startTestServer({ now: START_TIME });
beforeEach(() => restartServerAt(START_TIME));
after(() => server.destroyServer());

async function restartServerAt(time) {
  await server.stopServer();
  server.clock.setNow(time);
  await server.startServer();
}

/** A real bridge process, paired with the real server, with one radiator on a real broker. */
async function startHome(context) {
  const broker = await startBroker();
  const radiator = await startMqttRadiator(context, broker.url);
  const environment = createBridgeEnvironment({ server, broker });
  const bridge = await startBridgeProcess(context, environment);
  context.after(() => broker.stopBroker());
  const site = await pairBridgeProcess(server, bridge);
  await waitUntil(async () => (await getSnapshot(site)).deviceStates[0]?.mode === 'comfort');
  return { ...site, radiator, environment, bridge };
}

function waitForPlannedMode(home, mode) {
  const filePath = path.join(home.environment.DATA_DIRECTORY, DATA_FILE_NAMES.plannedSettings);
  return waitUntil(async () => (await readJsonFile(filePath))?.some(({ value }) => value === mode));
}

async function planAbsence(home, dates) {
  await requireSuccess(home.api.post(`/sites/${home.siteId}/absences`, dates));
  await waitForPlannedMode(home, 'comfort');
}

async function startAbsence(home) {
  await planAbsence(home, { returnAt: '2025-01-06T18:00:00Z' });
  await waitUntil(async () => (await getSnapshot(home)).deviceStates[0].mode === 'frostProtection');
}

function waitForAppliedSetting(bridge) {
  return bridge.waitForOutput(/Applied a planned setting/);
}

test('follows a schedule transition while the server is stopped', async (context) => {
  const home = await startHome(context);
  const room = await addRoom(home, 'Lounge', (await getSnapshot(home)).devices);
  const transitions = [
    { weekday: 1, time: '06:30', mode: 'comfort' },
    { weekday: 1, time: '18:00', mode: 'eco' },
  ];
  await requireSuccess(home.api.put(`/rooms/${room.id}/schedule`, { enabled: true, transitions }));
  await waitForPlannedMode(home, 'eco');

  await server.stopServer();
  await waitForAppliedSetting(home.bridge);

  assert.equal(home.radiator.receivedPresets.at(-1), 'eco');
});

test('restores the house at returnAt while the server is stopped', async (context) => {
  const home = await startHome(context);
  await startAbsence(home);

  await server.stopServer();
  await waitForAppliedSetting(home.bridge);

  assert.deepEqual(home.radiator.receivedPresets, ['frost_protection', 'comfort']);
});

test('restores the house after a power cut while the server is stopped', async (context) => {
  const home = await startHome(context);
  await startAbsence(home);
  await home.bridge.killProcessGroup();
  await server.stopServer();

  await waitForAppliedSetting(await startBridgeProcess(context, home.environment));

  assert.deepEqual(home.radiator.receivedPresets, ['frost_protection', 'comfort']);
});

test('keeps the prior mode when the server is stopped across startAt', async (context) => {
  const home = await startHome(context);
  await planAbsence(home, { startAt: '2025-01-06T18:00:00Z', returnAt: '2025-01-13T18:00:00Z' });
  await server.stopServer();
  await waitForAppliedSetting(home.bridge);

  await restartServerAt('2025-01-06T18:01:00Z');
  await waitUntil(async () => (await getSnapshot(home)).absence.confirmedDeviceCount === 1);

  const { absence } = await getSnapshot(home);
  assert.deepEqual(Object.values(absence.priorModes), [{ mode: 'comfort' }]);
  assert.deepEqual(home.radiator.receivedPresets, ['frost_protection']);
});

test('restores once when the server is stopped across startAt and returnAt', async (context) => {
  const home = await startHome(context);
  await planAbsence(home, { startAt: '2025-01-06T18:00:00Z', returnAt: '2025-01-06T18:00:02Z' });
  await server.stopServer();
  await home.bridge.waitForOutput(/"comfort".*Applied a planned setting/);

  await restartServerAt('2025-01-06T18:01:00Z');
  await waitUntil(async () => (await getSnapshot(home)).absence === null);

  const restores = home.radiator.receivedPresets.filter((preset) => preset === 'comfort');
  assert.deepEqual([restores.length, home.radiator.receivedPresets.at(-1)], [1, 'comfort']);
});
