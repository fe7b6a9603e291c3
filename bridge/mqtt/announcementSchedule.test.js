import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { createClimateConfig } from '../testing/discoveryConfigs.js';
import { startRecordingBroker, startTestDriver } from '../testing/testDriver.js';

const CONFIG_TOPIC = 'homeassistant/climate/hall/config';

/** Starts a driver on a broker that holds 1,000 other configs and drops one message. */
async function startDriverWithLoss(context, droppedTopic) {
  const broker = await startRecordingBroker(context);
  for (let index = 0; index < 1000; index += 1) {
    await broker.publishRetained(`homeassistant/button/${index}/config`, {});
  }
  await broker.publishRetained(CONFIG_TOPIC, createClimateConfig());
  await broker.publishRetained('temperature', '19');
  broker.dropNextDelivery(droppedTopic);
  return startTestDriver(context, broker);
}

describe("a burst of configs that is longer than the broker's queue", () => {
  test('is followed by a fetch of the config that was dropped', async (context) => {
    const driver = await startDriverWithLoss(context, CONFIG_TOPIC);

    await waitUntil(() => driver.listDevices().length > 0);

    assert.equal(driver.listDevices()[0].localId, 'climate/hall');
  });

  test('is followed by a fetch of the state that was dropped', async (context) => {
    const driver = await startDriverWithLoss(context, 'temperature');

    await waitUntil(() => driver.getReadings('climate/hall'));

    assert.equal(driver.getReadings('climate/hall').tempC, 19);
  });
});
