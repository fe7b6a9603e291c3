import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { HOUR_MS } from '@inglenook/domain/durations';
import { requireSuccess } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { getSnapshot, postCommand, requestPairing, signInAccount } from '../testing/factories.js';
import { createHomeWithCellar, listNotifications } from '../testing/notifications.js';
import { connectPhone } from '../testing/testPhone.js';
import { buildSamples, uploadSamples } from '../testing/testSamples.js';
import { startTestServer } from '../testing/testServer.js';

const SELLER_SAMPLES = buildSamples({ startAt: '2025-11-10T08:00:00Z', hourCount: 3 });

const server = await startTestServer({ now: '2025-11-12T12:00:00Z' });
after(() => server.destroyServer());

/** A home with a room, history, consumption, a schedule, an absence, a contract and a frost alert. */
async function createSeller() {
  const seller = await createHomeWithCellar(server, { devices: [{ readings: { tempC: 3 } }] });
  const { api, bridge, devices, room, siteId } = seller;
  const schedule = { enabled: true, transitions: [{ weekday: 1, time: '06:30', mode: 'comfort' }] };
  const contractPath = `/operator/bridges/${bridge.bridgeId}/contract`;
  await uploadSamples(bridge, SELLER_SAMPLES);
  await requireSuccess(api.patch(`/devices/${devices.radiator.id}`, { name: 'Nursery' }));
  await requireSuccess(api.put(`/rooms/${room.id}/schedule`, schedule));
  await requireSuccess(api.post(`/sites/${siteId}/absences`, { returnAt: '2025-11-15T18:00:00Z' }));
  await requireSuccess(server.operatorApi.put(contractPath, { supervisionContract: true }));
  await server.runJobs();
  return seller;
}

/** Removes the seller's bridge. An hour later, restarted and at 20 °C, a new account pairs it. */
async function transferBridge({ api, bridge }) {
  await requireSuccess(api.delete(`/bridges/${bridge.bridgeId}`));
  await bridge.disconnect();
  await server.advanceClock(HOUR_MS);
  bridge.getDevice('radiator').readings.tempC = 20;
  await bridge.connect();

  const buyer = await signInAccount(server, { accountType: 'pro' });
  const { siteId } = await requireSuccess(requestPairing(buyer.api, bridge.bridgeId));
  await bridge.flushEvents();
  return { ...buyer, siteId, bridge };
}

async function getWeekKWh({ api, siteId }) {
  const report = await requireSuccess(api.get(`/sites/${siteId}/consumption?period=week`));
  return report.totalKWh;
}

let seller;
let buyer;

before(async () => {
  seller = await createSeller();
  buyer = await transferBridge(seller);
});

describe('a bridge’s next owner', () => {
  test('gets new devices, under their announced names', async () => {
    const [device] = (await getSnapshot(buyer)).devices;

    assert.notEqual(device.id, seller.devices.radiator.id);
    assert.equal(device.name, 'Radiator');
  });

  test('gets none of the rooms, schedules and absences', async () => {
    const { rooms, schedules, absence } = await getSnapshot(buyer);

    assert.deepEqual({ rooms, schedules, absence }, { rooms: [], schedules: [], absence: null });
  });

  test('gets a bridge whose plan was dropped and not sent again', async () => {
    await server.runJobs();
    await buyer.bridge.flushEvents();

    const lastPlanMessage = buyer.bridge.connection.messages.findLast(({ type }) =>
      ['plannedSettings', 'unpair'].includes(type),
    );
    assert.equal(lastPlanMessage.type, 'unpair');
  });

  test('does not inherit the contract', async () => {
    assert.equal((await getSnapshot(buyer)).bridges[0].supervisionContract, false);
  });

  test('sees only the history since the pairing', async () => {
    const [device] = (await getSnapshot(buyer)).devices;

    const { body } = await buyer.api.get(`/devices/${device.id}/history?range=week`);

    assert.deepEqual(
      body.map((state) => state.tempC),
      [20],
    );
  });

  test('cannot read the history of the previous device', async () => {
    const reply = await buyer.api.get(`/devices/${seller.devices.radiator.id}/history?range=week`);

    assertRefusal(reply, 404, 'notFound');
  });

  test('sees none of the consumption', async () => {
    assert.deepEqual([await getWeekKWh(seller), await getWeekKWh(buyer)], [3, 0]);
  });

  test('sees none of the notifications', async () => {
    assert.equal((await listNotifications(server, seller, 'frostRisk')).length, 1);
    assert.deepEqual(await listNotifications(server, buyer), []);
  });
});

describe('a bridge’s previous owner', () => {
  test('receives none of its new states', async () => {
    const phone = await connectPhone(server, seller);

    await buyer.bridge.sendState('radiator', { setpointC: 22 });
    await phone.flushEvents();

    assert.deepEqual(phone.listPayloads('deviceState'), []);
  });

  test('cannot command its devices', async () => {
    const command = { field: 'mode', value: 'off' };

    assertRefusal(await postCommand(seller, seller.devices.radiator, command), 404, 'notFound');
  });

  test('cannot remove it', async () => {
    assertRefusal(await seller.api.delete(`/bridges/${buyer.bridge.bridgeId}`), 404, 'notFound');
  });
});
