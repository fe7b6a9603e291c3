import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '@inglenook/domain/durations';
import { suspendPlanning } from '../planning/planningQueries.js';
import { buildRadiators, createUnacknowledgedHome } from '../testing/absences.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

/** The bridge has 5 of 13 commands, and the site gets no more planning runs. */
async function createSuspendedHome(absence) {
  const home = await createUnacknowledgedHome(server, buildRadiators(13), absence);
  // A run that is still in progress would end the suspension.
  await server.runJobs();
  await suspendPlanning(server.pool, home.siteId, home.getTime(23));
  return home;
}

async function acknowledgeCommands({ bridge }, commandCount) {
  for (let index = 0; index < commandCount; index += 1) {
    await bridge.sendAcknowledgement(bridge.listPayloads('command')[index]);
    await bridge.flushEvents();
  }
}

test('sends the next 5 settings when the bridge has answered 5', async () => {
  const home = await createSuspendedHome();

  await acknowledgeCommands(home, 5);

  assert.equal(home.listCommands().length, 10);
});

test('sends each setting once', async () => {
  const home = await createSuspendedHome();

  await acknowledgeCommands(home, 13);

  assert.equal(home.listCommands().length, 13);
});

test('sends nothing after a device came back online, since it may have changed', async () => {
  const home = await createSuspendedHome();
  await home.setDeviceOnline('radiator9', false);
  await home.setDeviceOnline('radiator9', true);

  await acknowledgeCommands(home, 5);

  assert.equal(home.listCommands().length, 5);
});

test('sends nothing while a command is pending', async () => {
  const home = await createSuspendedHome();

  await acknowledgeCommands(home, 4);

  assert.equal(home.listCommands().length, 5);
});

test('sends no frost protection after returnAt', async () => {
  const home = await createSuspendedHome({ returnHours: SECOND_MS / HOUR_MS });
  await server.advanceClock(SECOND_MS);

  await acknowledgeCommands(home, 5);

  assert.equal(home.listCommands().length, 5);
});

test('sends nothing after a reconnection, since the bridge may have run its plan', async () => {
  const home = await createSuspendedHome();
  await home.bridge.disconnect();
  await home.reconnectBridge();

  await acknowledgeCommands(home, 5);

  // The reconnection delivers the 5 pending commands again.
  assert.equal(new Set(home.listCommands()).size, 5);
});
