import { isBridgeOnline } from '@inglenook/domain/bridges';
import { createSiteEvent, publishEvents } from '../realtime/events.js';
import { listBridges } from './bridgeQueries.js';

/**
 * @param {object} context
 * @param {object} bridge As the queries return it.
 * @returns {object} The API's Bridge, which adds the fields that are not stored.
 */
export function buildBridgeRecord({ config, clock }, bridge) {
  return {
    ...bridge,
    minVersion: config.bridgeMinVersion,
    online: isBridgeOnline(bridge.lastSeen, clock.getNow()),
  };
}

/** Sends a `bridgeStatus` for each of `bridgeIds` that is paired. */
export async function publishBridgeStatuses(context, transaction, bridgeIds) {
  const bridges = await listBridges(transaction, bridgeIds);
  const events = bridges.map((bridge) => {
    const { id, ...status } = buildBridgeRecord(context, bridge);
    return createSiteEvent(bridge.siteId, 'bridgeStatus', { bridgeId: id, ...status });
  });
  await publishEvents(transaction, events);
}
