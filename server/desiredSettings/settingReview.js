import { isUnconfirmedRestore } from '@inglenook/domain/desiredSettings';
import { DAY_MS, SECOND_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { isAppliedWithSetpoint } from './setpointRestore.js';
import { monitorSetting } from './settingMonitoring.js';
import { confirmSetting, reopenSetting } from './settingStatus.js';

/** How long a closed absence reports what is unconfirmed. Retries go on after it. */
export const REPORTING_PERIOD_MS = 7 * DAY_MS;
const RECONNECTION_STATE_DELAY_MS = 2 * SECOND_MS;

/** Takes account of what the bridge applied while it could not reach the server. */
function reviewAppliedSetting(desired, device, now) {
  const applied = device.appliedSettings.find(({ field }) => field === desired.field);
  if (!applied || applied.applyAt < desired.applyAt) return desired;

  if (applied.value !== desired.value) {
    return { ...reopenSetting(desired, now), applyAt: now, isCommandRequired: true };
  }
  const isProof = applied.isConfirmed && desired.status === 'pending';
  return isProof ? confirmSetting(desired, applied.applyAt) : desired;
}

/** A missed transition waits for the states that follow a reconnection: the device may be off. */
function retryAfterReconnection(desired, now) {
  const isTransition = desired.source === 'schedule' && !isUnconfirmedRestore(desired);
  const delayMs = isTransition && desired.pendingSince < now ? RECONNECTION_STATE_DELAY_MS : 0;
  return { ...desired, nextAttemptAt: addMilliseconds(now, delayMs) };
}

function reviewPendingSetting(desired, { device, bridge, now }) {
  const { state, online } = device;
  const isProof = online && !desired.isCommandRequired && state?.ts > desired.applyAt;
  if (isProof && isAppliedWithSetpoint(state, desired)) return confirmSetting(desired, now);
  const isReconnected = device.isReconnected || bridge.isReconnected;
  return isReconnected ? retryAfterReconnection(desired, now) : desired;
}

function expireReport(desired, now) {
  const isExpired = now - desired.pendingSince >= REPORTING_PERIOD_MS;
  return isExpired && isUnconfirmedRestore(desired) ? { ...desired, absenceId: null } : desired;
}

/**
 * Confirms or reopens a desired setting from what its device and bridge report.
 *
 * @param {import('@inglenook/domain/desiredSettings').DesiredSetting} desired
 * @param {{ absence: object | null, device: object, bridge: object, now: Date }} reports
 */
export function reviewReports(desired, reports) {
  if (desired.status === 'overridden') return monitorSetting(desired, reports);

  const afterOutage = reviewAppliedSetting(desired, reports.device, reports.now);
  if (afterOutage.status === 'confirmed') return monitorSetting(afterOutage, reports);

  const reviewed = reviewPendingSetting(afterOutage, reports);
  // A state from before the reconnection may be contradicted by those that follow it.
  const isProvisional = reviewed.status === 'confirmed' && reports.bridge.isReconnected;
  return isProvisional ? monitorSetting(reviewed, reports) : expireReport(reviewed, reports.now);
}
