import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { listPriorValues } from '../testing/absences.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

describe('a bridge that is offline at the return', () => {
  async function createHomeOfflineAtReturn() {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    await home.advanceTo(17);
    await home.bridge.disconnect();
    await home.advanceTo(18);
    return home;
  }

  test('leaves the ended absence unconfirmed in the snapshot', async () => {
    const home = await createHomeOfflineAtReturn();

    const absence = await home.getAbsence();

    assert.equal(absence.status, 'ended');
    assert.deepEqual(absence.unconfirmedDeviceIds, [home.devices.radiator.id]);
  });

  test('raises the site alert after 10 minutes', async () => {
    const home = await createHomeOfflineAtReturn();

    await home.advanceBy(10 * MINUTE_MS);

    const [site] = (await home.api.get('/sites')).body;
    const alert = site.alerts.find(({ kind }) => kind === 'absenceUnconfirmed');
    assert.equal(alert.deviceCount, 1);
  });

  test('is restored once when it reconnects', async () => {
    const home = await createHomeOfflineAtReturn();
    await home.advanceTo(20);

    await home.reconnectBridge();
    await home.advanceTo(22);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test('is no longer reported after 7 days', async () => {
    const home = await createHomeOfflineAtReturn();

    await home.advanceTo(18 + 7 * 24);

    assert.equal(await home.getAbsence(), null);
  });

  test('is still restored after 7 days', async () => {
    const home = await createHomeOfflineAtReturn();
    await home.advanceTo(18 + 8 * 24);

    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('keeps its prior mode for an absence that starts after those 7 days', async () => {
    const home = await createHomeOfflineAtReturn();
    await home.advanceTo(18 + 8 * 24);

    await home.createAbsence({ returnHours: 300 });

    assert.deepEqual(await listPriorValues(home), [{ mode: 'comfort' }]);
  });

  test('never receives the frost protection that it missed', async () => {
    const home = await createPlanningHome(server);
    await home.bridge.disconnect();
    await home.createAbsence({ returnHours: 18 });
    await home.advanceTo(20);

    await home.reconnectBridge();

    assert.equal(home.listCommands().includes('radiator frostProtection'), false);
  });
});

describe('a server that is down', () => {
  test('restores on start when it missed the return', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });

    await home.restartServerAt(18.2);
    await home.reconnectBridge();

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('keeps priorModes when it missed the return', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });

    await home.restartServerAt(18.2);

    assert.deepEqual(await listPriorValues(home), [{ mode: 'comfort' }]);
  });

  test('sends only the restore when it missed both deadlines', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ startHours: 8, returnHours: 18 });
    home.setModeUnreported('radiator', 'frostProtection');

    await home.restartServerAt(19);
    await home.reconnectBridge();

    assert.deepEqual(home.listCommands(), ['radiator comfort']);
  });

  test('ignores a frost protection state that is stored before the late activation', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ startHours: 8 });
    await server.stopServer();
    await server.pool.query(
      "UPDATE device_states SET mode = 'frostProtection', ts = $2 WHERE device_id = $1",
      [home.devices.radiator.id, home.getTime(8)],
    );

    await home.restartServerAt(9);

    assert.deepEqual(await listPriorValues(home), [{ mode: 'comfort' }]);
  });
});
