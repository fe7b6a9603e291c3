import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function getSocketAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/**
 * Relays connections to PostgreSQL, so that a test can cut one server off from it.
 *
 * @param {string} databaseUrl
 * @returns {Promise<object>} `{ databaseUrl, cutConnections, restoreConnections, stopProxy }`
 */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isCut = false;
  const proxy = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(getSocketAddress(databaseUrl)), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', proxy.address().port);
  return {
    databaseUrl: proxyUrl.href,
    cutConnections() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restoreConnections() {
      isCut = false;
    },
    stopProxy: () => once(proxy.close(), 'close'),
  };
}
