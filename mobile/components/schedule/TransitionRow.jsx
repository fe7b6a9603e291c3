import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  convertFromPickerDate,
  convertToPickerDate,
  PICKER_TIME_ZONE,
} from '../../helpers/scheduleWeek';
import { colors, spacing } from '../../theme';
import DateTimeChip from '../DateTimeChip';
import IconButton from '../IconButton';
import ModeChip from './ModeChip';

const TransitionRow = ({
  transition: { time, mode },
  onChange,
  onRemove,
  isRemovable,
  isDisabled,
}) => {
  const { t } = useTranslation('schedule');

  return (
    <View style={styles.row}>
      <DateTimeChip
        title={t('time')}
        mode="time"
        value={convertToPickerDate(time)}
        timeZone={PICKER_TIME_ZONE}
        onChange={(date) => onChange({ time: convertFromPickerDate(date), mode })}
        isDisabled={isDisabled}
      />
      <ModeChip
        title={t('modeFrom', { time })}
        value={mode}
        onChange={(newMode) => onChange({ time, mode: newMode })}
        isDisabled={isDisabled}
      />
      <IconButton
        icon="trash-can-outline"
        color={colors.textSecondary}
        label={t('removeTransition', { time })}
        onPress={onRemove}
        isDisabled={isDisabled || !isRemovable}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, marginRight: -spacing.md },
});

export default TransitionRow;
