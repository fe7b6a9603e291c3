import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@inglenook/domain/durations';

const PONG_TIMEOUT_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 10;

function isUnanswered(connection) {
  return connection.isOpen && connection.isAwaitingPong;
}

/**
 * Pings the connections and terminates those that stay silent, without a timer per socket.
 *
 * @param {import('./connection.js').Connection[]} connections
 * @param {number} [timeoutMs]
 * @returns {Promise<import('./connection.js').Connection[]>} Those that are alive.
 */
export async function pingConnections(connections, timeoutMs = PONG_TIMEOUT_MS) {
  for (const connection of connections) {
    connection.isAwaitingPong = true;
    connection.socket.ping();
  }
  // Counting polls, not elapsed time, keeps a stall of this process from being blamed on its peers.
  let silentConnections = connections;
  let waitedMs = 0;
  while (silentConnections.length > 0 && waitedMs < timeoutMs) {
    await delay(POLL_INTERVAL_MS);
    waitedMs += POLL_INTERVAL_MS;
    silentConnections = silentConnections.filter(isUnanswered);
  }
  for (const connection of silentConnections) connection.socket.terminate();
  return connections.filter((connection) => connection.isOpen);
}
