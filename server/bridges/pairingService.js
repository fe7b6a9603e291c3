import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { MAX_BRIDGE_COUNT, MAX_SITE_COUNT } from '@inglenook/domain/limits';
import { requireLockedAccount } from '../accounts/accountAccess.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError, requireBelowLimit, requireFound } from '../http/apiError.js';
import {
  countAttempt,
  FAILED_PAIRINGS_PER_ACCOUNT,
  FAILED_PAIRINGS_PER_CLIENT,
  requireRemainingAttempt,
} from '../rateLimits/rateLimits.js';
import { createBridgeEvent, createSiteEvent, publishEvents } from '../realtime/events.js';
import { requireLockedSite } from '../sites/siteAccess.js';
import { countAccountSites, insertSite } from '../sites/siteQueries.js';
import { findBridge, insertBridge, listSiteBridges } from './bridgeQueries.js';
import { buildBridgeRecord } from './bridgeRecords.js';
import { lockRegistration } from './registrationQueries.js';
import { applyVersionGate } from './updateService.js';

// A killed process leaves `isConnected` set, but no longer refreshes `lastSeen`.
const CONNECTION_STALE_AFTER_MS = 90 * SECOND_MS;
// A restart proves access to the home, which a former tenant who knows the ID does not have.
const NEW_OWNER_WINDOW_MS = 30 * MINUTE_MS;

async function createSite(transaction, accountId, { siteName, timezone }) {
  await requireLockedAccount(transaction, accountId);
  const siteCount = await countAccountSites(transaction, accountId);
  requireBelowLimit(siteCount, MAX_SITE_COUNT, 'sites per account');
  return insertSite(transaction, { accountId, name: siteName, timezone });
}

async function requireSiteWithCapacity(transaction, accountId, siteId) {
  const site = await requireLockedSite(transaction, accountId, siteId);
  const bridges = await listSiteBridges(transaction, [siteId]);
  requireBelowLimit(bridges.length, MAX_BRIDGE_COUNT, 'bridges per site');
  return site;
}

async function requirePairableBridge(transaction, { accountId, bridgeId, now }) {
  const description = `bridge ${bridgeId}`;
  const { isConnected, lastSeen, startedAt, removalCount, previousAccountId } = requireFound(
    await lockRegistration(transaction, bridgeId),
    description,
  );
  if (await findBridge(transaction, bridgeId)) {
    throw new ApiError(409, 'bridgeAlreadyPaired', `${description} is already paired`);
  }
  if (!isConnected || now - lastSeen > CONNECTION_STALE_AFTER_MS) {
    throw new ApiError(409, 'bridgeOffline', `${description} is not connected`);
  }
  const isNewOwner = removalCount > 0 && previousAccountId !== accountId;
  if (isNewOwner && now - startedAt > NEW_OWNER_WINDOW_MS) {
    const message = `${description} must be restarted before another account pairs it`;
    throw new ApiError(409, 'bridgeRestartRequired', message);
  }
}

function attemptPairing(context, accountId, pairing) {
  const { bridgeId } = pairing;
  const now = context.clock.getNow();
  return runTransaction(context.pool, async (transaction) => {
    const site = pairing.siteId
      ? await requireSiteWithCapacity(transaction, accountId, pairing.siteId)
      : await createSite(transaction, accountId, pairing);
    await requirePairableBridge(transaction, { accountId, bridgeId, now });

    await insertBridge(transaction, { bridgeId, siteId: site.id, now });
    await applyVersionGate(context, transaction, await findBridge(transaction, bridgeId));
    await publishEvents(transaction, [
      createSiteEvent(site.id, 'siteChanged'),
      createBridgeEvent(bridgeId, 'bridgeChanged'),
    ]);
    return buildBridgeRecord(context, await findBridge(transaction, bridgeId));
  });
}

/**
 * @param {object} context
 * @param {object} request
 * @param {object} request.pairing `bridgeId` with `siteId`, or with `siteName` and `timezone`.
 * @returns {Promise<object>} The Bridge.
 */
export async function pairBridge(context, { accountId, clientAddress, pairing }) {
  const { pool } = context;
  await requireRemainingAttempt(pool, FAILED_PAIRINGS_PER_ACCOUNT, accountId);
  await requireRemainingAttempt(pool, FAILED_PAIRINGS_PER_CLIENT, clientAddress);
  try {
    return await attemptPairing(context, accountId, pairing);
  } catch (error) {
    if (error instanceof ApiError) {
      await countAttempt(pool, FAILED_PAIRINGS_PER_ACCOUNT, accountId);
      await countAttempt(pool, FAILED_PAIRINGS_PER_CLIENT, clientAddress);
    }
    throw error;
  }
}
