import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { FIRMWARE_VERSION } from '../firmwareVersion.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { createTestRelease } from '../testing/testReleases.js';
import { extractRelease } from './releaseExtraction.js';
import {
  activateRelease,
  findActiveRelease,
  getReleaseDirectory,
  pruneReleases,
} from './releaseStore.js';

async function createStore(versions) {
  const dataDirectory = createTemporaryDirectory();
  for (const version of versions) {
    const { archive } = await createTestRelease(version);
    await extractRelease(archive, getReleaseDirectory(dataDirectory, version), () => {});
  }
  return dataDirectory;
}

test('finds the release that was activated', async () => {
  const dataDirectory = await createStore(['100.0.0', '101.0.0']);

  await activateRelease(dataDirectory, { version: '100.0.0' });

  assert.equal((await findActiveRelease(dataDirectory)).version, '100.0.0');
});

test('falls back to the factory release when the activated one is missing', async () => {
  const dataDirectory = await createStore([]);

  await activateRelease(dataDirectory, { version: '100.0.0' });

  assert.equal((await findActiveRelease(dataDirectory)).version, FIRMWARE_VERSION);
});

test('prefers the factory release to an older activated one', async () => {
  const dataDirectory = await createStore(['0.9.0']);

  await activateRelease(dataDirectory, { version: '0.9.0' });

  assert.equal((await findActiveRelease(dataDirectory)).version, FIRMWARE_VERSION);
});

test('prunes every release that is not kept', async () => {
  const dataDirectory = await createStore(['100.0.0', '101.0.0']);

  await pruneReleases(dataDirectory, [{ version: '101.0.0' }]);

  assert.deepEqual(await readdir(path.join(dataDirectory, 'bridge-releases')), ['101.0.0']);
});
