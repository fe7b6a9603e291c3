import mqtt from 'mqtt';
import { advanceHome, createStep } from './homeModel.js';

export const DISCOVERY_PREFIX = 'homeassistant';

const STEP_INTERVAL_MS = 10_000;
const COMMAND_LATENCY_MS = 500;

/**
 * @typedef {object} DeviceType The `type` of a device definition; see `publishers/`.
 * @property {object} [initialState]
 * @property {Function} simulateStep One of the models in `deviceModels.js`.
 * @property {(device) => object} buildConfigs Discovery configs by `<component>/<object path>`.
 * @property {(device, state) => object} buildStates Payloads by state topic.
 * @property {(device) => object} getCommandHandlers By command topic, functions that take the
 *   payload and the state, and return the state fields that change.
 */

/** Runs a home's model in real time and exposes its devices on an MQTT broker. */
export class DeviceSimulator {
  /** While true, devices drop every command, which is how a real MQTT device fails. */
  isIgnoringCommands = false;

  #home;
  #client;
  #stepTimer;
  #commandsByTopic = new Map();

  /**
   * @param {object} home A definition from `seed/homes.js`.
   * @param {object} state The home's state, from `createHomeState` or an earlier run.
   */
  constructor(home, state) {
    this.#home = home;
    this.state = state;
  }

  async startDevices(mqttUrl) {
    this.#client = await mqtt.connectAsync(mqttUrl);
    this.#client.on('message', (topic, payload) => this.#handleCommand(topic, payload));
    for (const device of this.#home.devices) {
      await this.#subscribeToCommands(device);
      for (const [path, config] of Object.entries(device.type.buildConfigs(device))) {
        this.#publishRetained(`${DISCOVERY_PREFIX}/${path}/config`, config);
      }
    }
    this.#runStep();
    this.#stepTimer = setInterval(() => this.#runStep(), STEP_INTERVAL_MS);
  }

  async stopDevices() {
    clearInterval(this.#stepTimer);
    await this.#client.endAsync();
  }

  async #subscribeToCommands(device) {
    for (const [topic, getChanges] of Object.entries(device.type.getCommandHandlers(device))) {
      this.#commandsByTopic.set(topic, { device, getChanges });
      await this.#client.subscribeAsync(topic);
    }
  }

  #handleCommand(topic, payload) {
    if (this.isIgnoringCommands) return;
    const { device, getChanges } = this.#commandsByTopic.get(topic);
    const deviceState = this.state.devices[device.id];
    Object.assign(deviceState, getChanges(payload.toString(), deviceState));
    setTimeout(() => this.#publishState(device), COMMAND_LATENCY_MS).unref();
  }

  #runStep() {
    const step = createStep(this.#home, { fromMs: this.state.timeMs, toMs: Date.now() });
    this.state = advanceHome(this.#home, this.state, step);
    this.#home.devices.forEach((device) => this.#publishState(device));
  }

  #publishState(device) {
    const payloads = device.type.buildStates(device, this.state.devices[device.id]);
    Object.entries(payloads).forEach(([topic, payload]) => this.#publishRetained(topic, payload));
  }

  #publishRetained(topic, payload) {
    if (!this.#client.connected || this.#client.disconnecting) return;
    const text = typeof payload === 'string' ? payload : JSON.stringify(payload);
    this.#client.publish(topic, text, { retain: true });
  }
}
