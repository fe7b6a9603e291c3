import moment from 'moment-timezone';
import { z } from 'zod';
import { isUsedForHeating } from './absenceActions.js';
import { hasCapability } from './devices.js';
import { DAY_MS, MINUTE_MS } from './durations.js';

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const SCHEDULE_MODES = ['comfort', 'eco', 'frostProtection'];
export const MAX_DAILY_TRANSITION_COUNT = 10;

const SUNDAY = 7;
// A week and a day, so that a weekly transition is found even across a DST change.
const SLOT_SEARCH_MS = 8 * DAY_MS;

const WORKDAY_TRANSITIONS = [
  { time: '06:30', mode: 'comfort' },
  { time: '08:30', mode: 'eco' },
  { time: '17:30', mode: 'comfort' },
  { time: '22:30', mode: 'eco' },
];
const WEEKEND_TRANSITIONS = [
  { time: '08:00', mode: 'comfort' },
  { time: '23:00', mode: 'eco' },
];

/** The week that a new schedule starts from. */
export const TEMPLATE_TRANSITIONS = WEEKDAYS.flatMap((weekday) => {
  const dayTransitions = weekday <= 5 ? WORKDAY_TRANSITIONS : WEEKEND_TRANSITIONS;
  return dayTransitions.map((transition) => ({ weekday, ...transition }));
});

/** @returns {boolean} True for a device that can heat a room and has a comfort mode. */
export function isSchedulableDevice(device) {
  const hasComfortMode = hasCapability(device, 'mode') && device.modes.includes('comfort');
  return hasComfortMode && isUsedForHeating(device, 'comfort');
}

/**
 * @param {object} device A schedulable device.
 * @param {string|null} mode Its current mode.
 * @returns {boolean} False while it is cooling or switched off.
 */
export function isFollowingSchedule(device, mode) {
  return isUsedForHeating(device, mode) && mode !== 'off' && mode !== 'cool';
}

/** @returns {object[]} The transitions of `weekday`, earliest first. */
export function listDayTransitions(transitions, weekday) {
  return transitions
    .filter((transition) => transition.weekday === weekday)
    .sort((a, b) => getMinuteOfDay(a.time) - getMinuteOfDay(b.time));
}

/** @param {string} time Such as `06:30`. */
export function getMinuteOfDay(time) {
  return Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));
}

function isWithinDailyLimit(transitions) {
  return WEEKDAYS.every(
    (weekday) => listDayTransitions(transitions, weekday).length <= MAX_DAILY_TRANSITION_COUNT,
  );
}

function hasUniqueTimes(transitions) {
  const keys = transitions.map(({ weekday, time }) => `${weekday} ${time}`);
  return new Set(keys).size === keys.length;
}

const transitionSchema = z.object({
  weekday: z.int().min(1).max(7),
  time: z
    .string()
    .trim()
    .overwrite((time) => time.replace(/^\d:/, '0$&'))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time from 00:00 to 23:59'),
  mode: z.enum(SCHEDULE_MODES),
});

export const scheduleSchema = z.object({
  enabled: z.boolean(),
  isEarlyStartEnabled: z.boolean().default(false),
  transitions: z
    .array(transitionSchema)
    .refine(isWithinDailyLimit, `must have at most ${MAX_DAILY_TRANSITION_COUNT} entries a weekday`)
    .refine(hasUniqueTimes, 'must not have two entries with the same weekday and time'),
});

// A wall time is a local date and time, held as the epoch milliseconds that it would have in UTC.
function convertToWallTime(instantMs, zone) {
  return instantMs - zone.utcOffset(instantMs) * MINUTE_MS;
}

/** A repeated wall time resolves to its first instant, a skipped one to the next valid minute. */
function convertToInstant(wallTimeMs, zone) {
  const instantMs = wallTimeMs + zone.parse(wallTimeMs) * MINUTE_MS;
  const isSkipped = convertToWallTime(instantMs, zone) !== wallTimeMs;
  return isSkipped ? convertToInstant(wallTimeMs + MINUTE_MS, zone) : instantMs;
}

/**
 * @param {object} query
 * @param {object[]} query.transitions
 * @param {string} query.timezone
 * @param {Date} query.from Exclusive.
 * @param {Date} query.to Inclusive.
 * @returns {{ startAt: Date, mode: string }[]} The slots that start in the range, earliest first.
 *   Of transitions that DST moves to the same instant, the last one counts.
 */
export function listSlots({ transitions, timezone, from, to }) {
  const zone = moment.tz.zone(timezone);
  // The previous day is included because DST can move its last transition past midnight.
  const firstDayMs = (Math.floor(convertToWallTime(from.getTime(), zone) / DAY_MS) - 1) * DAY_MS;
  const lastWallTimeMs = convertToWallTime(to.getTime(), zone);

  const modesByInstant = new Map();
  for (let dayMs = firstDayMs; dayMs <= lastWallTimeMs; dayMs += DAY_MS) {
    const weekday = new Date(dayMs).getUTCDay() || SUNDAY;
    for (const { time, mode } of listDayTransitions(transitions, weekday)) {
      modesByInstant.set(convertToInstant(dayMs + getMinuteOfDay(time) * MINUTE_MS, zone), mode);
    }
  }
  return [...modesByInstant]
    .filter(([instantMs]) => instantMs > from.getTime() && instantMs <= to.getTime())
    .map(([instantMs, mode]) => ({ startAt: new Date(instantMs), mode }));
}

/** @returns {{ startAt: Date, mode: string }|null} The slot in force; null without transitions. */
export function findCurrentSlot({ transitions, timezone, now }) {
  function findLastSlot(searchMs) {
    return listSlots({ transitions, timezone, from: new Date(now - searchMs), to: now }).at(-1);
  }
  // Most schedules have a transition every day, and the planner asks for every device.
  return findLastSlot(DAY_MS) ?? findLastSlot(SLOT_SEARCH_MS) ?? null;
}

/** @returns {{ startAt: Date, mode: string }|null} The first slot that starts after `now`. */
export function findNextSlot({ transitions, timezone, now }) {
  const to = new Date(now.getTime() + SLOT_SEARCH_MS);
  return listSlots({ transitions, timezone, from: now, to })[0] ?? null;
}
