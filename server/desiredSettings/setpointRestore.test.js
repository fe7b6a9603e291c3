import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { createAbsentHome } from '../testing/absences.js';
import { postCommand } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;

/** A valve at 21 °C, in an absence until 18:00. A mode command leaves its setpoint as it is. */
function createValveHome(mode = 'heat') {
  const modes = ['heat', 'auto', 'frostProtection', 'off'];
  return createAbsentHome(server, [{ localId: 'valve', modes, readings: { mode, setpointC: 21 } }]);
}

/** The valve is turned to 10 °C during the absence, and acknowledges the return's mode. */
async function createColdReturnedHome(mode) {
  const home = await createValveHome(mode);
  await home.reportReadings('valve', { mode: 'heat', setpointC: 10 });
  await home.advanceTo(18);
  return home;
}

function getSetpointC(home) {
  return home.bridge.getDevice('valve').readings.setpointC;
}

describe('a valve that returns to its mode but not to its setpoint', () => {
  test('is unconfirmed', async () => {
    const home = await createColdReturnedHome();

    assert.deepEqual((await home.getAbsence()).unconfirmedDeviceIds, [home.devices.valve.id]);
  });

  test('is not confirmed by a later state with that mode', async () => {
    const home = await createColdReturnedHome();
    await home.advanceBy(SECOND_MS);

    await home.reportReadings('valve', { setpointC: 16 });

    assert.deepEqual((await home.getAbsence()).unconfirmedDeviceIds, [home.devices.valve.id]);
  });

  test('gets the prior setpoint with the first retry', async () => {
    const home = await createColdReturnedHome();

    await home.advanceBy(FIRST_RETRY_DELAY_MS);

    assert.deepEqual(home.listCommands(), ['valve frostProtection', 'valve heat', 'valve 21']);
  });

  test('is not sent the setpoint again while that command is pending', async () => {
    const home = await createColdReturnedHome();
    home.bridge.isAcknowledging = false;
    await home.advanceBy(FIRST_RETRY_DELAY_MS);

    await home.reportReadings('valve', { setpointC: 11 });

    assert.deepEqual(home.listCommands().slice(2), ['valve 21']);
  });

  test('is confirmed when it acknowledges the setpoint', async () => {
    const home = await createColdReturnedHome();

    await home.advanceBy(FIRST_RETRY_DELAY_MS);

    assert.equal(await home.getAbsence(), null);
  });

  test('keeps a setpoint that the user has chosen since the return', async () => {
    const home = await createColdReturnedHome();

    await postCommand(home, home.devices.valve, { field: 'setpointC', value: '23' });
    await home.settlePlanning();
    await home.advanceTo(19);

    assert.equal(getSetpointC(home), 23);
  });

  test("is sent the user's setpoint again when that command was lost", async () => {
    const home = await createColdReturnedHome();
    home.bridge.isAcknowledging = false;

    await postCommand(home, home.devices.valve, { field: 'setpointC', value: '23' });
    await home.settlePlanning();
    await home.advanceBy(COMMAND_TIMEOUT_MS);

    assert.deepEqual(home.listCommands().slice(2), ['valve 23', 'valve 23']);
  });

  test('gets its mode again when the setpoint changes it', async () => {
    const home = await createColdReturnedHome();
    home.setModeUnreported('valve', 'auto');

    await home.advanceBy(FIRST_RETRY_DELAY_MS);
    await home.advanceTo(19);

    assert.deepEqual(home.listCommands().slice(2), ['valve 21', 'valve heat']);
  });

  test('gets the prior setpoint after an absence that follows at once', async () => {
    const home = await createColdReturnedHome();

    await home.createAbsence({ returnHours: 20 });
    await home.advanceTo(20);
    await home.advanceBy(FIRST_RETRY_DELAY_MS);

    assert.equal(getSetpointC(home), 21);
  });

  test('is confirmed when it runs its own programme', async () => {
    const home = await createColdReturnedHome('auto');

    assert.equal(await home.getAbsence(), null);
  });
});

describe('a valve that changes its setpoint after it confirmed the return', () => {
  async function createChangedHome({ delayMs, readings }) {
    const home = await createValveHome();
    await home.advanceTo(18);
    await home.advanceBy(delayMs);
    await home.reportReadings('valve', readings);
    await home.advanceBy(FIRST_RETRY_DELAY_MS);
    return home;
  }

  test('is restored again from the frost setpoint', async () => {
    const home = await createChangedHome({ delayMs: SECOND_MS, readings: { setpointC: 7 } });

    assert.equal(getSetpointC(home), 21);
  });

  test('keeps another setpoint', async () => {
    const home = await createChangedHome({ delayMs: SECOND_MS, readings: { setpointC: 18 } });

    assert.equal(getSetpointC(home), 18);
  });

  test('keeps the frost setpoint after a minute', async () => {
    const home = await createChangedHome({ delayMs: MINUTE_MS, readings: { setpointC: 7 } });

    assert.equal(getSetpointC(home), 7);
  });

  test('stays off when it shows the frost setpoint for that', async () => {
    const readings = { mode: 'off', setpointC: 7 };

    const home = await createChangedHome({ delayMs: SECOND_MS, readings });

    assert.equal(home.getMode('valve'), 'off');
  });
});

test('a valve that leaves the setpoint of its warm-up is listed as not following', async () => {
  const home = await createValveHome();
  await home.editAbsence(await home.getAbsence(), { isPreheatEnabled: true });
  await home.advanceTo(17);

  await home.reportReadings('valve', { setpointC: 7 });

  assert.deepEqual((await home.getAbsence()).notFollowingDeviceIds, [home.devices.valve.id]);
});
