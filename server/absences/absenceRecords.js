import { ABSENCE_PROBLEM_ALERT_MS, isAbsenceCurrent } from '@inglenook/domain/absences';
import { mapValues } from 'es-toolkit';
import { addMilliseconds } from '../dates.js';
import { countProblemDevices, listLatestAbsences } from './absenceQueries.js';

/**
 * @param {object} absence A stored absence.
 * @returns {object} The API's Absence.
 */
export function buildAbsenceRecord({ entries, progress, ...absence }) {
  const priorModes = mapValues(entries, (entry) => ({ [entry.priorField]: entry.priorValue }));
  return {
    ...absence,
    ...progress,
    priorModes: absence.startedAt === null ? {} : priorModes,
    deviceActions: mapValues(entries, (entry) => entry.action),
  };
}

/** @returns {Promise<object | null>} The Absence of the site's snapshot. */
export async function findCurrentAbsence(database, siteId) {
  const absences = await listLatestAbsences(database, [siteId]);
  return absences.map(buildAbsenceRecord).find(isAbsenceCurrent) ?? null;
}

/** @returns {Promise<{ kind: string, siteId: string, deviceCount: number }[]>} */
export async function listAbsenceAlerts(database, siteIds, now) {
  const maxSince = addMilliseconds(now, -ABSENCE_PROBLEM_ALERT_MS);
  const sites = await countProblemDevices(database, siteIds, maxSince);
  return sites.map((site) => ({ kind: 'absenceUnconfirmed', ...site }));
}
