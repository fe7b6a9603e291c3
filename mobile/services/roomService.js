import { updateDevice } from '../api/deviceApi';
import { createRoom, updateRoom } from '../api/roomApi';
import { getSelectedSiteId, useSiteStore } from '../stores/siteStore';

/** @returns {Promise<object>} The new last room of the selected site. */
export function addRoom(name) {
  return createRoom({ siteId: getSelectedSiteId(), name });
}

/**
 * Safe to repeat after a partial failure.
 *
 * @param {object} edit
 * @param {string} edit.roomId
 * @param {string} edit.name
 * @param {number} edit.order The room's index on Home.
 * @param {string[]} edit.deviceIds Moved to the room; its other devices become unassigned.
 */
export async function saveRoom({ roomId, name, order, deviceIds }) {
  const { devices } = useSiteStore.getState();
  const moves = devices
    .filter((device) => deviceIds.includes(device.id) !== (device.roomId === roomId))
    .map(({ id }) => ({ deviceId: id, roomId: deviceIds.includes(id) ? roomId : null }));

  await updateRoom({ roomId, name, order });
  await Promise.all(moves.map(updateDevice));
}

/** Moves `device` to the room named by its `suggestedRoomName`, which is created if necessary. */
export async function acceptRoomSuggestion({ id, suggestedRoomName }) {
  const { rooms } = useSiteStore.getState();
  const existingRoom = rooms.find(
    ({ name }) => name.toLowerCase() === suggestedRoomName.toLowerCase(),
  );
  const room = existingRoom ?? (await addRoom(suggestedRoomName));
  await updateDevice({ deviceId: id, roomId: room.id });
}
