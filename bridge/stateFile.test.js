import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, rm, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { StateFile } from './stateFile.js';
import { silentLogger } from './testing/silentLogger.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';

function createStateFile() {
  const dataDirectory = createTemporaryDirectory();
  const file = new StateFile('state.json', { dataDirectory, logger: silentLogger });
  return { file, filePath: path.join(dataDirectory, 'state.json') };
}

test('does not write unchanged state again', async () => {
  const { file, filePath } = createStateFile();
  await file.saveState({ count: 1 });
  await rm(filePath);

  await file.saveState({ count: 1 });

  assert.equal(existsSync(filePath), false);
});

test('resolves with false when the write fails', async () => {
  const { file, filePath } = createStateFile();
  await mkdir(filePath);

  assert.equal(await file.saveState({ count: 1 }), false);
});

test('writes the same state again after a failed write', async () => {
  const { file, filePath } = createStateFile();
  await mkdir(filePath);
  await file.saveState({ count: 1 });
  await rmdir(filePath);

  await file.saveState({ count: 1 });

  assert.deepEqual(await file.loadState(null), { count: 1 });
});
