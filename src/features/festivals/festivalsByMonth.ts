import type { IsoDate } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { buildIsoDate, compareByDate, getMonth, getYear } from '../calendar/isoDate';
import { groupItems } from '../collections';
import { getNextFestivalRange, type UpcomingOptions } from './festivalOccurrences';

/** The `date` of a header is the first day of its month. */
export type FestivalListRow = FestivalRule | { kind: 'monthHeader'; date: IsoDate };

/** Orders `rules` by their next occurrence, with a header before each Gregorian month. */
export function listFestivalsByMonth(rules: FestivalRule[], options: UpcomingOptions): FestivalListRow[] {
  const datedRules = rules
    .map(rule => ({ rule, date: getNextFestivalRange(rule, options).startDate }))
    .sort(compareByDate);
  const months = groupItems(datedRules, ({ date }) => buildIsoDate(getYear(date), getMonth(date), 1));
  return [...months].flatMap(([date, monthRules]): FestivalListRow[] => [
    { kind: 'monthHeader', date },
    ...monthRules.map(({ rule }) => rule),
  ]);
}
