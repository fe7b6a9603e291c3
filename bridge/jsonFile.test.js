import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readJsonFile, writeJsonFile } from './jsonFile.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';

function createFilePath() {
  return path.join(createTemporaryDirectory(), 'state.json');
}

test('reads a missing file as null', async () => {
  assert.equal(await readJsonFile(createFilePath()), null);
});

test('keeps the last of several concurrent writes', async () => {
  const filePath = createFilePath();

  await Promise.all([1, 2, 3].map((count) => writeJsonFile(filePath, { count })));

  assert.deepEqual(await readJsonFile(filePath), { count: 3 });
});

test('writes a file that only its owner can read', async () => {
  const filePath = createFilePath();

  await writeJsonFile(filePath, { token: 'secret' });

  assert.equal((await stat(filePath)).mode & 0o777, 0o600);
});

test('treats a corrupt file as missing and keeps a copy', async (context) => {
  context.mock.method(process, 'emitWarning', () => {});
  const filePath = createFilePath();
  await writeFile(filePath, '{"formatVer');

  assert.equal(await readJsonFile(filePath), null);
  assert.equal(await readFile(`${filePath}.corrupt`, 'utf8'), '{"formatVer');
});

test('rejects a file of another format version', async () => {
  const filePath = createFilePath();
  await writeFile(filePath, '{"formatVersion":2,"data":{}}');

  await assert.rejects(readJsonFile(filePath), /must be 1, received 2/);
});
