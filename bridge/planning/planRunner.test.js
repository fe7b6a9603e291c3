import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FakeClock } from '../testing/fakeClock.js';
import { FakeDriver } from '../testing/fakeDriver.js';
import { silentLogger as logger } from '../testing/silentLogger.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { DEFAULT_TIMINGS as timings } from '../timings.js';
import { PlanRunner } from './planRunner.js';
import { StoredPlan } from './storedPlan.js';

function parseTimeOfDay(timeOfDay) {
  return new Date(`2025-01-10T${timeOfDay}Z`);
}

function createSetting(timeOfDay, value, overrides) {
  const applyAt = parseTimeOfDay(timeOfDay);
  return { localId: 'radiator', field: 'mode', value, applyAt, skipModes: [], ...overrides };
}

/** Starts at 09:00 with the server unreachable. */
async function startRunner(dataDirectory) {
  const plan = new StoredPlan({ dataDirectory, logger });
  await plan.loadPlan();
  const options = {
    plan,
    connection: { isUnreachable: true },
    driver: new FakeDriver(),
    clock: new FakeClock('2025-01-10T09:00Z'),
  };
  return { ...options, dataDirectory, runner: new PlanRunner({ ...options, timings, logger }) };
}

async function startWithPlan(settings = [createSetting('10:00', 'comfort')]) {
  const fixture = await startRunner(createTemporaryDirectory());
  await fixture.plan.replaceSettings(settings);
  return fixture;
}

async function runCheckAt({ runner, clock }, timeOfDay) {
  clock.advanceTime(parseTimeOfDay(timeOfDay) - clock.getNowMs());
  await runner.applyDueSettings();
}

/** Lets the 10:00 setting come due on an open connection, up to `timeOfDay`. */
async function startConnectedUntil(timeOfDay) {
  const fixture = await startWithPlan();
  fixture.connection.isUnreachable = false;
  await runCheckAt(fixture, timeOfDay);
  fixture.connection.isUnreachable = true;
  return fixture;
}

/** Lets the first attempt at the 10:00 setting fail. */
async function startWithFailure(reason) {
  const fixture = await startWithPlan();
  fixture.driver.failureReason = reason;
  await runCheckAt(fixture, '10:00');
  fixture.driver.failureReason = null;
  return fixture;
}

function listSentValues({ driver }) {
  return driver.receivedSettings.map(({ value }) => value);
}

test('does not apply a setting before its time', async () => {
  const fixture = await startWithPlan();

  await runCheckAt(fixture, '09:59:59');

  assert.deepEqual(listSentValues(fixture), []);
});

test('applies a due setting once', async () => {
  const fixture = await startWithPlan();

  await runCheckAt(fixture, '10:00');
  await runCheckAt(fixture, '11:00');

  assert.deepEqual(listSentValues(fixture), ['comfort']);
});

test('does not apply a setting again after a restart', async () => {
  const fixture = await startWithPlan();
  await runCheckAt(fixture, '10:00');

  const restartedFixture = await startRunner(fixture.dataDirectory);
  await runCheckAt(restartedFixture, '11:00');

  assert.deepEqual(listSentValues(restartedFixture), []);
});

test('does not apply a setting again when a new plan repeats it', async () => {
  const fixture = await startWithPlan();
  await runCheckAt(fixture, '10:00');

  await fixture.plan.replaceSettings([createSetting('10:00', 'comfort')]);
  await runCheckAt(fixture, '11:00');

  assert.deepEqual(listSentValues(fixture), ['comfort']);
});

test('applies only the latest due setting of each device field after a power cut', async () => {
  const { dataDirectory } = await startWithPlan([
    createSetting('12:00', 'comfort'),
    createSetting('10:00', 'frostProtection'),
    createSetting('10:00', 'off', { localId: 'tank' }),
    createSetting('22:00', 'eco'),
  ]);

  const restartedFixture = await startRunner(dataDirectory);
  await runCheckAt(restartedFixture, '13:00');
  await runCheckAt(restartedFixture, '13:01');

  assert.deepEqual(listSentValues(restartedFixture), ['off', 'comfort']);
});

test('drops the settings that a new plan leaves out', async () => {
  const fixture = await startWithPlan();

  await fixture.plan.replaceSettings([]);
  await runCheckAt(fixture, '10:00');

  assert.deepEqual(listSentValues(fixture), []);
});

test('starts only the first of the settings that are due for one device', async () => {
  const fixture = await startWithPlan([
    createSetting('10:00', 'heat'),
    createSetting('10:00', '21', { field: 'setpointC' }),
  ]);

  await runCheckAt(fixture, '10:00');

  assert.deepEqual(listSentValues(fixture), ['heat']);
});

test('leaves a due setting to the server while connected', async () => {
  const fixture = await startConnectedUntil('10:00:30');

  assert.deepEqual(listSentValues(fixture), []);
});

test('applies a setting that came due just before the connection died', async () => {
  const fixture = await startConnectedUntil('10:00:01');
  await fixture.runner.handleServerContact();

  await runCheckAt(fixture, '10:00:30');

  assert.deepEqual(listSentValues(fixture), ['comfort']);
});

test('skips a setting when the server was in contact a minute after its time', async () => {
  const fixture = await startConnectedUntil('10:01');
  await fixture.runner.handleServerContact();

  await runCheckAt(fixture, '15:00');

  assert.deepEqual(listSentValues(fixture), []);
});

test('skips a due setting whose device field the server has commanded', async () => {
  const fixture = await startConnectedUntil('10:00:01');
  await fixture.runner.handleServerCommand({ localId: 'radiator', field: 'mode' });

  await runCheckAt(fixture, '10:00:30');

  assert.deepEqual(listSentValues(fixture), []);
});

for (const reason of ['brokerUnavailable', 'unknownDevice', 'deviceOffline', 'unconfirmed']) {
  test(`retries a setting that failed with ${reason}`, async () => {
    const fixture = await startWithFailure(reason);

    await runCheckAt(fixture, '10:00:15');

    assert.deepEqual(fixture.driver.getReadings('radiator'), { mode: 'comfort' });
  });
}

test('waits before it publishes an unconfirmed setting again', async () => {
  const fixture = await startWithFailure('unconfirmed');

  await runCheckAt(fixture, '10:00:05');

  assert.deepEqual(listSentValues(fixture), ['comfort']);
});

test('does not retry a setting that the device confirms late', async () => {
  const fixture = await startWithFailure('unconfirmed');

  fixture.driver.reportReadings('radiator', { mode: 'comfort' });
  await runCheckAt(fixture, '10:05');

  assert.deepEqual(listSentValues(fixture), ['comfort']);
});

test('records a published setting as unconfirmed while the device is silent', async () => {
  const { plan } = await startWithFailure('unconfirmed');

  assert.equal(plan.listAttempts()[0].isConfirmed, false);
});

test('stops reporting an applied setting once the server sends a new plan', async () => {
  const fixture = await startWithPlan();
  await runCheckAt(fixture, '10:00');

  await fixture.plan.replaceSettings([]);

  assert.deepEqual(fixture.plan.listAttempts(), []);
});

describe('a setting with skipModes', () => {
  const transition = createSetting('10:00', 'comfort', { skipModes: ['off'] });

  async function startInMode(mode, settings = [transition]) {
    const fixture = await startWithPlan(settings);
    fixture.driver.reportReadings('radiator', { mode });
    return fixture;
  }

  test('is not applied in one of those modes', async () => {
    const fixture = await startInMode('off');

    await runCheckAt(fixture, '10:00');

    assert.deepEqual(listSentValues(fixture), []);
  });

  test('is applied in another mode', async () => {
    const fixture = await startInMode('eco');

    await runCheckAt(fixture, '10:00');

    assert.deepEqual(listSentValues(fixture), ['comfort']);
  });

  test('stays skipped when the device is switched on again', async () => {
    const fixture = await startInMode('off');
    await runCheckAt(fixture, '10:00');

    fixture.driver.reportReadings('radiator', { mode: 'eco' });
    await runCheckAt(fixture, '11:00');

    assert.deepEqual(listSentValues(fixture), []);
  });

  test('is applied in any mode when it replaces a missed setting that has none', async () => {
    const fixture = await startInMode('off', [createSetting('09:30', 'eco'), transition]);

    await runCheckAt(fixture, '10:00');

    assert.deepEqual(listSentValues(fixture), ['comfort']);
  });

  test("waits for the device's mode just after the start", async () => {
    const fixture = await startWithPlan([{ ...transition, applyAt: parseTimeOfDay('08:00') }]);

    await runCheckAt(fixture, '09:00:04');

    assert.deepEqual(listSentValues(fixture), []);
  });

  test('is applied without a mode 5 seconds after the start', async () => {
    const fixture = await startWithPlan([{ ...transition, applyAt: parseTimeOfDay('08:00') }]);

    await runCheckAt(fixture, '09:00:05');

    assert.deepEqual(listSentValues(fixture), ['comfort']);
  });
});
