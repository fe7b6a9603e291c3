import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../locales/i18n';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="nativePicker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const NEW_DAY = new Date('2025-01-17T08:00:00Z');
const NEW_DAY_AND_TIME = new Date('2025-01-17T18:30:00Z');

function buildProps(props) {
  return {
    title: 'Return',
    mode: 'datetime',
    value: new Date('2025-01-10T08:00:00Z'),
    timeZone: 'Europe/Lisbon',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...props,
  };
}

describe('AndroidDateTimePicker', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (date) => act(() => getDialog().onValueChange({}, date));

  beforeEach(() => DateTimePickerAndroid.open.mockClear());

  test('asks for the time of the chosen date, in the given time zone', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    confirmDialog(NEW_DAY);

    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: NEW_DAY,
      timeZoneName: 'Europe/Lisbon',
    });
  });

  test('confirms once, after the second dialog', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    confirmDialog(NEW_DAY);
    confirmDialog(NEW_DAY_AND_TIME);

    expect(props.onConfirm.mock.calls).toEqual([[NEW_DAY_AND_TIME]]);
  });

  test('cancels when the second dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);
    confirmDialog(NEW_DAY);

    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('skips the date in time mode', () => {
    render(<AndroidDateTimePicker {...buildProps({ mode: 'time' })} />);

    expect(getDialog().mode).toBe('time');
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimePicker', () => {
  test.each([
    ['time', 'en-GB'],
    ['datetime', undefined],
  ])('in %s mode, sets the locale %s', (mode, expectedLocale) => {
    render(<IosDateTimePicker {...buildProps({ mode })} />);

    expect(screen.getByTestId('nativePicker').props.locale).toBe(expectedLocale);
  });

  test('confirms only the value that is selected when Done is pressed', () => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.getByTestId('nativePicker'), 'valueChange', {}, NEW_DAY);
    fireEvent(screen.getByTestId('nativePicker'), 'valueChange', {}, NEW_DAY_AND_TIME);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[NEW_DAY_AND_TIME]]);
  });
});
