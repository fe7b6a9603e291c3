import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@inglenook/domain/durations';
import { waitUntil } from '../server/testing/waitUntil.js';
import {
  restartTestBridge,
  startPairedBridge,
  startTestBridge,
  syncTestBridge,
} from './testing/testBridge.js';

const PLANNED_SETTING = {
  localId: 'radiator',
  field: 'mode',
  value: 'comfort',
  applyAt: '2025-01-10T10:00:00.000Z',
};

function reportCounters(driver, totalsKWh) {
  for (const totalKWh of totalsKWh) {
    driver.events.emit('energyCounter', { localId: 'radiator', totalKWh });
  }
}

test('stamps states with the time of the server', async (context) => {
  const { server, driver } = await startPairedBridge(context);
  driver.reportReadings('radiator', { tempC: 19 });
  await server.readMessage('deviceState');

  server.sendMessage('syncRequest', { timezone: 'UTC', serverTime: '2026-05-01T12:00:00.000Z' });

  assert.equal((await server.readMessage('deviceState')).ts, '2026-05-01T12:00:00.000Z');
});

test("uploads consumption periodically, in the site's local hours", async (context) => {
  const bridge = await startTestBridge(context, { timings: { saveIntervalMs: 200 } });
  await syncTestBridge(bridge, 'Asia/Kolkata');

  reportCounters(bridge.driver, [1200, 1201]);

  assert.deepEqual((await bridge.server.readMessage('consumption')).samples, [
    { localId: 'radiator', hourStart: '2025-01-10T08:30:00.000Z', kWh: 1 },
  ]);
});

test('uploads the consumption from before a restart at the next sync', async (context) => {
  const bridge = await startPairedBridge(context);
  reportCounters(bridge.driver, [1200, 1201]);

  await syncTestBridge(await restartTestBridge(context, bridge));

  assert.equal((await bridge.server.readMessage('consumption')).samples[0].kWh, 1);
});

test('drops its outbox on unpair', async (context) => {
  const bridge = await startPairedBridge(context);
  reportCounters(bridge.driver, [1200, 1201]);

  await bridge.server.deliverMessage('unpair');
  const restartedBridge = await restartTestBridge(context, bridge);
  await syncTestBridge(restartedBridge);
  reportCounters(restartedBridge.driver, [1201.5, 1202]);
  await syncTestBridge(await restartTestBridge(context, restartedBridge));

  assert.equal((await bridge.server.readMessage('consumption')).samples[0].kWh, 0.5);
});

test('drops its planned settings on unpair', async (context) => {
  const { server, driver, systemClock } = await startPairedBridge(context);
  server.sendMessage('plannedSettings', { settings: [PLANNED_SETTING] });

  await server.deliverMessage('unpair');
  server.startOutage();
  await waitUntil(() => server.refusedRequestCount >= 1);
  systemClock.advanceTime(HOUR_MS);
  await waitUntil(() => server.refusedRequestCount >= 4);

  assert.deepEqual(driver.receivedSettings, []);
});

test('reports in hello what it applied during an outage', async (context) => {
  const { server, driver, systemClock } = await startPairedBridge(context);
  await server.deliverMessage('plannedSettings', { settings: [PLANNED_SETTING] });
  server.startOutage();
  systemClock.advanceTime(HOUR_MS);
  await waitUntil(() => driver.receivedSettings.length === 1);

  server.isAvailable = true;

  assert.deepEqual((await server.readMessage('hello')).appliedSettings, [
    { ...PLANNED_SETTING, isConfirmed: true },
  ]);
});
