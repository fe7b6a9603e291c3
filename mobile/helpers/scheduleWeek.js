import { getMinuteOfDay, listDayTransitions, WEEKDAYS } from '@inglenook/domain/schedules';
import moment from './moment';
import { capitalizeText } from './textFormat';

const DAY_MINUTES = 24 * 60;

/** A time of day has no date, so pickers edit it in a zone where no hour is skipped or repeated. */
export const PICKER_TIME_ZONE = 'UTC';

/** @param {string} time Such as `06:30`. */
export function convertToPickerDate(time) {
  return new Date(`2025-01-01T${time}:00Z`);
}

/** @returns {string} Such as `06:30`. */
export function convertFromPickerDate(date) {
  return moment.utc(date).format('HH:mm');
}

/**
 * @param {number} weekday 1 is Monday.
 * @param {{ language: string, isShort?: boolean }} options
 * @returns {string} The day's name, capitalised.
 */
export function formatWeekday(weekday, { language, isShort = false }) {
  const name = moment
    .utc(0)
    .isoWeekday(weekday)
    .locale(language)
    .format(isShort ? 'ddd' : 'dddd');
  return capitalizeText(name);
}

function getMidnightMode(transitions, weekday) {
  const precedingWeekdays = [...WEEKDAYS.slice(weekday - 1), ...WEEKDAYS.slice(0, weekday - 1)];
  return precedingWeekdays.flatMap((day) => listDayTransitions(transitions, day)).at(-1).mode;
}

/**
 * @param {object[]} transitions The week, with at least one transition.
 * @param {number} weekday
 * @returns {{ time: string, mode: string, durationMinutes: number }[]} The whole day, starting with
 *   the mode that carries over from the days before.
 */
export function listDaySegments(transitions, weekday) {
  const starts = [
    { time: '00:00', mode: getMidnightMode(transitions, weekday) },
    ...listDayTransitions(transitions, weekday),
  ];
  const boundaries = [...starts.map(({ time }) => getMinuteOfDay(time)), DAY_MINUTES];
  return starts
    .map(({ time, mode }, index) => ({
      time,
      mode,
      durationMinutes: boundaries[index + 1] - boundaries[index],
    }))
    .filter(({ durationMinutes }) => durationMinutes > 0);
}

/** @returns {string} The mode for a new transition: one that differs from the mode in force. */
export function suggestMode(transitions, { weekday, time }) {
  const segments = listDaySegments(transitions, weekday).filter((segment) => segment.time <= time);
  return segments.at(-1).mode === 'comfort' ? 'eco' : 'comfort';
}

/**
 * @param {object[]} transitions The week.
 * @param {number[]} weekdays
 * @param {{ time: string, mode: string }[]} dayTransitions
 * @returns {object[]} The sorted week, in which each of `weekdays` has `dayTransitions`.
 */
export function replaceDays(transitions, weekdays, dayTransitions) {
  return WEEKDAYS.flatMap((weekday) => {
    const source = weekdays.includes(weekday)
      ? dayTransitions.map((transition) => ({ ...transition, weekday }))
      : transitions;
    return listDayTransitions(source, weekday);
  });
}
