import { SCHEDULE_MODES, WEEKDAYS } from '@inglenook/domain/schedules';
import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from '../Card';
import ModeLabel from '../device/ModeLabel';
import DayEditor from './DayEditor';
import DayRow from './DayRow';
import HourAxis from './HourAxis';

/** The form's `transitions` as seven bars. Pressing one opens that day's editor under it. */
const WeekEditor = ({ control, isDisabled }) => {
  const { field } = useController({ control, name: 'transitions' });
  const [expandedWeekday, setExpandedWeekday] = useState(null);

  return (
    <Card>
      <HourAxis />
      {WEEKDAYS.map((weekday) => {
        const isExpanded = weekday === expandedWeekday;
        return (
          <Fragment key={weekday}>
            <DayRow
              transitions={field.value}
              weekday={weekday}
              isExpanded={isExpanded}
              onPress={() => setExpandedWeekday(isExpanded ? null : weekday)}
            />
            {isExpanded && (
              <DayEditor
                transitions={field.value}
                weekday={weekday}
                onChange={field.onChange}
                isDisabled={isDisabled}
              />
            )}
          </Fragment>
        );
      })}
      <View aria-hidden style={styles.legend}>
        {SCHEDULE_MODES.map((mode) => (
          <ModeLabel key={mode} mode={mode} availability="live" />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  legend: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
});

export default WeekEditor;
