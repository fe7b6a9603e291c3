import { SECOND_MS } from '@inglenook/domain/durations';
import { DATA_FILE_NAMES } from './dataFiles.js';
import { StateFile } from './stateFile.js';

// The server's time is late on arrival. Going back by that much would give new states a `ts` older
// than the states already sent, and the server would drop them.
const MAX_LATENCY_MS = 5 * SECOND_MS;

/**
 * The bridge's time. A Raspberry Pi has no real-time clock, so the system time is only a lower
 * bound: this clock runs on the monotonic timer from the server's time, or after a restart from the
 * last saved time. Only the server can set it back.
 */
export class CorrectedClock {
  #file;
  #systemClock;
  /** The time at which the monotonic timer read 0. */
  #originMs = 0;
  /** How far the system time was ahead of the server at the last correction. */
  #systemLeadMs = 0;

  /**
   * @param {object} options
   * @param {{ getNowMs: () => number, getMonotonicMs: () => number }} options.systemClock
   */
  constructor({ dataDirectory, systemClock, logger }) {
    this.#file = new StateFile(DATA_FILE_NAMES.clock, { dataDirectory, logger });
    this.#systemClock = systemClock;
  }

  async loadTime() {
    const { timeMs, systemLeadMs } = await this.#file.loadState({ timeMs: 0, systemLeadMs: 0 });
    this.#originMs = timeMs - this.getMonotonicMs();
    this.#systemLeadMs = systemLeadMs;
  }

  async saveTime() {
    await this.#file.saveState({ timeMs: this.getNowMs(), systemLeadMs: this.#systemLeadMs });
  }

  /** @param {Date} serverTime Takes effect at once; the promise resolves when it is saved. */
  async correctTime(serverTime) {
    const nowMs = this.getNowMs();
    const isWithinLatency = nowMs >= serverTime && nowMs - serverTime <= MAX_LATENCY_MS;
    const correctedMs = isWithinLatency ? nowMs : serverTime.getTime();
    this.#originMs = correctedMs - this.getMonotonicMs();
    this.#systemLeadMs = Math.max(0, this.#systemClock.getNowMs() - correctedMs);
    await this.saveTime();
  }

  /** @returns {number} Milliseconds since the epoch. */
  getNowMs() {
    const systemMs = this.#systemClock.getNowMs() - this.#systemLeadMs;
    const monotonicMs = this.getMonotonicMs();
    this.#originMs = Math.max(this.#originMs, systemMs - monotonicMs);
    return Math.round(this.#originMs + monotonicMs);
  }

  /** @returns {number} Milliseconds that no correction affects, for measuring durations. */
  getMonotonicMs() {
    return this.#systemClock.getMonotonicMs();
  }
}
