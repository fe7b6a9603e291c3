import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { assertRefusal } from '../testing/assertions.js';
import { addFirmwareRelease, createHome, getSnapshot } from '../testing/factories.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';
import { lockRegistration } from './registrationQueries.js';
import { failExpiredUpdates } from './updateQueries.js';

const server = await startTestServer({ environment: { BRIDGE_MIN_VERSION: '1.9.0' } });
after(() => server.destroyServer());
await addFirmwareRelease(server, '1.9.0');
await addFirmwareRelease(server, '1.10.0');

function createOutdatedHome() {
  return createHome(server, { firmwareVersion: '1.2.0' });
}

async function createFailedUpdate() {
  const home = await createOutdatedHome();
  await home.bridge.sendMessage('updateStatus', {
    updateState: 'failed',
    reason: 'downloadFailed',
  });
  return home;
}

function reportProgress({ bridge }, updateProgressPct) {
  return bridge.sendMessage('updateStatus', { updateState: 'updating', updateProgressPct });
}

async function restartBridge({ bridge }, changes) {
  await bridge.disconnect();
  await Object.assign(bridge, changes).connect();
}

function retryUpdate({ api, bridge }) {
  return api.post(`/bridges/${bridge.bridgeId}/update`);
}

async function getUpdateStatus(home) {
  const { bridges } = await getSnapshot(home);
  const [{ usable, updateState, updateFailureReason }] = bridges;
  return { usable, state: updateState, reason: updateFailureReason };
}

describe('the version gate', () => {
  test('compares as semver, so 1.10.0 passes a minimum of 1.9.0', async () => {
    const home = await createHome(server, { firmwareVersion: '1.10.0' });

    assert.deepEqual(await getUpdateStatus(home), { usable: true, state: 'none', reason: null });
  });

  test('sends an outdated bridge the newest release', async () => {
    const { bridge } = await createOutdatedHome();

    assert.deepEqual(bridge.listPayloads('startUpdate'), [
      { version: '1.10.0', url: 'http://localhost/bridge/firmware/1.10.0' },
    ]);
  });

  test('takes no devices from an outdated bridge', async () => {
    const home = await createOutdatedHome();

    await home.bridge.sendDevices();

    assert.deepEqual((await getSnapshot(home)).devices, []);
  });

  test('makes the bridge usable when it reports a sufficient version', async () => {
    const home = await createOutdatedHome();

    await restartBridge(home, { firmwareVersion: '1.10.0' });

    assert.deepEqual(await getUpdateStatus(home), { usable: true, state: 'done', reason: null });
  });
});

describe('an update', () => {
  test('pushes its progress', async () => {
    const home = await createOutdatedHome();
    const phone = await connectPhone(server, home);

    await reportProgress(home, 40);

    const status = await phone.waitForMessage('bridgeStatus', { updateProgressPct: 40 });
    assert.deepEqual([status.bridgeId, status.updateState], [home.bridge.bridgeId, 'updating']);
  });

  test('fails with the bridge’s reason', async () => {
    const home = await createFailedUpdate();

    assert.deepEqual(await getUpdateStatus(home), {
      usable: false,
      state: 'failed',
      reason: 'downloadFailed',
    });
  });

  test('fails when the bridge reports done on the old version', async () => {
    const home = await createOutdatedHome();

    await home.bridge.sendMessage('updateStatus', { updateState: 'done', updateProgressPct: 100 });

    assert.deepEqual(await getUpdateStatus(home), {
      usable: false,
      state: 'failed',
      reason: 'versionUnchanged',
    });
  });

  test('fails after 5 minutes without progress, also across a server restart', async () => {
    const home = await createOutdatedHome();
    await server.stopServer();
    await server.advanceClock(5 * MINUTE_MS);

    await server.startServer();
    await server.runJobs();

    assert.deepEqual(await getUpdateStatus(home), {
      usable: false,
      state: 'failed',
      reason: 'timeout',
    });
  });

  test('counts the 5 minutes from the last progress', async () => {
    const home = await createOutdatedHome();
    await server.advanceClock(4 * MINUTE_MS);
    await reportProgress(home, 10);

    await server.advanceClock(4 * MINUTE_MS);

    assert.equal((await getUpdateStatus(home)).state, 'updating');
  });

  test('does not count a repeated percentage as progress', async () => {
    const home = await createOutdatedHome();
    await reportProgress(home, 10);
    await server.advanceClock(4 * MINUTE_MS);
    await reportProgress(home, 10);

    await server.advanceClock(MINUTE_MS);

    assert.equal((await getUpdateStatus(home)).state, 'failed');
  });

  test('stays failed when the bridge reconnects on the old version', async () => {
    const home = await createFailedUpdate();

    await restartBridge(home);

    assert.equal((await getUpdateStatus(home)).state, 'failed');
  });
});

describe('Retry', () => {
  test('sends startUpdate again', async () => {
    const home = await createFailedUpdate();

    await retryUpdate(home);
    await home.bridge.flushEvents();

    assert.equal(home.bridge.listPayloads('startUpdate').length, 2);
  });

  test('leaves a running update as it is', async () => {
    const home = await createOutdatedHome();
    await reportProgress(home, 40);

    const { status, body } = await retryUpdate(home);

    assert.deepEqual([status, body.updateProgressPct], [202, 40]);
  });

  test('is refused for an offline bridge', async () => {
    const home = await createFailedUpdate();
    await home.bridge.disconnect();
    await server.advanceClock(6 * MINUTE_MS);

    assertRefusal(await retryUpdate(home), 409, 'bridgeOffline');
  });
});

describe('a raised minimum', () => {
  async function createHomeBelowMinimum(context, bridgeMinVersion) {
    const home = await createHome(server, { firmwareVersion: '1.9.0' });
    const stricterServer = await server.startSecondServer({ bridgeMinVersion });
    context.after(() => stricterServer.destroyServer());
    await restartBridge(home, { server: stricterServer });
    return home;
  }

  test('updates a usable bridge, which stays usable', async (context) => {
    const home = await createHomeBelowMinimum(context, '1.10.0');

    assert.deepEqual(await getUpdateStatus(home), {
      usable: true,
      state: 'updating',
      reason: null,
    });
  });

  test('fails the update when no release reaches it', async (context) => {
    const home = await createHomeBelowMinimum(context, '2.0.0');

    assert.deepEqual(await getUpdateStatus(home), {
      usable: true,
      state: 'failed',
      reason: 'releaseNotFound',
    });
  });
});

test('does not expire an update while another transaction holds its registration', async () => {
  const { bridgeId } = (await createOutdatedHome()).bridge;
  const afterTimeout = addMilliseconds(server.clock.getNow(), 6 * MINUTE_MS);

  const failedBridgeIds = await runTransaction(server.pool, async (transaction) => {
    await lockRegistration(transaction, bridgeId);
    return failExpiredUpdates(server.pool, afterTimeout);
  });

  assert.equal(failedBridgeIds.includes(bridgeId), false);
});
