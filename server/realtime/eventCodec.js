import { range } from 'es-toolkit';

// A NOTIFY payload must stay under 8,000 bytes, so a list of events travels as chunks of its text.
// PostgreSQL delivers a transaction's notifications in order and does not interleave transactions.
const CHUNK_LENGTH = 7900;
// JSON has no unescaped tab.
const EVENT_SEPARATOR = '\t';

// PostgreSQL drops a payload that repeats within a transaction; this number makes each one unique.
let listNumber = 0;

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

function encodeEvent({ audience, recipientId, type, payload }) {
  return `${audience} ${recipientId} ${type} ${JSON.stringify({ type, payload })}`;
}

function decodeEvent(text) {
  const [header, audience, recipientId, type] = /^(\S+) (\S+) (\S+) /.exec(text);
  return { audience, recipientId, type, messageJson: text.slice(header.length) };
}

/**
 * @param {object[]} events
 * @returns {string[]} ASCII payloads of the form `<listNumber> <remainingChunkCount> <chunk>`.
 */
export function encodeEvents(events) {
  const text = events
    .map(encodeEvent)
    .join(EVENT_SEPARATOR)
    .replace(/[\u0080-\uffff]/g, escapeCharacter);
  const chunkCount = Math.ceil(text.length / CHUNK_LENGTH);
  listNumber += 1;
  return range(chunkCount).map((index) => {
    const chunk = text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    return `${listNumber} ${chunkCount - index - 1} ${chunk}`;
  });
}

/**
 * @returns {(payload: string) => object[]} Returns a list's events with its last payload. Each has
 *   `messageJson` in place of `payload`, since most are only forwarded or have no recipient here.
 */
export function createEventDecoder() {
  const chunks = [];
  return (payload) => {
    const [header, remainingChunkCount] = /^\d+ (\d+) /.exec(payload);
    chunks.push(payload.slice(header.length));
    if (remainingChunkCount !== '0') return [];
    return chunks.splice(0).join('').split(EVENT_SEPARATOR).map(decodeEvent);
  };
}
