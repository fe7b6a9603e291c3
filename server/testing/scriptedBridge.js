import { randomUUID } from 'node:crypto';
import { parseCommandValue } from '@inglenook/domain/commands';
import { createBridgeEvent, publishEvents } from '../realtime/events.js';
import { ApiClient, requireSuccess } from './apiClient.js';
import { buildDevice } from './testDevices.js';
import { TestSocket } from './testSocket.js';
import { waitUntil } from './waitUntil.js';

/**
 * Speaks the bridge protocol for devices that it holds in memory. Each `send…` method that returns
 * a promise resolves when the server has handled the message.
 */
export class ScriptedBridge {
  /** Set to false to leave commands unanswered. */
  isAcknowledging = true;
  /** Planned settings to report as applied in the next hello. */
  appliedSettings = [];
  connection = new TestSocket();

  /**
   * @param {import('./testServer.js').TestServer} server
   * @param {object} options `bridgeId` and `token`, and the options of `connectBridge`.
   */
  constructor(server, options) {
    const {
      bridgeId,
      token,
      devices = [{}],
      firmwareVersion = '1.0.0',
      uptimeSeconds = 60,
    } = options;
    Object.assign(this, { server, bridgeId, token, firmwareVersion, uptimeSeconds });
    this.devices = devices.map(buildDevice);
  }

  /** Says hello with `firmwareVersion`, and answers the `syncRequest` if one follows. */
  async connect() {
    await this.connection.openSocket(`${this.server.url}/bridge`, this.token);
    this.connection.socket.on('message', (data) => this.#handleMessage(JSON.parse(data)));
    const { firmwareVersion, uptimeSeconds, appliedSettings } = this;
    await this.sendMessage('hello', { firmwareVersion, uptimeSeconds, appliedSettings });
    await this.connection.flushMessages();
  }

  async disconnect() {
    await this.connection.closeSocket();
    await waitUntil(async () => {
      const { rowCount } = await this.server.pool.query(
        'SELECT FROM bridge_registrations WHERE id = $1 AND is_connected',
        [this.bridgeId],
      );
      return rowCount === 0;
    }, 'the server to record the disconnection');
  }

  sendMessage(type, payload) {
    this.connection.sendMessage(type, payload);
    return this.connection.flushMessages();
  }

  /** @param {object[]} [devices] The new list, as arguments of `buildDevice`. */
  sendDevices(devices = this.devices) {
    this.devices = devices.map(buildDevice);
    this.#announceDevices();
    return this.connection.flushMessages();
  }

  /** Changes some of a device's readings, and reports all of them. */
  sendState(localId, readings, ts) {
    Object.assign(this.getDevice(localId).readings, readings);
    return this.sendMessage('deviceState', this.#buildState(localId, ts));
  }

  /** Applies and acknowledges a `command` payload that was left unanswered. */
  sendAcknowledgement(command) {
    this.#applyCommand(command);
    return this.connection.flushMessages();
  }

  getDevice(localId) {
    return this.devices.find((device) => device.localId === localId);
  }

  listPayloads(type) {
    return this.connection.listPayloads(type);
  }

  waitForMessage(type, expectedFields) {
    return this.connection.waitForMessage(type, expectedFields);
  }

  /** Resolves when every event committed so far has arrived and the answers are handled. */
  async flushEvents() {
    const marker = { id: randomUUID() };
    await publishEvents(this.server.pool, [createBridgeEvent(this.bridgeId, 'marker', marker)]);
    await this.waitForMessage('marker', marker);
    await this.connection.flushMessages();
  }

  #handleMessage({ type, payload }) {
    if (type === 'syncRequest') this.#announceDevices();
    if (type === 'command' && this.isAcknowledging) this.#applyCommand(payload);
  }

  #buildState(localId, ts = this.server.clock.getNow()) {
    return { localId, ts, ...this.getDevice(localId).readings };
  }

  #announceDevices() {
    const devices = this.devices.map(({ readings, ...announcement }) => announcement);
    this.connection.sendMessage('devices', { devices });
    for (const { localId } of devices) {
      this.connection.sendMessage('deviceState', this.#buildState(localId));
    }
  }

  #applyCommand({ id, localId, field, value }) {
    const device = this.getDevice(localId);
    if (!device?.online) {
      this.connection.sendMessage('commandResult', {
        id,
        status: 'failed',
        reason: 'deviceOffline',
      });
      return;
    }
    device.readings[field] = parseCommandValue(field, value);
    const state = this.#buildState(localId);
    this.connection.sendMessage('commandResult', { id, status: 'acked', state });
  }
}

/**
 * @param {import('./testServer.js').TestServer} server
 * @param {object} [options]
 * @param {object[]} [options.devices] Arguments of `buildDevice`. Default: one radiator.
 * @param {string} [options.firmwareVersion]
 * @param {number} [options.uptimeSeconds]
 * @returns {Promise<ScriptedBridge>} Registered and connected, but not paired.
 */
export async function connectBridge(server, options) {
  const identity = await requireSuccess(new ApiClient(server.url).post('/bridge/register'));
  const bridge = new ScriptedBridge(server, { ...identity, ...options });
  await bridge.connect();
  return bridge;
}
