import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../server/testing/waitUntil.js';
import {
  createClimateConfig,
  createCounterConfig,
  createSensorConfig,
} from '../testing/discoveryConfigs.js';
import { startRecordingBroker, startTestDriver } from '../testing/testDriver.js';
import {
  CONFIG_TOPIC,
  DEVICE,
  LOCAL_ID,
  startHome,
  waitForCommand,
  waitForOnline,
} from '../testing/testHome.js';

describe('discovery', () => {
  test('lists a thermostat', async (context) => {
    const { driver } = await startHome(context);

    assert.deepEqual(driver.listDevices(), [
      {
        localId: 'climate/hall',
        name: 'Hall',
        model: 'TRV-1',
        kind: 'radiator',
        online: true,
        capabilities: ['tempC', 'setpointC', 'mode'],
        modes: ['comfort', 'eco', 'heat', 'frostProtection', 'auto', 'off'],
        setpointRange: { minC: 5, maxC: 30, stepC: 0.5 },
        temperatureMedium: 'air',
        isPilotWire: false,
        suggestedRoomName: 'Entrance',
      },
    ]);
  });

  test('announces an empty list for a broker without devices', async (context) => {
    const driver = await startTestDriver(context, await startRecordingBroker(context));

    assert.deepEqual(await waitUntil(() => driver.eventLog.devices[0]), []);
  });

  test('publishes nothing but one unretained birth message', async (context) => {
    const { broker } = await startHome(context);

    await waitForCommand(broker, 'homeassistant/status', 'online');

    assert.deepEqual(broker.clientMessages, [
      { topic: 'homeassistant/status', payload: 'online', retain: false },
    ]);
  });

  test('lists a removed device as offline', async (context) => {
    const { broker, driver } = await startHome(context);

    await broker.publishRetained(CONFIG_TOPIC, '');

    await waitForOnline(driver, false);
  });

  test('gives a later device the retained state of a topic that it shares', async (context) => {
    const { broker, driver } = await startHome(context);

    await broker.publishRetained('homeassistant/climate/twin/config', createClimateConfig());

    await waitUntil(() => driver.getReadings('climate/twin')?.setpointC === 19);
  });

  test('reads states again after a broker outage', async (context) => {
    const { broker, driver } = await startHome(context);
    broker.setReachable(false);
    await waitForOnline(driver, false);

    await broker.publishRetained('setpoint', '18');
    broker.setReachable(true);

    await waitUntil(() => driver.getReadings(LOCAL_ID).setpointC === 18);
  });
});

describe('isolation between devices', () => {
  for (const [fault, config] of [
    ['a config that is not JSON', '{"name":'],
    ['a config with values of the wrong type', { modes: 5, device: [] }],
    ['an invalid topic', createClimateConfig({ mode_state_topic: 'a/#/b' })],
    ['a failing template', createClimateConfig({ value_template: '{{ value | nothing }' })],
  ]) {
    test(`keeps reading a thermostat beside ${fault}`, async (context) => {
      const { broker, driver } = await startHome(context);
      await broker.publishRetained('homeassistant/climate/faulty/config', config);
      await broker.publishRetained('homeassistant/climate/later/config', createClimateConfig());
      await waitUntil(() => driver.getReadings('climate/later'));

      await broker.publishRetained('setpoint', '18');

      await waitUntil(() => driver.getReadings(LOCAL_ID).setpointC === 18);
    });
  }
});

describe('energy events', () => {
  test('give a Wh counter in kWh', async (context) => {
    const { broker, driver } = await startHome(context);
    const config = createCounterConfig({ device: DEVICE, unit_of_measurement: 'Wh' });

    await broker.publishRetained('energy', '1500');
    await broker.publishRetained('homeassistant/sensor/energy/config', config);

    assert.deepEqual(await waitUntil(() => driver.eventLog.energyCounter[0]), {
      localId: LOCAL_ID,
      totalKWh: 1.5,
    });
  });

  test('give an unknown power once the device is unreachable', async (context) => {
    const { broker, driver } = await startHome(context);
    const config = createSensorConfig('power', { device: DEVICE, unit_of_measurement: 'kW' });
    await broker.publishRetained('power', '1.2');
    await broker.publishRetained('homeassistant/sensor/power/config', config);
    await waitUntil(() => driver.eventLog.power.at(-1)?.powerW === 1200);

    broker.setReachable(false);

    await waitUntil(() => driver.eventLog.power.at(-1).powerW === null);
  });
});
