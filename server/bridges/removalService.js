import { createResultEvent } from '../commands/commandDispatch.js';
import { failBridgeCommands } from '../commands/commandQueries.js';
import { runTransaction } from '../database/transaction.js';
import { detachBridgeDevices } from '../devices/deviceQueries.js';
import { createBridgeEvent, publishEvents, publishSiteChange } from '../realtime/events.js';
import { requireLockedBridge } from './bridgeAccess.js';
import { deleteBridges, listSiteBridges } from './bridgeQueries.js';
import { requireNoContract } from './contractService.js';
import { recordRemovals } from './registrationQueries.js';

// The only function that frees a bridge, so its contract check guards every path.
async function unpairBridges(transaction, bridgeIds, now) {
  await requireNoContract(transaction, bridgeIds);
  await recordRemovals(transaction, bridgeIds);
  const failedCommands = await failBridgeCommands(transaction, bridgeIds, now);
  await detachBridgeDevices(transaction, bridgeIds);
  await deleteBridges(transaction, bridgeIds);
  await publishEvents(transaction, [
    ...failedCommands.map(createResultEvent),
    ...bridgeIds.map((bridgeId) => createBridgeEvent(bridgeId, 'bridgeChanged')),
  ]);
}

/**
 * @param {Transaction} transaction It must hold the locks of the sites.
 * @param {string[]} siteIds
 * @param {Date} now
 */
export async function unpairSiteBridges(transaction, siteIds, now) {
  const bridges = await listSiteBridges(transaction, siteIds);
  const bridgeIds = bridges.map((bridge) => bridge.id);
  await unpairBridges(transaction, bridgeIds, now);
}

export function removeBridge({ pool, clock }, { accountId, bridgeId }) {
  return runTransaction(pool, async (transaction) => {
    const bridge = await requireLockedBridge(transaction, accountId, bridgeId);
    await unpairBridges(transaction, [bridgeId], clock.getNow());
    await publishSiteChange(transaction, bridge.siteId);
  });
}
