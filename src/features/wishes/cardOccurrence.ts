// Chooses the date on a card, so that belated wishes are not dated next year.
import type { IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import type { FestivalOccurrence, FestivalRule } from '../../types/festival';
import { addDays, countDaysBetween } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { listUpcomingOccurrences, type DeviceDay } from '../events/deviceDay';
import { listEventOccurrences } from '../events/recurrence';
import {
  getNextFestivalRange,
  listFestivalOccurrences,
  type UpcomingOptions,
} from '../festivals/festivalOccurrences';

const MAX_BELATED_DAYS = 14;

function sortByDistance<Item extends { date: IsoDate }>(items: Item[], originDate: IsoDate): Item[] {
  const countDaysAway = ({ date }: Item) => Math.abs(countDaysBetween(originDate, date));
  return items.sort((first, second) => countDaysAway(first) - countDaysAway(second));
}

/** Returns the nearest occurrence of `event` that is upcoming or at most `MAX_BELATED_DAYS` past. */
export function findEventCardOccurrence(event: EventContent, day: DeviceDay): EventOccurrence | undefined {
  const recentRange = { startDate: addDays(day.today, -MAX_BELATED_DAYS), endDate: addDays(day.today, -1) };
  const occurrences = [
    ...listUpcomingOccurrences(event, day, 1),
    ...listEventOccurrences(event, recentRange),
  ];
  return sortByDistance(occurrences, day.today)[0];
}

/** Returns the nearest day of `rule` that is upcoming or at most `MAX_BELATED_DAYS` past. */
export function getFestivalCardOccurrence(rule: FestivalRule, options: UpcomingOptions): FestivalOccurrence {
  const { startDate, reckoning } = options;
  const range = { ...getNextFestivalRange(rule, options), startDate: addDays(startDate, -MAX_BELATED_DAYS) };
  return getItemAt(sortByDistance(listFestivalOccurrences(rule, range, reckoning), startDate), 0);
}
