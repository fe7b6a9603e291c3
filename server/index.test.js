import assert from 'node:assert/strict';
import { once } from 'node:events';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS, SECOND_MS } from '@inglenook/domain/durations';
import { runTransaction } from './database/transaction.js';
import { addMilliseconds } from './dates.js';
import { ApiClient, requireSuccess } from './testing/apiClient.js';
import { waitForBlockedStatement } from './testing/blockedStatements.js';
import { createHome, postCommand, signInAccount } from './testing/factories.js';
import { spawnNodeProcess } from './testing/nodeProcess.js';
import { addCity } from './testing/testCities.js';
import { connectPhone } from './testing/testPhone.js';
import { startTestServer, TEST_ENVIRONMENT } from './testing/testServer.js';
import { waitUntil } from './testing/waitUntil.js';

const server = await startTestServer();
after(() => server.destroyServer());
// With one city in the table, the process skips the import of the whole list.
await addCity(server, { name: 'Lyon' });

function spawnProcess(context, environment) {
  const { child, readOutput } = spawnNodeProcess(path.join(import.meta.dirname, 'index.js'), {
    env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
  });
  context.after(() => child.kill('SIGKILL'));
  return { child, readOutput };
}

async function startProcess(context) {
  const { child, readOutput } = spawnProcess(context, { DATABASE_URL: server.config.databaseUrl });
  const [, url] = await waitUntil(() => readOutput().match(/"url":"(.+?)"/));
  return { child, readOutput, url };
}

test('exits with the name of a missing variable', async (context) => {
  const { child, readOutput } = spawnProcess(context, { DATABASE_URL: '' });

  const [exitCode] = await once(child, 'close');

  assert.deepEqual(
    [exitCode, readOutput()],
    [1, 'Invalid configuration: DATABASE_URL is required\n'],
  );
});

test('exits cleanly on SIGTERM while a phone is connected', async (context) => {
  const { child, url } = await startProcess(context);
  await connectPhone({ url }, await signInAccount(server));

  child.kill('SIGTERM');

  assert.deepEqual(await once(child, 'close'), [0, null]);
});

test('logs a request without its token, query or body', async (context) => {
  const { readOutput, url } = await startProcess(context);
  const api = new ApiClient(url, { token: 'secret' });

  await api.post('/auth/email/verify?query=secret', { code: 'secret' });

  await waitUntil(() => readOutput().includes('/auth/email/verify'));
  assert.doesNotMatch(readOutput(), /secret/);
});

test('an absence starts once although a process was killed while starting it', async (context) => {
  const { api, siteId, bridge } = await createHome(server);
  // Due on the process's system clock, but not yet on the test server's clock.
  const startAt = new Date();
  server.clock.setNow(addMilliseconds(startAt, -1));
  const returnAt = addMilliseconds(startAt, DAY_MS);
  await requireSuccess(api.post(`/sites/${siteId}/absences`, { startAt, returnAt }));

  await runTransaction(server.pool, async (transaction) => {
    await transaction.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await transaction.query('LOCK commands IN SHARE MODE');
    const { child } = await startProcess(context);
    await waitForBlockedStatement(server, 'INSERT INTO commands');
    child.kill('SIGKILL');
  });
  await server.advanceClockTo(startAt);
  await bridge.waitForMessage('command');
  await bridge.flushEvents();

  const receivedValues = bridge.listPayloads('command').map(({ value }) => value);
  assert.deepEqual(receivedValues, ['frostProtection']);
});

test('a command times out although the process that accepted it was killed', async (context) => {
  const { child, url } = await startProcess(context);
  const home = await createHome(server);
  await home.bridge.disconnect();
  const api = new ApiClient(url, { token: home.token });
  const { body } = await postCommand({ api }, home.devices.radiator, {
    field: 'mode',
    value: 'eco',
  });

  child.kill('SIGKILL');
  await server.advanceClockTo(new Date(Date.parse(body.sentAt) + 15 * SECOND_MS));

  assert.equal((await home.api.get(`/commands/${body.id}`)).body.status, 'timedOut');
});
