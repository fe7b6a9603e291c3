import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'inglenook-bridge-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));

/** @returns {string} An empty directory that is deleted when the test file's process exits. */
export function createTemporaryDirectory() {
  return mkdtempSync(path.join(rootDirectory, 'test-'));
}
