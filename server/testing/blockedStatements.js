import { waitUntil } from './waitUntil.js';

/**
 * Resolves when a statement waits for a lock. A test that holds the lock can then act at a known
 * point of the server's transaction.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {string} sqlFragment Part of the statement's text.
 */
export async function waitForBlockedStatement(server, sqlFragment) {
  await waitUntil(async () => {
    const { rowCount } = await server.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, $1) > 0`,
      [sqlFragment],
    );
    return rowCount > 0;
  }, `${sqlFragment} to wait for a lock`);
}
