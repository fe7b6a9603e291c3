import { createEmulatedSetpointWrite, findRegulatingMode, isEmulatedMode } from './climateModes.js';
import { findNeutralPreset, getPresetMode, isManualPreset, NO_PRESET } from './climatePresets.js';
import { createSetpointWrite, isSetpointInRange } from './temperatures.js';
import { listChannelWrites } from './writes.js';

/**
 * @returns {import('./writes.js').Write[]} The write that takes back the frost setpoint, if the
 *   bridge has set one. It precedes a mode that may then load a setpoint of its own.
 */
export function listFrostExitWrites(appliance, state) {
  const { values, memory } = state;
  const snapshot = memory.snapshots.frostProtection;
  if (!snapshot || !isEmulatedMode(appliance, 'frostProtection')) return [];

  const write = Number.isFinite(snapshot.values.setpoint)
    ? createSetpointWrite(appliance, values, snapshot.values.setpoint)
    : createEmulatedSetpointWrite(appliance, state, 'comfort');
  const frostWrite = createEmulatedSetpointWrite(appliance, state, 'frostProtection');
  return [{ ...write, replacedValue: frostWrite.value }];
}

/**
 * True when the setpoint was the user's own. Otherwise a preset or a schedule chose it, or it is a
 * marker such as 0 for off, and sending it after the mode would end that mode.
 */
function hasManualSetpoint(appliance, { mode, values }) {
  if (!isSetpointInRange(appliance, values)) return false;
  const isScheduled = mode === 'auto' && values.mode !== findRegulatingMode(appliance);
  return !isScheduled && isManualPreset(values.preset ?? NO_PRESET);
}

function listPresetWrites(appliance, { preset }, snapshot) {
  // On some valves `none` also selects manual operation, so it is not sent without need.
  if (preset === NO_PRESET && snapshot.values.preset === NO_PRESET) return [];
  if (snapshot.values.preset || !getPresetMode(preset)) {
    return listChannelWrites(appliance, snapshot.values, ['preset']);
  }
  // A device that had reported no preset still has to leave the one that suspended it.
  const neutralValues = { preset: findNeutralPreset(appliance.presets, snapshot.mode) };
  const writes = listChannelWrites(appliance, neutralValues, ['preset']);
  return writes.map((write) => ({ ...write, replacedValue: preset }));
}

function isOffWrite({ channel, value }) {
  return channel === 'power' ? !value : /^off$/i.test(value);
}

/**
 * @param {import('./modeMemory.js').Snapshot} snapshot
 * @returns {import('./writes.js').Write[]} The raw hvac mode, preset and setpoint of the snapshot.
 *   Whatever switches the device off comes last, because another write could switch it on again.
 */
export function listRestoreWrites(appliance, state, snapshot) {
  const savedValues = snapshot.values;
  const modeWrites = [
    ...listChannelWrites(appliance, savedValues, ['power', 'heatPumpMode', 'mode']),
    ...listPresetWrites(appliance, state.values, snapshot),
  ];
  const writes = hasManualSetpoint(appliance, snapshot)
    ? [...modeWrites, createSetpointWrite(appliance, state.values, savedValues.setpoint)]
    : [...listFrostExitWrites(appliance, state), ...modeWrites];
  if (savedValues.boost !== state.values.boost) {
    writes.push(...listChannelWrites(appliance, savedValues, ['boost']));
  }
  return [...writes.filter((write) => !isOffWrite(write)), ...writes.filter(isOffWrite)];
}
