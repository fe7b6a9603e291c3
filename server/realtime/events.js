import { encodeEvents } from './eventCodec.js';
import { notifyListeners } from './eventQueries.js';

/**
 * @param {string} siteId Also added to the payload.
 * @param {string} type
 * @param {object} [payload]
 * @returns {object} An event for the phones that subscribe to the site.
 */
export function createSiteEvent(siteId, type, payload) {
  return { audience: 'site', recipientId: siteId, type, payload: { siteId, ...payload } };
}

/**
 * @param {string} accountId
 * @param {string} type
 * @param {object} [payload]
 * @returns {object} An event for every connected phone of the account.
 */
export function createAccountEvent(accountId, type, payload = {}) {
  return { audience: 'account', recipientId: accountId, type, payload };
}

/**
 * @param {string} bridgeId
 * @param {string} type
 * @param {object} [payload]
 * @returns {object} An event for the bridge's connection. A disconnected bridge misses it.
 */
export function createBridgeEvent(bridgeId, type, payload = {}) {
  return { audience: 'bridge', recipientId: bridgeId, type, payload };
}

/**
 * Sends events of any size to every server process, in order, with one statement.
 *
 * @param {import('pg').Pool | Transaction} database In a transaction, the events are
 *   delivered at the commit.
 * @param {object[]} events
 */
export async function publishEvents(database, events) {
  if (events.length > 0) await notifyListeners(database, encodeEvents(events));
}

/**
 * Makes the site's phones load it again.
 *
 * @param {import('pg').Pool | Transaction} database
 * @param {string} siteId
 */
export function publishSiteChange(database, siteId) {
  return publishEvents(database, [createSiteEvent(siteId, 'siteChanged')]);
}
