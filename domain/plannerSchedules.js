import { isAbsenceOpen } from './absences.js';
import { getRestoredState } from './desiredSettings.js';
import { DAY_MS } from './durations.js';
import { getModeSetpointC, hasOwnWarmUp, planEarlyStart } from './plannerEarlyStart.js';
import {
  findCurrentSlot,
  isFollowingSchedule,
  isSchedulableDevice,
  listSlots,
} from './schedules.js';

const HORIZON_MS = 7 * DAY_MS;

/** @returns {object|null} The running schedule of the device's room, with the modes that it has. */
function findDeviceSchedule(site, device) {
  const schedule = site.schedules.find(({ roomId }) => roomId === device.roomId);
  if (!schedule?.enabled || site.isSchedulePaused || !isSchedulableDevice(device)) return null;

  const transitions = schedule.transitions.filter(({ mode }) => device.modes.includes(mode));
  return transitions.length > 0 ? { ...schedule, transitions, timezone: site.timezone } : null;
}

function isModeSetByAbsence({ absence }, device) {
  return absence?.entries[device.id]?.field === 'mode';
}

/** An absence puts a heater that was off on frost protection, so the prior mode decides. */
function isSkippingSlots(site, device) {
  const mode = isModeSetByAbsence(site, device)
    ? site.absence.entries[device.id].priorValue
    : getRestoredState(device).mode;
  return !isFollowingSchedule(device, mode ?? null);
}

/** Slots are planned for a device that is off only when an absence has switched it off. */
function listSkipModes(device) {
  return device.modes.filter(
    (mode) => !isFollowingSchedule(device, mode) && mode !== device.state?.mode,
  );
}

function createSlotSetting(device, slot) {
  return {
    deviceId: device.id,
    field: 'mode',
    value: slot.mode,
    source: 'schedule',
    absenceId: null,
    slotKey: `${slot.mode}@${slot.startAt.getTime()}`,
    applyAt: slot.startAt,
    offlineApplyAt: slot.startAt,
    isSkipped: false,
    skipModes: listSkipModes(device),
  };
}

/**
 * @returns {import('./planner.js').PlannedSetting|null} The setting of the slot in force at
 *   `instant`; null when no schedule covers the device.
 */
export function findSlotSetting(site, device, instant) {
  const schedule = findDeviceSchedule(site, device);
  if (schedule === null) return null;

  const slot = findCurrentSlot({ ...schedule, now: instant });
  return { ...createSlotSetting(device, slot), isSkipped: isSkippingSlots(site, device) };
}

/** @returns {object[]} The settings of the transitions in the 7 days after `from`. */
function listTransitionSettings({ device, schedule }, from) {
  const to = new Date(from.getTime() + HORIZON_MS);
  return listSlots({ ...schedule, from, to }).map((slot) => createSlotSetting(device, slot));
}

/**
 * Puts an early start before each change to comfort. The transition itself stays, and ends a manual
 * change made since the early start.
 */
function insertEarlyStarts({ site, device, schedule, now }, settings) {
  if (!schedule.isEarlyStartEnabled || !hasOwnWarmUp(device)) return settings;

  return settings.flatMap((setting, index) => {
    const previous = settings[index - 1];
    if (!previous || previous.value === 'comfort' || setting.value !== 'comfort') return [setting];

    const warmUp = {
      site,
      device,
      targetC: getModeSetpointC(device, setting.value),
      setbackAt: previous.applyAt,
      setbackC: getModeSetpointC(device, previous.value),
    };
    const earlySetting = { ...setting, slotKey: `early ${setting.slotKey}` };
    return [planEarlyStart(earlySetting, warmUp, now), setting];
  });
}

/** @returns {object[]} The current slot and the next 7 days, up to the start of an absence. */
function planNextDays(context) {
  const { site, device, now } = context;
  if (site.absence?.status === 'active') return [];

  const currentSetting = findSlotSetting(site, device, now);
  if (currentSetting.isSkipped) return [currentSetting];

  const laterSettings = listTransitionSettings(context, now).filter(
    ({ applyAt }) => !isAbsenceOpen(site.absence) || applyAt < site.absence.startAt,
  );
  return insertEarlyStarts(context, [currentSetting, ...laterSettings]);
}

/** @returns {object[]} The slot at an open absence's return, and the 7 days after it. */
function planDaysAfterReturn(context) {
  const { site, device } = context;
  if (!isAbsenceOpen(site.absence) || isSkippingSlots(site, device)) return [];

  const { returnAt } = site.absence;
  const settings = insertEarlyStarts(context, [
    { ...findSlotSetting(site, device, returnAt), applyAt: returnAt, offlineApplyAt: returnAt },
    ...listTransitionSettings(context, returnAt),
  ]);
  // Where the absence set the mode, its own return setting holds the first slot.
  return isModeSetByAbsence(site, device) ? settings.slice(1) : settings;
}

/** @returns {import('./planner.js').PlannedSetting[]} Each device's settings, earliest first. */
export function planSchedules(site, now) {
  return site.devices.flatMap((device) => {
    const schedule = findDeviceSchedule(site, device);
    if (schedule === null) return [];

    const context = { site, device, schedule, now };
    return [...planNextDays(context), ...planDaysAfterReturn(context)];
  });
}
