import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';
import { waitUntil } from '../../server/testing/waitUntil.js';

/** The server's side of the bridge protocol on a loopback port, scripted by the test. */
class FakeServer {
  url;
  tokens = new Set();
  refusedRequestCount = 0;
  /** While false, every request is answered with 503. */
  isAvailable = true;
  /** `{ archive, signature, truncatedByteCount? }` by version. */
  releases = new Map();

  #httpServer = createServer((request, response) => this.#handleRequest(request, response));
  #socketServer = new WebSocketServer({
    server: this.#httpServer,
    verifyClient: ({ req }, callback) => this.#verifyHandshake(req, callback),
  });
  #socket = null;
  #unreadMessages = [];

  async startListening() {
    await once(this.#httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.#httpServer.address().port}`;
    this.#socketServer.on('connection', (socket) => {
      this.#socket = socket;
      socket.on('message', (data) => this.#unreadMessages.push(JSON.parse(data)));
    });
  }

  stopListening() {
    this.dropConnections();
    this.#httpServer.close();
    this.#httpServer.closeAllConnections();
  }

  dropConnections() {
    for (const socket of this.#socketServer.clients) socket.terminate();
  }

  /** Drops the connections and refuses new ones, until `isAvailable` is set again. */
  startOutage() {
    this.isAvailable = false;
    this.dropConnections();
  }

  /** Leaves the current socket open but stops reading it, as a dead route does. */
  stallConnection() {
    this.#socket.pause();
  }

  sendText(text) {
    this.#socket.send(text);
  }

  sendMessage(type, payload) {
    this.sendText(JSON.stringify({ type, payload }));
  }

  /** Sends a message, and resolves once the bridge has read it. */
  async deliverMessage(type, payload) {
    this.sendMessage(type, payload);
    this.#socket.ping();
    await once(this.#socket, 'pong');
  }

  /** Waits for the oldest unread message of a type, and resolves with its payload. */
  async readMessage(type, isMatch = () => true) {
    const findIndex = () =>
      this.#unreadMessages.findIndex(
        (message) => message.type === type && isMatch(message.payload),
      );
    await waitUntil(() => findIndex() >= 0, `a ${type} message`);
    return this.#unreadMessages.splice(findIndex(), 1)[0].payload;
  }

  #isAuthorized(request) {
    return this.tokens.has(request.headers.authorization?.replace('Bearer ', ''));
  }

  #verifyHandshake(request, callback) {
    if (this.isAvailable && this.#isAuthorized(request)) return callback(true);
    this.refusedRequestCount += 1;
    callback(false, this.isAvailable ? 401 : 503);
  }

  #handleRequest(request, response) {
    if (!this.isAvailable) {
      this.refusedRequestCount += 1;
      return response.writeHead(503).end();
    }
    if (request.url === '/bridge/register') return this.#registerBridge(response);
    if (!this.#isAuthorized(request)) return response.writeHead(401).end();
    this.#sendRelease(this.releases.get(request.url.replace('/bridge/firmware/', '')), response);
  }

  #registerBridge(response) {
    const bridgeId = randomBytes(6).toString('hex').toUpperCase();
    const token = randomBytes(16).toString('hex');
    this.tokens.add(token);
    response.writeHead(201).end(JSON.stringify({ bridgeId, token }));
  }

  #sendRelease(release, response) {
    if (!release) return response.writeHead(404).end();
    const { archive, signature, truncatedByteCount } = release;
    response.writeHead(200, { 'Content-Length': archive.length, 'X-Signature': signature });
    if (truncatedByteCount === undefined) return response.end(archive);
    response.write(archive.subarray(0, truncatedByteCount), () => response.destroy());
  }
}

/** @param {import('node:test').TestContext} context The server stops when this test ends. */
export async function startFakeServer(context) {
  const server = new FakeServer();
  await server.startListening();
  context.after(() => server.stopListening());
  return server;
}
