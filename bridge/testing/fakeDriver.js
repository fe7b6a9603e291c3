import { EventEmitter } from 'node:events';
import { parseCommandValue } from '@inglenook/domain/commands';

/** A device driver without a broker. Its devices confirm at once, unless `failureReason` is set. */
export class FakeDriver {
  events = new EventEmitter();
  /** Every setting passed to `applySetting`, also those that failed. */
  receivedSettings = [];
  failureReason = null;

  #devices = [];
  #readings = new Map();

  announceDevices(localIds) {
    this.#devices = localIds.map((localId) => ({ localId }));
    this.events.emit('devices', this.#devices);
  }

  reportReadings(localId, readings) {
    this.#readings.set(localId, { ...this.#readings.get(localId), ...readings });
    this.events.emit('readings', { localId, readings: this.getReadings(localId) });
  }

  listDevices() {
    return this.#devices;
  }

  getReadings(localId) {
    return this.#readings.get(localId) ?? null;
  }

  async applySetting({ localId, field, value }) {
    this.receivedSettings.push({ localId, field, value });
    if (this.failureReason) {
      throw Object.assign(new Error(this.failureReason), { reason: this.failureReason });
    }
    this.reportReadings(localId, { [field]: parseCommandValue(field, value) });
    return this.getReadings(localId);
  }

  stopDriver() {
    this.events.removeAllListeners();
  }
}
