// The plain-text messages that a remembrance shares with the family or a priest.
import type { MessageKey } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import type { HourFormat } from '../calendar/clockTime';
import { buildDateRange } from '../calendar/isoDate';
import { formatParsiDay, formatWithReckoning } from '../calendar/parsiNames';
import type { DeviceDay } from './deviceDay';
import { getEventParsiDay } from './eventDay';
import { formatFirstDate } from './eventText';
import { getObservanceName, getObservanceType, isFirstDaysId } from './observanceNames';
import {
  formatObservanceDate,
  formatObservanceGah,
  formatObservanceRoj,
  formatTimeAndPlace,
} from './observanceText';
import { listFirstYearCeremonies, listObservances, type Observance } from './remembrance';
import {
  filterSections,
  isPast,
  listFirstDays,
  listRepeatSections,
  type ScheduleSection,
} from './remembranceSchedule';

type TextOptions = { hourFormat: HourFormat; t: Translator };
type Paragraph = (string | null | false)[];

const DAYS_PER_YEAR = 365;

function joinParagraphs(paragraphs: Paragraph[]): string {
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

function buildHeading(event: EventContent, titleKey: MessageKey, t: Translator): Paragraph {
  return [
    t(titleKey, { name: event.title }),
    event.isYearKnown && t('remembrance.sharedText.dayOfPassing', { date: formatFirstDate(event, t) }),
    formatWithReckoning(formatParsiDay(getEventParsiDay(event), t), event.reckoning, t),
  ];
}

/** Returns the notice of the first four days. A ceremony's own time replaces its Gah. */
export function formatFirstDaysNotice(event: EventContent, { hourFormat, t }: TextOptions): string {
  const ceremonyParagraphs = listFirstDays(event).map(observance => [
    t('common.labelAndValue', {
      label: getObservanceName(observance.id, t),
      value: formatObservanceDate(observance, 'short', t),
    }),
    event.ceremonyDetails[observance.id]?.time === undefined && formatObservanceGah(observance, t),
    formatTimeAndPlace(event, observance.id, hourFormat, t),
  ]);
  return joinParagraphs([
    buildHeading(event, 'remembrance.sharedText.noticeTitle', t),
    ...ceremonyParagraphs,
  ]);
}

function formatSections(
  event: EventContent,
  sections: ScheduleSection[],
  { hourFormat, t }: TextOptions,
): string {
  // The heading of the monthly Roj or the Baj already names each observance under it.
  const listLines = (observance: Observance, sectionId: ScheduleSection['id']) => [
    t(sectionId === 'firstYear' ? 'remembrance.sharedText.observance' : 'remembrance.sharedText.repeat', {
      observance: getObservanceName(observance.id, t),
      date: formatObservanceDate(observance, 'medium', t),
      day: formatObservanceRoj(observance, event, t) ?? '',
    }),
    formatTimeAndPlace(event, observance.id, hourFormat, t),
  ];
  return joinParagraphs([
    buildHeading(event, 'remembrance.sharedText.title', t),
    ...sections.map(({ id, observances }) => [
      t(`remembrance.sections.${id}`),
      ...observances.flatMap(observance => listLines(observance, id)),
    ]),
    [t('remembrance.priestAdvice')],
  ]);
}

/** Returns the dates from Dasmu to Varsi. */
export function formatFirstYearDates(event: EventContent, options: TextOptions): string {
  const monthlyObservances = listObservances(event, buildDateRange(event.date, DAYS_PER_YEAR)).filter(
    ({ id }) => getObservanceType(id) === 'monthlyRoj',
  );
  const sections: ScheduleSection[] = [
    { id: 'firstYear', observances: listFirstYearCeremonies(event) },
    { id: 'monthlyRoj', observances: monthlyObservances },
  ];
  return formatSections(
    event,
    filterSections(sections, ({ id }) => !isFirstDaysId(id)),
    options,
  );
}

/** Returns the coming monthly Roj and Baj, for a remembrance whose first year is over or not known. */
export function formatComingDates(event: EventContent, day: DeviceDay, options: TextOptions): string {
  const sections = filterSections(
    listRepeatSections(event, day),
    observance => !isPast(event, observance, day),
  );
  return formatSections(event, sections, options);
}
