import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { SECOND_MS } from '@inglenook/domain/durations';
import { createAbsentHome, listPriorValues } from '../testing/absences.js';
import { createPlanningHome } from '../testing/planningHome.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

const OFF_AND_COMFORT_HEATERS = [
  { localId: 'a', readings: { mode: 'off' } },
  { localId: 'b', readings: { mode: 'comfort' } },
];

const AUTOMATIC_VENTILATION = {
  kind: 'ventilation',
  capabilities: ['fanSpeed', 'mode'],
  modes: ['auto'],
  readings: { mode: 'auto', fanSpeed: null },
};

describe('the start of an absence', () => {
  test('turns each kind of device down', async () => {
    const kinds = ['heatPump', 'interface', 'radiator', 'ventilation', 'waterHeater'];
    const home = await createPlanningHome(
      server,
      kinds.map((kind) => ({ kind })),
    );
    await home.createAbsence({ startHours: 8 });

    await home.advanceTo(8);

    assert.deepEqual(home.listCommands(), [
      'heatPump frostProtection',
      'radiator frostProtection',
      'ventilation 0',
      'waterHeater off',
    ]);
  });

  test('puts a heater that was off on frost protection', async () => {
    const home = await createPlanningHome(server, OFF_AND_COMFORT_HEATERS);

    await home.createAbsence();

    assert.deepEqual(home.listCommands(), ['a frostProtection', 'b frostProtection']);
  });

  test('records the last state before startAt in priorModes', async () => {
    const home = await createPlanningHome(server, [{}, { kind: 'ventilation' }]);
    await home.createAbsence({ startHours: 8 });
    await home.advanceTo(7);
    await home.reportReadings('radiator', { mode: 'eco' });

    await home.advanceTo(8);

    assert.deepEqual((await home.getAbsence()).priorModes, {
      [home.devices.radiator.id]: { mode: 'eco' },
      [home.devices.ventilation.id]: { fanSpeed: 2 },
    });
  });

  test('takes the value of an unconfirmed restore as the prior one', async () => {
    const home = await createPlanningHome(server);
    const firstAbsence = await home.createAbsence();
    home.bridge.isAcknowledging = false;
    await home.cancelAbsence(firstAbsence);

    await home.createAbsence();

    assert.deepEqual(await listPriorValues(home), [{ mode: 'comfort' }]);
  });

  test('pushes absenceStatus as unconfirmed and then as confirmed', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ startHours: 8 });
    const phone = await connectPhone(server, home);

    await home.advanceTo(8);
    await phone.flushEvents();

    const summaries = phone
      .listPayloads('absenceStatus')
      .map((absence) => `${absence.status} ${absence.confirmedDeviceCount}/${absence.deviceCount}`);
    assert.deepEqual(summaries, ['active 0/1', 'active 1/1']);
  });

  test('sends each command once when two processes reach the deadline', async (context) => {
    const secondServer = await server.startSecondServer();
    context.after(() => secondServer.destroyServer());
    const home = await createPlanningHome(server, OFF_AND_COMFORT_HEATERS);
    await home.createAbsence({ startHours: 0.05 });

    server.clock.setNow(home.getTime(0.05));
    await Promise.all([server.runJobs(), secondServer.runJobs()]);
    await home.settlePlanning();

    assert.deepEqual(home.listCommands(), ['a frostProtection', 'b frostProtection']);
  });
});

describe('a device that is added during an absence', () => {
  async function addTowelWarmer(home) {
    await home.bridge.sendDevices([{ kind: 'towelWarmer', readings: { mode: 'off' } }]);
    await home.settlePlanning();
  }

  test('gets its absence setting, and its first state back at the return', async () => {
    const home = await createPlanningHome(server, []);
    await home.createAbsence({ returnHours: 18 });

    await addTowelWarmer(home);
    await home.advanceTo(18);

    assert.deepEqual(home.listCommands(), ['towelWarmer frostProtection', 'towelWarmer off']);
  });

  test('gets its absence setting even if it never sends a state', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence();
    const [radiator] = home.bridge.devices;

    await home.bridge.sendMessage('devices', {
      devices: [radiator, { ...radiator, localId: 'new' }],
    });
    await home.advanceBy(3 * SECOND_MS);

    assert.deepEqual(home.listCommands(), ['radiator frostProtection', 'new frostProtection']);
  });
});

describe('the return', () => {
  test('brings back a heater that was off and one that was in comfort', async () => {
    const home = await createPlanningHome(server, OFF_AND_COMFORT_HEATERS);
    await home.createAbsence({ returnHours: 18 });

    await home.advanceTo(18);

    assert.deepEqual([home.getMode('a'), home.getMode('b')], ['off', 'comfort']);
  });

  test('puts ventilation back on its own programme', async () => {
    const home = await createPlanningHome(server, [AUTOMATIC_VENTILATION]);
    await home.createAbsence({ returnHours: 18 });

    await home.advanceTo(18);

    assert.deepEqual(home.listCommands(), ['ventilation 0', 'ventilation auto']);
  });

  test('ends the retries of a speed when it restores a mode', async () => {
    const home = await createPlanningHome(server, [AUTOMATIC_VENTILATION]);
    home.bridge.isAcknowledging = false;
    await home.createAbsence({ returnHours: 18 });
    home.bridge.isAcknowledging = true;

    await home.advanceTo(18);
    await home.advanceTo(19);

    assert.deepEqual(home.listCommands(), ['ventilation 0', 'ventilation auto']);
  });

  test('leaves the snapshot without an absence once it is confirmed', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });

    await home.advanceTo(18);

    assert.equal(await home.getAbsence(), null);
  });

  test('does not undo a later change by hand', async () => {
    const home = await createPlanningHome(server);
    await home.createAbsence({ returnHours: 18 });
    await home.advanceTo(18);

    await home.reportReadings('radiator', { mode: 'eco' });
    await home.advanceTo(19);

    assert.equal(home.getMode('radiator'), 'eco');
  });
});

describe('a heater whose kind is corrected during an absence', () => {
  async function createCorrectedHome() {
    const home = await createAbsentHome(server, [
      { localId: 'heater', kind: 'waterHeater', modes: ['comfort', 'frostProtection', 'off'] },
    ]);
    await home.api.patch(`/devices/${home.devices.heater.id}`, { kind: 'radiator' });
    await home.settlePlanning();
    return home;
  }

  test('goes from off to frost protection', async () => {
    const home = await createCorrectedHome();

    assert.deepEqual(home.listCommands(), ['heater off', 'heater frostProtection']);
  });

  test('keeps its prior mode', async () => {
    const home = await createCorrectedHome();

    assert.deepEqual(await listPriorValues(home), [{ mode: 'comfort' }]);
  });
});
