import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { runScript } from '../testing/runScript.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';

test('does not overwrite an existing key', async () => {
  const keyPath = path.join(createTemporaryDirectory(), 'key.pem');
  await writeFile(keyPath, 'existing key');

  await assert.rejects(runScript('cli/keygen.js', ['--key', keyPath]), { code: 1 });

  assert.equal(await readFile(keyPath, 'utf8'), 'existing key');
});
