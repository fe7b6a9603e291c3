import { createSelectChannel, getMainTopics } from '../channels.js';
import { guessKind } from './kinds.js';
import { addSelectorModes } from './selectorModes.js';

/** Selects such as `fallback_order` have the same options, but do not set the current order. */
const SELECT_ID_PATTERN =
  /(^|_)(pilot_wire_mode|fip_setting|manual_mode|pilotwire_set_order|cable_outlet_mode)/;

const OPTION_NAMES = {
  comfort: ['comfort', 'confort', 'comfort_-1', 'comfort_-2', 'confort_-1', 'confort_-2'],
  eco: ['eco', 'energy_saving'],
  frostProtection: [
    'frost_protection',
    'antifrost',
    'frost_off',
    'frost',
    'antifreeze',
    'hors_gel',
  ],
  off: ['off', 'stop', 'standby'],
};

/** Some modules take the order through the `select` and report it through a `sensor`. */
function findOrderSensor({ config }, groupEntities) {
  if (config.state_topic) return undefined;
  return groupEntities.find(
    ({ component, objectId }) => component === 'sensor' && objectId.endsWith('actual_order'),
  );
}

function createOrderChannel(select, sensor) {
  const { stateTopic, stateTemplate } = getMainTopics((sensor ?? select).config);
  return { ...createSelectChannel(select.config), stateTopic, stateTemplate };
}

/** @returns {import('./appliances.js').Appliance|null} For the `select` of a pilot-wire module. */
export function createPilotWire(entity, groupEntities) {
  if (entity.component !== 'select' || !SELECT_ID_PATTERN.test(entity.objectId)) return null;

  const sensor = findOrderSensor(entity, groupEntities);
  const channels = { mode: createOrderChannel(entity, sensor) };
  const companions = sensor ? [sensor] : [];
  const appliance = addSelectorModes(
    { entity, companions, kind: guessKind(entity), channels, isPilotWire: true },
    OPTION_NAMES,
  );
  return appliance.modes.length > 1 ? appliance : null;
}
