import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { FakeClock } from '../testing/fakeClock.js';
import { RecordingConnection } from '../testing/recordingConnection.js';
import { silentLogger } from '../testing/silentLogger.js';
import { createUpdateError } from './updateError.js';
import { UpdateRunner } from './updateRunner.js';

const REQUEST = { version: '2.0.0', url: 'https://home.example.com/bridge/firmware/2.0.0' };
const ROLLBACK = { version: '2.0.0', reason: 'releaseCrashed' };

function createRunner({ installUpdate = async () => {}, failedUpdate = null } = {}) {
  const options = {
    serverUrl: 'https://home.example.com',
    registration: { token: 'token' },
    connection: new RecordingConnection(),
    clock: new FakeClock('2025-01-10T09:00:00Z'),
    updater: { installUpdate: mock.fn(installUpdate) },
    onUpdateInstalled: mock.fn(),
    logger: silentLogger,
  };
  return { ...options, runner: new UpdateRunner({ ...options, failedUpdate }) };
}

async function failDownload() {
  throw createUpdateError('downloadFailed', 'connection reset');
}

test('runs one update when the request is repeated', async () => {
  const { runner, updater } = createRunner();

  await Promise.all([runner.runUpdate(REQUEST), runner.runUpdate(REQUEST)]);

  assert.equal(updater.installUpdate.mock.callCount(), 1);
});

test('downloads from SERVER_URL when the request names another origin', async () => {
  const { runner, updater } = createRunner();

  await runner.runUpdate({ version: '2.0.0', url: 'https://other.example.com/release' });

  assert.equal(updater.installUpdate.mock.calls[0].arguments[0].url, REQUEST.url);
});

test('accepts a retry after a failure', async () => {
  const { runner, updater } = createRunner({ installUpdate: failDownload });
  await runner.runUpdate(REQUEST);

  await runner.runUpdate(REQUEST);

  assert.equal(updater.installUpdate.mock.callCount(), 2);
});

test('reports a failure that occurred while disconnected on the next connection', async () => {
  const { runner, connection } = createRunner({ installUpdate: failDownload });
  connection.isUnreachable = true;
  await runner.runUpdate(REQUEST);

  connection.isUnreachable = false;
  runner.reportEarlierFailure();

  assert.deepEqual(connection.listPayloads('updateStatus'), [
    { updateState: 'failed', updateProgressPct: 0, reason: 'downloadFailed' },
  ]);
});

test('does not reinstall a rolled-back release in answer to its own hello', async () => {
  const { runner, updater } = createRunner({ failedUpdate: ROLLBACK });
  runner.reportEarlierFailure();

  await runner.runUpdate(REQUEST);

  assert.equal(updater.installUpdate.mock.callCount(), 0);
});

test('reinstalls a rolled-back release on a later retry', async () => {
  const { runner, clock, onUpdateInstalled } = createRunner({ failedUpdate: ROLLBACK });
  runner.reportEarlierFailure();
  clock.advanceTime(MINUTE_MS);

  await runner.runUpdate(REQUEST);

  assert.deepEqual(onUpdateInstalled.mock.calls[0].arguments, ['2.0.0']);
});
