import { queryRow, queryRows } from '../database/query.js';

const COMMAND_COLUMNS =
  'commands.id, device_id, field, value, status, reason, sent_at, resolved_at';
const RESULT_COLUMNS = 'commands.id, device_id, field, status, reason, devices.site_id';

// The mode that the row of `devices` will have once its pending command is applied.
const EXPECTED_MODE = `coalesce(
  (SELECT value FROM commands WHERE device_id = devices.id AND field = 'mode' AND status = 'pending'),
  (SELECT mode FROM device_states WHERE device_id = devices.id)
)`;

/**
 * Reads all that accepting a command needs in one round trip, and locks the device's site.
 *
 * @returns {Promise<object | null>} The Device's fields that validate and route a command, with
 *   `expectedMode`, `bridgeLastSeen` and `isCommandIdUsed`; null unless the account owns it.
 */
export function lockCommandTarget(transaction, accountId, { id, deviceId }) {
  return queryRow(
    transaction,
    `SELECT devices.id, site_id, bridge_id, local_id, kind, capabilities, modes, setpoint_range,
            min_fan_speed, max_fan_speed, heat_pump_id,
            ${EXPECTED_MODE} AS expected_mode,
            bridge_registrations.last_seen AS bridge_last_seen,
            EXISTS (SELECT FROM commands WHERE id = $3) AS is_command_id_used
     FROM devices
     JOIN sites ON sites.id = devices.site_id
     JOIN bridge_registrations ON bridge_registrations.id = devices.bridge_id
     WHERE sites.account_id = $1 AND devices.id = $2
     FOR NO KEY UPDATE OF sites`,
    [accountId, deviceId, id],
  );
}

/** @returns {Promise<{ deviceId: string, mode: string | null }[]>} */
export function listExpectedModes(database, siteId) {
  return queryRows(
    database,
    `SELECT id AS device_id, ${EXPECTED_MODE} AS mode FROM devices WHERE site_id = $1`,
    [siteId],
  );
}

export function findCommand(database, accountId, commandId) {
  return queryRow(
    database,
    `SELECT ${COMMAND_COLUMNS}
     FROM commands
     JOIN devices ON devices.id = commands.device_id
     JOIN sites ON sites.id = devices.site_id
     WHERE sites.account_id = $1 AND commands.id = $2`,
    [accountId, commandId],
  );
}

export function listPendingCommands(database, bridgeId) {
  return queryRows(
    database,
    `SELECT commands.id, local_id, field, value, expires_at, sequence_number::float8
     FROM commands
     JOIN devices ON devices.id = commands.device_id
     WHERE devices.bridge_id = $1 AND status = 'pending'
     ORDER BY sequence_number`,
    [bridgeId],
  );
}

/** The inner LIMIT makes PostgreSQL look each device up, and not scan the commands of all sites. */
export async function hasPendingCommand(database, bridgeId) {
  const command = await queryRow(
    database,
    `SELECT command.id
     FROM devices
     CROSS JOIN LATERAL (
       SELECT id FROM commands WHERE device_id = devices.id AND status = 'pending' LIMIT 1
     ) AS command
     WHERE bridge_id = $1
     LIMIT 1`,
    [bridgeId],
  );
  return command !== null;
}

/**
 * @returns {Promise<object[]>} The inserted Commands, with their `sequenceNumber`: those whose field
 *   had no pending one.
 */
export function insertCommands(database, commands, { sentAt, expiresAt }) {
  return queryRows(
    database,
    `INSERT INTO commands (id, device_id, field, value, source, sent_at, expires_at)
     SELECT id, "deviceId", field, value, source, $2, $3
     FROM json_to_recordset($1) AS (id uuid, "deviceId" uuid, field text, value text, source text)
     ON CONFLICT (device_id, field) WHERE status = 'pending' DO NOTHING
     RETURNING ${COMMAND_COLUMNS}, sequence_number::float8`,
    [JSON.stringify(commands), sentAt, expiresAt],
  );
}

// Each of the next four queries resolves pending commands and returns their results.

export function supersedeCommands(database, newCommands, now) {
  return queryRows(
    database,
    `UPDATE commands
     SET status = 'failed', reason = 'superseded', resolved_at = $3
     FROM devices
     WHERE devices.id = device_id
       AND (device_id, field) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))
       AND status = 'pending'
     RETURNING ${RESULT_COLUMNS}`,
    [newCommands.map(({ deviceId }) => deviceId), newCommands.map(({ field }) => field), now],
  );
}

export function resolveCommand(database, { bridgeId, id, status, reason, now }) {
  return queryRows(
    database,
    `UPDATE commands
     SET status = $3, reason = $4, resolved_at = $5
     FROM devices
     WHERE devices.id = device_id AND bridge_id = $1 AND commands.id = $2 AND status = 'pending'
     RETURNING ${RESULT_COLUMNS}, source`,
    [bridgeId, id, status, reason, now],
  );
}

export function failBridgeCommands(database, bridgeIds, now) {
  return queryRows(
    database,
    `UPDATE commands
     SET status = 'failed', reason = 'bridgeRemoved', resolved_at = $2
     FROM devices
     WHERE devices.id = device_id AND bridge_id = ANY ($1) AND status = 'pending'
     RETURNING ${RESULT_COLUMNS}`,
    [bridgeIds, now],
  );
}

export function timeOutExpiredCommands(database, now) {
  return queryRows(
    database,
    `UPDATE commands
     SET status = 'timedOut', resolved_at = $1
     FROM devices
     WHERE devices.id = device_id
       AND commands.id IN (
         SELECT id
         FROM commands
         WHERE status = 'pending' AND expires_at <= $1
         FOR UPDATE SKIP LOCKED
       )
     RETURNING ${RESULT_COLUMNS}`,
    [now],
  );
}

export async function deleteCommandsResolvedBefore(database, cutoff) {
  await queryRows(database, 'DELETE FROM commands WHERE resolved_at < $1', [cutoff]);
}
