import { requireFound } from '../http/apiError.js';
import {
  findNotification,
  listAccountNotifications,
  updateReadFlags,
} from './notificationQueries.js';

const MAX_LISTED_COUNT = 200;

/** @returns {Promise<object[]>} The latest notifications of all the account's sites, newest first. */
export function listNotifications({ pool }, accountId) {
  return listAccountNotifications(pool, accountId, MAX_LISTED_COUNT);
}

/** Marks `notificationId` and all older ones, so that one the user has not seen yet stays unread. */
export async function markNotificationsRead({ pool }, { accountId, notificationId }) {
  const notification = await findNotification(pool, accountId, notificationId);
  const { sequenceNumber } = requireFound(notification, `notification ${notificationId}`);
  await updateReadFlags(pool, accountId, sequenceNumber);
}
