import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { assertRefusal } from '../testing/assertions.js';
import { addBridge, addRoom, createHome } from '../testing/factories.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function editSite({ api, siteId }, changes) {
  return api.patch(`/sites/${siteId}`, changes);
}

async function getSiteSummary({ api }) {
  return (await api.get('/sites')).body[0];
}

async function listAlertKinds(home) {
  return (await getSiteSummary(home)).alerts.map((alert) => alert.kind);
}

async function createHomeWithRoom(devices) {
  const home = await createHome(server, { devices });
  await addRoom(home, 'Cellar', Object.values(home.devices));
  return home;
}

describe('the site list', () => {
  test('holds the account’s sites by name, with their bridges', async () => {
    const { api, bridge } = await createHome(server, { siteName: 'Town' });
    const cottage = await addBridge(server, api, { siteName: 'Cottage' });

    const { body } = await api.get('/sites');

    assert.deepEqual(
      body.map(({ name, bridgeIds }) => ({ name, bridgeIds })),
      [
        { name: 'Cottage', bridgeIds: [cottage.bridge.bridgeId] },
        { name: 'Town', bridgeIds: [bridge.bridgeId] },
      ],
    );
  });

  test('sorts numbers by value, and letters without case or accents', async () => {
    const { api } = await createHome(server, { siteName: 'Farm' });
    for (const siteName of ['école', '12 Mill Lane', '3 Mill Lane']) {
      await addBridge(server, api, { siteName });
    }

    const { body } = await api.get('/sites');

    assert.deepEqual(
      body.map((site) => site.name),
      ['3 Mill Lane', '12 Mill Lane', 'école', 'Farm'],
    );
  });

  test('gives the temperatures of the coldest and the warmest room', async () => {
    const home = await createHome(server, {
      devices: [{ readings: { tempC: 21 } }, { kind: 'interface', readings: { tempC: 16.5 } }],
    });
    await addRoom(home, 'Study', [home.devices.radiator]);
    await addRoom(home, 'Hall', [home.devices.interface]);

    assert.deepEqual((await getSiteSummary(home)).temperatureRange, { minC: 16.5, maxC: 21 });
  });

  test('gives no temperatures when the only device is offline', async () => {
    const home = await createHomeWithRoom([{ online: false }]);

    assert.equal((await getSiteSummary(home)).temperatureRange, null);
  });

  test('gives the return of an active absence', async () => {
    const home = await createPlanningHome(server);

    await home.createAbsence({ returnHours: 18 });

    const { activeAbsence } = await getSiteSummary(home);
    assert.deepEqual(activeAbsence, { returnAt: home.getTime(18), isConfirmed: true });
  });

  test('marks an absence that a device has not confirmed', async () => {
    const home = await createPlanningHome(server);
    home.bridge.isAcknowledging = false;

    await home.createAbsence();

    assert.equal((await getSiteSummary(home)).activeAbsence.isConfirmed, false);
  });

  test('does not give a scheduled absence as active', async () => {
    const home = await createPlanningHome(server);

    await home.createAbsence({ startHours: 8 });

    assert.equal((await getSiteSummary(home)).activeAbsence, null);
  });

  test('marks a site with a contract', async () => {
    const { api, bridge } = await createHome(server, { accountType: 'pro' });

    await server.operatorApi.put(`/operator/bridges/${bridge.bridgeId}/contract`, {
      supervisionContract: true,
    });

    assert.equal((await getSiteSummary({ api })).hasContract, true);
  });

  test('alerts to a room under 5 °C', async () => {
    const home = await createHomeWithRoom([{ readings: { tempC: 0 } }]);

    assert.deepEqual(await listAlertKinds(home), ['frostRisk']);
  });

  for (const [description, device] of [
    ['a room at 5 °C', { readings: { tempC: 5 } }],
    ['an impossible reading', { readings: { tempC: -327.68 } }],
    ['an offline device’s reading', { online: false, readings: { tempC: 2 } }],
    ['a cold tank', { kind: 'waterHeater', readings: { tempC: 2 } }],
  ]) {
    test(`does not alert to ${description}`, async () => {
      const home = await createHomeWithRoom([device]);

      assert.deepEqual(await listAlertKinds(home), []);
    });
  }

  test('alerts to an unreachable bridge and not to its stale readings', async () => {
    const home = await createHomeWithRoom([{ readings: { tempC: 2 } }]);
    await home.bridge.disconnect();

    await server.advanceClock(6 * MINUTE_MS);

    assert.deepEqual(await listAlertKinds(home), ['bridgeUnreachable']);
  });

  test('alerts to a failed update', async () => {
    const home = await createHome(server, { firmwareVersion: '0.9.0' });

    assert.deepEqual(await listAlertKinds(home), ['updateFailed']);
  });

  test('puts the most urgent alert first', async () => {
    const home = await createHome(server, { firmwareVersion: '0.9.0' });
    const { devices } = await addBridge(server, home.api, {
      siteId: home.siteId,
      devices: [{ readings: { tempC: 2 } }],
    });
    await addRoom(home, 'Cellar', [devices.radiator]);

    assert.deepEqual(await listAlertKinds(home), ['frostRisk', 'updateFailed']);
  });
});

describe('editing', () => {
  test('changes only the given fields', async () => {
    const home = await createHome(server, { timezone: 'Europe/London' });

    const { body } = await editSite(home, { name: '  Chez  l’oncle ' });

    assert.deepEqual([body.name, body.timezone], ['Chez l’oncle', 'Europe/London']);
  });

  test('tells the site’s phones', async () => {
    const home = await createHome(server);
    const phone = await connectPhone(server, home);

    await editSite(home, { name: 'Cottage' });

    assert.deepEqual(await phone.waitForMessage('siteChanged'), { siteId: home.siteId });
  });

  test('sends a new time zone to the bridges', async () => {
    const home = await createHome(server);

    await editSite(home, { timezone: 'Asia/Kolkata' });
    await home.bridge.flushEvents();

    assert.equal(home.bridge.listPayloads('syncRequest').at(-1).timezone, 'Asia/Kolkata');
  });

  for (const changes of [
    { name: ' ' },
    { name: 'x'.repeat(41) },
    { timezone: 'Mars' },
    { cityId: 1 },
  ]) {
    test(`rejects ${JSON.stringify(changes)}`, async () => {
      const home = await createHome(server);

      assertRefusal(await editSite(home, changes), 400, 'validationFailed');
    });
  }
});

describe('deleting', () => {
  test('takes the site out of the list', async () => {
    const { api, siteId } = await createHome(server);

    await api.delete(`/sites/${siteId}`);

    assert.deepEqual((await api.get('/sites')).body, []);
  });

  test('unpairs its bridges', async () => {
    const { api, siteId, bridge } = await createHome(server);

    await api.delete(`/sites/${siteId}`);

    assert.deepEqual(await bridge.waitForMessage('unpair'), {});
  });
});
