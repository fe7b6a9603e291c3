import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_FIRMWARE_BYTES } from '@inglenook/domain/limits';
import { ApiClient, requireSuccess } from '../testing/apiClient.js';
import { signInAccount } from '../testing/factories.js';
import { uploadRelease } from '../testing/firmwareUpload.js';
import { startTestServer } from '../testing/testServer.js';

const RELEASE = {
  version: '1.1.0',
  archive: gzipSync(randomBytes(600_000)),
  signature: 'Zmlyc3Q=',
};

const server = await startTestServer();
after(() => server.destroyServer());
const bridge = await requireSuccess(new ApiClient(server.url).post('/bridge/register'));

function downloadRelease(version, token = bridge.token) {
  const headers = { Authorization: `Bearer ${token}` };
  return fetch(`${server.url}/bridge/firmware/${version}`, { headers });
}

test('serves a bridge the uploaded archive and its signature', async () => {
  await uploadRelease(server, RELEASE);

  const response = await downloadRelease('1.1.0');

  assert.equal(response.headers.get('X-Signature'), 'Zmlyc3Q=');
  assert.ok(Buffer.from(await response.arrayBuffer()).equals(RELEASE.archive));
});

test('replaces a release that is uploaded again', async () => {
  await uploadRelease(server, { ...RELEASE, version: '1.2.0' });

  await uploadRelease(server, { version: '1.2.0', archive: gzipSync(''), signature: 'c2Vjb25k' });

  assert.equal((await downloadRelease('1.2.0')).headers.get('X-Signature'), 'c2Vjb25k');
});

test('answers 404 for an unpublished version', async () => {
  assert.equal((await downloadRelease('9.9.9')).status, 404);
});

test("refuses a download with an account's token", async () => {
  const { token } = await signInAccount(server);

  assert.equal((await downloadRelease('1.1.0', token)).status, 401);
});

for (const [description, overrides, expectedStatus] of [
  ["a bridge's token", { token: bridge.token }, 401],
  ['a version that is not semver', { version: '1.1' }, 400],
  ['an invalid prerelease part', { version: '1.1.0-beta..1' }, 400],
  ['no signature', { signature: '' }, 400],
  ['a body that is not gzip', { archive: Buffer.from('plain text') }, 400],
  ['more than 50 MB', { archive: Buffer.alloc(MAX_FIRMWARE_BYTES + 1) }, 413],
]) {
  test(`answers ${expectedStatus} to an upload with ${description}`, async () => {
    const response = await uploadRelease(server, { ...RELEASE, ...overrides });

    assert.equal(response.status, expectedStatus);
  });
}
