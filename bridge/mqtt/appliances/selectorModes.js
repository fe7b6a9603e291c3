import { MODES } from '@inglenook/domain/devices';
import { findOption, findOptionMode } from '../channels.js';
import { listChannelWrites, listSwitchWrites } from './writes.js';

/** @returns {import('./writes.js').Write|null} Null when the appliance has no such mode. */
function findModeWrite({ channels, optionNames }, mode) {
  const option = findOption(channels.mode?.options ?? [], optionNames[mode] ?? []);
  if (option) return { channel: 'mode', value: option };
  if (mode === 'off' && channels.power) return { channel: 'power', value: false };
  if (mode === 'boost' && channels.boost) return { channel: 'boost', value: true };

  // On an appliance that has only a switch, comfort is normal operation.
  if (mode !== 'comfort' || channels.mode?.options.length > 0) return null;
  if (channels.power) return { channel: 'power', value: true };
  return channels.boost ? { channel: 'boost', value: false } : null;
}

function readMode({ channels, optionNames }, { values }) {
  if (values.power === false) return 'off';
  if (values.boost) return 'boost';
  if (channels.mode) return findOptionMode(optionNames, values.mode);
  return values.power || values.boost === false ? 'comfort' : null;
}

function listModeWrites(appliance, { values }, mode) {
  const write = findModeWrite(appliance, mode);
  if (mode === 'off') return [write];
  const switchWrites = [
    ...listSwitchWrites(values, 'power', true),
    ...listSwitchWrites(values, 'boost', false),
  ];
  return [...switchWrites.filter(({ channel }) => channel !== write.channel), write];
}

function listRestoreWrites(appliance, _state, snapshot) {
  return listChannelWrites(appliance, snapshot.values, ['power', 'mode', 'boost']);
}

/** @type {import('./appliances.js').ModeRules} */
const SELECTOR_MODE_RULES = { readMode, listModeWrites, listRestoreWrites };

/**
 * Completes an appliance on which each mode is one option of its `mode` channel, or one position
 * of its `power` or `boost` switch.
 *
 * @param {object} appliance
 * @param {Record<string, string[]>} optionNames For each mode its options, the preferred first.
 * @returns {import('./appliances.js').Appliance}
 */
export function addSelectorModes(appliance, optionNames) {
  const modes = MODES.filter((mode) => findModeWrite({ ...appliance, optionNames }, mode));
  return { ...appliance, optionNames, modes, modeRules: SELECTOR_MODE_RULES };
}
