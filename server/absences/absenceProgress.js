import { isSettingApplied } from '@inglenook/domain/commands';
import { findDesiredSetting } from '@inglenook/domain/desiredSettings';
import { keyBy } from 'es-toolkit';

function isUnconfirmed(device) {
  return device.desiredSettings.some(
    ({ status, absenceId }) => status === 'pending' && absenceId !== null,
  );
}

/** @returns {'unconfirmed'|'waiting'|'notFollowing'|'changedFromApp'|'confirmed'} */
function getDeviceProgress(absence, device) {
  if (isUnconfirmed(device)) return 'unconfirmed';
  if (absence.status === 'scheduled') return 'waiting';
  if (absence.status !== 'active') return 'confirmed';

  const desired = findDesiredSetting(device, absence.entries[device.id].field);
  if (desired.deviatedAt !== null) return 'notFollowing';
  const isChanged = desired.status === 'overridden' && !isSettingApplied(device.state, desired);
  return isChanged ? 'changedFromApp' : 'confirmed';
}

function buildPreheatStart(setting, device, now) {
  const isStarted = setting.applyAt <= now;
  // A start can be late, as when the user asks for it shortly before the return.
  const startAt = isStarted
    ? findDesiredSetting(device, setting.field).pendingSince
    : setting.applyAt;
  return {
    deviceId: device.id,
    startAt: startAt.toISOString(),
    earliestStartAt: (isStarted ? startAt : setting.offlineApplyAt).toISOString(),
    isStarted,
    isFirstGuess: setting.earlyStart.isFirstGuess,
  };
}

function listPreheatStarts(devices, plannedSettings, now) {
  const preheatSettings = plannedSettings.filter(
    ({ source, earlyStart }) => source === 'absenceReturn' && earlyStart !== undefined,
  );
  const settingsByDeviceId = keyBy(preheatSettings, (setting) => setting.deviceId);
  return devices
    .filter((device) => device.id in settingsByDeviceId)
    .map((device) => buildPreheatStart(settingsByDeviceId[device.id], device, now));
}

/**
 * @param {object} absence
 * @param {object} run The results of a planning run.
 * @param {import('@inglenook/domain/planner').PlanningDevice[]} run.devices
 * @param {object[]} run.bridges
 * @param {import('@inglenook/domain/planner').PlannedSetting[]} run.plannedSettings
 * @param {Date} run.now
 * @returns {object} The derived fields of the Absence record, as JSON values.
 */
export function buildAbsenceProgress(absence, { devices, bridges, plannedSettings, now }) {
  const members = devices.filter((device) => device.id in absence.entries || isUnconfirmed(device));

  function listDeviceIds(progress) {
    return members
      .filter((device) => getDeviceProgress(absence, device) === progress)
      .map((device) => device.id);
  }

  return {
    deviceCount: members.length,
    confirmedDeviceCount: listDeviceIds('confirmed').length,
    unconfirmedDeviceIds: listDeviceIds('unconfirmed'),
    notFollowingDeviceIds: listDeviceIds('notFollowing'),
    changedFromAppDeviceIds: listDeviceIds('changedFromApp'),
    isChangeUndelivered: bridges.some((bridge) => bridge.isChangeUndelivered),
    preheatStarts: listPreheatStarts(devices, plannedSettings, now),
  };
}
