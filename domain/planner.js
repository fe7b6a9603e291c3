import { planAbsence } from './plannerAbsence.js';
import { planSchedules } from './plannerSchedules.js';

/**
 * A Device, with what the planner needs to know of it. `online` is false while its bridge is not.
 *
 * @typedef {object} PlanningDevice
 * @property {object|null} state Its DeviceState.
 * @property {import('./desiredSettings.js').DesiredSetting[]} desiredSettings One per field.
 * @property {{ field: string, value: string, applyAt: Date, isConfirmed: boolean }[]}
 *   appliedSettings What a bridge that has just reconnected applied by itself.
 * @property {object|null} warmUpProfile From `learnWarmUpProfile`.
 * @property {Object<string, number>} setpointsByMode The last setpoint seen in each mode, in °C.
 */

/**
 * @typedef {object} PlanningSite
 * @property {string} timezone
 * @property {boolean} isSchedulePaused
 * @property {PlanningDevice[]} devices
 * @property {object[]} schedules
 * @property {object|null} absence From `advanceAbsence`: open, or closed at this very moment.
 */

/**
 * @typedef {object} PlannedSetting
 * @property {string} deviceId
 * @property {string} field
 * @property {string} value
 * @property {number|null} [setpointC] Present on a return; as in a DesiredSetting.
 * @property {string} source As in a DesiredSetting, like `absenceId` and `slotKey`.
 * @property {string|null} absenceId
 * @property {string|null} slotKey
 * @property {Date} applyAt When the server applies it.
 * @property {Date} offlineApplyAt When a bridge that cannot reach the server applies it. An early
 *   start comes sooner there, because nothing can correct its estimate.
 * @property {boolean} isSkipped True for the current slot of a device that is cooling or off.
 * @property {string[]} [skipModes] Present on a slot: the modes in which a bridge that cannot reach
 *   the server leaves the device as it is.
 * @property {{ isFirstGuess: boolean }} [earlyStart] Present when `applyAt` is an estimate.
 */

function keepLastByKey(settings, getKey) {
  return [...new Map(settings.map((setting) => [getKey(setting), setting])).values()];
}

function getFieldKey({ deviceId, field }) {
  return `${deviceId} ${field}`;
}

function getInstantKey(setting) {
  return `${getFieldKey(setting)} ${setting.offlineApplyAt.getTime()}`;
}

/** @returns {PlannedSetting[]} The last setting of each device field that has come due. */
function listDueSettings(settings, now) {
  const pastSettings = settings.filter(({ applyAt }) => applyAt <= now);
  return keepLastByKey(pastSettings, getFieldKey);
}

/**
 * @returns {PlannedSetting[]} One per device field and instant. The last is kept, so an early start
 *   that takes up a whole absence or slot replaces the setting that would turn the device down.
 */
function listUpcomingSettings(settings, now) {
  const futureSettings = settings.filter(({ applyAt }) => applyAt > now);
  return keepLastByKey(futureSettings, getInstantKey).sort(
    (a, b) => a.offlineApplyAt.getTime() - b.offlineApplyAt.getTime(),
  );
}

/**
 * Turns a site's devices, schedules and absence into timed settings.
 *
 * @param {PlanningSite} site
 * @param {Date} now
 * @returns {{ dueSettings: PlannedSetting[], upcomingSettings: PlannedSetting[] }} `dueSettings`
 *   has the setting in force for each planned device field. `upcomingSettings` covers the next 7
 *   days, the absence's start and return and the 7 days after it, by `offlineApplyAt`.
 */
export function planSettings(site, now) {
  const absenceSettings = planAbsence(site, now);
  const scheduleSettings = planSchedules(site, now);

  // An absence outranks schedules.
  const dueAbsenceSettings = listDueSettings(absenceSettings, now);
  const absenceFieldKeys = new Set(dueAbsenceSettings.map(getFieldKey));
  const dueScheduleSettings = listDueSettings(scheduleSettings, now).filter(
    (setting) => !absenceFieldKeys.has(getFieldKey(setting)),
  );
  return {
    dueSettings: [...dueAbsenceSettings, ...dueScheduleSettings],
    upcomingSettings: listUpcomingSettings([...absenceSettings, ...scheduleSettings], now),
  };
}
