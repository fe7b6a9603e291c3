import { queryRow, queryRows } from '../database/query.js';

const ABSENCE_COLUMNS = `absences.id, site_id, start_at, return_at, status, is_ventilation_enabled,
  is_preheat_enabled, started_at, ended_at, entries, progress, revision`;

export function findAccountAbsence(database, accountId, absenceId) {
  return queryRow(
    database,
    `SELECT ${ABSENCE_COLUMNS}
     FROM absences
     JOIN sites ON sites.id = absences.site_id
     WHERE sites.account_id = $1 AND absences.id = $2`,
    [accountId, absenceId],
  );
}

/** @returns {Promise<object[]>} The last absence created on each of the sites that have any. */
export function listLatestAbsences(database, siteIds) {
  return queryRows(
    database,
    `SELECT latest.*
     FROM unnest($1::uuid[]) AS sites (id),
          LATERAL (
            SELECT ${ABSENCE_COLUMNS}
            FROM absences
            WHERE site_id = sites.id
            ORDER BY sequence_number DESC
            LIMIT 1
          ) AS latest`,
    [siteIds],
  );
}

export async function upsertAbsences(database, absences) {
  await queryRows(
    database,
    `INSERT INTO absences (
       id, site_id, start_at, return_at, status, is_ventilation_enabled, is_preheat_enabled,
       started_at, ended_at, entries, progress, revision
     )
     SELECT *
     FROM jsonb_to_recordset($1) AS changed (
       id uuid, "siteId" uuid, "startAt" timestamptz, "returnAt" timestamptz, status text,
       "isVentilationEnabled" boolean, "isPreheatEnabled" boolean, "startedAt" timestamptz,
       "endedAt" timestamptz, entries jsonb, progress jsonb, revision integer
     )
     ON CONFLICT (id) DO UPDATE
     SET start_at = excluded.start_at,
         return_at = excluded.return_at,
         status = excluded.status,
         is_ventilation_enabled = excluded.is_ventilation_enabled,
         is_preheat_enabled = excluded.is_preheat_enabled,
         started_at = excluded.started_at,
         ended_at = excluded.ended_at,
         entries = excluded.entries,
         progress = excluded.progress,
         revision = excluded.revision`,
    [JSON.stringify(absences)],
  );
}

/**
 * @returns {Promise<{ siteId: string, deviceCount: number }[]>} The sites that have had devices
 *   unconfirmed, or not following an absence, since `maxSince` or earlier.
 */
export function countProblemDevices(database, siteIds, maxSince) {
  return queryRows(
    database,
    `SELECT site_id, count(DISTINCT device_id)::integer AS device_count
     FROM absence_device_problems
     WHERE site_id = ANY ($1) AND since <= $2
     GROUP BY site_id`,
    [siteIds, maxSince],
  );
}
