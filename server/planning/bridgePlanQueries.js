import { queryRow, queryRows } from '../database/query.js';

/** `isSynced` means that the bridge is connected and has answered on this very connection. */
export function listPlanningBridges(database, siteIds) {
  return queryRows(
    database,
    `SELECT id, site_id, last_seen,
            is_connected AND syncs.connection_number IS NOT DISTINCT FROM registrations.connection_number
              AS is_synced,
            coalesce(sync_count, 0) AS sync_count,
            coalesce(received_revision, 0) AS received_revision,
            coalesce(applied_settings, '[]') AS applied_settings
     FROM bridges
     JOIN bridge_registrations registrations USING (id)
     LEFT JOIN bridge_syncs syncs ON syncs.bridge_id = bridges.id
     WHERE site_id = ANY ($1)`,
    [siteIds],
  );
}

export function listBridgePlans(database, siteIds) {
  return queryRows(
    database,
    `SELECT bridge_id, revision, settings_hash, sync_count, change_revision, changed_at, undo_settings
     FROM bridge_plans
     JOIN bridges ON bridges.id = bridge_plans.bridge_id
     WHERE site_id = ANY ($1)`,
    [siteIds],
  );
}

/**
 * The two `sync_count` columns are equal once a run has seen the bridge's latest synchronisation.
 *
 * @returns {Promise<boolean>} Whether planning has handled every reconnection and deadline.
 */
export async function isPlanningUpToDate(database, { bridgeId, connectionNumber }, now) {
  const plan = await queryRow(
    database,
    `SELECT (SELECT next_run_at FROM site_plans WHERE site_id = bridges.site_id)
     FROM bridge_syncs
     JOIN bridge_plans USING (bridge_id, sync_count)
     JOIN bridges ON bridges.id = bridge_id
     WHERE bridge_id = $1 AND connection_number = $2
       AND (
         SELECT count(reconnected_device_id) FROM planning_requests WHERE site_id = bridges.site_id
       ) = 0`,
    [bridgeId, connectionNumber],
  );
  return plan !== null && plan.nextRunAt > now;
}

export async function upsertBridgePlans(database, plans) {
  await queryRows(
    database,
    `INSERT INTO bridge_plans (
       bridge_id, revision, settings_hash, sync_count, change_revision, changed_at, undo_settings
     )
     SELECT *
     FROM jsonb_to_recordset($1) AS plans (
       "bridgeId" text, revision integer, "settingsHash" text, "syncCount" integer,
       "changeRevision" integer, "changedAt" timestamptz, "undoSettings" jsonb
     )
     ON CONFLICT (bridge_id) DO UPDATE
     SET revision = excluded.revision,
         settings_hash = excluded.settings_hash,
         sync_count = excluded.sync_count,
         change_revision = excluded.change_revision,
         changed_at = excluded.changed_at,
         undo_settings = excluded.undo_settings`,
    [JSON.stringify(plans)],
  );
}

/** Changes nothing for an unpaired bridge, or for a connection that has been replaced. */
export async function recordBridgeSync(database, { bridgeId, connectionNumber, appliedSettings }) {
  await queryRows(
    database,
    `INSERT INTO bridge_syncs AS stored (bridge_id, connection_number, applied_settings)
     SELECT id, $2, $3 FROM bridges WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (bridge_id) DO UPDATE
     SET sync_count = stored.sync_count + 1, connection_number = $2, applied_settings = $3
     WHERE stored.connection_number <= $2`,
    [bridgeId, connectionNumber, JSON.stringify(appliedSettings)],
  );
}

export async function recordPlanReceipt(database, bridgeId, revision) {
  await queryRows(
    database,
    'UPDATE bridge_syncs SET received_revision = $2 WHERE bridge_id = $1 AND received_revision < $2',
    [bridgeId, revision],
  );
}
