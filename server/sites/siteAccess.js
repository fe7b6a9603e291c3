import { requireFound } from '../http/apiError.js';
import { findSite, lockSite } from './siteQueries.js';

/**
 * @param {import('pg').Pool | Transaction} database
 * @param {string} accountId
 * @param {string} siteId
 * @returns {Promise<object>} The Site.
 * @throws {ApiError} 404 unless the account owns it.
 */
export async function requireSite(database, accountId, siteId) {
  return requireFound(await findSite(database, accountId, siteId), `site ${siteId}`);
}

/**
 * Like `requireSite`, and holds the site's row lock until `transaction` ends. The lock serialises
 * the transactions that issue commands or change the site's bridges, rooms or devices.
 */
export async function requireLockedSite(transaction, accountId, siteId) {
  return requireFound(await lockSite(transaction, accountId, siteId), `site ${siteId}`);
}
