import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { colors } from '../theme';

// Both regions have the 24-hour clock that the rest of the app shows.
const LOCALES_BY_LANGUAGE = { en: 'en-GB', fr: 'fr-FR' };

/** UIDatePicker is a view that reports every movement, so a sheet adds the confirmation. */
const IosDateTimePicker = ({ title, mode, value, timeZone, minimumDate, onConfirm, onCancel }) => {
  const { t, i18n } = useTranslation('ui');
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      footer={<Button label={t('done')} onPress={() => onConfirm(selectedDate)} />}
      onCancel={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        // The library documents `locale` as reliable only on the spinner; a calendar mixes languages.
        locale={mode === 'time' ? LOCALES_BY_LANGUAGE[i18n.language] : undefined}
        value={selectedDate}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        themeVariant="dark"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;
