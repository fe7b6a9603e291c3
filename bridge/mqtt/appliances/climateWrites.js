import { findOptionMode } from '../channels.js';
import {
  createEmulatedSetpointWrite,
  findHeatPumpOption,
  findHvacMode,
  findRegulatingMode,
  isEmulatedMode,
  isHeatPumpCooling,
} from './climateModes.js';
import {
  findManualPreset,
  findNeutralPreset,
  findPreset,
  getPresetMode,
  isPermanentPreset,
} from './climatePresets.js';
import { listFrostExitWrites } from './climateRestore.js';
import { createSetpointWrite, getSetpointChannelName } from './temperatures.js';
import { areWritesReported, listChannelWrites, listSwitchWrites } from './writes.js';

function listRegulatingWrites(appliance) {
  const value = findRegulatingMode(appliance);
  return value ? [{ channel: 'mode', value }] : [];
}

function createHeatPumpWrite(appliance, mode) {
  return { channel: 'heatPumpMode', value: findHeatPumpOption(appliance, mode) };
}

/** Leaves the preset that would override `mode`. */
function listPresetExitWrites(appliance, { preset }, mode) {
  const manualPreset = findManualPreset(appliance.presets);
  if (manualPreset && mode !== 'auto') return [{ channel: 'preset', value: manualPreset }];
  if (!getPresetMode(preset) || !appliance.channels.preset.commandTopic) return [];
  if (mode === 'frostProtection' && isPermanentPreset(appliance.presets, preset)) return [];

  const value = findNeutralPreset(appliance.presets, mode);
  return [{ channel: 'preset', value, replacedValue: preset }];
}

/** The hvac mode is left alone when the preset can take effect in it. */
function listPresetWrites(appliance, state, mode) {
  const compatibleModes = mode === 'frostProtection' ? ['heat', 'auto'] : ['heat', 'auto', 'cool'];
  const hvacMode = findOptionMode(appliance.hvacNames, state.values.mode);
  const isCompatible = state.mode === mode || compatibleModes.includes(hvacMode);
  return [
    ...(isCompatible ? [] : listRegulatingWrites(appliance)),
    { channel: 'preset', value: findPreset(appliance.presets, mode) },
  ];
}

/** The setpoint comes last, because a new hvac mode or preset may load a setpoint of its own. */
function listEmulatedWrites(appliance, state, mode) {
  const isCooling = isHeatPumpCooling(appliance, state.values);
  return [
    ...(isCooling ? [createHeatPumpWrite(appliance, 'heat')] : []),
    ...listRegulatingWrites(appliance),
    ...listPresetExitWrites(appliance, state.values, mode),
    createEmulatedSetpointWrite(appliance, state, mode),
  ];
}

/** A setpoint is not sent to a device that follows its schedule, which it would suspend. */
function listStoredSetpointWrites(appliance, { values, memory }, mode) {
  const hvacMode = findHvacMode(appliance, mode);
  const isScheduled = /^auto$/i.test(hvacMode) && findRegulatingMode(appliance) !== hvacMode;
  const setpoint = memory.setpoints[mode];
  if (setpoint === undefined || isScheduled) return [];
  return [
    createSetpointWrite(appliance, values, setpoint, getSetpointChannelName(appliance, mode)),
  ];
}

function listHvacWrites(appliance, state, mode) {
  const hvacMode = findHvacMode(appliance, mode);
  const isOff = findOptionMode(appliance.hvacNames, state.values.mode) === 'off';
  const startWrites = isOff ? listRegulatingWrites(appliance) : [];
  if (mode === 'boost' && !hvacMode) return [...startWrites, { channel: 'boost', value: true }];
  return [
    ...(findHeatPumpOption(appliance, mode) ? [createHeatPumpWrite(appliance, mode)] : []),
    ...(hvacMode ? [{ channel: 'mode', value: hvacMode }] : startWrites),
    ...listPresetExitWrites(appliance, state.values, mode),
    ...listStoredSetpointWrites(appliance, state, mode),
  ];
}

function listRunningWrites(appliance, state, mode) {
  if (findPreset(appliance.presets, mode)) return listPresetWrites(appliance, state, mode);
  if (isEmulatedMode(appliance, mode)) return listEmulatedWrites(appliance, state, mode);
  return listHvacWrites(appliance, state, mode);
}

/** A device that is off already gets the write that it reports, so that nothing else changes. */
function createOffWrite(appliance, values) {
  const offValues = {
    preset: findPreset(appliance.presets, 'off'),
    mode: findHvacMode(appliance, 'off'),
    power: false,
  };
  const writes = listChannelWrites(appliance, offValues, ['preset', 'mode', 'power']);
  return writes.find((write) => areWritesReported([write], values)) ?? writes[0];
}

/** True when the device is off or cooling, and has no command that would make it heat. */
function isHeatingBlocked({ channels, hvacNames }, values) {
  if (channels.mode.options.length > 0) return false;
  const hvacMode = findOptionMode(hvacNames, values.mode);
  return hvacMode === 'cool' || (hvacMode === 'off' && !channels.power);
}

/** @returns {import('./writes.js').Write[]} Empty when the device cannot enter `mode` now. */
export function listModeWrites(appliance, state, mode) {
  const { values } = state;
  if (mode === 'off') {
    return [
      ...listSwitchWrites(values, 'boost', false),
      ...listFrostExitWrites(appliance, state),
      createOffWrite(appliance, values),
    ];
  }
  if (isEmulatedMode(appliance, mode) && isHeatingBlocked(appliance, values)) return [];

  const writes = [
    ...listSwitchWrites(values, 'power', true),
    ...(mode === 'boost' ? [] : listSwitchWrites(values, 'boost', false)),
    ...listRunningWrites(appliance, state, mode),
  ];
  if (mode === 'frostProtection') {
    // A heater that is off also gets the frost setting first, so it never starts at its old one.
    return state.mode === 'off' && writes.length > 1 ? [writes.at(-1), ...writes] : writes;
  }
  const hasSetpoint = writes.some(({ channel }) => channel === 'setpoint');
  return hasSetpoint ? writes : [...listFrostExitWrites(appliance, state), ...writes];
}
