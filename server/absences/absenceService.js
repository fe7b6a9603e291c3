import { isAbsenceOpen } from '@inglenook/domain/absences';
import { runTransaction } from '../database/transaction.js';
import { ApiError, requireFound } from '../http/apiError.js';
import { planSite, planSiteWithAbsence } from '../planning/planningService.js';
import { learnSiteWarmUps } from '../planning/warmUpService.js';
import { requireLockedSite } from '../sites/siteAccess.js';
import { buildCancelledAbsence, buildEditedAbsence, buildNewAbsence } from './absenceChanges.js';
import { findAccountAbsence } from './absenceQueries.js';
import { buildAbsenceRecord } from './absenceRecords.js';

// Each use case plans the site first, so that a deadline that has just passed takes effect before
// the user's change is checked.

async function requireAbsence(database, accountId, absenceId) {
  const absence = await findAccountAbsence(database, accountId, absenceId);
  return requireFound(absence, `absence ${absenceId}`);
}

async function requireLockedAbsence(transaction, clock, { accountId, absenceId }) {
  const { siteId } = await requireAbsence(transaction, accountId, absenceId);
  await requireLockedSite(transaction, accountId, siteId);
  const { plannedAt: now } = await planSite(transaction, siteId, clock.getNow());
  return { absence: await requireAbsence(transaction, accountId, absenceId), now };
}

async function saveAbsence(transaction, absence, now) {
  if (absence.isPreheatEnabled && isAbsenceOpen(absence)) {
    await learnSiteWarmUps(transaction, absence.siteId, now);
  }
  const site = await planSiteWithAbsence(transaction, absence, now);
  return buildAbsenceRecord(site.absence);
}

export function createAbsence({ pool, clock }, { accountId, siteId, fields }) {
  return runTransaction(pool, async (transaction) => {
    await requireLockedSite(transaction, accountId, siteId);
    const site = await planSite(transaction, siteId, clock.getNow());
    const absence = buildNewAbsence(siteId, fields, site.plannedAt);
    if (isAbsenceOpen(site.absence)) {
      const message = `site ${siteId} already has the ${site.absence.status} absence ${site.absence.id}`;
      throw new ApiError(409, 'absenceExists', message);
    }
    return saveAbsence(transaction, absence, site.plannedAt);
  });
}

export function editAbsence({ pool, clock }, { changes, ...ids }) {
  return runTransaction(pool, async (transaction) => {
    const { absence, now } = await requireLockedAbsence(transaction, clock, ids);
    if (!isAbsenceOpen(absence)) {
      throw new ApiError(409, 'absenceClosed', `absence ${absence.id} is ${absence.status}`);
    }
    return saveAbsence(transaction, buildEditedAbsence(absence, changes, now), now);
  });
}

/** A closed absence is returned as it is, so the request is safe to repeat. */
export function cancelAbsence({ pool, clock }, ids) {
  return runTransaction(pool, async (transaction) => {
    const { absence, now } = await requireLockedAbsence(transaction, clock, ids);
    if (!isAbsenceOpen(absence)) return buildAbsenceRecord(absence);
    return saveAbsence(transaction, buildCancelledAbsence(absence, now), now);
  });
}
