import { generateKeyPairSync } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { signRelease } from '../../bridge/update/releaseSignature.js';
import { upsertRelease } from '../../server/firmware/firmwareQueries.js';
import { RELEASE_VERSION } from './homes.js';

/** Stores the release that outdated bridges update to. The scripted updater never unpacks it. */
export async function seedRelease(pool) {
  const release = { version: RELEASE_VERSION, archive: gzipSync('') };
  const { privateKey } = generateKeyPairSync('ed25519');
  const signature = signRelease(release, privateKey);
  await upsertRelease(pool, { ...release, signature, publishedAt: new Date() });
}
