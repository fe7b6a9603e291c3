import { queryRow, queryRows } from '../database/query.js';

/**
 * @returns {Promise<{ departureAt: Date | null, historyEndAt: Date | null, devices: object }>} What
 *   was last learned, and the start of the site's active absence.
 */
export function findSiteWarmUps(database, siteId) {
  return queryRow(
    database,
    `SELECT absences.start_at AS departure_at, history_end_at, coalesce(devices, '{}') AS devices
     FROM sites
     LEFT JOIN absences ON absences.site_id = sites.id AND status = 'active'
     LEFT JOIN site_warm_ups ON site_warm_ups.site_id = sites.id
     WHERE sites.id = $1`,
    [siteId],
  );
}

/**
 * Locks a site that uses warm-up profiles and needs new ones: they end before its departure, or,
 * outside an absence, before `minHistoryEndAt`.
 *
 * @returns {Promise<{ id: string } | null>}
 */
export function claimSiteWithOutdatedWarmUps(transaction, minHistoryEndAt) {
  return queryRow(
    transaction,
    `SELECT sites.id
     FROM site_warm_ups
     JOIN sites ON sites.id = site_warm_ups.site_id
     LEFT JOIN absences ON absences.site_id = sites.id AND status IN ('scheduled', 'active')
     WHERE history_end_at < CASE WHEN status = 'active' THEN start_at ELSE $1 END
       AND (is_preheat_enabled OR EXISTS (
         SELECT
         FROM schedules
         JOIN rooms ON rooms.id = schedules.room_id
         WHERE rooms.site_id = sites.id AND enabled AND is_early_start_enabled
       ))
     LIMIT 1
     FOR NO KEY UPDATE OF sites SKIP LOCKED`,
    [minHistoryEndAt],
  );
}

export function listHeatingHistory(database, { deviceId, from, to }) {
  return queryRows(
    database,
    `SELECT ts, temp_c, setpoint_c, mode
     FROM device_state_history
     WHERE device_id = $1 AND interval_start BETWEEN $2 AND $3 AND ts <= $3
     ORDER BY interval_start`,
    [deviceId, from, to],
  );
}

export async function upsertSiteWarmUps(database, { siteId, historyEndAt, devices }) {
  await queryRows(
    database,
    `INSERT INTO site_warm_ups (site_id, history_end_at, devices)
     VALUES ($1, $2, $3)
     ON CONFLICT (site_id) DO UPDATE SET history_end_at = $2, devices = $3`,
    [siteId, historyEndAt, JSON.stringify(devices)],
  );
}
