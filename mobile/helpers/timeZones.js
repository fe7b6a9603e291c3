import moment from './moment';

/** @returns {string[]} Every country's IANA time zones and UTC, without the legacy aliases. */
export function listTimeZones() {
  const timeZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return [...new Set(timeZones), 'UTC'].sort();
}

/**
 * @param {string} timeZone An IANA name, such as `America/New_York`.
 * @returns {{ city: string, region: string, offset: string }} For example "New York", "America" and
 *   "UTC−5". The offset is the current one, and `region` is empty for UTC.
 */
export function describeTimeZone(timeZone) {
  const parts = timeZone.replaceAll('_', ' ').split('/');
  const [, sign, hours, minutes] = moment
    .tz(timeZone)
    .format('Z')
    .match(/(.)(\d+):(\d+)/);
  const duration = minutes === '00' ? Number(hours) : `${Number(hours)}:${minutes}`;
  return {
    city: parts.at(-1),
    region: parts.slice(0, -1).join(', '),
    offset: `UTC${sign === '-' ? '−' : '+'}${duration}`,
  };
}
