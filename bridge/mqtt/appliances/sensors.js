import { DAY_MS, SECOND_MS } from '@inglenook/domain/durations';
import { convertToCelsius } from '@inglenook/domain/temperatureUnits';
import { createNumberChannel, getMainTopics } from '../channels.js';
import { getEntityWords } from '../discovery/entities.js';
import { isHotWaterEntity } from './kinds.js';
import { roundToHundredths } from './temperatures.js';

/**
 * @typedef {object} Sensor A `sensor` entity that was chosen to feed one channel of an appliance.
 * @property {string} channelName
 * @property {import('../discovery/entities.js').Entity} entity
 * @property {import('../channels.js').Channel} channel
 */

/** Below the longest delay that a timer accepts. */
const MAX_EXPIRY_MS = 20 * DAY_MS;

const AIR_QUALITY_CLASSES = { co2ppm: 'carbon_dioxide', pm25: 'pm25', aqi: 'aqi' };

const NON_ROOM_PATTERNS = [
  /outdoor|outside|\bsoil/,
  // Ducts, pipes and tanks.
  /supply|exhaust|fresh|flue|flow|return|water|cylinder|tank|\bpool(?! (room|house))/,
  // Heat generators.
  /collector|heat ?source|boiler(?! (room|house|cupboard))/,
  // Computed values.
  /dew ?point|humidex|heat index|wind ?chill|apparent|target|set ?point/,
  // Electronics.
  /\b(device|internal|cpu|chip|battery)/,
];

/** @returns {object[]} The readable sensors of `deviceClass`, the plainest (shortest) ID first. */
export function listSensorEntities(entities, deviceClass) {
  return entities
    .filter(({ component, config }) => component === 'sensor' && config.state_topic)
    .filter(({ config }) => config.device_class === deviceClass)
    .sort((a, b) => a.objectId.length - b.objectId.length);
}

/** @returns {import('../channels.js').Channel} */
export function createSensorChannel({ config }, convertUnit) {
  const expiryMs = Math.min((config.expire_after ?? 0) * SECOND_MS, MAX_EXPIRY_MS);
  return { ...createNumberChannel(getMainTopics(config), convertUnit), expiryMs };
}

/** @returns {import('../channels.js').Channel} Its value is in °C. */
export function createTemperatureSensorChannel(entity) {
  if (entity.config.unit_of_measurement !== '°F') return createSensorChannel(entity);
  return createSensorChannel(entity, (tempF) => roundToHundredths(convertToCelsius(tempF)));
}

/** False for the temperature of a circuit board, a duct, a pipe or the outdoors. */
export function isRoomTemperature(entity) {
  return (
    entity.config.entity_category !== 'diagnostic' &&
    !isHotWaterEntity(entity) &&
    !NON_ROOM_PATTERNS.some((pattern) => pattern.test(getEntityWords(entity)))
  );
}

/** @returns {Sensor[]} At most one. */
export function chooseTemperatureSensors(entities) {
  const entity = listSensorEntities(entities, 'temperature').find(isRoomTemperature);
  if (!entity) return [];
  return [{ channelName: 'sensorTempC', entity, channel: createTemperatureSensorChannel(entity) }];
}

/** @returns {Sensor[]} CO₂ and PM2.5, or the device's own index when it measures neither. */
export function chooseAirQualitySensors(entities) {
  const sensors = Object.entries(AIR_QUALITY_CLASSES).flatMap(([channelName, deviceClass]) => {
    const [entity] = listSensorEntities(entities, deviceClass);
    return entity ? [{ channelName, entity, channel: createSensorChannel(entity) }] : [];
  });
  return sensors.length > 1 ? sensors.filter(({ channelName }) => channelName !== 'aqi') : sensors;
}
