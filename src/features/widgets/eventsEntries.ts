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
};

const ROW_COUNT = 3;
/** With many events, these days after the range fill its last entries and save a second pass. */
const LOOKAHEAD_DAYS = 7;
const MAX_DAYS_WITHOUT_YEAR = 330;
const NEAR_DATE_TEXTS = ['Today', 'Tomorrow'];

/** Lists, in order, enough occurrences to fill the rows of each date of `range`. */
function listCandidateOccurrences(range: DateRange, options: EventsOptions): EventOccurrence[] {
  const endDate = addDays(range.endDate, LOOKAHEAD_DAYS);
  const occurrences = listDayOccurrences({ ...range, endDate }, options.events, options).flatMap(day =>
    day.events.slice(0, ROW_COUNT),
  );
  const missingCount = ROW_COUNT - occurrences.filter(({ date }) => date >= range.endDate).length;
  return missingCount > 0
    ? [...occurrences, ...listUpcomingEvents(options.events, addDays(endDate, 1), missingCount)]
    : occurrences;
}

function formatRowDate(date: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, date);
  return NEAR_DATE_TEXTS[dayCount] ?? formatDate(date, dayCount > MAX_DAYS_WITHOUT_YEAR ? 'medium' : 'short');
}

function buildRow(occurrence: EventOccurrence, today: IsoDate, hourFormat: HourFormat): EventRow {
  return {
    title: occurrence.event.title,
    dateText: formatRowDate(occurrence.date, today),
    detailText: formatOccurrenceDetails(occurrence, hourFormat),
    link: buildLink({ screen: 'event', id: occurrence.event.id }),
  };
}

/** Lists one entry for each date of `range`, with the next three personal events as of that date. */
export function listEventsEntries(range: DateRange, options: EventsOptions): EventsEntry[] {
  const occurrences = listCandidateOccurrences(range, options);
  return listTimelineDays(range, options.city.timeZone).map(({ date, startMs, endMs }) => ({
    startMs,
    endMs,
    rows: occurrences
      .filter(occurrence => occurrence.date >= date)
      .slice(0, ROW_COUNT)
      .map(occurrence => buildRow(occurrence, date, options.hourFormat)),
  }));
}
