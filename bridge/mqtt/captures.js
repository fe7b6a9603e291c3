import { SECOND_MS } from '@inglenook/domain/durations';
import { z } from 'zod';
import { BrokerConnection } from './brokerConnection.js';
import { Debouncer } from './debouncer.js';
import { listConfigTopicFilters } from './discovery/entities.js';

const CAPTURE_DELAYS = { quietMs: 2 * SECOND_MS, maxDelayMs: 20 * SECOND_MS };

const messageSchema = z.object({
  topic: z.string(),
  payload: z.union([z.string(), z.json().transform((json) => JSON.stringify(json))]),
});
const lineSchema = z.union([
  z.object({ messages: z.array(messageSchema) }).transform(({ messages }) => messages),
  messageSchema,
]);

function parseLine(line, index) {
  if (line.trim() === '') return [];
  try {
    return lineSchema.parse(JSON.parse(line.trim()));
  } catch (error) {
    throw new Error(
      `line ${index + 1} must be JSON of the form { topic, payload } or { messages: [{ topic, payload }] }`,
      { cause: error },
    );
  }
}

/**
 * @param {string} text JSON Lines. A payload is a string, or the JSON value that it holds.
 * @returns {{ topic: string, payload: string }[]}
 */
export function parseCapture(text) {
  return text.split('\n').flatMap(parseLine);
}

/** @returns {Promise<{ topic: string, payload: string }[]>} The configs that a broker delivers. */
export async function captureConfigs({ mqttUrl, discoveryPrefix, logger }) {
  const connection = new BrokerConnection({ mqttUrl, logger });
  const capture = new Promise((resolve, reject) => {
    const messages = [];
    const debouncer = new Debouncer(() => resolve(messages), CAPTURE_DELAYS);
    connection.on('connect', () => {
      connection.subscribeTopics(listConfigTopicFilters(discoveryPrefix));
      connection.requestConfigs(discoveryPrefix);
      debouncer.requestCall();
    });
    connection.on('message', (message) => {
      messages.push(message);
      debouncer.requestCall();
    });
    connection.on('close', (error) => {
      debouncer.cancelCall();
      reject(error ?? new Error('The MQTT broker closed the connection'));
    });
  });
  return capture.finally(() => connection.closeConnection());
}
