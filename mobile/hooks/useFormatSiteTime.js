import moment from '../helpers/moment';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';
import { useSite } from './useSite';

// Beyond this, a weekday could be taken for today or for a day of the past week.
const MAX_WEEKDAY_DISTANCE_DAYS = 5;

function getPatternName(date, nowMs) {
  const distanceDays = date.diff(nowMs, 'days');
  if (distanceDays >= 0 && distanceDays <= MAX_WEEKDAY_DISTANCE_DAYS) return 'nearDateTime';
  return date.isSame(nowMs, 'year') ? 'farDateTime' : 'fullDateTime';
}

/**
 * @returns {(instant: string | Date) => string} Formats an instant in the site's time zone, with as
 *   much of the date as makes it unambiguous: "Sat 08:00", "Sun 17 Jan, 18:30".
 */
export function useFormatSiteTime() {
  const { formatDate } = useFormatters();
  const { timezone } = useSite();
  const nowMs = useNow();

  return (instant) =>
    formatDate(instant, getPatternName(moment.tz(instant, timezone), nowMs), timezone);
}
