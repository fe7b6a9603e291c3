import { mkdir } from 'node:fs/promises';
import pino from 'pino';
import { parseConfig } from './config.js';
import { deletePidFile, writePidFile } from './pidFile.js';
import { runLauncher } from './update/launcher.js';

async function loadConfig() {
  try {
    const config = parseConfig(process.env);
    await mkdir(config.dataDirectory, { recursive: true, mode: 0o700 });
    return config;
  } catch (error) {
    const prefix = error.syscall ? 'DATA_DIRECTORY cannot be created: ' : '';
    process.stderr.write(`${prefix}${error.message}\n`);
    process.exit(1);
  }
}

const { dataDirectory, logLevel } = await loadConfig();
const logger = pino({ level: logLevel });
const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

await writePidFile(dataDirectory).catch((error) => {
  logger.error({ err: error }, 'DATA_DIRECTORY is not writable');
});
process.exitCode = await runLauncher({
  dataDirectory,
  environment: process.env,
  logger,
  signal: shutdown.signal,
});
await deletePidFile(dataDirectory);
