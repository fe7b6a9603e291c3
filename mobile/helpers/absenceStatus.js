import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';

/** The lists of an Absence that name the devices that it does not count as confirmed. */
export const EXCEPTION_FIELDS = [
  'notFollowingDeviceIds',
  'unconfirmedDeviceIds',
  'changedFromAppDeviceIds',
];

function getActivePhase(absence) {
  const { deviceCount, confirmedDeviceCount, unconfirmedDeviceIds, preheatStarts } = absence;
  const dueStarts = preheatStarts.filter(({ isStarted }) => isStarted);
  const problemDeviceIds = [...unconfirmedDeviceIds, ...absence.notFollowingDeviceIds];
  if (dueStarts.some(({ deviceId }) => problemDeviceIds.includes(deviceId))) {
    return 'preheatUnconfirmed';
  }
  if (confirmedDeviceCount === deviceCount) {
    return dueStarts.length > 0 ? 'preheating' : 'confirmed';
  }
  if (confirmedDeviceCount > 0) return 'partlyConfirmed';
  return unconfirmedDeviceIds.length > 0 ? 'unconfirmed' : 'notFollowed';
}

/**
 * What the home has done about an absence; `status` alone says only what the server has decided.
 *
 * @param {object} absence A current Absence.
 * @returns {string} A key of `phases` in the `absence` namespace.
 */
export function getAbsencePhase(absence) {
  const { status, isChangeUndelivered, unconfirmedDeviceIds } = absence;
  const hasUnconfirmedDevices = unconfirmedDeviceIds.length > 0;
  if (status === 'ended' && hasUnconfirmedDevices) return 'returnUnconfirmed';
  if (isChangeUndelivered) return 'undelivered';
  if (status === 'scheduled') return hasUnconfirmedDevices ? 'scheduledBeforeRestore' : 'scheduled';
  return status === 'active' ? getActivePhase(absence) : 'returnUnconfirmed';
}

/**
 * @param {object} absence A current Absence.
 * @param {number} nowMs
 * @returns {'normal' | 'pending' | 'problem'} Unconfirmed devices are `pending` for as long as a
 *   command may take, and a `problem` afterwards.
 */
export function getAbsenceSeverity(absence, nowMs) {
  if (absence.isChangeUndelivered || absence.notFollowingDeviceIds.length > 0) return 'problem';
  if (absence.unconfirmedDeviceIds.length === 0) return 'normal';

  const requestedAt = absence.endedAt ?? absence.startedAt;
  const isRecent = requestedAt !== null && nowMs - Date.parse(requestedAt) < COMMAND_TIMEOUT_MS;
  return isRecent ? 'pending' : 'problem';
}
