import { isAbsenceOpen } from '@inglenook/domain/absences';
import { COMMAND_TIMEOUT_MS } from '@inglenook/domain/commands';
import { getRestoreCommand } from '@inglenook/domain/plannerAbsence';
import { addMilliseconds } from '../dates.js';
import { REPORTING_PERIOD_MS } from '../desiredSettings/settingReview.js';

// A bridge runs its old plan until it receives the user's change of an absence. This module tracks
// that receipt, and the settings that undo a start which the old plan may still make.

export const NO_PENDING_CHANGE = { changeRevision: null, changedAt: null, undoSettings: [] };

/** @returns {Date | null} From when a change that a connected bridge has not received is late. */
export function getDeliveryDeadline({ changedAt }) {
  return changedAt && addMilliseconds(changedAt, COMMAND_TIMEOUT_MS);
}

function isStartWithdrawn(previous, absence) {
  if (previous?.status !== 'scheduled') return false;
  return absence.status === 'cancelled' || absence.startAt > previous.startAt;
}

function listUndoSettings(absence, devices) {
  return devices
    .filter((device) => device.id in absence.entries)
    .map((device) => ({
      ...getRestoreCommand(device, absence.entries[device.id]),
      deviceId: device.id,
      absenceId: absence.id,
    }));
}

/**
 * @param {object} site As loaded for a planning run.
 * @param {object} absence The user's new, edited or cancelled absence.
 * @param {Date} now
 * @returns {object} `site` with `absence`, and with each bridge awaiting the change.
 */
export function applyAbsenceChange(site, absence, now) {
  const bridges = site.bridges.map((bridge) => {
    const devices = site.devices.filter((device) => device.bridgeId === bridge.id);
    if (devices.length === 0) return bridge;

    const undoSettings = isStartWithdrawn(site.absence, absence)
      ? listUndoSettings(site.absence, devices)
      : bridge.plan.undoSettings;
    const changeRevision = bridge.plan.revision + 1;
    return { ...bridge, plan: { ...bridge.plan, changeRevision, changedAt: now, undoSettings } };
  });
  return { ...site, absence, bridges };
}

function isChangePending({ plan, receivedRevision }, absence, now) {
  if (plan.changeRevision === null || receivedRevision >= plan.changeRevision) return false;
  return isAbsenceOpen(absence) || now - plan.changedAt < REPORTING_PERIOD_MS;
}

function isReceiptExpected(bridge, now) {
  return bridge.isReachable && !bridge.isReconnected && now < getDeliveryDeadline(bridge.plan);
}

/**
 * @param {import('./loadSites.js').PlanningBridge} bridge
 * @param {object | null} absence
 * @param {Date} now
 * @returns {object} `bridge` with `isChangeUndelivered`, and with `dueUndoSettings`: the undo
 *   settings, released once, when it turns out that the bridge may still run its outdated plan.
 */
export function reviewChangeDelivery(bridge, absence, now) {
  const plan = isChangePending(bridge, absence, now)
    ? bridge.plan
    : { ...bridge.plan, ...NO_PENDING_CHANGE };
  if (plan.changeRevision === null || isReceiptExpected(bridge, now)) {
    return { ...bridge, plan, isChangeUndelivered: false, dueUndoSettings: [] };
  }
  return {
    ...bridge,
    plan: { ...plan, undoSettings: [] },
    isChangeUndelivered: true,
    dueUndoSettings: plan.undoSettings,
  };
}
