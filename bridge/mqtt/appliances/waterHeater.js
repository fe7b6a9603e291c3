import { clampNumber } from '@inglenook/domain/numbers';
import {
  createChoiceChannel,
  createNumberChannel,
  createPowerChannel,
  createSwitchChannel,
  findOption,
  getMainTopics,
  getPrefixedTopics,
} from '../channels.js';
import { findControl } from '../discovery/entities.js';
import { addSelectorModes } from './selectorModes.js';
import { createTemperatureSensorChannel } from './sensors.js';
import { createTemperatureChannels } from './temperatures.js';

const COLD_WATER_C = 10;
const MIN_USABLE_WATER_C = 35;

const OPTION_NAMES = {
  comfort: ['manual', 'electric', 'gas', 'heat_pump', 'performance', 'comfort', 'normal', 'on'],
  eco: ['eco'],
  frostProtection: ['frost_protection', 'antifreeze', 'holiday', 'vacation', 'away', 'absence'],
  off: ['off', 'standby'],
  auto: ['auto', 'schedule', 'program', 'smart'],
  boost: ['high_demand', 'boost'],
};

/**
 * A holiday program reads as frost protection, so that an absence can bring it back. The mode is not
 * offered, because the program's temperature may be anything.
 */
function createTank(entity, channels, companions = []) {
  const tank = addSelectorModes(
    { entity, companions, kind: 'waterHeater', channels },
    OPTION_NAMES,
  );
  return { ...tank, modes: tank.modes.filter((mode) => mode !== 'frostProtection') };
}

/** @returns {import('./appliances.js').Appliance|null} For a `water_heater` entity. */
export function createWaterHeater(entity) {
  const { component, config } = entity;
  if (component !== 'water_heater') return null;

  const mode = createChoiceChannel(getPrefixedTopics(config, 'mode'), config.modes);
  const channels = { ...createTemperatureChannels(config), mode };
  if (config.power_command_topic && !findOption(mode.options, OPTION_NAMES.off)) {
    channels.power = createPowerChannel(config);
  }
  return createTank(entity, channels);
}

/**
 * @returns {import('./appliances.js').Appliance|null} For EMS-ESP's hot water, which is a `number`
 *   for the setpoint, a `sensor` for the temperature and a `switch` each for the circuit and for a
 *   one-time charge.
 */
export function createEmsWaterHeater(entity, groupEntities) {
  const [, circuitId] = /^(.*dhw\d*)_seltemp$/.exec(entity.objectId) ?? [];
  if (entity.component !== 'number' || !circuitId) return null;

  const circuitEntities = groupEntities.filter(({ objectId }) =>
    objectId.startsWith(`${circuitId}_`),
  );
  const sensor = circuitEntities.find(({ objectId }) => /_curtemp2?$/.test(objectId));
  const powerSwitch = findControl(circuitEntities, 'switch', /_activated$/);
  const boostSwitch = findControl(circuitEntities, 'switch', /_onetime$/);
  const channels = { setpoint: createNumberChannel(getMainTopics(entity.config)) };
  if (sensor) channels.sensorTempC = createTemperatureSensorChannel(sensor);
  if (powerSwitch) channels.power = createSwitchChannel(powerSwitch.config);
  if (boostSwitch) channels.boost = createSwitchChannel(boostSwitch.config);
  return createTank(entity, channels, [sensor, powerSwitch, boostSwitch].filter(Boolean));
}

/** @returns {import('./appliances.js').Appliance|null} For the relay of a tank's controller. */
export function createSwitchedWaterHeater(entity) {
  const isMainSwitch = findControl([entity], 'switch', /^switch$/);
  if (!isMainSwitch || !/water heater/i.test(entity.config.device?.model)) return null;
  return createTank(entity, { power: createSwitchChannel(entity.config) });
}

/**
 * No tank announces its level, so it is estimated from how far the water is from its setpoint.
 *
 * @param {{ tempC: number|null, setpointC: number|null }} temperatures
 * @returns {number|null} From 0 to 100.
 */
export function estimateHotWaterPct({ tempC, setpointC }) {
  if (tempC === null || setpointC === null) return null;
  if (tempC < MIN_USABLE_WATER_C) return 0;
  const fullTankC = Math.max(setpointC, MIN_USABLE_WATER_C);
  return Math.round(100 * clampNumber((tempC - COLD_WATER_C) / (fullTankC - COLD_WATER_C), 0, 1));
}
