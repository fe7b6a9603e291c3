import { queryRow, queryRows } from '../database/query.js';

/** @returns {Promise<{ id: string }>} The address's account; an existing one is left unchanged. */
export function ensureAccount(database, { email, type, locale, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO accounts (email, type, locale, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, type, locale, createdAt],
  );
}

export function findAccount(database, accountId) {
  return queryRow(
    database,
    `SELECT accounts.id, email, type, locale, temperature_unit, notification_preferences,
            city_id, cities.name AS city, cities.lat, cities.lon, is_passkey_offer_pending,
            created_at
     FROM accounts
     LEFT JOIN cities ON cities.id = accounts.city_id
     WHERE accounts.id = $1`,
    [accountId],
  );
}

export function lockAccount(transaction, accountId) {
  return queryRow(
    transaction,
    `SELECT id, email, locale, temperature_unit, notification_preferences, city_id,
            is_passkey_offer_pending
     FROM accounts
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [accountId],
  );
}

/** Merges `notificationPreferences` into the stored ones. */
export async function updateAccount(database, account) {
  const { id, locale, temperatureUnit, notificationPreferences, cityId, isPasskeyOfferPending } =
    account;
  await queryRows(
    database,
    `UPDATE accounts
     SET locale = $2,
         temperature_unit = $3,
         notification_preferences = notification_preferences || $4,
         city_id = $5,
         is_passkey_offer_pending = $6
     WHERE id = $1`,
    [id, locale, temperatureUnit, notificationPreferences, cityId, isPasskeyOfferPending],
  );
}

export async function deleteAccount(database, accountId) {
  await queryRows(database, 'DELETE FROM accounts WHERE id = $1', [accountId]);
}
