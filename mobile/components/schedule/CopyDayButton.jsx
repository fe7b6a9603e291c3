import { WEEKDAYS } from '@inglenook/domain/schedules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekday } from '../../helpers/scheduleWeek';
import Button from '../Button';
import ChecklistSheet from './ChecklistSheet';

/** `onCopy` receives the chosen weekdays. */
const CopyDayButton = ({ weekday, onCopy, isDisabled }) => {
  const { t, i18n } = useTranslation('schedule');
  const { language } = i18n;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = WEEKDAYS.filter((value) => value !== weekday).map((value) => ({
    value,
    title: formatWeekday(value, { language }),
  }));

  const handleConfirm = (weekdays) => {
    setIsSheetOpen(false);
    onCopy(weekdays);
  };

  return (
    <>
      <Button
        variant="plain"
        icon="content-copy"
        label={t('copyDay.label')}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChecklistSheet
          title={t('copyDay.title', { day: formatWeekday(weekday, { language }) })}
          options={options}
          isSelectionRequired
          confirmLabel={t('copyDay.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default CopyDayButton;
