import { isBridgeOnline } from '@inglenook/domain/bridges';
import { findCommandError } from '@inglenook/domain/commands';
import { findDevicesToSwitch, getHeatPumpGroupId } from '@inglenook/domain/heatPumpGroups';
import { keyBy } from 'es-toolkit';
import { runTransaction } from '../database/transaction.js';
import { listSiteDevices } from '../devices/deviceQueries.js';
import { buildStateReport, saveStateReports } from '../devices/stateService.js';
import { ApiError, requireFound } from '../http/apiError.js';
import { publishEvents } from '../realtime/events.js';
import { createResultEvent, issueCommands } from './commandDispatch.js';
import {
  findCommand,
  listExpectedModes,
  lockCommandTarget,
  resolveCommand,
  timeOutExpiredCommands,
} from './commandQueries.js';

async function requireCommand(database, accountId, commandId) {
  return requireFound(await findCommand(database, accountId, commandId), `command ${commandId}`);
}

function requireDeliverableCommand(device, command, now) {
  const errorMessage = findCommandError(device, device.expectedMode, command);
  if (errorMessage) throw new ApiError(400, 'validationFailed', errorMessage);
  if (!isBridgeOnline(device.bridgeLastSeen, now)) {
    throw new ApiError(409, 'bridgeOffline', `bridge ${device.bridgeId} is offline`);
  }
}

/** @returns {Promise<object[]>} The other devices on the same heat pump that must follow. */
async function listDevicesToSwitch(transaction, device, { field, value }) {
  if (field !== 'mode' || !getHeatPumpGroupId(device)) return [];
  const devices = await listSiteDevices(transaction, device.siteId);
  const modes = await listExpectedModes(transaction, device.siteId);
  const statesByDeviceId = keyBy(modes, ({ deviceId }) => deviceId);
  return findDevicesToSwitch({ device, mode: value, devices, statesByDeviceId });
}

/**
 * @param {object} context
 * @param {object} request
 * @param {{ id: string, deviceId: string, field: string, value: string }} request.command
 * @returns {Promise<object>} The Command; for a repeated `id`, the stored one.
 */
export function submitCommand({ pool, clock }, { accountId, command }) {
  return runTransaction(pool, async (transaction) => {
    const device = await lockCommandTarget(transaction, accountId, command);
    requireFound(device, `device ${command.deviceId}`);
    if (device.isCommandIdUsed) return requireCommand(transaction, accountId, command.id);
    const now = clock.getNow();
    requireDeliverableCommand(device, command, now);

    const setting = { field: command.field, value: command.value, source: 'user' };
    const groupMembers = await listDevicesToSwitch(transaction, device, command);
    const settings = [
      { ...setting, device, id: command.id },
      ...groupMembers.map((member) => ({ ...setting, device: member })),
    ];
    const issuedCommands = await issueCommands(transaction, settings, now);
    return issuedCommands.find(({ id }) => id === command.id);
  });
}

export function getCommand({ pool }, { accountId, commandId }) {
  return requireCommand(pool, accountId, commandId);
}

/**
 * Handles `commandResult`. The state is stored even when the command has timed out or was
 * superseded, since it is what the device now does.
 *
 * @returns {Promise<object | null>} The result, with the command's `source`; null unless the
 *   command was pending.
 */
export function recordCommandResult({ pool, clock }, { bridgeId }, { id, status, reason, state }) {
  const now = clock.getNow();
  return runTransaction(pool, async (transaction) => {
    const [results, stateEvents] = await Promise.all([
      resolveCommand(transaction, { bridgeId, id, status, reason, now }),
      state ? saveStateReports(transaction, [buildStateReport(bridgeId, state, now)]) : [],
    ]);
    await publishEvents(transaction, [...stateEvents, ...results.map(createResultEvent)]);
    return results[0] ?? null;
  });
}

export function expireCommands({ pool, clock }) {
  return runTransaction(pool, async (transaction) => {
    const results = await timeOutExpiredCommands(transaction, clock.getNow());
    await publishEvents(transaction, results.map(createResultEvent));
  });
}
