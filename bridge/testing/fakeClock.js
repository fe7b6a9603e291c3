/** A system clock and a monotonic timer that move only when the test moves them. */
export class FakeClock {
  #systemMs;
  #monotonicMs = 0;

  /** @param {string} systemTime ISO 8601. */
  constructor(systemTime) {
    this.setSystemTime(systemTime);
  }

  getNowMs() {
    return this.#systemMs;
  }

  getMonotonicMs() {
    return this.#monotonicMs;
  }

  /** Steps the system clock alone, as NTP does. */
  setSystemTime(systemTime) {
    this.#systemMs = Date.parse(systemTime);
  }

  advanceTime(durationMs) {
    this.#systemMs += durationMs;
    this.#monotonicMs += durationMs;
  }
}
