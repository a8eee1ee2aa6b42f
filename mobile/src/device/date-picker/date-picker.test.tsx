import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test.each(['ios', 'android'])("a day stays that day in the phone's own zone on %s", (system) => {
  jest.replaceProperty(Platform, 'OS', system);
  const onChange = jest.fn();
  render(<DatePicker label="From" value="2030-03-31" onChange={onChange} />);
  if (system === 'android') fireEvent.press(screen.getByRole('button'));
  const [picker] = (system === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  expect(picker.value).toEqual(new Date(2030, 2, 31, 12));
  picker.onValueChange({}, new Date(2030, 6, 1, 23, 59));
  expect(onChange).toHaveBeenCalledWith('2030-07-01');
});
