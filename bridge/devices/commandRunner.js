const MAX_RESULT_COUNT = 2000;

/**
 * Applies the server's commands. The server delivers a pending command again after a reconnection,
 * so a repeated ID gets the first result and does not reach the device again.
 */
export class CommandRunner {
  #options;
  /** Promises of the most recent results by command ID, oldest first. */
  #results = new Map();

  constructor({ connection, driver, clock, logger }) {
    this.#options = { connection, driver, clock, logger };
  }

  /** @param {{ id: string, localId: string, field: string, value: string }} command */
  async runCommand({ id, ...setting }) {
    if (!this.#results.has(id)) this.#results.set(id, this.#applySetting(setting));
    if (this.#results.size > MAX_RESULT_COUNT) {
      const [oldestId] = this.#results.keys();
      this.#results.delete(oldestId);
    }
    const result = await this.#results.get(id);
    if (result) this.#options.connection.sendMessage('commandResult', { id, ...result });
  }

  /** Resolves with null when the device is silent: it may still confirm, so the server times out. */
  async #applySetting(setting) {
    const { driver, clock, logger } = this.#options;
    const { localId } = setting;
    try {
      const confirmingReadings = await driver.applySetting(setting);
      // A later report from the same TCP read must not be replaced by the confirming one.
      const readings = driver.getReadings(localId) ?? confirmingReadings;
      return { status: 'acked', state: { ...readings, localId, ts: new Date(clock.getNowMs()) } };
    } catch (error) {
      const reason = error.reason ?? error.message;
      logger.warn({ ...setting, reason }, 'Command was not confirmed');
      return reason === 'unconfirmed' ? null : { status: 'failed', reason: error.reason };
    }
  }
}
