import { PERIODS } from '@inglenook/domain/periods';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPeriod } from '../../helpers/periodFormat';
import { spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import SegmentedControl from '../SegmentedControl';

/** `selection` comes from usePeriodSelection. */
const PeriodPicker = ({ selection }) => {
  const { t, i18n } = useTranslation('consumption');

  return (
    <View>
      <SegmentedControl
        label={t('period')}
        options={PERIODS.map((period) => ({ value: period, label: t(`periods.${period}`) }))}
        value={selection.period}
        onChange={selection.selectPeriod}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t(`previous.${selection.period}`)}
          onPress={() => selection.stepPeriod(-1)}
        />
        <AppText
          accessibilityLiveRegion="polite"
          variant="label"
          align="center"
          style={styles.dates}
        >
          {formatPeriod(selection, i18n.language)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t(`next.${selection.period}`)}
          isDisabled={selection.isCurrent}
          onPress={() => selection.stepPeriod(1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.xs,
  },
  dates: { flex: 1 },
});

export default PeriodPicker;
