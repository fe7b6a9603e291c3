import { queryRow, queryRows } from '../database/query.js';

export function findWeatherSnapshot(database, cityId) {
  return queryRow(
    database,
    `SELECT cities.name AS city, temp_c, condition, fetched_at
     FROM weather_snapshots
     JOIN cities ON cities.id = city_id
     WHERE city_id = $1`,
    [cityId],
  );
}

export function findOutdoorAir(database, cityId) {
  return queryRow(
    database,
    `SELECT cities.name AS city, pm25, no2, measured_at
     FROM outdoor_air_measurements
     JOIN cities ON cities.id = city_id
     WHERE city_id = $1`,
    [cityId],
  );
}

/**
 * Keeps the newest snapshot of each city.
 *
 * @param {Array<{ cityId: number, tempC: number, condition: string, fetchedAt: Date }>} snapshots
 * @param {Date} now Caps `fetchedAt`, so that a time in the future cannot block later snapshots.
 */
export async function upsertWeatherSnapshots(database, snapshots, now) {
  await queryRows(
    database,
    `INSERT INTO weather_snapshots AS stored (city_id, temp_c, condition, fetched_at)
     SELECT DISTINCT ON ("cityId") "cityId", "tempC", condition, least("fetchedAt", $2)
     FROM json_to_recordset($1) AS snapshot (
       "cityId" integer, "tempC" double precision, condition text, "fetchedAt" timestamptz
     )
     ORDER BY "cityId", "fetchedAt" DESC
     ON CONFLICT (city_id) DO UPDATE
     SET temp_c = excluded.temp_c, condition = excluded.condition, fetched_at = excluded.fetched_at
     WHERE excluded.fetched_at >= stored.fetched_at`,
    [JSON.stringify(snapshots), now],
  );
}

/**
 * Keeps the newest measurement of each city.
 *
 * @param {Array<{ cityId: number, pm25: number, no2: number, measuredAt: Date }>} measurements
 * @param {Date} now Caps `measuredAt`.
 */
export async function upsertOutdoorAir(database, measurements, now) {
  await queryRows(
    database,
    `INSERT INTO outdoor_air_measurements AS stored (city_id, pm25, no2, measured_at)
     SELECT DISTINCT ON ("cityId") "cityId", pm25, no2, least("measuredAt", $2)
     FROM json_to_recordset($1) AS measurement (
       "cityId" integer, pm25 double precision, no2 double precision, "measuredAt" timestamptz
     )
     ORDER BY "cityId", "measuredAt" DESC
     ON CONFLICT (city_id) DO UPDATE
     SET pm25 = excluded.pm25, no2 = excluded.no2, measured_at = excluded.measured_at
     WHERE excluded.measured_at >= stored.measured_at`,
    [JSON.stringify(measurements), now],
  );
}
