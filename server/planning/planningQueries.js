import { queryRows } from '../database/query.js';
import { DEVICE_COLUMNS } from '../devices/deviceQueries.js';

/**
 * @returns {Promise<string[]>} The sites that have reached a deadline, have changed, or have a
 *   command result or a confirming state to review; the least recently planned first.
 */
export async function listDueSiteIds(database, now) {
  const sites = await queryRows(
    database,
    `WITH due AS (
       SELECT site_id FROM site_plans WHERE next_run_at <= $1
       UNION
       SELECT site_id FROM planning_requests
       UNION
       SELECT site_id
       FROM desired_settings desired
       JOIN devices ON devices.id = desired.device_id
       JOIN commands ON commands.id = desired.command_id
       WHERE desired.command_id IS NOT NULL AND commands.status <> 'pending'
       UNION
       SELECT site_id
       FROM desired_settings desired
       JOIN devices ON devices.id = desired.device_id
       JOIN device_states states USING (device_id)
       WHERE desired.status = 'pending' AND NOT is_command_required AND devices.online
         AND states.ts > desired.apply_at
         AND (field, value) IN (
           ('mode', mode), ('fanSpeed', fan_speed::text), ('setpointC', states.setpoint_c::text)
         )
         AND (desired.setpoint_c = states.setpoint_c) IS NOT FALSE
     )
     SELECT site_id
     FROM due
     LEFT JOIN site_plans USING (site_id)
     WHERE suspended_until IS NULL OR suspended_until <= $1
     ORDER BY planned_at`,
    [now],
  );
  return sites.map((site) => site.siteId);
}

/** @returns {Promise<string[]>} Those of `siteIds` that no other transaction has locked. */
export async function claimSites(transaction, siteIds) {
  const sites = await queryRows(
    transaction,
    'SELECT id FROM sites WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED',
    [siteIds],
  );
  return sites.map((site) => site.id);
}

/** @returns {Promise<string[]>} The IDs of the devices that came back online. */
export async function deletePlanningRequests(transaction, siteIds) {
  const devices = await queryRows(
    transaction,
    `WITH requests AS (DELETE FROM planning_requests WHERE site_id = ANY ($1) RETURNING *)
     SELECT reconnected_device_id AS id FROM requests WHERE reconnected_device_id IS NOT NULL`,
    [siteIds],
  );
  return devices.map((device) => device.id);
}

export async function requestPlanning(database, siteId) {
  await queryRows(database, 'SELECT request_planning($1)', [siteId]);
}

export function listPlanningSites(database, siteIds) {
  return queryRows(
    database,
    `SELECT id, timezone, is_schedule_paused, planned_at,
            coalesce(site_warm_ups.devices, '{}') AS warm_ups_by_device_id
     FROM sites
     LEFT JOIN site_plans ON site_plans.site_id = sites.id
     LEFT JOIN site_warm_ups ON site_warm_ups.site_id = sites.id
     WHERE id = ANY ($1)`,
    [siteIds],
  );
}

/**
 * LIMIT makes PostgreSQL look each state up; for a plain join it may scan the states of all sites.
 *
 * @returns {Promise<object[]>} Each Device with the fields of its state that planning reads.
 */
export function listPlanningDevices(database, siteIds) {
  return queryRows(
    database,
    `SELECT ${DEVICE_COLUMNS}, ts, temp_c, setpoint_c, mode, fan_speed
     FROM devices
     LEFT JOIN LATERAL (
       SELECT * FROM device_states WHERE device_id = devices.id LIMIT 1
     ) AS state ON true
     WHERE site_id = ANY ($1) AND bridge_id IS NOT NULL
     ORDER BY local_id, id`,
    [siteIds],
  );
}

/** @param {{ id: string, plannedAt: Date, nextRunAt: Date | null }[]} sites */
export async function saveSitePlans(database, sites) {
  await queryRows(
    database,
    `WITH plans AS (
       SELECT *
       FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
         AS plans (site_id, planned_at, next_run_at)
     ), finished AS (
       DELETE FROM site_plans
       WHERE site_id IN (SELECT site_id FROM plans WHERE next_run_at IS NULL)
     )
     INSERT INTO site_plans (site_id, planned_at, next_run_at)
     SELECT * FROM plans WHERE next_run_at IS NOT NULL
     ON CONFLICT (site_id) DO UPDATE
     SET planned_at = excluded.planned_at, next_run_at = excluded.next_run_at, suspended_until = NULL`,
    [
      sites.map((site) => site.id),
      sites.map((site) => site.plannedAt),
      sites.map((site) => site.nextRunAt),
    ],
  );
}

export async function suspendPlanning(database, siteId, suspendedUntil) {
  await queryRows(database, 'UPDATE site_plans SET suspended_until = $2 WHERE site_id = $1', [
    siteId,
    suspendedUntil,
  ]);
}
