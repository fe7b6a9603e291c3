import { queryRows } from '../database/query.js';

// rate-limiter-flexible writes `expire` from the system time, not from the injected clock.
export async function deleteExpiredRateLimits(database) {
  await queryRows(database, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
