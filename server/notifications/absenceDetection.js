import { ABSENCE_PROBLEM_ALERT_MS } from '@inglenook/domain/absences';
import { claimAbsenceChanges, listAbsenceProblemDevices } from './detectionQueries.js';

async function listAbsenceObservations(database, { now }) {
  const devices = await listAbsenceProblemDevices(database);
  return devices.map((device) => {
    const groupId = `${device.absenceId}/${device.phase}`;
    const isProblem = now - device.since >= ABSENCE_PROBLEM_ALERT_MS;
    return { ...device, subjectId: `${groupId}/${device.id}`, groupId, isProblem };
  });
}

/** @type {import('./episodeService.js').Detector} */
export const ABSENCE_DETECTOR = {
  name: 'absenceUnconfirmed',
  kind: 'absenceUnconfirmed',
  minDurationMs: 0,
  listObservations: listAbsenceObservations,
  buildDetails: (devices) => ({
    absenceId: devices[0].absenceId,
    phase: devices[0].phase,
    devices: devices.map(({ id, name }) => ({ id, name })),
  }),
};

/**
 * @param {Transaction} transaction
 * @returns {Promise<object[]>} A notification draft for each absence that has started or ended
 *   since the previous call. One that is cancelled before its start gets none.
 */
export async function claimAbsenceStatusDrafts(transaction) {
  const absences = await claimAbsenceChanges(transaction);
  return absences
    .filter((absence) => absence.startedAt !== null)
    .map(({ id, siteId, status, returnAt }) => ({
      kind: 'absenceStatus',
      siteId,
      details: { absenceId: id, status, returnAt },
    }));
}
