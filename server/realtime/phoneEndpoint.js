import { MAX_REQUEST_BYTES } from '@inglenook/domain/limits';
import { subscriptionSchema } from '@inglenook/domain/requestSchemas';
import { listActiveSessionIds } from '../auth/sessionQueries.js';
import { authenticateSession } from '../auth/sessionService.js';
import { parseInput } from '../http/validation.js';
import { requireSite } from '../sites/siteAccess.js';
import { CLOSE_CODES, parseMessage } from './connection.js';
import { ConnectionIndex } from './connectionIndex.js';
import { pingConnections } from './heartbeat.js';

/** The phones that are connected to this process. */
export class PhoneEndpoint {
  path = '/realtime';
  maxMessageBytes = MAX_REQUEST_BYTES;
  #context;
  #byAccountId = new ConnectionIndex();
  #bySiteId = new ConnectionIndex();

  constructor(context) {
    this.#context = context;
  }

  authenticateToken(token) {
    return authenticateSession(this.#context, token);
  }

  acceptConnection(connection, session) {
    const { socket } = connection;
    Object.assign(connection, {
      accountId: session.accountId,
      sessionId: session.id,
      siteId: null,
    });
    this.#byAccountId.addConnection(session.accountId, connection);
    socket.on('message', (data) =>
      connection.queueTask(() => this.#handleMessage(connection, data)),
    );
    socket.on('close', () => connection.queueTask(() => this.#removeConnection(connection)));
    // A sessionEnded event during the handshake did not reach this connection.
    this.#queueSessionCheck(connection);
  }

  listConnections() {
    return this.#byAccountId.listAllConnections();
  }

  deliverEvent({ audience, recipientId, type, messageJson }) {
    const index = audience === 'site' ? this.#bySiteId : this.#byAccountId;
    for (const connection of index.getConnections(recipientId)) {
      if (type === 'sessionEnded') this.#queueSessionCheck(connection);
      else connection.sendJson(messageJson);
    }
  }

  /** Makes up for missed events. */
  resynchronizeConnections() {
    for (const connection of this.listConnections()) {
      this.#queueSessionCheck(connection);
      if (connection.siteId) connection.sendMessage('siteChanged', { siteId: connection.siteId });
    }
  }

  async checkConnections() {
    await this.#closeEndedSessions(await pingConnections(this.listConnections()));
  }

  async #handleMessage(connection, data) {
    const { type, payload } = parseMessage(data);
    if (type === 'ping') connection.sendMessage('pong');
    if (type === 'subscribe') await this.#subscribeToSite(connection, payload);
  }

  async #subscribeToSite(connection, payload) {
    this.#endSubscription(connection);
    const { siteId } = parseInput(subscriptionSchema, payload);
    await requireSite(this.#context.pool, connection.accountId, siteId);
    connection.siteId = siteId;
    this.#bySiteId.addConnection(siteId, connection);
    connection.sendMessage('subscribed', { siteId });
  }

  #endSubscription(connection) {
    this.#bySiteId.removeConnection(connection.siteId, connection);
    connection.siteId = null;
  }

  #removeConnection(connection) {
    this.#endSubscription(connection);
    this.#byAccountId.removeConnection(connection.accountId, connection);
  }

  #queueSessionCheck(connection) {
    connection.queueTask(() => this.#closeEndedSessions([connection]));
  }

  async #closeEndedSessions(connections) {
    const { pool, clock } = this.#context;
    const sessionIds = connections.map((connection) => connection.sessionId);
    const activeIds = new Set(await listActiveSessionIds(pool, sessionIds, clock.getNow()));
    for (const connection of connections.filter(({ sessionId }) => !activeIds.has(sessionId))) {
      connection.sendMessage('error', { code: 'unauthorized', message: 'the session has ended' });
      connection.socket.close(CLOSE_CODES.sessionEnded);
    }
  }
}
