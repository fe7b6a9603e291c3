import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { SECOND_MS } from '@inglenook/domain/durations';
import { ApiClient } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { addBridge, generateEmail, postCommand, signInAccount } from '../testing/factories.js';
import { repeatConcurrently } from '../testing/repeat.js';
import { ScriptedBridge } from '../testing/scriptedBridge.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const COMMAND = { field: 'setpointC', value: '21' };

const phoneServer = await startTestServer();
const bridgeServer = await phoneServer.startSecondServer();
after(async () => {
  await bridgeServer.destroyServer();
  await phoneServer.destroyServer();
});

async function createSplitHome() {
  const user = await signInAccount(phoneServer);
  const home = { ...user, ...(await addBridge(bridgeServer, user.api)) };
  return { ...home, phone: await connectPhone(phoneServer, home) };
}

test('a state reaches a phone on the other server', async () => {
  const { bridge, phone } = await createSplitHome();

  await bridge.sendState('radiator', { tempC: 22 });
  await phone.flushEvents();

  assert.equal(phone.listPayloads('deviceState').at(-1).tempC, 22);
});

test('a command is acknowledged by a bridge on the other server', async () => {
  const home = await createSplitHome();

  await postCommand(home, home.devices.radiator, COMMAND);

  assert.equal((await home.phone.waitForMessage('commandResult')).status, 'acked');
});

test('a command times out once although both servers reach its deadline', async () => {
  const home = await createSplitHome();
  home.bridge.isAcknowledging = false;
  await postCommand(home, home.devices.radiator, COMMAND);

  await Promise.all([phoneServer.advanceClock(15 * SECOND_MS), bridgeServer.runJobs()]);
  await home.phone.flushEvents();

  assert.deepEqual(
    home.phone.listPayloads('commandResult').map(({ status }) => status),
    ['timedOut'],
  );
});

test('a pending command follows its bridge from a stopped server to the other', async (context) => {
  const home = await createSplitHome();
  home.bridge.isAcknowledging = false;
  await postCommand(home, home.devices.radiator, COMMAND);
  await bridgeServer.stopServer();
  context.after(() => bridgeServer.startServer());

  await Object.assign(home.bridge, { server: phoneServer, isAcknowledging: true }).connect();

  assert.equal((await home.phone.waitForMessage('commandResult')).status, 'acked');
});

test('a rate limit counts the requests of both servers', async () => {
  const email = generateEmail();
  const requestCode = ({ url }) => new ApiClient(url).post('/auth/email/start', { email });

  await repeatConcurrently(10, () => requestCode(phoneServer));

  assertRefusal(await requestCode(bridgeServer), 429, 'rateLimited');
});

test('sign-out closes a socket on the other server', async () => {
  const user = await signInAccount(bridgeServer);
  const phone = await connectPhone(phoneServer, user);

  await user.api.delete('/auth/session');

  assert.equal(await phone.waitForClose(), 4401);
});

for (const [description, server] of [
  ['the same server', bridgeServer],
  ['the other server', phoneServer],
]) {
  describe(`a bridge that connects again to ${description}`, () => {
    async function connectTwice() {
      const home = await createSplitHome();
      const { bridgeId, token } = home.bridge;
      const newerBridge = new ScriptedBridge(server, { bridgeId, token });
      await newerBridge.connect();
      return { home, newerBridge };
    }

    test('loses its older connection', async () => {
      const { home } = await connectTwice();

      assert.equal(await home.bridge.connection.waitForClose(), 4409);
    });

    test('receives a command on the newer connection only', async () => {
      const { home, newerBridge } = await connectTwice();

      await postCommand(home, home.devices.radiator, COMMAND);
      await newerBridge.flushEvents();

      const commandCounts = [home.bridge, newerBridge].map(
        (bridge) => bridge.listPayloads('command').length,
      );
      assert.deepEqual(commandCounts, [0, 1]);
    });
  });
}
