import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import moment from '../helpers/moment';
import { pressButton } from './userActions';

export const TestDateTimePicker = (props) => <View testID="dateTimePicker" {...props} />;

/**
 * Opens a picker and confirms a value, in the time zone that the app gave the picker.
 *
 * @param {string | RegExp} buttonName
 * @param {string} wallTime `2027-01-09 08:00`, or `08:00` for a time picker.
 */
export async function pickDateTime(buttonName, wallTime) {
  await pressButton(buttonName);
  const picker = screen.getByTestId('dateTimePicker');
  const { mode, value, timeZone } = picker.props;
  const datePrefix = mode === 'time' ? moment.tz(value, timeZone).format('YYYY-MM-DD ') : '';
  fireEvent(picker, 'confirm', moment.tz(datePrefix + wallTime, timeZone).toDate());
}
