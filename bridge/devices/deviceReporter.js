/**
 * Sends the device list and device states to the server, from a `syncRequest` until the connection
 * closes. It buffers at most one state per device, however fast devices report or however slow the
 * connection is.
 */
export class DeviceReporter {
  #options;
  #isRequested = false;
  #isDiscoverySettled = false;
  /** The monotonic time of each device's last report, by localId. */
  #reportTimesMs = new Map();
  #unsentLocalIds = new Set();
  #flushTimer = null;

  /**
   * @param {object} options
   * @param {() => void} options.onSynced Called when a `syncRequest` has been answered.
   */
  constructor({ connection, driver, clock, timings, onSynced }) {
    this.#options = { connection, driver, clock, timings, onSynced };
  }

  /** Before discovery settles the list is incomplete, and would mark working devices offline. */
  get isSynced() {
    return this.#isRequested && this.#isDiscoverySettled;
  }

  startReporting() {
    this.#isRequested = true;
    if (this.isSynced) this.#sendSync();
  }

  stopReporting() {
    this.#isRequested = false;
    this.#unsentLocalIds.clear();
    clearTimeout(this.#flushTimer);
    this.#flushTimer = null;
  }

  reportDevices() {
    const wasSynced = this.isSynced;
    this.#isDiscoverySettled = true;
    if (wasSynced) this.#sendDevices();
    else if (this.isSynced) this.#sendSync();
  }

  reportReadings(localId) {
    this.#reportTimesMs.set(localId, this.#options.clock.getMonotonicMs());
    if (!this.isSynced) return;
    this.#unsentLocalIds.add(localId);
    this.#scheduleFlush();
  }

  #sendSync() {
    this.#sendDevices();
    this.#options.onSynced();
  }

  /** States follow the list, because the server drops a state whose device it does not know yet. */
  #sendDevices() {
    const { connection, driver } = this.#options;
    const devices = driver.listDevices();
    connection.sendMessage('devices', { devices });
    this.#unsentLocalIds = new Set(devices.map(({ localId }) => localId));
    this.#flushStates();
  }

  #scheduleFlush() {
    this.#flushTimer ??= setTimeout(() => {
      this.#flushTimer = null;
      this.#flushStates();
    }, this.#options.timings.stateFlushIntervalMs);
  }

  #flushStates() {
    for (const localId of this.#unsentLocalIds) {
      if (this.#options.connection.isCongested) return this.#scheduleFlush();
      this.#unsentLocalIds.delete(localId);
      this.#sendState(localId);
    }
  }

  /** `ts` is derived from the report's age, so it is right even if the clock was wrong back then. */
  #sendState(localId) {
    const { connection, driver, clock } = this.#options;
    const readings = driver.getReadings(localId);
    if (!readings || !this.#reportTimesMs.has(localId)) return;
    const ageMs = Math.floor(clock.getMonotonicMs() - this.#reportTimesMs.get(localId));
    const ts = new Date(clock.getNowMs() - ageMs);
    connection.sendMessage('deviceState', { ...readings, localId, ts });
  }
}
