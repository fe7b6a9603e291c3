import { SECOND_MS } from '@inglenook/domain/durations';
import { importCities } from './cities/cityImport.js';
import { parseConfig } from './config.js';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { startServer } from './startServer.js';

// A silent database would otherwise hold the process until its queries have timed out.
const STOP_TIMEOUT_MS = 20 * SECOND_MS;

function exitWithError(message) {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

async function runServer() {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl);
  const mailer = createMailer(config);
  const clock = { getNow: () => new Date() };

  await migrateDatabase(config.databaseUrl, logger);
  await importCities(pool);
  const { url, stopServer } = await startServer({ config, pool, mailer, clock, logger });

  const stopSignal = new Promise((resolve) => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
  logger.info({ url }, 'server listening');
  logger.info({ signal: await stopSignal }, 'server stopping');
  setTimeout(
    () => exitWithError(`stopping exceeded ${STOP_TIMEOUT_MS} ms`),
    STOP_TIMEOUT_MS,
  ).unref();
  await stopServer();
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  exitWithError(error.message || error.code);
}
