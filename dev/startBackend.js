import { randomBytes } from 'node:crypto';
import { importCities } from '../server/cities/cityImport.js';
import { parseConfig } from '../server/config.js';
import { migrateDatabase } from '../server/database/migrate.js';
import { createPool } from '../server/database/pool.js';
import { createLogger } from '../server/logger.js';
import { createMailer } from '../server/mail/mailer.js';
import { startServer } from '../server/startServer.js';
import { createRequestSender } from './apiClient.js';
import { CleanupStack } from './cleanupStack.js';
import { HomeRunner } from './homeRunner.js';
import { startMailSink } from './mailSink.js';
import { HOMES } from './seed/homes.js';
import { fillDowntime, seedBackend } from './seed/seeder.js';
import { clearRateLimits } from './seed/seedQueries.js';
import { clearSeededData, readSeedRecord } from './seed/seedRecord.js';
import { startWeatherFeed } from './weatherFeed.js';

async function startServerWithMailSink({ databaseUrl, serverEnvironment }, cleanupStack) {
  const mailSink = await startMailSink();
  cleanupStack.addCleanup(mailSink.stopMailSink);

  const config = parseConfig({
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    MAIL_FROM: 'Inglenook <no-reply@inglenook.test>',
    OPERATOR_TOKEN: randomBytes(16).toString('hex'),
    LOG_LEVEL: 'warn',
    ...serverEnvironment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailSink.url,
  });
  const logger = createLogger(config.logLevel);
  const pool = createPool(databaseUrl);
  cleanupStack.addCleanup(() => pool.end());
  await migrateDatabase(databaseUrl, logger);
  await importCities(pool);
  await clearRateLimits(pool);

  const clock = { getNow: () => new Date() };
  const server = await startServer({ config, pool, mailer: createMailer(config), clock, logger });
  cleanupStack.addCleanup(server.stopServer);

  const serverUrl = `http://127.0.0.1:${new URL(server.url).port}`;
  const { operatorToken } = config;
  const sendOperatorRequest = createRequestSender(serverUrl, operatorToken);
  return { serverUrl, operatorToken, sendOperatorRequest, mailSink, pool, logger };
}

async function startHomes(backend, homes, cleanupStack) {
  const seedRecord = await readSeedRecord(backend);
  if (!seedRecord) await clearSeededData(backend);

  const startedHomes = [];
  for (const home of homes) {
    const runner = new HomeRunner(home, backend);
    startedHomes.push({ runner, replay: await runner.startHome() });
    cleanupStack.addCleanup(() => runner.stopHome());
  }

  if (seedRecord) await fillDowntime(backend, startedHomes, seedRecord);
  else await seedBackend(backend, startedHomes);
  return startedHomes.map(({ runner }) => runner);
}

/**
 * Starts and seeds everything that the app talks to: the server, the mail sink, the weather feed,
 * and each home's broker, devices and bridge.
 *
 * @param {object} options
 * @param {string} options.databaseUrl An existing database, which may be empty.
 * @param {string} options.dataDirectory Keeps bridge identities and device states between runs.
 * @param {object[]} [options.homes] Default: all of `HOMES`. Fewer `historyDays` seed faster.
 * @param {Record<string, string>} [options.serverEnvironment] Server variables. By default it
 *   listens on a free loopback port.
 * @returns {Promise<{ serverUrl: string, operatorToken: string, sendOperatorRequest: Function,
 *   mailSink: object, homeRunners: HomeRunner[], stopBackend: () => Promise<void> }>}
 */
export async function startBackend({ dataDirectory, homes = HOMES, ...serverOptions }) {
  const cleanupStack = new CleanupStack();
  const stopBackend = () => cleanupStack.runCleanups();
  try {
    const server = await startServerWithMailSink(serverOptions, cleanupStack);
    const homeRunners = await startHomes({ ...server, dataDirectory }, homes, cleanupStack);
    const { stopWeatherFeed } = await startWeatherFeed(server);
    cleanupStack.addCleanup(stopWeatherFeed);
    return { ...server, homeRunners, stopBackend };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
