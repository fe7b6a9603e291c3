import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEventDecoder, encodeEvents } from './eventCodec.js';
import { createAccountEvent, createBridgeEvent } from './events.js';

const LARGE_PAYLOAD = { text: 'é🔥\0\t\n '.repeat(5000) };
const SMALL_EVENT = createBridgeEvent('A1', 'unpair');
const LARGE_EVENTS = [createAccountEvent('B2', 'notification', LARGE_PAYLOAD), SMALL_EVENT];

test('keeps every payload under 8,000 bytes', () => {
  const payloads = encodeEvents(LARGE_EVENTS);

  assert.ok(payloads.every((payload) => Buffer.byteLength(payload) < 8000));
});

test('decodes an event to its recipient and its unparsed message', () => {
  const [event] = encodeEvents([SMALL_EVENT]).flatMap(createEventDecoder());

  assert.deepEqual(event, {
    audience: 'bridge',
    recipientId: 'A1',
    type: 'unpair',
    messageJson: '{"type":"unpair","payload":{}}',
  });
});

test('restores messages that span several payloads', () => {
  const events = encodeEvents(LARGE_EVENTS).flatMap(createEventDecoder());

  assert.deepEqual(
    events.map((event) => JSON.parse(event.messageJson).payload),
    [LARGE_PAYLOAD, {}],
  );
});

test('gives equal events different payloads', () => {
  assert.notDeepEqual(encodeEvents([SMALL_EVENT]), encodeEvents([SMALL_EVENT]));
});
