import { requireFound } from '../http/apiError.js';
import { findRelease, readArchiveSlice, upsertRelease } from './firmwareQueries.js';

const SLICE_BYTES = 256 * 1024;

/** Reads in slices, so that memory stays low when every bridge downloads a release at once. */
async function* streamArchive(pool, { version, byteCount }) {
  for (let byteOffset = 0; byteOffset < byteCount; byteOffset += SLICE_BYTES) {
    yield await readArchiveSlice(pool, { version, byteOffset, byteCount: SLICE_BYTES });
  }
}

/**
 * Stores a release, replacing one of the same version. Only bridges verify the signature.
 *
 * @param {object} context
 * @param {{ version: string, archive: Buffer, signature: string }} release
 */
export async function publishRelease({ pool, clock }, release) {
  await upsertRelease(pool, { ...release, publishedAt: clock.getNow() });
}

/**
 * @returns {Promise<{ signature: string, byteCount: number, archive: AsyncIterable<Buffer> }>}
 * @throws {ApiError} 404 when the version is not published.
 */
export async function openRelease({ pool }, version) {
  const release = requireFound(await findRelease(pool, version), `release ${version}`);
  return { ...release, archive: streamArchive(pool, release) };
}
