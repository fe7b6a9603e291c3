const KIND_PATTERNS = [
  ['towelWarmer', /towel/i],
  ['radiator', /pilot[ _-]?wire|radiator|trv|valve/i],
  ['heatPump', /heat[ _-]?pump/i],
];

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

/**
 * Discovery does not announce a kind, so it is guessed from names, and the user can correct it.
 *
 * @param {import('../discovery/entities.js').Entity} entity A `climate`, or a pilot-wire `select`.
 * @returns {string} One of DEVICE_KINDS.
 */
export function guessKind(entity) {
  if (isHotWaterEntity(entity)) return 'waterHeater';

  const [namedKind] =
    KIND_PATTERNS.find(([, pattern]) => pattern.test(getDescription(entity))) ?? [];
  if (namedKind) return namedKind;
  if (entity.component === 'select') return 'radiator';

  const { modes, fan_modes: fanModes } = entity.config;
  return modes?.includes('cool') && fanModes?.length > 0 ? 'airCon' : 'interface';
}
