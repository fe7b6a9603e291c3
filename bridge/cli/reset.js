import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { DATA_FILE_NAMES } from '../dataFiles.js';
import { isBridgeRunning } from '../pidFile.js';
import { printResult, resolveUserPath } from './commandLine.js';

async function resetBridge() {
  const directoryText = process.env.DATA_DIRECTORY?.trim();
  if (!directoryText) throw new Error('DATA_DIRECTORY is required');

  const dataDirectory = resolveUserPath(directoryText);
  if (await isBridgeRunning(dataDirectory)) {
    throw new Error(`A bridge is running on ${dataDirectory}. Stop it, then reset it.`);
  }
  const filePaths = Object.values(DATA_FILE_NAMES)
    .map((name) => path.join(dataDirectory, name))
    .flatMap((filePath) => [`${filePath}.corrupt`, filePath])
    .filter((filePath) => existsSync(filePath));
  if (filePaths.length === 0) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} holds no readable bridge data to reset`);
  }

  for (const filePath of filePaths) await rm(filePath);
  return 'Factory reset done. The bridge prints its new ID at the next start.';
}

await printResult(resetBridge);
