import moment from './moment';
import { capitalizeText } from './textFormat';

const DAYS_PER_WEEK = 7;

function formatWeek(monday, today) {
  const sunday = monday.clone().endOf('isoWeek');
  const isThisYear = sunday.isSameOrAfter(moment.utc(today), 'year');
  const isOneMonth = monday.isSame(sunday, 'month');
  const datePattern = isOneMonth ? 'D MMMM' : 'D MMM';
  const start = monday.format(isOneMonth ? 'D' : datePattern);
  const end = sunday.format(isThisYear ? datePattern : `${datePattern} YYYY`);
  return `${start} – ${end}`;
}

/**
 * @param {{ period: 'week' | 'month' | 'year', startDate: string, today: string }} selection
 * @param {string} language
 * @returns {string} For example "4 – 10 January", "January 2027" or "2027".
 */
export function formatPeriod({ period, startDate, today }, language) {
  const start = moment.utc(startDate).locale(language);
  if (period === 'week') return formatWeek(start, today);
  return capitalizeText(start.format(period === 'month' ? 'MMMM YYYY' : 'YYYY'));
}

/**
 * @param {{ period: 'week' | 'month' | 'year', startDate: string }} bucket
 * @param {string} language
 * @returns {string} The label under a bar. A month labels every seventh day and no other.
 */
export function formatBucketTick({ period, startDate }, language) {
  const start = moment.utc(startDate).locale(language);
  if (period === 'week') return start.format('ddd');
  if (period === 'year') return capitalizeText(start.format('MMM')).charAt(0);
  return start.date() % DAYS_PER_WEEK === 1 ? start.format('D') : '';
}
