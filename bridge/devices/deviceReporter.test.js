import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routeDriverEvents } from '../eventRoutes.js';
import { FakeDriver } from '../testing/fakeDriver.js';
import { FakeClock } from '../testing/fakeClock.js';
import { RecordingConnection } from '../testing/recordingConnection.js';
import { DEFAULT_TIMINGS } from '../timings.js';
import { DeviceReporter } from './deviceReporter.js';

function createReporter(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const connection = new RecordingConnection();
  const driver = new FakeDriver();
  const clock = new FakeClock('2025-01-10T09:00:00Z');
  const options = { connection, driver, clock, timings: DEFAULT_TIMINGS, onSynced: () => {} };
  const reporter = new DeviceReporter(options);
  routeDriverEvents({ driver, reporter });
  const flushStates = () => context.mock.timers.tick(DEFAULT_TIMINGS.stateFlushIntervalMs);
  return { reporter, connection, driver, clock, flushStates };
}

function createSyncedReporter(context) {
  const fixture = createReporter(context);
  fixture.driver.announceDevices(['radiator']);
  fixture.reporter.startReporting();
  fixture.connection.sentMessages.length = 0;
  return fixture;
}

function listSentTemperatures(connection) {
  return connection.listPayloads('deviceState').map(({ tempC }) => tempC);
}

test('sends nothing before a sync is requested', (context) => {
  const { connection, driver, flushStates } = createReporter(context);

  driver.announceDevices(['radiator']);
  driver.reportReadings('radiator', { tempC: 19 });
  flushStates();

  assert.deepEqual(connection.sentMessages, []);
});

test('answers a sync with the devices and then their states', (context) => {
  const { reporter, connection, driver } = createReporter(context);
  driver.announceDevices(['radiator']);
  driver.reportReadings('radiator', { tempC: 19 });

  reporter.startReporting();

  assert.deepEqual(connection.sentMessages, [
    { type: 'devices', payload: { devices: [{ localId: 'radiator' }] } },
    {
      type: 'deviceState',
      payload: { localId: 'radiator', ts: '2025-01-10T09:00:00.000Z', tempC: 19 },
    },
  ]);
});

test('delays the answer to a sync until discovery has settled', (context) => {
  const { reporter, connection, driver } = createReporter(context);

  reporter.startReporting();
  driver.announceDevices(['radiator']);

  assert.deepEqual(connection.listPayloads('devices'), [{ devices: [{ localId: 'radiator' }] }]);
});

test('sends the whole list again when it changes', (context) => {
  const { connection, driver } = createSyncedReporter(context);

  driver.announceDevices(['radiator', 'tank']);

  assert.deepEqual(connection.listPayloads('devices'), [
    { devices: [{ localId: 'radiator' }, { localId: 'tank' }] },
  ]);
});

test('dates a reading taken before a clock correction by its age', (context) => {
  const { reporter, connection, driver, clock } = createReporter(context);
  driver.announceDevices(['radiator']);
  driver.reportReadings('radiator', { tempC: 19 });
  clock.advanceTime(60_000);

  clock.setSystemTime('2025-03-01T12:00:00Z');
  reporter.startReporting();

  assert.equal(connection.listPayloads('deviceState')[0].ts, '2025-03-01T11:59:00.000Z');
});

test('merges a burst of readings into the latest state', (context) => {
  const { connection, driver, flushStates } = createSyncedReporter(context);

  for (const tempC of [19, 20, 21]) driver.reportReadings('radiator', { tempC });
  flushStates();

  assert.deepEqual(listSentTemperatures(connection), [21]);
});

test('holds only the latest state while the connection is congested', (context) => {
  const { connection, driver, flushStates } = createSyncedReporter(context);
  connection.isCongested = true;
  for (const tempC of [19, 20, 21]) {
    driver.reportReadings('radiator', { tempC });
    flushStates();
  }

  connection.isCongested = false;
  flushStates();

  assert.deepEqual(listSentTemperatures(connection), [21]);
});

test('sends no state after reporting has stopped', (context) => {
  const { reporter, connection, driver, flushStates } = createSyncedReporter(context);
  driver.reportReadings('radiator', { tempC: 19 });

  reporter.stopReporting();
  driver.reportReadings('radiator', { tempC: 20 });
  flushStates();

  assert.deepEqual(connection.sentMessages, []);
});
