import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

function getPidFilePath(dataDirectory) {
  return path.join(dataDirectory, 'bridge.pid');
}

export async function writePidFile(dataDirectory) {
  await writeFile(getPidFilePath(dataDirectory), String(process.pid));
}

export async function deletePidFile(dataDirectory) {
  await rm(getPidFilePath(dataDirectory), { force: true });
}

/** @returns {Promise<boolean>} Whether the process that wrote the PID file still exists. */
export async function isBridgeRunning(dataDirectory) {
  try {
    const pid = Number(await readFile(getPidFilePath(dataDirectory), 'utf8'));
    // Signal 0 only tests for the process.
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}
