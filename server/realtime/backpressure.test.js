import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { after, describe, test } from 'node:test';
import { setImmediate, setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { WebSocket, WebSocketServer } from 'ws';
import { StateWriter } from '../devices/stateWriter.js';
import { createHome, postCommand } from '../testing/factories.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';
import { BridgeEndpoint } from './bridgeEndpoint.js';
import { Connection, parseMessage } from './connection.js';
import { pingConnections } from './heartbeat.js';
import { createUpgradeHandler } from './upgradeHandler.js';

const MEGABYTE_OF_TEXT = 'x'.repeat(1024 * 1024);

const server = await startTestServer();
after(() => server.destroyServer());

async function createConnection(context) {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(socketServer, 'listening');
  const peer = new WebSocket(`ws://127.0.0.1:${socketServer.address().port}`);
  const [[socket, request]] = await Promise.all([
    once(socketServer, 'connection'),
    once(peer, 'open'),
  ]);
  context.after(() => {
    peer.terminate();
    socket.terminate();
    socketServer.close();
  });
  return { connection: new Connection(server, { socket, tcpSocket: request.socket }), peer };
}

describe('a connection', () => {
  test('drops a peer that has stopped reading', async (context) => {
    const { connection, peer } = await createConnection(context);
    peer.pause();

    for (let sentCount = 0; sentCount < 64; sentCount += 1) {
      connection.sendMessage('large', { text: MEGABYTE_OF_TEXT });
      await setImmediate();
    }

    assert.equal(connection.isOpen, false);
  });

  test('drops a peer that does not answer a ping', async (context) => {
    const { connection, peer } = await createConnection(context);
    peer.pause();

    await pingConnections([connection], 20);

    assert.equal(connection.isOpen, false);
  });

  test('stops reading while tasks pile up', async (context) => {
    const { connection } = await createConnection(context);

    range(8).forEach(() => connection.queueTask(() => {}));

    assert.equal(connection.socket.isPaused, true);
  });

  test('reads again when its tasks are done', async (context) => {
    const { connection } = await createConnection(context);

    await Promise.all(range(8).map(() => connection.queueTask(() => {})));
    await setImmediate();

    assert.equal(connection.socket.isPaused, false);
  });

  test('yields to the event loop after refusing a message', async (context) => {
    const { connection } = await createConnection(context);
    const executionOrder = [];

    connection.queueTask(() => parseMessage('not JSON'));
    await Promise.all([
      connection.queueTask(() => executionOrder.push('next task')),
      delay(0).then(() => executionOrder.push('timer')),
    ]);

    assert.deepEqual(executionOrder, ['timer', 'next task']);
  });
});

test('refuses a handshake while 10,000 others wait for the database', async (context) => {
  context.mock.method(server.logger, 'error', () => {});
  const blockedEndpoint = { path: '/bridge', authenticateToken: () => new Promise(() => {}) };
  const { handleUpgrade } = createUpgradeHandler(server, [blockedEndpoint]);
  const request = { url: '/bridge', headers: { authorization: 'Bearer token' } };
  range(10_000).forEach(() => handleUpgrade(request, new PassThrough()));

  const tcpSocket = new PassThrough();
  handleUpgrade(request, tcpSocket);

  assert.match(String(tcpSocket.read()), /^HTTP\/1.1 503 /);
});

test('does not look up the token of a handshake that the bridge has abandoned', async () => {
  const closedSocket = new PassThrough().destroy();

  const authentication = new BridgeEndpoint(server).authenticateToken('token', closedSocket);

  await assert.rejects(authentication, /the socket has closed/);
});

describe('a flooding bridge', () => {
  const state = { localId: 'radiator', ts: server.clock.getNow(), tempC: 20 };

  function floodStates({ bridge }) {
    range(5000).forEach(() => bridge.connection.sendMessage('deviceState', state));
  }

  test('has fewer than 1,000 states waiting when its next one is read', async () => {
    const { bridge } = await createHome(server);
    const connection = { bridgeId: bridge.bridgeId, unwrittenStateCount: 0 };
    const stateWriter = new StateWriter(server);

    const waitingCounts = [];
    while (waitingCounts.length < 3000) {
      await stateWriter.queueState(connection, state);
      waitingCounts.push(connection.unwrittenStateCount);
    }

    assert.equal(Math.max(...waitingCounts), 999);
  });

  test('loses no state', async () => {
    const home = await createHome(server);
    const phone = await connectPhone(server, home);

    floodStates(home);
    await home.bridge.connection.flushMessages();
    await phone.flushEvents();

    assert.equal(phone.listPayloads('deviceState').length, 5000);
  });

  for (const [description, message, waitForOtherWork] of [
    ['an unknown message', { type: 'unknown' }, () => setImmediate()],
    ['a large message', { type: 'ping', payload: 'x'.repeat(100_000) }, () => delay(10)],
  ]) {
    test(`lets other work run after ${description}`, async (context) => {
      const { connection } = await createConnection(context);
      new BridgeEndpoint(server).acceptConnection(connection, 'A4C138F209BE');
      const executionOrder = [];

      connection.socket.emit('message', Buffer.from(JSON.stringify(message)));
      await Promise.all([
        connection.queueTask(() => executionOrder.push('next task')),
        waitForOtherWork().then(() => executionOrder.push('other work')),
      ]);

      assert.deepEqual(executionOrder, ['other work', 'next task']);
    });
  }

  test('does not block the command of another home', async () => {
    const floodingHome = await createHome(server);
    const home = await createHome(server);
    const phone = await connectPhone(server, home);

    floodStates(floodingHome);
    await postCommand(home, home.devices.radiator, { field: 'mode', value: 'eco' });

    assert.equal((await phone.waitForMessage('commandResult')).status, 'acked');
  });
});
