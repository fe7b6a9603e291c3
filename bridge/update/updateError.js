/**
 * @param {string} reason The code that `updateStatus` reports to the server.
 * @param {string} message
 * @param {Error} [cause]
 */
export function createUpdateError(reason, message, cause) {
  return Object.assign(new Error(message, { cause }), { reason });
}
