import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { assertRefusal } from '../testing/assertions.js';
import { createHome, getSnapshot, postCommand } from '../testing/factories.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

// In the middle of a history interval. The tests advance the clock by whole intervals.
const server = await startTestServer({ now: '2025-01-10T09:02:30Z' });
after(() => server.destroyServer());

function getTimeFromNow(offsetMs) {
  return addMilliseconds(server.clock.getNow(), offsetMs);
}

async function getState(home) {
  const { deviceStates } = await getSnapshot(home);
  return deviceStates[0];
}

async function listHistoryValues(home, field, range = 'day') {
  const [device] = Object.values(home.devices);
  const { body } = await home.api.get(`/devices/${device.id}/history?range=${range}`);
  return body.map((state) => state[field]);
}

/** Sends the states without waiting in between, so that they share a batch. */
function sendBatch({ bridge }, states) {
  const defaults = { localId: bridge.devices[0].localId, ts: server.clock.getNow() };
  for (const state of states)
    bridge.connection.sendMessage('deviceState', { ...defaults, ...state });
  return bridge.connection.flushMessages();
}

describe('readings', () => {
  test('reach a subscribed phone without a flush', async () => {
    const home = await createHome(server);
    const phone = await connectPhone(server, home);
    const ts = server.clock.getNow().toISOString();

    home.bridge.connection.sendMessage('deviceState', { localId: 'radiator', ts, tempC: 20.1 });

    assert.deepEqual(await phone.waitForMessage('deviceState'), {
      siteId: home.siteId,
      deviceId: home.devices.radiator.id,
      ts,
      tempC: 20.1,
      setpointC: null,
      mode: null,
      hotWaterPct: null,
      hotWaterLitres: null,
      airQualityIndex: null,
      co2ppm: null,
      fanSpeed: null,
    });
  });

  test('keep zero as zero', async () => {
    const home = await createHome(server);

    await home.bridge.sendState('radiator', { tempC: 0, hotWaterPct: 0, fanSpeed: 0 });

    const { tempC, hotWaterPct, fanSpeed } = await getState(home);
    assert.deepEqual([tempC, hotWaterPct, fanSpeed], [0, 0, 0]);
  });

  test('lose only the field that is impossible', async () => {
    const home = await createHome(server);

    await home.bridge.sendState('radiator', { tempC: 65, setpointC: 20 });

    const { tempC, setpointC } = await getState(home);
    assert.deepEqual([tempC, setpointC], [null, 20]);
  });

  test('have the limits of water once the user corrects the kind to water heater', async () => {
    const home = await createHome(server);
    await home.api.patch(`/devices/${home.devices.radiator.id}`, { kind: 'waterHeater' });

    await home.bridge.sendState('radiator', { tempC: 65 });

    assert.equal((await getState(home)).tempC, 65);
  });

  test('keep litres of mixed water above the tank’s volume', async () => {
    const home = await createHome(server, { devices: [{ kind: 'waterHeater' }] });
    await home.api.patch(`/devices/${home.devices.waterHeater.id}`, { tankVolumeLitres: 65 });

    await home.bridge.sendState('waterHeater', { hotWaterLitres: 140 });

    assert.equal((await getState(home)).hotWaterLitres, 140);
  });

  test('are stored when others of their batch are invalid', async () => {
    const home = await createHome(server);

    await sendBatch(home, [
      { localId: 'unknown' },
      { localId: 'nul\0' },
      { ts: 'yesterday' },
      { co2ppm: 1e300, mode: 'nul\0', tempC: {} },
      { tempC: 22 },
    ]);

    assert.equal((await getState(home)).tempC, 22);
  });
});

describe('order', () => {
  async function createHomeAcknowledging21() {
    const home = await createHome(server);
    await postCommand(home, home.devices.radiator, { field: 'setpointC', value: '21' });
    await home.bridge.flushEvents();
    return home;
  }

  test('keeps an acknowledged value when an earlier state arrives late', async () => {
    const home = await createHomeAcknowledging21();

    await home.bridge.sendState('radiator', { setpointC: 19 }, getTimeFromNow(-1));

    assert.equal((await getState(home)).setpointC, 21);
  });

  test('stores a later change made at the wall', async () => {
    const home = await createHomeAcknowledging21();

    await home.bridge.sendState('radiator', { setpointC: 18 });

    assert.equal((await getState(home)).setpointC, 18);
  });

  test('does not let a batched state overtake the acknowledgement that follows it', async () => {
    const home = await createHome(server);
    home.bridge.isAcknowledging = false;
    await postCommand(home, home.devices.radiator, { field: 'setpointC', value: '21' });
    const command = await home.bridge.waitForMessage('command');

    const earlierState = { localId: 'radiator', ts: server.clock.getNow(), setpointC: 19 };
    home.bridge.connection.sendMessage('deviceState', earlierState);
    await home.bridge.sendAcknowledgement(command);

    assert.equal((await getState(home)).setpointC, 21);
  });

  test('pushes every state of a batch except one that is out of date', async () => {
    const home = await createHome(server);
    const phone = await connectPhone(server, home);

    await sendBatch(home, [{ tempC: 20 }, { tempC: 5, ts: getTimeFromNow(-1) }, { tempC: 21 }]);
    await phone.flushEvents();

    assert.deepEqual(
      phone.listPayloads('deviceState').map(({ tempC }) => tempC),
      [20, 21],
    );
  });

  test('caps ts at the time of receipt', async () => {
    const home = await createHome(server);

    await home.bridge.sendState('radiator', {}, getTimeFromNow(DAY_MS));

    assert.equal((await getState(home)).ts, server.clock.getNow().toISOString());
  });
});

describe('history', () => {
  test('has a gap where a sensor sent its sentinel value', async () => {
    const home = await createHome(server, { devices: [{ readings: { tempC: 20.1 } }] });

    for (const tempC of [-327.68, 20.2]) {
      await server.advanceClock(5 * MINUTE_MS);
      await home.bridge.sendState('radiator', { tempC });
    }

    assert.deepEqual(await listHistoryValues(home, 'tempC'), [20.1, null, 20.2]);
  });

  test('keeps the newest temperature of an interval', async () => {
    const home = await createHome(server);

    await home.bridge.sendState('radiator', { tempC: 21 });
    await home.bridge.sendState('radiator', { tempC: 25 }, getTimeFromNow(-MINUTE_MS));

    assert.deepEqual(await listHistoryValues(home, 'tempC'), [21]);
  });

  test('keeps the highest CO₂ of an interval', async () => {
    const home = await createHome(server, { devices: [{ kind: 'interface' }] });

    await sendBatch(home, [{ co2ppm: 1900 }, { co2ppm: 800 }]);
    await sendBatch(home, [{ co2ppm: 700 }]);

    assert.deepEqual(await listHistoryValues(home, 'co2ppm'), [1900]);
  });

  for (const [range, expectedValues] of [
    ['day', [18.5]],
    ['week', [12, 18.5]],
  ]) {
    test(`covers the last ${range}`, async () => {
      const home = await createHome(server);

      await sendBatch(home, [
        { tempC: 11, ts: getTimeFromNow(-8 * DAY_MS) },
        { tempC: 12, ts: getTimeFromNow(-2 * DAY_MS) },
      ]);

      assert.deepEqual(await listHistoryValues(home, 'tempC', range), expectedValues);
    });
  }

  test('rejects an unknown range', async () => {
    const { api, devices } = await createHome(server);

    const reply = await api.get(`/devices/${devices.radiator.id}/history?range=year`);

    assertRefusal(reply, 400, 'validationFailed');
  });

  test('is deleted after 35 days', async () => {
    await createHome(server);

    await server.advanceClock(35 * DAY_MS);

    assert.equal((await server.pool.query('SELECT FROM device_state_history')).rowCount, 0);
  });
});
