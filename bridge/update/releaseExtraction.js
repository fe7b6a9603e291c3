import { once } from 'node:events';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { extract } from 'tar';

const SYNC_BATCH_SIZE = 32;

async function syncPath(filePath) {
  const file = await open(filePath, 'r');
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}

async function syncTree(directory, onProgress) {
  const names = ['.', ...(await readdir(directory, { recursive: true }))];
  for (let index = 0; index < names.length; index += SYNC_BATCH_SIZE) {
    const batch = names.slice(index, index + SYNC_BATCH_SIZE);
    await Promise.all(batch.map((name) => syncPath(path.join(directory, name))));
    onProgress((index + batch.length) / names.length);
  }
}

/**
 * Extracts a verified archive. `releaseDirectory` appears only once every file is flushed to disk,
 * so after a power cut it is complete or absent.
 *
 * @param {Buffer} archive A gzipped tar file.
 * @param {string} releaseDirectory Replaced if it exists.
 * @param {(fraction: number) => void} onProgress
 */
export async function extractRelease(archive, releaseDirectory, onProgress) {
  const stagingDirectory = `${releaseDirectory}.staging`;
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true });
  try {
    const extraction = extract({ cwd: stagingDirectory, strict: true, preserveOwner: false });
    const completion = once(extraction, 'finish');
    extraction.end(archive);
    await completion;
    await syncTree(stagingDirectory, onProgress);

    await rm(releaseDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, releaseDirectory);
    await syncPath(path.dirname(releaseDirectory));
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
