import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import { pingDatabase } from '../database/healthQueries.js';
import { createEventDecoder } from './eventCodec.js';
import { listenForEvents } from './eventQueries.js';

const RECONNECT_DELAY_MS = 250;
const PING_INTERVAL_MS = 10_000;

/** Receives the events of all server processes on a database connection of its own. */
export class EventListener {
  #context;
  #handlers;
  #client = null;
  #reconnection = null;
  #isStopped = false;

  /**
   * @param {object} context
   * @param {object} handlers
   * @param {(event: object) => void} handlers.onEvent
   * @param {() => void} handlers.onReconnect Called after an outage, in which events were missed.
   */
  constructor(context, handlers) {
    this.#context = context;
    this.#handlers = handlers;
  }

  async startListening() {
    const client = this.#createClient();
    try {
      await client.connect();
      await listenForEvents(client);
    } catch (error) {
      await client.end();
      throw error;
    }
    // A connection that only receives cannot tell silence from a broken network.
    const pingTimer = setInterval(
      () => pingDatabase(client).catch(() => client.end()),
      PING_INTERVAL_MS,
    );
    client.once('end', () => {
      clearInterval(pingTimer);
      this.#reconnection = this.#reconnectClient();
    });
    this.#client = client;
  }

  async stopListening() {
    this.#isStopped = true;
    await this.#reconnection;
    await this.#client.end();
  }

  #createClient() {
    const { config, pool, logger } = this.#context;
    const client = new pg.Client({
      ...pool.options,
      connectionString: config.databaseUrl,
      application_name: 'inglenook-event-listener',
    });
    const decodeEvents = createEventDecoder();
    client.on('error', (error) => logger.warn({ err: error }, 'event listener disconnected'));
    client.on('notification', ({ payload }) => {
      try {
        for (const event of decodeEvents(payload)) this.#handlers.onEvent(event);
      } catch (error) {
        logger.error({ err: error }, 'event delivery failed');
      }
    });
    return client;
  }

  async #reconnectClient() {
    while (!this.#isStopped) {
      try {
        await this.startListening();
        this.#context.logger.info('event listener reconnected');
        this.#handlers.onReconnect();
        return;
      } catch (error) {
        this.#context.logger.debug({ err: error }, 'event listener failed to reconnect');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }
}
