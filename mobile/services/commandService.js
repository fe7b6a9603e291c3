import { COMMAND_TIMEOUT_MS, isSettingApplied } from '@inglenook/domain/commands';
import { randomUUID } from 'expo-crypto';
import { createCommand, fetchCommand } from '../api/commandApi';
import {
  clearCommands,
  findCommand,
  getCommandKey,
  listCommands,
  putCommand,
  removeCommand,
  updateCommand,
  useCommandStore,
} from '../stores/commandStore';
import { useConnectionStore } from '../stores/connectionStore';
import { useSiteStore } from '../stores/siteStore';
import { subscribeToMessages } from './realtimeMessages';
import { reloadSite } from './siteService';

const DEBOUNCE_MS = 400;
// The server pushes its own timeout; the margin lets that message arrive first.
const RESULT_TIMEOUT_MS = COMMAND_TIMEOUT_MS + 2_000;

const timersByCommandKey = new Map();
const commandsAwaitingReply = new Set();

function replaceTimer(command, delayMs, callback) {
  const key = getCommandKey(command);
  clearTimeout(timersByCommandKey.get(key));
  timersByCommandKey.set(key, setTimeout(callback, delayMs));
}

function failCommand(commandId, errorCode) {
  updateCommand(commandId, { status: 'failed', errorCode });
}

function applyResult({ id, status, reason }) {
  if (status === 'acked' || reason === 'superseded') removeCommand(id);
  else if (status === 'timedOut') failCommand(id, 'commandTimedOut');
  else if (status === 'failed') failCommand(id, reason ?? 'commandFailed');
}

/** Fetches a result that the socket may have missed. Leaves the command as it is on failure. */
async function recoverResult(commandId) {
  const result = await fetchCommand(commandId).catch(() => null);
  if (result === null) return;
  // The confirming state was missed too; without it the previous value would show again.
  if (result.status === 'acked') await reloadSite();
  applyResult(result);
}

function isCommandPending(commandId) {
  return findCommand(commandId)?.status === 'pending';
}

function expireCommand(commandId) {
  if (!isCommandPending(commandId)) return;
  failCommand(commandId, 'commandResultUnknown');
  recoverResult(commandId);
}

async function sendCommand(command) {
  updateCommand(command.id, { status: 'pending' });
  replaceTimer(command, RESULT_TIMEOUT_MS, () => expireCommand(command.id));
  commandsAwaitingReply.add(command);
  try {
    const result = await createCommand(command);
    // An acknowledgement is left to the socket, where it follows the confirming state.
    if (result.status !== 'acked') applyResult(result);
  } catch (error) {
    failCommand(command.id, error.code);
  }
  commandsAwaitingReply.delete(command);
}

function isDeviceAwaitingReply(deviceId) {
  return [...commandsAwaitingReply].some((command) => command.deviceId === deviceId);
}

// A request must not overtake an earlier one, because the server keeps the value that arrives last.
function scheduleCommand(command) {
  replaceTimer(command, DEBOUNCE_MS, () => {
    if (isDeviceAwaitingReply(command.deviceId)) scheduleCommand(command);
    else sendCommand(command);
  });
}

// Timers stop in the background, so a queued command would leave only when the app is next opened.
function flushCommandsInBackground({ isInForeground }) {
  if (isInForeground) return;
  listCommands()
    .filter(({ status }) => status === 'queued')
    .forEach(sendCommand);
}

/**
 * Sends a command after a short delay. Another call for the same device field within that delay
 * replaces it, so that quick taps become one command.
 *
 * @param {{ deviceId: string, field: string, value: string }} change
 */
export function queueCommand(change) {
  const command = { ...change, id: randomUUID(), status: 'queued', errorCode: null };
  putCommand(command);
  scheduleCommand(command);
}

/** @param {{ deviceId: string, field: string }} deviceField */
export function dismissCommandError(deviceField) {
  const command = useCommandStore.getState()[getCommandKey(deviceField)];
  if (command?.status === 'failed') removeCommand(command.id);
}

// A device that reports the value after the timeout has applied the command after all.
function removeConfirmedFailures({ deviceStates }) {
  listCommands()
    .filter(({ status }) => status === 'failed')
    .filter((command) => isSettingApplied(deviceStates[command.deviceId], command))
    .forEach(({ id }) => removeCommand(id));
}

function recoverMissedResults() {
  listCommands()
    .filter(({ status, errorCode }) => status === 'pending' || errorCode === 'commandResultUnknown')
    .forEach(({ id }) => recoverResult(id));
}

function handleMessage({ type, payload }) {
  if (type === 'commandResult') applyResult(payload);
  if (type === 'subscribed') recoverMissedResults();
}

/** @returns {() => void} Stops the service and forgets every command. */
export function startCommandService() {
  const unsubscribeFromMessages = subscribeToMessages(handleMessage);
  const unsubscribeFromSite = useSiteStore.subscribe(removeConfirmedFailures);
  const unsubscribeFromConnection = useConnectionStore.subscribe(flushCommandsInBackground);
  return () => {
    unsubscribeFromMessages();
    unsubscribeFromSite();
    unsubscribeFromConnection();
    commandsAwaitingReply.clear();
    timersByCommandKey.forEach((timer) => clearTimeout(timer));
    timersByCommandKey.clear();
    clearCommands();
  };
}
