import { MAX_ROOM_COUNT } from '@inglenook/domain/limits';
import { runTransaction } from '../database/transaction.js';
import { requireBelowLimit } from '../http/apiError.js';
import { publishSiteChange } from '../realtime/events.js';
import { requireLockedSite } from '../sites/siteAccess.js';
import { requireLockedRoom } from './roomAccess.js';
import {
  deleteRoom,
  insertRoom,
  listSiteRooms,
  shiftRoomOrders,
  updateRoom,
} from './roomQueries.js';

/** Frees `newOrder` by moving the rooms in between one step towards the room's present order. */
function shiftOtherRooms(transaction, { siteId, order }, newOrder) {
  const shift =
    newOrder > order
      ? { minOrder: order + 1, maxOrder: newOrder, offset: -1 }
      : { minOrder: newOrder, maxOrder: order - 1, offset: 1 };
  return shiftRoomOrders(transaction, { siteId, ...shift });
}

export function createRoom({ pool }, { accountId, siteId, name }) {
  return runTransaction(pool, async (transaction) => {
    await requireLockedSite(transaction, accountId, siteId);
    const rooms = await listSiteRooms(transaction, siteId);
    requireBelowLimit(rooms.length, MAX_ROOM_COUNT, 'rooms per site');

    const order = rooms.length === 0 ? 0 : rooms.at(-1).order + 1;
    await publishSiteChange(transaction, siteId);
    return insertRoom(transaction, { siteId, name, order });
  });
}

export function editRoom({ pool }, { accountId, roomId, changes }) {
  return runTransaction(pool, async (transaction) => {
    const room = await requireLockedRoom(transaction, accountId, roomId);
    if (changes.order !== undefined) await shiftOtherRooms(transaction, room, changes.order);
    await publishSiteChange(transaction, room.siteId);
    return updateRoom(transaction, { ...room, ...changes });
  });
}

/** The room's devices become unassigned. */
export function removeRoom({ pool }, { accountId, roomId }) {
  return runTransaction(pool, async (transaction) => {
    const room = await requireLockedRoom(transaction, accountId, roomId);
    const rooms = await listSiteRooms(transaction, room.siteId);
    await shiftOtherRooms(transaction, room, rooms.at(-1).order);
    await deleteRoom(transaction, roomId);
    await publishSiteChange(transaction, room.siteId);
  });
}
