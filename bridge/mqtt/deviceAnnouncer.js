import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { MAX_DEVICE_COUNT } from '@inglenook/domain/limits';
import { describeAppliance } from './appliances/description.js';

/** Turns what happens to devices into the driver's events. A device is listed before it reports. */
export class DeviceAnnouncer {
  events = new EventEmitter();

  #options;
  #descriptions = null;
  #listedDevices = new Set();
  #firstAnnouncement = once(this.events, 'devices');

  constructor({ connection, registry, logger }) {
    this.#options = { connection, registry, logger };
  }

  /** @returns {object[]} The list of the last `devices` event. */
  listDevices() {
    return this.#descriptions ?? [];
  }

  /** Resolves once the first list has been announced, or else after `timeoutMs`. */
  async waitForFirstList(timeoutMs) {
    if (this.#descriptions) return;
    await Promise.race([this.#firstAnnouncement, delay(timeoutMs, null, { ref: false })]);
  }

  /** Emits `devices` if the list has changed, then what each new device has reported so far. */
  announceDevices() {
    const { connection } = this.#options;
    const devices = this.#selectDevices();
    const newDevices = devices.filter((device) => !this.#listedDevices.has(device));
    const descriptions = devices.map((device) => ({
      ...describeAppliance(device.appliance),
      online: connection.isConnected && device.isOnline,
    }));
    this.#listedDevices = new Set(devices);
    this.#deleteUnlistedDevices();
    if (isDeepStrictEqual(descriptions, this.#descriptions)) return;

    this.#descriptions = descriptions;
    this.events.emit('devices', descriptions);
    for (const device of newDevices) this.announceValues(device, device.getState().values);
  }

  /** @param {object} values The newly reported values, by channel name. */
  announceValues(device, values) {
    const readings = this.#listedDevices.has(device) && device.getReadings();
    if (!readings) return;
    const { localId } = device.appliance;
    const { totalKWh = null } = values;
    this.events.emit('readings', { localId, readings });
    if (totalKWh !== null) this.events.emit('energyCounter', { localId, totalKWh });
    if ('powerW' in values) this.announcePower(device);
  }

  /** The power of an unreachable device is unknown, so that its last value is not integrated. */
  announcePower(device) {
    const { powerW } = device.getState().values;
    if (powerW === undefined || !this.#listedDevices.has(device)) return;
    const isReachable = this.#options.connection.isConnected && device.isOnline;
    const { localId } = device.appliance;
    this.events.emit('power', { localId, powerW: isReachable ? powerW : null });
  }

  /** A removed device stays listed, as offline, while the list has room for it. */
  #selectDevices() {
    const devices = this.#options.registry.listDevices();
    const presentDevices = devices.filter((device) => !device.isRemoved);
    const removedDevices = devices.filter(
      (device) => device.isRemoved && this.#listedDevices.has(device),
    );
    if (presentDevices.length > MAX_DEVICE_COUNT) {
      const details = { deviceCount: presentDevices.length, maxDeviceCount: MAX_DEVICE_COUNT };
      this.#options.logger.warn(details, 'Devices past the limit are left out');
    }
    return [...presentDevices, ...removedDevices].slice(0, MAX_DEVICE_COUNT);
  }

  #deleteUnlistedDevices() {
    const { registry } = this.#options;
    for (const device of registry.listDevices()) {
      if (device.isRemoved && !this.#listedDevices.has(device)) registry.deleteDevice(device);
    }
  }
}
