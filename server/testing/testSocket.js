import { once } from 'node:events';
import isMatch from 'es-toolkit/compat/isMatch';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** A WebSocket client that keeps every message it receives, also across reconnections. */
export class TestSocket {
  messages = [];
  #awaitedMessages = new Set();
  #closeCode = null;

  /** Rejects, with the HTTP status in the error's message, when the handshake is refused. */
  async openSocket(url, token) {
    this.#closeCode = null;
    this.socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    this.socket.on('message', (data) => this.messages.push(JSON.parse(data)));
    this.socket.on('close', (code) => {
      this.#closeCode = code;
    });
    await once(this.socket, 'open');
  }

  sendMessage(type, payload) {
    this.socket.send(JSON.stringify({ type, payload }));
  }

  listPayloads(type) {
    return this.messages.filter((message) => message.type === type).map(({ payload }) => payload);
  }

  /**
   * @param {string} type
   * @param {object} [expectedFields] Fields that the payload must have.
   * @returns {Promise<object>} The oldest matching payload that no earlier call has returned.
   */
  async waitForMessage(type, expectedFields = {}) {
    const isExpected = (message) =>
      message.type === type &&
      !this.#awaitedMessages.has(message) &&
      isMatch(message.payload, expectedFields);
    const description = `${type} ${JSON.stringify(expectedFields)}`;
    const message = await waitUntil(() => this.messages.find(isExpected), description);
    this.#awaitedMessages.add(message);
    return message.payload;
  }

  /** Resolves when the server has handled every message sent so far. */
  async flushMessages() {
    this.sendMessage('ping');
    await this.waitForMessage('pong');
  }

  /** @returns {Promise<number>} The close code. */
  waitForClose() {
    return waitUntil(() => this.#closeCode, 'the socket to close');
  }

  async closeSocket() {
    this.socket.close();
    await this.waitForClose();
  }
}
