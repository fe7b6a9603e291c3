import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHome, postCommand } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

/** Units a, b and c are on pump1 and d is on pump2. Unit c is off, and all the others heat. */
async function createTwoHeatPumps() {
  const home = await createHome(server, {
    devices: [
      { kind: 'heatPump', localId: 'pump1' },
      { kind: 'heatPump', localId: 'pump2' },
      { kind: 'airCon', localId: 'a' },
      { kind: 'airCon', localId: 'b' },
      { kind: 'airCon', localId: 'c', readings: { mode: 'off' } },
      { kind: 'airCon', localId: 'd' },
      { kind: 'airCon', localId: 'standalone' },
    ],
  });
  const { api, devices } = home;
  for (const [unit, pump] of Object.entries({ a: 'pump1', b: 'pump1', c: 'pump1', d: 'pump2' })) {
    await api.patch(`/devices/${devices[unit].id}`, { heatPumpId: devices[pump].id });
  }
  return home;
}

function setMode(home, localId, value) {
  return postCommand(home, home.devices[localId], { field: 'mode', value });
}

async function listDevicesSentMode({ bridge }, mode) {
  await bridge.flushEvents();
  const commands = bridge.listPayloads('command').filter(({ value }) => value === mode);
  return commands.map(({ localId }) => localId).sort();
}

test('cooling a unit switches its pump and the group’s heating units, and no others', async () => {
  const home = await createTwoHeatPumps();

  await setMode(home, 'a', 'cool');

  assert.deepEqual(await listDevicesSentMode(home, 'cool'), ['a', 'b', 'pump1']);
});

test('cooling a pump switches the heating units that it feeds', async () => {
  const home = await createTwoHeatPumps();

  await setMode(home, 'pump2', 'cool');

  assert.deepEqual(await listDevicesSentMode(home, 'cool'), ['d', 'pump2']);
});

test('cooling a unit without a pump switches no other', async () => {
  const home = await createTwoHeatPumps();

  await setMode(home, 'standalone', 'cool');

  assert.deepEqual(await listDevicesSentMode(home, 'cool'), ['standalone']);
});

test('switching a unit off switches no other', async () => {
  const home = await createTwoHeatPumps();

  await setMode(home, 'a', 'off');

  assert.deepEqual(await listDevicesSentMode(home, 'off'), ['a']);
});

test('going back to heat also reverses the members whose cool is still pending', async () => {
  const home = await createTwoHeatPumps();
  home.bridge.isAcknowledging = false;
  await setMode(home, 'a', 'cool');

  await setMode(home, 'a', 'heat');

  assert.deepEqual(await listDevicesSentMode(home, 'heat'), ['a', 'b', 'pump1']);
});
