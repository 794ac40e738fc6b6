import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { FieldProps } from '../../components/molecules/Field';
import { PickerField } from '../../components/molecules/PickerField';
import { formatDate } from '../../features/calendar/dateFormat';
import { useDeviceToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import { useDateTimePicker } from './useDateTimePicker';

type Props = FieldProps & { value: IsoDate | null; startsOnYear?: boolean; onChange(date: IsoDate): void };

export function DateField({ value, startsOnYear = true, onChange, ...fieldProps }: Props) {
  const t = useTranslator();
  const today = useDeviceToday();
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: fieldProps.label,
    mode: 'date',
    value: value ?? today,
    startsOnYear,
    onPick: onChange,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarDays}
        valueText={value === null ? t('common.choose') : formatDate(value, 'long', t)}
        onPress={openPicker}
      />
      {pickerSheet}
    </>
  );
}
