import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { listNotifications } from '../testing/notifications.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

// To the server a jump of the clock is an outage, so the last minutes pass one at a time.
async function advanceMinutes(minuteCount) {
  const stepCount = Math.min(minuteCount, 4);
  await server.advanceClock((minuteCount - stepCount) * MINUTE_MS);
  for (let step = 0; step < stepCount; step += 1) await server.advanceClock(MINUTE_MS);
}

async function listDetails(home) {
  const notifications = await listNotifications(server, home, 'equipmentUnreachable');
  return notifications.map(({ details }) => details);
}

async function createDisconnectedHome(devices) {
  const home = await createPlanningHome(server, devices);
  await home.bridge.disconnect();
  return home;
}

describe('an unreachable bridge', () => {
  test('is reported after 30 minutes, with its last contact', async () => {
    const home = await createDisconnectedHome();

    await advanceMinutes(30);

    assert.deepEqual(await listDetails(home), [
      { bridgeId: home.bridge.bridgeId, lastSeen: home.getTime(0) },
    ]);
  });

  test('is not reported after 29 minutes', async () => {
    const home = await createDisconnectedHome();

    await advanceMinutes(29);

    assert.deepEqual(await listDetails(home), []);
  });

  test('is reported once, without its offline devices', async () => {
    const home = await createDisconnectedHome([{ online: false }]);

    await advanceMinutes(40);

    assert.equal((await listDetails(home)).length, 1);
  });

  test('is reported again after a reconnection', async () => {
    const home = await createDisconnectedHome();
    await advanceMinutes(30);
    await home.bridge.connect();
    await home.bridge.disconnect();

    await advanceMinutes(30);

    assert.equal((await listDetails(home)).length, 2);
  });
});

describe('after a server outage of 2 hours', () => {
  test('a bridge that reconnects within 2 minutes is not reported', async () => {
    const home = await createPlanningHome(server);
    await home.restartServerAt(2);
    await advanceMinutes(2);

    await home.bridge.connect();
    await advanceMinutes(2);

    assert.deepEqual(await listDetails(home), []);
  });

  test('a bridge that stays disconnected is reported', async () => {
    const home = await createPlanningHome(server);
    await home.restartServerAt(2);

    await advanceMinutes(4);

    assert.equal((await listDetails(home)).length, 1);
  });
});

describe('offline devices', () => {
  test('are reported together after 30 minutes', async () => {
    const home = await createPlanningHome(server, [
      { online: false },
      { kind: 'towelWarmer', online: false },
    ]);

    await advanceMinutes(30);

    const { radiator, towelWarmer } = home.devices;
    assert.deepEqual(await listDetails(home), [
      {
        devices: [
          { id: radiator.id, name: 'Radiator' },
          { id: towelWarmer.id, name: 'Towel warmer' },
        ],
      },
    ]);
  });

  test('are not reported unless they heat', async () => {
    const home = await createPlanningHome(server, [
      { kind: 'interface', online: false },
      { kind: 'airCon', online: false, readings: { mode: 'cool' } },
    ]);

    await advanceMinutes(30);

    assert.deepEqual(await listDetails(home), []);
  });

  test('are not reported when they return within 30 minutes', async () => {
    const home = await createPlanningHome(server, [{ online: false }]);
    await advanceMinutes(29);

    await home.setDeviceOnline('radiator', true);
    await advanceMinutes(2);

    assert.deepEqual(await listDetails(home), []);
  });
});
