import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/**
 * @param {string} scriptPath Relative to bridge/.
 * @param {string[]} scriptArguments
 * @param {Record<string, string>} [variables] Added to this process's environment.
 * @returns {Promise<{ stdout: string }>} Rejects with `{ code, stderr }` when the script fails.
 */
export function runScript(scriptPath, scriptArguments, variables) {
  const absolutePath = path.join(import.meta.dirname, '..', scriptPath);
  return promisify(execFile)(process.execPath, [absolutePath, ...scriptArguments], {
    env: { ...process.env, ...variables },
  });
}
