import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { StateRouter } from './stateRouter.js';

/** A router that has just received the payloads 1 to 1000 on the topic `noisy`. */
function createFloodedRouter(context) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const router = new StateRouter({ subscribeTopics() {} });
  const payloads = [];
  const device = {
    listTopics: () => ['noisy', 'quiet'],
    receiveMessage: ({ variables }) => payloads.push(variables.value),
  };
  router.updateRoutes(device, []);
  for (let count = 1; count <= 1000; count += 1) {
    router.routeMessage({ topic: 'noisy', payload: String(count) });
  }
  return { router, payloads };
}

describe('StateRouter during a flood', () => {
  test('delivers 20 messages of the topic in one window', (context) => {
    assert.equal(createFloodedRouter(context).payloads.length, 20);
  });

  test('delivers the latest message when the window closes', (context) => {
    const { payloads } = createFloodedRouter(context);

    context.mock.timers.tick(100);

    assert.equal(payloads.at(-1), '1000');
  });

  test('delivers a message of another topic at once', (context) => {
    const { router, payloads } = createFloodedRouter(context);

    router.routeMessage({ topic: 'quiet', payload: 'heat' });

    assert.equal(payloads.at(-1), 'heat');
  });
});

test('subscribeSilentTopics leaves out a topic that has delivered a message', (context) => {
  const subscribeTopics = context.mock.fn();
  const router = new StateRouter({ subscribeTopics });
  router.updateRoutes({ listTopics: () => ['live', 'silent'], receiveMessage() {} }, []);
  router.routeMessage({ topic: 'live', payload: '21' });
  subscribeTopics.mock.resetCalls();

  router.subscribeSilentTopics();

  const topics = subscribeTopics.mock.calls.flatMap((call) => call.arguments[0]);
  assert.deepEqual(topics, ['silent']);
});
