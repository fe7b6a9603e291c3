import { waitUntil } from '../../server/testing/waitUntil.js';
import { createClimateConfig } from './discoveryConfigs.js';
import { startRecordingBroker, startTestDriver } from './testDriver.js';

export const LOCAL_ID = 'climate/hall';
export const CONFIG_TOPIC = 'homeassistant/climate/hall/config';
export const DEVICE = {
  identifiers: ['hall'],
  name: 'Hall',
  model_id: 'TRV-1',
  suggested_area: 'Entrance',
};

/** A broker with one thermostat that heats to 19 °C, and a driver that has discovered it. */
export async function startHome(context, { config, ...driverOptions } = {}) {
  const broker = await startRecordingBroker(context);
  await broker.publishRetained(CONFIG_TOPIC, createClimateConfig({ device: DEVICE, ...config }));
  await broker.publishRetained('mode', 'heat');
  await broker.publishRetained('setpoint', '19');
  const driver = await startTestDriver(context, broker, driverOptions);
  await waitForThermostat(driver);
  return { broker, driver };
}

export function waitForThermostat(driver) {
  return waitUntil(() =>
    driver.eventLog.readings.some(({ readings }) => readings.mode && readings.setpointC),
  );
}

export function waitForCommand(broker, topic, payload) {
  return waitUntil(() =>
    broker.clientMessages.find((message) => message.topic === topic && message.payload === payload),
  );
}

export function waitForOnline(driver, isOnline) {
  return waitUntil(() => driver.listDevices()[0].online === isOnline);
}
