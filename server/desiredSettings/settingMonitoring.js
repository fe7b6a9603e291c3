import { isSettingApplied } from '@inglenook/domain/commands';
import { isRestore } from '@inglenook/domain/desiredSettings';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { addMilliseconds } from '../dates.js';
import { isAppliedWithSetpoint, isAtFrostSetpoint } from './setpointRestore.js';
import { confirmSetting, reopenSetting, scheduleRetry } from './settingStatus.js';

// A deviation this soon after a reconnection or a restore is a fault, not a change by hand.
const REAPPLY_WINDOW_MS = MINUTE_MS;
// A battery device can apply a command this long after it was sent.
const LATE_COMMAND_WINDOW_MS = 10 * MINUTE_MS;

function monitorReconnection(desired, { device, bridge, now }) {
  // A power cut may have reset the device. If it took the bridge too, only the states can tell.
  if (device.isReconnected) return reopenSetting(desired, now);
  if (!bridge.isReconnected || desired.deviatedAt !== null) return desired;
  return { ...desired, reapplyUntil: addMilliseconds(now, REAPPLY_WINDOW_MS) };
}

/**
 * A bridge reports the settings that it applied by itself before the states, and after a restart it
 * may have no state for the device. If none arrives, a command makes the device report.
 */
function monitorOutdatedState(desired, now) {
  const reapplyUntil = desired.reapplyUntil ?? addMilliseconds(now, REAPPLY_WINDOW_MS);
  return now < reapplyUntil ? { ...desired, reapplyUntil } : reopenSetting(desired, now);
}

function monitorDeviation(desired, { device: { state, online }, bridge, now }) {
  if (desired.status === 'pending' || !online || !bridge.isReachable) return desired;
  if (isAppliedWithSetpoint(state, desired)) return { ...desired, deviatedAt: null };
  if (desired.reapplyUntil !== null) {
    if (state?.ts < desired.applyAt) return monitorOutdatedState(desired, now);
    if (now < desired.reapplyUntil) return reopenSetting(desired, now);
  }
  const isReported = (state?.[desired.field] ?? state?.mode ?? null) !== null;
  return isReported ? { ...desired, deviatedAt: desired.deviatedAt ?? now } : desired;
}

/** The device rejoins the absence when the user's command was lost, or was undone by hand. */
function monitorOverride(desired, { device, bridge, now }) {
  const { unchangedReading: reading } = desired;
  if (reading !== null && (device.state?.[reading.field] ?? null) !== reading.value) {
    return { ...desired, unchangedReading: null };
  }
  // The state that shows the user's command may only follow the reconnection.
  if (reading !== null && (device.isReconnected || bridge.isReconnected)) {
    return { ...desired, resolvedAt: now };
  }
  const isReachable = device.online && bridge.isReachable;
  if (!isReachable || now - desired.resolvedAt < LATE_COMMAND_WINDOW_MS) return desired;

  if (isSettingApplied(device.state, desired)) return confirmSetting(desired, now);
  return reading === null ? desired : reopenSetting(desired, now);
}

/** @returns {Date | null} Until when a confirmed restore is monitored; null for other settings. */
export function getRestoreMonitoringDeadline(desired) {
  if (desired.status !== 'confirmed' || !isRestore(desired)) return null;
  return desired.reapplyUntil ?? addMilliseconds(desired.resolvedAt, REAPPLY_WINDOW_MS);
}

function hasAbsenceSetting(device, absence) {
  const entry = absence.entries[device.id];
  if (entry?.action === 'frostProtection' && isAtFrostSetpoint(device)) return true;
  return entry !== undefined && isSettingApplied(device.state, entry);
}

/**
 * A device can acknowledge a restore and then revert to its absence setting. `deviatedAt` stays set
 * until a restore has held, so that a device that reverts every time raises one alert.
 */
function monitorRestore(desired, { absence, device, now }) {
  const deadline = getRestoreMonitoringDeadline(desired);
  if (deadline === null) return desired;

  const { state } = device;
  const isTurnedDown = hasAbsenceSetting(device, absence) && !isAppliedWithSetpoint(state, desired);
  if (isTurnedDown && state.ts < desired.applyAt) return monitorOutdatedState(desired, now);
  if (isTurnedDown && now - desired.resolvedAt < REAPPLY_WINDOW_MS) {
    return scheduleRetry({ ...desired, applyAt: now, deviatedAt: desired.deviatedAt ?? now }, now);
  }
  return now < deadline ? desired : { ...desired, deviatedAt: null };
}

/**
 * Checks a confirmed or overridden setting against its device. The start and the warm-up of an
 * absence are monitored while it is active, and a restore briefly after its confirmation.
 *
 * @param {import('@inglenook/domain/desiredSettings').DesiredSetting} desired
 * @param {{ absence: object | null, device: object, bridge: object, now: Date }} reports
 */
export function monitorSetting(desired, reports) {
  const { absence } = reports;
  const isAbsenceActive = absence?.status === 'active' && absence.id === desired.absenceId;
  if (!isAbsenceActive) return monitorRestore(desired, reports);
  if (desired.status === 'overridden') return monitorOverride(desired, reports);
  return monitorDeviation(monitorReconnection(desired, reports), reports);
}
