import { planSetting } from './appliances/settings.js';
import { createCommandMessage } from './channels.js';

function createSettingError(reason, message) {
  return Object.assign(new Error(message), { reason });
}

/** All messages are rendered before any is sent, so a failing template leaves nothing half done. */
function createMessages({ channels }, writes) {
  try {
    return writes.map(({ channel, value }) => createCommandMessage(channels[channel], value));
  } catch (error) {
    throw createSettingError('unsupportedValue', error.message);
  }
}

/**
 * Zigbee2MQTT handles commands concurrently, so a preset that writes a setpoint of its own can still
 * replace the one sent after it. Few hvac modes do that, so only frost protection allows for it.
 */
function canReplaceSetpoint(writes, settingValue) {
  const channelNames = settingValue === 'frostProtection' ? ['preset', 'mode'] : ['preset'];
  return writes.some(({ channel }) => channelNames.includes(channel));
}

/** Sends settings to devices. MQTT devices acknowledge nothing: only their state confirms. */
export class SettingSender {
  #options;
  /** By the writes of each setting that awaits confirmation, the function that ends the wait. */
  #waitFinishers = new Map();
  /** The writes of each device's latest setting. */
  #latestWrites = new WeakMap();

  constructor({ connection, registry, memoryStore, commandTimeoutMs, logger }) {
    this.#options = { connection, registry, memoryStore, commandTimeoutMs, logger };
  }

  /**
   * @param {{ localId: string, field: string, value: string }} setting
   * @returns {Promise<object>} The readings that confirm the setting.
   * @throws An error with a `reason`. Nothing was published unless it is `unconfirmed`.
   */
  async applySetting({ localId, field, value }) {
    const { connection, memoryStore } = this.#options;
    const device = this.#getReachableDevice(localId);
    const plan = planSetting(device.appliance, device.getState(), { field, value });
    if (!plan) {
      throw createSettingError('unsupportedValue', `${localId} cannot take ${field} ${value}`);
    }
    const messages = createMessages(device.appliance, plan.writes);

    // What a restore needs must be on disk before the device changes.
    memoryStore.setMemory(localId, plan.memory);
    this.#latestWrites.set(device, plan.writes);
    await memoryStore.waitUntilSaved();
    this.#requireConnection();
    for (const message of messages) connection.publishMessage(message);

    if (plan.isConfirmed(device.getState().values)) {
      device.confirmHeldValues();
    } else if (await this.#waitForConfirmation(device, plan)) {
      if (canReplaceSetpoint(plan.writes, value)) this.#resendSetpoint(device, plan.writes);
    } else {
      throw createSettingError('unconfirmed', `${localId} did not report ${field} ${value}`);
    }
    return device.getReadings();
  }

  /**
   * Z-Wave JS UI announces another setpoint topic when the mode changes. The setpoint that belongs
   * to a mode command in progress has then gone to the old topic, and is sent to the new one.
   */
  resendMovedSetpoint(device, previousAppliance) {
    const topic = device.appliance.channels.setpoint?.commandTopic;
    if (!topic || topic === previousAppliance.channels.setpoint?.commandTopic) return;
    const writes = device.getState().memory.pendingMode?.writes;
    if (this.#waitFinishers.has(writes)) this.#resendSetpoint(device, writes);
  }

  stopWaiting() {
    for (const finishWait of this.#waitFinishers.values()) finishWait(false);
  }

  /** Sends nothing unless `writes` end with a setpoint and are still the device's latest. */
  #resendSetpoint(device, writes) {
    const { connection, logger } = this.#options;
    if (this.#latestWrites.get(device) !== writes || writes.at(-1).channel !== 'setpoint') return;
    const { localId, channels } = device.appliance;
    try {
      connection.publishMessage(createCommandMessage(channels.setpoint, writes.at(-1).value));
    } catch (error) {
      logger.warn({ localId, reason: error.message }, 'A command template failed');
    }
  }

  #requireConnection() {
    if (this.#options.connection.isConnected) return;
    throw createSettingError('brokerUnavailable', 'the MQTT broker is not connected');
  }

  #getReachableDevice(localId) {
    this.#requireConnection();
    const device = this.#options.registry.getDevice(localId);
    if (!device) throw createSettingError('unknownDevice', `no device has localId ${localId}`);
    if (!device.isOnline) throw createSettingError('deviceOffline', `${localId} is offline`);
    return device;
  }

  /** A retained message may be older than the command, so it confirms nothing. */
  #waitForConfirmation(device, plan) {
    return new Promise((resolve) => {
      const liveValues = { ...device.getState().values };
      const handleReport = ({ values, isLive }) => {
        if (isLive && plan.isConfirmed(Object.assign(liveValues, values))) finishWait(true);
      };
      const finishWait = (isConfirmed) => {
        clearTimeout(timer);
        device.off('report', handleReport);
        this.#waitFinishers.delete(plan.writes);
        resolve(isConfirmed);
      };
      const timer = setTimeout(finishWait, this.#options.commandTimeoutMs, false);
      device.on('report', handleReport);
      this.#waitFinishers.set(plan.writes, finishWait);
    });
  }
}
