import { queryRow, queryRows } from '../database/query.js';

const SELECT_ACCOUNT_SITES = `
  SELECT sites.id, sites.account_id, sites.name, sites.timezone, sites.is_schedule_paused,
         sites.city_id, cities.name AS city
  FROM sites
  LEFT JOIN cities ON cities.id = sites.city_id
  WHERE sites.account_id = $1`;

export function listAccountSites(database, accountId) {
  return queryRows(database, `${SELECT_ACCOUNT_SITES} ORDER BY sites.id`, [accountId]);
}

/** @returns {Promise<{ siteId: string, returnAt: Date, isConfirmed: boolean }[]>} */
export function listActiveAbsenceSummaries(database, siteIds) {
  return queryRows(
    database,
    `SELECT site_id, return_at,
            progress -> 'unconfirmedDeviceIds' = '[]'
              AND progress -> 'notFollowingDeviceIds' = '[]'
              AND progress -> 'isChangeUndelivered' = 'false' AS is_confirmed
     FROM absences
     WHERE site_id = ANY ($1) AND status = 'active'`,
    [siteIds],
  );
}

export function findSite(database, accountId, siteId) {
  return queryRow(database, `${SELECT_ACCOUNT_SITES} AND sites.id = $2`, [accountId, siteId]);
}

export function lockSite(transaction, accountId, siteId) {
  return queryRow(
    transaction,
    `${SELECT_ACCOUNT_SITES} AND sites.id = $2 FOR NO KEY UPDATE OF sites`,
    [accountId, siteId],
  );
}

/** For work that no account has requested, so it checks no ownership. */
export async function lockSiteById(transaction, siteId) {
  await queryRows(transaction, 'SELECT FROM sites WHERE id = $1 FOR NO KEY UPDATE', [siteId]);
}

/** @returns {Promise<string[]>} The IDs of the locked sites. */
export async function lockAccountSites(transaction, accountId) {
  const sites = await queryRows(
    transaction,
    'SELECT id FROM sites WHERE account_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [accountId],
  );
  return sites.map((site) => site.id);
}

export async function countAccountSites(database, accountId) {
  const { count } = await queryRow(
    database,
    'SELECT count(*)::integer FROM sites WHERE account_id = $1',
    [accountId],
  );
  return count;
}

/** @returns {Promise<{ id: string }>} */
export function insertSite(database, { accountId, name, timezone }) {
  return queryRow(
    database,
    'INSERT INTO sites (account_id, name, timezone) VALUES ($1, $2, $3) RETURNING id',
    [accountId, name, timezone],
  );
}

export async function updateSite(database, { id, name, timezone, cityId, isSchedulePaused }) {
  await queryRows(
    database,
    `UPDATE sites
     SET name = $2, timezone = $3, city_id = $4, is_schedule_paused = $5
     WHERE id = $1`,
    [id, name, timezone, cityId, isSchedulePaused],
  );
}

export async function deleteSite(database, siteId) {
  await queryRows(database, 'DELETE FROM sites WHERE id = $1', [siteId]);
}
