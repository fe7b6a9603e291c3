import { queryRows } from '../database/query.js';

// An index on a reading would slow every write of a state, so each query scans device_states once
// and joins only the rows that it finds.
const SELECT_READINGS = `
  SELECT devices.site_id, devices.id AS device_id, devices.name AS device_name, devices.room_id,
         rooms.name AS room_name, devices.online, capabilities, tank_volume_litres, last_seen,
         ts, air_quality_index, hot_water_pct, hot_water_litres
  FROM devices
  JOIN device_states ON device_states.device_id = devices.id
  JOIN bridge_registrations ON bridge_registrations.id = devices.bridge_id
  LEFT JOIN rooms ON rooms.id = devices.room_id`;

export function listColdReadings(database, belowC) {
  return queryRows(database, `${SELECT_READINGS} WHERE temp_c < $1 AND room_id IS NOT NULL`, [
    belowC,
  ]);
}

/** Lists the readings above `aboveIndex`, and those of `deviceIds` whatever their value. */
export function listAirReadings(database, aboveIndex, deviceIds) {
  return queryRows(
    database,
    `${SELECT_READINGS}
     WHERE devices.id IN (
       SELECT device_id FROM device_states WHERE air_quality_index > $1
       UNION ALL
       SELECT unnest($2::uuid[])
     )`,
    [aboveIndex, deviceIds],
  );
}

/** Lists the readings below `belowPct`, and those of `deviceIds` whatever their value. */
export function listHotWaterReadings(database, belowPct, deviceIds) {
  return queryRows(
    database,
    `${SELECT_READINGS}
     WHERE devices.id IN (
       SELECT device_id FROM device_states WHERE hot_water_pct < $1
       UNION ALL
       SELECT device_id
       FROM device_states
       JOIN devices ON devices.id = device_states.device_id
       WHERE hot_water_pct IS NULL
         AND hot_water_litres IS NOT NULL
         AND 100 * hot_water_litres < $1 * tank_volume_litres
       UNION ALL
       SELECT unnest($2::uuid[])
     )`,
    [belowPct, deviceIds],
  );
}

/** @returns {Promise<string[]>} */
export async function listActiveAbsenceSiteIds(database) {
  const absences = await queryRows(
    database,
    `SELECT site_id FROM absences WHERE status = 'active'`,
  );
  return absences.map((absence) => absence.siteId);
}

export function listUnseenBridges(database, maxLastSeen) {
  return queryRows(
    database,
    `SELECT site_id, id AS bridge_id, last_seen
     FROM bridges
     JOIN bridge_registrations USING (id)
     WHERE usable AND last_seen <= $1`,
    [maxLastSeen],
  );
}

export function listOfflineDevices(database, maxOfflineSince) {
  return queryRows(
    database,
    `SELECT site_id, devices.id, name, kind, modes, mode, last_seen
     FROM devices
     JOIN bridge_registrations ON bridge_registrations.id = devices.bridge_id
     LEFT JOIN device_states ON device_states.device_id = devices.id
     WHERE NOT online AND online_changed_at <= $1
     ORDER BY name`,
    [maxOfflineSince],
  );
}

/** `phase` is `start` for a device that should have its absence setting, else `return`. */
export function listAbsenceProblemDevices(database) {
  return queryRows(
    database,
    `SELECT devices.site_id, problems.absence_id, devices.id, devices.name, min(since) AS since,
            CASE WHEN bool_or(source = 'absenceStart') THEN 'start' ELSE 'return' END AS phase
     FROM absence_device_problems problems
     JOIN desired_settings USING (absence_id, device_id)
     JOIN devices ON devices.id = problems.device_id
     GROUP BY problems.absence_id, devices.id
     ORDER BY devices.name`,
  );
}

/** @returns {Promise<object[]>} The absences whose status has changed since the previous call. */
export function claimAbsenceChanges(transaction) {
  return queryRows(
    transaction,
    `WITH claimed AS (
       UPDATE absences
       SET reported_status = status
       WHERE id IN (
         SELECT id FROM absences WHERE status <> reported_status FOR NO KEY UPDATE SKIP LOCKED
       )
       RETURNING *
     )
     SELECT id, site_id, status, started_at, return_at FROM claimed ORDER BY sequence_number`,
  );
}
