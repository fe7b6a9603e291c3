import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { startBroker } from '../../dev/broker.js';
import { getSnapshot } from '../../server/testing/factories.js';
import { uploadRelease } from '../../server/testing/firmwareUpload.js';
import { startTestServer } from '../../server/testing/testServer.js';
import {
  createBridgeEnvironment,
  pairBridgeProcess,
  startBridgeProcess,
} from '../testing/bridgeProcess.js';
import { runScript } from '../testing/runScript.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { waitUntil } from '../../server/testing/waitUntil.js';

const VERSION = '100.0.0';

const server = await startTestServer({ environment: { BRIDGE_MIN_VERSION: VERSION } });
const broker = await startBroker();
after(() => Promise.all([server.destroyServer(), broker.stopBroker()]));

/** Follows the operator's steps, and resolves with the value of `FIRMWARE_PUBLIC_KEY`. */
async function publishRelease() {
  const directory = createTemporaryDirectory();
  const keyPath = path.join(directory, 'key.pem');
  const archivePath = path.join(directory, `bridge-${VERSION}.tar.gz`);
  const { stdout } = await runScript('cli/keygen.js', ['--key', keyPath]);
  await runScript('cli/release.js', [VERSION, '--key', keyPath, '--output', directory]);
  await uploadRelease(server, {
    version: VERSION,
    archive: await readFile(archivePath),
    signature: await readFile(`${archivePath}.sig`, 'utf8'),
  });
  return stdout.match(/FIRMWARE_PUBLIC_KEY=(.+)/)[1];
}

test('an outdated bridge process updates to a built release and becomes usable', async (context) => {
  const bridge = await startBridgeProcess(context, {
    ...createBridgeEnvironment({ server, broker }),
    FIRMWARE_PUBLIC_KEY: await publishRelease(),
  });

  const home = await pairBridgeProcess(server, bridge);
  await bridge.waitForOutput(/Starting the new release/);
  await bridge.waitForOutput(/Activated the release/);
  await waitUntil(async () => (await getSnapshot(home)).bridges[0].updateState !== 'updating');

  const [{ firmwareVersion, updateState, usable }] = (await getSnapshot(home)).bridges;
  assert.deepEqual(
    { firmwareVersion, updateState, usable },
    { firmwareVersion: '100.0.0', updateState: 'done', usable: true },
  );
});

test('rejects a version that is not semver', async () => {
  await assert.rejects(runScript('cli/release.js', ['1.1', '--key', 'key.pem']), {
    stderr: 'version must be semver, received 1.1\n',
  });
});
