import type { IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import type { EventContent, EventType } from '../../types/event';
import { listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, convertToEpochDay, getYear, isIsoDate } from '../calendar/isoDate';
import { convertToParsiDate, getEpochDayInYear, getParsiYear } from '../calendar/parsiDate';
import { getItemAt } from '../collections';
import { isDeepEqual } from '../objects';

type EventStart = Pick<EventContent, 'date' | 'isBeforeSunrise' | 'reckoning'>;
type ParsiIndexes = Pick<EventContent, 'rojIndex' | 'mahIndex' | 'gathaIndex'>;

/** Returns whether the date of an event of `type` is a date of birth or of passing. */
export function isBirthOrDeath(type: EventType): boolean {
  return type === 'birthday' || type === 'remembrance';
}

/** Returns the date on whose sunrise the event's Parsi day began. */
export function getSunriseDate({ date, isBeforeSunrise }: Omit<EventStart, 'reckoning'>): IsoDate {
  return isBeforeSunrise ? addDays(date, -1) : date;
}

export function convertToParsiIndexes(day: ParsiDay): ParsiIndexes {
  return day.kind === 'roj'
    ? { rojIndex: day.rojIndex, mahIndex: day.mahIndex, gathaIndex: null }
    : { rojIndex: null, mahIndex: null, gathaIndex: day.gathaIndex };
}

/** Ignores the year of a ParsiDate. */
export function isSameParsiDay(first: ParsiDay, second: ParsiDay): boolean {
  return isDeepEqual(convertToParsiIndexes(first), convertToParsiIndexes(second));
}

/** Computes the Roj and Mah, or the Gatha, to store for an event. */
export function computeParsiIndexes(start: EventStart): ParsiIndexes {
  return convertToParsiIndexes(convertToParsiDate(getSunriseDate(start), start.reckoning));
}

/** Returns the date fields of an event of which only `day` is known: it starts on the latest such day. */
export function buildYearlessStart(
  day: ParsiDay,
  reckoning: Reckoning,
  today: IsoDate,
): EventStart & ParsiIndexes & { isYearKnown: false } {
  const dates = listYearlyParsiDates(day, reckoning, { startDate: addDays(today, -366), endDate: today });
  return {
    ...convertToParsiIndexes(clampParsiDay(day, reckoning)),
    date: getItemAt(dates, dates.length - 1),
    reckoning,
    isBeforeSunrise: false,
    isYearKnown: false,
  };
}

/** Returns the latest date up to `today` that has the day and month of `date`. */
export function findLatestAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  for (let year = getYear(today); ; year--) {
    const anniversary = `${year}${date.slice(4)}`;
    if (anniversary <= today && isIsoDate(anniversary)) {
      return anniversary;
    }
  }
}

/** Returns the fields of an event of which only the day and month of `date` are known. It has no Roj. */
export function buildDayAndMonthFields(date: IsoDate, today: IsoDate) {
  return {
    date: findLatestAnniversary(date, today),
    isYearKnown: false,
    isBeforeSunrise: false,
    rojIndex: null,
    mahIndex: null,
    gathaIndex: null,
    repeat: 'yearlyGregorian',
  } satisfies Partial<EventContent>;
}

/** Only Fasli has a sixth Gatha day. */
export function getMaxGathaIndex(reckoning: Reckoning): number {
  return reckoning === 'fasli' ? 6 : 5;
}

/** Replaces a Gatha day that `reckoning` lacks with its last one. */
export function clampParsiDay(day: ParsiDay, reckoning: Reckoning): ParsiDay {
  return day.kind === 'gatha'
    ? { kind: 'gatha', gathaIndex: Math.min(day.gathaIndex, getMaxGathaIndex(reckoning)) }
    : day;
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

/** Returns the Yazdegardi year in which the event's Parsi day is nearest to `date`. */
export function getEventParsiYear(event: EventStart & ParsiIndexes): number {
  const year = getParsiYear(event.date, event.reckoning);
  const epochDayInYear = getEpochDayInYear(getEventParsiDay(event), year, event.reckoning);
  return year + Math.round((convertToEpochDay(event.date) - epochDayInYear) / 365);
}

/** Returns the Roj that is kept each Mah, or null for a Gatha day with no chosen Roj. */
export function getMonthlyRojIndex(event: EventContent): number | null {
  return event.rojIndex ?? event.monthlyRojIndex;
}
