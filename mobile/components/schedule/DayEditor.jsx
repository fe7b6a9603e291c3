import { MAX_DAILY_TRANSITION_COUNT } from '@inglenook/domain/schedules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayTransitions } from '../../hooks/useDayTransitions';
import { spacing } from '../../theme';
import Divider from '../Divider';
import Hint from '../Hint';
import InlineError from '../InlineError';
import AddTransitionButton from './AddTransitionButton';
import CopyDayButton from './CopyDayButton';
import TransitionRow from './TransitionRow';

/** Edits `weekday` of the week `transitions`. */
const DayEditor = ({ transitions, weekday, onChange, isDisabled }) => {
  const { t } = useTranslation('schedule');
  const { dayTransitions, duplicateTime, ...actions } = useDayTransitions({
    transitions,
    weekday,
    onChange,
  });
  const isFull = dayTransitions.length >= MAX_DAILY_TRANSITION_COUNT;

  return (
    <View style={styles.editor}>
      {dayTransitions.map((transition) => (
        <TransitionRow
          key={transition.time}
          transition={transition}
          onChange={(edited) => actions.replaceTransition(transition.time, edited)}
          onRemove={() => actions.removeTransition(transition.time)}
          isRemovable={transitions.length > 1}
          isDisabled={isDisabled}
        />
      ))}
      {duplicateTime && <InlineError message={t('duplicateTime', { time: duplicateTime })} />}
      {dayTransitions.length === 0 && <Hint>{t('emptyDay')}</Hint>}
      {isFull && <Hint>{t('fullDay', { maxCount: MAX_DAILY_TRANSITION_COUNT })}</Hint>}
      <View style={styles.buttons}>
        <AddTransitionButton onAdd={actions.addTransition} isDisabled={isDisabled || isFull} />
        <CopyDayButton
          weekday={weekday}
          onCopy={actions.copyToDays}
          isDisabled={isDisabled || dayTransitions.length === 0}
        />
      </View>
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: spacing.sm, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});

export default DayEditor;
