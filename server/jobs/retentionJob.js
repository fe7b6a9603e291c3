import { DAY_MS } from '@inglenook/domain/durations';
import { deleteExpiredSessions } from '../auth/sessionQueries.js';
import { deleteExpiredSignInCodes } from '../auth/signInCodeQueries.js';
import { deleteNeverPairedRegistrations } from '../bridges/registrationQueries.js';
import { deleteCommandsResolvedBefore } from '../commands/commandQueries.js';
import { addMilliseconds } from '../dates.js';
import { deleteHistoryBefore } from '../devices/stateQueries.js';
import { deleteNotificationsBefore } from '../notifications/notificationQueries.js';
import { deleteExpiredChallenges } from '../passkeys/challengeQueries.js';
import { deleteExpiredRateLimits } from '../rateLimits/rateLimitQueries.js';

const HISTORY_RETENTION_MS = 35 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
const REGISTRATION_RETENTION_MS = 30 * DAY_MS;

export async function deleteExpiredRows({ pool, clock }) {
  const now = clock.getNow();
  await deleteExpiredSignInCodes(pool, now);
  await deleteExpiredChallenges(pool, now);
  await deleteExpiredSessions(pool, now);
  await deleteExpiredRateLimits(pool);
  await deleteNeverPairedRegistrations(pool, addMilliseconds(now, -REGISTRATION_RETENTION_MS));
  await deleteNotificationsBefore(pool, addMilliseconds(now, -NOTIFICATION_RETENTION_MS));
  await deleteCommandsResolvedBefore(pool, addMilliseconds(now, -HISTORY_RETENTION_MS));
  await deleteHistoryBefore(pool, addMilliseconds(now, -HISTORY_RETENTION_MS));
}
