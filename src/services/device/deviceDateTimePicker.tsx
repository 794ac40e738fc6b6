import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useTranslator } from '../../i18n/useTranslator';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePicker, InlinePickerProps, PickerRequest } from '../dateTimePicker';

// The pickers run in UTC at noon, because the device zone shifts old dates by a day.
function convertToNativeDate({ mode, value }: Pick<PickerRequest, 'mode' | 'value'>): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function convertFromNativeDate(date: Date, mode: PickerRequest['mode']): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function buildNativeProps(request: PickerRequest) {
  return {
    mode: request.mode,
    value: convertToNativeDate(request),
    timeZoneName: 'UTC',
    minimumDate: convertToNativeDate({ mode: 'date', value: request.range.startDate }),
    maximumDate: convertToNativeDate({ mode: 'date', value: request.range.endDate }),
  };
}

function openAndroidDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...buildNativeProps(request),
      startOnYearSelection: request.startsOnYear ?? false,
      is24Hour: uses24HourClock(),
      onValueChange: (_, date) => resolve(convertFromNativeDate(date, request.mode)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPicker({ onChange, ...request }: InlinePickerProps) {
  const { colorScheme } = useTheme();
  const { language } = useTranslator();
  // A time keeps the phone's locale, which has the user's choice of 12 or 24 hours.
  const locale = language === 'gu' && request.mode === 'date' ? 'gu-IN' : undefined;
  return (
    <NativePicker
      {...buildNativeProps(request)}
      display="spinner"
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_, date) => onChange(convertFromNativeDate(date, request.mode))}
    />
  );
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Picker: IosPicker };
}
