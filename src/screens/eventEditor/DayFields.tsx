import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { getYear } from '../../features/calendar/isoDate';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByDayAndMonth, isEnteredByRoj } from '../../features/events/eventEdits';
import { useSetting } from '../../hooks/useSettings';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventType } from '../../types/event';
import { DateField } from '../shared/DateField';
import { ParsiDayFields, ReckoningField } from '../shared/ParsiDayFields';
import { SunriseSwitch } from '../shared/SunriseSwitch';
import { DayAndMonthField } from './DayAndMonthField';
import { DayPreview } from './DayPreview';
import type { EventForm } from './useEventForm';

const DATE_LABEL_KEYS: Partial<Record<EventType, MessageKey>> = {
  birthday: 'editor.day.dateOfBirth',
  remembrance: 'editor.day.dateOfPassing',
};

function EntryModeButton({ form: { event, editFields } }: { form: EventForm }) {
  const t = useTranslator();
  const isByRoj = isEnteredByRoj(event);
  return (
    <Button
      label={isByRoj ? t('editor.day.enterByDate') : t('editor.day.enterByRoj')}
      icon={ArrowLeftRight}
      variant="text"
      onPress={() => editFields({ parsiDay: isByRoj ? null : getEventParsiDay(event) })}
    />
  );
}

export function SunriseField({
  form: { event, base, errors, sunriseAnswer, editFields },
}: {
  form: EventForm;
}) {
  const t = useTranslator();
  const setBeforeSunrise = (isBeforeSunrise: boolean) => editFields({ isBeforeSunrise });
  if (event.type === 'remembrance') {
    return (
      <Field
        label={t('editor.sunrise.question')}
        hint={t('editor.sunrise.hint')}
        error={errors.isBeforeSunrise}
      >
        <ChipGroup
          label={t('editor.sunrise.question')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
          value={sunriseAnswer}
          onChange={setBeforeSunrise}
        />
      </Field>
    );
  }
  const isRelevant = event.type === 'birthday' || event.isBeforeSunrise || base.isBeforeSunrise;
  return isRelevant && <SunriseSwitch value={event.isBeforeSunrise} onChange={setBeforeSunrise} />;
}

function UnknownYearSwitch({ form: { event, base, editFields } }: { form: EventForm }) {
  const t = useTranslator();
  const isRelevant = event.type === 'birthday' || [event, base].some(isEnteredByDayAndMonth);
  return (
    isRelevant && (
      <SwitchRow
        title={t('editor.noYear.switch')}
        subtitle={event.isYearKnown ? undefined : t('editor.noYear.hint')}
        value={!event.isYearKnown}
        onChange={isUnknown => editFields({ isYearKnown: !isUnknown })}
      />
    )
  );
}

function RojEntryFields({ form }: { form: EventForm }) {
  const t = useTranslator();
  const { event, storedEvent, errors, editFields } = form;
  return (
    <>
      {storedEvent && !isEnteredByRoj(storedEvent) && (
        <Notice
          message={t('editor.day.dateRemoval', {
            date: formatDate(storedEvent.date, storedEvent.isYearKnown ? 'long' : 'dayAndMonth', t),
          })}
        />
      )}
      <ParsiDayFields
        value={getEventParsiDay(event)}
        reckoning={event.reckoning}
        error={errors.rojIndex}
        onChange={parsiDay => editFields({ parsiDay })}
      />
    </>
  );
}

function DateEntryFields({ form }: { form: EventForm }) {
  const t = useTranslator();
  const { event, storedEvent, errors, enteredDate, editFields } = form;
  return (
    <>
      {event.isYearKnown ? (
        <DateField
          label={t(DATE_LABEL_KEYS[event.type] ?? 'events.fields.date')}
          hint={event.type === 'remembrance' ? t('editor.day.dateOfPassingHint') : undefined}
          error={errors.date}
          value={enteredDate}
          onChange={date => editFields({ date, yearlessDate: undefined })}
        />
      ) : (
        <DayAndMonthField
          label={t('editor.noYear.dayAndMonth')}
          error={errors.date}
          value={enteredDate}
          onChange={yearlessDate => editFields({ yearlessDate })}
        />
      )}
      <UnknownYearSwitch form={form} />
      {!event.isYearKnown && storedEvent?.isYearKnown && (
        <Notice message={t('editor.noYear.yearRemoval', { year: getYear(storedEvent.date) })} />
      )}
    </>
  );
}

/** The day of the event, entered by Gregorian date, by day and month, or by Roj and Mah. */
export function DayFields({ form }: { form: EventForm }) {
  const { event, base, errors, enteredDate, sunriseAnswer, editFields } = form;
  const appReckoning = useSetting('reckoning');
  const isByRoj = isEnteredByRoj(event);
  const isDayComplete = enteredDate !== null && errors.date === undefined && sunriseAnswer !== null;
  const usesOtherReckoning = [appReckoning, base.reckoning, event.reckoning].some(
    reckoning => reckoning !== 'shenshai',
  );
  return (
    <>
      {isByRoj ? <RojEntryFields form={form} /> : <DateEntryFields form={form} />}
      {!isEnteredByDayAndMonth(event) && <EntryModeButton form={form} />}
      {event.isYearKnown && <SunriseField form={form} />}
      {(isByRoj || (event.isYearKnown && usesOtherReckoning)) && (
        <ReckoningField value={event.reckoning} onChange={reckoning => editFields({ reckoning })} />
      )}
      {isDayComplete && <DayPreview event={event} />}
    </>
  );
}
