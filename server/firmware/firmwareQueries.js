import { queryRow, queryRows } from '../database/query.js';

export async function upsertRelease(database, { version, archive, signature, publishedAt }) {
  await queryRows(
    database,
    `INSERT INTO firmware_releases (version, archive, signature, published_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (version) DO UPDATE
     SET archive = excluded.archive,
         signature = excluded.signature,
         published_at = excluded.published_at`,
    [version, archive, signature, publishedAt],
  );
}

export async function listReleaseVersions(database) {
  const releases = await queryRows(database, 'SELECT version FROM firmware_releases');
  return releases.map((release) => release.version);
}

/** @returns {Promise<{ version: string, signature: string, byteCount: number } | null>} */
export function findRelease(database, version) {
  return queryRow(
    database,
    `SELECT version, signature, octet_length(archive) AS byte_count
     FROM firmware_releases
     WHERE version = $1`,
    [version],
  );
}

/** @returns {Promise<Buffer>} Up to `byteCount` bytes from `byteOffset`, which counts from 0. */
export async function readArchiveSlice(database, { version, byteOffset, byteCount }) {
  const { slice } = await queryRow(
    database,
    `SELECT substring(archive FROM $2::integer + 1 FOR $3::integer) AS slice
     FROM firmware_releases
     WHERE version = $1`,
    [version, byteOffset, byteCount],
  );
  return slice;
}
