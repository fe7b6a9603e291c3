import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { writePidFile } from '../pidFile.js';
import { runScript } from '../testing/runScript.js';
import { startPairedBridge, startTestBridge } from '../testing/testBridge.js';

function runReset(dataDirectory) {
  return runScript('cli/reset.js', [], { DATA_DIRECTORY: dataDirectory });
}

test('gives the bridge a new ID', async (context) => {
  const { bridgeId, stopBridge, server, dataDirectory } = await startPairedBridge(context);
  await stopBridge();

  await runReset(dataDirectory);

  assert.notEqual((await startTestBridge(context, { server, dataDirectory })).bridgeId, bridgeId);
});

test("deletes the bridge's data and no other file", async (context) => {
  const { stopBridge, dataDirectory } = await startPairedBridge(context);
  await stopBridge();
  await writeFile(path.join(dataDirectory, 'notes.json'), '{}');

  await runReset(dataDirectory);

  assert.deepEqual(await readdir(dataDirectory), ['notes.json']);
});

test('refuses while the bridge is running', async (context) => {
  const { dataDirectory } = await startTestBridge(context);
  await writePidFile(dataDirectory);

  await assert.rejects(runReset(dataDirectory), { code: 1, stderr: /Stop it, then reset it/ });
});
