import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWeekday, listDaySegments } from '../../helpers/scheduleWeek';
import { colors, sizes } from '../../theme';
import Touchable from '../Touchable';
import DayBar from './DayBar';
import WeekRowLayout from './WeekRowLayout';

const DayRow = ({ transitions, weekday, isExpanded, onPress }) => {
  const { t, i18n } = useTranslation('schedule');
  const { language } = i18n;
  const segments = listDaySegments(transitions, weekday);
  const segmentTexts = segments.map(({ time, mode }) =>
    t('segment', { mode: t(`devices:modes.${mode}`), time }),
  );

  return (
    <Touchable
      aria-label={[formatWeekday(weekday, { language }), ...segmentTexts].join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <WeekRowLayout
        label={formatWeekday(weekday, { language, isShort: true })}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        color={isExpanded ? colors.accent : colors.text}
      >
        <DayBar segments={segments} />
      </WeekRowLayout>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default DayRow;
