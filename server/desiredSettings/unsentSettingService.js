import { issueCommands } from '../commands/commandDispatch.js';
import { hasPendingCommand } from '../commands/commandQueries.js';
import { runTransaction } from '../database/transaction.js';
import { isPlanningUpToDate } from '../planning/bridgePlanQueries.js';
import { lockSiteById } from '../sites/siteQueries.js';
import { listUnsentSettings, upsertDesiredSettings } from './desiredSettingQueries.js';
import { attachCommand, MAX_PENDING_COMMAND_COUNT } from './settingDispatch.js';

async function listNextSettings(database, connection, now) {
  const { bridgeId } = connection;
  if (await hasPendingCommand(database, bridgeId)) return [];
  if (!(await isPlanningUpToDate(database, connection, now))) return [];
  return listUnsentSettings(database, bridgeId, { now, maxCount: MAX_PENDING_COMMAND_COUNT });
}

function buildCommandSetting(bridgeId, { command, deviceId, localId }) {
  return { ...command, device: { id: deviceId, bridgeId, localId } };
}

/**
 * Sends a bridge its next desired settings as soon as it has answered the previous ones. The next
 * planning run would send them too, but later, and it reads the whole site to do so.
 */
export async function sendNextSettings({ pool, clock }, connection) {
  // Most results leave other commands pending, and need no transaction.
  const [firstSetting] = await listNextSettings(pool, connection, clock.getNow());
  if (!firstSetting) return;

  await runTransaction(pool, async (transaction) => {
    await lockSiteById(transaction, firstSetting.siteId);
    const now = clock.getNow();
    const unsentSettings = await listNextSettings(transaction, connection, now);
    const settings = unsentSettings.map((desired) => attachCommand(desired));
    const commands = settings.map((desired) => buildCommandSetting(connection.bridgeId, desired));
    await issueCommands(transaction, commands, now);
    await upsertDesiredSettings(transaction, settings);
  });
}
