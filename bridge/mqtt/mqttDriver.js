import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { MAX_DISCOVERY_DELAY_MS, scheduleAnnouncements } from './announcementSchedule.js';
import { BrokerConnection } from './brokerConnection.js';
import { DeviceAnnouncer } from './deviceAnnouncer.js';
import { DeviceRegistry } from './deviceRegistry.js';
import { listConfigTopicFilters, parseConfigId } from './discovery/entities.js';
import { MemoryStore } from './memoryStore.js';
import { SettingSender } from './settingSender.js';
import { StateRouter } from './stateRouter.js';

const DISCOVERY_QUIET_MS = 250;

function routeMessages({ connection, registry, router }, discoveryPrefix) {
  connection.on('connect', () => {
    connection.subscribeTopics(listConfigTopicFilters(discoveryPrefix));
    router.subscribeAllTopics();
  });
  connection.on('message', (message) => {
    const configId = parseConfigId(message.topic, discoveryPrefix);
    if (configId) registry.receiveConfig(configId, message.payload);
    else router.routeMessage(message);
  });
}

function routeDeviceEvents({ connection, registry, announcer, sender }) {
  registry.on('add', (device) => {
    device.on('report', ({ values }) => announcer.announceValues(device, values));
    device.on('onlineChange', () => announcer.announcePower(device));
  });
  registry.on('replace', (device, appliance) => sender.resendMovedSetpoint(device, appliance));
  connection.on('close', () => {
    for (const device of registry.listDevices()) announcer.announcePower(device);
  });
}

/**
 * Drives the devices that announce themselves through Home Assistant MQTT Discovery. Returns
 * without waiting for the broker.
 *
 * `events` emits `devices` (the whole list; the first once discovery has settled), `readings`
 * `{ localId, readings }`, `energyCounter` `{ localId, totalKWh }` and, for a device without a
 * counter, `power` `{ localId, powerW }` (null when unknown).
 *
 * @param {object} options
 * @param {string} options.mqttUrl
 * @param {string} options.discoveryPrefix
 * @param {string} options.dataDirectory
 * @param {import('pino').Logger} options.logger
 * @param {number} [options.commandTimeoutMs]
 * @param {number} [options.discoveryQuietMs] The pause after which discovery counts as settled.
 */
export async function startMqttDriver({
  mqttUrl,
  discoveryPrefix,
  dataDirectory,
  logger,
  commandTimeoutMs = COMMAND_TIMEOUT_MS,
  discoveryQuietMs = DISCOVERY_QUIET_MS,
}) {
  const memoryStore = new MemoryStore({ dataDirectory, logger });
  await memoryStore.loadMemories();

  const connection = new BrokerConnection({ mqttUrl, logger });
  const router = new StateRouter(connection);
  const registry = new DeviceRegistry({ router, memoryStore, logger });
  const announcer = new DeviceAnnouncer({ connection, registry, logger });
  const sender = new SettingSender({ connection, registry, memoryStore, commandTimeoutMs, logger });
  const components = { connection, router, registry, announcer, sender };
  routeMessages(components, discoveryPrefix);
  routeDeviceEvents(components);
  const debouncer = scheduleAnnouncements(components, discoveryPrefix, discoveryQuietMs);

  return {
    events: announcer.events,
    listDevices: () => announcer.listDevices(),
    getReadings: (localId) => registry.getDevice(localId)?.getReadings() ?? null,
    async applySetting(setting) {
      // A command that was pending during a restart arrives before its device is discovered.
      await announcer.waitForFirstList(MAX_DISCOVERY_DELAY_MS);
      return sender.applySetting(setting);
    },
    async stopDriver() {
      await connection.closeConnection();
      registry.stopRegistry();
      router.stopRouting();
      debouncer.cancelCall();
      await memoryStore.waitUntilSaved();
      sender.stopWaiting();
    },
  };
}
