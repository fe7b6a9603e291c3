import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { buildEmailContent } from './emailContent.js';
import { claimDueEmails, deleteEmail, postponeEmail } from './emailQueries.js';

const MAX_CONCURRENT_EMAIL_COUNT = 5;
const LEASE_DURATION_MS = 2 * MINUTE_MS;
const OUTAGE_BACKOFF = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS };
// A misconfigured relay also refuses recipients, so even a permanent refusal is retried for a time.
const REFUSAL_BACKOFF = { initialDelayMs: 5 * MINUTE_MS, maxDelayMs: 4 * HOUR_MS };
const REFUSAL_RETRY_PERIOD_MS = 3 * DAY_MS;

function isRecipientRefusal(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}

async function recordFailure({ pool, clock, logger }, { id, createdAt, retryCount }, error) {
  const now = clock.getNow();
  const isRefusal = isRecipientRefusal(error);
  if (isRefusal && now - createdAt >= REFUSAL_RETRY_PERIOD_MS) {
    logger.warn({ err: error, notificationId: id }, 'notification email discarded');
    await deleteEmail(pool, id);
    return;
  }
  logger.warn({ err: error, notificationId: id }, 'notification email postponed');
  const delayMs = getBackoffDelayMs(retryCount, isRefusal ? REFUSAL_BACKOFF : OUTAGE_BACKOFF);
  await postponeEmail(pool, id, addMilliseconds(now, delayMs));
}

async function sendEmail(context, { email, locale, temperatureUnit, ...notification }) {
  try {
    const content = buildEmailContent(notification, { locale, temperatureUnit });
    await context.mailer.sendMail({ to: email, ...content });
  } catch (error) {
    await recordFailure(context, notification, error);
    return;
  }
  await deleteEmail(context.pool, notification.id);
}

/** Sends one batch from the outbox. If the process dies, the batch is due again after its lease. */
export async function sendDueEmails(context) {
  const now = context.clock.getNow();
  const dueEmails = await claimDueEmails(context.pool, {
    now,
    leaseExpiresAt: addMilliseconds(now, LEASE_DURATION_MS),
    maxCount: MAX_CONCURRENT_EMAIL_COUNT,
  });
  await Promise.all(dueEmails.map((dueEmail) => sendEmail(context, dueEmail)));
}
