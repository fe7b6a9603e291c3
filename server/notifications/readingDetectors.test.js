import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { addRoom, createHome } from '../testing/factories.js';
import {
  createHomeWithCellar,
  listNotifications,
  reportTemperatures,
  reportValues,
} from '../testing/notifications.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function countNotifications(home, kind) {
  return (await listNotifications(server, home, kind)).length;
}

describe('frost risk', () => {
  test('names the room and its temperature', async () => {
    const home = await createHomeWithCellar(server);

    await reportTemperatures(server, home, [4.5]);

    const [{ details }] = await listNotifications(server, home, 'frostRisk');
    assert.deepEqual(details, { roomId: home.room.id, roomName: 'Cellar', tempC: 4.5 });
  });

  for (const [title, temperaturesC, expectedCount] of [
    ['is reported at 0 °C', [0], 1],
    ['is not reported at 5 °C', [5], 0],
    ['is not reported for a sentinel value', [20.1, -327.68, 20.2], 0],
    ['is reported once while the reading oscillates around 5 °C', [4.9, 5.1, 4.8, 5.9, 4.9], 1],
    ['is reported once across a missing reading', [4, null, 4], 1],
    ['is reported again after the room has reached 6 °C', [4, 6, 4], 2],
  ]) {
    test(title, async () => {
      const home = await createHomeWithCellar(server);

      await reportTemperatures(server, home, temperaturesC);

      assert.equal(await countNotifications(home, 'frostRisk'), expectedCount);
    });
  }

  for (const [description, devices] of [
    ['an offline device', [{ online: false, readings: { tempC: 2 } }]],
    ['a cold tank', [{ kind: 'waterHeater', readings: { tempC: 2 } }]],
    ['one cold sensor in a warm room', [{ readings: { tempC: 2 } }, { kind: 'interface' }]],
  ]) {
    test(`is not reported for ${description}`, async () => {
      const home = await createHomeWithCellar(server, { devices });

      assert.equal(await countNotifications(home, 'frostRisk'), 0);
    });
  }

  test('is not reported for a reading that is an hour old', async () => {
    const home = await createHome(server, { devices: [{ readings: { tempC: 2 } }] });
    await server.advanceClock(HOUR_MS);

    await addRoom(home, 'Cellar', [home.devices.radiator]);

    assert.equal(await countNotifications(home, 'frostRisk'), 0);
  });

  test('is reported once across an outage of the bridge', async () => {
    const home = await createHomeWithCellar(server);
    await reportTemperatures(server, home, [4]);
    await home.bridge.disconnect();
    await server.advanceClock(2 * HOUR_MS);

    await home.bridge.connect();

    assert.equal(await countNotifications(home, 'frostRisk'), 1);
  });
});

describe('poor indoor air', () => {
  async function createHomeWithAirHistory(airQualityIndexes) {
    const home = await createHomeWithCellar(server, { devices: [{ kind: 'interface' }] });
    for (const airQualityIndex of airQualityIndexes) {
      await reportValues(server, home, 'interface', 'airQualityIndex', [airQualityIndex]);
      await server.advanceClock(5 * MINUTE_MS);
    }
    return home;
  }

  test('names the sensor, its room and its index', async () => {
    const home = await createHomeWithAirHistory([160, 170]);

    const [{ details }] = await listNotifications(server, home, 'poorIndoorAir');

    assert.deepEqual(details, {
      deviceId: home.devices.interface.id,
      deviceName: 'Air sensor',
      roomName: 'Cellar',
      airQualityIndex: 170,
    });
  });

  // Each index lasts 5 minutes.
  for (const [title, airQualityIndexes, expectedCount] of [
    ['is reported after 10 minutes at 151', [151, 151], 1],
    ['is not reported after 5 minutes', [300], 0],
    ['is not reported at 150', [150, 150, 150], 0],
    ['is not reported for two separate peaks of 5 minutes', [160, 140, 160], 0],
    ['is not reported for an impossible index', [65_535, 65_535, 65_535], 0],
    ['is reported once while the index oscillates around 150', [160, 160, 140, 160, 160], 1],
    ['is reported again after the index has reached 100', [160, 160, 100, 160, 160], 2],
  ]) {
    test(title, async () => {
      const home = await createHomeWithAirHistory(airQualityIndexes);

      assert.equal(await countNotifications(home, 'poorIndoorAir'), expectedCount);
    });
  }

  test('is not reported from the last reading of an unreachable bridge', async () => {
    const home = await createHomeWithAirHistory([160]);
    await home.bridge.disconnect();

    await server.advanceClock(10 * MINUTE_MS);

    assert.equal(await countNotifications(home, 'poorIndoorAir'), 0);
  });
});

describe('low hot water', () => {
  function createHomeWithTank(readings) {
    return createHome(server, { devices: [{ kind: 'waterHeater', readings }] });
  }

  for (const [title, percentages, expectedCount] of [
    ['is reported at 0%', [0], 1],
    ['is not reported at 20%', [20], 0],
    ['is not reported for an impossible level', [-1], 0],
    ['is reported once while the level oscillates around 20%', [19, 25, 18], 1],
    ['is reported again after the tank has reached 40%', [19, 40, 19], 2],
  ]) {
    test(title, async () => {
      const home = await createHomeWithTank();

      await reportValues(server, home, 'waterHeater', 'hotWaterPct', percentages);

      assert.equal(await countNotifications(home, 'hotWaterLow'), expectedCount);
    });
  }

  test('derives the level from litres and the tank’s volume', async () => {
    const home = await createHomeWithTank({ hotWaterPct: null, hotWaterLitres: 30 });

    await home.api.patch(`/devices/${home.devices.waterHeater.id}`, { tankVolumeLitres: 200 });

    const [{ details }] = await listNotifications(server, home, 'hotWaterLow');
    assert.equal(details.hotWaterPct, 15);
  });

  test('is not reported during an absence', async () => {
    const home = await createHomeWithTank();
    const returnAt = addMilliseconds(server.clock.getNow(), DAY_MS);
    await home.api.post(`/sites/${home.siteId}/absences`, { returnAt });

    await reportValues(server, home, 'waterHeater', 'hotWaterPct', [5]);

    assert.equal(await countNotifications(home, 'hotWaterLow'), 0);
  });
});
