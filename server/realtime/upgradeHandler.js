import { STATUS_CODES } from 'node:http';
import { SECOND_MS } from '@inglenook/domain/durations';
import { WebSocketServer } from 'ws';
import { ApiError, requireFound } from '../http/apiError.js';
import { readBearerToken } from '../http/authentication.js';
import { convertToApiError } from '../http/errorHandler.js';
import { Connection } from './connection.js';

const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
// While PostgreSQL is silent, bridges abandon their handshakes and retry faster than those fail.
const MAX_WAITING_HANDSHAKE_COUNT = 10_000;

function refuseUpgrade(socket, { status, code, message }) {
  const body = JSON.stringify({ error: { code, message } });
  const headerLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${headerLines.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

function requireHandshakeCapacity(waitingHandshakeCount) {
  if (waitingHandshakeCount > MAX_WAITING_HANDSHAKE_COUNT) {
    const message = `the limit is ${MAX_WAITING_HANDSHAKE_COUNT} waiting handshakes`;
    throw new ApiError(503, 'serviceUnavailable', message);
  }
}

// The socket destroys itself on an error; without a listener the error would end the process.
function ignoreSocketError() {}

function createSocketServer(endpoint) {
  return new WebSocketServer({
    noServer: true,
    path: endpoint.path,
    maxPayload: endpoint.maxMessageBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
    clientTracking: false,
  });
}

/**
 * @param {object} context
 * @param {object[]} endpoints
 * @returns {{ handleUpgrade: Function, stopAccepting: Function }} `handleUpgrade` listens to the
 *   HTTP server's `upgrade` event, and gives an endpoint the sockets that it has authenticated.
 */
export function createUpgradeHandler(context, endpoints) {
  const routes = endpoints.map((endpoint) => ({ endpoint, server: createSocketServer(endpoint) }));
  let waitingHandshakeCount = 0;

  async function handleUpgrade(request, tcpSocket, head) {
    tcpSocket.on('error', ignoreSocketError);
    waitingHandshakeCount += 1;
    try {
      requireHandshakeCapacity(waitingHandshakeCount);
      const route = routes.find(({ server }) => server.shouldHandle(request));
      const { endpoint, server } = requireFound(route, 'the WebSocket endpoint');
      const identity = await endpoint.authenticateToken(readBearerToken(request), tcpSocket);
      server.handleUpgrade(request, tcpSocket, head, (socket) => {
        endpoint.acceptConnection(new Connection(context, { socket, tcpSocket }), identity);
      });
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status >= 500)
        context.logger.error({ err: error }, 'WebSocket handshake failed');
      refuseUpgrade(tcpSocket, apiError);
    } finally {
      waitingHandshakeCount -= 1;
    }
  }

  function stopAccepting() {
    for (const { server } of routes) server.close();
  }

  return { handleUpgrade, stopAccepting };
}
