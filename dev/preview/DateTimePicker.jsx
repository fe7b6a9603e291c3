import { useState } from 'react';
import Button from '../../mobile/components/Button';
import Sheet from '../../mobile/components/Sheet';
import moment from '../../mobile/helpers/moment';
import { i18n } from '../../mobile/locales/i18n';
import { colors, radii, spacing, typography } from '../../mobile/theme';

const INPUTS_BY_MODE = {
  datetime: { type: 'datetime-local', pattern: moment.HTML5_FMT.DATETIME_LOCAL },
  time: { type: 'time', pattern: moment.HTML5_FMT.TIME },
};

const INPUT_STYLE = {
  ...typography.input,
  background: colors.control,
  border: 'none',
  borderRadius: radii.tile,
  color: colors.text,
  marginBottom: spacing.sm,
  padding: spacing.lg,
};

/** The browser's own input in place of the native picker, which renders nothing in a browser. */
const DateTimePicker = ({ title, mode, value, timeZone, onConfirm, onCancel }) => {
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const [text, setText] = useState(moment.tz(value, timeZone).format(pattern));
  const datePrefix = mode === 'time' ? moment.tz(value, timeZone).format('YYYY-MM-DD[T]') : '';

  const doneButton = (
    <Button
      label={i18n.t('done')}
      isDisabled={text === ''}
      onPress={() => onConfirm(moment.tz(datePrefix + text, timeZone).toDate())}
    />
  );

  return (
    <Sheet title={title} footer={doneButton} onCancel={onCancel}>
      <input
        style={INPUT_STYLE}
        aria-label={title}
        type={type}
        max={mode === 'time' ? undefined : '9999-12-31T23:59'}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </Sheet>
  );
};

export default DateTimePicker;
