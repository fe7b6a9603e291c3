import { queryRow, queryRows } from '../database/query.js';

export async function insertRegistration(database, { bridgeId, tokenHash, now }) {
  await queryRows(
    database,
    'INSERT INTO bridge_registrations (id, token_hash, last_seen) VALUES ($1, $2, $3)',
    [bridgeId, tokenHash, now],
  );
}

/** @returns {Promise<{ id: string } | null>} */
export function findRegistrationByToken(database, tokenHash) {
  return queryRow(database, 'SELECT id FROM bridge_registrations WHERE token_hash = $1', [
    tokenHash,
  ]);
}

/** Serialises a bridge's pairing, removal, connections and update reports. */
export function lockRegistration(transaction, bridgeId) {
  return queryRow(
    transaction,
    `SELECT id, started_at, last_seen, is_connected, removal_count, previous_account_id
     FROM bridge_registrations
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [bridgeId],
  );
}

/** @returns {Promise<{ connectionNumber: number, removalCount: number } | null>} */
export function recordConnection(database, { bridgeId, firmwareVersion, startedAt, now }) {
  return queryRow(
    database,
    `UPDATE bridge_registrations
     SET firmware_version = $2, started_at = $3, last_seen = $4,
         is_connected = true, connection_number = connection_number + 1
     WHERE id = $1
     RETURNING connection_number, removal_count`,
    [bridgeId, firmwareVersion, startedAt, now],
  );
}

/** Changes nothing when the bridge has a newer connection. */
export async function recordDisconnection(database, { bridgeId, connectionNumber, lastContactAt }) {
  await queryRows(
    database,
    `UPDATE bridge_registrations
     SET is_connected = false, last_seen = greatest(last_seen, $3)
     WHERE id = $1 AND connection_number = $2`,
    [bridgeId, connectionNumber, lastContactAt],
  );
}

export async function updateLastSeen(database, bridgeIds, now) {
  await queryRows(
    database,
    'UPDATE bridge_registrations SET last_seen = greatest(last_seen, $2) WHERE id = ANY ($1)',
    [bridgeIds, now],
  );
}

/** Must run while the bridges are still paired, since it records their account. */
export async function recordRemovals(database, bridgeIds) {
  await queryRows(
    database,
    `UPDATE bridge_registrations
     SET removal_count = removal_count + 1, previous_account_id = sites.account_id
     FROM bridges
     JOIN sites ON sites.id = bridges.site_id
     WHERE bridges.id = bridge_registrations.id AND bridges.id = ANY ($1)`,
    [bridgeIds],
  );
}

/** @returns {Promise<object | null>} What a connection must be told; unpaired, mostly nulls. */
export function findSyncState(database, bridgeId) {
  return queryRow(
    database,
    `SELECT connection_number, removal_count, site_id, timezone, usable,
            update_state, update_version, update_progress_pct
     FROM bridge_registrations
     LEFT JOIN bridges ON bridges.id = bridge_registrations.id
     LEFT JOIN sites ON sites.id = bridges.site_id
     WHERE bridge_registrations.id = $1`,
    [bridgeId],
  );
}

export async function deleteNeverPairedRegistrations(database, maxLastSeen) {
  await queryRows(
    database,
    `DELETE FROM bridge_registrations
     WHERE last_seen < $1
       AND removal_count = 0
       AND NOT EXISTS (SELECT FROM bridges WHERE bridges.id = bridge_registrations.id)`,
    [maxLastSeen],
  );
}
