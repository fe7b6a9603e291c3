import path from 'node:path';

/** Resolves a path against the user's directory; npm runs a workspace's script in the workspace. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/**
 * Prints the command's text, or its error's message with the exit code 1.
 *
 * @param {() => Promise<string>} runCommand
 */
export async function printResult(runCommand) {
  try {
    process.stdout.write(`${await runCommand()}\n`);
  } catch (error) {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
