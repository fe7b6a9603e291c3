import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { expireUpdates } from '../bridges/updateService.js';
import { expireCommands } from '../commands/commandService.js';
import { detectNotifications } from '../notifications/detectionService.js';
import { sendDueEmails } from '../notifications/emailService.js';
import { planDueSites } from '../planning/planningService.js';
import { learnOutdatedWarmUps } from '../planning/warmUpService.js';
import { deleteExpiredRows } from './retentionJob.js';

/** Every process runs every job, so each must be safe to run concurrently with itself. */
export const JOBS = [
  { run: expireCommands, intervalMs: SECOND_MS / 4 },
  { run: learnOutdatedWarmUps, intervalMs: SECOND_MS },
  { run: planDueSites, intervalMs: SECOND_MS / 10 },
  { run: expireUpdates, intervalMs: 5 * SECOND_MS },
  { run: detectNotifications, intervalMs: 5 * SECOND_MS },
  { run: sendDueEmails, intervalMs: SECOND_MS },
  { run: deleteExpiredRows, intervalMs: 5 * MINUTE_MS },
];
