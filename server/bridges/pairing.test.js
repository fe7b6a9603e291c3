import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@inglenook/domain/durations';
import { ApiClient } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import {
  addBridge,
  createHome,
  getSnapshot,
  requestPairing,
  signInAccount,
} from '../testing/factories.js';
import { repeatConcurrently } from '../testing/repeat.js';
import { connectBridge } from '../testing/scriptedBridge.js';
import { startTestServer } from '../testing/testServer.js';

const UNKNOWN_BRIDGE_ID = '000000000000';

const server = await startTestServer();
after(() => server.destroyServer());

async function createUserAndBridge() {
  return { ...(await signInAccount(server)), bridge: await connectBridge(server) };
}

describe('registration', () => {
  test('assigns an ID of 12 hexadecimal characters', async () => {
    const { body } = await new ApiClient(server.url).post('/bridge/register');

    assert.match(body.bridgeId, /^[0-9A-F]{12}$/);
  });

  test('refuses the 61st from one client', async () => {
    const api = new ApiClient(server.url);
    await repeatConcurrently(60, () => api.post('/bridge/register'));

    assertRefusal(await api.post('/bridge/register'), 429, 'rateLimited');
  });

  test('is deleted when never paired and unseen for 30 days', async () => {
    const bridge = await connectBridge(server);
    await bridge.disconnect();

    await server.advanceClock(30 * DAY_MS + 1);

    await assert.rejects(bridge.connect(), /401/);
  });

  test('is kept for a bridge that was once paired', async () => {
    const { api, bridge } = await createHome(server);
    await api.delete(`/bridges/${bridge.bridgeId}`);
    await bridge.disconnect();

    await server.advanceClock(31 * DAY_MS);

    await assert.doesNotReject(bridge.connect());
  });

  test('stores no devices from an unpaired bridge', async () => {
    const bridge = await connectBridge(server);

    await bridge.sendDevices([{ localId: 'unpaired' }]);

    const { rowCount } = await server.pool.query(`SELECT FROM devices WHERE local_id = 'unpaired'`);
    assert.equal(rowCount, 0);
  });
});

describe('pairing', () => {
  test('answers with a usable Bridge', async () => {
    const { api, bridge } = await createUserAndBridge();

    const { body } = await requestPairing(api, bridge.bridgeId);

    assert.deepEqual(body, {
      id: bridge.bridgeId,
      siteId: body.siteId,
      firmwareVersion: '1.0.0',
      minVersion: '1.0.0',
      online: true,
      lastSeen: server.clock.getNow().toISOString(),
      usable: true,
      supervisionContract: false,
      updateState: 'none',
      updateVersion: null,
      updateProgressPct: null,
      updateFailureReason: null,
    });
  });

  test('accepts an ID typed in lower case with separators', async () => {
    const { api, bridge } = await createUserAndBridge();
    const typedId = ` ${bridge.bridgeId.toLowerCase().match(/../g).join(':')} `;

    assert.equal((await requestPairing(api, typedId)).body.id, bridge.bridgeId);
  });

  test('tells the bridge the site’s time zone and the time', async () => {
    const { bridge } = await createHome(server, { timezone: 'America/Toronto' });

    assert.deepEqual(bridge.listPayloads('syncRequest'), [
      { timezone: 'America/Toronto', serverTime: server.clock.getNow().toISOString() },
    ]);
  });

  test('keeps equal localIds of two bridges apart', async () => {
    const home = await createHome(server);

    await addBridge(server, home.api, { siteId: home.siteId });

    assert.equal((await getSnapshot(home)).devices.length, 2);
  });

  test('rejects an unknown ID', async () => {
    const { api } = await signInAccount(server);

    assertRefusal(await requestPairing(api, UNKNOWN_BRIDGE_ID), 404, 'notFound');
  });

  test('rejects a disconnected bridge', async () => {
    const { api, bridge } = await createUserAndBridge();
    await bridge.disconnect();

    assertRefusal(await requestPairing(api, bridge.bridgeId), 409, 'bridgeOffline');
  });

  test('gives a bridge to one of two simultaneous requests', async () => {
    const bridge = await connectBridge(server);
    const users = await repeatConcurrently(2, () => signInAccount(server));

    const replies = await Promise.all(users.map(({ api }) => requestPairing(api, bridge.bridgeId)));

    const outcomes = replies.map(({ body }) => body.error?.code ?? 'paired');
    assert.deepEqual(outcomes.sort(), ['bridgeAlreadyPaired', 'paired']);
  });

  test('leaves no site behind when it fails', async () => {
    const { api } = await signInAccount(server);

    await requestPairing(api, UNKNOWN_BRIDGE_ID);

    assert.deepEqual((await api.get('/sites')).body, []);
  });
});

describe('limits', () => {
  test('refuses an account after 20 failures from any clients', async () => {
    const { api, token, bridge } = await createUserAndBridge();
    await repeatConcurrently(20, () =>
      requestPairing(new ApiClient(server.url, { token }), UNKNOWN_BRIDGE_ID),
    );

    assertRefusal(await requestPairing(api, bridge.bridgeId), 429, 'rateLimited');
  });

  test('refuses a client after 20 failures of another account', async () => {
    const users = await repeatConcurrently(2, () => signInAccount(server));
    const [firstApi, secondApi] = users.map(
      ({ token }) => new ApiClient(server.url, { token, clientAddress: '192.0.2.1' }),
    );
    await repeatConcurrently(20, () => requestPairing(firstApi, UNKNOWN_BRIDGE_ID));

    assertRefusal(await requestPairing(secondApi, UNKNOWN_BRIDGE_ID), 429, 'rateLimited');
  });

  test('does not count successful pairings', async () => {
    const { api, bridge } = await createUserAndBridge();
    await repeatConcurrently(19, () => requestPairing(api, UNKNOWN_BRIDGE_ID));
    await addBridge(server, api);

    assert.equal((await requestPairing(api, bridge.bridgeId)).status, 201);
  });

  test('refuses an 11th bridge in a site', async () => {
    const { api, siteId } = await createHome(server);
    await repeatConcurrently(9, () => addBridge(server, api, { siteId }));
    const { bridgeId } = await connectBridge(server);

    const { body } = await requestPairing(api, bridgeId, { siteId });

    assert.deepEqual(body.error, {
      code: 'limitExceeded',
      message: 'the limit is 10 bridges per site',
    });
  });

  test('refuses a 2,001st site', async () => {
    const { api, account, bridge } = await createUserAndBridge();
    await server.pool.query(
      `INSERT INTO sites (account_id, name, timezone)
       SELECT $1, 'Site', 'UTC' FROM generate_series(1, 2000)`,
      [account.id],
    );

    assertRefusal(await requestPairing(api, bridge.bridgeId), 409, 'limitExceeded');
  });
});
