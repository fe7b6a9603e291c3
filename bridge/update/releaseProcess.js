import { fork } from 'node:child_process';
import { once } from 'node:events';
import { SECOND_MS } from '@inglenook/domain/durations';

const STOP_TIMEOUT_MS = 10 * SECOND_MS;
// V8 sizes its heap by the machine's memory, and by default lets over 100 MB of garbage accumulate
// under a steady stream of MQTT messages. The live heap of 500 devices is about 35 MB.
const NODE_ARGUMENTS = ['--max-semi-space-size=2', '--max-old-space-size=256'];

function stopChild(child) {
  child.kill('SIGTERM');
  setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS).unref();
}

/**
 * Runs a release as a child process, until it exits, has installed an update, or `signal` aborts.
 *
 * @param {import('./releaseStore.js').Release} release
 * @param {object} options
 * @param {Record<string, string>} options.environment
 * @param {AbortSignal} options.signal
 * @param {{ version: string, reason: string }} [options.failedUpdate] For the child to report.
 * @param {() => void} [options.onServerContacted]
 * @returns {Promise<{ exitCode: number, installedVersion: string|null }>}
 */
export async function runReleaseProcess(release, options) {
  const { environment, signal, failedUpdate = null, onServerContacted } = options;
  if (signal.aborted) return { exitCode: 0, installedVersion: null };

  const child = fork(release.entryPath, [JSON.stringify({ failedUpdate })], {
    env: environment,
    execArgv: NODE_ARGUMENTS,
  });
  const handleAbort = () => stopChild(child);
  signal.addEventListener('abort', handleAbort);

  let installedVersion = null;
  child.on('message', ({ type, version }) => {
    if (type === 'serverContacted') onServerContacted?.();
    if (type === 'updateInstalled') {
      installedVersion = version;
      stopChild(child);
    }
  });

  const [exitCode] = await once(child, 'close');
  signal.removeEventListener('abort', handleAbort);
  return { exitCode: exitCode ?? 1, installedVersion };
}
