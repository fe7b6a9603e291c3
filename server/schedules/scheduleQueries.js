import { queryRow, queryRows } from '../database/query.js';

/** @returns {Promise<object[]>} The Schedules of the rooms that have saved one. */
export function listSiteSchedules(database, siteIds) {
  return queryRows(
    database,
    `SELECT room_id, site_id, enabled, is_early_start_enabled, transitions
     FROM schedules
     JOIN rooms ON rooms.id = schedules.room_id
     WHERE site_id = ANY ($1)
     ORDER BY sort_order`,
    [siteIds],
  );
}

/**
 * @returns {Promise<object | null>} The Schedule, disabled and empty when none was saved; null
 *   unless the account owns the room.
 */
export function findAccountSchedule(database, accountId, roomId) {
  return queryRow(
    database,
    `SELECT rooms.id AS room_id, site_id,
            coalesce(enabled, false) AS enabled,
            coalesce(is_early_start_enabled, false) AS is_early_start_enabled,
            coalesce(transitions, '[]') AS transitions
     FROM rooms
     JOIN sites ON sites.id = rooms.site_id
     LEFT JOIN schedules ON schedules.room_id = rooms.id
     WHERE sites.account_id = $1 AND rooms.id = $2`,
    [accountId, roomId],
  );
}

export async function upsertSchedule(database, roomId, schedule) {
  await queryRows(
    database,
    `INSERT INTO schedules (room_id, enabled, is_early_start_enabled, transitions)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (room_id) DO UPDATE
     SET enabled = $2, is_early_start_enabled = $3, transitions = $4`,
    [roomId, schedule.enabled, schedule.isEarlyStartEnabled, JSON.stringify(schedule.transitions)],
  );
}
