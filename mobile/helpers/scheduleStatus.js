import { findNextSlot, isFollowingSchedule } from '@inglenook/domain/schedules';

/**
 * What a room's schedule does next, or why it does nothing.
 *
 * @param {object | null} schedule
 * @param {object} context
 * @param {object} context.site
 * @param {object | null} context.absence
 * @param {object[]} context.devices The room's schedulable devices.
 * @param {Record<string, object | null>} context.statesByDeviceId
 * @param {Date} context.now
 * @returns {{ status: string, nextSlot?: { startAt: Date, mode: string } }} `status` is `running`,
 *   with a `nextSlot`, or else a key of `statuses` in the `schedule` namespace.
 */
export function getScheduleStatus(schedule, { site, absence, devices, statesByDeviceId, now }) {
  if (schedule === null) return { status: 'missing' };
  if (!schedule.enabled) return { status: 'disabled' };
  if (site.isSchedulePaused) return { status: 'paused' };
  if (absence?.status === 'active') return { status: 'absenceActive' };

  const supportedModes = devices
    .filter((device) => isFollowingSchedule(device, statesByDeviceId[device.id]?.mode ?? null))
    .flatMap(({ modes }) => modes);
  const transitions = schedule.transitions.filter(({ mode }) => supportedModes.includes(mode));
  const nextSlot = findNextSlot({ transitions, timezone: site.timezone, now });
  if (nextSlot === null) return { status: 'notHeating' };

  const isAbsenceFirst =
    absence?.status === 'scheduled' && new Date(absence.startAt) <= nextSlot.startAt;
  return isAbsenceFirst ? { status: 'absenceFirst' } : { status: 'running', nextSlot };
}
