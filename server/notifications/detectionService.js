import { URGENT_NOTIFICATION_KINDS } from '@inglenook/domain/notifications';
import { runTransaction } from '../database/transaction.js';
import { createAccountEvent, publishEvents } from '../realtime/events.js';
import { ABSENCE_DETECTOR, claimAbsenceStatusDrafts } from './absenceDetection.js';
import { insertEmails } from './emailQueries.js';
import { lockEpisodes } from './episodeQueries.js';
import { advanceEpisodes } from './episodeService.js';
import { EQUIPMENT_DETECTORS } from './equipmentDetectors.js';
import { insertEnabledNotifications } from './notificationQueries.js';
import { READING_DETECTORS } from './readingDetectors.js';

const DETECTORS = [ABSENCE_DETECTOR, ...EQUIPMENT_DETECTORS, ...READING_DETECTORS];

async function createNotifications(transaction, drafts, now) {
  const notifications = await insertEnabledNotifications(transaction, drafts, now);
  const urgentIds = notifications
    .filter(({ kind }) => URGENT_NOTIFICATION_KINDS.includes(kind))
    .map(({ id }) => id);
  const events = notifications.map((notification) =>
    createAccountEvent(notification.accountId, 'notification', notification),
  );
  await insertEmails(transaction, urgentIds, now);
  await publishEvents(transaction, events);
}

/** Checks every site. An episode, its notification, its email and its event commit together. */
export function detectNotifications({ pool, clock }) {
  return runTransaction(pool, async (transaction) => {
    await lockEpisodes(transaction);
    const now = clock.getNow();
    const draftLists = [await claimAbsenceStatusDrafts(transaction)];
    for (const detector of DETECTORS) {
      draftLists.push(await advanceEpisodes(transaction, detector, now));
    }
    const drafts = draftLists.flat();
    if (drafts.length > 0) await createNotifications(transaction, drafts, now);
  });
}
