import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/atoms/Button';
import { PickerField } from '../../components/molecules/PickerField';
import { formatEventTime } from '../../features/agenda/occurrenceText';
import { isBirthOrDeath } from '../../features/events/eventDay';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { TimeZoneField } from '../shared/TimeZoneField';
import { useDateTimePicker } from '../shared/useDateTimePicker';
import type { EventForm } from './useEventForm';

const INITIAL_PICKER_TIME = '10:00';

export function TimeFields({ form }: { form: EventForm }) {
  const t = useTranslator();
  const { event, errors, editFields } = form;
  const hourFormat = useHourFormat();
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: t('events.fields.time'),
    mode: 'time',
    value: event.time ?? INITIAL_PICKER_TIME,
    onPick: time => editFields({ time }),
  });
  return (
    <>
      <PickerField
        label={t('events.fields.time')}
        hint={isBirthOrDeath(event.type) && event.isYearKnown ? t('editor.time.rojHint') : undefined}
        error={errors.time}
        icon={Clock}
        valueText={formatEventTime({ ...event, timeZone: null }, hourFormat, t) ?? t('editor.time.allDay')}
        onPress={openPicker}
      />
      {event.time !== null && (
        <>
          <TimeZoneField
            value={event.timeZone}
            hint={t('editor.timeZone.hint')}
            error={errors.timeZone}
            onChange={timeZone => editFields({ timeZone })}
          />
          <Button
            label={t('editor.time.remove')}
            icon={X}
            variant="secondary"
            onPress={() => editFields({ time: null, timeZone: null })}
          />
        </>
      )}
      {pickerSheet}
    </>
  );
}
