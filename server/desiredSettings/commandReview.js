import { isSettingApplied } from '@inglenook/domain/commands';
import { isUnconfirmedRestore } from '@inglenook/domain/desiredSettings';
import { isSetpointOutstanding } from './setpointRestore.js';
import { confirmSetting, overrideSetting, reopenSetting, scheduleRetry } from './settingStatus.js';

function reviewAcknowledgement(desired, state, now) {
  const isReturnSetpoint = desired.field === 'mode' && desired.command.field === 'setpointC';
  if (!isReturnSetpoint && isSetpointOutstanding(state, desired)) {
    return scheduleRetry(desired, now);
  }

  // A setpoint takes some thermostats out of their preset, which then has priority.
  const isModeLost = isReturnSetpoint && !isSettingApplied(state, desired);
  if (isModeLost) return scheduleRetry({ ...desired, setpointC: null }, now);
  return confirmSetting(desired, now);
}

function reviewCommandResult(desired, state, now) {
  const { status } = desired.command;
  if (status === 'pending') return desired;

  // A failed command did not reach the device, so an older one may still be the last that it applies.
  const reviewed = status === 'failed' ? desired : { ...desired, isCommandRequired: false };
  if (status === 'acked') return reviewAcknowledgement(reviewed, state, now);
  return scheduleRetry(reviewed, now);
}

function applyOverride(desired, state, now) {
  const { command } = desired;
  const wasChanged = desired.status === 'overridden' && desired.unchangedReading === null;
  const isChanged = wasChanged || command.status === 'acked' || isSettingApplied(state, command);
  const reading = { field: command.field, value: state?.[command.field] ?? null };
  return { ...overrideSetting(desired, now), unchangedReading: isChanged ? null : reading };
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
  if (!isUnconfirmedRestore(desired) && !isRejoiningAbsence) {
    return applyOverride(desired, state, now);
  }
  const setpointC = command.value === desired.value ? desired.setpointC : null;
  const replacement = { ...reopenSetting(desired, now), value: command.value, setpointC };
  return reviewCommandResult(replacement, state, now);
}
