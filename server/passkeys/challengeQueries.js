import { queryRow, queryRows } from '../database/query.js';

/** @returns {Promise<{ id: string }>} */
export function insertChallenge(database, { challenge, accountId, expiresAt }) {
  return queryRow(
    database,
    `INSERT INTO passkey_challenges (challenge, account_id, expires_at)
     VALUES ($1, $2, $3)
     RETURNING id`,
    [challenge, accountId, expiresAt],
  );
}

/** @returns {Promise<{ challenge: string } | null>} Of concurrent callers, only one receives it. */
export function deleteActiveChallenge(database, { challengeId, accountId, now }) {
  return queryRow(
    database,
    `DELETE FROM passkey_challenges
     WHERE id = $1 AND account_id IS NOT DISTINCT FROM $2 AND expires_at > $3
     RETURNING challenge`,
    [challengeId, accountId, now],
  );
}

export async function deleteExpiredChallenges(database, now) {
  await queryRows(database, 'DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
}
