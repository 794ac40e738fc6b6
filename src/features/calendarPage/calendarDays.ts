import type { Translator } from '../../i18n/translator';
import type { DateRange, ParsiDate, Reckoning } from '../../types/calendar';
import type { City } from '../../types/city';
import type { EventContent } from '../../types/event';
import { listDayOccurrences, type DayOccurrences, type Occurrence } from '../agenda/occurrences';
import { listOccurrenceTitles } from '../agenda/occurrenceText';
import { formatDate } from '../calendar/dateFormat';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay, getDayNameRecord, getMahName } from '../calendar/parsiNames';
import { groupItems } from '../collections';
import { isParsiRepeat } from '../events/recurrence';
import type { FestivalSettings } from '../festivals/festivalRules';
import { formatList } from '../text';
import { findMoonDay, type MoonDay } from '../times/moon';

export type CalendarDay = DayOccurrences & { parsiDate: ParsiDate; moonDay: MoonDay | null };

/** Builds the view model of a month, a week or a day. */
export function listCalendarDays(
  range: DateRange,
  events: readonly EventContent[],
  settings: FestivalSettings & { city: City },
): CalendarDay[] {
  return listDayOccurrences(range, events, settings).map(day => ({
    ...day,
    parsiDate: convertToParsiDate(day.date, settings.reckoning),
    moonDay: findMoonDay(day.date, settings.city),
  }));
}

/** Lists the festivals and events of `days`. A multi-day festival appears once, on its first day among them. */
export function listPageOccurrences(days: CalendarDay[]): Occurrence[] {
  return days.flatMap((day, index) => [
    ...day.festivals.filter(({ dayNumber }) => dayNumber === 1 || index === 0),
    ...day.events,
  ]);
}

export function isAgiaryDay({ observances }: CalendarDay): boolean {
  return observances.some(({ rule }) => rule.id === 'fire-temple-days');
}

export function isAnRoja({ observances }: CalendarDay): boolean {
  return observances.some(({ rule }) => rule.id === 'an-roja');
}

/** Returns whether `parsiDate` is the first day of a Mah or of the Gathas. */
export function isMahStart(parsiDate: ParsiDate): boolean {
  return (parsiDate.kind === 'roj' ? parsiDate.rojIndex : parsiDate.gathaIndex) === 1;
}

/** Returns the name of the Roj or Gatha, broken between syllables if it is too long for a cell. */
export function formatCellName(parsiDate: ParsiDate, t: Translator): string {
  const name = getDayNameRecord(parsiDate);
  return name.hyphenated?.[t.nameScript] ?? name[t.nameScript];
}

/** Lists the distinct reckonings by which `events` repeat. */
export function listEventReckonings(events: readonly EventContent[]): Reckoning[] {
  return [...new Set(events.filter(({ repeat }) => isParsiRepeat(repeat)).map(({ reckoning }) => reckoning))];
}

/** Returns "Amardad – Shehrevar 1396", or "Aspandarmad – Gathas 1393 · Farvardin 1394" across a new year. */
export function formatMahSpan(days: Pick<CalendarDay, 'parsiDate'>[], t: Translator): string {
  const daysByYear = groupItems(days, day => day.parsiDate.year);
  const yearTexts = [...daysByYear].map(([year, yearDays]) => {
    const names = yearDays.map(({ parsiDate }) =>
      parsiDate.kind === 'roj' ? getMahName(parsiDate.mahIndex, t) : t('dates.parsi.gathas'),
    );
    // The no-break space keeps the year on the line of its Mah.
    return `${[...new Set(names)].join(' – ')}\u00a0${year}`;
  });
  return yearTexts.join(' · ');
}

/** Returns everything that a day's cell shows, in words, for a screen reader. */
export function formatDaySummary(day: CalendarDay, t: Translator): string {
  const items = [
    formatDate(day.date, 'full', t),
    formatParsiDay(day.parsiDate, t),
    ...listOccurrenceTitles(day.festivals, t),
    isAgiaryDay(day) && t('calendar.agiaryDay'),
    isAnRoja(day) && t('festivals.byId.an-roja.name'),
    day.moonDay && t(`times.moonDays.${day.moonDay}`),
    day.events.length > 0 && t('common.eventCount', { count: day.events.length }),
  ];
  return formatList(items, t);
}
