import { findOption } from '../channels.js';

const KIND_PATTERNS = [
  ['towelWarmer', /towel/i],
  ['radiator', /pilot[ _-]?wire|radiator|trv|valve/i],
  ['heatPump', /heat[ _-]?pump/i],
];

const ROOM_HEATER_PATTERN = /(?<!water[ -])\bheater|heating[ _-]panel|convector/i;

/** `air_to_water` is not hot water: `water` counts only as the whole ID. */
export function isHotWaterEntity({ component, objectId, config }) {
  const entityIds = [objectId, config.default_entity_id ?? ''];
  return (
    component === 'water_heater' ||
    entityIds.some((entityId) => /dhw|hot_water|^(climate[._])?water$/i.test(entityId))
  );
}

/** @returns {string} Every name that the publisher gave the entity and its device. */
function getDescription({ objectId, config: { name, device } }) {
  return [objectId, name, device?.name, device?.model, device?.model_id].join(' ');
}

/** The fan of a central heating system has no speeds: it runs on demand or all the time. */
function hasAirConditionerFan({ fan_modes: fanModes }, fanSpeeds) {
  if (fanSpeeds) return true;
  return fanModes?.length > 0 && !findOption(fanModes, ['on', 'auto_low']);
}

/**
 * Discovery does not announce a kind, so it is guessed from names, and the user can correct it.
 *
 * @param {import('../discovery/entities.js').Entity} entity A `climate`, or a pilot-wire `select`.
 * @param {import('./fanSpeeds.js').FanSpeeds} [fanSpeeds]
 * @returns {string} One of DEVICE_KINDS.
 */
export function guessKind(entity, fanSpeeds) {
  if (isHotWaterEntity(entity)) return 'waterHeater';

  const description = getDescription(entity);
  const [namedKind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(description)) ?? [];
  if (namedKind) return namedKind;

  const { component, config } = entity;
  if (config.modes?.includes('cool') && hasAirConditionerFan(config, fanSpeeds)) return 'airCon';
  return component === 'select' || ROOM_HEATER_PATTERN.test(description) ? 'radiator' : 'interface';
}
