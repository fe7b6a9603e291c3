import { createSelectChannel } from '../channels.js';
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

/** @returns {import('./appliances.js').Appliance|null} For the `select` of a pilot-wire module. */
export function createPilotWire(entity) {
  if (entity.component !== 'select' || !SELECT_ID_PATTERN.test(entity.objectId)) return null;

  const channels = { mode: createSelectChannel(entity.config) };
  const appliance = addSelectorModes(
    { entity, kind: guessKind(entity), channels, isPilotWire: true },
    OPTION_NAMES,
  );
  return appliance.modes.length > 1 ? appliance : null;
}
