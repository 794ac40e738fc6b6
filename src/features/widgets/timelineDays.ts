import type { DateRange, IsoDate } from '../../types/calendar';
import type { Interval } from '../../types/times';
import { addDays, listDates } from '../calendar/isoDate';
import { convertToInstantMs } from '../calendar/timeZone';

/** A Gregorian date, from its midnight to the next. */
export type TimelineDay = Interval & { date: IsoDate };

export function listTimelineDays(range: DateRange, timeZone: string): TimelineDay[] {
  return listDates(range).map(date => ({
    date,
    startMs: convertToInstantMs(date, 0, timeZone),
    endMs: convertToInstantMs(addDays(date, 1), 0, timeZone),
  }));
}
