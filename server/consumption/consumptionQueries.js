import { queryRow, queryRows } from '../database/query.js';

function splitRanges(ranges) {
  return [ranges.map((range) => range.startAt), ranges.map((range) => range.endAt)];
}

/**
 * A repeated sample replaces the stored one, and within `samples` the last one wins. Samples of a
 * device that the bridge has not announced are skipped.
 *
 * @param {string} bridgeId
 * @param {Array<{ localId: string, hourStart: Date, kWh: number }>} samples
 */
export async function upsertConsumptionSamples(database, bridgeId, samples) {
  await queryRows(
    database,
    `INSERT INTO consumption_samples AS stored (device_id, hour_start, kwh)
     SELECT DISTINCT ON (devices.id, sample.hour_start) devices.id, sample.hour_start, sample.kwh
     FROM unnest($2::text[], $3::timestamptz[], $4::numeric[])
       WITH ORDINALITY AS sample (local_id, hour_start, kwh, index)
     JOIN devices ON devices.bridge_id = $1 AND devices.local_id = sample.local_id
     ORDER BY devices.id, sample.hour_start, sample.index DESC
     ON CONFLICT (device_id, hour_start) DO UPDATE
     SET kwh = excluded.kwh
     WHERE stored.kwh <> excluded.kwh`,
    [
      bridgeId,
      samples.map((sample) => sample.localId),
      samples.map((sample) => sample.hourStart),
      samples.map((sample) => sample.kWh),
    ],
  );
}

/**
 * The lateral sum reads one index range per device and bucket, where a join would test every
 * sample against every bucket.
 *
 * @param {string} siteId
 * @param {Array<{ startAt: Date, endAt: Date }>} buckets
 * @returns {Promise<object[]>} Every device of the site, those of removed bridges too, by name.
 *   `bucketKWh` has one sum per bucket, null without samples.
 */
export function listDeviceConsumption(database, siteId, buckets) {
  return queryRows(
    database,
    `SELECT devices.id AS device_id, devices.name, devices.bridge_id, devices.capabilities,
       devices.room_id, rooms.name AS room_name,
       ARRAY(
         SELECT total.kwh::double precision
         FROM unnest($2::timestamptz[], $3::timestamptz[]) AS bucket (start_at, end_at)
         CROSS JOIN LATERAL (
           SELECT sum(kwh) AS kwh
           FROM consumption_samples
           WHERE device_id = devices.id AND hour_start >= bucket.start_at AND hour_start < bucket.end_at
         ) AS total
         ORDER BY bucket.start_at
       ) AS "bucketKWh"
     FROM devices
     LEFT JOIN rooms ON rooms.id = devices.room_id
     WHERE devices.site_id = $1
     ORDER BY devices.name`,
    [siteId, ...splitRanges(buckets)],
  );
}

/**
 * @param {string} siteId
 * @param {{ startAt: Date, endAt: Date, nextHourFraction: number }} range The sample at `endAt`
 *   counts in part, to match the running hour that a bridge reports.
 * @returns {Promise<number | null>} kWh; null without samples.
 */
export async function sumSiteConsumption(database, siteId, range) {
  const { kwh } = await queryRow(
    database,
    `SELECT round(sum(total.kwh), 6)::double precision AS kwh
     FROM devices
     CROSS JOIN LATERAL (
       SELECT sum(kwh) AS kwh
       FROM consumption_samples
       WHERE device_id = devices.id AND hour_start >= $2 AND hour_start < $3
       UNION ALL
       SELECT kwh * $4
       FROM consumption_samples
       WHERE device_id = devices.id AND hour_start >= $3 AND hour_start < $3 + interval '1 hour'
     ) AS total
     WHERE devices.site_id = $1`,
    [siteId, range.startAt, range.endAt, range.nextHourFraction],
  );
  return kwh;
}

/**
 * Each day's search stops at its first sample, and tries the devices that measure energy first.
 *
 * @param {string} siteId
 * @param {Array<{ startAt: Date, endAt: Date }>} days
 * @returns {Promise<boolean>} Whether one of `days` has no sample from any device of the site.
 */
export async function hasMissingDay(database, siteId, days) {
  const missingDay = await queryRow(
    database,
    `WITH site_devices AS MATERIALIZED (
       SELECT id FROM devices WHERE site_id = $1 ORDER BY 'energy' = ANY (capabilities) DESC
     )
     SELECT day.start_at
     FROM unnest($2::timestamptz[], $3::timestamptz[]) AS day (start_at, end_at)
     WHERE (
       SELECT sample.hour_start
       FROM site_devices
       CROSS JOIN LATERAL (
         SELECT hour_start
         FROM consumption_samples
         WHERE device_id = site_devices.id AND hour_start >= day.start_at AND hour_start < day.end_at
         ORDER BY hour_start
         LIMIT 1
       ) AS sample
       LIMIT 1
     ) IS NULL
     LIMIT 1`,
    [siteId, ...splitRanges(days)],
  );
  return missingDay !== null;
}
