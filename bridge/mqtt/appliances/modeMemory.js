import { areWritesReported } from './writes.js';

/**
 * @typedef {object} Snapshot A device as it was before the bridge suspended it.
 * @property {string|null} mode
 * @property {object} values The raw values, by channel name.
 * @property {boolean} [isStale] The device has been used in another mode since.
 */

/**
 * @typedef {object} ModeMemory What the bridge keeps on disk for one device.
 * @property {string|null} mode The last mode that the bridge set and the device confirmed.
 * @property {Record<string, number>} setpoints By mode, in the device's unit.
 * @property {Record<number, string|number>} [fanValues] By speed, the raw value to come back to.
 * @property {import('./fanPrograms.js').FanProgram} [fanProgram] The program to come back to.
 * @property {{ frostProtection?: Snapshot, off?: Snapshot }} snapshots By suspending mode.
 * @property {{ mode: string, writes: object[] }} [pendingMode] Sent, and not confirmed yet.
 * @property {{ mode: string, writes: object[] }} [pendingSetpoint] The same, for an emulated mode.
 */

const SUSPENDING_MODES = ['frostProtection', 'off'];
const SNAPSHOT_CHANNELS = ['mode', 'preset', 'setpoint', 'power', 'boost', 'heatPumpMode'];

/** @type {ModeMemory} */
export const EMPTY_MEMORY = { mode: null, setpoints: {}, snapshots: {} };

/** @returns {Snapshot} */
export function createSnapshot({ mode, values }) {
  const entries = Object.entries(values).filter(([channel]) => SNAPSHOT_CHANNELS.includes(channel));
  return { mode, values: Object.fromEntries(entries) };
}

/** @returns {Snapshot|undefined} The snapshot that a request for `mode` brings back. */
export function findSnapshot({ snapshots }, mode) {
  return SUSPENDING_MODES.map((key) => snapshots[key]).find((snapshot) => snapshot?.mode === mode);
}

export function hasCurrentSnapshot({ snapshots }, mode) {
  return Boolean(snapshots[mode]) && !snapshots[mode].isStale;
}

/**
 * A snapshot is taken once for each suspension: a repeated or retried request, or one that follows
 * a power cut, finds the device already changed.
 *
 * @param {import('./appliances.js').ApplianceState} state
 * @param {string} requestedMode
 * @returns {ModeMemory['snapshots']} The snapshots to keep before `requestedMode` is sent.
 */
export function addSnapshot(state, requestedMode) {
  const { snapshots } = state.memory;
  const hasSnapshot = hasCurrentSnapshot(state.memory, requestedMode);
  if (!SUSPENDING_MODES.includes(requestedMode) || state.mode === requestedMode || hasSnapshot) {
    return snapshots;
  }
  // From frost protection to off, the state to come back to is the one before both.
  const earlierSnapshot = state.mode === 'frostProtection' ? snapshots.frostProtection : null;
  return { ...snapshots, [requestedMode]: earlierSnapshot ?? createSnapshot(state) };
}

/** @returns {ModeMemory} In which the next request for `mode` takes a new snapshot. */
export function markSnapshotStale(memory, mode) {
  const snapshot = memory.snapshots[mode];
  if (!snapshot || snapshot.isStale) return memory;
  return { ...memory, snapshots: { ...memory.snapshots, [mode]: { ...snapshot, isStale: true } } };
}

/** A running mode ends both suspensions. Off keeps its own snapshot, to be switched on again. */
function selectSnapshots(snapshots, confirmedMode) {
  if (confirmedMode === 'frostProtection') return snapshots;
  return confirmedMode === 'off' && snapshots.off?.mode !== 'off' ? { off: snapshots.off } : {};
}

function commitMode({ pendingMode: { mode }, ...memory }) {
  return { ...memory, mode, snapshots: selectSnapshots(memory.snapshots, mode) };
}

function commitSetpoint({ pendingSetpoint: { mode, writes }, ...memory }) {
  return { ...memory, setpoints: { ...memory.setpoints, [mode]: writes[0].value } };
}

/**
 * A change counts only once the device reports it, however long after the command's timeout.
 *
 * @returns {ModeMemory} `memory` itself when `values` confirm nothing.
 */
export function commitReportedChanges(memory, values) {
  const isReported = (change) => change && areWritesReported(change.writes, values);
  const nextMemory = isReported(memory.pendingMode) ? commitMode(memory) : memory;
  return isReported(memory.pendingSetpoint) ? commitSetpoint(nextMemory) : nextMemory;
}
