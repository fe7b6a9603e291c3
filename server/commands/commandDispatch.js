import { randomUUID } from 'node:crypto';
import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { differenceBy, keyBy } from 'es-toolkit';
import { addMilliseconds } from '../dates.js';
import { createBridgeEvent, createSiteEvent, publishEvents } from '../realtime/events.js';
import { insertCommands, supersedeCommands } from './commandQueries.js';

/** @param {object} result A row of a query that resolves commands. */
export function createResultEvent({ siteId, id, deviceId, field, status, reason }) {
  return createSiteEvent(siteId, 'commandResult', { id, deviceId, field, status, reason });
}

// Most fields have no pending command, and then one statement is enough.
async function storeCommands(transaction, commands, times) {
  const storedCommands = await insertCommands(transaction, commands, times);
  const blockedCommands = differenceBy(commands, storedCommands, ({ id }) => id);
  if (blockedCommands.length === 0) return { storedCommands, supersededResults: [] };

  const supersededResults = await supersedeCommands(transaction, blockedCommands, times.sentAt);
  storedCommands.push(...(await insertCommands(transaction, blockedCommands, times)));
  return { storedCommands, supersededResults };
}

function buildCommand({ device, field, value, source, id = randomUUID() }) {
  const { id: deviceId, bridgeId, localId } = device;
  return { id, deviceId, bridgeId, localId, field, value, source };
}

/**
 * Stores commands, each in place of its field's pending one, and sends them at the commit.
 *
 * @param {Transaction} transaction It must hold the locks of the devices' sites.
 * @param {{ device: object, field: string, value: string, source: string, id?: string }[]} settings
 *   At most one for each device field. A `device` needs `id`, `bridgeId` and `localId`.
 * @param {Date} now
 * @returns {Promise<object[]>} The Commands, in no particular order.
 */
export async function issueCommands(transaction, settings, now) {
  const commands = settings.map(buildCommand);
  const expiresAt = addMilliseconds(now, COMMAND_TIMEOUT_MS);
  const { storedCommands, supersededResults } = await storeCommands(transaction, commands, {
    sentAt: now,
    expiresAt,
  });
  const storedCommandsById = keyBy(storedCommands, ({ id }) => id);
  const commandEvents = commands.map(({ bridgeId, id, localId, field, value }) => {
    const { sequenceNumber } = storedCommandsById[id];
    const payload = { id, localId, field, value, expiresAt, sequenceNumber };
    return createBridgeEvent(bridgeId, 'command', payload);
  });
  await publishEvents(transaction, [...supersededResults.map(createResultEvent), ...commandEvents]);
  return storedCommands.map(({ sequenceNumber, ...command }) => command);
}
