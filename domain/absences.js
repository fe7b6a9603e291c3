import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from './durations.js';
import { instantSchema } from './fieldSchemas.js';

export const MAX_START_DELAY_DAYS = 365;

/** How long a device may be unconfirmed, or not follow the absence, before it raises an alert. */
export const ABSENCE_PROBLEM_ALERT_MS = 10 * MINUTE_MS;

export const absenceCreationSchema = z.object({
  startAt: instantSchema.nullable().default(null),
  returnAt: instantSchema,
  isVentilationEnabled: z.boolean().default(false),
  isPreheatEnabled: z.boolean().default(false),
});

export const absenceUpdateSchema = z
  .object({
    startAt: instantSchema.nullable(),
    returnAt: instantSchema,
    isVentilationEnabled: z.boolean(),
    isPreheatEnabled: z.boolean(),
  })
  .partial();

/** @returns {boolean} True for a scheduled or active absence; false for any other, and for null. */
export function isAbsenceOpen(absence) {
  return absence?.status === 'scheduled' || absence?.status === 'active';
}

/**
 * @param {object|null} absence An Absence record.
 * @returns {boolean} True while it is open, or closed but not yet undone in the home.
 */
export function isAbsenceCurrent(absence) {
  if (absence === null) return false;
  const isUnfinished = absence.unconfirmedDeviceIds.length > 0 || absence.isChangeUndelivered;
  return isAbsenceOpen(absence) || isUnfinished;
}

/**
 * @param {Date|null} startAt
 * @param {Date} now
 * @returns {Date} `now` when `startAt` is null or past.
 */
export function resolveStartAt(startAt, now) {
  return startAt !== null && startAt > now ? startAt : now;
}

/**
 * @param {{ startAt: Date|null, returnAt: Date }} dates
 * @param {Date} now
 * @returns {{ field: 'startAt'|'returnAt', code: 'startTooLate'|'returnInPast'|'returnBeforeStart',
 *   message: string }|null} Null for valid dates. A form translates `code`.
 */
export function findAbsenceDateError({ startAt, returnAt }, now) {
  if (resolveStartAt(startAt, now) - now > MAX_START_DELAY_DAYS * DAY_MS) {
    const message = `startAt must be at most ${MAX_START_DELAY_DAYS} days away, received ${startAt.toISOString()}`;
    return { field: 'startAt', code: 'startTooLate', message };
  }
  if (startAt !== null && returnAt <= startAt) {
    const message = `returnAt must be after startAt ${startAt.toISOString()}, received ${returnAt.toISOString()}`;
    return { field: 'returnAt', code: 'returnBeforeStart', message };
  }
  if (returnAt <= now) {
    const message = `returnAt must be in the future, received ${returnAt.toISOString()}`;
    return { field: 'returnAt', code: 'returnInPast', message };
  }
  return null;
}
