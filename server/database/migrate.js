import path from 'node:path';
import { runner } from 'node-pg-migrate';

/**
 * Applies the pending migrations. Processes that start together wait on an advisory lock.
 *
 * @param {string} databaseUrl
 * @param {import('pino').Logger} logger
 */
export async function migrateDatabase(databaseUrl, logger) {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
