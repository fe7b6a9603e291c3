import { promisify } from 'node:util';
import { startBroker } from '../../dev/broker.js';
import { DEFAULT_DISCOVERY_PREFIX } from '../config.js';
import { startMqttDriver } from '../mqtt/mqttDriver.js';
import { silentLogger } from './silentLogger.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/**
 * Starts a broker on which the test plays the devices. It stops with the test.
 *
 * @param {import('node:test').TestContext} context
 */
export async function startRecordingBroker(context) {
  let isReachable = true;
  const topicsToDrop = new Set();
  const { url, aedes, stopBroker } = await startBroker({
    authenticate: (_client, _username, _password, callback) => callback(null, isReachable),
    authorizeForward: (_client, packet) => (topicsToDrop.delete(packet.topic) ? null : packet),
  });
  context.after(stopBroker);

  const clientMessages = [];
  aedes.on('publish', ({ topic, payload, retain }, client) => {
    if (client) clientMessages.push({ topic, payload: payload.toString(), retain });
  });

  return {
    url,
    /** What clients have published. */
    clientMessages,
    publishRetained(topic, value) {
      const payload = typeof value === 'string' ? value : JSON.stringify(value);
      return promisify(aedes.publish).call(aedes, { topic, payload, retain: true });
    },
    dropNextDelivery(topic) {
      topicsToDrop.add(topic);
    },
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      for (const client of Object.values(aedes.clients)) client.close();
    },
  };
}

/** Starts a driver that stops with the test. `eventLog` holds its events' payloads, by name. */
export async function startTestDriver(context, broker, options) {
  const driver = await startMqttDriver({
    mqttUrl: broker.url,
    discoveryPrefix: DEFAULT_DISCOVERY_PREFIX,
    dataDirectory: createTemporaryDirectory(),
    logger: silentLogger,
    discoveryQuietMs: 10,
    ...options,
  });
  context.after(() => driver.stopDriver());

  const eventLog = { devices: [], readings: [], energyCounter: [], power: [] };
  for (const [name, payloads] of Object.entries(eventLog)) {
    driver.events.on(name, (payload) => payloads.push(payload));
  }
  return { ...driver, eventLog };
}
