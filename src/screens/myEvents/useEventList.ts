import { useDeferredValue, useState } from 'react';
import { groupItems } from '../../features/collections';
import { listDuplicateGroups } from '../../features/myEvents/duplicateGroups';
import { sortByName, sortByNextDate, type EventOrder } from '../../features/myEvents/eventOrder';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useOwnEvents } from '../../hooks/useEvents';
import { EVENT_TYPES, type EventContent } from '../../types/event';

const FILTERS = ['all', ...EVENT_TYPES, 'duplicates'] as const;
type EventFilter = (typeof FILTERS)[number];

export type EventList = ReturnType<typeof useEventList>;

/** The search is deferred, so that it does not delay the first frame of a long list. */
function useDuplicateGroups(events: EventContent[]): EventContent[][] {
  return listDuplicateGroups(useDeferredValue(events, []));
}

/** A separate hook, so that a change of filter or order does not compute its result again. */
function useGroupedEvents() {
  const events = sortByName(useOwnEvents());
  const duplicateGroups = useDuplicateGroups(events);
  return {
    eventsByFilter: new Map<EventFilter, EventContent[]>([
      ['all', events],
      ...groupItems(events, ({ type }) => type),
      ['duplicates', duplicateGroups.flat()],
    ]),
    /** Every event of a group but its most complete one. */
    duplicateIds: new Set(duplicateGroups.flatMap(group => group.slice(1).map(({ id }) => id))),
  };
}

export function useEventList() {
  const day = useDeviceDay();
  const { eventsByFilter, duplicateIds } = useGroupedEvents();
  const [order, setOrder] = useState<EventOrder>('name');
  const [filter, setFilter] = useState<EventFilter>('all');
  const filteredEvents = eventsByFilter.get(filter) ?? [];
  if (filter !== 'all' && filteredEvents.length === 0) {
    setFilter('all');
  }
  // Duplicates stay beside each other.
  const isByNextDate = order === 'nextDate' && filter !== 'duplicates';
  return {
    events: isByNextDate ? sortByNextDate(filteredEvents, day) : filteredEvents,
    filterCounts: FILTERS.map(value => ({ value, count: eventsByFilter.get(value)?.length ?? 0 })),
    duplicateIds,
    day,
    isByNextDate,
    order,
    filter,
    setOrder,
    setFilter,
  };
}
