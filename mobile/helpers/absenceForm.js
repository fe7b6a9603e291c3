import moment from './moment';

const DEFAULT_START_HOUR = 8;
const DEFAULT_RETURN_HOUR = 18;

/**
 * @param {object | null} absence The open Absence; null suggests a week from tomorrow morning.
 * @param {{ nowMs: number, timeZone: string }} clock
 * @returns {object} The values of the absence form.
 */
export function buildAbsenceFormValues(absence, { nowMs, timeZone }) {
  const defaultStart = moment
    .tz(nowMs, timeZone)
    .add(1, 'day')
    .startOf('day')
    .hour(DEFAULT_START_HOUR);
  const defaultReturn = defaultStart.clone().add(1, 'week').hour(DEFAULT_RETURN_HOUR);
  return {
    isStartingNow: false,
    startAt: new Date(absence?.startAt ?? defaultStart),
    returnAt: new Date(absence?.returnAt ?? defaultReturn),
    isVentilationEnabled: absence?.isVentilationEnabled ?? false,
    isPreheatEnabled: absence?.isPreheatEnabled ?? false,
  };
}

/**
 * An absence can start while its form is being edited. Edits that it no longer accepts are dropped.
 *
 * @param {object} values The values of the absence form.
 * @param {object | null} absence The open Absence.
 * @returns {object} The request's fields. A null `startAt` means now, or unchanged once active.
 */
export function buildAbsenceFields({ isStartingNow, ...fields }, absence) {
  if (absence?.status === 'active') {
    return { ...fields, startAt: null, isVentilationEnabled: absence.isVentilationEnabled };
  }
  return isStartingNow ? { ...fields, startAt: null } : fields;
}
