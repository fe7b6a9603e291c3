import pino from 'pino';

// pg attaches its client and the failing row to an error, so only these fields are logged.
function serializeError({ name, code, message, stack }) {
  return { type: name, code, message, stack };
}

/**
 * @param {string} level A pino level, or `silent`.
 * @param {import('pino').DestinationStream} [destination] Default: standard output.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
