import { queryRows } from '../database/query.js';

export function listBridgeDevices(database, bridgeId) {
  return queryRows(database, 'SELECT id, local_id FROM devices WHERE bridge_id = $1', [bridgeId]);
}

/** Gives the bridge one of its site's detached devices for each of `localIds` that has any. */
export async function reattachDevices(database, bridge, localIds) {
  await queryRows(
    database,
    `UPDATE devices
     SET bridge_id = $1
     WHERE id IN (
       SELECT DISTINCT ON (local_id) id
       FROM devices
       WHERE site_id = $2 AND bridge_id IS NULL AND local_id = ANY ($3)
       ORDER BY local_id, online_changed_at DESC
     )`,
    [bridge.id, bridge.siteId, localIds],
  );
}

/** @returns {Promise<{ id: string }[]>} The devices that are new or were announced differently. */
export function upsertAnnouncedDevices(database, { bridge, announcements, now }) {
  return queryRows(
    database,
    `INSERT INTO devices (
       bridge_id, site_id, online_changed_at, announcement, local_id, name, kind, model, online,
       capabilities, modes, setpoint_range, min_fan_speed, max_fan_speed, temperature_medium,
       suggested_room_name, is_pilot_wire
     )
     SELECT $1, $2, $3, announcement, announced.*
     FROM jsonb_array_elements($4) AS announcement,
          jsonb_to_record(announcement) AS announced (
            "localId" text, name text, kind text, model text, online boolean,
            capabilities text[], modes text[], "setpointRange" jsonb, "minFanSpeed" integer,
            "maxFanSpeed" integer, "temperatureMedium" text, "suggestedRoomName" text,
            "isPilotWire" boolean
          )
     ON CONFLICT (bridge_id, local_id) DO UPDATE
     SET announcement = excluded.announcement,
         name = CASE WHEN devices.is_name_edited THEN devices.name ELSE excluded.name END,
         kind = CASE WHEN devices.is_kind_edited THEN devices.kind ELSE excluded.kind END,
         model = excluded.model,
         online = excluded.online,
         online_changed_at =
           CASE WHEN devices.online = excluded.online THEN devices.online_changed_at ELSE $3 END,
         capabilities = excluded.capabilities,
         modes = excluded.modes,
         setpoint_range = excluded.setpoint_range,
         min_fan_speed = excluded.min_fan_speed,
         max_fan_speed = excluded.max_fan_speed,
         temperature_medium = excluded.temperature_medium,
         suggested_room_name = excluded.suggested_room_name,
         is_pilot_wire = excluded.is_pilot_wire
     WHERE devices.announcement <> excluded.announcement OR devices.online <> excluded.online
     RETURNING id`,
    [bridge.id, bridge.siteId, now, JSON.stringify(announcements)],
  );
}

/** @returns {Promise<{ id: string }[]>} The devices that were online. */
export function markDevicesOffline(database, deviceIds, now) {
  return queryRows(
    database,
    `UPDATE devices
     SET online = false, online_changed_at = $2
     WHERE id = ANY ($1) AND online
     RETURNING id`,
    [deviceIds, now],
  );
}

export async function detachDevices(database, deviceIds) {
  await queryRows(
    database,
    'UPDATE devices SET bridge_id = NULL, room_id = NULL WHERE id = ANY ($1)',
    [deviceIds],
  );
}
