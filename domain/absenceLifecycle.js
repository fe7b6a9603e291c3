import { getAbsenceAction } from './absenceActions.js';
import { isAbsenceOpen } from './absences.js';
import { isSettingApplied } from './commands.js';
import { findDesiredSetting, getRestoredState } from './desiredSettings.js';
import { SECOND_MS } from './durations.js';

/**
 * What an absence changes on one device, and what it puts back.
 *
 * @typedef {object} AbsenceEntry
 * @property {string} kind The device's kind when the action was chosen.
 * @property {string} action As `getAbsenceAction` returns it, like `field` and `value`.
 * @property {string} field
 * @property {string} value
 * @property {string} priorField The field that the return sets.
 * @property {string|number|null} priorValue Null when the device had not reported it.
 * @property {number|null} priorSetpointC The setpoint of the prior mode.
 */

const FIRST_STATE_TIMEOUT_MS = 3 * SECOND_MS;

/** @returns {Date} When a device that has sent no state joins an active absence without one. */
export function getJoinDeadline(device) {
  return new Date(device.onlineChangedAt.getTime() + FIRST_STATE_TIMEOUT_MS);
}

function createEntry(absence, device, state = getRestoredState(device)) {
  const action = getAbsenceAction(device, state, absence);
  if (!action?.field) return null;

  // Setting a speed ends a ventilation unit's own programme, which only its mode brings back.
  const priorField = action.field === 'fanSpeed' && state.mode === 'auto' ? 'mode' : action.field;
  return {
    ...action,
    kind: device.kind,
    priorField,
    priorValue: state[priorField] ?? null,
    priorSetpointC: state.setpointC ?? null,
  };
}

function updateScheduledEntry(absence, device) {
  const entry = absence.entries[device.id];
  const currentEntry = createEntry(absence, device);
  if (!entry) return currentEntry;

  // A disconnected bridge starts the absence by itself, so a state from `startAt` on may hold the
  // absence's own value.
  const isStateAfterStart = device.state !== null && device.state.ts >= absence.startAt;
  const isReadingLost = currentEntry?.priorValue === null && currentEntry.field === entry.field;
  return isStateAfterStart || isReadingLost ? entry : currentEntry;
}

function isReportingPriorValue(device, entry) {
  const isPending = findDesiredSetting(device, entry.field)?.status === 'pending';
  return isPending && !isSettingApplied(device.state, entry);
}

/** Chooses the action for a corrected kind, provided that the prior value can undo it. */
function correctEntryKind(absence, device, entry) {
  const priorState = { setpointC: entry.priorSetpointC, [entry.priorField]: entry.priorValue };
  const correctedEntry = createEntry(absence, device, priorState);
  return correctedEntry?.field === entry.field ? correctedEntry : { ...entry, kind: device.kind };
}

function updateActiveEntry(absence, device, now) {
  const entry = absence.entries[device.id];
  if (!entry) {
    const canJoin = device.state !== null || now >= getJoinDeadline(device);
    return canJoin ? createEntry(absence, device) : null;
  }
  if (entry.kind !== device.kind) return correctEntryKind(absence, device, entry);
  if (entry.priorValue !== null || !isReportingPriorValue(device, entry)) return entry;

  const completedEntry = createEntry(absence, device);
  return completedEntry?.field === entry.field ? completedEntry : entry;
}

function collectEntries(devices, getEntry) {
  const pairs = devices.map((device) => [device.id, getEntry(device)]);
  return Object.fromEntries(pairs.filter(([, entry]) => entry !== null));
}

function updateEntries(absence, devices, now) {
  if (absence.status === 'scheduled') {
    return collectEntries(devices, (device) => updateScheduledEntry(absence, device));
  }
  // The entry of a detached device stays, in case a replacement bridge announces it again.
  const entries = collectEntries(devices, (device) => updateActiveEntry(absence, device, now));
  return { ...absence.entries, ...entries };
}

function updateStatus(absence, now) {
  const startedAt = absence.startedAt ?? now;
  if (now >= absence.returnAt) return { ...absence, status: 'ended', startedAt, endedAt: now };
  if (now >= absence.startAt) return { ...absence, status: 'active', startedAt };
  return absence;
}

/**
 * Brings an absence's status and entries up to `now`. The entries of a scheduled absence follow the
 * devices, so that the bridge's plan does; from the activation on, each prior value is final.
 *
 * @param {object} absence With `entries`, an AbsenceEntry by device ID.
 * @param {import('./planner.js').PlanningDevice[]} devices
 * @param {Date} now
 * @returns {object} The absence.
 */
export function advanceAbsence(absence, devices, now) {
  if (!isAbsenceOpen(absence)) return absence;
  return updateStatus({ ...absence, entries: updateEntries(absence, devices, now) }, now);
}
