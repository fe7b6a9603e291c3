import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pWaitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 250;

// Lets Expo CLI start without internet, an Expo account or a prompt.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

// Expo's greeting names Metro's own address, where the preview would not find the API.
const GREETING_PATTERN = /Waiting on |Logs for your project/;

function forwardLines(input, label) {
  createInterface({ input }).on('line', (line) => {
    if (line.trim() && !GREETING_PATTERN.test(line)) console.log(`[${label}] ${line}`);
  });
}

async function isMetroReady(child, url) {
  const exitStatus = child.exitCode ?? child.signalCode;
  if (exitStatus !== null) throw new Error(`Metro at ${url} exited with status ${exitStatus}`);
  const response = await fetch(`${url}/status`).catch(() => null);
  return response?.ok ?? false;
}

/**
 * Runs `expo start` in a child process, and resolves once Metro answers.
 *
 * @param {{ projectDirectory: string, port: number, environment?: Record<string, string> }} options
 * @returns {Promise<{ url: string, stopMetro: () => Promise<void> }>}
 */
export async function startMetro({ projectDirectory, port, environment }) {
  const label = path.basename(projectDirectory);
  const cliPath = createRequire(path.join(projectDirectory, 'package.json')).resolve(
    'expo/bin/cli',
  );
  const child = spawn(process.execPath, [cliPath, 'start', '--port', String(port)], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitEvent = once(child, 'exit');
  process.once('exit', () => child.kill());
  forwardLines(child.stdout, label);
  forwardLines(child.stderr, label);

  const url = `http://localhost:${port}`;
  await pWaitFor(() => isMetroReady(child, url), { interval: POLL_INTERVAL_MS });

  async function stopMetro() {
    child.kill();
    await exitEvent;
  }

  return { url, stopMetro };
}

/**
 * Makes Metro build a web project's bundle now, so that the first visit is not a blank page for
 * half a minute. Metro prints a build error itself.
 *
 * @param {string} metroUrl
 */
export async function prebuildWebBundle(metroUrl) {
  const html = await (await fetch(metroUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}
