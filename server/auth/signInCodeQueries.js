import { queryRow, queryRows } from '../database/query.js';

export async function upsertSignInCode(database, { email, codeHash, locale, expiresAt }) {
  await queryRows(
    database,
    `INSERT INTO sign_in_codes (email, code_hash, locale, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE
     SET code_hash = $2, locale = $3, expires_at = $4, attempt_count = 0`,
    [email, codeHash, locale, expiresAt],
  );
}

/** @returns {Promise<object | null>} The unexpired code, with this attempt in `attemptCount`. */
export function recordCodeAttempt(database, email, now) {
  return queryRow(
    database,
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2
     RETURNING code_hash, attempt_count`,
    [email, now],
  );
}

/** @returns {Promise<{ locale: string } | null>} Null when a concurrent request deleted it. */
export function deleteSignInCode(database, email, codeHash) {
  return queryRow(
    database,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING locale',
    [email, codeHash],
  );
}

export async function deleteSignInCodeByEmail(database, email) {
  await queryRows(database, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export async function deleteExpiredSignInCodes(database, now) {
  await queryRows(database, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
}
