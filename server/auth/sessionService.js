import { DAY_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { getAccount } from '../accounts/accountService.js';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { ApiError } from '../http/apiError.js';
import { createAccountEvent, publishEvents } from '../realtime/events.js';
import { generateToken, hashSecret } from './secrets.js';
import {
  deleteSession,
  findActiveSession,
  insertSession,
  updateSessionExpiry,
} from './sessionQueries.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Spares most requests a write.
const MIN_SESSION_EXTENSION_MS = MINUTE_MS;

/**
 * @param {object} context
 * @param {string} accountId An account whose owner has just proved their identity.
 * @returns {Promise<{ token: string, account: object }>}
 */
export async function startSession(context, accountId) {
  const token = generateToken();
  const expiresAt = addMilliseconds(context.clock.getNow(), SESSION_IDLE_TIMEOUT_MS);
  await insertSession(context.pool, { accountId, tokenHash: hashSecret(token), expiresAt });
  return { token, account: await getAccount(context, accountId) };
}

/**
 * Counts as a use of the session, which postpones its expiry.
 *
 * @param {object} context
 * @param {string} token
 * @returns {Promise<{ id: string, accountId: string }>}
 * @throws {ApiError} 401 when the session is unknown or expired.
 */
export async function authenticateSession({ pool, clock }, token) {
  const now = clock.getNow();
  const session = await findActiveSession(pool, hashSecret(token), now);
  if (!session) throw new ApiError(401, 'unauthorized', 'the session is unknown or has expired');

  const expiresAt = addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS);
  if (expiresAt - session.expiresAt >= MIN_SESSION_EXTENSION_MS) {
    await updateSessionExpiry(pool, session.id, expiresAt);
  }
  return session;
}

export function endSession({ pool }, { accountId, sessionId }) {
  return runTransaction(pool, async (transaction) => {
    await deleteSession(transaction, sessionId);
    await publishEvents(transaction, [createAccountEvent(accountId, 'sessionEnded')]);
  });
}
