import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { ApiClient } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { addRoom, createHome, postCommand } from '../testing/factories.js';
import { connectBridge } from '../testing/scriptedBridge.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

const owner = await createHome(server);
const stranger = await createHome(server);
const unpairedBridge = await connectBridge(server);
const room = await addRoom(owner, 'Kitchen');
const command = { id: randomUUID(), field: 'mode', value: 'eco' };
await postCommand(owner, owner.devices.radiator, command);

const OWNER_IDS = {
  siteId: owner.siteId,
  bridgeId: owner.bridge.bridgeId,
  roomId: room.id,
  deviceId: owner.devices.radiator.id,
  commandId: command.id,
};

const REQUESTS_FOR_OWNER_DATA = [
  ['GET /sites/:siteId'],
  ['PATCH /sites/:siteId', { name: 'Mine' }],
  ['DELETE /sites/:siteId'],
  ['POST /bridges', { bridgeId: unpairedBridge.bridgeId, siteId: OWNER_IDS.siteId }],
  ['POST /bridges/:bridgeId/update'],
  ['DELETE /bridges/:bridgeId'],
  ['POST /sites/:siteId/rooms', { name: 'Mine' }],
  ['PATCH /rooms/:roomId', { name: 'Mine' }],
  ['DELETE /rooms/:roomId'],
  ['PATCH /devices/:deviceId', { name: 'Mine' }],
  ['GET /devices/:deviceId/history'],
  ['POST /commands', { ...command, id: randomUUID(), deviceId: OWNER_IDS.deviceId }],
  ['GET /commands/:commandId'],
];

const REQUESTS_FOR_OWN_DATA = [
  ['GET /account'],
  ['PATCH /account', {}],
  ['DELETE /account'],
  ['DELETE /auth/session'],
  ['GET /sites'],
];

function sendRequest(api, route, body) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/, (_, name) => OWNER_IDS[name]);
  return api.sendRequest(method, path, JSON.stringify(body));
}

describe('another account', () => {
  for (const [route, body] of REQUESTS_FOR_OWNER_DATA) {
    test(`gets 404 from ${route}`, async () => {
      assertRefusal(await sendRequest(stranger.api, route, body), 404, 'notFound');
    });
  }

  test('cannot read a command by reusing its ID', async () => {
    assertRefusal(await postCommand(stranger, stranger.devices.radiator, command), 404, 'notFound');
  });

  test('sees only its own sites', async () => {
    const { body } = await stranger.api.get('/sites');

    assert.deepEqual(
      body.map((site) => site.id),
      [stranger.siteId],
    );
  });
});

describe('a request without a token', () => {
  for (const [route, body] of [...REQUESTS_FOR_OWNER_DATA, ...REQUESTS_FOR_OWN_DATA]) {
    test(`gets 401 from ${route}`, async () => {
      assertRefusal(await sendRequest(new ApiClient(server.url), route, body), 401, 'unauthorized');
    });
  }
});

test('a bridge token is no session token', async () => {
  const api = new ApiClient(server.url, { token: owner.bridge.token });

  assertRefusal(await api.get('/sites'), 401, 'unauthorized');
});

test('the operator API is off without an operator token', async (context) => {
  const secondServer = await server.startSecondServer({ operatorToken: null });
  context.after(() => secondServer.destroyServer());

  const reply = await sendRequest(
    secondServer.operatorApi,
    'PUT /operator/bridges/:bridgeId/contract',
    { supervisionContract: true },
  );

  assertRefusal(reply, 404, 'notFound');
});
