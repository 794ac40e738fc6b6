import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { PickerField } from '../../components/molecules/PickerField';
import { Sheet } from '../../components/organisms/Sheet';
import { formatEventTime, formatTimeZone } from '../../features/agenda/occurrenceText';
import { isBirthOrDeath } from '../../features/events/eventDay';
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
        label={t('editor.timeZone.label')}
        hint={t('editor.timeZone.hint')}
        error={errors.timeZone}
        icon={Globe}
        valueText={event.timeZone === null ? t('editor.timeZone.device') : formatTimeZone(event.timeZone, t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('editor.timeZone.sheetTitle')} onClose={() => setIsOpen(false)}>
          {event.timeZone !== null && (
            <Button
              label={t('editor.timeZone.useDevice')}
              variant="secondary"
              onPress={() => selectTimeZone(null)}
            />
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
          <TimeZoneField form={form} />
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
