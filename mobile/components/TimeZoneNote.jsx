import { useTranslation } from 'react-i18next';
import moment from '../helpers/moment';
import { useSite } from '../hooks/useSite';
import Hint from './Hint';

/** Names the site's time zone when the phone is in another. */
const TimeZoneNote = () => {
  const { t } = useTranslation('ui');
  const { timezone } = useSite();
  // `true` bypasses moment's cache, which a journey makes stale.
  if (timezone === moment.tz.guess(true)) return null;

  return <Hint>{t('timeZoneNote', { timeZone: timezone.replaceAll('_', ' ') })}</Hint>;
};

export default TimeZoneNote;
