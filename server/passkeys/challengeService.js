import { addMilliseconds } from '../dates.js';
import { deleteActiveChallenge, insertChallenge } from './challengeQueries.js';
import { createPasskeyRefusal } from './webAuthn.js';

/**
 * Stores the challenge of `options` until their timeout.
 *
 * @param {object} context
 * @param {{ options: object, accountId: string | null }} ceremony `accountId` is null for a sign-in.
 * @returns {Promise<{ challengeId: string, options: object }>}
 */
export async function issueChallenge({ pool, clock }, { options, accountId }) {
  const { challenge, timeout: timeoutMs } = options;
  const expiresAt = addMilliseconds(clock.getNow(), timeoutMs);
  const { id } = await insertChallenge(pool, { challenge, accountId, expiresAt });
  return { challengeId: id, options };
}

/**
 * Deletes the challenge before its response is verified, so a failed attempt also uses it up.
 *
 * @param {object} context
 * @param {{ challengeId: string, accountId: string | null }} ceremony
 * @returns {Promise<string>} The challenge that the response must contain.
 * @throws {ApiError} 400 unless it was issued for `accountId`, and is unused and unexpired.
 */
export async function consumeChallenge({ pool, clock }, { challengeId, accountId }) {
  const row = await deleteActiveChallenge(pool, { challengeId, accountId, now: clock.getNow() });
  if (!row) throw createPasskeyRefusal(`challenge ${challengeId} is unknown, used or expired`);
  return row.challenge;
}
