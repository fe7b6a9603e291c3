import { advanceAbsence } from '../absenceLifecycle.js';
import { planSettings } from '../planner.js';
import { WEEKDAYS } from '../schedules.js';
import { createDevice } from './deviceFactory.js';

/** @param {string} text A day of January 2025 and a UTC time, such as `06 18:00`. */
export function parseTime(text) {
  return new Date(`2025-01-${text.replace(' ', 'T')}Z`);
}

function formatTime(date) {
  return date.toISOString().slice(8, 16).replace('T', ' ');
}

/** @returns {object} A radiator in the room `living`, in comfort and at its setpoint of 20 °C. */
function createPlanningDevice({ state, ...overrides } = {}) {
  return createDevice({
    roomId: 'living',
    onlineChangedAt: new Date(0),
    state: { ts: new Date(0), mode: 'comfort', tempC: 20, setpointC: 20, fanSpeed: null, ...state },
    desiredSettings: [],
    appliedSettings: [],
    warmUpProfile: null,
    setpointsByMode: {},
    ...overrides,
  });
}

/** @param {Record<string, string>} modesByTime The transitions of every day, for `living`. */
export function createDailySchedule(modesByTime, overrides) {
  const transitions = WEEKDAYS.flatMap((weekday) =>
    Object.entries(modesByTime).map(([time, mode]) => ({ weekday, time, mode })),
  );
  return { roomId: 'living', enabled: true, isEarlyStartEnabled: false, transitions, ...overrides };
}

/** Takes times for `parseTime`. */
export function createAbsence(startTime, returnTime, overrides) {
  return {
    id: 'absence',
    startAt: parseTime(startTime),
    returnAt: parseTime(returnTime),
    status: 'scheduled',
    startedAt: null,
    isVentilationEnabled: false,
    isPreheatEnabled: false,
    entries: {},
    ...overrides,
  };
}

/**
 * @param {object} fields Those of a PlanningSite, with `devices` for `createPlanningDevice`.
 * @param {Date} now
 * @returns {object} The result of `planSettings`.
 */
export function planTestSite({ devices = [{}], absence = null, ...fields }, now) {
  const site = { timezone: 'UTC', isSchedulePaused: false, schedules: [], ...fields };
  site.devices = devices.map(createPlanningDevice);
  site.absence = advanceAbsence(absence, site.devices, now);
  return planSettings(site, now);
}

/** @returns {string[]} Entries such as `06 18:00 radiator comfort`. */
export function describeSettings(settings, timeField = 'applyAt') {
  return settings.map(
    (setting) => `${formatTime(setting[timeField])} ${setting.deviceId} ${setting.value}`,
  );
}
