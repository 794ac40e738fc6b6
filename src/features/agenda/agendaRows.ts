import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { addDays, SELECTABLE_RANGE } from '../calendar/isoDate';
import { listUpcomingEvents, type DayOccurrences, type Occurrence } from './occurrences';

export type AgendaFilter = 'all' | 'festivals' | 'mine';

export type AgendaRow = { kind: 'dateHeader'; date: IsoDate } | Occurrence;

export const AGENDA_PAGE_DAYS = 90;

/** Flattens `days` for a virtualized list. A day with nothing that passes `filter` has no header. */
export function buildAgendaRows(days: DayOccurrences[], filter: AgendaFilter): AgendaRow[] {
  return days.flatMap(({ date, festivals, events }): AgendaRow[] => {
    const occurrences = [...(filter === 'mine' ? [] : festivals), ...(filter === 'festivals' ? [] : events)];
    return occurrences.length > 0 ? [{ kind: 'dateHeader', date }, ...occurrences] : [];
  });
}

/**
 * Returns the date on which the page after `endDate` starts, or null when there is none.
 * A page of personal events starts on the next event, so that it is never empty.
 */
export function findNextPageStart(
  endDate: IsoDate,
  filter: AgendaFilter,
  events: readonly EventContent[],
): IsoDate | null {
  const nextDate = addDays(endDate, 1);
  const startDate = filter === 'mine' ? listUpcomingEvents(events, nextDate, 1)[0]?.date : nextDate;
  return startDate !== undefined && startDate <= SELECTABLE_RANGE.endDate ? startDate : null;
}
