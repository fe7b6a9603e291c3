// What the API cannot do, such as writing the past. Everything else is seeded through the API.
import { runTransaction } from '../../server/database/transaction.js';

export async function countAccounts(pool, accountIds) {
  const { rowCount } = await pool.query('SELECT FROM accounts WHERE id = ANY($1)', [accountIds]);
  return rowCount;
}

export async function deleteAccounts(pool, emails) {
  const siteIdsSql = `
    SELECT sites.id
    FROM sites
    JOIN accounts ON accounts.id = sites.account_id
    WHERE accounts.email = ANY($1)`;
  await runTransaction(pool, async (transaction) => {
    await transaction.query(`DELETE FROM devices WHERE site_id IN (${siteIdsSql})`, [emails]);
    await transaction.query(`DELETE FROM bridges WHERE site_id IN (${siteIdsSql})`, [emails]);
    await transaction.query('DELETE FROM accounts WHERE email = ANY($1)', [emails]);
  });
}

export async function clearRateLimits(pool) {
  await pool.query('DELETE FROM rate_limits');
}

/** @param {object[]} states DeviceState records without `mode`, which is taken from the device. */
export async function insertHistory(pool, states) {
  await pool.query(
    `INSERT INTO device_state_history (
       device_id, interval_start, ts, temp_c, setpoint_c, mode,
       hot_water_pct, air_quality_index, co2ppm, fan_speed)
     SELECT devices.id, state.ts, state.ts, "tempC", "setpointC", device_states.mode,
       "hotWaterPct", "airQualityIndex", state.co2ppm, "fanSpeed"
     FROM json_to_recordset($1) AS state(
       "deviceId" uuid, ts timestamptz, "tempC" float8, "setpointC" float8,
       "hotWaterPct" float8, "airQualityIndex" float8, co2ppm float8, "fanSpeed" integer)
     JOIN devices ON devices.id = "deviceId" AND devices.bridge_id IS NOT NULL
     JOIN device_states ON device_states.device_id = devices.id
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(states)],
  );
}

/** @param {object[]} samples ConsumptionSample records; those of unmetered devices are skipped. */
export async function insertSamples(pool, samples) {
  await pool.query(
    `INSERT INTO consumption_samples (device_id, hour_start, kwh)
     SELECT devices.id, "hourStart", round("kWh", 3)
     FROM json_to_recordset($1) AS sample("deviceId" uuid, "hourStart" timestamptz, "kWh" numeric)
     JOIN devices ON devices.id = "deviceId" AND devices.bridge_id IS NOT NULL
     WHERE 'energy' = ANY(devices.capabilities)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(samples)],
  );
}

/** Makes it as if the bridge had sent nothing since `lastSeen`. */
export async function backdateBridge(pool, bridgeId, lastSeen) {
  await pool.query(
    `WITH bridge_devices AS (
       SELECT id FROM devices WHERE bridge_id = $1
     ), states AS (
       UPDATE device_states SET ts = $2 WHERE device_id IN (TABLE bridge_devices)
     ), history AS (
       DELETE FROM device_state_history WHERE device_id IN (TABLE bridge_devices) AND ts > $2
     ), samples AS (
       DELETE FROM consumption_samples WHERE device_id IN (TABLE bridge_devices) AND hour_start > $2
     )
     UPDATE bridge_registrations SET last_seen = $2 WHERE id = $1`,
    [bridgeId, lastSeen],
  );
}

export async function isBridgeConnected(pool, bridgeId) {
  const { rowCount } = await pool.query(
    'SELECT FROM bridge_registrations WHERE id = $1 AND is_connected',
    [bridgeId],
  );
  return rowCount > 0;
}

/** @returns {Promise<{ id: number, name: string }[]>} The cities that an account or a site uses. */
export async function listChosenCities(pool) {
  const { rows } = await pool.query(
    `SELECT id, name
     FROM cities
     WHERE id IN (SELECT city_id FROM accounts UNION SELECT city_id FROM sites)`,
  );
  return rows;
}
