import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import { formatEventTime, formatTimeZone } from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { formatParsiDay, getDayName, getReckoningName } from '../calendar/parsiNames';
import { getEventParsiDay } from '../events/eventDay';
import { isEnteredByDayAndMonth, isEnteredByRoj } from '../events/eventEdits';
import { formatFirstDate, getEventTypeName } from '../events/eventText';
import { listFamilyDates } from '../events/observanceEdits';
import { getObservanceName, getObservanceType } from '../events/observanceNames';
import { formatTimeAndPlace } from '../events/observanceText';
import { findObservance, hasSchedule } from '../events/remembranceSchedule';
import { describeRepeat } from '../events/repeatLabel';
import { formatLeadTime, getTiming } from '../reminders/leadTimes';
import { joinDetails } from '../text';

type TextOptions = { hourFormat: HourFormat; t: Translator };

/** In display order. */
const FIELD_IDS = [
  'title',
  'type',
  'date',
  'parsiDate',
  'time',
  'repeat',
  'monthlyRoj',
  'changedDates',
  'ceremonies',
  'reminders',
  'notes',
] as const;

type FieldId = (typeof FIELD_IDS)[number];
type VersionField = { id: FieldId; text: string; isDifferent: boolean };

/** Such a field is listed even when both versions agree. */
function isIdentifyingField(id: FieldId, event: EventContent): boolean {
  return id === 'title' || id === (isEnteredByRoj(event) ? 'parsiDate' : 'date');
}

/** Adds the date to a name that several ceremonies have, such as Sarosh or Baj. */
function formatCeremonyLabel(event: EventContent, id: string, t: Translator): string {
  const observance = getObservanceType(id) !== id && hasSchedule(event) && findObservance(event, id);
  return joinDetails(getObservanceName(id, t), observance && formatDate(observance.date, 'long', t));
}

function formatCeremonies(event: EventContent, { hourFormat, t }: TextOptions): string {
  return Object.keys(event.ceremonyDetails)
    .map(id => ({
      label: formatCeremonyLabel(event, id, t),
      value: formatTimeAndPlace(event, id, hourFormat, t),
    }))
    .filter(({ value }) => value !== '')
    .map(values => t('common.labelAndValue', values))
    .sort()
    .join('\n');
}

/** Each field that `hasSameContent` compares must affect one of these texts. A test checks all CONTENT_FIELDS. */
function formatFields(event: EventContent, { hourFormat, t }: TextOptions): Record<FieldId, string> {
  const { monthlyRojIndex: rojIndex, timeZone } = event;
  return {
    title: event.title,
    type: getEventTypeName(event, t),
    date: isEnteredByRoj(event) ? '' : formatFirstDate(event, t),
    parsiDate: isEnteredByDayAndMonth(event)
      ? ''
      : joinDetails(formatParsiDay(getEventParsiDay(event), t), getReckoningName(event.reckoning, t)),
    time: formatEventTime(event, hourFormat, t) ?? (timeZone === null ? '' : formatTimeZone(timeZone, t)),
    repeat: describeRepeat(event.repeat, event.type, t).label,
    monthlyRoj: rojIndex === null ? '' : getDayName({ kind: 'roj', rojIndex }, t),
    changedDates: listFamilyDates(event)
      .sort()
      .map(([id, date]) =>
        t('common.labelAndValue', { label: getObservanceName(id, t), value: formatDate(date, 'long', t) }),
      )
      .join('\n'),
    ceremonies: formatCeremonies(event, { hourFormat, t }),
    reminders: [...event.reminders]
      .sort((first, second) => second - first)
      .map(minutesBefore => formatLeadTime(minutesBefore, getTiming(event), t))
      .join('\n'),
    notes: event.notes,
  };
}

/** Lists what the user needs to tell `event` from `otherVersion`, or all its details when there is no other. */
export function listVersionFields(
  event: EventContent,
  otherVersion: EventContent | undefined,
  options: TextOptions,
): VersionField[] {
  const texts = formatFields(event, options);
  const otherTexts = otherVersion && formatFields(otherVersion, options);
  return FIELD_IDS.flatMap(id => {
    const text = texts[id];
    const isDifferent = otherTexts !== undefined && otherTexts[id] !== text;
    const isListed = otherTexts ? isDifferent || isIdentifyingField(id, event) : text !== '';
    return isListed ? { id, text: text || options.t('events.emptyField'), isDifferent } : [];
  });
}
