import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { PickerField } from '../../components/molecules/PickerField';
import { Sheet } from '../../components/organisms/Sheet';
import { formatEventTime, formatTimeZone } from '../../features/agenda/occurrenceText';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { CitySearch } from '../shared/CitySearch';
import { useDateTimePicker } from '../shared/useDateTimePicker';
import type { EventForm } from './useEventForm';

const INITIAL_PICKER_TIME = '10:00';

function TimeZoneField({ form: { event, errors, editFields } }: { form: EventForm }) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string | null): void {
    setIsOpen(false);
    editFields({ timeZone });
  }

  return (
    <>
      <PickerField
        label="Time zone"
        hint="Change this for a ceremony in another city."
        error={errors.timeZone}
        icon={Globe}
        valueText={event.timeZone === null ? 'My phone’s time' : formatTimeZone(event.timeZone, t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="In which city?" onClose={() => setIsOpen(false)}>
          {event.timeZone !== null && (
            <Button label="Use my phone’s time" variant="secondary" onPress={() => selectTimeZone(null)} />
          )}
          <CitySearch onSelect={city => selectTimeZone(city.timeZone)} />
        </Sheet>
      )}
    </>
  );
}

export function TimeFields({ form }: { form: EventForm }) {
  const t = useTranslator();
  const { event, errors, editFields } = form;
  const hourFormat = useHourFormat();
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: 'Time',
    mode: 'time',
    value: event.time ?? INITIAL_PICKER_TIME,
    onPick: time => editFields({ time }),
  });
  return (
    <>
      <PickerField
        label="Time"
        error={errors.time}
        icon={Clock}
        valueText={formatEventTime({ ...event, timeZone: null }, hourFormat, t) ?? 'All day'}
        onPress={openPicker}
      />
      {event.time !== null && (
        <>
          <TimeZoneField form={form} />
          <Button
            label="Remove the time"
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
