import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { SECOND_MS } from '@inglenook/domain/durations';
import { addRoom, getSnapshot, signInAccount } from '../testing/factories.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

const DAY_AND_NIGHT = { '06:30': 'comfort', '22:30': 'eco' };

async function createScheduledHome(devices) {
  const home = await createPlanningHome(server, devices);
  await home.saveDailySchedule(DAY_AND_NIGHT);
  return home;
}

/** The radiator is offline at 06:30, and back at 07:00. */
async function missTransition(home) {
  await home.setDeviceOnline('radiator', false);
  await home.advanceTo(6.5);
  await home.advanceTo(7);
  await home.setDeviceOnline('radiator', true);
}

describe('/rooms/:roomId/schedule', () => {
  async function createEmptyRoom() {
    const home = await createPlanningHome(server, []);
    const room = await addRoom(home, 'Study');
    return { ...home, roomId: room.id, path: `/rooms/${room.id}/schedule` };
  }

  test('is disabled and empty until one is saved', async () => {
    const { api, path, roomId, siteId } = await createEmptyRoom();

    const { body } = await api.get(path);

    assert.deepEqual(body, {
      roomId,
      siteId,
      enabled: false,
      isEarlyStartEnabled: false,
      transitions: [],
    });
  });

  test('returns the saved transitions in the order of the week', async () => {
    const { api, path } = await createEmptyRoom();
    const monday = { weekday: 1, time: '22:30', mode: 'eco' };
    const tuesday = { weekday: 2, time: '06:30', mode: 'comfort' };

    await api.put(path, { enabled: true, transitions: [tuesday, monday] });

    assert.deepEqual((await api.get(path)).body.transitions, [monday, tuesday]);
  });

  test('rejects a mode that schedules do not have', async () => {
    const { api, path } = await createEmptyRoom();
    const transitions = [{ weekday: 1, time: '06:30', mode: 'boost' }];

    assert.equal((await api.put(path, { enabled: true, transitions })).status, 400);
  });

  test('answers 404 to another account', async () => {
    const { path } = await createEmptyRoom();
    const { api } = await signInAccount(server);

    const replies = [await api.get(path), await api.put(path, { enabled: true, transitions: [] })];

    assert.deepEqual(
      replies.map(({ status }) => status),
      [404, 404],
    );
  });

  test('is part of the site snapshot', async () => {
    const home = await createPlanningHome(server);

    const schedule = await home.saveDailySchedule(DAY_AND_NIGHT);

    assert.deepEqual((await getSnapshot(home)).schedules, [schedule]);
  });
});

describe('transitions', () => {
  test('apply the current slot on saving, and then each transition once', async () => {
    const home = await createScheduledHome();

    await home.advanceTo(6.5);
    await home.advanceTo(7);

    assert.deepEqual(home.listCommands(), ['radiator eco', 'radiator comfort']);
  });

  test('send only the latest slot after an outage', async () => {
    const home = await createScheduledHome();

    await home.restartServerAt(31);
    await home.reconnectBridge();

    assert.deepEqual(home.listCommands(), ['radiator eco', 'radiator comfort']);
  });

  test('reach a device 2 seconds after it comes back online', async () => {
    const home = await createScheduledHome();
    await missTransition(home);

    await home.advanceBy(2 * SECOND_MS);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('are not undone by a process whose clock is a second behind', async () => {
    const home = await createScheduledHome();
    await home.advanceTo(6.5);

    await home.advanceBy(-SECOND_MS);
    await home.editSite({ isSchedulePaused: false });

    assert.deepEqual(home.listCommands(), ['radiator eco', 'radiator comfort']);
  });

  test('follow a change of time zone', async () => {
    const home = await createScheduledHome();

    await home.editSite({ timezone: 'Asia/Tokyo' });

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('stop when the room is deleted', async () => {
    const home = await createScheduledHome();

    await home.api.delete(`/rooms/${home.room.id}`);
    await home.advanceTo(7);

    assert.deepEqual(home.listCommands(), ['radiator eco']);
  });

  test('stop while the site is paused', async () => {
    const home = await createScheduledHome();

    await home.editSite({ isSchedulePaused: true });
    await home.advanceTo(7);

    assert.deepEqual(home.listCommands(), ['radiator eco']);
  });

  test('resume with the current slot after a pause', async () => {
    const home = await createScheduledHome();
    await home.editSite({ isSchedulePaused: true });
    await home.advanceTo(7);

    await home.editSite({ isSchedulePaused: false });

    assert.equal(home.getMode('radiator'), 'comfort');
  });
});

describe('a manual change', () => {
  test('holds until the next transition', async () => {
    const home = await createScheduledHome();

    await home.setModeFromApp('radiator', 'frostProtection');
    await home.advanceTo(6);
    await home.advanceTo(6.5);

    assert.deepEqual(home.listCommands().slice(1), [
      'radiator frostProtection',
      'radiator comfort',
    ]);
  });

  test('holds when another slot is edited', async () => {
    const home = await createScheduledHome();
    await home.reportReadings('radiator', { mode: 'comfort' });

    await home.saveDailySchedule({ '07:00': 'comfort', '22:30': 'eco' });

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  test('to off holds across transitions', async () => {
    const home = await createScheduledHome();

    await home.setModeFromApp('radiator', 'off');
    await home.advanceTo(7);

    assert.equal(home.getMode('radiator'), 'off');
  });

  test('to off holds when it is reported just after a reconnection', async () => {
    const home = await createScheduledHome();
    await missTransition(home);

    await home.reportReadings('radiator', { mode: 'off' });
    await home.advanceTo(8);

    assert.deepEqual(home.listCommands(), ['radiator eco']);
  });

  test('to off ends the retries of an unconfirmed transition', async () => {
    const home = await createScheduledHome();
    home.bridge.isAcknowledging = false;
    await home.advanceTo(6.5);

    await home.reportReadings('radiator', { mode: 'off' });
    await home.advanceBy(COMMAND_TIMEOUT_MS);
    await home.advanceTo(7);

    assert.deepEqual(home.listCommands(), ['radiator eco', 'radiator comfort']);
  });

  test('from off does not bring back the slot that was skipped', async () => {
    const home = await createScheduledHome([{ readings: { mode: 'off' } }]);
    await home.advanceTo(7);

    await home.reportReadings('radiator', { mode: 'eco' });

    assert.deepEqual(home.listCommands(), []);
  });
});

describe('a scheduled room during an absence', () => {
  test('ignores transitions, and takes its current slot at the return', async () => {
    const home = await createScheduledHome();
    await home.createAbsence({ returnHours: 18 });

    await home.advanceTo(7);
    await home.advanceTo(18);

    assert.deepEqual(home.listCommands().slice(1), [
      'radiator frostProtection',
      'radiator comfort',
    ]);
  });

  test('takes the slot of the moment when the absence is cancelled', async () => {
    const home = await createScheduledHome();
    const absence = await home.createAbsence({ returnHours: 23 });
    await home.advanceTo(7);

    await home.cancelAbsence(absence);

    assert.equal(home.getMode('radiator'), 'comfort');
  });

  async function createHomeOfflineUntilNextSlot(devices) {
    const home = await createScheduledHome(devices);
    await home.createAbsence({ returnHours: 18 });
    await home.bridge.disconnect();
    await home.advanceTo(18);
    await home.advanceTo(23);
    return home;
  }

  test('stays unconfirmed when a transition follows an unconfirmed return', async () => {
    const home = await createHomeOfflineUntilNextSlot();

    assert.deepEqual((await home.getAbsence()).unconfirmedDeviceIds, [home.devices.radiator.id]);
  });

  test('gets a heater that was off back to off, even after a later transition', async () => {
    const home = await createHomeOfflineUntilNextSlot([{ readings: { mode: 'off' } }]);

    await home.reconnectBridge();

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'radiator off']);
  });
});
