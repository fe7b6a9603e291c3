import { parseCommandValue } from './commands.js';

/**
 * The value that a device field must take. It outlives its confirmation, as the record that the
 * planned setting behind it has been dealt with.
 *
 * @typedef {object} DesiredSetting
 * @property {string} deviceId
 * @property {string} field
 * @property {string} value
 * @property {number|null} setpointC For a return, the setpoint that goes with the mode `value`.
 * @property {'absenceStart'|'absenceReturn'|'absenceUndo'|'schedule'} source
 * @property {string|null} absenceId The absence whose progress it counts in.
 * @property {string|null} slotKey Identifies the last schedule slot that has been dealt with.
 * @property {Date} applyAt Only a state newer than this confirms it.
 * @property {'pending'|'confirmed'|'overridden'} status `overridden` means by the user.
 * @property {{ field: string, value: * }|null} unchangedReading The reading that an overriding
 *   command was sent to change. Null once it has changed.
 * @property {Date} pendingSince
 * @property {Date|null} resolvedAt When it was last confirmed or overridden.
 * @property {{ id: string, field: string, value: string, source: string, status: string }|null}
 *   command The newest command for it, until its result has been reviewed.
 * @property {number} attemptCount
 * @property {Date} nextAttemptAt
 * @property {boolean} isCommandRequired True while a matching state is no proof, because the
 *   device may still apply an older command.
 * @property {Date|null} deviatedAt When the device left the value that it had confirmed.
 * @property {Date|null} reapplyUntil The end of the period in which a reconnected bridge's states
 *   arrive. A deviation within it is taken for a reset, and corrected.
 */

/** @returns {DesiredSetting|null} */
export function findDesiredSetting(device, field) {
  return device.desiredSettings.find((desired) => desired.field === field) ?? null;
}

/** @returns {boolean} True for a return or an undo, and for a schedule slot that continues one. */
export function isRestore({ source, absenceId }) {
  return source === 'schedule' ? absenceId !== null : source !== 'absenceStart';
}

/** @returns {boolean} True while the device may still be on the setting of an earlier absence. */
export function isUnconfirmedRestore(desired) {
  return desired?.status === 'pending' && isRestore(desired);
}

/** A bridge can report a restore that it applied by itself before it sends the new state. */
function isRestoreNewerThanState(desired, state) {
  return desired.status === 'confirmed' && isRestore(desired) && state?.ts < desired.applyAt;
}

function getRestoredValues({ field, value, setpointC }, state) {
  if (field !== 'mode') return { [field]: parseCommandValue(field, value) };
  const reportedSetpointC = state?.mode === value ? state.setpointC : null;
  return { mode: value, setpointC: setpointC ?? reportedSetpointC };
}

/** @returns {object} The device's state, with the value of each restore that it may not show yet. */
export function getRestoredState({ state, desiredSettings }) {
  const restoredValues = desiredSettings
    .filter((desired) => isUnconfirmedRestore(desired) || isRestoreNewerThanState(desired, state))
    .map((restore) => getRestoredValues(restore, state));
  return Object.assign({}, state, ...restoredValues);
}

/**
 * @param {DesiredSetting|null} desired
 * @param {import('./planner.js').PlannedSetting} setting
 * @returns {boolean} True when `setting` has already been turned into `desired`.
 */
export function isSameSetting(desired, setting) {
  if (desired === null) return false;
  if (setting.source === 'schedule') return desired.slotKey === setting.slotKey;
  if (setting.source === 'absenceStart' && desired.value !== setting.value) return false;
  return desired.source === setting.source && desired.absenceId === setting.absenceId;
}
