import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import isGreaterVersion from 'semver/functions/gt.js';
import { FIRMWARE_VERSION } from '../firmwareVersion.js';
import { readJsonFile, writeJsonFile } from '../jsonFile.js';

/** @typedef {{ version: string, entryPath: string }} Release */

/** The copy of the program that the launcher is part of. Updates never change it. */
const FACTORY_RELEASE = {
  version: FIRMWARE_VERSION,
  entryPath: path.join(import.meta.dirname, '..', 'main.js'),
};

function getPointerPath(dataDirectory) {
  return path.join(dataDirectory, 'active-release.json');
}

function getStoreDirectory(dataDirectory) {
  return path.join(dataDirectory, 'bridge-releases');
}

export function getReleaseDirectory(dataDirectory, version) {
  return path.join(getStoreDirectory(dataDirectory), version);
}

/** @returns {Release} */
export function getInstalledRelease(dataDirectory, version) {
  const entryPath = path.join(getReleaseDirectory(dataDirectory, version), 'bridge', 'main.js');
  return { version, entryPath };
}

/**
 * @returns {Promise<Release>} The last activated release, or the factory release when that one is
 *   at least as new or the other is missing from the disk.
 */
export async function findActiveRelease(dataDirectory) {
  const pointer = await readJsonFile(getPointerPath(dataDirectory));
  if (!pointer || !isGreaterVersion(pointer.version, FIRMWARE_VERSION)) return FACTORY_RELEASE;
  const release = getInstalledRelease(dataDirectory, pointer.version);
  return existsSync(release.entryPath) ? release : FACTORY_RELEASE;
}

/** The atomic switch: makes `release` the one that the next start runs. */
export async function activateRelease(dataDirectory, { version }) {
  await writeJsonFile(getPointerPath(dataDirectory), { version });
}

/** Deletes every installed release except `keptReleases`, and what interrupted updates left. */
export async function pruneReleases(dataDirectory, keptReleases) {
  const keptVersions = keptReleases.map(({ version }) => version);
  for (const name of await readdir(getStoreDirectory(dataDirectory))) {
    if (keptVersions.includes(name)) continue;
    await rm(getReleaseDirectory(dataDirectory, name), { recursive: true, force: true });
  }
}
