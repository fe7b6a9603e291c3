import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { createClimateConfig } from '../testing/discoveryConfigs.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { startTestDriver } from '../testing/testDriver.js';
import {
  CONFIG_TOPIC,
  DEVICE,
  LOCAL_ID,
  startHome,
  waitForCommand,
  waitForOnline,
  waitForThermostat,
} from '../testing/testHome.js';

const SETPOINT_SETTING = { localId: LOCAL_ID, field: 'setpointC', value: '21' };

async function confirmSetpoint(broker, payload) {
  await waitForCommand(broker, 'setpoint/set', payload);
  await broker.publishRetained('setpoint', payload);
}

function applyMode(driver, value) {
  return driver.applySetting({ localId: LOCAL_ID, field: 'mode', value });
}

describe('applySetting', () => {
  test('resolves with the state that confirms the command', async (context) => {
    const { broker, driver } = await startHome(context);

    const [readings] = await Promise.all([
      driver.applySetting(SETPOINT_SETTING),
      confirmSetpoint(broker, '21'),
    ]);

    assert.equal(readings.setpointC, 21);
  });

  test('sends a value that already matches, unretained, and confirms it at once', async (context) => {
    const { broker, driver } = await startHome(context);

    await driver.applySetting({ ...SETPOINT_SETTING, value: '19' });

    assert.equal((await waitForCommand(broker, 'setpoint/set', '19')).retain, false);
  });

  test('waits for discovery when it is called right after the start', async (context) => {
    const { broker } = await startHome(context);
    const startingDriver = await startTestDriver(context, broker, { discoveryQuietMs: 250 });

    const readings = await startingDriver.applySetting({ ...SETPOINT_SETTING, value: '19' });

    assert.equal(readings.setpointC, 19);
  });

  test('is not confirmed by a state one step away', async (context) => {
    const { broker, driver } = await startHome(context);
    const rejection = assert.rejects(driver.applySetting(SETPOINT_SETTING), {
      reason: 'unconfirmed',
    });
    await waitForCommand(broker, 'setpoint/set', '21');

    await broker.publishRetained('setpoint', '20.5');
    await waitUntil(() => driver.getReadings(LOCAL_ID).setpointC === 20.5);
    await driver.stopDriver();

    await rejection;
  });

  test('is not confirmed by a retained state', async (context) => {
    const { broker, driver } = await startHome(context);
    const rejection = assert.rejects(driver.applySetting(SETPOINT_SETTING), {
      reason: 'unconfirmed',
    });
    await waitForCommand(broker, 'setpoint/set', '21');

    broker.setReachable(false);
    await broker.publishRetained('setpoint', '21');
    broker.setReachable(true);
    await waitUntil(() => driver.getReadings(LOCAL_ID).setpointC === 21);
    await driver.stopDriver();

    await rejection;
  });

  for (const [cause, options, setting, reason] of [
    ['a silent device', { commandTimeoutMs: 1 }, {}, 'unconfirmed'],
    ['an unknown localId', {}, { localId: 'climate/attic' }, 'unknownDevice'],
    ['an unavailable device', { config: { availability_topic: 'status' } }, {}, 'deviceOffline'],
    ['a field that the device lacks', {}, { field: 'fanSpeed', value: '1' }, 'unsupportedValue'],
    ['a failing command template', { config: { temp_cmd_tpl: '{{' } }, {}, 'unsupportedValue'],
  ]) {
    test(`rejects with ${reason} for ${cause}`, async (context) => {
      const { driver } = await startHome(context, options);

      await assert.rejects(driver.applySetting({ ...SETPOINT_SETTING, ...setting }), { reason });
    });
  }

  test('rejects with brokerUnavailable during an outage', async (context) => {
    const { broker, driver } = await startHome(context);
    broker.setReachable(false);
    await waitForOnline(driver, false);

    await assert.rejects(driver.applySetting(SETPOINT_SETTING), { reason: 'brokerUnavailable' });
  });

  test('restores the setpoint from before frost protection after a restart', async (context) => {
    const dataDirectory = createTemporaryDirectory();
    const { broker, driver } = await startHome(context, { dataDirectory });
    await Promise.all([applyMode(driver, 'frostProtection'), confirmSetpoint(broker, '7')]);
    await driver.stopDriver();
    const restartedDriver = await startTestDriver(context, broker, { dataDirectory });
    await waitForThermostat(restartedDriver);

    const [readings] = await Promise.all([
      applyMode(restartedDriver, 'heat'),
      confirmSetpoint(broker, '19'),
    ]);

    assert.deepEqual([readings.mode, readings.setpointC], ['heat', 19]);
  });

  test('repeats a setpoint that was sent along with a preset', async (context) => {
    const { broker, driver } = await startHome(context, { config: { preset_modes: ['manual'] } });
    await broker.publishRetained('preset', 'manual');

    await Promise.all([applyMode(driver, 'eco'), confirmSetpoint(broker, '17')]);

    await waitUntil(
      () => broker.clientMessages.filter(({ payload }) => payload === '17').length === 2,
    );
  });

  test('repeats a frost setpoint that was sent along with an hvac mode', async (context) => {
    const { broker, driver } = await startHome(context);

    await Promise.all([applyMode(driver, 'frostProtection'), confirmSetpoint(broker, '7')]);

    await waitUntil(
      () => broker.clientMessages.filter(({ payload }) => payload === '7').length === 2,
    );
  });

  test('follows a setpoint topic that moves with the mode', async (context) => {
    const { broker, driver } = await startHome(context, {
      config: { temperature_command_topic: 'old/set' },
    });
    const result = applyMode(driver, 'frostProtection');
    await waitForCommand(broker, 'old/set', '7');

    await broker.publishRetained(CONFIG_TOPIC, createClimateConfig({ device: DEVICE }));
    await confirmSetpoint(broker, '7');

    assert.equal((await result).mode, 'frostProtection');
  });
});
