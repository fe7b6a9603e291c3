import { setTimeout as delay } from 'node:timers/promises';
import { messageSchema } from '@inglenook/domain/bridgeMessages';
import { clampNumber } from '@inglenook/domain/numbers';
import { WebSocket } from 'ws';
import { ApiError } from '../http/apiError.js';
import { parseInput } from '../http/validation.js';

const MAX_QUEUED_TASK_COUNT = 8;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
// A refusal waits for no I/O, so without a delay a flood of invalid messages would take all the CPU.
const REFUSAL_DELAY_FACTOR = 10;
const MIN_REFUSAL_DELAY_MS = 5;
const MAX_REFUSAL_DELAY_MS = 2000;

export const CLOSE_CODES = {
  serverStopping: 1001,
  serverFailure: 1011,
  sessionEnded: 4401,
  connectionReplaced: 4409,
};

function getRefusalDelayMs(taskDurationMs) {
  return clampNumber(
    taskDurationMs * REFUSAL_DELAY_FACTOR,
    MIN_REFUSAL_DELAY_MS,
    MAX_REFUSAL_DELAY_MS,
  );
}

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    throw new ApiError(400, 'validationFailed', 'a message must be JSON');
  }
}

/**
 * @param {Buffer} data
 * @returns {{ type: string, payload: unknown }}
 */
export function parseMessage(data) {
  return parseInput(messageSchema, parseJson(data));
}

/** A WebSocket with bounded buffers in both directions, whose tasks run one at a time. */
export class Connection {
  #logger;
  #tcpSocket;
  #lastTask = Promise.resolve();
  #queuedTaskCount = 0;

  /**
   * @param {object} context
   * @param {{ socket: WebSocket, tcpSocket: import('node:net').Socket }} sockets
   */
  constructor({ clock, logger }, { socket, tcpSocket }) {
    this.#logger = logger;
    this.#tcpSocket = tcpSocket;
    this.socket = socket;
    this.isAwaitingPong = false;
    this.lastContactAt = clock.getNow();

    const recordContact = () => {
      this.isAwaitingPong = false;
      this.lastContactAt = clock.getNow();
    };
    socket.on('message', recordContact);
    socket.on('pong', recordContact);
    // ws answers each ping frame itself, which also fills the send buffer.
    socket.on('ping', () => this.#terminateIfStalled());
    // ws closes the socket itself, with the code that describes the error.
    socket.on('error', (error) => logger.debug({ err: error }, 'WebSocket failed'));
  }

  get isOpen() {
    return this.socket.readyState === WebSocket.OPEN;
  }

  sendMessage(type, payload = {}) {
    this.sendJson(JSON.stringify({ type, payload }));
  }

  sendJson(messageJson) {
    this.#terminateIfStalled();
    if (!this.isOpen) return;
    this.#corkUntilNextTick();
    this.socket.send(messageJson);
  }

  /** Makes the peer reconnect and resynchronise, which repeats the work that failed. */
  closeAfterFailure() {
    this.socket.close(CLOSE_CODES.serverFailure);
  }

  /** Resolves when the socket has closed and the messages received until then are handled. */
  async closeForShutdown() {
    if (this.socket.readyState !== WebSocket.CLOSED) {
      this.socket.close(CLOSE_CODES.serverStopping);
      await new Promise((resolve) => this.socket.once('close', resolve));
    }
    await this.#lastTask;
  }

  /**
   * Runs `task` after the earlier ones. While too many wait, the socket is not read.
   *
   * @param {() => unknown} task An ApiError that it throws goes to the peer as an `error` message.
   * @returns {Promise<void>} Resolves when `task` has ended, and never rejects.
   */
  queueTask(task) {
    this.#queuedTaskCount += 1;
    if (this.#queuedTaskCount === MAX_QUEUED_TASK_COUNT) this.socket.pause();
    this.#lastTask = this.#lastTask.then(() => this.#runTask(task));
    return this.#lastTask;
  }

  // The messages of one batch of events then share a single system call.
  #corkUntilNextTick() {
    if (this.#tcpSocket.writableCorked) return;
    this.#tcpSocket.cork();
    process.nextTick(() => this.#tcpSocket.uncork());
  }

  // A peer that has stopped reading resynchronises when it reconnects.
  #terminateIfStalled() {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
  }

  async #runTask(task) {
    const startMs = performance.now();
    try {
      await task();
    } catch (error) {
      this.#reportError(error);
      if (this.isOpen) await delay(getRefusalDelayMs(performance.now() - startMs));
    }
    this.#queuedTaskCount -= 1;
    if (this.#queuedTaskCount === 0 && this.socket.isPaused) this.#scheduleResume();
  }

  // Resuming at once would read this socket again before the event loop has polled the others.
  #scheduleResume() {
    setImmediate(() => {
      if (this.#queuedTaskCount === 0) this.socket.resume();
    });
  }

  #reportError(error) {
    if (error instanceof ApiError) {
      this.sendMessage('error', { code: error.code, message: error.message });
      return;
    }
    this.#logger.error({ err: error }, 'WebSocket task failed');
    this.closeAfterFailure();
  }
}
