import { EventEmitter } from 'node:events';
import { commitReportedChanges, markSnapshotStale } from './appliances/modeMemory.js';
import { computeReadings } from './appliances/readings.js';
import { isAvailable } from './availability.js';
import { readChannel } from './channels.js';
import { ExpiryTimers } from './expiryTimers.js';

/**
 * An appliance with what it has reported. Emits `onlineChange`, and `report` with
 * `{ values, isLive }`: the new values by channel name, and whether the device has just sent them.
 */
export class LiveDevice extends EventEmitter {
  /** @type {import('./appliances/appliances.js').Appliance} */
  appliance;
  isOnline = false;
  /** True once its config has been withdrawn. */
  isRemoved = false;

  #memoryStore;
  #logger;
  #values = {};
  #latestAvailability;
  #hasLiveState = false;
  /** The mode of the last unretained state since the device came online. */
  #lastLiveMode = null;
  #expiryTimers = new ExpiryTimers((name) => this.#expireValue(name));
  #hasLoggedTemplateError = false;

  constructor(appliance, { memoryStore, logger }) {
    super();
    // Each unconfirmed command listens for reports until its timeout.
    this.setMaxListeners(Infinity);
    this.#memoryStore = memoryStore;
    this.#logger = logger;
    this.appliance = appliance;
    this.#updateOnline();
  }

  /** @returns {import('./appliances/appliances.js').ApplianceState} */
  getState() {
    return { values: this.#values, memory: this.#memoryStore.getMemory(this.appliance.localId) };
  }

  /** @returns {object|null} Every DeviceState field, or null before the first report. */
  getReadings() {
    const hasReported = this.#listStateChannelNames().some((name) => name in this.#values);
    return hasReported ? computeReadings(this.appliance, this.getState()) : null;
  }

  listTopics() {
    const channels = this.isRemoved ? [] : Object.values(this.appliance.channels);
    return [...new Set(channels.map(({ stateTopic }) => stateTopic).filter(Boolean))];
  }

  /** Keeps each value that the new config still reads from the same topic. */
  replaceAppliance(appliance) {
    const isUnchanged = ([name]) =>
      appliance.channels[name]?.stateTopic === this.appliance.channels[name]?.stateTopic &&
      appliance.channels[name]?.stateTemplate === this.appliance.channels[name]?.stateTemplate;
    this.#values = Object.fromEntries(Object.entries(this.#values).filter(isUnchanged));
    this.appliance = appliance;
    this.isRemoved = false;
    this.#updateOnline();
  }

  markRemoved() {
    this.isRemoved = true;
    this.#updateOnline();
  }

  /**
   * @param {object} message
   * @param {string} message.topic
   * @param {object} message.variables From `createStateVariables`.
   * @param {boolean} message.isRetained
   * @param {boolean} [message.isReplayed] An earlier message, which only fills in missing values.
   */
  receiveMessage({ topic, variables, isRetained, isReplayed }) {
    const stateValues = {};
    for (const [name, channel] of Object.entries(this.appliance.channels)) {
      if (channel.stateTopic !== topic || (isReplayed && name in this.#values)) continue;
      const value = this.#readValue(channel, variables);
      if (value === undefined) continue;

      this.#values[name] = value;
      if (channel.isAvailability) this.#latestAvailability = value;
      else stateValues[name] = value;
      this.#expiryTimers.restartTimer(name, channel.expiryMs);
    }
    const hasState = Object.keys(stateValues).length > 0;
    this.#hasLiveState ||= hasState && !isRetained;
    this.#updateOnline();
    if (hasState) this.#reportValues({ values: stateValues, isLive: !isRetained });
  }

  /** For a command whose values the device holds already, so that no report may follow it. */
  confirmHeldValues() {
    this.#reportValues({ values: {}, isLive: false });
  }

  stopTimers() {
    this.#expiryTimers.stopTimers();
  }

  /** Commits the pending changes that the current values confirm, then emits `report`. */
  #reportValues({ values, isLive }) {
    this.#updateMemory((memory) => commitReportedChanges(memory, this.#values));
    if (isLive) this.#trackMode();
    this.emit('report', { values, isLive });
  }

  #updateMemory(computeMemory) {
    this.#memoryStore.setMemory(this.appliance.localId, computeMemory(this.getState().memory));
  }

  /** A mode that changes while the device stays online was changed by hand, not by a power cut. */
  #trackMode() {
    const previousMode = this.#lastLiveMode;
    const state = this.getState();
    const { mode: confirmedMode, pendingMode } = state.memory;
    const wasConfirmed = previousMode === confirmedMode && previousMode !== pendingMode?.mode;
    this.#lastLiveMode = this.appliance.modeRules?.readMode(this.appliance, state);
    if (wasConfirmed && previousMode !== this.#lastLiveMode) {
      this.#updateMemory((memory) => markSnapshotStale(memory, previousMode));
    }
  }

  #readValue(channel, variables) {
    try {
      return readChannel(channel, variables);
    } catch (error) {
      const details = { localId: this.appliance.localId, topic: channel.stateTopic };
      if (!this.#hasLoggedTemplateError) {
        this.#logger.warn({ ...details, reason: error.message }, 'A state template failed');
      }
      this.#hasLoggedTemplateError = true;
      return undefined;
    }
  }

  #expireValue(name) {
    this.#values[name] = null;
    this.#updateOnline();
    this.#reportValues({ values: { [name]: null }, isLive: false });
  }

  #listStateChannelNames() {
    const { channels } = this.appliance;
    return Object.keys(channels).filter(
      (name) => channels[name].stateTopic && !channels[name].isAvailability,
    );
  }

  #isAvailable() {
    const { channels, entity } = this.appliance;
    const names = Object.keys(channels).filter((name) => channels[name].isAvailability);
    return isAvailable({
      mode: entity.config.availability_mode,
      reports: names.map((name) => this.#values[name]),
      latestReport: this.#latestAvailability,
      hasLiveState: this.#hasLiveState,
    });
  }

  #updateOnline() {
    const isExpired = this.#expiryTimers.areAllExpired(this.#listStateChannelNames());
    const isOnline = !this.isRemoved && !isExpired && this.#isAvailable();
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.#lastLiveMode = null;
    this.emit('onlineChange');
  }
}
