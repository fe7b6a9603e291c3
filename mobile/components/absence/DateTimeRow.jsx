import { MAX_START_DELAY_DAYS } from '@inglenook/domain/absences';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import moment from '../../helpers/moment';
import { useIsOnline } from '../../hooks/useConnection';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import { spacing } from '../../theme';
import AppText from '../AppText';
import DateTimeChip from '../DateTimeChip';
import InlineError from '../InlineError';

/** The form's `startAt` or `returnAt`, with `error` under it when that concerns this field. */
const DateTimeRow = ({ control, name, error }) => {
  const { t } = useTranslation('absence');
  const { timezone } = useSite();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const { field } = useController({ control, name });

  const isInvalid = error?.field === name;
  const chipProps = {
    title: t(name),
    value: field.value,
    timeZone: timezone,
    onChange: field.onChange,
    isDisabled: !isOnline,
    isInvalid,
  };
  const startOfToday = moment.tz(nowMs, timezone).startOf('day').toDate();

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText>{t(name)}</AppText>
        <View style={styles.chips}>
          <DateTimeChip {...chipProps} mode="datetime" minimumDate={startOfToday} />
          <DateTimeChip {...chipProps} mode="time" />
        </View>
      </View>
      {isInvalid && (
        <InlineError
          message={t(`dateErrors.${error.code}`, { maxDayCount: MAX_START_DELAY_DAYS })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chips: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginLeft: 'auto',
  },
});

export default DateTimeRow;
