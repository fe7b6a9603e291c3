import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { assertRefusal } from '../testing/assertions.js';
import { addBridge, addRoom, createHome, getSnapshot } from '../testing/factories.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function editDevice(home, localId, changes) {
  return home.api.patch(`/devices/${home.devices[localId].id}`, changes);
}

async function getDevice(home, localId) {
  const { devices } = await getSnapshot(home);
  return devices.find((device) => device.localId === localId);
}

function listNumberedDevices(count) {
  return range(count).map((index) => ({ localId: `device-${index}` }));
}

describe('announcements', () => {
  test('update a known device', async () => {
    const home = await createHome(server);
    const setpointRange = { minC: 10, maxC: 28, stepC: 1 };

    await home.bridge.sendDevices([{ name: 'Valve', setpointRange }]);

    assert.deepEqual(await getDevice(home, 'radiator'), {
      ...home.devices.radiator,
      name: 'Valve',
      setpointRange,
    });
  });

  test('mark one device offline while the others stay online', async () => {
    const home = await createHome(server, { devices: [{ localId: 'a' }, { localId: 'b' }] });

    await home.bridge.sendDevices([{ localId: 'a' }, { localId: 'b', online: false }]);

    const { devices } = await getSnapshot(home);
    assert.deepEqual(
      devices.map((device) => device.online),
      [true, false],
    );
  });

  test('keep a device that is no longer listed, as offline', async () => {
    const home = await createHome(server);

    await home.bridge.sendDevices([]);

    assert.equal((await getDevice(home, 'radiator')).online, false);
  });

  test('bring back a device that is listed again', async () => {
    const home = await createHome(server);
    await home.bridge.sendDevices([]);

    await home.bridge.sendDevices([{ localId: 'radiator' }]);

    assert.deepEqual(await getDevice(home, 'radiator'), home.devices.radiator);
  });

  test('reach the phone only when something changed', async () => {
    const home = await createHome(server);
    const phone = await connectPhone(server, home);

    await home.bridge.sendDevices([{ online: false }]);
    await home.bridge.sendDevices([{ online: false }]);
    await phone.flushEvents();

    assert.equal(phone.listPayloads('siteChanged').length, 1);
  });

  test('use the first of two entries with one localId', async () => {
    const home = await createHome(server, { devices: [{ name: 'First' }, { name: 'Second' }] });

    assert.equal(home.devices.radiator.name, 'First');
  });

  test('are refused above 500 devices', async () => {
    const { bridge } = await createHome(server);

    await bridge.sendDevices(listNumberedDevices(501));

    assert.match((await bridge.waitForMessage('error')).message, /^devices: .*500/);
  });

  test('drop unlisted devices that would exceed the 500', async () => {
    const home = await createHome(server);

    await home.bridge.sendDevices(listNumberedDevices(500));

    assert.equal((await getSnapshot(home)).devices.length, 500);
  });

  test('give a pilot-wire module the pilot-wire guide', async () => {
    const { devices } = await createHome(server, {
      devices: [{ model: 'FP-1', isPilotWire: true }],
    });

    assert.equal(devices.radiator.guideId, 'pilotWire:FP-1');
  });
});

describe('editing', () => {
  function createHomeWithHeatPump() {
    return createHome(server, {
      devices: [{ kind: 'radiator' }, { kind: 'heatPump' }, { kind: 'airCon' }],
    });
  }

  test('survives later announcements', async () => {
    const home = await createHomeWithHeatPump();
    const room = await addRoom(home, 'Bathroom');
    const changes = {
      name: 'Tank',
      kind: 'waterHeater',
      roomId: room.id,
      heatPumpId: home.devices.heatPump.id,
      tankVolumeLitres: 200,
    };
    await editDevice(home, 'radiator', changes);

    await home.bridge.sendDevices([{ name: 'Valve', model: 'TEST-2' }]);

    assert.deepEqual(await getDevice(home, 'radiator'), {
      ...home.devices.radiator,
      ...changes,
      model: 'TEST-2',
      guideId: 'waterHeater:TEST-2',
    });
  });

  test('takes a device out of its room', async () => {
    const home = await createHome(server);
    await addRoom(home, 'Kitchen', [home.devices.radiator]);

    const { body } = await editDevice(home, 'radiator', { roomId: null });

    assert.equal(body.roomId, null);
  });

  test('rejects a room of another site', async () => {
    const home = await createHome(server);
    const { siteId } = await addBridge(server, home.api);
    const room = await addRoom({ api: home.api, siteId }, 'Kitchen');

    assertRefusal(await editDevice(home, 'radiator', { roomId: room.id }), 404, 'notFound');
  });

  test('rejects a heat pump of another site', async () => {
    const home = await createHome(server);
    const { devices } = await createHomeWithHeatPump();

    const reply = await editDevice(home, 'radiator', { heatPumpId: devices.heatPump.id });

    assertRefusal(reply, 404, 'notFound');
  });

  test('rejects a heatPumpId that is no heat pump', async () => {
    const home = await createHomeWithHeatPump();

    const reply = await editDevice(home, 'radiator', { heatPumpId: home.devices.airCon.id });

    assertRefusal(reply, 400, 'validationFailed');
  });

  test('rejects a heat pump that feeds itself', async () => {
    const home = await createHomeWithHeatPump();

    const reply = await editDevice(home, 'heatPump', { heatPumpId: home.devices.heatPump.id });

    assertRefusal(reply, 400, 'validationFailed');
  });

  test('clears heatPumpId when that device gets another kind', async () => {
    const home = await createHomeWithHeatPump();
    await editDevice(home, 'radiator', { heatPumpId: home.devices.heatPump.id });

    await editDevice(home, 'heatPump', { kind: 'airCon' });

    assert.equal((await getDevice(home, 'radiator')).heatPumpId, null);
  });
});
