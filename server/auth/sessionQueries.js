import { queryRow, queryRows } from '../database/query.js';

export async function insertSession(database, { accountId, tokenHash, expiresAt }) {
  await queryRows(
    database,
    'INSERT INTO sessions (account_id, token_hash, expires_at) VALUES ($1, $2, $3)',
    [accountId, tokenHash, expiresAt],
  );
}

export function findActiveSession(database, tokenHash, now) {
  return queryRow(
    database,
    'SELECT id, account_id, expires_at FROM sessions WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  );
}

export async function listActiveSessionIds(database, sessionIds, now) {
  const sessions = await queryRows(
    database,
    'SELECT id FROM sessions WHERE id = ANY ($1) AND expires_at > $2',
    [sessionIds, now],
  );
  return sessions.map((session) => session.id);
}

export async function updateSessionExpiry(database, sessionId, expiresAt) {
  await queryRows(database, 'UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export async function deleteSession(database, sessionId) {
  await queryRows(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(database, now) {
  await queryRows(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
