import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefusal } from '../testing/assertions.js';
import { signInAccount } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());
const { api } = await signInAccount(server);

for (const [description, bodyText] of [
  ['malformed JSON', '{"locale":'],
  ['an array in place of an object', '[]'],
  ['a NUL character', '{"locale":"e\\u0000n"}'],
  ['a lone surrogate', '{"locale":"\\ud800"}'],
  ['a number beyond the column’s range', '{"cityId":1e30}'],
  ['deep nesting', `${'['.repeat(40_000)}${']'.repeat(40_000)}`],
]) {
  test(`rejects a request with ${description}`, async () => {
    assertRefusal(await api.sendRequest('PATCH', '/account', bodyText), 400, 'validationFailed');
  });
}

for (const path of ['/bridges/%00', '/bridges/%E0%A4%A']) {
  test(`rejects the path ${path}`, async () => {
    assertRefusal(await api.delete(path), 400, 'validationFailed');
  });
}

for (const path of ['/sites/not-a-uuid', '/commands/1', '/unknown']) {
  test(`answers 404 for ${path}`, async () => {
    assertRefusal(await api.get(path), 404, 'notFound');
  });
}

test('refuses a body above 100 kB, naming the limit', async () => {
  const reply = await api.patch('/account', { locale: 'x'.repeat(102_400) });

  assert.deepEqual(reply, {
    status: 413,
    body: { error: { code: 'payloadTooLarge', message: 'the limit is 102400 bytes per request' } },
  });
});
