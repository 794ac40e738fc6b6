import { useState } from 'react';
import {
  AGENDA_PAGE_DAYS,
  buildAgendaRows,
  findNextPageStart,
  type AgendaFilter,
} from '../../features/agenda/agendaRows';
import { buildDateRange, countDaysBetween } from '../../features/calendar/isoDate';
import { useToday } from '../../hooks/useClock';
import { useDayOccurrences, useEvents } from '../../hooks/useEvents';

/** Returns the rows from today to `endDate`. `loadNextPage` is undefined when no later page exists. */
export function useAgenda() {
  const today = useToday();
  const events = useEvents();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const [dayCount, setDayCount] = useState(AGENDA_PAGE_DAYS);
  const range = buildDateRange(today, dayCount);
  const days = useDayOccurrences(range);
  const rows = buildAgendaRows(days, filter);
  const nextPageStart = findNextPageStart(range.endDate, filter, events);
  return {
    rows,
    endDate: range.endDate,
    filter,
    selectFilter(nextFilter: AgendaFilter) {
      setFilter(nextFilter);
      setDayCount(AGENDA_PAGE_DAYS);
    },
    loadNextPage:
      nextPageStart === null
        ? undefined
        : () => setDayCount(countDaysBetween(today, nextPageStart) + AGENDA_PAGE_DAYS),
  };
}
