import type { DateRange, IsoDate } from '../../types/calendar';
import type {
  CalendarEvent,
  EventContent,
  EventOccurrence,
  EventRepeat,
  OccurrenceBasis,
} from '../../types/event';
import { listMonthlyRojDates, listYearlyGregorianDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { buildDateRange, compareByDate, getDayOfMonth, getMonth, isInRange } from '../calendar/isoDate';
import { getItemAt, groupItems } from '../collections';
import { getEventParsiDay, getMonthlyRojIndex } from './eventDay';
import { buildObservanceOccurrence, listObservances } from './remembrance';

export function isGregorianRepeat(repeat: EventRepeat): boolean {
  return repeat === 'yearlyGregorian' || repeat === 'yearlyGregorianAndParsi';
}

export function isParsiRepeat(repeat: EventRepeat): boolean {
  return repeat === 'yearlyParsi' || repeat === 'yearlyGregorianAndParsi' || repeat === 'monthlyRoj';
}

function buildRepeats(event: EventContent, basis: OccurrenceBasis, dates: IsoDate[]): EventOccurrence[] {
  return dates.filter(date => date > event.date).map(date => ({ kind: 'event', date, event, basis }));
}

function listParsiRepeats(event: EventContent, range: DateRange): EventOccurrence[] {
  if (event.type === 'remembrance') {
    return listObservances(event, range).map(observance => buildObservanceOccurrence(event, observance));
  }
  const rojIndex = getMonthlyRojIndex(event);
  return event.repeat === 'monthlyRoj' && rojIndex !== null
    ? buildRepeats(event, 'monthlyRoj', listMonthlyRojDates(rojIndex, event.reckoning, range))
    : buildRepeats(event, 'parsi', listYearlyParsiDates(getEventParsiDay(event), event.reckoning, range));
}

/** The day of passing is still listed when its Paidust or Sarosh has the same date. */
function replacesFirstOccurrence({ event, date, basis }: EventOccurrence): boolean {
  return date === event.date && !(basis === 'observance' && event.isYearKnown);
}

function listGregorianRepeats(event: EventContent, range: DateRange): EventOccurrence[] {
  return buildRepeats(
    event,
    'gregorian',
    listYearlyGregorianDates(getMonth(event.date), getDayOfMonth(event.date), range),
  );
}

/** Repeats that coincide are one occurrence. */
function listOwnOccurrences(event: EventContent, range: DateRange): EventOccurrence[] {
  const occurrences = isParsiRepeat(event.repeat) ? listParsiRepeats(event, range) : [];
  if (isGregorianRepeat(event.repeat)) {
    for (const repeat of listGregorianRepeats(event, range)) {
      const sameDayOccurrence = occurrences.find(({ date }) => date === repeat.date);
      if (!sameDayOccurrence) {
        occurrences.push(repeat);
      } else if (sameDayOccurrence.basis === 'parsi') {
        sameDayOccurrence.basis = 'gregorianAndParsi';
      }
    }
  }
  if (isInRange(event.date, range) && !occurrences.some(replacesFirstOccurrence)) {
    occurrences.unshift({ kind: 'event', date: event.date, event, basis: 'first' });
  }
  return occurrences.sort(compareByDate);
}

function hasCeremonyDetails(occurrence: EventOccurrence): boolean {
  return occurrence.basis === 'observance' && occurrence.observanceId in occurrence.event.ceremonyDetails;
}

/** Of equal occurrences, keeps the first that has a ceremony's time or place, or else the first. */
function mergeOccurrences(occurrences: EventOccurrence[]): EventOccurrence[] {
  const groups = groupItems(occurrences, occurrence =>
    occurrence.basis === 'observance' ? `${occurrence.date}:${occurrence.observanceId}` : occurrence.date,
  );
  return [...groups.values()]
    .map(group => group.find(hasCeremonyDetails) ?? getItemAt(group, 0))
    .sort(compareByDate);
}

/** Lists the occurrences of `event` and its duplicates in `range`, in date order. */
export function listEventOccurrences(event: CalendarEvent, range: DateRange): EventOccurrence[] {
  return event.duplicates
    ? mergeOccurrences([event, ...event.duplicates].flatMap(version => listOwnOccurrences(version, range)))
    : listOwnOccurrences(event, range);
}

/** Lists the distinct dates of `event` in `range`, in order. */
export function listOccurrenceDates(event: EventContent, range: DateRange): IsoDate[] {
  return [...new Set(listEventOccurrences(event, range).map(({ date }) => date))];
}

/** Lists the first `maxCount` occurrences of `event` on or after `startDate`. */
export function listNextOccurrences(
  event: EventContent,
  startDate: IsoDate,
  maxCount: number,
): EventOccurrence[] {
  const range = buildDateRange(startDate > event.date ? startDate : event.date, maxCount * 366);
  return listEventOccurrences(event, range).slice(0, maxCount);
}
