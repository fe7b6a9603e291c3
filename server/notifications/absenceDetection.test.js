import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { listNotifications } from '../testing/notifications.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function listDetailValues(home, kind, field) {
  const notifications = await listNotifications(server, home, kind);
  return notifications.map(({ details }) => details[field]).reverse();
}

function listStatuses(home) {
  return listDetailValues(home, 'absenceStatus', 'status');
}

function listUnconfirmedPhases(home) {
  return listDetailValues(home, 'absenceUnconfirmed', 'phase');
}

describe('the status of an absence', () => {
  test('is reported at the start and at the return', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ startHours: 8, returnHours: 18 });

    await home.advanceTo(8);
    await home.advanceTo(18);

    assert.deepEqual(await listStatuses(home), ['active', 'ended']);
  });

  test('is reported when an active absence is cancelled', async () => {
    const home = await createPlanningHome(server);
    const absence = await home.createAbsence();
    await home.advanceTo(1);

    await home.cancelAbsence(absence);

    assert.deepEqual(await listStatuses(home), ['active', 'cancelled']);
  });

  test('is not reported when a scheduled absence is cancelled', async () => {
    const home = await createPlanningHome(server);

    await home.cancelAbsence(await home.createAbsence({ startHours: 8 }));

    assert.deepEqual(await listStatuses(home), []);
  });
});

describe('a device that has not confirmed', () => {
  async function startUnconfirmedAbsence() {
    const home = await createPlanningHome(server, [{ online: false }, { kind: 'towelWarmer' }]);
    await home.createAbsence();
    return home;
  }

  test('is named after 10 minutes', async () => {
    const home = await startUnconfirmedAbsence();

    await home.advanceBy(10 * MINUTE_MS);

    assert.deepEqual(await listDetailValues(home, 'absenceUnconfirmed', 'devices'), [
      [{ id: home.devices.radiator.id, name: 'Radiator' }],
    ]);
  });

  test('is not reported after 9 minutes', async () => {
    const home = await startUnconfirmedAbsence();

    await home.advanceBy(9 * MINUTE_MS);

    assert.deepEqual(await listUnconfirmedPhases(home), []);
  });

  test('is reported once across retries', async () => {
    const home = await startUnconfirmedAbsence();

    await home.advanceTo(1);
    await home.advanceTo(2);

    assert.deepEqual(await listUnconfirmedPhases(home), ['start']);
  });

  test('does not hide a later problem of another device', async () => {
    const home = await startUnconfirmedAbsence();
    await home.advanceTo(1);

    await home.reportReadings('towelWarmer', { mode: 'comfort' });
    await home.advanceTo(2);

    assert.deepEqual(await listUnconfirmedPhases(home), ['start', 'start']);
  });

  test('is reported for the return', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    await home.bridge.disconnect();
    await home.advanceTo(18);

    await home.advanceBy(10 * MINUTE_MS);

    assert.deepEqual(await listUnconfirmedPhases(home), ['return']);
  });
});

describe('a device that leaves its absence setting', () => {
  async function startConfirmedAbsence() {
    const home = await createPlanningHome(server);
    await home.createAbsence();
    await home.advanceTo(1);
    return home;
  }

  test('is reported after 10 minutes', async () => {
    const home = await startConfirmedAbsence();

    await home.reportReadings('radiator', { mode: 'comfort' });
    await home.advanceBy(10 * MINUTE_MS);

    assert.deepEqual(await listUnconfirmedPhases(home), ['start']);
  });

  test('is not reported after a change from the app', async () => {
    const home = await startConfirmedAbsence();

    await home.setModeFromApp('radiator', 'comfort');
    await home.advanceBy(10 * MINUTE_MS);

    assert.deepEqual(await listUnconfirmedPhases(home), []);
  });
});
