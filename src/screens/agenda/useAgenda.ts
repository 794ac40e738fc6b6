import { useState } from 'react';
import {
  AGENDA_PAGE_DAYS,
  buildAgendaRows,
  findPageStart,
  type AgendaFilter,
} from '../../features/agenda/agendaRows';
import { addDays, buildDateRange, countDaysBetween } from '../../features/calendar/isoDate';
import { useDeviceTimeZone, useDeviceToday } from '../../hooks/useClock';
import { useDeviceDayOccurrences, useEvents } from '../../hooks/useEvents';

/** Returns the rows from today to `endDate`. `loadNextPage` is undefined when no later page exists. */
export function useAgenda() {
  const today = useDeviceToday();
  const deviceTimeZone = useDeviceTimeZone();
  const events = useEvents();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const [requestedDayCount, setRequestedDayCount] = useState(AGENDA_PAGE_DAYS);
  // The range grows to the first page that has rows, so the list is empty only when nothing is ahead.
  const emptyDayCount = countDaysBetween(
    today,
    findPageStart(today, filter, events, deviceTimeZone) ?? today,
  );
  const dayCount = emptyDayCount < requestedDayCount ? requestedDayCount : emptyDayCount + AGENDA_PAGE_DAYS;
  const range = buildDateRange(today, dayCount);
  const days = useDeviceDayOccurrences(range);
  const rows = buildAgendaRows(days, filter);
  const nextPageStart = findPageStart(addDays(range.endDate, 1), filter, events, deviceTimeZone);
  return {
    rows,
    endDate: range.endDate,
    filter,
    selectFilter(nextFilter: AgendaFilter) {
      setFilter(nextFilter);
      setRequestedDayCount(AGENDA_PAGE_DAYS);
    },
    loadNextPage:
      nextPageStart === null
        ? undefined
        : () => setRequestedDayCount(countDaysBetween(today, nextPageStart) + AGENDA_PAGE_DAYS),
  };
}
