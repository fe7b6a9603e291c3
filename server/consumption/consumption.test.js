import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { requireSuccess } from '../testing/apiClient.js';
import { addRoom, createHome, signInAccount } from '../testing/factories.js';
import { buildSamples, uploadSamples } from '../testing/testSamples.js';
import { startTestServer } from '../testing/testServer.js';

// A Wednesday, 60.5 hours into the week.
const NOW = '2025-11-12T12:30:00Z';
const MONDAY = '2025-11-10T00:00:00Z';
const PREVIOUS_MONDAY = '2025-11-03T00:00:00Z';

const server = await startTestServer({ now: NOW });
after(() => server.destroyServer());

async function createMeteredHome({ samples = [], ...options } = {}) {
  const home = await createHome(server, { timezone: 'UTC', ...options });
  await uploadSamples(home.bridge, samples);
  return home;
}

function getReport({ api, siteId }, query = 'period=week') {
  return requireSuccess(api.get(`/sites/${siteId}/consumption?${query}`));
}

function listBucketKWh(report) {
  return report.buckets.map((bucket) => bucket.rooms[0]?.kWh ?? null);
}

describe('the consumption message', () => {
  test('counts three late hours once, each on its own day, when they arrive twice', async () => {
    const samples = buildSamples({ startAt: '2025-11-10T22:00:00Z', hourCount: 3 });
    const home = await createMeteredHome({ samples });

    await uploadSamples(home.bridge, samples);

    assert.deepEqual(listBucketKWh(await getReport(home)), [2, 1, null, null, null, null, null]);
  });

  test('replaces the stored sample of the same hour', async () => {
    const home = await createMeteredHome({ samples: buildSamples({ startAt: MONDAY, kWh: 0.9 }) });

    await uploadSamples(home.bridge, buildSamples({ startAt: MONDAY, kWh: 0.4 }));

    assert.equal((await getReport(home)).totalKWh, 0.4);
  });

  test('keeps the last of two samples for one hour in one batch', async () => {
    const samples = [0.9, 0.4].flatMap((kWh) => buildSamples({ startAt: MONDAY, kWh }));

    const home = await createMeteredHome({ samples });

    assert.equal((await getReport(home)).totalKWh, 0.4);
  });

  test('stores the rest of a batch that names an unknown device', async () => {
    const samples = ['unknown', 'radiator'].flatMap((localId) =>
      buildSamples({ startAt: MONDAY, localId }),
    );

    const home = await createMeteredHome({ samples });

    assert.equal((await getReport(home)).totalKWh, 1);
  });

  test("does not reach another bridge's device of the same localId", async () => {
    const otherHome = await createMeteredHome();

    await createMeteredHome({ samples: buildSamples({ startAt: MONDAY }) });

    assert.deepEqual((await getReport(otherHome)).rooms, []);
  });
});

describe('GET /sites/:siteId/consumption', () => {
  const dstWeeks = [
    { date: '2025-03-24', startAt: '2025-03-23T00:00:00Z', expectedKWh: 167 },
    { date: '2025-10-20', startAt: '2025-10-19T00:00:00Z', expectedKWh: 169 },
  ];

  for (const { date, startAt, expectedKWh } of dstWeeks) {
    test(`counts ${expectedKWh} hours in the DST transition week of ${date} in Paris`, async () => {
      const samples = buildSamples({ startAt, hourCount: 216 });
      const home = await createMeteredHome({ timezone: 'Europe/Paris', samples });

      const report = await getReport(home, `period=week&date=${date}`);

      assert.equal(report.totalKWh, expectedKWh);
    });
  }

  test('splits a year into local months', async () => {
    const samples = buildSamples({ startAt: '2025-01-31T22:00:00Z', hourCount: 3 });
    const home = await createMeteredHome({ timezone: 'Europe/Paris', samples });

    const report = await getReport(home, 'period=year');

    assert.deepEqual(listBucketKWh(report).slice(0, 3), [1, 2, null]);
  });

  test("counts a device's history towards its current room", async () => {
    const samples = buildSamples({ startAt: MONDAY, hourCount: 3, kWh: 0.1 });
    const home = await createMeteredHome({ samples });

    const room = await addRoom(home, 'Study', [home.devices.radiator]);

    assert.deepEqual((await getReport(home)).rooms, [
      {
        roomId: room.id,
        name: 'Study',
        kWh: 0.3,
        sharePct: 100,
        devices: [{ deviceId: home.devices.radiator.id, name: 'Radiator', kWh: 0.3 }],
      },
    ]);
  });

  test("keeps a removed bridge's consumption under Unassigned", async () => {
    const home = await createMeteredHome({ samples: buildSamples({ startAt: MONDAY }) });
    await addRoom(home, 'Study', [home.devices.radiator]);

    await requireSuccess(home.api.delete(`/bridges/${home.bridge.bridgeId}`));

    const [{ roomId, kWh }] = (await getReport(home)).rooms;
    assert.deepEqual({ roomId, kWh }, { roomId: null, kWh: 1 });
  });

  test('names the devices that do not measure energy', async () => {
    const home = await createMeteredHome({
      devices: [{ kind: 'radiator' }, { kind: 'ventilation' }],
    });

    assert.deepEqual((await getReport(home)).unmeteredDevices, [
      { deviceId: home.devices.ventilation.id, name: 'Ventilation', roomId: null },
    ]);
  });

  test('does not name a sensor as unmetered', async () => {
    const home = await createMeteredHome({
      devices: [{ kind: 'interface', capabilities: ['tempC', 'co2ppm'] }],
    });

    assert.deepEqual((await getReport(home)).unmeteredDevices, []);
  });

  test('compares with the same elapsed time of the previous week', async () => {
    const samples = buildSamples({ startAt: PREVIOUS_MONDAY, hourCount: 168 });
    const home = await createMeteredHome({ samples });

    assert.equal((await getReport(home)).previousTotalKWh, 60.5);
  });

  test('compares a finished week with the whole week before it', async () => {
    const samples = buildSamples({ startAt: '2025-10-27T00:00:00Z', hourCount: 200 });
    const home = await createMeteredHome({ samples });

    assert.equal((await getReport(home, 'period=week&date=2025-11-03')).previousTotalKWh, 168);
  });

  test('leaves the comparison out when the previous week has a missing day', async () => {
    const samples = [
      ...buildSamples({ startAt: PREVIOUS_MONDAY, hourCount: 24 }),
      ...buildSamples({ startAt: '2025-11-05T00:00:00Z', hourCount: 120 }),
    ];
    const home = await createMeteredHome({ samples });

    assert.equal((await getReport(home)).previousTotalKWh, null);
  });

  test("answers 404 for another account's site", async () => {
    const { siteId } = await createMeteredHome();
    const { api } = await signInAccount(server);

    assert.equal((await api.get(`/sites/${siteId}/consumption?period=week`)).status, 404);
  });

  for (const query of [
    'period=day',
    'period=week&date=2025-02-30',
    'period=year&date=0000-01-01',
  ]) {
    test(`rejects ${query}`, async () => {
      const { api, siteId } = await createMeteredHome();

      const { body } = await api.get(`/sites/${siteId}/consumption?${query}`);

      assert.equal(body.error.code, 'validationFailed');
    });
  }
});
