import { queryRows } from '../database/query.js';

export async function markBridgeUsable(database, bridgeId) {
  await queryRows(database, 'UPDATE bridges SET usable = true WHERE id = $1', [bridgeId]);
}

export async function saveUpdateStatus(database, bridgeId, status) {
  const { state, version, progressPct = null, failureReason = null, expiresAt = null } = status;
  await queryRows(
    database,
    `UPDATE bridges
     SET update_state = $2, update_version = $3, update_progress_pct = $4,
         update_failure_reason = $5, update_expires_at = $6
     WHERE id = $1`,
    [bridgeId, state, version, progressPct, failureReason, expiresAt],
  );
}

/**
 * Also locks the registrations, so that a concurrent heartbeat cannot publish the previous status
 * after the failure.
 *
 * @returns {Promise<string[]>} The IDs of the bridges whose update has now failed.
 */
export async function failExpiredUpdates(database, now) {
  const bridges = await queryRows(
    database,
    `UPDATE bridges
     SET update_state = 'failed', update_failure_reason = 'timeout',
         update_progress_pct = NULL, update_expires_at = NULL
     WHERE id IN (
       SELECT id
       FROM bridges
       JOIN bridge_registrations USING (id)
       WHERE update_state = 'updating' AND update_expires_at <= $1
       FOR NO KEY UPDATE SKIP LOCKED
     )
     RETURNING id`,
    [now],
  );
  return bridges.map((bridge) => bridge.id);
}
