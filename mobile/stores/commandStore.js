import { create } from 'zustand';

/**
 * The latest unconfirmed command of each device field, by `getCommandKey`. A command is
 * `{ id, deviceId, field, value, status, errorCode }`, with the status `queued` (not sent yet),
 * `pending` or `failed`. An acknowledged command is removed.
 */
export const useCommandStore = create(() => ({}));

export function getCommandKey({ deviceId, field }) {
  return `${deviceId}/${field}`;
}

export function listCommands() {
  return Object.values(useCommandStore.getState());
}

export function findCommand(commandId) {
  return listCommands().find(({ id }) => id === commandId);
}

/** Replaces any command for the same device field. */
export function putCommand(command) {
  useCommandStore.setState({ [getCommandKey(command)]: command });
}

/** Does nothing when `commandId` has been replaced or removed. */
export function updateCommand(commandId, changes) {
  const command = findCommand(commandId);
  if (command) putCommand({ ...command, ...changes });
}

export function removeCommand(commandId) {
  const entries = Object.entries(useCommandStore.getState());
  const remainingEntries = entries.filter(([, command]) => command.id !== commandId);
  useCommandStore.setState(Object.fromEntries(remainingEntries), true);
}

export function clearCommands() {
  useCommandStore.setState({}, true);
}
