import type { IsoDate, ParsiDay } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { addDays } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';

type EventStart = Pick<EventContent, 'date' | 'isBeforeSunrise' | 'reckoning'>;
type ParsiIndexes = Pick<EventContent, 'rojIndex' | 'mahIndex' | 'gathaIndex'>;

/** Returns the date on whose sunrise the event's Parsi day began. */
export function getSunriseDate({ date, isBeforeSunrise }: Omit<EventStart, 'reckoning'>): IsoDate {
  return isBeforeSunrise ? addDays(date, -1) : date;
}

/** Computes the Roj and Mah, or the Gatha, to store for an event. */
export function computeParsiIndexes(start: EventStart): ParsiIndexes {
  const day = convertToParsiDate(getSunriseDate(start), start.reckoning);
  return day.kind === 'roj'
    ? { rojIndex: day.rojIndex, mahIndex: day.mahIndex, gathaIndex: null }
    : { rojIndex: null, mahIndex: null, gathaIndex: day.gathaIndex };
}

/** Returns the stored Parsi day, or that of `date` for an event that stores none. */
export function getEventParsiDay(event: EventStart & ParsiIndexes): ParsiDay {
  const { rojIndex, mahIndex, gathaIndex } = event;
  if (rojIndex !== null && mahIndex !== null) {
    return { kind: 'roj', rojIndex, mahIndex };
  }
  return gathaIndex !== null
    ? { kind: 'gatha', gathaIndex }
    : convertToParsiDate(getSunriseDate(event), event.reckoning);
}

/** Returns the Roj that is kept each Mah, or null for a Gatha day with no chosen Roj. */
export function getMonthlyRojIndex(event: EventContent): number | null {
  return event.rojIndex ?? event.monthlyRojIndex;
}
