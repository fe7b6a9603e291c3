import { buildAppliances } from '../mqtt/appliances/appliances.js';
import { describeAppliance } from '../mqtt/appliances/description.js';
import { EMPTY_MEMORY } from '../mqtt/appliances/modeMemory.js';
import { planSetting } from '../mqtt/appliances/settings.js';
import { createCommandMessage } from '../mqtt/channels.js';
import { parseEntities } from '../mqtt/discovery/entities.js';
import { LiveDevice } from '../mqtt/liveDevice.js';
import { createStateVariables } from '../mqtt/templates.js';
import { createClimateConfig } from './discoveryConfigs.js';
import { silentLogger } from './silentLogger.js';

/** One device of the driver, without a broker or a disk. */
class TestAppliance {
  #memory = EMPTY_MEMORY;
  #lastPlan = null;

  constructor(appliance) {
    const memoryStore = {
      getMemory: () => this.#memory,
      setMemory: (_localId, memory) => (this.#memory = memory),
    };
    this.device = new LiveDevice(appliance, { memoryStore, logger: silentLogger });
    this.description = describeAppliance(appliance);
  }

  get readings() {
    return this.device.getReadings();
  }

  /** Whether the reported state confirms the last setting that was sent. */
  get isSettingConfirmed() {
    return this.#lastPlan.isConfirmed(this.device.getState().values);
  }

  /** @param {Record<string, string|number>} payloadsByTopic */
  reportState(payloadsByTopic) {
    for (const [topic, payload] of Object.entries(payloadsByTopic)) {
      const variables = createStateVariables(String(payload));
      this.device.receiveMessage({ topic, variables, isRetained: false });
    }
  }

  /** @returns {string[]|null} The commands as `<name>=<payload>`; the device ignores them. */
  sendSetting(field, value) {
    const { appliance } = this.device;
    const plan = planSetting(appliance, this.device.getState(), { field, value });
    if (!plan) return null;
    this.#memory = plan.memory;
    this.#lastPlan = plan;
    return plan.writes
      .map((write) => createCommandMessage(appliance.channels[write.channel], write.value))
      .map(({ topic, payload }) => `${topic.replace('/set', '')}=${payload}`);
  }

  /** Like `sendSetting`, but the device reports each command as its new state. */
  applySetting(field, value) {
    const commands = this.sendSetting(field, value);
    for (const [topic, payload] of commands.map((command) => command.split('='))) {
      this.reportState({ [topic]: payload });
    }
    return commands;
  }
}

/** @param {Record<string, object>} configsById The configs of one physical device. */
export function createTestAppliances(configsById) {
  const entities = Object.entries(configsById).flatMap(
    ([configId, config]) => parseEntities(configId, JSON.stringify(config)).entities,
  );
  return buildAppliances(entities).map((appliance) => new TestAppliance(appliance));
}

/** @returns {TestAppliance} The device's first appliance, after it reported `payloadsByTopic`. */
export function createTestAppliance(configsById, payloadsByTopic = {}) {
  const [appliance] = createTestAppliances(configsById);
  appliance.reportState(payloadsByTopic);
  return appliance;
}

export function createThermostat(configOverrides, payloadsByTopic) {
  return createTestAppliance(
    { 'climate/hall': createClimateConfig(configOverrides) },
    payloadsByTopic,
  );
}
