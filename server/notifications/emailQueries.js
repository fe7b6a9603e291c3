import { queryRows } from '../database/query.js';
import { NOTIFICATION_COLUMNS } from './notificationQueries.js';

export async function insertEmails(database, notificationIds, now) {
  await queryRows(
    database,
    `INSERT INTO notification_emails (notification_id, next_attempt_at)
     SELECT unnest($1::uuid[]), $2`,
    [notificationIds, now],
  );
}

/**
 * Hides due emails from other processes until `leaseExpiresAt`. First attempts precede retries.
 *
 * @returns {Promise<object[]>} Each Notification with its `retryCount` and the account's `email`,
 *   `locale` and `temperatureUnit`.
 */
export function claimDueEmails(database, { now, leaseExpiresAt, maxCount }) {
  return queryRows(
    database,
    `WITH due AS MATERIALIZED (
       SELECT notification_id
       FROM notification_emails
       WHERE next_attempt_at <= $1
       ORDER BY retry_count, next_attempt_at
       LIMIT $3
       FOR UPDATE SKIP LOCKED
     )
     UPDATE notification_emails
     SET next_attempt_at = $2
     FROM due
     JOIN notifications ON notifications.id = due.notification_id
     JOIN sites ON sites.id = notifications.site_id
     JOIN accounts ON accounts.id = notifications.account_id
     WHERE notification_emails.notification_id = due.notification_id
     RETURNING ${NOTIFICATION_COLUMNS}, retry_count, email, locale, temperature_unit`,
    [now, leaseExpiresAt, maxCount],
  );
}

export async function postponeEmail(database, notificationId, nextAttemptAt) {
  await queryRows(
    database,
    `UPDATE notification_emails
     SET retry_count = retry_count + 1, next_attempt_at = $2
     WHERE notification_id = $1`,
    [notificationId, nextAttemptAt],
  );
}

export async function deleteEmail(database, notificationId) {
  await queryRows(database, 'DELETE FROM notification_emails WHERE notification_id = $1', [
    notificationId,
  ]);
}
