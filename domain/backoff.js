/**
 * Exponential backoff with jitter, so that clients disconnected together do not retry together.
 *
 * @param {number} retryCount Failed attempts so far, from 0.
 * @param {{ initialDelayMs: number, maxDelayMs: number }} options
 * @returns {number} Between half of the capped exponential delay and all of it.
 */
export function getBackoffDelayMs(retryCount, { initialDelayMs, maxDelayMs }) {
  const delayMs = Math.min(initialDelayMs * 2 ** retryCount, maxDelayMs);
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
