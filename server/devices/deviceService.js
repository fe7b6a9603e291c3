import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { ApiError, requireFound } from '../http/apiError.js';
import { publishSiteChange } from '../realtime/events.js';
import { findRoom } from '../rooms/roomQueries.js';
import { requireLockedSite } from '../sites/siteAccess.js';
import {
  clearInvalidHeatPumpIds,
  findAccountDevice,
  findDevice,
  updateDevice,
} from './deviceQueries.js';
import { listStateHistory } from './stateQueries.js';

async function requireDevice(database, accountId, deviceId) {
  return requireFound(await findAccountDevice(database, accountId, deviceId), `device ${deviceId}`);
}

async function requireLockedDevice(transaction, accountId, deviceId) {
  const { siteId } = await requireDevice(transaction, accountId, deviceId);
  await requireLockedSite(transaction, accountId, siteId);
  // The device may have changed while this waited for the lock.
  return requireDevice(transaction, accountId, deviceId);
}

async function requireValidRoom(transaction, { siteId, roomId }) {
  const room = await findRoom(transaction, roomId);
  requireFound(room?.siteId === siteId ? room : null, `room ${roomId}`);
}

async function requireValidHeatPump(transaction, { id, siteId, kind, heatPumpId }) {
  const heatPump = await findDevice(transaction, heatPumpId);
  requireFound(heatPump?.siteId === siteId ? heatPump : null, `device ${heatPumpId}`);
  if (heatPump.kind !== 'heatPump' || heatPumpId === id) {
    const message = `heatPumpId must be another device of kind heatPump, received ${heatPumpId}`;
    throw new ApiError(400, 'validationFailed', message);
  }
  if (kind === 'heatPump') {
    throw new ApiError(400, 'validationFailed', 'heatPumpId must be null when kind is heatPump');
  }
}

export function editDevice({ pool }, { accountId, deviceId, changes }) {
  return runTransaction(pool, async (transaction) => {
    const device = { ...(await requireLockedDevice(transaction, accountId, deviceId)), ...changes };
    if (changes.roomId) await requireValidRoom(transaction, device);
    if (changes.heatPumpId) await requireValidHeatPump(transaction, device);

    await updateDevice(transaction, device);
    await clearInvalidHeatPumpIds(transaction, device.siteId);
    await publishSiteChange(transaction, device.siteId);
    return findDevice(transaction, deviceId);
  });
}

/** @returns {Promise<object[]>} One DeviceState per 5 minutes with a reading, oldest first. */
export async function getDeviceHistory({ pool, clock }, { accountId, deviceId, durationMs }) {
  await requireDevice(pool, accountId, deviceId);
  return listStateHistory(pool, deviceId, addMilliseconds(clock.getNow(), -durationMs));
}
