import { DAY_MS, HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { advanceCounter } from './energyCounter.js';
import { splitByLocalHour } from './localHours.js';

// Power is integrated at every save, so a longer interval is a clock correction, not elapsed time.
const MAX_POWER_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_STORED_HOUR_COUNT = 90 * 24;
const MAX_CLOCK_LEAD_MS = DAY_MS;

/** One device's hourly consumption, from the readings until the server has acknowledged it. */
export class EnergyMeter {
  #counter;
  /** The end of the last recorded interval. Energy is never added before it. */
  #recordedUntilMs;
  /** `{ kWh, isAcknowledged }` by the hour's start in milliseconds, oldest first. */
  #hours;
  /** Not saved: the power during the bridge's downtime is unknown. */
  #powerW = null;

  /** @param {object} [savedMeter] The JSON form of an earlier instance. */
  constructor({ counter = null, recordedUntilMs = 0, hours = [] } = {}) {
    this.#counter = counter;
    this.#recordedUntilMs = recordedUntilMs;
    this.#hours = new Map(hours);
  }

  toJSON() {
    return {
      counter: this.#counter,
      recordedUntilMs: this.#recordedUntilMs,
      hours: [...this.#hours],
    };
  }

  recordCounter(totalKWh, { nowMs, timezone }) {
    this.#discardClockLead(nowMs);
    const startMs = this.#recordedUntilMs;
    const endMs = Math.max(nowMs, startMs);
    const { counter, consumedKWh } = advanceCounter(this.#counter, { totalKWh, timeMs: endMs });
    this.#counter = counter;
    this.#recordedUntilMs = counter.timeMs;
    this.#powerW = null;
    if (consumedKWh !== null) this.#addInterval({ startMs, endMs, kWh: consumedKWh }, timezone);
  }

  /** @param {number|null} powerW Holds until the next call; null when it is unknown. */
  recordPower(powerW, localTime) {
    this.integratePower(localTime);
    this.#powerW = powerW;
    if (powerW === null) return;
    // A counter that appears later would include the energy that is integrated from here on.
    this.#counter = null;
    this.#recordedUntilMs = Math.max(localTime.nowMs, this.#recordedUntilMs);
  }

  /** Records the energy of the current power up to `nowMs`. */
  integratePower({ nowMs, timezone }) {
    this.#discardClockLead(nowMs);
    if (this.#powerW === null || nowMs <= this.#recordedUntilMs) return;
    const startMs = Math.max(this.#recordedUntilMs, nowMs - MAX_POWER_INTERVAL_MS);
    const kWh = ((this.#powerW / 1000) * (nowMs - startMs)) / HOUR_MS;
    this.#recordedUntilMs = nowMs;
    this.#addInterval({ startMs, endMs: nowMs, kWh }, timezone);
  }

  /** @returns {{ hourStartMs: number, kWh: number }[]} Includes the hour in progress. */
  listUnacknowledgedHours() {
    return [...this.#hours]
      .filter(([, { isAcknowledged }]) => !isAcknowledged)
      .map(([hourStartMs, { kWh }]) => ({ hourStartMs, kWh }));
  }

  /** An hour that has grown since it was sent stays unacknowledged. */
  acknowledgeHour({ hourStartMs, kWh }) {
    const hour = this.#hours.get(hourStartMs);
    if (hour?.kWh === kWh) hour.isAcknowledged = true;
  }

  /**
   * An hour that can still grow is kept even when acknowledged: the server replaces a repeated
   * sample, so the next upload must carry the hour's whole total.
   */
  pruneHours() {
    for (const [hourStartMs, { isAcknowledged }] of this.#hours) {
      const isComplete = hourStartMs + HOUR_MS <= this.#recordedUntilMs;
      const isOverLimit = this.#hours.size > MAX_STORED_HOUR_COUNT;
      if ((isAcknowledged && isComplete) || isOverLimit) this.#hours.delete(hourStartMs);
    }
  }

  clearHistory() {
    this.#counter = null;
    this.#hours.clear();
  }

  /** Without this, a clock that was once far ahead would stop the meter until that time. */
  #discardClockLead(nowMs) {
    if (this.#recordedUntilMs - nowMs > MAX_CLOCK_LEAD_MS) this.#recordedUntilMs = nowMs;
  }

  /** Without a time zone the bridge is unpaired, and the energy belongs to no site. */
  #addInterval(interval, timezone) {
    if (timezone === null) return;
    for (const { hourStartMs, kWh } of splitByLocalHour(interval, timezone)) {
      const hour = this.#hours.get(hourStartMs);
      if (hour && kWh === 0) continue;
      this.#hours.set(hourStartMs, { kWh: (hour?.kWh ?? 0) + kWh, isAcknowledged: false });
    }
  }
}
