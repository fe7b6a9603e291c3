import moment from 'moment-timezone';

export const PERIODS = ['week', 'month', 'year'];

const DATE_FORMAT = 'YYYY-MM-DD';
const START_UNITS = { week: 'isoWeek', month: 'month', year: 'year' };
const BUCKET_UNITS = { week: 'day', month: 'day', year: 'month' };

/**
 * @typedef {object} PeriodSelection
 * @property {'week' | 'month' | 'year'} period
 * @property {string} date Any date within the period, as YYYY-MM-DD.
 * @property {string} timezone IANA name of the site's time zone.
 */

/**
 * @typedef {object} TimeRange
 * @property {Date} startAt Inclusive.
 * @property {Date} endAt Exclusive.
 */

/**
 * @param {Date | number} instant
 * @param {string} timezone
 * @returns {string} The calendar date in `timezone`, as YYYY-MM-DD.
 */
export function getLocalDate(instant, timezone) {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

/**
 * @param {'week' | 'month' | 'year'} period Weeks start on Monday.
 * @param {string} date Any date within the period, as YYYY-MM-DD.
 * @param {number} [periodOffset] -1 for the previous period, 1 for the next.
 * @returns {string} YYYY-MM-DD.
 */
export function getPeriodStartDate(period, date, periodOffset = 0) {
  return moment
    .utc(date)
    .startOf(START_UNITS[period])
    .add(periodOffset, period)
    .format(DATE_FORMAT);
}

/**
 * @param {PeriodSelection} selection
 * @returns {Array<TimeRange & { startDate: string }>} The days of a week or month, or the months
 *   of a year.
 */
export function listPeriodBuckets(selection) {
  return splitPeriod(selection, BUCKET_UNITS[selection.period]);
}

/**
 * @param {PeriodSelection} selection
 * @returns {TimeRange[]} Each local day of the period before the selected one.
 */
export function listPreviousPeriodDays(selection) {
  const previousDate = getPeriodStartDate(selection.period, selection.date, -1);
  return splitPeriod({ ...selection, date: previousDate }, 'day');
}

/**
 * A finished period compares with the whole of the previous one, and a period in progress with as
 * much of it as has elapsed.
 *
 * @param {PeriodSelection} selection
 * @param {Date} now
 * @returns {(TimeRange & { nextHourFraction: number }) | null} Whole hours, and the part of the
 *   following hour's sample that also counts. Null before the selected period starts.
 */
export function getComparisonRange({ period, date, timezone }, now) {
  const [previousStart, start, end] = [-1, 0, 1].map((periodOffset) =>
    moment.tz(getPeriodStartDate(period, date, periodOffset), timezone),
  );
  if (start.isAfter(now)) return null;

  const previousHours = start.diff(previousStart, 'hours', true);
  const elapsedHours = moment(now).diff(start, 'hours', true);
  if (end.isSameOrBefore(now) || elapsedHours >= previousHours) {
    return { startAt: previousStart.toDate(), endAt: start.toDate(), nextHourFraction: 0 };
  }
  return {
    startAt: previousStart.toDate(),
    endAt: previousStart.clone().add(Math.floor(elapsedHours), 'hours').toDate(),
    nextHourFraction: elapsedHours % 1,
  };
}

// Steps through plain dates and applies the zone last: where DST skips midnight, adding a day to a
// zoned time would carry the shifted hour into every later bucket.
function splitPeriod({ period, date, timezone }, unit) {
  const firstDay = moment.utc(getPeriodStartDate(period, date));
  const unitCount = firstDay.clone().add(1, period).diff(firstDay, unit);
  const boundaryDays = Array.from({ length: unitCount + 1 }, (_, index) =>
    firstDay.clone().add(index, unit),
  );
  const midnights = boundaryDays.map((day) => moment.tz(day.toArray(), timezone).toDate());
  return boundaryDays.slice(0, -1).map((day, index) => ({
    startDate: day.format(DATE_FORMAT),
    startAt: midnights[index],
    endAt: midnights[index + 1],
  }));
}
