import { randomUUID } from 'node:crypto';
import { findAbsenceDateError, resolveStartAt } from '@inglenook/domain/absences';
import { ApiError } from '../http/apiError.js';

function requireValidDates(dates, now) {
  const error = findAbsenceDateError(dates, now);
  if (error) throw new ApiError(400, 'validationFailed', error.message);
}

/**
 * @param {string} siteId
 * @param {object} fields Parsed by `absenceCreationSchema`.
 * @param {Date} now
 * @returns {object} A scheduled absence, which the planning run activates if it starts now.
 */
export function buildNewAbsence(siteId, fields, now) {
  requireValidDates(fields, now);
  return {
    ...fields,
    id: randomUUID(),
    siteId,
    startAt: resolveStartAt(fields.startAt, now),
    status: 'scheduled',
    startedAt: null,
    endedAt: null,
    entries: {},
    progress: {},
    revision: 0,
  };
}

function buildEditedActiveAbsence(absence, edited, now) {
  if (edited.startAt > now) {
    const message = `startAt of an active absence cannot change, received ${edited.startAt.toISOString()}`;
    throw new ApiError(400, 'validationFailed', message);
  }
  if (edited.isVentilationEnabled !== absence.isVentilationEnabled) {
    const message = `isVentilationEnabled of an active absence cannot change, received ${edited.isVentilationEnabled}`;
    throw new ApiError(400, 'validationFailed', message);
  }
  requireValidDates({ startAt: absence.startAt, returnAt: edited.returnAt }, now);
  return { ...edited, startAt: absence.startAt };
}

/**
 * @param {object} absence An open absence.
 * @param {object} changes Parsed by `absenceUpdateSchema`.
 * @param {Date} now
 */
export function buildEditedAbsence(absence, changes, now) {
  const edited = { ...absence, ...changes };
  if (absence.status === 'active') return buildEditedActiveAbsence(absence, edited, now);

  requireValidDates(edited, now);
  const isActionChanged = edited.isVentilationEnabled !== absence.isVentilationEnabled;
  const entries = isActionChanged ? {} : absence.entries;
  return { ...edited, startAt: resolveStartAt(edited.startAt, now), entries };
}

export function buildCancelledAbsence(absence, now) {
  return { ...absence, status: 'cancelled', endedAt: now };
}
