import { useState } from 'react';
import {
  AGENDA_PAGE_DAYS,
  buildAgendaRows,
  findPageStart,
  removePastEvents,
  type AgendaFilter,
} from '../../features/agenda/agendaRows';
import { addDays, buildDateRange, countDaysBetween } from '../../features/calendar/isoDate';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useDeviceDayOccurrences, useEvents } from '../../hooks/useEvents';

/** Returns the rows from the running Roj to `endDate`. `loadNextPage` is undefined when no later page exists. */
export function useAgenda() {
  const deviceDay = useDeviceDay();
  const { today, rojDate, timeZone: deviceTimeZone } = deviceDay;
  const events = useEvents();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const [requestedDayCount, setRequestedDayCount] = useState(AGENDA_PAGE_DAYS);
  // The range grows to the first page that has rows, so the list is empty only when nothing is ahead.
  const emptyDayCount = countDaysBetween(
    today,
    findPageStart(today, filter, events, deviceTimeZone) ?? today,
  );
  const dayCount = emptyDayCount < requestedDayCount ? requestedDayCount : emptyDayCount + AGENDA_PAGE_DAYS;
  const { endDate } = buildDateRange(today, dayCount);
  const days = useDeviceDayOccurrences({ startDate: rojDate, endDate });
  const rows = buildAgendaRows(removePastEvents(days, deviceDay), filter);
  const nextPageStart = findPageStart(addDays(endDate, 1), filter, events, deviceTimeZone);
  return {
    rows,
    endDate,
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
