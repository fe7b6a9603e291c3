import { requireFound } from '../http/apiError.js';
import { lockAccount } from './accountQueries.js';

/**
 * Serialises the transactions that change the account or its set of sites. A transaction that also
 * locks sites locks the account first.
 *
 * @param {Transaction} transaction
 * @param {string} accountId
 * @returns {Promise<object>} The account's ID, email and editable fields.
 */
export async function requireLockedAccount(transaction, accountId) {
  return requireFound(await lockAccount(transaction, accountId), `account ${accountId}`);
}
