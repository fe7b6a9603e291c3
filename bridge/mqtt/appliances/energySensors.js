import { getEntityWords } from '../discovery/entities.js';
import { createSensorChannel, listSensorEntities } from './sensors.js';

const WH_PER_UNIT = new Map(Object.entries({ Wh: 1, kWh: 1e3, MWh: 1e6 }));
const WATTS_PER_UNIT = new Map(Object.entries({ W: 1, kW: 1e3 }));
const COUNTER_STATE_CLASSES = ['total_increasing', 'total'];

/** Heat delivered and electricity produced. In EMS-ESP, `nrg` is heat unless `cons` follows. */
const OUTPUT_PATTERN = /produc|generat|export|return|deliver|supplied|output|thermal|nrg(?!cons)/;
const PAST_PERIOD_PATTERN = /yesterday|last|previous/;
const CURRENT_PERIOD_PATTERN = /today|daily|hour|week|month|year/;
const RATING_PATTERN = /max|limit|rated|nominal|connected load/;

function listConsumptionSensors(entities, deviceClass, units) {
  return listSensorEntities(entities, deviceClass)
    .filter(({ config }) => units.has(config.unit_of_measurement))
    .filter((entity) => !OUTPUT_PATTERN.test(getEntityWords(entity)));
}

/** Lower is better: a total, any other lifetime counter, then one that restarts periodically. */
function getCounterRank(entity) {
  if (CURRENT_PERIOD_PATTERN.test(getEntityWords(entity))) return 2;
  return entity.objectId.includes('total') ? 0 : 1;
}

function findEnergyCounter(entities) {
  const [entity] = listConsumptionSensors(entities, 'energy', WH_PER_UNIT)
    .filter(({ config }) => COUNTER_STATE_CLASSES.includes(config.state_class))
    .filter((counter) => !PAST_PERIOD_PATTERN.test(getEntityWords(counter)))
    .sort((a, b) => getCounterRank(a) - getCounterRank(b));
  if (!entity) return null;
  const whPerUnit = WH_PER_UNIT.get(entity.config.unit_of_measurement);
  const channel = createSensorChannel(entity, (energy) => energy / (1000 / whPerUnit));
  return { channelName: 'totalKWh', entity, channel };
}

function findPowerSensor(entities) {
  const entity = listConsumptionSensors(entities, 'power', WATTS_PER_UNIT).find(
    (sensor) => !RATING_PATTERN.test(getEntityWords(sensor)),
  );
  if (!entity) return null;
  const wattsPerUnit = WATTS_PER_UNIT.get(entity.config.unit_of_measurement);
  const channel = createSensorChannel(entity, (power) => power * wattsPerUnit);
  return { channelName: 'powerW', entity, channel };
}

/**
 * Sensors are never added up: most of a device's counters overlap.
 *
 * @returns {import('./sensors.js').Sensor[]} One electricity counter, else one power sensor.
 */
export function chooseEnergySensors(entities) {
  const sensor = findEnergyCounter(entities) ?? findPowerSensor(entities);
  return sensor ? [sensor] : [];
}
