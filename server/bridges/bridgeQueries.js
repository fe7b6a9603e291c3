import { queryRow, queryRows } from '../database/query.js';

const SELECT_BRIDGES = `
  SELECT id, site_id, firmware_version, last_seen, usable, supervision_contract,
         update_state, update_version, update_progress_pct, update_failure_reason
  FROM bridges
  JOIN bridge_registrations USING (id)`;

export function findBridge(database, bridgeId) {
  return queryRow(database, `${SELECT_BRIDGES} WHERE id = $1`, [bridgeId]);
}

export function listBridges(database, bridgeIds) {
  return queryRows(database, `${SELECT_BRIDGES} WHERE id = ANY ($1)`, [bridgeIds]);
}

export function listSiteBridges(database, siteIds) {
  return queryRows(database, `${SELECT_BRIDGES} WHERE site_id = ANY ($1) ORDER BY paired_at, id`, [
    siteIds,
  ]);
}

/** @returns {Promise<{ id: string, accountId: string } | null>} Null for an unpaired bridge. */
export function lockBridgeSite(transaction, bridgeId) {
  return queryRow(
    transaction,
    `SELECT id, account_id
     FROM sites
     WHERE id = (SELECT site_id FROM bridges WHERE id = $1)
     FOR NO KEY UPDATE`,
    [bridgeId],
  );
}

/** The lock keeps the operator from setting a contract between the check and the removal. */
export function lockContracts(transaction, bridgeIds) {
  return queryRows(
    transaction,
    `SELECT bridges.id AS bridge_id, supervision_contract, accounts.type AS account_type
     FROM bridges
     JOIN sites ON sites.id = bridges.site_id
     JOIN accounts ON accounts.id = sites.account_id
     WHERE bridges.id = ANY ($1)
     FOR UPDATE OF bridges`,
    [bridgeIds],
  );
}

export async function insertBridge(database, { bridgeId, siteId, now }) {
  await queryRows(database, 'INSERT INTO bridges (id, site_id, paired_at) VALUES ($1, $2, $3)', [
    bridgeId,
    siteId,
    now,
  ]);
}

/** @returns {Promise<{ siteId: string } | null>} Null for an unpaired bridge. */
export function updateContract(database, bridgeId, supervisionContract) {
  return queryRow(
    database,
    'UPDATE bridges SET supervision_contract = $2 WHERE id = $1 RETURNING site_id',
    [bridgeId, supervisionContract],
  );
}

export async function deleteBridges(database, bridgeIds) {
  await queryRows(database, 'DELETE FROM bridges WHERE id = ANY ($1)', [bridgeIds]);
}
