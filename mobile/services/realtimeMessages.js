const listeners = new Set();

/**
 * @param {(message: { type: string, payload: object }) => void} listener Receives every message
 *   from the server, across reconnections.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToMessages(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function publishMessage(message) {
  [...listeners].forEach((listener) => listener(message));
}
