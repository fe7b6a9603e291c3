import { MINUTE_MS } from '@inglenook/domain/durations';
import { chunk } from 'es-toolkit';
import { isUnavailableError } from '../database/databaseErrors.js';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { advanceSite } from './advanceSite.js';
import { loadSites } from './loadSites.js';
import { claimSites, listDueSiteIds, requestPlanning, suspendPlanning } from './planningQueries.js';
import { saveSites } from './saveSites.js';

// A user's command waits for the batch that holds its site's lock.
const SITE_BATCH_SIZE = 25;
const SUSPENSION_MS = MINUTE_MS;

async function planLockedSite(transaction, { siteId, changedAbsence, now }) {
  const [storedSite] = await loadSites(transaction, [siteId], now);
  const site = advanceSite(storedSite, changedAbsence);
  await saveSites(transaction, [{ storedSite, site }], now);
  // Until a site's first plan is committed, the triggers request no run for its changes.
  await requestPlanning(transaction, siteId);
  return site;
}

/**
 * Runs the planning of one site now.
 *
 * @param {Transaction} transaction It must hold the lock of the site.
 * @param {string} siteId
 * @param {Date} now
 * @returns {Promise<object>} The result of `advanceSite`.
 */
export function planSite(transaction, siteId, now) {
  return planLockedSite(transaction, { siteId, changedAbsence: null, now });
}

/** Like `planSite`, and stores `absence`, which the user has created, edited or cancelled. */
export function planSiteWithAbsence(transaction, absence, now) {
  return planLockedSite(transaction, { siteId: absence.siteId, changedAbsence: absence, now });
}

function planBatch({ pool, clock }, siteIds) {
  return runTransaction(pool, async (transaction) => {
    const claimedIds = await claimSites(transaction, siteIds);
    const now = clock.getNow();
    const storedSites = await loadSites(transaction, claimedIds, now);
    const runs = storedSites.map((storedSite) => ({ storedSite, site: advanceSite(storedSite) }));
    await saveSites(transaction, runs, now);
  });
}

/** After a failure, plans the sites one by one and suspends only the one that fails. */
async function planBatchOrIsolateFailure(context, siteIds) {
  const { pool, clock, logger } = context;
  try {
    await planBatch(context, siteIds);
  } catch (error) {
    if (isUnavailableError(error)) throw error;
    if (siteIds.length > 1) {
      for (const siteId of siteIds) await planBatchOrIsolateFailure(context, [siteId]);
      return;
    }
    logger.error({ err: error, siteId: siteIds[0] }, 'planning run failed');
    await suspendPlanning(pool, siteIds[0], addMilliseconds(clock.getNow(), SUSPENSION_MS));
  }
}

/** The job behind absence deadlines, schedule transitions and the reconciler. */
export async function planDueSites(context) {
  const siteIds = await listDueSiteIds(context.pool, context.clock.getNow());
  for (const batch of chunk(siteIds, SITE_BATCH_SIZE)) {
    await planBatchOrIsolateFailure(context, batch);
  }
}
