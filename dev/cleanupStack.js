/** Collects the stop functions of started components and runs them in reverse order. */
export class CleanupStack {
  #cleanups = [];
  #lastRun = Promise.resolve();

  /** @param {() => unknown} cleanup */
  addCleanup(cleanup) {
    this.#cleanups.push(cleanup);
  }

  /** A call waits for the previous one: on Ctrl-C, both the terminal and npm send SIGINT. */
  runCleanups() {
    this.#lastRun = this.#lastRun.then(() => this.#drainCleanups());
    return this.#lastRun;
  }

  async #drainCleanups() {
    while (this.#cleanups.length > 0) {
      const cleanup = this.#cleanups.pop();
      await cleanup();
    }
  }
}
