import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getDatabaseUrl, replaceDatabaseName } from './databaseUrl.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs one statement in the `postgres` database, since that of `databaseUrl` may not exist yet. */
export async function queryMaintenanceDatabase(databaseUrl, sql, values) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount > 0) return;
  await queryMaintenanceDatabase(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** @returns {Promise<{ databaseUrl: string, dropDatabase: Function }>} A new, empty database. */
export async function createTemporaryDatabase() {
  const databaseName = `inglenook_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await ensureDatabase(databaseUrl);

  // WITH (FORCE) fails during an autovacuum, whose worker only a superuser may terminate.
  async function dropDatabase() {
    await queryMaintenanceDatabase(
      databaseUrl,
      `SELECT pg_terminate_backend(pid)
       FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [databaseName],
    );
    await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE ${databaseName}`);
  }

  return { databaseUrl, dropDatabase };
}
