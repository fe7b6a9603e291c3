import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { createAbsentHome, listProblems } from '../testing/absences.js';
import { listNotifications } from '../testing/notifications.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function withholdStates(home, context) {
  const { connection } = home.bridge;
  const sendMessage = connection.sendMessage.bind(connection);
  context.mock.method(connection, 'sendMessage', (type, payload) => {
    if (type !== 'deviceState') sendMessage(type, payload);
  });
}

async function reconnectWithoutStates(home, context) {
  withholdStates(home, context);
  await home.reconnectBridge();
}

describe('a mode that reverts after the acknowledgement', () => {
  async function createRevertedHome() {
    const home = await createAbsentHome(server);
    await home.advanceBy(3 * SECOND_MS);
    await home.reportReadings('radiator', { mode: 'comfort' });
    return home;
  }

  test('is listed as not following the absence', async () => {
    const home = await createRevertedHome();

    const absence = await home.getAbsence();

    assert.deepEqual(absence.notFollowingDeviceIds, [home.devices.radiator.id]);
    assert.equal(absence.confirmedDeviceCount, 0);
  });

  test('is respected, also when the bridge reconnects', async () => {
    const home = await createRevertedHome();
    await home.bridge.disconnect();

    await home.reconnectBridge();
    await home.advanceTo(1);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('is a problem from its first report', async () => {
    const home = await createAbsentHome(server);
    await home.advanceTo(1);
    await home.reportReadings('radiator', { mode: 'comfort' });
    await home.advanceTo(2);

    await home.reportReadings('radiator', { mode: 'eco' });

    assert.deepEqual(await listProblems(server, home), ['notFollowing since 01:00']);
  });

  test('is no longer listed when the device follows again', async () => {
    const home = await createRevertedHome();

    await home.reportReadings('radiator', { mode: 'frostProtection' });

    assert.deepEqual((await home.getAbsence()).notFollowingDeviceIds, []);
  });
});

describe('a power cut', () => {
  test('gives a device that comes back online its absence setting', async () => {
    const home = await createAbsentHome(server);
    await home.setDeviceOnline('radiator', false);
    home.setModeUnreported('radiator', 'eco');

    await home.setDeviceOnline('radiator', true);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });

  test('corrects a device that was reset while the bridge was down, and keeps its prior mode', async () => {
    const home = await createAbsentHome(server);
    await home.bridge.disconnect();
    home.setModeUnreported('radiator', 'eco');

    await home.reconnectBridge();
    await home.advanceTo(18);

    assert.deepEqual(home.listCommands().slice(1), [
      'radiator frostProtection',
      'radiator comfort',
    ]);
  });

  test('sends nothing after a reconnection that finds the devices unchanged', async () => {
    const home = await createAbsentHome(server);
    await home.bridge.disconnect();

    await home.reconnectBridge();

    assert.equal(home.listCommands().length, 1);
  });
});

test('a bridge that is paired again during an absence gets its settings again', async (context) => {
  const home = await createAbsentHome(server);
  const { api, siteId, bridge } = home;
  await home.advanceTo(1);
  await home.reportReadings('radiator', {});
  await api.delete(`/bridges/${bridge.bridgeId}`);
  withholdStates(home, context);

  await api.post('/bridges', { bridgeId: bridge.bridgeId, siteId });
  await bridge.flushEvents();
  await home.settlePlanning();

  assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator frostProtection']);
});

describe('a start that the bridge applied by itself', () => {
  test('is not sent again before the states arrive', async (context) => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ startHours: 8 });
    await home.bridge.disconnect();
    await home.advanceTo(9);
    home.applyDuePlannedSettings();

    await reconnectWithoutStates(home, context);

    assert.deepEqual(home.listCommands(), []);
  });
});

describe('a device that reports frost protection after it confirmed the return', () => {
  async function createRevertedHome(delayMs) {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    await home.advanceTo(18);
    await home.advanceBy(delayMs);
    await home.reportReadings('radiator', { mode: 'frostProtection' });
    return home;
  }

  test('is unconfirmed again', async () => {
    const home = await createRevertedHome(3 * SECOND_MS);

    assert.deepEqual((await home.getAbsence()).unconfirmedDeviceIds, [home.devices.radiator.id]);
  });

  test('is restored again', async () => {
    const home = await createRevertedHome(3 * SECOND_MS);

    await home.advanceBy(5 * SECOND_MS);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('causes one notification however often it reverts', async () => {
    const home = await createRevertedHome(3 * SECOND_MS);

    for (const hours of [19, 20, 21]) {
      await home.advanceTo(hours);
      await home.advanceBy(3 * SECOND_MS);
      await home.reportReadings('radiator', { mode: 'frostProtection' });
    }

    assert.equal((await listNotifications(server, home, 'absenceUnconfirmed')).length, 1);
  });

  test('causes no notification when the second restore holds', async () => {
    const home = await createRevertedHome(3 * SECOND_MS);
    await home.advanceBy(5 * SECOND_MS);

    await home.advanceTo(19);

    assert.deepEqual(await listNotifications(server, home, 'absenceUnconfirmed'), []);
  });

  test('counts as changed by hand after a minute', async () => {
    const home = await createRevertedHome(MINUTE_MS);

    await home.advanceTo(19);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });
});

describe('a return that the bridge applied by itself', () => {
  async function createHomeRestoredOffline() {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    await home.bridge.disconnect();
    await home.advanceTo(19);
    home.applyDuePlannedSettings();
    return home;
  }

  test('gives the prior mode of an absence that starts before a state arrives', async (context) => {
    const home = await createHomeRestoredOffline();
    await reconnectWithoutStates(home, context);

    const { priorModes } = await home.createAbsence({ returnHours: 42 });

    assert.deepEqual(Object.values(priorModes), [{ mode: 'comfort' }]);
  });

  test('is sent when no state arrives within a minute', async (context) => {
    const home = await createHomeRestoredOffline();
    await reconnectWithoutStates(home, context);

    await home.advanceBy(MINUTE_MS);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test('is not repeated over frost protection that was set by hand since', async () => {
    const home = await createHomeRestoredOffline();
    home.setModeUnreported('radiator', 'frostProtection');

    await home.reconnectBridge();
    await home.advanceTo(20);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });
});

describe('a device that has confirmed its warm-up', () => {
  /** The warm-up starts at 37:00, for a return at 42:00. */
  async function createPreheatingHome() {
    const home = await createPlanningHome(server, [{ readings: { tempC: 15, setpointC: 20 } }]);
    await home.createAbsence({ returnHours: 42, isPreheatEnabled: true });
    await home.advanceTo(37);
    await home.advanceTo(38);
    return home;
  }

  test('gets it again when it comes back online', async () => {
    const home = await createPreheatingHome();
    await home.setDeviceOnline('radiator', false);
    home.setModeUnreported('radiator', 'off');

    await home.setDeviceOnline('radiator', true);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('gets it again when it was reset while the bridge was down', async () => {
    const home = await createPreheatingHome();
    await home.bridge.disconnect();
    home.setModeUnreported('radiator', 'off');

    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('is listed as not following when it reports another mode', async () => {
    const home = await createPreheatingHome();

    await home.reportReadings('radiator', { mode: 'off' });

    assert.deepEqual((await home.getAbsence()).notFollowingDeviceIds, [home.devices.radiator.id]);
  });

  test('is restored at the return when it has reported another mode', async () => {
    const home = await createPreheatingHome();
    await home.reportReadings('radiator', { mode: 'off' });

    await home.advanceTo(42);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('is restored at the return when it was turned down from the app', async () => {
    const home = await createPreheatingHome();
    await home.setModeFromApp('radiator', 'frostProtection');

    await home.advanceTo(42);

    assert.equal(home.getMode('radiator'), 'comfort');
  });
});
