const PING_TIMEOUT_MS = 5000;

/**
 * Rejects unless PostgreSQL answers in time.
 *
 * @param {import('pg').Pool | import('pg').Client} database
 */
export async function pingDatabase(database) {
  await database.query({ text: 'SELECT 1', query_timeout: PING_TIMEOUT_MS });
}
