import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startFakeServer } from '../testing/fakeServer.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { createTestRelease, testKeys } from '../testing/testReleases.js';
import { signRelease } from './releaseSignature.js';
import { findActiveRelease, getInstalledRelease, getReleaseDirectory } from './releaseStore.js';
import { createUpdater } from './updater.js';

const VERSION = '100.10.0';
const validRelease = await createTestRelease(VERSION, '// entry point');
const otherRelease = await createTestRelease('100.1.0');

/** Offers `release` as version 100.10.0 to a bridge that runs 100.9.0. */
async function prepareUpdate(context, release, updaterOptions) {
  const server = await startFakeServer(context);
  server.tokens.add('token');
  server.releases.set(VERSION, release);
  const dataDirectory = createTemporaryDirectory();
  const updater = createUpdater({
    dataDirectory,
    firmwareVersion: '100.9.0',
    firmwarePublicKey: testKeys.publicKey,
    ...updaterOptions,
  });
  const url = `${server.url}/bridge/firmware/${VERSION}`;
  const installUpdate = (onProgress = () => {}) =>
    updater.installUpdate({ version: VERSION, url, token: 'token', onProgress });
  return { installUpdate, dataDirectory };
}

test('extracts a correctly signed release', async (context) => {
  const { installUpdate, dataDirectory } = await prepareUpdate(context, validRelease);

  await installUpdate();

  const { entryPath } = getInstalledRelease(dataDirectory, VERSION);
  assert.equal(await readFile(entryPath, 'utf8'), '// entry point');
});

test('does not activate the release that it installs', async (context) => {
  const { installUpdate, dataDirectory } = await prepareUpdate(context, validRelease);

  await installUpdate();

  assert.notEqual((await findActiveRelease(dataDirectory)).version, VERSION);
});

test('reports the progress of the download and of the extraction', async (context) => {
  const { installUpdate } = await prepareUpdate(context, validRelease);
  const percentages = [];

  await installUpdate((progressPct) => percentages.push(progressPct));

  assert.deepEqual(percentages, [80, 100]);
});

test('leaves no release directory when a signed archive cannot be extracted', async (context) => {
  const release = { version: VERSION, archive: validRelease.archive.subarray(0, 60) };
  const signature = signRelease(release, testKeys.privateKey);
  const { installUpdate, dataDirectory } = await prepareUpdate(context, { ...release, signature });

  await assert.rejects(installUpdate());

  assert.equal(existsSync(getReleaseDirectory(dataDirectory, VERSION)), false);
});

for (const { description, release = validRelease, updaterOptions, reason } of [
  {
    description: 'a release signed with another key',
    updaterOptions: { firmwarePublicKey: generateKeyPairSync('ed25519').publicKey },
    reason: 'invalidSignature',
  },
  {
    description: 'an archive changed after signing',
    release: { ...validRelease, archive: otherRelease.archive },
    reason: 'invalidSignature',
  },
  {
    description: 'an old release offered as a newer version',
    release: otherRelease,
    reason: 'invalidSignature',
  },
  {
    description: 'a truncated download',
    release: { ...validRelease, truncatedByteCount: 60 },
    reason: 'downloadFailed',
  },
  { description: 'an unpublished release', release: null, reason: 'releaseNotFound' },
  {
    description: 'a downgrade',
    updaterOptions: { firmwareVersion: '101.0.0' },
    reason: 'downgradeRefused',
  },
  {
    description: 'any release without a public key',
    updaterOptions: { firmwarePublicKey: null },
    reason: 'publicKeyMissing',
  },
]) {
  test(`refuses ${description} before writing to disk`, async (context) => {
    const { installUpdate, dataDirectory } = await prepareUpdate(context, release, updaterOptions);

    await assert.rejects(installUpdate(), { reason });

    assert.deepEqual(await readdir(dataDirectory), []);
  });
}
