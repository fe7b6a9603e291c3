import { EventEmitter } from 'node:events';
import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { messageSchema, SERVER_TO_BRIDGE_SCHEMAS } from '@inglenook/domain/bridgeMessages';
import WebSocket from 'ws';

const CONGESTED_BUFFER_BYTES = 256 * 1024;
const MAX_BUFFER_BYTES = 4 * 1024 * 1024;
const MAX_INCOMING_MESSAGE_BYTES = 32 * 1024 * 1024;

/**
 * The WebSocket to the server, reopened with backoff for as long as the bridge runs.
 *
 * `events` emits `open`, `close` and `contact` (a pong or a message). `messages` emits each valid
 * message under its type, with the parsed payload.
 */
export class ServerConnection {
  events = new EventEmitter();
  messages = new EventEmitter({ captureRejections: true });
  /** True from a failed or lost connection until the next one opens; false at start. */
  isUnreachable = false;

  #options;
  #socket = null;
  #retryCount = 0;
  #reconnectTimer = null;
  #isStopped = false;

  constructor({ serverUrl, registration, timings, logger }) {
    this.#options = { serverUrl, registration, timings, logger };
    this.messages.on('error', (error) => logger.error({ err: error }, 'Handling a message failed'));
  }

  get isCongested() {
    return this.#socket.bufferedAmount > CONGESTED_BUFFER_BYTES;
  }

  openConnection() {
    const { serverUrl, registration, timings, logger } = this.#options;
    const socket = new WebSocket(`${serverUrl}/bridge`, {
      headers: { Authorization: `Bearer ${registration.token}` },
      handshakeTimeout: timings.requestTimeoutMs,
      maxPayload: MAX_INCOMING_MESSAGE_BYTES,
      perMessageDeflate: false,
    });
    let statusCode;
    socket.on('unexpected-response', (_request, response) => {
      statusCode = response.statusCode;
      socket.terminate();
    });
    socket.on('error', (error) => {
      logger.warn({ statusCode, reason: error.code ?? error.message }, 'Server connection failed');
    });
    socket.on('open', () => this.#handleOpen(socket));
    socket.on('message', (data) => this.#handleMessage(data));
    socket.on('close', (closeCode) => this.#handleClose(closeCode, statusCode));
    this.#socket = socket;
  }

  closeConnection() {
    this.#isStopped = true;
    clearTimeout(this.#reconnectTimer);
    this.#socket.terminate();
  }

  /** Nothing is queued between connections, because each connection starts with a full sync. */
  sendMessage(type, payload) {
    if (this.#socket?.readyState !== WebSocket.OPEN) return;
    if (this.#socket.bufferedAmount > MAX_BUFFER_BYTES) {
      this.#options.logger.warn(`Send buffer exceeds ${MAX_BUFFER_BYTES} bytes; reconnecting`);
      this.#socket.terminate();
      return;
    }
    this.#socket.send(JSON.stringify({ type, payload }));
  }

  #handleOpen(socket) {
    this.#options.logger.info('Connected to the server');
    this.isUnreachable = false;
    this.events.emit('open');
    this.#startHeartbeat(socket);
  }

  /** TCP does not report a dead peer for many minutes, so an unanswered ping closes the socket. */
  #startHeartbeat(socket) {
    let hasAnswer = false;
    const recordAnswer = () => {
      hasAnswer = true;
      this.events.emit('contact');
    };
    const timer = setInterval(() => {
      if (!hasAnswer) return socket.terminate();
      // Reset here and not on open, so that a server that accepts and closes is backed off too.
      this.#retryCount = 0;
      hasAnswer = false;
      socket.ping();
    }, this.#options.timings.heartbeatIntervalMs);
    socket.on('pong', recordAnswer);
    socket.on('message', recordAnswer);
    socket.on('close', () => clearInterval(timer));
    socket.ping();
  }

  #handleMessage(data) {
    try {
      const { type, payload } = messageSchema.parse(JSON.parse(data));
      const payloadSchema = SERVER_TO_BRIDGE_SCHEMAS.get(type);
      if (payloadSchema) this.messages.emit(type, payloadSchema.parse(payload));
    } catch (error) {
      this.messages.emit('error', error);
    }
  }

  async #handleClose(closeCode, statusCode) {
    if (this.#isStopped) return;
    const { registration, timings, logger } = this.#options;
    this.isUnreachable = true;
    this.events.emit('close');
    if (statusCode === 401) {
      await registration
        .handleRefusedToken()
        .catch((error) => logger.error({ err: error }, 'Saving the new registration failed'));
      if (this.#isStopped) return;
    }
    const delayMs = getBackoffDelayMs(this.#retryCount, timings.reconnectBackoff);
    this.#retryCount += 1;
    logger.info({ closeCode, delayMs }, 'Waiting to reconnect');
    this.#reconnectTimer = setTimeout(() => this.openConnection(), delayMs);
  }
}
