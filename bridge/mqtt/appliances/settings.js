import { listFanSpeeds, parseCommandValue } from '@inglenook/domain/commands';
import { isSetpointAdjustable } from '@inglenook/domain/setpoints';
import { listProgramWrites, selectFanProgram } from './fanPrograms.js';
import {
  getFanSpeedRange,
  listFanSpeedWrites,
  readFanSpeed,
  selectFanValues,
} from './fanSpeeds.js';
import {
  addSnapshot,
  commitReportedChanges,
  createSnapshot,
  findSnapshot,
  hasCurrentSnapshot,
  markSnapshotStale,
} from './modeMemory.js';
import {
  convertToDeviceSetpoint,
  createSetpointWrite,
  getOwnSetpointRange,
  getSetpointChannelName,
} from './temperatures.js';
import { areWritesReported, listSwitchWrites } from './writes.js';

/**
 * @typedef {object} Plan
 * @property {import('./writes.js').Write[]} writes
 * @property {import('./modeMemory.js').ModeMemory} memory To save before the writes are sent.
 * @property {(values: object) => boolean} isConfirmed
 */

function createPlan(writes, memory) {
  return { writes, memory, isConfirmed: (values) => areWritesReported(writes, values) };
}

function planSetpoint(appliance, { mode, values, memory }, setpointC) {
  if (!getOwnSetpointRange(appliance) || Number.isNaN(setpointC)) return null;
  const setpoint = convertToDeviceSetpoint(appliance, values, setpointC);
  const channelName = getSetpointChannelName(appliance, values.mode);
  const writes = [createSetpointWrite(appliance, values, setpoint, channelName)];
  if (!isSetpointAdjustable(mode)) return createPlan(writes, memory);

  // A snapshot that is left from a lost command would bring back the setpoint replaced here.
  const nextMemory = markSnapshotStale(markSnapshotStale(memory, 'frostProtection'), 'off');
  const isStored = appliance.modeRules.isEmulatedMode?.(appliance, mode);
  return createPlan(
    writes,
    isStored ? { ...nextMemory, pendingSetpoint: { mode, writes } } : nextMemory,
  );
}

/** A blower that does not offer speed 0 still takes it, to return to off after an absence. */
function canSetFanSpeed({ channels, fanSpeeds }, speed) {
  if (speed === 0 && channels.fanPower) return true;
  return Boolean(fanSpeeds) && listFanSpeeds(getFanSpeedRange(fanSpeeds)).includes(speed);
}

function planFanSpeed(appliance, state, speed) {
  if (!canSetFanSpeed(appliance, speed)) return null;
  const memory = {
    ...state.memory,
    fanValues: selectFanValues(appliance, state, speed),
    fanProgram: selectFanProgram(appliance, state, speed),
  };
  const programWrites = listProgramWrites(appliance, memory, speed);
  return {
    writes: [...listFanSpeedWrites(appliance, { ...state, memory }, speed), ...programWrites],
    memory,
    isConfirmed: (values) =>
      readFanSpeed(appliance, values) === speed && areWritesReported(programWrites, values),
  };
}

/** Keeps the setpoint of the mode being left, unless it may still be that of an earlier mode. */
function addCurrentSetpoint(appliance, { mode, values, memory }) {
  const setpoint = values[getSetpointChannelName(appliance, values.mode)];
  const isSettled =
    memory.pendingMode?.mode !== mode && !hasCurrentSnapshot(memory, 'frostProtection');
  const hasSetpoint = mode && isSetpointAdjustable(mode) && getOwnSetpointRange(appliance);
  if (!isSettled || !hasSetpoint || !Number.isFinite(setpoint)) return memory.setpoints;
  return { ...memory.setpoints, [mode]: setpoint };
}

function listWrites(appliance, state, mode) {
  const { memory } = state;
  const { listModeWrites, listRestoreWrites } = appliance.modeRules;
  // A repeated restore sends the same raw values again, not the default ones of its mode.
  const isRepeated = mode === state.mode && mode === memory.mode && isSetpointAdjustable(mode);
  const snapshot = findSnapshot(memory, mode) ?? (isRepeated ? createSnapshot(state) : null);
  if (!snapshot) return listModeWrites(appliance, state, mode);

  // A power switch that first reported during the suspension is missing from the snapshot.
  const isPowerUnknown = mode !== 'off' && typeof snapshot.values.power !== 'boolean';
  const powerWrites = isPowerUnknown ? listSwitchWrites(state.values, 'power', true) : [];
  return [...powerWrites, ...listRestoreWrites(appliance, state, snapshot)];
}

function planMode(appliance, state, mode) {
  // A mode that is not offered, such as a tank's holiday program, can still be restored.
  if (!appliance.modes.includes(mode) && !findSnapshot(state.memory, mode)) return null;
  const setpoints = addCurrentSetpoint(appliance, state);
  const writes = listWrites(appliance, { ...state, memory: { ...state.memory, setpoints } }, mode);
  if (writes.length === 0) return null;

  const snapshots = addSnapshot(state, mode);
  const memory = { ...state.memory, setpoints, snapshots, pendingMode: { mode, writes } };
  // A value that was not written, such as a boost started at the wall, can still override the mode.
  const isConfirmed = (values) => {
    const nextState = { values, memory: commitReportedChanges(memory, values) };
    return (
      areWritesReported(writes, values) &&
      appliance.modeRules.readMode(appliance, nextState) === mode
    );
  };
  return { writes, memory, isConfirmed };
}

const PLANNERS_BY_FIELD = { setpointC: planSetpoint, mode: planMode, fanSpeed: planFanSpeed };

/**
 * @param {import('./appliances.js').Appliance} appliance
 * @param {import('./appliances.js').ApplianceState} state
 * @param {{ field: string, value: string }} setting
 * @returns {Plan|null} Null when the appliance cannot take the value.
 */
export function planSetting(appliance, state, { field, value }) {
  const mode = appliance.modeRules?.readMode(appliance, state) ?? null;
  return PLANNERS_BY_FIELD[field](appliance, { ...state, mode }, parseCommandValue(field, value));
}
