import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  convertFromPickerDate,
  convertToPickerDate,
  PICKER_TIME_ZONE,
} from '../../helpers/scheduleWeek';
import { useAdapters } from '../../hooks/useAdapters';
import Button from '../Button';

const INITIAL_TIME = '12:00';

/** `onAdd` receives the chosen time, such as `06:30`. */
const AddTransitionButton = ({ onAdd, isDisabled }) => {
  const { t } = useTranslation('schedule');
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    onAdd(convertFromPickerDate(date));
  };

  return (
    <>
      <Button
        variant="plain"
        icon="plus"
        label={t('addTransition')}
        isDisabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={t('addTransition')}
          mode="time"
          value={convertToPickerDate(INITIAL_TIME)}
          timeZone={PICKER_TIME_ZONE}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default AddTransitionButton;
