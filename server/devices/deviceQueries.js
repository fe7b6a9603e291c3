import { queryRow, queryRows } from '../database/query.js';

/** The fields of the API's Device. */
export const DEVICE_COLUMNS = `
  devices.id, devices.site_id, devices.bridge_id, devices.local_id, devices.room_id, devices.name,
  devices.model, devices.kind, devices.online, devices.online_changed_at, devices.capabilities,
  devices.modes, devices.setpoint_range, devices.min_fan_speed, devices.max_fan_speed,
  devices.temperature_medium, devices.suggested_room_name, devices.is_pilot_wire,
  devices.heat_pump_id, devices.tank_volume_litres,
  CASE WHEN devices.is_pilot_wire THEN 'pilotWire' ELSE devices.kind END
    || ':' || devices.model AS guide_id`;

/** Leaves out the devices of removed bridges. */
export function listSiteDevices(database, siteId) {
  return queryRows(
    database,
    `SELECT ${DEVICE_COLUMNS}
     FROM devices
     WHERE site_id = $1 AND bridge_id IS NOT NULL
     ORDER BY name, local_id, id`,
    [siteId],
  );
}

export function findDevice(database, deviceId) {
  return queryRow(
    database,
    `SELECT ${DEVICE_COLUMNS} FROM devices WHERE id = $1 AND bridge_id IS NOT NULL`,
    [deviceId],
  );
}

export function findAccountDevice(database, accountId, deviceId) {
  return queryRow(
    database,
    `SELECT ${DEVICE_COLUMNS}
     FROM devices
     JOIN sites ON sites.id = devices.site_id
     WHERE sites.account_id = $1 AND devices.id = $2 AND devices.bridge_id IS NOT NULL`,
    [accountId, deviceId],
  );
}

/** A name or kind that this changes is the user's from then on: announcements keep it. */
export async function updateDevice(database, device) {
  const { id, name, kind, roomId, heatPumpId, tankVolumeLitres } = device;
  await queryRows(
    database,
    `UPDATE devices
     SET name = $2, is_name_edited = is_name_edited OR name <> $2,
         kind = $3, is_kind_edited = is_kind_edited OR kind <> $3,
         room_id = $4, heat_pump_id = $5, tank_volume_litres = $6
     WHERE id = $1`,
    [id, name, kind, roomId, heatPumpId, tankVolumeLitres],
  );
}

export async function detachBridgeDevices(database, bridgeIds) {
  await queryRows(
    database,
    'UPDATE devices SET bridge_id = NULL, room_id = NULL, online = false WHERE bridge_id = ANY ($1)',
    [bridgeIds],
  );
}

/** Clears each `heatPumpId` that a change of kind or a removal has made invalid. */
export async function clearInvalidHeatPumpIds(database, siteId) {
  await queryRows(
    database,
    `UPDATE devices
     SET heat_pump_id = NULL
     FROM devices AS pumps
     WHERE devices.site_id = $1
       AND devices.bridge_id IS NOT NULL
       AND pumps.id = devices.heat_pump_id
       AND (devices.kind = 'heatPump' OR pumps.kind <> 'heatPump' OR pumps.bridge_id IS NULL)`,
    [siteId],
  );
}
