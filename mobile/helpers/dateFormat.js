import { MINUTE_MS } from '@inglenook/domain/durations';
import moment from './moment';
import { MISSING_VALUE } from './numberFormat';

/**
 * @param {string | number | Date | null} instant
 * @param {object} options
 * @param {string} options.pattern A moment format string.
 * @param {string} options.language
 * @param {string} [options.timeZone] An IANA name; the phone's time zone by default.
 * @returns {string}
 */
export function formatDate(instant, { pattern, language, timeZone }) {
  if (!instant) return MISSING_VALUE;
  const date = timeZone ? moment.tz(instant, timeZone) : moment(instant);
  return date.locale(language).format(pattern);
}

/**
 * @param {number} durationMs
 * @param {string} language
 * @returns {string} The rounded duration, for example "3 hours".
 */
export function formatDuration(durationMs, language) {
  return moment.duration(durationMs).locale(language).humanize();
}

/**
 * @param {string | number | Date | null} instant
 * @param {object} options
 * @param {number} options.nowMs
 * @param {string} options.language
 * @param {string} options.justNowText Used for an age under a minute, or a negative one.
 * @returns {string} For example "5 minutes ago".
 */
export function formatAge(instant, { nowMs, language, justNowText }) {
  if (!instant) return MISSING_VALUE;
  const date = moment(instant).locale(language);
  return nowMs - date.valueOf() < MINUTE_MS ? justNowText : date.from(nowMs);
}
