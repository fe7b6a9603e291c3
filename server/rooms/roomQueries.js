import { queryRow, queryRows } from '../database/query.js';

const ROOM_COLUMNS = 'rooms.id, rooms.site_id, rooms.name, rooms.sort_order AS "order"';
// Averages the air temperatures of the online devices whose bridge was seen since $2.
const SELECT_ROOM_TEMPERATURES = `
  SELECT rooms.site_id, rooms.id AS room_id, rooms.name AS room_name,
         avg(temp_c) FILTER (
           WHERE online AND last_seen >= $2 AND temperature_medium = 'air' AND kind <> 'waterHeater'
         ) AS temp_c
  FROM rooms
  JOIN devices ON devices.room_id = rooms.id
  JOIN device_states ON device_states.device_id = devices.id
  JOIN bridge_registrations ON bridge_registrations.id = devices.bridge_id`;

export function listSiteRooms(database, siteId) {
  return queryRows(
    database,
    `SELECT ${ROOM_COLUMNS} FROM rooms WHERE site_id = $1 ORDER BY sort_order`,
    [siteId],
  );
}

export function findRoom(database, roomId) {
  return queryRow(database, `SELECT ${ROOM_COLUMNS} FROM rooms WHERE id = $1`, [roomId]);
}

/** @returns {Promise<{ id: string } | null>} Null unless the account owns the room. */
export function lockRoomSite(transaction, accountId, roomId) {
  return queryRow(
    transaction,
    `SELECT id
     FROM sites
     WHERE account_id = $1 AND id = (SELECT site_id FROM rooms WHERE id = $2)
     FOR NO KEY UPDATE`,
    [accountId, roomId],
  );
}

/** `tempC` is null for a room without a usable reading. */
export function listRoomTemperatures(database, roomIds, minLastSeen) {
  return queryRows(
    database,
    `${SELECT_ROOM_TEMPERATURES} WHERE rooms.id = ANY ($1) GROUP BY rooms.id`,
    [roomIds, minLastSeen],
  );
}

/** @returns {Promise<object[]>} The rooms that have a usable reading, the coldest first. */
export function listSiteRoomTemperatures(database, siteIds, minLastSeen) {
  return queryRows(
    database,
    `SELECT *
     FROM (${SELECT_ROOM_TEMPERATURES} WHERE rooms.site_id = ANY ($1) GROUP BY rooms.id) AS rooms
     WHERE temp_c IS NOT NULL
     ORDER BY temp_c`,
    [siteIds, minLastSeen],
  );
}

export function insertRoom(database, { siteId, name, order }) {
  return queryRow(
    database,
    `INSERT INTO rooms (site_id, name, sort_order) VALUES ($1, $2, $3) RETURNING ${ROOM_COLUMNS}`,
    [siteId, name, order],
  );
}

export function updateRoom(database, { id, name, order }) {
  return queryRow(
    database,
    `UPDATE rooms SET name = $2, sort_order = $3 WHERE id = $1 RETURNING ${ROOM_COLUMNS}`,
    [id, name, order],
  );
}

/** Adds `offset` to each order from `minOrder` to `maxOrder`. */
export async function shiftRoomOrders(database, { siteId, minOrder, maxOrder, offset }) {
  await queryRows(
    database,
    `UPDATE rooms
     SET sort_order = sort_order + $4
     WHERE site_id = $1 AND sort_order BETWEEN $2 AND $3`,
    [siteId, minOrder, maxOrder, offset],
  );
}

export async function deleteRoom(database, roomId) {
  await queryRows(database, 'DELETE FROM rooms WHERE id = $1', [roomId]);
}
