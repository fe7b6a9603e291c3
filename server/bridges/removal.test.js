import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { assertRefusal } from '../testing/assertions.js';
import {
  addBridge,
  addRoom,
  createHome,
  getSnapshot,
  requestPairing,
  signInAccount,
} from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function removeBridge({ api, bridge }) {
  return api.delete(`/bridges/${bridge.bridgeId}`);
}

function setContract({ bridge }, supervisionContract) {
  return server.operatorApi.put(`/operator/bridges/${bridge.bridgeId}/contract`, {
    supervisionContract,
  });
}

async function createHomeUnderContract(accountType) {
  const home = await createHome(server, { accountType });
  await setContract(home, true);
  return home;
}

describe('removal', () => {
  test('takes the bridge, its devices and their states out of the site', async () => {
    const home = await createHome(server);

    await removeBridge(home);

    const { bridges, devices, deviceStates } = await getSnapshot(home);
    assert.deepEqual([bridges, devices, deviceStates], [[], [], []]);
  });

  test('sends unpair', async () => {
    const home = await createHome(server);

    await removeBridge(home);

    assert.deepEqual(await home.bridge.waitForMessage('unpair'), {});
  });

  test('sends unpair to a disconnected bridge when it returns', async () => {
    const home = await createHome(server);
    await home.bridge.disconnect();
    await removeBridge(home);

    await home.bridge.connect();

    assert.deepEqual(home.bridge.listPayloads('unpair'), [{}]);
  });

  test('reattaches a device, without its room, to another bridge of the site', async () => {
    const home = await createHome(server);
    await addRoom(home, 'Kitchen', [home.devices.radiator]);
    await removeBridge(home);

    const { devices } = await addBridge(server, home.api, { siteId: home.siteId });

    const { id, roomId, online } = devices.radiator;
    assert.deepEqual(
      { id, roomId, online },
      { id: home.devices.radiator.id, roomId: null, online: true },
    );
  });
});

describe('the next owner', () => {
  async function createRemovedBridge(uptimeSeconds) {
    const seller = await createHome(server, { uptimeSeconds });
    await removeBridge(seller);
    return { seller, buyer: await signInAccount(server), bridge: seller.bridge };
  }

  test('must restart a bridge that has run for over 30 minutes', async () => {
    const { buyer, bridge } = await createRemovedBridge(1801);

    assertRefusal(await requestPairing(buyer.api, bridge.bridgeId), 409, 'bridgeRestartRequired');
  });

  test('must restart it also after the previous account was deleted', async () => {
    const { seller, buyer, bridge } = await createRemovedBridge(1801);

    await seller.api.delete('/account');

    assertRefusal(await requestPairing(buyer.api, bridge.bridgeId), 409, 'bridgeRestartRequired');
  });

  test('can pair within 30 minutes of a start', async () => {
    const { buyer, bridge } = await createRemovedBridge(1800);

    assert.equal((await requestPairing(buyer.api, bridge.bridgeId)).status, 201);
  });

  test('needs no restart when it is the same account', async () => {
    const { seller, bridge } = await createRemovedBridge(1801);

    assert.equal((await requestPairing(seller.api, bridge.bridgeId)).status, 201);
  });
});

describe('a supervision contract', () => {
  for (const [action, getPath] of [
    ['removing the bridge', (home) => `/bridges/${home.bridge.bridgeId}`],
    ['deleting its site', (home) => `/sites/${home.siteId}`],
    ['deleting the account', () => '/account'],
  ]) {
    test(`keeps a pro account from ${action}`, async () => {
      const home = await createHomeUnderContract('pro');

      assertRefusal(await home.api.delete(getPath(home)), 409, 'supervisionContract');
      assert.equal((await getSnapshot(home)).bridges.length, 1);
    });

    test(`still prevents ${action} after a sign-in as a home account`, async () => {
      const home = await createHomeUnderContract('pro');
      const { email } = home.account;

      const { api } = await signInAccount(server, { email, accountType: 'home' });

      assertRefusal(await api.delete(getPath(home)), 409, 'supervisionContract');
    });
  }

  test('still binds after a request to change the account’s type', async () => {
    const home = await createHomeUnderContract('pro');

    await home.api.patch('/account', { type: 'home' });

    assertRefusal(await removeBridge(home), 409, 'supervisionContract');
  });

  test('keeps the account’s other sites when it refuses to delete the account', async () => {
    const { api } = await createHomeUnderContract('pro');
    const { siteId } = await addBridge(server, api);

    await api.delete('/account');

    assert.equal((await getSnapshot({ api, siteId })).bridges.length, 1);
  });

  test('does not bind the site’s other bridge', async () => {
    const { api, siteId } = await createHomeUnderContract('pro');
    const { bridge } = await addBridge(server, api, { siteId });

    assert.equal((await removeBridge({ api, bridge })).status, 204);
  });

  test('does not bind a home account', async () => {
    const home = await createHomeUnderContract('home');

    assert.equal((await removeBridge(home)).status, 204);
  });

  test('no longer binds once the operator ends it', async () => {
    const home = await createHomeUnderContract('pro');

    await setContract(home, false);

    assert.equal((await removeBridge(home)).status, 204);
  });

  test('cannot be ended with a session token', async () => {
    const { api, bridge } = await createHomeUnderContract('pro');

    const reply = await api.put(`/operator/bridges/${bridge.bridgeId}/contract`, {
      supervisionContract: false,
    });

    assertRefusal(reply, 401, 'unauthorized');
  });
});
