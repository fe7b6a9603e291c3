import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { create as createTar } from 'tar';
import { signRelease } from '../update/releaseSignature.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

export const testKeys = generateKeyPairSync('ed25519');

/**
 * @param {string} version
 * @param {string} [entrySource] The source of the release's only file, its entry point.
 * @returns {Promise<{ version: string, archive: Buffer, signature: string }>} Signed with `testKeys`.
 */
export async function createTestRelease(version, entrySource = '') {
  const directory = createTemporaryDirectory();
  await mkdir(path.join(directory, 'bridge'));
  await writeFile(path.join(directory, 'bridge', 'main.js'), entrySource);
  const archive = await createTar({ cwd: directory, gzip: true }, ['bridge']).concat();
  return { version, archive, signature: signRelease({ version, archive }, testKeys.privateKey) };
}
