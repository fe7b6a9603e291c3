import {
  findDesiredSetting,
  isSameSetting,
  isUnconfirmedRestore,
} from '@inglenook/domain/desiredSettings';
import { overrideSetting } from './settingStatus.js';

/** A slow device can still apply an unconfirmed command minutes after its timeout. */
function isOlderCommandOutstanding(previous, setting) {
  if (previous?.status !== 'pending') return false;
  const isOtherValueSent = previous.attemptCount > 0 && previous.value !== setting.value;
  return previous.isCommandRequired || isOtherValueSent;
}

function createDesiredSetting(previous, setting, now) {
  // A transition does not make an unconfirmed return count as confirmed.
  const isContinuingRestore = setting.source === 'schedule' && isUnconfirmedRestore(previous);
  return {
    deviceId: setting.deviceId,
    field: setting.field,
    value: setting.value,
    setpointC: setting.setpointC ?? null,
    source: setting.source,
    absenceId: isContinuingRestore ? previous.absenceId : setting.absenceId,
    slotKey: setting.slotKey,
    applyAt: setting.applyAt,
    status: 'pending',
    unchangedReading: null,
    pendingSince: isContinuingRestore ? previous.pendingSince : now,
    resolvedAt: null,
    command: previous?.command ?? null,
    attemptCount: 0,
    nextAttemptAt: now,
    isCommandRequired: isOlderCommandOutstanding(previous, setting),
    deviatedAt: null,
    reapplyUntil: null,
  };
}

/** The slot is recorded, so that it is not applied when the user switches the device on. */
function skipSlot(previous, setting, now) {
  if (isUnconfirmedRestore(previous)) return { ...previous, slotKey: setting.slotKey };
  const isRecorded = isSameSetting(previous, setting);
  const desired = isRecorded ? previous : createDesiredSetting(previous, setting, now);
  return desired.status === 'overridden' ? desired : overrideSetting(desired, now);
}

/** The return restores a device again if it was changed after its warm-up had started. */
function isReturnAfterChangedWarmUp(previous, setting) {
  const isReturn = setting.source === 'absenceReturn' && setting.earlyStart === undefined;
  return isReturn && (previous.status === 'overridden' || previous.deviatedAt !== null);
}

function mergeDueSetting(previous, setting, now) {
  if (setting.isSkipped) return skipSlot(previous, setting, now);
  if (!isSameSetting(previous, setting)) return createDesiredSetting(previous, setting, now);

  // The slot differs when the return has been moved since its warm-up started.
  const isOutdated =
    previous.slotKey !== setting.slotKey || isReturnAfterChangedWarmUp(previous, setting);
  return isOutdated ? createDesiredSetting(previous, setting, now) : previous;
}

function listOtherFields(device, settings) {
  const fields = settings.map(({ field }) => field);
  return device.desiredSettings.filter(({ field }) => !fields.includes(field));
}

/** An absence sets one field of a device at a time, and a schedule's setting ends with it. */
function isObsolete(desired, dueSettings) {
  if (dueSettings.some((setting) => setting.absenceId !== null)) return true;
  return desired.source === 'schedule' && !isUnconfirmedRestore(desired);
}

/**
 * @param {import('@inglenook/domain/planner').PlanningDevice} device
 * @param {import('@inglenook/domain/planner').PlannedSetting[]} dueSettings Those of `device`.
 * @param {Date} now
 * @returns {object[]} The device's desired settings; a new due setting replaces that of its field.
 */
export function mergeDueSettings(device, dueSettings, now) {
  const keptSettings = listOtherFields(device, dueSettings).filter(
    (desired) => !isObsolete(desired, dueSettings),
  );
  const mergedSettings = dueSettings.map((setting) =>
    mergeDueSetting(findDesiredSetting(device, setting.field), setting, now),
  );
  return [...keptSettings, ...mergedSettings];
}

function mergeUndoSetting(previous, undoSetting, now) {
  if (previous?.source === 'absenceStart') return previous;

  const { value, setpointC } = previous?.status === 'pending' ? previous : undoSetting;
  const slotKey = previous?.slotKey ?? null;
  const setting = {
    ...undoSetting,
    value,
    setpointC,
    source: 'absenceUndo',
    slotKey,
    applyAt: now,
  };
  return createDesiredSetting(previous, setting, now);
}

/**
 * @param {import('@inglenook/domain/planner').PlanningDevice} device
 * @param {{ deviceId: string, field: string, value: string, absenceId: string }[]} undoSettings
 *   The last known values of `device`, which a pending desired setting outranks.
 * @param {Date} now
 * @returns {object[]} The device's desired settings.
 */
export function mergeUndoSettings(device, undoSettings, now) {
  const mergedSettings = undoSettings.map((undoSetting) =>
    mergeUndoSetting(findDesiredSetting(device, undoSetting.field), undoSetting, now),
  );
  return [...listOtherFields(device, undoSettings), ...mergedSettings];
}
