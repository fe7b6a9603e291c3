import { once } from 'node:events';
import path from 'node:path';
import { requireSuccess } from '../../server/testing/apiClient.js';
import { requestPairing, signInAccount } from '../../server/testing/factories.js';
import { spawnNodeProcess } from '../../server/testing/nodeProcess.js';
import { waitUntil } from '../../server/testing/waitUntil.js';
import { formatPublicKey } from '../update/releaseSignature.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';
import { testKeys } from './testReleases.js';

const ENTRY_PATH = path.join(import.meta.dirname, '..', 'index.js');

/** @returns {Record<string, string>} The variables of a new bridge that trusts `testKeys`. */
export function createBridgeEnvironment({ server, broker }) {
  return {
    SERVER_URL: server.url,
    MQTT_URL: broker.url,
    DATA_DIRECTORY: createTemporaryDirectory(),
    FIRMWARE_PUBLIC_KEY: formatPublicKey(testKeys.publicKey),
  };
}

/**
 * Runs `node bridge/index.js`, and resolves when it has printed its ID.
 *
 * @param {import('node:test').TestContext} context The bridge stops when this test ends.
 * @param {Record<string, string>} environment
 */
export async function startBridgeProcess(context, environment) {
  const { child, readOutput } = spawnNodeProcess(ENTRY_PATH, { env: environment, detached: true });
  const closing = once(child, 'close');

  /** @returns {Promise<number>} The exit code. */
  async function stopProcess() {
    child.kill('SIGTERM');
    const [exitCode] = await closing;
    return exitCode;
  }

  /** Kills the launcher and the release together, as a power cut does. */
  async function killProcessGroup() {
    process.kill(-child.pid, 'SIGKILL');
    await closing;
  }

  async function waitForOutput(pattern) {
    await waitUntil(() => pattern.test(readOutput())).catch((cause) => {
      throw new Error(`Output does not match ${pattern}:\n${readOutput()}`, { cause });
    });
    return readOutput().match(pattern);
  }

  context.after(stopProcess);
  const [, bridgeId] = await waitForOutput(/^Bridge ID: ([0-9A-F]{12})$/m);
  return { bridgeId, stopProcess, killProcessGroup, waitForOutput };
}

/**
 * Pairs a bridge process with a new account of the real server, as soon as it has connected.
 *
 * @returns {Promise<{ api: object, siteId: string }>}
 */
export async function pairBridgeProcess(server, { bridgeId }) {
  await waitUntil(async () => {
    const { rowCount } = await server.pool.query(
      'SELECT FROM bridge_registrations WHERE id = $1 AND is_connected',
      [bridgeId],
    );
    return rowCount === 1;
  });
  const { api } = await signInAccount(server);
  const { siteId } = await requireSuccess(requestPairing(api, bridgeId, { timezone: 'UTC' }));
  return { api, siteId };
}
