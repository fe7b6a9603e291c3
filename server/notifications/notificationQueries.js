import { queryRow, queryRows } from '../database/query.js';

export const NOTIFICATION_COLUMNS = `notifications.id, notifications.account_id, kind, site_id,
  sites.name AS site_name, sites.timezone, details, is_read, notifications.created_at`;

export function listAccountNotifications(database, accountId, maxCount) {
  return queryRows(
    database,
    `SELECT ${NOTIFICATION_COLUMNS}
     FROM notifications
     JOIN sites ON sites.id = notifications.site_id
     WHERE notifications.account_id = $1
     ORDER BY sequence_number DESC
     LIMIT $2`,
    [accountId, maxCount],
  );
}

/**
 * @param {{ kind: string, siteId: string, details: object }[]} drafts
 * @returns {Promise<object[]>} A Notification for each draft whose kind the account has enabled.
 */
export function insertEnabledNotifications(database, drafts, now) {
  return queryRows(
    database,
    `WITH inserted AS (
       INSERT INTO notifications (account_id, site_id, kind, details, created_at)
       SELECT accounts.id, sites.id, kind, details, $4
       FROM unnest($1::uuid[], $2::text[], $3::jsonb[])
            WITH ORDINALITY AS drafts (site_id, kind, details)
       JOIN sites ON sites.id = drafts.site_id
       JOIN accounts ON accounts.id = sites.account_id
       WHERE (notification_preferences -> kind)::boolean IS NOT false
       ORDER BY ordinality
       RETURNING *
     )
     SELECT ${NOTIFICATION_COLUMNS}
     FROM inserted AS notifications
     JOIN sites ON sites.id = notifications.site_id
     ORDER BY sequence_number`,
    [
      drafts.map((draft) => draft.siteId),
      drafts.map((draft) => draft.kind),
      drafts.map((draft) => draft.details),
      now,
    ],
  );
}

/** @returns {Promise<{ sequenceNumber: string } | null>} */
export function findNotification(database, accountId, notificationId) {
  return queryRow(
    database,
    'SELECT sequence_number FROM notifications WHERE account_id = $1 AND id = $2',
    [accountId, notificationId],
  );
}

export async function updateReadFlags(database, accountId, maxSequenceNumber) {
  await queryRows(
    database,
    `UPDATE notifications
     SET is_read = true
     WHERE account_id = $1 AND sequence_number <= $2 AND NOT is_read`,
    [accountId, maxSequenceNumber],
  );
}

export async function deleteNotificationsBefore(database, cutoff) {
  await queryRows(database, 'DELETE FROM notifications WHERE created_at < $1', [cutoff]);
}
