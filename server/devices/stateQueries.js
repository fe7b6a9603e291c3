import { READING_FIELDS } from '@inglenook/domain/deviceStates';
import { queryRows, queueStatement } from '../database/query.js';

const STATE_COLUMNS = `device_id, ts, temp_c, setpoint_c, mode, hot_water_pct, hot_water_litres,
  air_quality_index, co2ppm, fan_speed`;
// In the order of STATE_COLUMNS.
const STATE_FIELDS = ['deviceId', 'ts', ...READING_FIELDS];

function selectNewerValue(column) {
  return `CASE WHEN excluded.ts >= stored.ts THEN excluded.${column} ELSE stored.${column} END`;
}

export function listSiteStates(database, siteId) {
  return queryRows(
    database,
    `SELECT ${STATE_COLUMNS}
     FROM device_states
     JOIN devices ON devices.id = device_states.device_id
     WHERE devices.site_id = $1 AND devices.bridge_id IS NOT NULL`,
    [siteId],
  );
}

export function listStateHistory(database, deviceId, since) {
  return queryRows(
    database,
    `SELECT ${STATE_COLUMNS}
     FROM device_state_history
     WHERE device_id = $1 AND interval_start >= $2
     ORDER BY interval_start`,
    [deviceId, since],
  );
}

/**
 * Every acknowledgement runs this. The keys are JSON because PostgreSQL would plan the statement
 * again for each short array, and LIMIT keeps it from scanning the table instead of the index.
 *
 * @param {{ bridgeId: string, localId: string }[]} reports
 * @returns {Promise<object[]>} For each report that has a device, in order: its `reportIndex`, the
 *   device, and the `storedTsMs` of its current state, which costs less to parse than a Date.
 */
export function listReportingDevices(database, reports) {
  return queryRows(
    database,
    `SELECT ordinality::integer - 1 AS report_index, device.*
     FROM jsonb_array_elements($1) WITH ORDINALITY AS reports (key)
     CROSS JOIN LATERAL (
       SELECT id, site_id, kind, temperature_medium,
              round(date_part('epoch', ts) * 1000) AS stored_ts_ms
       FROM devices
       LEFT JOIN device_states ON device_states.device_id = devices.id
       WHERE bridge_id = key ->> 0 AND local_id = key ->> 1
       LIMIT 1
     ) AS device
     ORDER BY ordinality`,
    [JSON.stringify(reports.map(({ bridgeId, localId }) => [bridgeId, localId]))],
  );
}

/**
 * Writes current states and history in one statement. Of a device's states the newest `ts` wins,
 * and of equal ones the later in `states`.
 */
export async function upsertStates(database, states) {
  await queueStatement(
    database,
    `WITH received AS (
       SELECT *, date_bin('5 minutes', ts, 'epoch') AS interval_start
       FROM unnest(
         $1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[], $5::text[], $6::float8[],
         $7::float8[], $8::integer[], $9::integer[], $10::integer[]
       ) WITH ORDINALITY AS states (${STATE_COLUMNS})
     ), current_states AS (
       INSERT INTO device_states AS stored (${STATE_COLUMNS})
       SELECT DISTINCT ON (device_id) ${STATE_COLUMNS}
       FROM received
       ORDER BY device_id, ts DESC, ordinality DESC
       ON CONFLICT (device_id) DO UPDATE
       SET ts = excluded.ts,
           temp_c = excluded.temp_c,
           setpoint_c = excluded.setpoint_c,
           mode = excluded.mode,
           hot_water_pct = excluded.hot_water_pct,
           hot_water_litres = excluded.hot_water_litres,
           fan_speed = excluded.fan_speed,
           air_quality_index = excluded.air_quality_index,
           co2ppm = excluded.co2ppm
       WHERE excluded.ts >= stored.ts
     )
     INSERT INTO device_state_history AS stored (interval_start, ${STATE_COLUMNS})
     SELECT DISTINCT ON (device_id, interval_start)
            interval_start, device_id, ts, temp_c, setpoint_c, mode, hot_water_pct,
            hot_water_litres,
            max(air_quality_index) OVER same_interval, max(co2ppm) OVER same_interval, fan_speed
     FROM received
     WINDOW same_interval AS (PARTITION BY device_id, interval_start)
     ORDER BY device_id, interval_start, ts DESC, ordinality DESC
     ON CONFLICT (device_id, interval_start) DO UPDATE
     SET ts = greatest(stored.ts, excluded.ts),
         temp_c = ${selectNewerValue('temp_c')},
         setpoint_c = ${selectNewerValue('setpoint_c')},
         mode = ${selectNewerValue('mode')},
         hot_water_pct = ${selectNewerValue('hot_water_pct')},
         hot_water_litres = ${selectNewerValue('hot_water_litres')},
         fan_speed = ${selectNewerValue('fan_speed')},
         air_quality_index = greatest(stored.air_quality_index, excluded.air_quality_index),
         co2ppm = greatest(stored.co2ppm, excluded.co2ppm)`,
    STATE_FIELDS.map((field) => states.map((state) => state[field])),
  );
}

export async function deleteHistoryBefore(database, cutoff) {
  await queryRows(database, 'DELETE FROM device_state_history WHERE interval_start < $1', [cutoff]);
}
