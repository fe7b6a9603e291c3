import { createStateVariables } from './templates.js';

const MAX_STATE_BYTES = 64 * 1024;
const FLOOD_WINDOW_MS = 100;
const MAX_MESSAGES_PER_WINDOW = 20;

/**
 * Subscribes to the topics that devices read, and delivers each message to its devices. Past a rate
 * limit, a topic delivers only its latest message, so a flood takes little time from the others.
 */
export class StateRouter {
  #connection;
  /** `{ devices, lastMessage, isSilent }` by topic. `isSilent` concerns this connection. */
  #routes = new Map();
  /** The message count of the current window, by topic. */
  #messageCounts = new Map();
  #windowTimer = null;

  /** @param {import('./brokerConnection.js').BrokerConnection} connection */
  constructor(connection) {
    this.#connection = connection;
  }

  /** For a new connection. */
  subscribeAllTopics() {
    for (const route of this.#routes.values()) route.isSilent = true;
    this.subscribeSilentTopics();
  }

  /** Fetches retained messages. That of a topic which has delivered could undo a newer state. */
  subscribeSilentTopics() {
    for (const [topic, { isSilent }] of this.#routes) {
      if (isSilent) this.#connection.subscribeTopics([topic]);
    }
  }

  /**
   * @param {import('./liveDevice.js').LiveDevice} device New, changed or removed.
   * @param {string[]} previousTopics The topics that it read before the change.
   */
  updateRoutes(device, previousTopics) {
    const topics = device.listTopics();
    this.#connection.subscribeTopics(topics.filter((topic) => !this.#routes.has(topic)));
    for (const topic of topics) this.#addRoute(topic, device);
    for (const topic of previousTopics) {
      if (!topics.includes(topic)) this.#removeRoute(topic, device);
    }
  }

  /** @param {{ topic: string, payload: string, isRetained: boolean }} message */
  routeMessage(message) {
    const route = this.#routes.get(message.topic);
    if (!route || message.payload.length > MAX_STATE_BYTES) return;
    route.lastMessage = message;
    route.isSilent = false;

    const messageCount = (this.#messageCounts.get(message.topic) ?? 0) + 1;
    this.#messageCounts.set(message.topic, messageCount);
    this.#windowTimer ??= setTimeout(() => this.#closeWindow(), FLOOD_WINDOW_MS);
    if (messageCount <= MAX_MESSAGES_PER_WINDOW) this.#deliverMessage(message, route.devices);
  }

  stopRouting() {
    clearTimeout(this.#windowTimer);
    this.#routes.clear();
  }

  /** The broker sends a retained message once, so a later device gets it from here. */
  #addRoute(topic, device) {
    const route = this.#routes.get(topic) ?? {
      devices: new Set(),
      lastMessage: null,
      isSilent: true,
    };
    this.#routes.set(topic, route);
    route.devices.add(device);
    if (route.lastMessage) {
      this.#deliverMessage({ ...route.lastMessage, isRetained: true, isReplayed: true }, [device]);
    }
  }

  #removeRoute(topic, device) {
    const { devices } = this.#routes.get(topic);
    devices.delete(device);
    if (devices.size > 0) return;
    this.#routes.delete(topic);
    this.#messageCounts.delete(topic);
    this.#connection.unsubscribeTopic(topic);
  }

  #deliverMessage({ payload, ...message }, devices) {
    const variables = createStateVariables(payload);
    for (const device of devices) device.receiveMessage({ ...message, variables });
  }

  #closeWindow() {
    for (const [topic, messageCount] of this.#messageCounts) {
      const { lastMessage, devices } = this.#routes.get(topic);
      if (messageCount > MAX_MESSAGES_PER_WINDOW) this.#deliverMessage(lastMessage, devices);
    }
    this.#messageCounts.clear();
    this.#windowTimer = null;
  }
}
