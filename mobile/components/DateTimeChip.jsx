import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../hooks/useAdapters';
import { useFormatters } from '../hooks/useFormatters';
import { colors } from '../theme';
import AppText from './AppText';
import Chip from './Chip';

const PATTERN_NAMES_BY_MODE = { datetime: 'shortDate', time: 'time' };

/** Shows the date or the time of `value`, and opens the native picker with the unlisted props. */
const DateTimeChip = ({ onChange, isDisabled, isInvalid, ...pickerProps }) => {
  const { DateTimePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, mode, value, timeZone } = pickerProps;
  const text = formatDate(value, PATTERN_NAMES_BY_MODE[mode], timeZone);

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    onChange(date);
  };

  return (
    <>
      <Chip
        label={`${title}, ${text}`}
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
      >
        <AppText
          align="center"
          color={isInvalid ? colors.error : colors.text}
          style={mode === 'time' && styles.time}
        >
          {text}
        </AppText>
      </Chip>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  time: { minWidth: 44 },
});

export default DateTimeChip;
