import { setImmediate, setTimeout as delay } from 'node:timers/promises';
import { BRIDGE_TO_SERVER_SCHEMAS } from '@inglenook/domain/bridgeMessages';
import { MAX_BRIDGE_MESSAGE_BYTES } from '@inglenook/domain/limits';
import { chunk, limitAsync, range, sample } from 'es-toolkit';
import { recordDisconnection } from '../bridges/registrationQueries.js';
import { authenticateBridge, recordContacts } from '../bridges/registrationService.js';
import { StateWriter } from '../devices/stateWriter.js';
import { ApiError } from '../http/apiError.js';
import { parseInput } from '../http/validation.js';
import { acceptPlanPong, deliverPlan } from '../planning/planDelivery.js';
import { BRIDGE_MESSAGE_HANDLERS } from './bridgeMessageHandlers.js';
import { acceptHello, deliverCommand, synchronizeBridge } from './bridgeSync.js';
import { CLOSE_CODES, parseMessage } from './connection.js';
import { ConnectionIndex } from './connectionIndex.js';
import { pingConnections } from './heartbeat.js';

const MAX_CONCURRENT_SETUP_COUNT = 4;
const CONTACT_BATCH_SIZE = 500;
// While PostgreSQL stores one writer's batch, this process prepares another's.
const STATE_WRITER_COUNT = 3;
// Parsing a large message blocks the process, so a bridge's large messages are read at a set rate.
const LARGE_MESSAGE_BYTES = 10_000;
const LARGE_MESSAGE_BYTES_PER_MS = 2000;

function hasSentHello(connection) {
  return connection.connectionNumber !== null;
}

/** The bridges that are connected to this process. */
export class BridgeEndpoint {
  path = '/bridge';
  maxMessageBytes = MAX_BRIDGE_MESSAGE_BYTES;
  #context;
  #stateWriters;
  #byBridgeId = new ConnectionIndex();
  // Thousands of bridges can connect or disconnect at once. They wait here and not in the pool's
  // queue, where they would delay the requests and commands of every other home.
  #runThrottled = limitAsync((task) => task(), MAX_CONCURRENT_SETUP_COUNT);

  constructor(context) {
    this.#context = context;
    this.#stateWriters = range(STATE_WRITER_COUNT).map(() => new StateWriter(context));
  }

  authenticateToken(token, tcpSocket) {
    return this.#runThrottled(() => {
      // Under overload, queries for abandoned handshakes would make the waiting ones time out too.
      if (!tcpSocket.readable) throw new ApiError(400, 'validationFailed', 'the socket has closed');
      return authenticateBridge(this.#context, token);
    });
  }

  acceptConnection(connection, bridgeId) {
    const { socket } = connection;
    Object.assign(connection, {
      bridgeId,
      connectionNumber: null,
      knownRemovalCount: 0,
      stateWriter: sample(this.#stateWriters),
      unwrittenStateCount: 0,
      appliedSettings: null,
      isSyncRequested: false,
      sentPlanRevision: 0,
    });
    this.#byBridgeId.addConnection(bridgeId, connection);
    socket.on('message', (data) =>
      connection.queueTask(() => this.#handleMessage(connection, data)),
    );
    socket.on('pong', (data) =>
      connection.queueTask(() => acceptPlanPong(this.#context, connection, data)),
    );
    socket.on('close', () => connection.queueTask(() => this.#removeConnection(connection)));
  }

  listConnections() {
    return this.#byBridgeId.listAllConnections();
  }

  deliverEvent({ recipientId, messageJson }) {
    for (const connection of this.#byBridgeId.getConnections(recipientId)) {
      connection.queueTask(() => this.#handleEvent(connection, JSON.parse(messageJson)));
    }
  }

  /** Makes up for missed events. */
  resynchronizeConnections() {
    for (const connection of this.listConnections()) {
      connection.queueTask(() => this.#handleEvent(connection, { type: 'bridgeChanged' }));
    }
  }

  async checkConnections() {
    const connections = await pingConnections(this.listConnections());
    for (const batch of chunk(connections.filter(hasSentHello), CONTACT_BATCH_SIZE)) {
      await this.#recordContacts(batch);
    }
  }

  /** Without its database the server cannot plan, and a bridge takes over only when disconnected. */
  async #recordContacts(connections) {
    const bridgeIds = connections.map((connection) => connection.bridgeId);
    try {
      await recordContacts(this.#context, bridgeIds);
    } catch (error) {
      this.#context.logger.error({ err: error }, 'recording bridge contacts failed');
      for (const connection of connections) connection.closeAfterFailure();
    }
  }

  async #handleMessage(connection, data) {
    if (data.length > LARGE_MESSAGE_BYTES) await delay(data.length / LARGE_MESSAGE_BYTES_PER_MS);
    const { type, payload: rawPayload } = parseMessage(data);
    // States are batched; every other message must see the ones that came before it.
    if (type !== 'deviceState') await connection.stateWriter.flushStates(connection);
    if (type === 'ping') connection.sendMessage('pong');
    // A ping or an unknown type waits for no I/O, so a flood of them would starve other sockets.
    if (!BRIDGE_TO_SERVER_SCHEMAS.has(type)) return setImmediate();

    const payload = parseInput(BRIDGE_TO_SERVER_SCHEMAS.get(type), rawPayload);
    if (type === 'hello') {
      return this.#runThrottled(() => acceptHello(this.#context, connection, payload));
    }
    if (!hasSentHello(connection)) {
      throw new ApiError(400, 'validationFailed', `hello must precede ${type}`);
    }
    if (type === 'deviceState') return connection.stateWriter.queueState(connection, payload);
    return BRIDGE_MESSAGE_HANDLERS[type](this.#context, connection, payload);
  }

  #handleEvent(connection, { type, payload }) {
    if (!hasSentHello(connection)) return;
    switch (type) {
      case 'connectionOpened':
        if (payload.connectionNumber <= connection.connectionNumber) return;
        return connection.socket.close(CLOSE_CODES.connectionReplaced);
      case 'bridgeChanged':
        return this.#runThrottled(() => synchronizeBridge(this.#context, connection));
      case 'command':
        return deliverCommand(this.#context, connection, payload);
      case 'plannedSettings':
        return deliverPlan(connection, payload);
      default:
        return connection.sendMessage(type, payload);
    }
  }

  async #removeConnection(connection) {
    try {
      await connection.stateWriter.flushStates(connection);
      if (hasSentHello(connection)) {
        await this.#runThrottled(() => recordDisconnection(this.#context.pool, connection));
      }
    } finally {
      this.#byBridgeId.removeConnection(connection.bridgeId, connection);
    }
  }
}
