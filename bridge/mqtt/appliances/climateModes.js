import { DEFAULT_SETPOINTS_C } from '@inglenook/domain/setpoints';
import { findOption, findOptionMode } from '../channels.js';
import { findPreset, getPresetMode, isPermanentPreset } from './climatePresets.js';
import { getTemperatureMedium } from './description.js';
import {
  convertToDeviceSetpoint,
  createSetpointWrite,
  getOwnSetpointRange,
} from './temperatures.js';
import { areWritesReported } from './writes.js';

/** EMS-ESP translates the options of a heat pump's mode, so only their indexes are known. */
const HEAT_PUMP_MODES_BY_INDEX = ['heat', 'cool', 'auto', 'cool'];

/** @returns {string|null} The mode that the reported hvac mode stands for on this model. */
export function readHvacMode({ hvacNames }, values) {
  return findOptionMode(hvacNames, values.mode);
}

/** @returns {string|undefined} The hvac mode that stands for `mode`, in the device's spelling. */
export function findHvacMode({ channels, hvacNames }, mode) {
  return findOption(channels.mode.options, hvacNames[mode] ?? []);
}

export function findHeatPumpOption({ channels }, mode) {
  return channels.heatPumpMode?.options[HEAT_PUMP_MODES_BY_INDEX.indexOf(mode)];
}

export function isHeatPumpCooling({ channels }, values) {
  const optionIndex = channels.heatPumpMode?.options.indexOf(values.heatPumpMode);
  return HEAT_PUMP_MODES_BY_INDEX[optionIndex] === 'cool';
}

/** @returns {string|undefined} The hvac mode in which the device heats up to its setpoint. */
export function findRegulatingMode(appliance) {
  return findHvacMode(appliance, 'heat') ?? findHvacMode(appliance, 'auto');
}

/** A minimum setpoint above the default of eco would keep a room at comfort temperature. */
function canReachFrostSetpoint(appliance) {
  const { minC } = getOwnSetpointRange(appliance);
  return minC <= DEFAULT_SETPOINTS_C.eco || getTemperatureMedium(appliance) === 'water';
}

/** True when the bridge provides `mode` as the regulating mode with a setpoint that it stores. */
export function isEmulatedMode(appliance, mode) {
  if (!(mode in DEFAULT_SETPOINTS_C) || findPreset(appliance.presets, mode)) return false;
  if (appliance.kind === 'waterHeater' || !getOwnSetpointRange(appliance)) return false;
  if (mode === 'frostProtection' && !canReachFrostSetpoint(appliance)) return false;
  const hvacModes = appliance.entity.config.modes ?? [];
  // On a device that can cool, `auto` would cool the room down to the frost setpoint.
  const heatingNames = findOption(hvacModes, ['cool']) ? ['heat'] : ['heat', 'auto'];
  return hvacModes.length === 0 || Boolean(findOption(hvacModes, heatingNames));
}

/** @returns {import('./writes.js').Write} The setpoint of an emulated mode. */
export function createEmulatedSetpointWrite(appliance, { values, memory }, mode) {
  const defaultSetpoint = convertToDeviceSetpoint(appliance, values, DEFAULT_SETPOINTS_C[mode]);
  return createSetpointWrite(appliance, values, memory.setpoints[mode] ?? defaultSetpoint);
}

export function canSetMode(appliance, mode) {
  const switchChannel = { off: appliance.channels.power, boost: appliance.channels.boost }[mode];
  return Boolean(
    findPreset(appliance.presets, mode) ||
    isEmulatedMode(appliance, mode) ||
    findHvacMode(appliance, mode) ||
    findHeatPumpOption(appliance, mode) ||
    switchChannel,
  );
}

/** True while the device holds the setpoint of the emulated mode that the bridge last set. */
function isStoredModeActive(appliance, state) {
  const { values, memory } = state;
  if (!isEmulatedMode(appliance, memory.mode)) return false;
  const regulatingMode = findRegulatingMode(appliance);
  if (regulatingMode && values.mode !== regulatingMode) return false;
  return areWritesReported([createEmulatedSetpointWrite(appliance, state, memory.mode)], values);
}

/**
 * An absence restores the mode that was read before it, so a running device always reads as a mode
 * that can be set: `dry` and `fan_only` as cool, a thermostat without hvac modes as comfort.
 */
function readRunningMode(appliance, values) {
  const { channels, modes } = appliance;
  const hasReported = channels.mode.stateTopic ? values.mode : values.setpoint;
  if (!hasReported) return null;

  const hvacMode = readHvacMode(appliance, values);
  const candidates = hvacMode ? [hvacMode] : ['cool', 'heat'];
  if (hvacMode !== 'cool') candidates.push('comfort');
  return candidates.find((mode) => modes.includes(mode)) ?? hvacMode;
}

/**
 * @returns {string|null} The first that applies of: off, boost, the preset's mode, the emulated mode
 *   whose setpoint the device still holds, and the hvac mode.
 */
export function readMode(appliance, state) {
  const { values, memory } = state;
  const hvacMode = readHvacMode(appliance, values);
  if (hvacMode === 'off' || values.power === false) return 'off';
  if (hvacMode === 'boost' || values.boost) return 'boost';
  if (isHeatPumpCooling(appliance, values)) {
    return hvacMode === 'auto' && memory.mode === 'auto' ? 'auto' : 'cool';
  }

  const storedMode = isStoredModeActive(appliance, state) ? memory.mode : null;
  const presetMode = getPresetMode(values.preset);
  // Read as auto, a cooling unit would count as heating in an absence or a schedule.
  if (appliance.channels.preset.isScheduleControl && hvacMode === 'cool') {
    return presetMode === 'auto' && memory.mode === 'auto' ? 'auto' : 'cool';
  }
  if (isPermanentPreset(appliance.presets, values.preset)) {
    // The preset could not be left, so the mode that the bridge set takes precedence over it.
    if (storedMode === 'frostProtection') return storedMode;
    if (presetMode === 'comfort' && hvacMode && hvacMode === memory.mode) return hvacMode;
  }
  return presetMode ?? storedMode ?? readRunningMode(appliance, values);
}
