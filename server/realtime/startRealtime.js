import { SECOND_MS } from '@inglenook/domain/durations';
import { BridgeEndpoint } from './bridgeEndpoint.js';
import { EventListener } from './eventListener.js';
import { PhoneEndpoint } from './phoneEndpoint.js';
import { createUpgradeHandler } from './upgradeHandler.js';

const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Connects both WebSocket endpoints to the events of all server processes.
 *
 * @param {object} context
 * @returns {Promise<{ handleUpgrade: Function, heartbeatJob: object, stopRealtime: Function }>}
 */
export async function startRealtime(context) {
  const phones = new PhoneEndpoint(context);
  const bridges = new BridgeEndpoint(context);
  const endpoints = [phones, bridges];
  const { handleUpgrade, stopAccepting } = createUpgradeHandler(context, endpoints);

  const listener = new EventListener(context, {
    onEvent: (event) => (event.audience === 'bridge' ? bridges : phones).deliverEvent(event),
    onReconnect: () => endpoints.forEach((endpoint) => endpoint.resynchronizeConnections()),
  });
  await listener.startListening();

  async function checkConnections() {
    await Promise.all(endpoints.map((endpoint) => endpoint.checkConnections()));
  }

  async function stopRealtime() {
    stopAccepting();
    const connections = endpoints.flatMap((endpoint) => endpoint.listConnections());
    await Promise.all(connections.map((connection) => connection.closeForShutdown()));
    await listener.stopListening();
  }

  const heartbeatJob = { run: checkConnections, intervalMs: HEARTBEAT_INTERVAL_MS };
  return { handleUpgrade, heartbeatJob, stopRealtime };
}
