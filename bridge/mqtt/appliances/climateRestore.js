import {
  createEmulatedSetpointWrite,
  findRegulatingMode,
  getPresetMode,
  isEmulatedMode,
} from './climateModes.js';
import { createSetpointWrite, getOwnSetpointRange } from './temperatures.js';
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

/** True when a preset or the device's schedule chose the setpoint: a later one would end that. */
function isSetpointChosenByDevice(appliance, { mode, values }) {
  if (values.preset) return getPresetMode(values.preset) !== null;
  return mode === 'auto' && values.mode !== findRegulatingMode(appliance);
}

function listPresetWrites(appliance, values, savedValues) {
  if (savedValues.preset || !getPresetMode(values.preset)) {
    return listChannelWrites(appliance, savedValues, ['preset']);
  }
  const writes = listChannelWrites(appliance, { preset: 'none' }, ['preset']);
  return writes.map((write) => ({ ...write, replacedValue: values.preset }));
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
    ...listPresetWrites(appliance, state.values, savedValues),
  ];
  const hasManualSetpoint =
    getOwnSetpointRange(appliance) &&
    Number.isFinite(savedValues.setpoint) &&
    !isSetpointChosenByDevice(appliance, snapshot);
  const writes = hasManualSetpoint
    ? [...modeWrites, createSetpointWrite(appliance, state.values, savedValues.setpoint)]
    : [...listFrostExitWrites(appliance, state), ...modeWrites];
  if (savedValues.boost !== state.values.boost) {
    writes.push(...listChannelWrites(appliance, savedValues, ['boost']));
  }
  return [...writes.filter((write) => !isOffWrite(write)), ...writes.filter(isOffWrite)];
}
