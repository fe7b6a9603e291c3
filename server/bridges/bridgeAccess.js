import { requireFound } from '../http/apiError.js';
import { findBridge, lockBridgeSite } from './bridgeQueries.js';

/**
 * Locks the bridge's site, then reads the bridge.
 *
 * @param {Transaction} transaction
 * @param {string} bridgeId
 * @returns {Promise<object | null>} The bridge with its `accountId`; null when it is not paired.
 */
export async function findLockedBridge(transaction, bridgeId) {
  const site = await lockBridgeSite(transaction, bridgeId);
  if (!site) return null;
  // The bridge may have been removed, and paired elsewhere, while this waited for the lock.
  const bridge = await findBridge(transaction, bridgeId);
  return bridge?.siteId === site.id ? { ...bridge, accountId: site.accountId } : null;
}

/**
 * Like `findLockedBridge`.
 *
 * @throws {ApiError} 404 unless the account owns the bridge.
 */
export async function requireLockedBridge(transaction, accountId, bridgeId) {
  const bridge = await findLockedBridge(transaction, bridgeId);
  return requireFound(bridge?.accountId === accountId ? bridge : null, `bridge ${bridgeId}`);
}
