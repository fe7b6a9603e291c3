import { buildAppliances } from './appliances/appliances.js';
import { describeAppliance } from './appliances/description.js';
import { isRoomTemperature } from './appliances/sensors.js';
import {
  APPLIANCE_COMPONENTS,
  isActuator,
  parseConfigId,
  parseEntities,
} from './discovery/entities.js';
import { EntityGroups } from './discovery/entityGroups.js';

const ROOM_SENSOR_CLASSES = ['temperature', 'carbon_dioxide', 'pm25', 'aqi'];
const METER_CLASSES = ['energy', 'power'];

function explainUnusedSensor(entity, hasAppliance) {
  const { device_class: deviceClass, state_topic: stateTopic } = entity.config;
  const isMeter = METER_CLASSES.includes(deviceClass);
  if (!deviceClass) return 'sensor without a device_class';
  if (!isMeter && !ROOM_SENSOR_CLASSES.includes(deviceClass)) {
    return `unsupported device_class "${deviceClass}"`;
  }
  if (!stateTopic) return 'sensor without a state_topic';
  if (deviceClass === 'temperature' && !isRoomTemperature(entity)) return 'not a room temperature';
  if (!hasAppliance && !isMeter) return 'belongs to a device that does not measure a room';
  if (!hasAppliance) return 'belongs to a meter or a plug, not to a comfort device';
  return isMeter
    ? "not chosen as the device's one electricity meter"
    : 'the device has a better source for this reading';
}

function explainUnusedEntity(entity, hasAppliance) {
  const { component } = entity;
  if (isActuator(entity)) return `unsupported component "${component}"`;
  if (component === 'sensor') return explainUnusedSensor(entity, hasAppliance);
  if (APPLIANCE_COMPONENTS.includes(component)) {
    return `${component} without a usable topic`;
  }
  return `not a known heating, hot-water or ventilation ${component}`;
}

function inspectGroup(entities) {
  const appliances = buildAppliances(entities);
  const usedEntities = appliances.flatMap(({ entity, companions }) => [entity, ...companions]);
  return {
    devices: appliances.map(describeAppliance),
    skippedEntities: entities
      .filter((entity) => !usedEntities.includes(entity))
      .map((entity) => ({
        id: entity.id,
        reason: explainUnusedEntity(entity, appliances.length > 0),
      })),
  };
}

/**
 * @param {{ topic: string, payload: string }[]} messages The last one of each topic counts.
 * @param {string} discoveryPrefix
 * @returns {{ devices: object[], skippedEntities: { id: string, reason: string }[] }}
 */
export function inspectMessages(messages, discoveryPrefix) {
  const payloadsByTopic = new Map(messages.map(({ topic, payload }) => [topic, payload]));
  const groups = new EntityGroups();
  const unparsedEntities = [];
  for (const [topic, payload] of payloadsByTopic) {
    const configId = parseConfigId(topic, discoveryPrefix);
    if (!configId) continue;
    const { entities, skippedEntities } = parseEntities(configId, payload);
    groups.replaceEntities(configId, entities);
    unparsedEntities.push(...skippedEntities);
  }

  const results = groups.listGroupIds().map((id) => inspectGroup(groups.listEntities(id)));
  return {
    devices: results.flatMap(({ devices }) => devices),
    skippedEntities: [...unparsedEntities, ...results.flatMap((result) => result.skippedEntities)],
  };
}

function listDeviceLines(device) {
  const { setpointRange: range, minFanSpeed, maxFanSpeed } = device;
  const details = {
    id: device.localId,
    model: device.model,
    kind: device.kind,
    capabilities: device.capabilities.join(', ') || 'none',
    modes: device.modes.join(', ') || 'none',
    setpoint: range && `${range.minC} to ${range.maxC} °C, step ${range.stepC}`,
    'fan speed': maxFanSpeed && `${minFanSpeed} to ${maxFanSpeed}`,
    room: device.suggestedRoomName,
  };
  const detailLines = Object.entries(details)
    .filter(([, text]) => text)
    .map(([label, text]) => `  ${label.padEnd(14)}${text}`);
  return [device.name, ...detailLines, ''];
}

/** @returns {string} For a terminal: control characters that a publisher sent are removed. */
export function formatInspection({ devices, skippedEntities }) {
  const lines = [
    ...devices.flatMap(listDeviceLines),
    ...skippedEntities.map(({ id, reason }) => `Skipped ${id}: ${reason}`),
    `Devices: ${devices.length}. Skipped entities: ${skippedEntities.length}.`,
  ];
  return lines.map((line) => line.replaceAll(/\p{Cc}/gu, '')).join('\n');
}
