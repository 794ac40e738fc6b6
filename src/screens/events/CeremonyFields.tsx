import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { PickerField } from '../../components/molecules/PickerField';
import { TextField } from '../../components/molecules/TextField';
import { formatEventTime } from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { getObservanceType, isFirstDaysId, type ObservanceType } from '../../features/events/observanceNames';
import type { Observance } from '../../features/events/remembrance';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { PaidustDayField } from '../shared/PaidustDayField';
import { TimeZoneField } from '../shared/TimeZoneField';
import { useDateTimePicker } from '../shared/useDateTimePicker';
import type { CeremonyForm } from './useCeremonyForm';

type Props = { event: EventContent; observance: Observance; form: CeremonyForm };

/** The picker opens in the ceremony's part of the day, so that am and pm need no change. */
const INITIAL_PICKER_TIMES: Partial<Record<ObservanceType, string>> = {
  sarosh: '19:00',
  uthamna: '16:00',
  dawnUthamna: '04:00',
  chaharum: '06:00',
};
const DEFAULT_PICKER_TIME = '10:00';

function DayField({ event, observance: { id, customaryDate }, form: { values, errors, editFields } }: Props) {
  const t = useTranslator();
  const date = values.date ?? customaryDate;
  const hasTwoCustomaryDays = id === 'paidust' && !event.isBeforeSunrise;
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: t('events.fields.date'),
    mode: 'date',
    value: date,
    onPick: pickedDate =>
      editFields({ date: pickedDate === customaryDate && !hasTwoCustomaryDays ? undefined : pickedDate }),
  });
  if (hasTwoCustomaryDays) {
    return (
      <>
        <PaidustDayField
          deathDate={event.date}
          value={values.date}
          error={errors.date}
          onChange={chosenDate => editFields({ date: chosenDate })}
        />
        <Button
          label={t('remembrance.paidustDay.otherDay')}
          icon={CalendarDays}
          variant="text"
          onPress={openPicker}
        />
        {pickerSheet}
      </>
    );
  }
  return (
    <>
      <PickerField
        label={t('events.fields.date')}
        error={errors.date}
        icon={CalendarDays}
        valueText={formatDate(date, 'medium', t)}
        onPress={openPicker}
      />
      {date !== customaryDate && (
        <Button
          label={t('remembrance.ceremony.restore', { date: formatDate(customaryDate, 'long', t) })}
          icon={Undo}
          variant="text"
          onPress={() => editFields({ date: undefined })}
        />
      )}
      {pickerSheet}
    </>
  );
}

function TimeField({ observance, form: { values, editFields } }: Props) {
  const t = useTranslator();
  const timeText = formatEventTime({ time: values.time ?? null, timeZone: null }, useHourFormat(), t);
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: t('events.fields.time'),
    mode: 'time',
    value: values.time ?? INITIAL_PICKER_TIMES[getObservanceType(observance.id)] ?? DEFAULT_PICKER_TIME,
    onPick: time => editFields({ time }),
  });
  return (
    <>
      <PickerField
        label={t('events.fields.time')}
        hint={t('remembrance.ceremony.timeHint')}
        icon={Clock}
        valueText={timeText ?? t('remembrance.ceremony.noTime')}
        onPress={openPicker}
      />
      {values.time !== undefined && (
        <Button
          label={t('editor.time.remove')}
          icon={X}
          variant="text"
          onPress={() => editFields({ time: undefined })}
        />
      )}
      {pickerSheet}
    </>
  );
}

export function CeremonyFields(props: Props) {
  const t = useTranslator();
  const { values, errors, editFields } = props.form;
  return (
    <View style={styles.fields}>
      <DayField {...props} />
      <TimeField {...props} />
      <TextField
        label={t('remembrance.ceremony.place')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={values.place ?? ''}
        error={errors.place}
        onChangeText={place => editFields({ place })}
      />
      {(values.time !== undefined || isFirstDaysId(props.observance.id)) && (
        <TimeZoneField
          hint={t('remembrance.ceremony.timeZoneHint')}
          value={values.timeZone}
          onChange={timeZone => editFields({ timeZone })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
