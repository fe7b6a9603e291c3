import { spawn } from 'node:child_process';

/**
 * @param {string} scriptPath
 * @param {import('node:child_process').SpawnOptions} options
 * @returns {{ child: import('node:child_process').ChildProcess, readOutput: () => string }}
 *   `readOutput` gives the standard output and error so far.
 */
export function spawnNodeProcess(scriptPath, options) {
  const child = spawn(process.execPath, [scriptPath], options);
  const chunks = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  return { child, readOutput: () => Buffer.concat(chunks).toString() };
}
