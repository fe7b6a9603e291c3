import { findControl, isActuator } from '../discovery/entities.js';
import { chooseEnergySensors } from './energySensors.js';
import {
  chooseAirQualitySensors,
  chooseTemperatureSensors,
  createTemperatureSensorChannel,
  listSensorEntities,
} from './sensors.js';

/** A device with one of these sensors, or such a model, is in soil, in water or outdoors. */
const NON_ROOM_CLASSES = ['moisture', 'conductivity', 'ph', 'water', 'wind_speed', 'precipitation'];
const NON_ROOM_MODEL_PATTERN =
  /\b(soil|plant|flower|pool|outdoor|tank|stove|chlorine|water (level|meter|quality)|pressure monitor)\b/i;

const TANK_SENSOR_PATTERN = /(^|_)(dhw|hot_water)(_tank)?_temp(erature)?$/;

/** Only a sensor that is meant for the air also measures humidity. */
function isElectronicsTemperature(entities) {
  if (chooseEnergySensors(entities).length > 0) return true;
  const hasActuator =
    entities.some(isActuator) || Boolean(findControl(entities, 'switch', /^switch$/));
  return hasActuator && listSensorEntities(entities, 'humidity').length === 0;
}

function isOutsideRooms(entities) {
  return entities.some(
    ({ component, config }) =>
      (component === 'sensor' && NON_ROOM_CLASSES.includes(config.device_class)) ||
      NON_ROOM_MODEL_PATTERN.test(config.device?.model ?? ''),
  );
}

function createRoomSensor(entities) {
  const hasRoomTemperature = !isElectronicsTemperature(entities) && !isOutsideRooms(entities);
  const [sensor] = [
    ...chooseAirQualitySensors(entities),
    ...(hasRoomTemperature ? chooseTemperatureSensors(entities) : []),
  ];
  if (!sensor) return null;
  return { localId: sensor.entity.groupId, entity: sensor.entity, kind: 'interface', channels: {} };
}

/** The unit decides, because such a sensor often has no device class. */
function isTankSensor({ component, objectId, config }) {
  const isThermometer = component === 'sensor' && ['°C', '°F'].includes(config.unit_of_measurement);
  return isThermometer && Boolean(config.state_topic) && TANK_SENSOR_PATTERN.test(objectId);
}

function createTankSensor(entities) {
  const entity = entities.find(isTankSensor);
  if (!entity) return null;
  const channels = { sensorTempC: createTemperatureSensorChannel(entity) };
  return { entity, kind: 'waterHeater', channels };
}

/**
 * @param {import('../discovery/entities.js').Entity[]} entities Of a physical device that has no
 *   comfort control.
 * @returns {import('./appliances.js').Appliance[]} At most one for its room and one for its tank.
 */
export function buildStandaloneSensors(entities) {
  return [createRoomSensor(entities), createTankSensor(entities)].filter(Boolean);
}
