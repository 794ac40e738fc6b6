import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import type { EventContent, EventOccurrence } from '../../types/event';
import { listDayOccurrences, listUpcomingEvents } from '../agenda/occurrences';
import { formatOccurrenceDetails } from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { addDays, countDaysBetween } from '../calendar/isoDate';
import type { FestivalSettings } from '../festivals/festivalRules';
import { buildLink } from '../links/appLinks';
import { listTimelineDays } from './timelineDays';
import type { EventRow, EventsEntry } from './widgetSnapshot';

export type EventsOptions = FestivalSettings & {
  events: readonly EventContent[];
  city: City;
  hourFormat: HourFormat;
  t: Translator;
};

const ROW_COUNT = 3;
/** With many events, these days after the range fill its last entries and save a second pass. */
const LOOKAHEAD_DAYS = 7;
/** A later date could be mistaken for one of this year. */
const MAX_DAYS_WITHOUT_YEAR = 330;

/** Lists, in order, enough occurrences to fill the rows of each date of `range`. */
function listCandidateOccurrences(range: DateRange, options: EventsOptions): EventOccurrence[] {
  const endDate = addDays(range.endDate, LOOKAHEAD_DAYS);
  const occurrences = listDayOccurrences({ ...range, endDate }, options.events, options).flatMap(day =>
    day.events.slice(0, ROW_COUNT),
  );
  const isLastEntryFull = occurrences.filter(({ date }) => date >= range.endDate).length >= ROW_COUNT;
  // Twice the row count is requested, because `selectOccurrences` can omit repeats.
  return isLastEntryFull
    ? occurrences
    : [...occurrences, ...listUpcomingEvents(options.events, addDays(endDate, 1), 2 * ROW_COUNT)];
}

/** Returns what `listUpcomingEvents` would for all events, without expanding them for each date. */
function selectOccurrences(candidates: EventOccurrence[], today: IsoDate): EventOccurrence[] {
  const occurrences = candidates.filter(({ date }) => date >= today);
  const lastOccurrence = occurrences[ROW_COUNT - 1];
  if (lastOccurrence && countDaysBetween(today, lastOccurrence.date) <= MAX_DAYS_WITHOUT_YEAR) {
    return occurrences.slice(0, ROW_COUNT);
  }
  // Only a few events remain, and `listUpcomingEvents` decides which of their distant repeats to list.
  return listUpcomingEvents([...new Set(occurrences.map(({ event }) => event))], today, ROW_COUNT);
}

function formatRowDate(date: IsoDate, today: IsoDate, t: Translator): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount > 1) {
    return formatDate(date, dayCount > MAX_DAYS_WITHOUT_YEAR ? 'compact' : 'short', t);
  }
  return t(dayCount === 0 ? 'dates.today' : 'dates.tomorrow');
}

function buildRow(occurrence: EventOccurrence, today: IsoDate, { hourFormat, t }: EventsOptions): EventRow {
  return {
    title: occurrence.event.title,
    dateText: formatRowDate(occurrence.date, today, t),
    detailText: formatOccurrenceDetails(occurrence, hourFormat, t),
    link: buildLink({ screen: 'event', id: occurrence.event.id }),
  };
}

/** Lists one entry for each date of `range`, with the next three personal events as of that date. */
export function listEventsEntries(range: DateRange, options: EventsOptions): EventsEntry[] {
  const candidates = listCandidateOccurrences(range, options);
  return listTimelineDays(range, options.city.timeZone).map(({ date, startMs, endMs }) => ({
    startMs,
    endMs,
    rows: selectOccurrences(candidates, date).map(occurrence => buildRow(occurrence, date, options)),
  }));
}
