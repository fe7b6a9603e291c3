import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';
import { waitUntil } from '../testing/waitUntil.js';

const server = await startTestServer();
after(() => server.destroyServer());

function createHomeAt(tempC) {
  return createPlanningHome(server, [{ readings: { tempC, setpointC: 20 } }]);
}

/** The return is at 42:00, so without history a room at 15 °C starts at 37:00. */
async function createAbsentHome() {
  const home = await createHomeAt(15);
  await home.createAbsence({ returnHours: 42, isPreheatEnabled: true });
  return home;
}

/** From 18.4 to 20 °C in 160 minutes. */
async function reportWarmUp(home, startHours) {
  await home.bridge.sendState(
    'radiator',
    { mode: 'eco', setpointC: 17 },
    home.getTime(startHours - 1),
  );
  for (let step = 0; step <= 8; step += 1) {
    const readings = { mode: 'comfort', setpointC: 20, tempC: 18.4 + step * 0.2 };
    await home.bridge.sendState('radiator', readings, home.getTime(startHours + step / 3));
  }
  await home.reportReadings('radiator', { tempC: 18.4 });
}

async function getPreheatStart(home) {
  const [{ startAt, earliestStartAt, isStarted, isFirstGuess }] = (await home.getAbsence())
    .preheatStarts;
  return {
    startAt: home.formatTime(startAt),
    earliestStartAt: home.formatTime(earliestStartAt),
    isStarted,
    isFirstGuess,
  };
}

describe('the estimate of a warm return', () => {
  test('is a first guess without history', async () => {
    const home = await createAbsentHome();

    assert.deepEqual(await getPreheatStart(home), {
      startAt: '37:00',
      earliestStartAt: '29:00',
      isStarted: false,
      isFirstGuess: true,
    });
  });

  test('is 160 minutes when the same warm-up took 160 minutes', async () => {
    const home = await createHomeAt(18.4);
    await reportWarmUp(home, -10);

    await home.createAbsence({ returnHours: 42, isPreheatEnabled: true });

    const { startAt, isFirstGuess } = await getPreheatStart(home);
    assert.deepEqual([startAt, isFirstGuess], ['39:20', false]);
  });

  test('learns from a warm-up between the saving and the departure', async () => {
    const home = await createHomeAt(18.4);
    await home.createAbsence({ startHours: 12, returnHours: 42, isPreheatEnabled: true });
    await home.advanceTo(11);
    await reportWarmUp(home, 5);

    await home.advanceTo(12);
    await waitUntil(async () => !(await getPreheatStart(home)).isFirstGuess);

    assert.equal((await getPreheatStart(home)).startAt, '39:20');
  });

  test('does not learn from a warm-up after the departure', async () => {
    const home = await createAbsentHome();
    await home.advanceTo(11);
    await reportWarmUp(home, 5);

    await home.advanceTo(26);

    assert.equal((await getPreheatStart(home)).isFirstGuess, true);
  });

  test('moves earlier as the room cools', async () => {
    const home = await createAbsentHome();

    await home.reportReadings('radiator', { tempC: 12, setpointC: 7 });
    await home.advanceBy(5 * MINUTE_MS);

    assert.equal((await getPreheatStart(home)).startAt, '34:00');
  });
});

describe('the start of a warm return', () => {
  test('waits for the estimate', async () => {
    const home = await createAbsentHome();

    await home.advanceTo(36.9);

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });

  test('is reported while the absence is still active and followed', async () => {
    const home = await createAbsentHome();

    await home.advanceTo(37);

    const { status, confirmedDeviceCount, preheatStarts } = await home.getAbsence();
    assert.deepEqual(
      [status, confirmedDeviceCount, preheatStarts[0].isStarted],
      ['active', 1, true],
    );
  });

  test('is not undone by a warm room', async () => {
    const home = await createAbsentHome();
    await home.advanceTo(37);

    await home.reportReadings('radiator', { tempC: 20 });
    await home.advanceTo(38);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('is not repeated at returnAt', async () => {
    const home = await createAbsentHome();
    await home.advanceTo(37);

    await home.advanceTo(42);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator comfort']);
  });

  test("leaves the return in the bridge's plan while it is unconfirmed", async () => {
    const home = await createAbsentHome();
    await home.setDeviceOnline('radiator', false);

    await home.advanceTo(37);

    assert.deepEqual(home.listPlannedSettings(), ['42:00 radiator comfort']);
  });

  test('is not undone when the bridge made it during a short outage', async () => {
    const home = await createAbsentHome();
    await home.advanceTo(28.99);
    await home.bridge.disconnect();
    await home.advanceTo(29.01);
    home.applyDuePlannedSettings();

    await home.reconnectBridge();
    await home.advanceTo(30);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('takes the new mode when the return moves into another slot', async () => {
    const home = await createAbsentHome();
    await home.saveDailySchedule({ '08:00': 'eco', '19:00': 'comfort' });
    await home.advanceTo(41);

    await home.editAbsence(await home.getAbsence(), { returnAt: home.getTime(44) });

    assert.deepEqual(home.listCommands().slice(1), ['radiator eco', 'radiator comfort']);
  });

  test('is undone when the return moves by a week', async () => {
    const home = await createAbsentHome();
    await home.advanceTo(37);

    await home.editAbsence(await home.getAbsence(), { returnAt: home.getTime(42 + 7 * 24) });

    assert.equal(home.getMode('radiator'), 'frostProtection');
  });
});

describe("a schedule's early start", () => {
  async function createEarlyStartedHome() {
    const home = await createHomeAt(18);
    await home.saveDailySchedule(
      { '06:30': 'comfort', '22:30': 'eco' },
      { isEarlyStartEnabled: true },
    );
    await home.advanceTo(4.5);
    return home;
  }

  test('sends comfort by the estimate ahead of the transition', async () => {
    const home = await createEarlyStartedHome();

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('is not undone by a warm room', async () => {
    const home = await createEarlyStartedHome();

    await home.reportReadings('radiator', { tempC: 20 });
    await home.advanceTo(5);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('does not make a later manual change outlast the transition', async () => {
    const home = await createEarlyStartedHome();
    await home.setModeFromApp('radiator', 'eco');

    await home.advanceTo(6.5);

    assert.deepEqual(home.listCommands().slice(2), ['radiator eco', 'radiator comfort']);
  });
});
