import { recordUpdateReport } from '../bridges/updateService.js';
import { recordCommandResult } from '../commands/commandService.js';
import { recordConsumption } from '../consumption/consumptionService.js';
import { sendNextSettings } from '../desiredSettings/unsentSettingService.js';
import { recordAnnouncedDevices } from '../devices/announcementService.js';
import { completeBridgeSync } from '../planning/planDelivery.js';

async function acceptDevices(context, connection, payload) {
  await recordAnnouncedDevices(context, connection, payload);
  await completeBridgeSync(context, connection);
}

async function acceptCommandResult(context, connection, payload) {
  const result = await recordCommandResult(context, connection, payload);
  if (result?.source === 'reconciler') await sendNextSettings(context, connection);
}

/**
 * By message type; the endpoint itself handles `hello` and `deviceState`. Each is called with the
 * context, the connection and the validated payload, after the bridge's earlier messages.
 */
export const BRIDGE_MESSAGE_HANDLERS = {
  devices: acceptDevices,
  commandResult: acceptCommandResult,
  consumption: recordConsumption,
  updateStatus: recordUpdateReport,
};
