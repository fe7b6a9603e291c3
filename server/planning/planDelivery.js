import { recordBridgeSync, recordPlanReceipt } from './bridgePlanQueries.js';

/**
 * Follows a bridge's `devices` message. If that answers a `syncRequest`, the next planning run
 * sends the bridge its plan and its unconfirmed settings.
 */
export async function completeBridgeSync({ pool }, connection) {
  if (!connection.isSyncRequested) return;
  await recordBridgeSync(pool, connection);
  connection.isSyncRequested = false;
}

/**
 * Sends `plannedSettings`. The protocol has no reply to it, but a WebSocket is ordered: the pong to
 * the ping that follows, which repeats `revision`, proves that the plan has arrived.
 */
export function deliverPlan(connection, { settings, revision }) {
  connection.sendMessage('plannedSettings', { settings });
  connection.sentPlanRevision = revision;
  if (connection.isOpen) connection.socket.ping(String(revision));
}

/** @param {Buffer} data The pong's payload, which is empty for a heartbeat. */
export async function acceptPlanPong({ pool }, connection, data) {
  if (data.toString() !== String(connection.sentPlanRevision)) return;
  await recordPlanReceipt(pool, connection.bridgeId, connection.sentPlanRevision);
}
