import { createAvailabilityChannels } from '../availability.js';
import { createClimate } from './climate.js';
import { chooseEnergySensors } from './energySensors.js';
import { createPilotWire } from './pilotWire.js';
import { chooseAirQualitySensors, chooseTemperatureSensors } from './sensors.js';
import { buildStandaloneSensors } from './standaloneSensors.js';
import { createEmsVentilation, createFan } from './ventilation.js';
import {
  createEmsWaterHeater,
  createSwitchedWaterHeater,
  createWaterHeater,
} from './waterHeater.js';

/**
 * @typedef {object} Appliance What discovery says about one Inglenook device. It holds no state.
 * @property {string} localId
 * @property {import('../discovery/entities.js').Entity} entity The controlling entity.
 * @property {import('../discovery/entities.js').Entity[]} companions The other entities it uses.
 * @property {string} name
 * @property {string} kind
 * @property {Record<string, import('../channels.js').Channel>} channels
 * @property {string[]} modes The modes that can be set.
 * @property {ModeRules} [modeRules]
 * @property {string[]} [presets] Of a `climate`: those that can be set.
 * @property {Record<string, string[]>} [hvacNames] Of a `climate`: the hvac modes of each mode.
 * @property {Record<string, string[]>} [optionNames] Of a tank or pilot wire: each mode's options.
 * @property {string[]} [programPresets] Of a fan: the presets that are not speeds.
 * @property {string[]} [autoPresets] Of a fan: the programs that read as the mode `auto`.
 * @property {boolean} [isPilotWire]
 * @property {import('./fanSpeeds.js').FanSpeeds} [fanSpeeds]
 */

/**
 * @typedef {object} ApplianceState
 * @property {Record<string, unknown>} values The last report of each channel, in the device's own
 *   spelling and unit. `values.mode` is the raw hvac mode or option, not one of MODES.
 * @property {import('./modeMemory.js').ModeMemory} memory
 * @property {string|null} [mode] While a setting is planned: the one of MODES that both amount to.
 */

/**
 * @typedef {object} ModeRules Pure functions of an Appliance and its ApplianceState.
 * @property {Function} readMode Gives the mode that the device is in, or null.
 * @property {Function} listModeWrites Gives the writes that enter a mode.
 * @property {Function} listRestoreWrites Gives the writes that bring back a snapshot.
 * @property {Function} [isEmulatedMode] Present where the bridge stores a setpoint for each mode.
 */

/** Each returns null for an entity that is not its own. */
const APPLIANCE_FACTORIES = [
  createClimate,
  createWaterHeater,
  createEmsWaterHeater,
  createSwitchedWaterHeater,
  createPilotWire,
  createFan,
  createEmsVentilation,
];

function hasTopic({ channels }) {
  return Object.values(channels).some((channel) => channel.stateTopic || channel.commandTopic);
}

/** An entity that serves another appliance is not also an appliance of its own. */
function buildControlledAppliances(entities) {
  const appliances = entities
    .flatMap((entity) =>
      APPLIANCE_FACTORIES.map((createAppliance) => createAppliance(entity, entities)),
    )
    .filter((appliance) => appliance && hasTopic(appliance));
  const companions = appliances.flatMap((appliance) => appliance.companions ?? []);
  return appliances.filter(({ entity }) => !companions.includes(entity));
}

/** `climate_l2` and `energy_l2` belong to the same endpoint of a device. */
function getEndpoint({ objectId }) {
  return objectId.split('_').at(-1);
}

/** A sensor goes to the appliance of its endpoint, else to the first, so none counts twice. */
function chooseSensors(appliance, appliances, entities) {
  const findOwner = (entity) =>
    appliances.find((candidate) => getEndpoint(candidate.entity) === getEndpoint(entity));
  const ownEntities = entities.filter(
    (entity) => (findOwner(entity) ?? appliances[0]) === appliance,
  );
  const { temperature, sensorTempC } = appliance.channels;
  return [
    ...(temperature?.stateTopic || sensorTempC ? [] : chooseTemperatureSensors(ownEntities)),
    ...chooseAirQualitySensors(ownEntities),
    ...chooseEnergySensors(ownEntities),
  ];
}

/** Zigbee2MQTT names a device after its address until the user renames it. */
function getDeviceName({ name, model_id: modelId }) {
  return modelId && /^0x[0-9a-f]{16}$/.test(name) ? `${modelId} ${name}` : name;
}

function getName({ id, config }, isOnlyAppliance) {
  const deviceName = getDeviceName(config.device ?? {});
  if (!deviceName) return config.name || id.split('/').slice(1).join(' ');
  return isOnlyAppliance || !config.name ? deviceName : `${deviceName} ${config.name}`;
}

function completeAppliance(appliance, appliances, entities) {
  const { entity, companions = [], channels } = appliance;
  const sensors = chooseSensors(appliance, appliances, entities);
  return {
    localId: entity.id,
    modes: [],
    ...appliance,
    name: getName(entity, appliances.length === 1),
    companions: [...companions, ...sensors.map((sensor) => sensor.entity)],
    channels: {
      ...channels,
      ...Object.fromEntries(sensors.map(({ channelName, channel }) => [channelName, channel])),
      ...createAvailabilityChannels(entity.config),
    },
  };
}

/**
 * @param {import('../discovery/entities.js').Entity[]} entities Of one physical device.
 * @returns {Appliance[]} One for each controlling entity, else the device's stand-alone sensors.
 */
export function buildAppliances(entities) {
  const controlledAppliances = buildControlledAppliances(entities);
  const appliances =
    controlledAppliances.length > 0 ? controlledAppliances : buildStandaloneSensors(entities);
  const sensorEntities = entities.filter(({ component }) => component === 'sensor');
  return appliances.map((appliance) => completeAppliance(appliance, appliances, sensorEntities));
}
