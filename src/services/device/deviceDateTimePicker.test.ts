import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createDeviceDateTimePicker } from './deviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

const RANGE = { startDate: '1700-01-01', endDate: '2200-12-31' };

function openOnAndroid(request, respond) {
  jest.replaceProperty(Platform, 'OS', 'android');
  DateTimePickerAndroid.open.mockImplementation(respond);
  return createDeviceDateTimePicker().open({ range: RANGE, ...request });
}

test.each([
  { mode: 'date', value: '1969-07-27' },
  { mode: 'time', value: '00:05' },
])('returns the $mode $value unchanged when confirmed', async request => {
  expect(await openOnAndroid(request, ({ value, onValueChange }) => onValueChange({}, value))).toBe(
    request.value,
  );
});

test('passes a date as noon in UTC', async () => {
  await openOnAndroid({ mode: 'date', value: '1969-07-27' }, ({ onDismiss }) => onDismiss());

  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: new Date('1969-07-27T12:00Z'), timeZoneName: 'UTC' }),
  );
});

test('limits the dialog to the requested range', async () => {
  await openOnAndroid({ mode: 'date', value: '1969-07-27' }, ({ onDismiss }) => onDismiss());

  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      minimumDate: new Date('1700-01-01T12:00Z'),
      maximumDate: new Date('2200-12-31T12:00Z'),
    }),
  );
});

test('resolves to null when dismissed', async () => {
  expect(
    await openOnAndroid({ mode: 'date', value: '2024-08-15' }, ({ onDismiss }) => onDismiss()),
  ).toBeNull();
});
