import { isSettingApplied } from '@inglenook/domain/commands';
import { isUnconfirmedRestore } from '@inglenook/domain/desiredSettings';
import { DAY_MS, SECOND_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { isSetpointOutstanding } from './setpointRestore.js';
import { monitorSetting } from './settingMonitoring.js';
import { confirmSetting, overrideSetting, reopenSetting, scheduleRetry } from './settingStatus.js';

/** How long a closed absence reports what is unconfirmed. Retries go on after it. */
export const REPORTING_PERIOD_MS = 7 * DAY_MS;
const RECONNECTION_STATE_DELAY_MS = 2 * SECOND_MS;

function reviewCommandResult(desired, state, now) {
  const { field, status } = desired.command;
  if (status === 'pending') return desired;

  // A failed command did not reach the device, so an older one may still be the last that it applies.
  const reviewed = status === 'failed' ? desired : { ...desired, isCommandRequired: false };
  const isLastCommand = field === 'setpointC' || !isSetpointOutstanding(desired, state);
  const isProof = status === 'acked' && isLastCommand;
  return isProof ? confirmSetting(reviewed, now) : scheduleRetry(reviewed, now);
}

function applyOverride(desired, now) {
  const { field, value, status } = desired.command;
  const wasChanged = desired.status === 'overridden' && desired.unconfirmedOverride === null;
  const unconfirmedOverride = wasChanged || status === 'acked' ? null : { field, value };
  return { ...overrideSetting(desired, now), unconfirmedOverride };
}

/**
 * Applies the result of the reconciler's command, or gives way to the user's.
 *
 * @param {import('@inglenook/domain/desiredSettings').DesiredSetting} desired
 * @param {object | null} state The DeviceState.
 * @param {Date} now
 */
export function reviewCommand(desired, state, now) {
  const { command } = desired;
  if (command === null) return desired;
  if (command.source === 'reconciler') return reviewCommandResult(desired, state, now);

  // The user's value takes the place of a restore, so that a lost command leaves no room cold.
  const isRejoiningAbsence = desired.source === 'absenceStart' && command.value === desired.value;
  if (!isUnconfirmedRestore(desired) && !isRejoiningAbsence) return applyOverride(desired, now);
  const setpointC = command.value === desired.value ? desired.setpointC : null;
  const replacement = { ...reopenSetting(desired, now), value: command.value, setpointC };
  return reviewCommandResult(replacement, state, now);
}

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
  const isApplied = isSettingApplied(state, desired) && !isSetpointOutstanding(desired, state);
  if (isProof && isApplied) return confirmSetting(desired, now);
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
  return expireReport(reviewPendingSetting(afterOutage, reports), reports.now);
}
