import { queryRow, queryRows } from '../database/query.js';

const PASSKEY_COLUMNS = 'id, credential_id, provider_name, created_at, last_used_at';

/** @returns {Promise<object | null>} Null when `credentialId` is registered, to any account. */
export function insertPasskey(database, passkey) {
  const { accountId, credentialId, publicKey, signatureCount, providerName, createdAt } = passkey;
  return queryRow(
    database,
    `INSERT INTO passkeys
       (account_id, credential_id, public_key, signature_count, provider_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (credential_id) DO NOTHING
     RETURNING ${PASSKEY_COLUMNS}`,
    [accountId, credentialId, publicKey, signatureCount, providerName, createdAt],
  );
}

export function listAccountPasskeys(database, accountId) {
  return queryRows(
    database,
    `SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE account_id = $1 ORDER BY created_at, id`,
    [accountId],
  );
}

export function findPasskeyByCredentialId(database, credentialId) {
  return queryRow(
    database,
    'SELECT id, account_id, public_key, signature_count FROM passkeys WHERE credential_id = $1',
    [credentialId],
  );
}

export async function recordPasskeyUse(database, { passkeyId, signatureCount, now }) {
  await queryRows(
    database,
    `UPDATE passkeys
     SET signature_count = greatest(signature_count, $2), last_used_at = $3
     WHERE id = $1`,
    [passkeyId, signatureCount, now],
  );
}

/** @returns {Promise<{ id: string } | null>} Null when the account has no such passkey. */
export function deletePasskey(database, accountId, passkeyId) {
  return queryRow(database, 'DELETE FROM passkeys WHERE account_id = $1 AND id = $2 RETURNING id', [
    accountId,
    passkeyId,
  ]);
}
