import { queryRows } from '../database/query.js';

const SETTING_COLUMNS = `device_id, field, value, setpoint_c, source, absence_id, slot_key,
  apply_at, status, pending_since, resolved_at, attempt_count, next_attempt_at, is_command_required,
  deviated_at, reapply_until, unchanged_reading`;

/** @returns {Promise<import('@inglenook/domain/desiredSettings').DesiredSetting[]>} */
export function listDesiredSettings(database, siteIds) {
  return queryRows(
    database,
    `SELECT ${SETTING_COLUMNS},
            (
              SELECT json_build_object(
                'id', id, 'field', field, 'value', value, 'source', source, 'status', status
              )
              FROM commands
              WHERE id = command_id
            ) AS command
     FROM desired_settings
     JOIN devices ON devices.id = device_id
     WHERE site_id = ANY ($1)`,
    [siteIds],
  );
}

/**
 * The inner LIMIT makes PostgreSQL look each device up, and not scan the settings of all sites.
 *
 * @returns {Promise<object[]>} The DesiredSettings of online devices whose first command is due, at
 *   most one per device, with `localId` and `siteId`.
 */
export function listUnsentSettings(database, bridgeId, { now, maxCount }) {
  return queryRows(
    database,
    `SELECT desired.*, local_id, site_id
     FROM devices
     CROSS JOIN LATERAL (
       SELECT ${SETTING_COLUMNS}
       FROM desired_settings
       WHERE device_id = devices.id AND status = 'pending' AND command_id IS NULL
         AND attempt_count = 0 AND next_attempt_at <= $2
       LIMIT 1
     ) AS desired
     WHERE bridge_id = $1 AND online
     ORDER BY local_id
     LIMIT $3`,
    [bridgeId, now, maxCount],
  );
}

export async function upsertDesiredSettings(database, desiredSettings) {
  await queryRows(
    database,
    `INSERT INTO desired_settings (${SETTING_COLUMNS}, command_id)
     SELECT "deviceId", field, value, "setpointC", source, "absenceId", "slotKey", "applyAt", status,
            "pendingSince", "resolvedAt", "attemptCount", "nextAttemptAt", "isCommandRequired",
            "deviatedAt", "reapplyUntil", "unchangedReading", (command ->> 'id')::uuid
     FROM jsonb_to_recordset($1) AS desired (
       "deviceId" uuid, field text, value text, "setpointC" float8, source text, "absenceId" uuid,
       "slotKey" text, "applyAt" timestamptz, status text, "pendingSince" timestamptz,
       "resolvedAt" timestamptz, "attemptCount" integer, "nextAttemptAt" timestamptz,
       "isCommandRequired" boolean, "deviatedAt" timestamptz, "reapplyUntil" timestamptz,
       "unchangedReading" jsonb, command jsonb
     )
     ON CONFLICT (device_id, field) DO UPDATE
     SET value = excluded.value,
         setpoint_c = excluded.setpoint_c,
         source = excluded.source,
         absence_id = excluded.absence_id,
         slot_key = excluded.slot_key,
         apply_at = excluded.apply_at,
         status = excluded.status,
         pending_since = excluded.pending_since,
         resolved_at = excluded.resolved_at,
         command_id = excluded.command_id,
         attempt_count = excluded.attempt_count,
         next_attempt_at = excluded.next_attempt_at,
         is_command_required = excluded.is_command_required,
         deviated_at = excluded.deviated_at,
         reapply_until = excluded.reapply_until,
         unchanged_reading = excluded.unchanged_reading`,
    [JSON.stringify(desiredSettings)],
  );
}

export async function deleteDesiredSettings(database, desiredSettings) {
  await queryRows(
    database,
    `DELETE FROM desired_settings
     WHERE (device_id, field) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`,
    [desiredSettings.map(({ deviceId }) => deviceId), desiredSettings.map(({ field }) => field)],
  );
}
