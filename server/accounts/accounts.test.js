import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { requireSuccess } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { createHome, postCommand, requestPairing, signInAccount } from '../testing/factories.js';
import { createHomeWithCellar, reportTemperatures } from '../testing/notifications.js';
import { requestPasskeyRegistration } from '../testing/softwareAuthenticator.js';
import { connectPhone } from '../testing/testPhone.js';
import { buildSamples, uploadSamples } from '../testing/testSamples.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

/** @returns {Promise<string[]>} The tables that have a row containing any of `texts`. */
async function listTablesContaining(texts) {
  const { rows } = await server.pool.query(
    `SELECT tablename
     FROM pg_tables
     WHERE schemaname = 'public'
       AND table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text ~ $1`,
    [texts.join('|')],
  );
  return rows.map((row) => row.tablename);
}

/** Uses every feature that stores rows about an account. */
async function createHomeWithAllData() {
  const home = await createHomeWithCellar(server);
  const { api, account, siteId, room, bridge, devices } = home;
  const schedule = { enabled: true, transitions: [{ weekday: 1, time: '06:30', mode: 'comfort' }] };
  const absence = {
    returnAt: addMilliseconds(server.clock.getNow(), DAY_MS),
    isPreheatEnabled: true,
  };

  await postCommand(home, devices.radiator, { field: 'mode', value: 'eco' });
  await uploadSamples(bridge, buildSamples({ startAt: '2025-01-10T08:00:00Z' }));
  await requireSuccess(api.put(`/rooms/${room.id}/schedule`, schedule));
  await requireSuccess(api.post(`/sites/${siteId}/absences`, absence));
  await reportTemperatures(server, home, [4]);
  await requireSuccess(requestPasskeyRegistration(home));
  await requireSuccess(api.post('/account/passkeys/options'));
  await requireSuccess(api.post('/auth/email/start', { email: account.email }));
  return home;
}

describe('editing', () => {
  test('changes only the given fields', async () => {
    const { api, account } = await signInAccount(server);

    const { body } = await api.patch('/account', { temperatureUnit: 'fahrenheit' });

    assert.deepEqual(body, { ...account, temperatureUnit: 'fahrenheit' });
  });

  test('does not change the type or the address', async () => {
    const { api, account } = await signInAccount(server, { accountType: 'pro' });

    const { body } = await api.patch('/account', { type: 'home', email: 'other@example.com' });

    assert.deepEqual(body, account);
  });

  test('merges notification preferences, which start enabled', async () => {
    const { api } = await signInAccount(server);
    await api.patch('/account', { notificationPreferences: { hotWaterLow: false } });

    const { body } = await api.patch('/account', { notificationPreferences: { frostRisk: false } });

    assert.deepEqual(body.notificationPreferences, {
      absenceStatus: true,
      absenceUnconfirmed: true,
      equipmentUnreachable: true,
      frostRisk: false,
      poorIndoorAir: true,
      hotWaterLow: false,
    });
  });

  test('rejects an unsupported locale', async () => {
    const { api } = await signInAccount(server, { locale: 'fr' });

    assertRefusal(await api.patch('/account', { locale: 'de' }), 400, 'validationFailed');
  });

  test('rejects an unknown cityId', async () => {
    const { api } = await signInAccount(server);

    assertRefusal(await api.patch('/account', { cityId: 1 }), 400, 'validationFailed');
  });
});

describe('deleting', () => {
  test('erases the account from every table', async () => {
    const home = await createHomeWithAllData();

    await home.api.delete('/account');

    const identifiers = [
      home.account.id,
      home.account.email,
      home.siteId,
      home.room.id,
      home.devices.radiator.id,
    ];
    assert.deepEqual(await listTablesContaining(identifiers), []);
  });

  test('frees its bridges', async () => {
    const home = await createHome(server);
    const buyer = await signInAccount(server);

    await home.api.delete('/account');

    assert.equal((await requestPairing(buyer.api, home.bridge.bridgeId)).status, 201);
  });

  test('closes its sockets', async () => {
    const user = await signInAccount(server);
    const phone = await connectPhone(server, user);

    await user.api.delete('/account');

    assert.equal(await phone.waitForClose(), 4401);
  });
});
