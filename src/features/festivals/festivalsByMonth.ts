import type { FestivalRule } from '../../types/festival';
import { formatDate } from '../calendar/dateFormat';
import { compareByDate } from '../calendar/isoDate';
import { groupItems } from '../collections';
import { getNextFestivalRange, type UpcomingOptions } from './festivalOccurrences';

export type FestivalListRow = FestivalRule | { kind: 'monthHeader'; title: string };

/** Orders `rules` by their next occurrence, with a header before each Gregorian month. */
export function listFestivalsByMonth(rules: FestivalRule[], options: UpcomingOptions): FestivalListRow[] {
  const datedRules = rules
    .map(rule => ({ rule, date: getNextFestivalRange(rule, options).startDate }))
    .sort(compareByDate);
  const months = groupItems(datedRules, ({ date }) => formatDate(date, 'monthAndYear'));
  return [...months].flatMap(([title, monthRules]): FestivalListRow[] => [
    { kind: 'monthHeader', title },
    ...monthRules.map(({ rule }) => rule),
  ]);
}
