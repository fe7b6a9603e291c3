import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Android has no combined dialog, so `datetime` asks for the date and then for the time.
 *
 * The library's component reopens its dialog whenever a callback prop changes, which would reset the
 * user's selection at each render of the screen. Hence the imperative API.
 */
const AndroidDateTimePicker = ({ mode, value, timeZone, minimumDate, onConfirm, onCancel }) => {
  const [dialog, setDialog] = useState({ mode: mode === 'time' ? 'time' : 'date', value });

  const handleValueChange = useEffectEvent((date) => {
    if (dialog.mode === 'date') setDialog({ mode: 'time', value: date });
    else onConfirm(date);
  });

  const openDialog = useEffectEvent((options) =>
    DateTimePickerAndroid.open({
      ...options,
      minimumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog(dialog);
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
};

export default AndroidDateTimePicker;
