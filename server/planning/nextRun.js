import { getJoinDeadline } from '@inglenook/domain/absenceLifecycle';
import { isAbsenceOpen } from '@inglenook/domain/absences';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { minBy } from 'es-toolkit';
import { addMilliseconds } from '../dates.js';
import { getRestoreMonitoringDeadline } from '../desiredSettings/settingMonitoring.js';
import { getDeliveryDeadline } from './absenceDelivery.js';

// A temperature reading requests no run, so this is also how often early starts are estimated.
const MAX_RUN_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * @param {object} site After a planning run.
 * @param {import('@inglenook/domain/planner').PlannedSetting[]} upcomingSettings
 * @param {Date} now
 * @returns {Date | null} The site's next deadline; null when it needs no more planning.
 */
export function getNextRunAt({ absence, bridges, devices, schedules }, upcomingSettings, now) {
  const desiredSettings = devices.flatMap((device) => device.desiredSettings);
  const pendingSettings = desiredSettings.filter((desired) => desired.status === 'pending');
  const monitoringDeadlines = desiredSettings.map(getRestoreMonitoringDeadline);
  const hasWork =
    isAbsenceOpen(absence) ||
    pendingSettings.length > 0 ||
    monitoringDeadlines.some((deadline) => deadline > now) ||
    schedules.some((schedule) => schedule.enabled) ||
    bridges.some((bridge) => bridge.receivedRevision < bridge.plan.revision);
  if (!hasWork) return null;

  const deadlines = [
    addMilliseconds(now, MAX_RUN_INTERVAL_MS),
    ...(isAbsenceOpen(absence) ? [absence.startAt, absence.returnAt] : []),
    ...upcomingSettings.flatMap((setting) => [setting.applyAt, setting.offlineApplyAt]),
    ...pendingSettings.map((desired) => desired.nextAttemptAt),
    ...monitoringDeadlines,
    ...devices.filter((device) => device.state === null).map(getJoinDeadline),
    ...bridges.map((bridge) => getDeliveryDeadline(bridge.plan)),
  ];
  const futureDeadlines = deadlines.filter((deadline) => deadline !== null && deadline > now);
  return minBy(futureDeadlines, (deadline) => deadline.getTime());
}
