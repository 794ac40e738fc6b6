import type { DateRange, IsoDate, NamedDay, Reckoning } from '../../types/calendar';
import type { FestivalOccurrence, FestivalRule } from '../../types/festival';
import { listMonthlyRojDates, listYearlyGregorianDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, buildDateRange, isInRange } from '../calendar/isoDate';
import { convertToParsiDate, ROJ_COUNT } from '../calendar/parsiDate';
import { getItemAt } from '../collections';

const MAX_DAYS_PER_YEAR = 366;
/** A Mah and the six Gatha days of a Fasli leap year. */
const MAX_DAYS_BETWEEN_ROJ = 36;
/** 2100 is not a leap year. */
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;
const LEAP_GATHA_INDEX = 6;

/** Lists, in order, the dates in `range` on which `rule` begins. */
export function listFestivalStartDates(
  rule: FestivalRule,
  range: DateRange,
  userReckoning: Reckoning,
): IsoDate[] {
  const reckoning = rule.reckoning ?? userReckoning;
  switch (rule.kind) {
    case 'parsiDate':
    case 'rojEqualsMah':
      return listYearlyParsiDates(rule.day, reckoning, range);
    case 'gregorianFixed':
      return listYearlyGregorianDates(rule.gregorianMonth, rule.gregorianDay, range);
    case 'everyMonthRoj':
      return rule.rojIndexes.flatMap(rojIndex => listMonthlyRojDates(rojIndex, reckoning, range)).sort();
  }
}

/** Lists each day of `rule` in `range`, including the rest of a festival that began before it. */
export function listFestivalOccurrences(
  rule: FestivalRule,
  range: DateRange,
  userReckoning: Reckoning,
): FestivalOccurrence[] {
  const startRange = { startDate: addDays(range.startDate, 1 - rule.durationDays), endDate: range.endDate };
  const occurrences: FestivalOccurrence[] = [];
  for (const startDate of listFestivalStartDates(rule, startRange, userReckoning)) {
    for (let dayNumber = 1; dayNumber <= rule.durationDays; dayNumber++) {
      occurrences.push({ kind: 'festival', date: addDays(startDate, dayNumber - 1), rule, dayNumber });
    }
  }
  return occurrences.filter(({ date }) => isInRange(date, range));
}

/** The first date that counts as upcoming, and the user's reckoning. */
export type UpcomingOptions = { startDate: IsoDate; reckoning: Reckoning };

/** Lists the next `count` times that `rule` is kept. A festival that is under way is the first. */
export function listNextFestivalRanges(
  rule: FestivalRule,
  count: number,
  { startDate, reckoning }: UpcomingOptions,
): DateRange[] {
  const maxIntervalDays = rule.kind === 'everyMonthRoj' ? MAX_DAYS_BETWEEN_ROJ : MAX_DAYS_PER_YEAR;
  const searchRange = buildDateRange(addDays(startDate, 1 - rule.durationDays), count * maxIntervalDays);
  return listFestivalStartDates(rule, searchRange, reckoning)
    .slice(0, count)
    .map(date => buildDateRange(date, rule.durationDays));
}

export function getNextFestivalRange(rule: FestivalRule, options: UpcomingOptions): DateRange {
  return getItemAt(listNextFestivalRanges(rule, 1, options), 0);
}

/** Lists the next `count` dates of a Roj or Gatha day. The sixth Gatha day is Fasli in any `reckoning`. */
export function listNextNamedDayDates(
  day: NamedDay,
  count: number,
  { startDate, reckoning }: UpcomingOptions,
): IsoDate[] {
  if (day.kind === 'roj') {
    const range = buildDateRange(startDate, count * MAX_DAYS_BETWEEN_ROJ);
    return listMonthlyRojDates(day.rojIndex, reckoning, range).slice(0, count);
  }
  const gathaReckoning = day.gathaIndex === LEAP_GATHA_INDEX ? 'fasli' : reckoning;
  const range = buildDateRange(startDate, count * MAX_YEARS_BETWEEN_LEAP_DAYS * MAX_DAYS_PER_YEAR);
  return listYearlyParsiDates(day, gathaReckoning, range)
    .filter(date => {
      // The series substitutes the fifth Gatha day in a year that lacks the sixth.
      const parsiDate = convertToParsiDate(date, gathaReckoning);
      return parsiDate.kind === 'gatha' && parsiDate.gathaIndex === day.gathaIndex;
    })
    .slice(0, count);
}

/** Returns the dates of the Mah that is under way, or else of its next return. */
export function getNextMahRange(mahIndex: number, { startDate, reckoning }: UpcomingOptions): DateRange {
  const searchRange = buildDateRange(addDays(startDate, 1 - ROJ_COUNT), MAX_DAYS_PER_YEAR);
  const firstDates = listYearlyParsiDates({ kind: 'roj', rojIndex: 1, mahIndex }, reckoning, searchRange);
  return buildDateRange(getItemAt(firstDates, 0), ROJ_COUNT);
}
