import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openPicker(mode: 'date' | 'time', value: string) {
  const onChange = jest.fn();
  render(
    <dateTimePicker.Component
      mode={mode}
      value={value}
      language="ko"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  const nativeCall =
    Platform.OS === 'ios'
      ? jest.mocked(NativeDateTimePicker).mock.lastCall
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  return { onChange, options: nativeCall![0] };
}

test('the picker opens on the wall-clock value in UTC', () => {
  expect(openPicker('time', '14:30').options).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T14:30:00Z'),
  });
});

test.each([
  ['date', '2027-06-15', '2027-06-20'],
  ['time', '14:00', '23:40'],
] as const)('a chosen %s is returned as text', (mode, value, expected) => {
  const { onChange, options } = openPicker(mode, value);
  options.onValueChange!({} as never, new Date('2027-06-20T23:40:00Z'));
  expect(onChange).toHaveBeenCalledWith(expected);
});
