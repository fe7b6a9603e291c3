import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import moment from '../../helpers/moment';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { colors, spacing } from '../../theme';
import Hint from '../Hint';

/** Says why a reading is not live, and how old its timestamp `ts` is. */
const AvailabilityNote = ({ availability, ts }) => {
  const { t } = useTranslation('devices');
  const { formatAge, formatDate } = useFormatters();
  const nowMs = useNow();

  if (availability === 'phoneOffline') {
    const time = formatDate(ts, moment(ts).isSame(nowMs, 'day') ? 'time' : 'shortDateTime');
    return <Hint>{ts ? t('asOf', { time }) : t('noReading')}</Hint>;
  }

  return (
    <View style={styles.note}>
      <Hint color={colors.accent}>{t(`availability.${availability}.title`)}</Hint>
      {Boolean(ts) && <Hint>{t('readingAge', { age: formatAge(ts, nowMs) })}</Hint>}
    </View>
  );
};

const styles = StyleSheet.create({
  note: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});

export default AvailabilityNote;
