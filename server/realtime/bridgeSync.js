import { findSyncState } from '../bridges/registrationQueries.js';
import { recordHello } from '../bridges/registrationService.js';
import { listPendingCommands } from '../commands/commandQueries.js';
import { CLOSE_CODES } from './connection.js';

function sendUnexpiredCommand({ clock }, connection, { expiresAt, sequenceNumber, ...command }) {
  if (clock.getNow() < new Date(expiresAt)) connection.sendMessage('command', command);
}

/**
 * Handles a `command` event. A synchronisation that overtook the event has already sent the command,
 * or else the one that superseded it, whose value this command would overwrite on the device.
 */
export function deliverCommand(context, connection, command) {
  if (command.sequenceNumber <= connection.synchronizedSequenceNumber) return;
  sendUnexpiredCommand(context, connection, command);
}

function sendPendingUpdate({ config }, connection, syncState) {
  // After any progress the bridge has the request, and repeating it could loop a failing update.
  if (syncState.updateState !== 'updating' || syncState.updateProgressPct > 0) return;
  const version = syncState.updateVersion;
  const url = `${config.publicUrl}/bridge/firmware/${encodeURIComponent(version)}`;
  connection.sendMessage('startUpdate', { version, url });
}

/** Tells a connected bridge everything that the database holds for it. It is safe to repeat. */
export async function synchronizeBridge(context, connection) {
  const { pool, clock } = context;
  const syncState = await findSyncState(pool, connection.bridgeId);
  if (syncState?.connectionNumber !== connection.connectionNumber) {
    connection.socket.close(CLOSE_CODES.connectionReplaced);
    return;
  }

  if (syncState.removalCount > connection.knownRemovalCount) connection.sendMessage('unpair');
  connection.knownRemovalCount = syncState.removalCount;
  sendPendingUpdate(context, connection, syncState);
  if (!syncState.usable) return;

  connection.isSyncRequested = true;
  connection.sendMessage('syncRequest', {
    timezone: syncState.timezone,
    serverTime: clock.getNow(),
  });
  for (const command of await listPendingCommands(pool, connection.bridgeId)) {
    sendUnexpiredCommand(context, connection, command);
    connection.synchronizedSequenceNumber = command.sequenceNumber;
  }
}

/** Handles `hello`. */
export async function acceptHello(context, connection, hello) {
  // A closed connection's late hello would displace the connection that has replaced it.
  if (!connection.isOpen) return;
  const registration = await recordHello(context, { bridgeId: connection.bridgeId, ...hello });
  connection.connectionNumber = registration.connectionNumber;
  connection.appliedSettings = hello.appliedSettings;
  connection.synchronizedSequenceNumber = 0;
  // An unpaired bridge may have been removed while it was disconnected.
  connection.knownRemovalCount = registration.isPaired ? registration.removalCount : 0;
  await synchronizeBridge(context, connection);
}
