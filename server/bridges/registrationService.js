import { randomBytes } from 'node:crypto';
import { SECOND_MS } from '@inglenook/domain/durations';
import { generateToken, hashSecret } from '../auth/secrets.js';
import { runTransaction } from '../database/transaction.js';
import { addMilliseconds } from '../dates.js';
import { ApiError, requireFound } from '../http/apiError.js';
import { countAttempt, REGISTRATIONS_PER_CLIENT } from '../rateLimits/rateLimits.js';
import { createBridgeEvent, publishEvents } from '../realtime/events.js';
import { findBridge } from './bridgeQueries.js';
import { publishBridgeStatuses } from './bridgeRecords.js';
import {
  findRegistrationByToken,
  insertRegistration,
  recordConnection,
  updateLastSeen,
} from './registrationQueries.js';
import { applyVersionGate, requireValidVersion } from './updateService.js';

const BRIDGE_ID_BYTE_COUNT = 6;

/** @returns {Promise<{ bridgeId: string, token: string }>} */
export async function registerBridge({ pool, clock }, clientAddress) {
  await countAttempt(pool, REGISTRATIONS_PER_CLIENT, clientAddress);
  const bridgeId = randomBytes(BRIDGE_ID_BYTE_COUNT).toString('hex').toUpperCase();
  const token = generateToken();
  await insertRegistration(pool, { bridgeId, tokenHash: hashSecret(token), now: clock.getNow() });
  return { bridgeId, token };
}

/**
 * @returns {Promise<string>} The ID of the bridge that owns `token`.
 * @throws {ApiError} 401 when there is none.
 */
export async function authenticateBridge({ pool }, token) {
  const registration = await findRegistrationByToken(pool, hashSecret(token));
  if (!registration) throw new ApiError(401, 'unauthorized', 'the bridge token is unknown');
  return registration.id;
}

/**
 * Makes a connection the bridge's current one, and checks the version that it reports.
 *
 * @returns {Promise<{ connectionNumber: number, removalCount: number, isPaired: boolean }>}
 */
export function recordHello(context, { bridgeId, firmwareVersion, uptimeSeconds }) {
  requireValidVersion(firmwareVersion);
  const now = context.clock.getNow();
  const startedAt = addMilliseconds(now, -uptimeSeconds * SECOND_MS);

  return runTransaction(context.pool, async (transaction) => {
    const [registration, bridge] = await Promise.all([
      recordConnection(transaction, { bridgeId, firmwareVersion, startedAt, now }),
      findBridge(transaction, bridgeId),
    ]);
    const { connectionNumber, removalCount } = requireFound(registration, `bridge ${bridgeId}`);
    if (bridge) {
      await applyVersionGate(context, transaction, bridge);
      await publishBridgeStatuses(context, transaction, [bridgeId]);
    }
    const event = createBridgeEvent(bridgeId, 'connectionOpened', { connectionNumber });
    await publishEvents(transaction, [event]);
    return { connectionNumber, removalCount, isPaired: bridge !== null };
  });
}

/** Sets `lastSeen` to now, and tells the phones, which derive `online` from it. */
export function recordContacts(context, bridgeIds) {
  return runTransaction(context.pool, async (transaction) => {
    await updateLastSeen(transaction, bridgeIds, context.clock.getNow());
    await publishBridgeStatuses(context, transaction, bridgeIds);
  });
}
