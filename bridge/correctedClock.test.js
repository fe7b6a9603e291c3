import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@inglenook/domain/durations';
import { CorrectedClock } from './correctedClock.js';
import { FakeClock } from './testing/fakeClock.js';
import { silentLogger } from './testing/silentLogger.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';

const SERVER_TIME = new Date('2025-01-10T09:00:00Z');

async function startClock(systemTime, dataDirectory = createTemporaryDirectory()) {
  const systemClock = new FakeClock(systemTime);
  const clock = new CorrectedClock({ dataDirectory, systemClock, logger: silentLogger });
  await clock.loadTime();
  return { clock, systemClock, dataDirectory };
}

function assertTime(clock, expectedTime) {
  assert.deepEqual(new Date(clock.getNowMs()), new Date(expectedTime));
}

test('uses the system time before any correction', async () => {
  const { clock } = await startClock('2025-01-01T00:00:00Z');

  assertTime(clock, '2025-01-01T00:00:00Z');
});

for (const [direction, systemTime] of [
  ['behind', '1970-01-01T00:00:10Z'],
  ['ahead', '2031-06-01T00:00:00Z'],
]) {
  test(`runs from the server time when the system clock is ${direction}`, async () => {
    const { clock, systemClock } = await startClock(systemTime);

    await clock.correctTime(SERVER_TIME);
    systemClock.advanceTime(HOUR_MS);

    assertTime(clock, '2025-01-10T10:00:00Z');
  });

  test(`does not jump when NTP corrects a system clock that was ${direction}`, async () => {
    const { clock, systemClock } = await startClock(systemTime);
    await clock.correctTime(SERVER_TIME);

    systemClock.setSystemTime('2025-01-10T09:00:00Z');

    assertTime(clock, '2025-01-10T09:00:00Z');
  });
}

test('does not go back by the latency of the server time', async () => {
  const { clock } = await startClock('2025-01-10T09:00:02Z');

  await clock.correctTime(SERVER_TIME);

  assertTime(clock, '2025-01-10T09:00:02Z');
});

test('runs on from the saved time when the system clock restarts in the past', async () => {
  const previous = await startClock('2025-01-10T09:00:00Z');
  await previous.clock.saveTime();

  const { clock, systemClock } = await startClock('1970-01-01T00:00:10Z', previous.dataDirectory);
  systemClock.advanceTime(HOUR_MS);

  assertTime(clock, '2025-01-10T10:00:00Z');
});

test('counts the downtime when the system clock kept running', async () => {
  const previous = await startClock('2025-01-10T09:00:00Z');
  await previous.clock.correctTime(SERVER_TIME);

  const { clock } = await startClock('2025-01-12T18:00:00Z', previous.dataDirectory);

  assertTime(clock, '2025-01-12T18:00:00Z');
});

test('remembers across a restart that the system clock is ahead', async () => {
  const previous = await startClock('2025-01-10T10:00:00Z');
  await previous.clock.correctTime(SERVER_TIME);

  const { clock } = await startClock('2025-01-10T15:00:00Z', previous.dataDirectory);

  assertTime(clock, '2025-01-10T14:00:00Z');
});
