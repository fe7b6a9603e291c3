import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, test } from 'node:test';
import { ApiClient } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { addBridge, createHome, postCommand, signInAccount } from '../testing/factories.js';
import { startDatabaseProxy } from '../testing/databaseProxy.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';
import { isUnavailableError } from './databaseErrors.js';
import { runTransaction } from './transaction.js';

const server = await startTestServer();
const proxy = await startDatabaseProxy(server.config.databaseUrl);
after(async () => {
  await proxy.stopProxy();
  await server.destroyServer();
});

let proxiedServer;
beforeEach(async () => {
  proxy.restoreConnections();
  proxiedServer = await server.startSecondServer({
    databaseUrl: proxy.databaseUrl,
    logLevel: 'silent',
  });
});
afterEach(() => proxiedServer.destroyServer());

/** The bridge is on the server that loses the database; the API is that of the other one. */
async function createHomeWithProxiedBridge() {
  const user = await signInAccount(server);
  return { ...user, ...(await addBridge(proxiedServer, user.api)) };
}

test('/health answers 503 without the database', async () => {
  proxy.cutConnections();

  assertRefusal(await new ApiClient(proxiedServer.url).get('/health'), 503, 'serviceUnavailable');
});

test('a valid token gets 503, not 401, without the database', async () => {
  const user = await signInAccount(server);

  proxy.cutConnections();

  await assert.rejects(connectPhone(proxiedServer, user), /503/);
});

test('a transaction that loses its connection rejects', async () => {
  const result = runTransaction(proxiedServer.pool, async (transaction) => {
    await transaction.query('SELECT 1');
    proxy.cutConnections();
    // The connection reports its loss during this request, while it has no query to reject.
    await new ApiClient(proxiedServer.url).get('/health');
  });

  await assert.rejects(result, isUnavailableError);
});

test('phones are told to reload after an outage', async () => {
  const home = await createHome(server);
  const phone = await connectPhone(proxiedServer, home);

  proxy.cutConnections();
  proxy.restoreConnections();

  assert.deepEqual(await phone.waitForMessage('siteChanged'), { siteId: home.siteId });
});

test('a session that ended during an outage loses its socket afterwards', async () => {
  const home = await createHome(server);
  const phone = await connectPhone(proxiedServer, home);
  proxy.cutConnections();
  await home.api.delete('/auth/session');

  proxy.restoreConnections();

  assert.equal(await phone.waitForClose(), 4401);
});

test('a command issued during an outage reaches the bridge afterwards', async () => {
  const home = await createHomeWithProxiedBridge();
  proxy.cutConnections();
  await postCommand(home, home.devices.radiator, { field: 'mode', value: 'eco' });

  proxy.restoreConnections();

  assert.equal((await home.bridge.waitForMessage('command')).value, 'eco');
});

test('a bridge removed during an outage is unpaired afterwards', async () => {
  const { api, bridge } = await createHomeWithProxiedBridge();
  proxy.cutConnections();
  await api.delete(`/bridges/${bridge.bridgeId}`);

  proxy.restoreConnections();

  assert.deepEqual(await bridge.waitForMessage('unpair'), {});
});

test('a bridge whose state cannot be stored is disconnected, so that it sends it again', async () => {
  const { bridge } = await createHomeWithProxiedBridge();
  proxy.cutConnections();

  bridge.connection.sendMessage('deviceState', { localId: 'radiator', ts: server.clock.getNow() });

  assert.equal(await bridge.connection.waitForClose(), 1011);
});

test('an idle bridge is disconnected at the heartbeat, so that it runs its plan', async () => {
  const { bridge } = await createHomeWithProxiedBridge();
  proxy.cutConnections();

  await proxiedServer.runJobs();

  assert.equal(await bridge.connection.waitForClose(), 1011);
});

test('consumption that cannot be stored is not acknowledged', async () => {
  const { bridge } = await createHomeWithProxiedBridge();
  const samples = [{ localId: 'radiator', hourStart: '2025-01-06T00:00:00Z', kWh: 1 }];
  proxy.cutConnections();

  bridge.connection.sendMessage('consumption', { batchId: 'first', samples });
  await bridge.connection.waitForClose();

  assert.deepEqual(bridge.listPayloads('consumptionAck'), []);
});

test('PostgreSQL is told to end the transaction of a process that is silent for 10 s', async () => {
  const { rows } = await proxiedServer.pool.query('SHOW idle_in_transaction_session_timeout');

  assert.deepEqual(rows, [{ idle_in_transaction_session_timeout: '10s' }]);
});
