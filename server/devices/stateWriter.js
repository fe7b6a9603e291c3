import { runTransaction } from '../database/transaction.js';
import { publishEvents } from '../realtime/events.js';
import { buildStateReport, saveStateReports } from './stateService.js';

const WRITE_INTERVAL_MS = 25;
const MAX_BATCH_SIZE = 5000;
const MAX_UNWRITTEN_COUNT_PER_BRIDGE = 1000;

/** Collects the device states of all bridges and writes them in batches, one batch at a time. */
export class StateWriter {
  #context;
  #entries = [];
  #timer = null;
  #lastWrite = Promise.resolve();
  #isWriteQueued = false;

  constructor(context) {
    this.#context = context;
  }

  /**
   * Resolves at once while there is capacity, and otherwise after the write, which slows down the
   * bridge that sends too much.
   */
  async queueState(connection, payload) {
    const report = buildStateReport(connection.bridgeId, payload, this.#context.clock.getNow());
    this.#entries.push({ connection, report });
    connection.unwrittenStateCount += 1;
    this.#timer ??= setTimeout(() => this.#queueWrite(), WRITE_INTERVAL_MS);

    const isFull =
      this.#entries.length >= MAX_BATCH_SIZE ||
      connection.unwrittenStateCount >= MAX_UNWRITTEN_COUNT_PER_BRIDGE;
    if (isFull) await this.#queueWrite();
  }

  /** Resolves when every state that `connection` has queued is written. */
  async flushStates(connection) {
    if (connection.unwrittenStateCount > 0) await this.#queueWrite();
  }

  #queueWrite() {
    if (!this.#isWriteQueued) {
      this.#isWriteQueued = true;
      this.#lastWrite = this.#lastWrite.then(() => this.#writeBatch(this.#takeEntries()));
    }
    return this.#lastWrite;
  }

  #takeEntries() {
    clearTimeout(this.#timer);
    this.#timer = null;
    this.#isWriteQueued = false;
    return this.#entries.splice(0);
  }

  async #writeBatch(entries) {
    if (entries.length === 0) return;
    const reports = entries.map((entry) => entry.report);
    try {
      await runTransaction(this.#context.pool, async (transaction) => {
        await publishEvents(transaction, await saveStateReports(transaction, reports));
      });
    } catch (error) {
      this.#context.logger.error({ err: error }, 'writing device states failed');
      for (const { connection } of entries) connection.closeAfterFailure();
    }
    for (const { connection } of entries) connection.unwrittenStateCount -= 1;
  }
}
