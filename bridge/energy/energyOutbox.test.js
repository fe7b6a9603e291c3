import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { FakeClock } from '../testing/fakeClock.js';
import { RecordingConnection } from '../testing/recordingConnection.js';
import { silentLogger } from '../testing/silentLogger.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { EnergyOutbox } from './energyOutbox.js';

/** Given an earlier fixture, it starts from that one's disk and clock, as after a power cut. */
async function startOutbox({
  dataDirectory = createTemporaryDirectory(),
  clock = new FakeClock('2025-01-10T09:00:00Z'),
  registration = { timezone: 'UTC' },
} = {}) {
  const connection = new RecordingConnection();
  const options = { connection, registration, clock, dataDirectory };
  const outbox = new EnergyOutbox({ ...options, logger: silentLogger });
  await outbox.loadSamples();
  return { ...options, outbox };
}

function recordCounter({ outbox, clock }, totalKWh, { afterMinutes = 0 } = {}) {
  clock.advanceTime(afterMinutes * MINUTE_MS);
  outbox.recordCounter({ localId: 'radiator', totalKWh });
}

/** Starts an outbox that has counted from 1200 to 1201 kWh between 09:00 and 09:10. */
async function startOutboxWithSample() {
  const fixture = await startOutbox();
  recordCounter(fixture, 1200);
  recordCounter(fixture, 1201, { afterMinutes: 10 });
  return fixture;
}

/** @returns {Promise<Record<string, number>>} The uploaded kWh by the hour's time of day. */
async function uploadSamples({ outbox, connection }) {
  connection.sentMessages.length = 0;
  await outbox.startUploading();
  const samples = connection.listPayloads('consumption').flatMap((batch) => batch.samples);
  return Object.fromEntries(samples.map(({ hourStart, kWh }) => [hourStart.slice(11, 16), kWh]));
}

function acknowledgeUpload({ outbox, connection }) {
  outbox.acknowledgeBatch(connection.listPayloads('consumption').at(-1).batchId);
}

test('uploads late hours each in its own hour', async () => {
  const fixture = await startOutbox();

  recordCounter(fixture, 1200);
  recordCounter(fixture, 1201, { afterMinutes: 60 });
  recordCounter(fixture, 1202, { afterMinutes: 60 });
  recordCounter(fixture, 1203, { afterMinutes: 60 });

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 1, '10:00': 1, '11:00': 1 });
});

test('uploads zero for a counter that stands still', async () => {
  const fixture = await startOutbox();

  recordCounter(fixture, 1200);
  recordCounter(fixture, 1200, { afterMinutes: 10 });

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 0 });
});

test('writes nothing to disk for a reading', async () => {
  const { dataDirectory } = await startOutboxWithSample();

  assert.deepEqual(await readdir(dataDirectory), []);
});

test('uploads an unacknowledged sample again after a restart', async () => {
  const fixture = await startOutboxWithSample();
  await uploadSamples(fixture);

  const restartedFixture = await startOutbox(fixture);

  assert.deepEqual(await uploadSamples(restartedFixture), { '09:00': 1 });
});

test('does not upload an acknowledged sample again', async () => {
  const fixture = await startOutboxWithSample();
  await uploadSamples(fixture);

  acknowledgeUpload(fixture);

  assert.deepEqual(await uploadSamples(fixture), {});
});

test("uploads the hour's whole total when an acknowledged hour grows", async () => {
  const fixture = await startOutboxWithSample();
  await uploadSamples(fixture);
  acknowledgeUpload(fixture);
  await fixture.outbox.flushSamples();

  recordCounter(fixture, 1201.5, { afterMinutes: 10 });

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 1.5 });
});

test('keeps an hour that grew while its batch awaited the acknowledgement', async () => {
  const fixture = await startOutboxWithSample();
  await uploadSamples(fixture);

  recordCounter(fixture, 1201.5, { afterMinutes: 50 });
  acknowledgeUpload(fixture);

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 1.5 });
});

test('recovers unsaved energy from the counter after a power cut', async () => {
  const fixture = await startOutboxWithSample();
  await fixture.outbox.flushSamples();
  recordCounter(fixture, 1202, { afterMinutes: 2 });

  const restartedFixture = await startOutbox(fixture);
  recordCounter(restartedFixture, 1203, { afterMinutes: 2 });

  assert.deepEqual(await uploadSamples(restartedFixture), { '09:00': 3 });
});

test('spreads the energy of a downtime although a retained reading arrives first', async () => {
  const fixture = await startOutbox();
  recordCounter(fixture, 1200);

  recordCounter(fixture, 1200, { afterMinutes: 239 });
  recordCounter(fixture, 1204, { afterMinutes: 1 });

  assert.deepEqual(await uploadSamples(fixture), {
    '09:00': 1,
    '10:00': 1,
    '11:00': 1,
    '12:00': 1,
  });
});

test('does not reopen an earlier hour when the clock goes back', async () => {
  const fixture = await startOutboxWithSample();

  fixture.clock.setSystemTime('2025-01-10T07:30:00Z');
  recordCounter(fixture, 1202);

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 2 });
});

test('counts in the current hour again after the clock was a year ahead', async () => {
  const fixture = await startOutbox({ clock: new FakeClock('2026-01-10T17:00:00Z') });
  recordCounter(fixture, 1200);

  fixture.clock.setSystemTime('2025-01-10T09:00:00Z');
  recordCounter(fixture, 1201);

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 1 });
});

test('sends a backlog in batches of 1,000, each after the previous acknowledgement', async () => {
  const fixture = await startOutbox();
  recordCounter(fixture, 0);
  recordCounter(fixture, 1200, { afterMinutes: 1200 * 60 });

  await uploadSamples(fixture);
  acknowledgeUpload(fixture);

  const batches = fixture.connection.listPayloads('consumption');
  assert.deepEqual(
    batches.map(({ samples }) => samples.length),
    [1000, 200],
  );
});

test('records no energy from before the pairing', async () => {
  const fixture = await startOutbox();
  fixture.registration.timezone = null;
  recordCounter(fixture, 1200);
  recordCounter(fixture, 1205, { afterMinutes: 10 });

  fixture.registration.timezone = 'UTC';
  recordCounter(fixture, 1206, { afterMinutes: 10 });

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 1 });
});

test('gives a new owner no energy from a downtime while unpaired', async () => {
  const fixture = await startOutbox({ registration: { timezone: null } });
  recordCounter(fixture, 1200);
  await fixture.outbox.flushSamples();
  const restartedFixture = await startOutbox(fixture);

  restartedFixture.registration.timezone = 'UTC';
  recordCounter(restartedFixture, 1250, { afterMinutes: 600 });

  assert.deepEqual(await uploadSamples(restartedFixture), {});
});

test('gives a new owner no energy from before the removal', async () => {
  const fixture = await startOutboxWithSample();
  fixture.clock.advanceTime(10 * HOUR_MS);

  await fixture.outbox.clearSamples();
  recordCounter(fixture, 1250);

  assert.deepEqual(await uploadSamples(fixture), {});
});

test('integrates a constant power up to the upload', async () => {
  const fixture = await startOutbox();

  fixture.outbox.recordPower({ localId: 'radiator', powerW: 1200 });
  fixture.clock.advanceTime(5 * MINUTE_MS);

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 0.1 });
});

test('does not integrate while the power is unknown', async () => {
  const fixture = await startOutbox();

  for (const powerW of [1200, null, 1200]) {
    fixture.outbox.recordPower({ localId: 'radiator', powerW });
    fixture.clock.advanceTime(5 * MINUTE_MS);
  }

  assert.deepEqual(await uploadSamples(fixture), { '09:00': 0.2 });
});

test('does not integrate a sentinel power value', async () => {
  const fixture = await startOutbox();

  fixture.outbox.recordPower({ localId: 'radiator', powerW: 0xffffffff });
  fixture.clock.advanceTime(5 * MINUTE_MS);

  assert.deepEqual(await uploadSamples(fixture), {});
});

test('does not integrate the last power across its own downtime', async () => {
  const fixture = await startOutbox();
  fixture.outbox.recordPower({ localId: 'radiator', powerW: 1200 });
  await fixture.outbox.flushSamples();

  fixture.clock.advanceTime(3 * HOUR_MS);

  assert.deepEqual(await uploadSamples(await startOutbox(fixture)), {});
});
