import { findOption, findOptionMode } from '../channels.js';

/** `away` and `holiday` are not frost protection: their temperature may be anything. */
const PRESET_NAMES = {
  comfort: ['comfort', 'comfort_-1', 'comfort_-2'],
  eco: ['eco'],
  frostProtection: ['frost_protection', 'antifrost', 'frost'],
  off: ['off', 'standby'],
  auto: [
    'auto',
    'schedule',
    'program',
    'programming',
    'schedule_with_preheat',
    'schedule_with_eco',
  ],
  boost: ['boost', 'on'],
};

const MANUAL_PRESET_NAMES = ['manual', 'hold', 'setpoint', 'permanent_override'];

/** The convention's name for no preset, which a config never lists. */
export const NO_PRESET = 'none';

/** @returns {string|null} The mode that `preset` stands for. */
export function getPresetMode(preset) {
  return findOptionMode(PRESET_NAMES, preset);
}

/** @returns {string|undefined} The one of `presets` that stands for `mode`. */
export function findPreset(presets, mode) {
  return findOption(presets, PRESET_NAMES[mode] ?? []);
}

/** @returns {string|undefined} The one that holds the setpoint against the device's schedule. */
export function findManualPreset(presets) {
  return findOption(presets, MANUAL_PRESET_NAMES);
}

/** @returns {string} The preset that interferes least with `mode`, which has none of its own. */
export function findNeutralPreset(presets, mode) {
  const names = [NO_PRESET, mode, ...MANUAL_PRESET_NAMES, 'heat', 'home', 'comfort'];
  return findOption(presets, names) ?? NO_PRESET;
}

/** True when the device regulates to whichever setpoint it was last sent. */
export function isManualPreset(preset) {
  return Boolean(findOption([preset], [NO_PRESET, ...MANUAL_PRESET_NAMES]));
}

/** A device without a manual preset keeps showing comfort or eco while it holds any setpoint. */
export function isPermanentPreset(presets, preset) {
  return !findManualPreset(presets) && ['comfort', 'eco'].includes(getPresetMode(preset));
}
