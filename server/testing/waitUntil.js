import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

/**
 * @template Value
 * @param {() => Value | Promise<Value>} readValue
 * @param {string} [description] What is awaited, for the timeout's message.
 * @returns {Promise<Value>} The first truthy value.
 */
export async function waitUntil(readValue, description = String(readValue)) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
