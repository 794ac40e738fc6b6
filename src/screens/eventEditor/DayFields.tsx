import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { Notice } from '../../components/molecules/Notice';
import { formatDate } from '../../features/calendar/dateFormat';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventType } from '../../types/event';
import { DateField } from '../shared/DateField';
import { ParsiDayFields, ReckoningField } from '../shared/ParsiDayFields';
import { SunriseSwitch } from '../shared/SunriseSwitch';
import { DayPreview } from './DayPreview';
import type { EventForm } from './useEventForm';

const DATE_LABELS: Partial<Record<EventType, string>> = {
  birthday: 'Date of birth',
  remembrance: 'Date of passing',
};

const SUNRISE_QUESTION = 'Was it before sunrise?';
const SUNRISE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function EntryModeButton({ form: { event, editFields } }: { form: EventForm }) {
  const isByRoj = isEnteredByRoj(event);
  return (
    <Button
      label={isByRoj ? 'Enter by date' : 'Enter by Roj and Mah'}
      icon={ArrowLeftRight}
      variant="text"
      onPress={() => editFields({ parsiDay: isByRoj ? null : getEventParsiDay(event) })}
    />
  );
}

function SunriseField({ form: { event, base, errors, sunriseAnswer, editFields } }: { form: EventForm }) {
  const setBeforeSunrise = (isBeforeSunrise: boolean) => editFields({ isBeforeSunrise });
  if (event.type === 'remembrance') {
    return (
      <Field
        label={SUNRISE_QUESTION}
        hint="Between midnight and sunrise, it is still the previous day’s Roj."
        error={errors.isBeforeSunrise}
      >
        <ChipGroup
          label={SUNRISE_QUESTION}
          options={SUNRISE_OPTIONS}
          value={sunriseAnswer}
          onChange={setBeforeSunrise}
        />
      </Field>
    );
  }
  const isRelevant = event.type === 'birthday' || event.isBeforeSunrise || base.isBeforeSunrise;
  return isRelevant && <SunriseSwitch value={event.isBeforeSunrise} onChange={setBeforeSunrise} />;
}

/** The day of the event, entered by Gregorian date or by Roj and Mah. */
export function DayFields({ form }: { form: EventForm }) {
  const t = useTranslator();
  const { event, base, storedEvent, errors, sunriseAnswer, editFields } = form;
  const appReckoning = useSetting('reckoning');
  const isByRoj = isEnteredByRoj(event);
  const usesOtherReckoning = [appReckoning, base.reckoning, event.reckoning].some(
    reckoning => reckoning !== 'shenshai',
  );
  return (
    <>
      {isByRoj && storedEvent?.isYearKnown && (
        <Notice
          message={`Saving keeps only the Roj and Mah, and removes the date, ${formatDate(storedEvent.date, 'long', t)}.`}
        />
      )}
      {isByRoj ? (
        <ParsiDayFields
          value={getEventParsiDay(event)}
          reckoning={event.reckoning}
          error={errors.rojIndex}
          onChange={parsiDay => editFields({ parsiDay })}
        />
      ) : (
        <DateField
          label={DATE_LABELS[event.type] ?? 'Date'}
          hint={event.type === 'remembrance' ? 'The date in the place where it happened.' : undefined}
          error={errors.date}
          value={event.date}
          onChange={date => editFields({ date })}
        />
      )}
      <EntryModeButton form={form} />
      {!isByRoj && <SunriseField form={form} />}
      {(isByRoj || usesOtherReckoning) && (
        <ReckoningField value={event.reckoning} onChange={reckoning => editFields({ reckoning })} />
      )}
      {sunriseAnswer !== null && <DayPreview event={event} />}
    </>
  );
}
