import { once } from 'node:events';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const API_PATH = '/api';

/** A browser cannot set a WebSocket header, so the preview sends its token in the query. */
function moveTokenToHeader(request) {
  const url = new URL(request.url, 'http://localhost');
  request.headers.authorization = `Bearer ${encodeURIComponent(url.searchParams.get('token'))}`;
  request.url = url.pathname;
}

/**
 * Serves the browser preview and, under `/api`, the server, on one loopback origin.
 *
 * @param {object} options
 * @param {number} options.port 0 for any free port.
 * @param {string} options.serverUrl
 * @param {string} options.previewUrl The preview's Metro server.
 * @returns {Promise<{ url: string, stopProxy: Function }>}
 */
export async function startPreviewProxy({ port, serverUrl, previewUrl }) {
  const apiProxy = createProxyMiddleware({
    target: serverUrl,
    pathFilter: API_PATH,
    pathRewrite: { [`^${API_PATH}`]: '' },
  });
  const metroProxy = createProxyMiddleware({ target: previewUrl });
  const httpServer = express().use(apiProxy, metroProxy).listen(port, '127.0.0.1');

  const sockets = new Set();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url.startsWith(API_PATH)) {
      moveTokenToHeader(request);
      apiProxy.upgrade(request, socket, head);
    } else {
      metroProxy.upgrade(request, socket, head);
    }
  });
  await once(httpServer, 'listening');

  async function stopProxy() {
    httpServer.close();
    sockets.forEach((socket) => socket.destroy());
    await once(httpServer, 'close');
  }

  return { url: `http://localhost:${httpServer.address().port}`, stopProxy };
}
