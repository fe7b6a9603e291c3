import { MAX_DEVICE_COUNT } from '@inglenook/domain/limits';
import { differenceBy, uniqBy } from 'es-toolkit';
import { findLockedBridge } from '../bridges/bridgeAccess.js';
import { runTransaction } from '../database/transaction.js';
import { publishSiteChange } from '../realtime/events.js';
import {
  detachDevices,
  listBridgeDevices,
  markDevicesOffline,
  reattachDevices,
  upsertAnnouncedDevices,
} from './announcementQueries.js';
import { clearInvalidHeatPumpIds } from './deviceQueries.js';

function getLocalId(device) {
  return device.localId;
}

/** @returns {Promise<boolean>} Whether any device changed. */
async function saveAnnouncements(transaction, { bridge, announcements, now }) {
  const knownDevices = await listBridgeDevices(transaction, bridge.id);
  const newLocalIds = differenceBy(announcements, knownDevices, getLocalId).map(getLocalId);
  const missingIds = differenceBy(knownDevices, announcements, getLocalId).map(({ id }) => id);

  if (newLocalIds.length > 0) await reattachDevices(transaction, bridge, newLocalIds);
  const changedDevices = await upsertAnnouncedDevices(transaction, { bridge, announcements, now });
  if (missingIds.length > 0) {
    changedDevices.push(...(await markDevicesOffline(transaction, missingIds, now)));
  }
  if (announcements.length + missingIds.length > MAX_DEVICE_COUNT) {
    await detachDevices(transaction, missingIds);
  }
  return changedDevices.length > 0;
}

/**
 * Handles `devices`, a bridge's whole list. Devices that are no longer listed stay, offline, as
 * long as the bridge has capacity for them.
 */
export function recordAnnouncedDevices({ pool, clock }, { bridgeId }, { devices }) {
  const announcements = uniqBy(devices, getLocalId);
  const now = clock.getNow();
  return runTransaction(pool, async (transaction) => {
    const bridge = await findLockedBridge(transaction, bridgeId);
    if (!bridge?.usable) return;

    const hasChanges = await saveAnnouncements(transaction, { bridge, announcements, now });
    if (!hasChanges) return;
    await clearInvalidHeatPumpIds(transaction, bridge.siteId);
    await publishSiteChange(transaction, bridge.siteId);
  });
}
