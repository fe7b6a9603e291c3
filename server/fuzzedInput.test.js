import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { BRIDGE_TO_SERVER_SCHEMAS } from '@inglenook/domain/bridgeMessages';
import { difference, mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { OPERATOR_ROUTERS, PUBLIC_ROUTERS, SESSION_ROUTERS } from './http/routers.js';
import { ApiClient, requireSuccess } from './testing/apiClient.js';
import { addBridge, addRoom, createHome } from './testing/factories.js';
import {
  BRIDGE_PAYLOAD_EXAMPLES,
  EXAMPLE_TIME,
  fillPlaceholders,
  REQUEST_EXAMPLES,
} from './testing/inputExamples.js';
import { createFieldMutationArbitrary } from './testing/mutations.js';
import { connectBridge } from './testing/scriptedBridge.js';
import { addCity } from './testing/testCities.js';
import { connectPhone } from './testing/testPhone.js';
import { startTestServer } from './testing/testServer.js';

const { FUZZ_SEED = '1', FUZZ_RUN_COUNT = '20' } = process.env;
fc.configureGlobal({
  seed: Number(FUZZ_SEED),
  numRuns: Number(FUZZ_RUN_COUNT),
  endOnFailure: true,
});

const PATH_PARAMETER_PATTERN = /:\w+/;

const server = await startTestServer({ now: EXAMPLE_TIME });
after(() => server.destroyServer());
const cityId = await addCity(server, { name: 'Lyon' });

/** On a site of its own, so that the first site can still take a new absence. */
async function addAbsence({ api }) {
  const { siteId } = await addBridge(server, api);
  const { body } = REQUEST_EXAMPLES['POST /sites/:siteId/absences'];
  return requireSuccess(api.post(`/sites/${siteId}/absences`, body));
}

async function createExampleHome() {
  const home = await createHome(server);
  const placeholderValues = {
    siteId: home.siteId,
    bridgeId: home.bridge.bridgeId,
    deviceId: home.devices.radiator.id,
    roomId: (await addRoom(home, 'Kitchen', [home.devices.radiator])).id,
    absenceId: (await addAbsence(home)).id,
    unpairedBridgeId: (await connectBridge(server)).bridgeId,
    challengeId: (await requireSuccess(home.api.post('/account/passkeys/options'))).challengeId,
    commandId: randomUUID(),
    notificationId: randomUUID(),
    passkeyId: randomUUID(),
    cityId,
    guideId: 'radiator',
    model: 'TEST-1',
    version: '1.1.0',
  };
  return { ...home, placeholderValues };
}

function listRoutes(routerFactories, prefix = '') {
  return routerFactories
    .flatMap((createRouter) => createRouter(server).stack)
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${prefix}${route.path}`);
}

function selectToken(home, path) {
  if (path.startsWith('/operator/')) return server.config.operatorToken;
  return path.startsWith('/bridge/') ? home.bridge.token : home.token;
}

function formatUrlValue(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function sendRequest(home, route, { pathParameter, query, body }) {
  const [method, pathPattern] = route.split(' ');
  const pathSegment = encodeURIComponent(formatUrlValue(pathParameter));
  const path = pathPattern.replace(PATH_PARAMETER_PATTERN, pathSegment);
  const searchParams = new URLSearchParams(mapValues(query ?? {}, formatUrlValue));
  const bodyText = method === 'GET' ? undefined : JSON.stringify(body);
  const api = new ApiClient(server.url, { token: selectToken(home, path) });
  return api.sendRequest(method, `${path}?${searchParams}`, bodyText);
}

function createRequestArbitrary(home, route) {
  const pathParameter = route.match(PATH_PARAMETER_PATTERN)?.[0];
  const example = fillPlaceholders(
    { pathParameter, ...REQUEST_EXAMPLES[route] },
    home.placeholderValues,
  );
  const hasInput = Object.keys(example).length > 0;
  return createFieldMutationArbitrary(
    hasInput ? example : { query: { extra: '' }, body: { extra: '' } },
  );
}

/** Fails unless the server answers a ping after each message. A failed handler closes the socket. */
function assertSocketSurvives(connection, dataArbitrary) {
  return fc.assert(
    fc.asyncProperty(dataArbitrary, async (data) => {
      connection.socket.send(data);
      await connection.flushMessages();
    }),
  );
}

function createMessageArbitrary(type, examplePayload) {
  return createFieldMutationArbitrary(examplePayload).map((payload) =>
    JSON.stringify({ type, payload }),
  );
}

const malformedMessageArbitrary = fc.oneof(
  fc.uint8Array(),
  fc.json(),
  createFieldMutationArbitrary({ type: 'unknown', payload: null }).map((message) =>
    JSON.stringify(message),
  ),
);

const sharedHome = await createExampleHome();

describe('mutated requests', () => {
  test('cover every route', () => {
    const routes = [
      ...listRoutes([...PUBLIC_ROUTERS, ...SESSION_ROUTERS]),
      ...listRoutes(OPERATOR_ROUTERS, '/operator'),
    ];

    assert.deepEqual(difference(routes, Object.keys(REQUEST_EXAMPLES)), []);
  });

  for (const route of Object.keys(REQUEST_EXAMPLES)) {
    test(`cause no server error in ${route}`, async () => {
      const home = route.startsWith('DELETE') ? await createExampleHome() : sharedHome;

      await fc.assert(
        fc.asyncProperty(createRequestArbitrary(home, route), async (request) => {
          const { status } = await sendRequest(home, route, request);

          assert.ok(status < 500, `status must be below 500, received ${status}`);
        }),
      );
    });
  }
});

describe('mutated bridge messages', () => {
  test('cover every type', () => {
    const types = [...BRIDGE_TO_SERVER_SCHEMAS.keys()];

    assert.deepEqual(difference(types, Object.keys(BRIDGE_PAYLOAD_EXAMPLES)), []);
  });

  for (const [type, example] of Object.entries(BRIDGE_PAYLOAD_EXAMPLES)) {
    test(`of type ${type} leave the socket working`, async () => {
      const { bridge } = await createHome(server);
      const payload = fillPlaceholders(example, { commandId: randomUUID() });

      await assertSocketSurvives(bridge.connection, createMessageArbitrary(type, payload));
    });
  }

  test('that are malformed leave the socket working', async () => {
    const { bridge } = await createHome(server);

    await assertSocketSurvives(bridge.connection, malformedMessageArbitrary);
  });
});

describe('mutated phone messages', () => {
  test('of type subscribe leave the socket working', async () => {
    const phone = await connectPhone(server, sharedHome);
    const { siteId } = sharedHome;

    await assertSocketSurvives(phone, createMessageArbitrary('subscribe', { siteId }));
  });

  test('that are malformed leave the socket working', async () => {
    const phone = await connectPhone(server, sharedHome);

    await assertSocketSurvives(phone, malformedMessageArbitrary);
  });
});
