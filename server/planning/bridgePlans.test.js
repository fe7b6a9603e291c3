import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { addBridge } from '../testing/factories.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function createHomeWithScheduledAbsence(devices) {
  const home = await createPlanningHome(server, devices);
  return { home, absence: await home.createAbsence({ startHours: 8, returnHours: 18 }) };
}

async function runPlanOffline(home, hours) {
  await home.advanceTo(hours);
  home.applyDuePlannedSettings();
}

describe('plannedSettings', () => {
  test("holds an absence's start and return", async () => {
    const { home } = await createHomeWithScheduledAbsence();

    assert.deepEqual(home.bridge.listPayloads('plannedSettings').at(-1), {
      settings: [
        { localId: 'radiator', field: 'mode', value: 'frostProtection', applyAt: home.getTime(8) },
        { localId: 'radiator', field: 'mode', value: 'comfort', applyAt: home.getTime(18) },
      ],
    });
  });

  test('names the modes in which a transition is skipped', async () => {
    const home = await createPlanningHome(server);

    await home.saveDailySchedule({ '06:30': 'comfort' });

    const { settings } = home.bridge.listPayloads('plannedSettings').at(-1);
    assert.deepEqual(settings[0].skipModes, ['off']);
  });

  test('follows a change of mode before the start', async () => {
    const { home } = await createHomeWithScheduledAbsence();

    await home.reportReadings('radiator', { mode: 'eco' });

    assert.equal(home.listPlannedSettings().at(-1), '18:00 radiator eco');
  });

  test('is emptied by a cancellation', async () => {
    const { home, absence } = await createHomeWithScheduledAbsence();

    await home.cancelAbsence(absence);

    assert.deepEqual(home.listPlannedSettings(), []);
  });

  test('is not sent again while it is unchanged', async () => {
    const { home } = await createHomeWithScheduledAbsence();

    await home.advanceTo(1);

    assert.equal(home.bridge.listPayloads('plannedSettings').length, 1);
  });

  test('is emptied on reconnection when a schedule was disabled meanwhile', async () => {
    const home = await createPlanningHome(server);
    await home.saveDailySchedule({ '06:30': 'comfort' });
    await home.bridge.disconnect();
    await home.saveDailySchedule({ '06:30': 'comfort' }, { enabled: false });

    await home.reconnectBridge();

    assert.deepEqual(home.listPlannedSettings(), []);
  });

  test('keeps the return until the server has sent it to every device', async () => {
    const devices = [...'abcdef'].map((localId) => ({ localId }));
    const { home } = await createHomeWithScheduledAbsence(devices);
    await home.advanceTo(8);
    home.bridge.isAcknowledging = false;

    await home.advanceTo(18);

    assert.equal(home.listPlannedSettings().at(-1), '18:00 f comfort');
  });

  test("holds only the bridge's own devices", async () => {
    const home = await createPlanningHome(server);
    await addBridge(server, home.api, { siteId: home.siteId, devices: [{ kind: 'towelWarmer' }] });

    await home.createAbsence({ startHours: 8, returnHours: 18 });

    assert.deepEqual(home.listPlannedSettings(), [
      '08:00 radiator frostProtection',
      '18:00 radiator comfort',
    ]);
  });
});

describe('a plan that the bridge ran by itself', () => {
  test('does not make frost protection the prior mode', async () => {
    const { home } = await createHomeWithScheduledAbsence();
    await home.restartServerAt(9);
    home.applyDuePlannedSettings();

    await home.reconnectBridge();
    await home.advanceTo(18);

    assert.deepEqual(home.listCommands(), ['radiator comfort']);
  });

  test('is not repeated over a change made by hand after the return', async () => {
    const { home } = await createHomeWithScheduledAbsence();
    await home.bridge.disconnect();
    await runPlanOffline(home, 19);
    home.setModeUnreported('radiator', 'off');

    await home.reconnectBridge();

    assert.deepEqual(home.listCommands(), []);
    assert.equal(await home.getAbsence(), null);
  });
});

describe('a change while the bridge is disconnected', () => {
  async function createCancelledHome() {
    const { home, absence } = await createHomeWithScheduledAbsence();
    await home.bridge.disconnect();
    await home.cancelAbsence(absence);
    return home;
  }

  test('is reported as undelivered', async () => {
    const home = await createCancelledHome();

    assert.equal((await home.getAbsence()).isChangeUndelivered, true);
  });

  test('is no longer reported after the reconnection', async () => {
    const home = await createCancelledHome();

    await home.reconnectBridge();

    assert.equal(await home.getAbsence(), null);
  });

  test('undoes the start of a cancelled absence', async () => {
    const home = await createCancelledHome();
    await runPlanOffline(home, 9);

    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('undoes the start of a postponed absence, and keeps its prior mode', async () => {
    const { home, absence } = await createHomeWithScheduledAbsence();
    await home.bridge.disconnect();
    await home.editAbsence(absence, { startAt: home.getTime(12) });
    await runPlanOffline(home, 9);

    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'comfort');
    assert.equal(home.listPlannedSettings().at(-1), '18:00 radiator comfort');
  });

  test('undoes the return of an extended absence', async () => {
    const { home, absence } = await createHomeWithScheduledAbsence();
    await home.advanceTo(8);
    await home.bridge.disconnect();
    await home.editAbsence(absence, { returnAt: home.getTime(200) });
    await runPlanOffline(home, 19);

    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });
});

describe('a change while the connection is open', () => {
  test('is never reported as undelivered when the bridge answers', async () => {
    const { home, absence } = await createHomeWithScheduledAbsence();

    await home.editAbsence(absence, { startAt: home.getTime(12) });
    await home.advanceBy(MINUTE_MS);

    assert.equal((await home.getAbsence()).isChangeUndelivered, false);
  });

  test('is reported as undelivered after 15 seconds of silence', async (context) => {
    const { home, absence } = await createHomeWithScheduledAbsence();
    home.bridge.connection.socket.pause();
    context.after(() => home.bridge.connection.socket.terminate());
    await home.cancelAbsence(absence);

    server.clock.setNow(home.midnight.getTime() + 15 * SECOND_MS);
    await home.settlePlanning();

    assert.equal((await home.getAbsence()).isChangeUndelivered, true);
  });
});

describe('a site whose planning run fails', () => {
  test('does not hold up another site of its batch', async (context) => {
    context.mock.method(server.logger, 'error', () => {});
    const { home: brokenHome } = await createHomeWithScheduledAbsence();
    await server.pool.query("UPDATE absences SET entries = 'null' WHERE site_id = $1", [
      brokenHome.siteId,
    ]);
    const { home } = await createHomeWithScheduledAbsence();

    await home.advanceTo(8);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });
});
