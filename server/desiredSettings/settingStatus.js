import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';

// Each function takes a DesiredSetting and returns it in its next status.

// Retries settle at a few an hour, because some controllers write each command to EEPROM.
const RETRY_BACKOFF = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: 30 * MINUTE_MS };

export function confirmSetting(desired, resolvedAt) {
  return { ...desired, status: 'confirmed', command: null, resolvedAt };
}

/** An overridden setting is not sent, and raises no alert. */
export function overrideSetting(desired, resolvedAt) {
  return { ...desired, status: 'overridden', command: null, deviatedAt: null, resolvedAt };
}

/** Makes the next attempt due at `now`. */
export function reopenSetting(desired, now) {
  if (desired.status === 'pending') return { ...desired, nextAttemptAt: now };
  return {
    ...desired,
    status: 'pending',
    applyAt: now,
    pendingSince: now,
    attemptCount: 0,
    nextAttemptAt: now,
    deviatedAt: null,
    reapplyUntil: null,
  };
}

/** Makes the next attempt due after the backoff for `attemptCount`. */
export function scheduleRetry(desired, now) {
  const delayMs = getBackoffDelayMs(Math.max(desired.attemptCount - 1, 0), RETRY_BACKOFF);
  const nextAttemptAt = addMilliseconds(now, delayMs);
  return { ...desired, status: 'pending', command: null, nextAttemptAt };
}
