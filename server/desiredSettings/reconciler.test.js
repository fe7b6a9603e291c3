import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import {
  buildRadiators,
  createAbsentHome,
  createUnacknowledgedHome,
  listProblems,
} from '../testing/absences.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function advancePastFirstRetry(home) {
  await home.advanceBy(COMMAND_TIMEOUT_MS);
  await home.advanceBy(5 * SECOND_MS);
}

describe('sending', () => {
  test('keeps at most 5 commands pending on a bridge', async () => {
    const home = await createUnacknowledgedHome(server, buildRadiators(13));

    assert.equal(home.listCommands().length, 5);
  });

  test('confirms 11 of 13 devices and names the two that are offline', async () => {
    const offlineDevices = [
      { localId: 'attic', online: false },
      { localId: 'cellar', online: false },
    ];
    const home = await createAbsentHome(server, [...buildRadiators(11), ...offlineDevices]);

    const absence = await home.getAbsence();

    assert.deepEqual([absence.confirmedDeviceCount, absence.deviceCount], [11, 13]);
    assert.deepEqual(absence.unconfirmedDeviceIds, [home.devices.attic.id, home.devices.cellar.id]);
  });

  test('does not retry at the moment of the timeout', async () => {
    const home = await createUnacknowledgedHome(server);

    await home.advanceBy(COMMAND_TIMEOUT_MS);

    assert.equal(home.listCommands().length, 1);
  });

  test('retries within 5 seconds of the first timeout', async () => {
    const home = await createUnacknowledgedHome(server);

    await advancePastFirstRetry(home);

    assert.equal(home.listCommands().length, 2);
  });

  test('waits at least 15 minutes after many failed attempts', async () => {
    const home = await createUnacknowledgedHome(server);
    await server.pool.query(
      'UPDATE desired_settings SET attempt_count = 2000 WHERE device_id = $1',
      [home.devices.radiator.id],
    );

    await home.advanceBy(COMMAND_TIMEOUT_MS);
    await home.advanceBy(15 * MINUTE_MS - SECOND_MS);

    assert.equal(home.listCommands().length, 1);
  });

  test('retries at once when the bridge reconnects', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.advanceBy(COMMAND_TIMEOUT_MS);
    await home.bridge.disconnect();

    await home.reconnectBridge();

    assert.equal(home.listCommands().length, 2);
  });

  test('withdraws a pending frost command when the absence is cancelled between connections', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.bridge.disconnect();

    await home.cancelAbsence(await home.getAbsence());
    await home.reconnectBridge();

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test('stops counting the devices of a removed bridge', async () => {
    const home = await createUnacknowledgedHome(server);

    await home.api.delete(`/bridges/${home.bridge.bridgeId}`);
    await home.settlePlanning();

    assert.equal((await home.getAbsence()).deviceCount, 0);
    assert.deepEqual(await listProblems(server, home), []);
  });
});

describe('confirmation', () => {
  test('lists an unconfirmed device as a problem from the start', async () => {
    const home = await createUnacknowledgedHome(server);

    await advancePastFirstRetry(home);

    assert.deepEqual(await listProblems(server, home), ['unconfirmed since 00:00']);
  });

  test('takes a matching state that arrives after the timeout', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.advanceBy(COMMAND_TIMEOUT_MS);

    await home.reportReadings('radiator', { mode: 'frostProtection' });

    assert.equal((await home.getAbsence()).confirmedDeviceCount, 1);
  });

  test('takes a later state that repeats a matching value', async () => {
    const home = await createUnacknowledgedHome(server, [
      { kind: 'ventilation', readings: { fanSpeed: 0 } },
    ]);
    await home.advanceBy(SECOND_MS);

    await home.reportReadings('ventilation', {});

    assert.equal((await home.getAbsence()).confirmedDeviceCount, 1);
  });

  test('does not take a matching state from before the start', async () => {
    const home = await createUnacknowledgedHome(server, [
      { readings: { mode: 'frostProtection' } },
    ]);

    assert.equal((await home.getAbsence()).confirmedDeviceCount, 0);
  });

  test('does not take a matching state while only an older command has reached the device', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.cancelAbsence(await home.getAbsence());
    const { id } = home.bridge.listPayloads('command').at(-1);
    await home.bridge.sendMessage('commandResult', { id, status: 'failed' });
    await home.advanceBy(SECOND_MS);

    await home.reportReadings('radiator', { mode: 'comfort' });

    assert.deepEqual(await listProblems(server, home), ['unconfirmed since 00:00']);
  });

  test('does not take the cached state of an offline device', async () => {
    const home = await createAbsentHome(server, [
      { online: false, readings: { mode: 'frostProtection' } },
    ]);
    await home.advanceBy(SECOND_MS);

    await home.reportReadings('radiator', {});

    assert.equal((await home.getAbsence()).confirmedDeviceCount, 0);
  });
});

describe("a user's command", () => {
  test('lists the device as changed from the app, which is no problem', async () => {
    const home = await createAbsentHome(server);

    await home.setModeFromApp('radiator', 'eco');

    assert.deepEqual((await home.getAbsence()).changedFromAppDeviceIds, [home.devices.radiator.id]);
    assert.deepEqual(await listProblems(server, home), []);
  });

  test('ends the retries of the absence setting', async () => {
    const home = await createUnacknowledgedHome(server);

    await home.setModeFromApp('radiator', 'eco');
    await advancePastFirstRetry(home);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator eco']);
  });

  test('holds when the device comes back online', async () => {
    const home = await createAbsentHome(server);
    await home.setModeFromApp('radiator', 'eco');

    await home.setDeviceOnline('radiator', false);
    await home.setDeviceOnline('radiator', true);

    assert.equal(home.getMode('radiator'), 'eco');
  });

  test('makes the device part of the absence again when it asks for the absence setting', async () => {
    const home = await createAbsentHome(server);
    await home.setModeFromApp('radiator', 'eco');

    await home.setModeFromApp('radiator', 'frostProtection');
    await home.reportReadings('radiator', { mode: 'comfort' });

    assert.deepEqual(await listProblems(server, home), ['notFollowing since 00:00']);
  });

  test('no longer exempts a device that has its absence setting 10 minutes later', async () => {
    const home = await createAbsentHome(server);
    await home.setModeFromApp('radiator', 'eco');
    await home.reportReadings('radiator', { mode: 'frostProtection' });
    await home.advanceBy(10 * MINUTE_MS);

    await home.reportReadings('radiator', { mode: 'comfort' });

    assert.deepEqual(await listProblems(server, home), ['notFollowing since 00:10']);
  });

  test('gives way to the absence 10 minutes after it failed', async () => {
    const home = await createAbsentHome(server, [{ online: false }]);
    await home.setModeFromApp('radiator', 'off');
    await home.setDeviceOnline('radiator', true);

    await home.advanceBy(10 * MINUTE_MS);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });

  test('holds when the device applies it after the timeout', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.setModeFromApp('radiator', 'eco');
    await home.advanceBy(COMMAND_TIMEOUT_MS);

    await home.reportReadings('radiator', { mode: 'eco' });
    await home.advanceTo(1);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator eco']);
  });

  test('holds when the connection dropped before its acknowledgement', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.setModeFromApp('radiator', 'eco');
    await home.bridge.disconnect();
    home.setModeUnreported('radiator', 'eco');
    await home.advanceTo(1);

    await home.reconnectBridge();
    await home.advanceTo(2);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator eco']);
  });

  test('that was lost does not undo a later change by hand', async () => {
    const home = await createUnacknowledgedHome(server);
    await home.setModeFromApp('radiator', 'off');
    await home.advanceBy(COMMAND_TIMEOUT_MS);

    await home.reportReadings('radiator', { mode: 'eco' });
    await home.advanceTo(1);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator off']);
  });

  test('holds when a later one fails', async () => {
    const home = await createAbsentHome(server);
    await home.setModeFromApp('radiator', 'eco');
    await home.setDeviceOnline('radiator', false);
    await home.setModeFromApp('radiator', 'comfort');
    await home.setDeviceOnline('radiator', true);

    await home.advanceTo(1);

    assert.equal(home.getMode('radiator'), 'eco');
  });

  test('is retried in place of an unconfirmed restore', async () => {
    const home = await createAbsentHome(server);
    home.bridge.isAcknowledging = false;
    await home.advanceTo(18);

    await home.setModeFromApp('radiator', 'eco');
    await advancePastFirstRetry(home);

    assert.deepEqual(home.listCommands().slice(1), [
      'radiator comfort',
      'radiator eco',
      'radiator eco',
    ]);
  });
});
