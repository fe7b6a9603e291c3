import {
  createEmulatedSetpointWrite,
  findHeatPumpOption,
  findHvacMode,
  findRegulatingMode,
  isEmulatedMode,
  isHeatPumpCooling,
  readHvacMode,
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
  // A separate control that has never reported could not be restored.
  if (appliance.channels.preset.isScheduleControl && !preset) return [];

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
  const hvacMode = readHvacMode(appliance, state.values);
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

/** The hvac mode that stands for `mode` or, where none does, one that starts the device. */
function listHvacModeWrites(appliance, values, mode) {
  const hvacMode = findHvacMode(appliance, mode);
  if (hvacMode) return [{ channel: 'mode', value: hvacMode }];
  return readHvacMode(appliance, values) === 'off' ? listRegulatingWrites(appliance) : [];
}

function listHvacWrites(appliance, state, mode) {
  const modeWrites = listHvacModeWrites(appliance, state.values, mode);
  const presetWrites = listPresetExitWrites(appliance, state.values, mode);
  return [
    ...(findHeatPumpOption(appliance, mode) ? [createHeatPumpWrite(appliance, mode)] : []),
    // On some valves any preset ends the schedule.
    ...(mode === 'auto' ? [...presetWrites, ...modeWrites] : [...modeWrites, ...presetWrites]),
    ...listStoredSetpointWrites(appliance, state, mode),
  ];
}

/** The switch has no effect on a device that is off or cooling. */
function listBoostSwitchWrites(appliance, { values }) {
  const isHeatingStopped = ['off', 'cool'].includes(readHvacMode(appliance, values));
  return [
    ...(isHeatingStopped ? listRegulatingWrites(appliance) : []),
    { channel: 'boost', value: true },
  ];
}

function listRunningWrites(appliance, state, mode) {
  if (findPreset(appliance.presets, mode)) return listPresetWrites(appliance, state, mode);
  if (isEmulatedMode(appliance, mode)) return listEmulatedWrites(appliance, state, mode);
  const isBoostSwitch = mode === 'boost' && !findHvacMode(appliance, mode);
  return isBoostSwitch
    ? listBoostSwitchWrites(appliance, state)
    : listHvacWrites(appliance, state, mode);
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
function isHeatingBlocked(appliance, values) {
  const { channels } = appliance;
  if (channels.mode.options.length > 0) return false;
  const hvacMode = readHvacMode(appliance, values);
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
