import { listDayOccurrences, type DayOccurrences } from '../../features/agenda/occurrences';
import { buildDateRange } from '../../features/calendar/isoDate';
import { getItemAt } from '../../features/collections';
import { useFestivalSettings } from '../../hooks/useSettings';
import type { IsoDate } from '../../types/calendar';

/** Returns the festivals and observances of `date`, with no personal events. */
export function useDayFestivals(date: IsoDate): DayOccurrences {
  const settings = useFestivalSettings();
  return getItemAt(listDayOccurrences(buildDateRange(date, 1), [], settings), 0);
}
