import { mkdirSync } from 'node:fs';
import { readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const FORMAT_VERSION = 1;

/**
 * Reads a file written by `writeJsonFile`. A corrupt file is renamed to `<filePath>.corrupt` and
 * treated as missing, so that a damaged SD card sector does not prevent the bridge from starting.
 *
 * @param {string} filePath
 * @returns {Promise<unknown>} The stored data, or null when the file is missing or corrupt.
 * @throws When the file has another format version, so that its data is not overwritten.
 */
export async function readJsonFile(filePath) {
  let content;
  try {
    content = JSON.parse(await readFile(filePath, 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    if (!(error instanceof SyntaxError)) throw error;
    await rename(filePath, `${filePath}.corrupt`);
    process.emitWarning(`${filePath} is not valid JSON and was renamed to ${filePath}.corrupt`);
    return null;
  }
  if (content?.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `formatVersion of ${filePath} must be ${FORMAT_VERSION}, received ${content?.formatVersion}`,
    );
  }
  return content.data;
}

/**
 * Replaces a file atomically, creating its directory if needed. Only the owner can read the file.
 * Concurrent writes to one path are applied in call order.
 *
 * @param {string} filePath
 * @param {unknown} data Serialized at the time of the call.
 * @returns {Promise<void>} Resolves when the content is flushed to disk.
 */
export async function writeJsonFile(filePath, data) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  await writeFileAtomic(filePath, text, { mode: 0o600 });
}
