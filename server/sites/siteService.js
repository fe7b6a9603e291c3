import { findCurrentAbsence } from '../absences/absenceRecords.js';
import { listSiteBridges } from '../bridges/bridgeQueries.js';
import { buildBridgeRecord } from '../bridges/bridgeRecords.js';
import { unpairSiteBridges } from '../bridges/removalService.js';
import { requireCity } from '../cities/cityService.js';
import { runTransaction } from '../database/transaction.js';
import { listSiteDevices } from '../devices/deviceQueries.js';
import { listSiteStates } from '../devices/stateQueries.js';
import { createBridgeEvent, publishEvents, publishSiteChange } from '../realtime/events.js';
import { listSiteRooms } from '../rooms/roomQueries.js';
import { listSiteSchedules } from '../schedules/scheduleQueries.js';
import { requireLockedSite, requireSite } from './siteAccess.js';
import { deleteSite, updateSite } from './siteQueries.js';

export async function getSiteSnapshot(context, { accountId, siteId }) {
  const { pool, clock } = context;
  const site = await requireSite(pool, accountId, siteId);
  const bridges = await listSiteBridges(pool, [siteId]);
  return {
    site,
    bridges: bridges.map((bridge) => buildBridgeRecord(context, bridge)),
    rooms: await listSiteRooms(pool, siteId),
    devices: await listSiteDevices(pool, siteId),
    deviceStates: await listSiteStates(pool, siteId),
    absence: await findCurrentAbsence(pool, siteId),
    schedules: await listSiteSchedules(pool, [siteId]),
    serverTime: clock.getNow(),
  };
}

// A bridge learns its time zone from the syncRequest that follows this event.
async function resynchronizeBridges(transaction, siteId) {
  const bridges = await listSiteBridges(transaction, [siteId]);
  const events = bridges.map((bridge) => createBridgeEvent(bridge.id, 'bridgeChanged'));
  await publishEvents(transaction, events);
}

export function editSite({ pool }, { accountId, siteId, changes }) {
  return runTransaction(pool, async (transaction) => {
    const site = await requireLockedSite(transaction, accountId, siteId);
    if (changes.cityId) await requireCity(transaction, changes.cityId);
    await updateSite(transaction, { ...site, ...changes });
    if (changes.timezone) await resynchronizeBridges(transaction, siteId);
    await publishSiteChange(transaction, siteId);
    return requireSite(transaction, accountId, siteId);
  });
}

export function removeSite({ pool, clock }, { accountId, siteId }) {
  return runTransaction(pool, async (transaction) => {
    await requireLockedSite(transaction, accountId, siteId);
    await unpairSiteBridges(transaction, [siteId], clock.getNow());
    await deleteSite(transaction, siteId);
    await publishSiteChange(transaction, siteId);
  });
}
