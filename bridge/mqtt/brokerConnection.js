import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@inglenook/domain/durations';
import mqtt from 'mqtt';

const KEEPALIVE_SECONDS = 30;

/**
 * The MQTT client, which reconnects by itself. Emits `connect`, `close` (with the last error, also
 * after each failed attempt) and `message` with `{ topic, payload, isRetained }`.
 */
export class BrokerConnection extends EventEmitter {
  #client;
  #logger;
  #lastError = null;

  constructor({ mqttUrl, logger }) {
    super();
    this.#logger = logger;
    this.#client = mqtt.connect(mqttUrl, {
      clientId: `inglenook-${randomBytes(6).toString('hex')}`,
      keepalive: KEEPALIVE_SECONDS,
      connectTimeout: 10 * SECOND_MS,
      reconnectOnConnackError: true,
      resubscribe: false,
      // A command queued during an outage would reach the device long after it was reported failed.
      queueQoSZero: false,
    });
    this.#client.on('connect', () => this.#handleConnect());
    this.#client.on('error', (error) => this.#handleError(error));
    this.#client.on('close', () => this.emit('close', this.#lastError));
    this.#client.on('message', (topic, payload, { retain }) => {
      this.emit('message', { topic, payload: payload.toString(), isRetained: retain });
    });
  }

  get isConnected() {
    return this.#client.connected;
  }

  /** At QoS 1, Mosquitto silently drops all but about 1,000 of the retained messages. */
  subscribeTopics(topics) {
    if (!this.isConnected || topics.length === 0) return;
    this.#client.subscribe(topics, { qos: 0 }, (error) => {
      if (error && this.isConnected) {
        this.#logger.warn({ topics, reason: error.message }, 'The broker refused a subscription');
      }
    });
  }

  /** A broker queues the retained messages of a subscription before it reads the unsubscription. */
  fetchRetainedMessages(filters) {
    if (!this.isConnected) return;
    this.#client.subscribe(filters, { qos: 0 }, () => {
      for (const filter of filters) this.unsubscribeTopic(filter);
    });
  }

  unsubscribeTopic(topic) {
    if (this.isConnected) this.#client.unsubscribe(topic);
  }

  /** Never retained: a device would run a retained command again at each of its restarts. */
  publishMessage({ topic, payload }) {
    this.#client.publish(topic, payload, { qos: 0, retain: false });
  }

  /** Makes publishers send their configs again. Home Assistant may share this topic. */
  requestConfigs(discoveryPrefix) {
    this.publishMessage({ topic: `${discoveryPrefix}/status`, payload: 'online' });
  }

  async closeConnection() {
    this.removeAllListeners();
    await this.#client.endAsync(true);
  }

  #handleConnect() {
    this.#lastError = null;
    this.#logger.info('Connected to the MQTT broker');
    this.emit('connect');
  }

  #handleError(error) {
    const reason = error.message || error.code;
    if (!this.#lastError) this.#logger.warn({ reason }, 'The MQTT connection failed');
    this.#lastError = new Error(`The MQTT connection failed: ${reason}`);
  }
}
