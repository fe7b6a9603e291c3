import { requireFound } from '../http/apiError.js';
import { findRoom, lockRoomSite } from './roomQueries.js';

/**
 * Locks the room's site, then reads the room.
 *
 * @param {Transaction} transaction
 * @param {string} accountId
 * @param {string} roomId
 * @returns {Promise<object>} The Room.
 * @throws {ApiError} 404 unless the account owns it.
 */
export async function requireLockedRoom(transaction, accountId, roomId) {
  const site = await lockRoomSite(transaction, accountId, roomId);
  return requireFound(site && (await findRoom(transaction, roomId)), `room ${roomId}`);
}
