import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { SELECTABLE_RANGE } from '../calendar/isoDate';
import { buildDayAfterSunrise, getDeviceDate, isUpcoming, type DeviceDay } from '../events/deviceDay';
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

/** Removes from `days` the events that ended at midnight. Those of the running Roj last until sunrise. */
export function removePastEvents(days: DayOccurrences[], deviceDay: DeviceDay): DayOccurrences[] {
  return days.map(day =>
    day.date < deviceDay.today
      ? { ...day, events: day.events.filter(occurrence => isUpcoming(occurrence, deviceDay)) }
      : day,
  );
}

function findNextEventDate(
  date: IsoDate,
  events: readonly EventContent[],
  deviceTimeZone: string,
): IsoDate | undefined {
  const [occurrence] = listUpcomingEvents(events, buildDayAfterSunrise(date, deviceTimeZone), 1);
  return occurrence && getDeviceDate(occurrence, deviceTimeZone);
}

/**
 * Returns the start of the first page on or after `date`, or null when there is none.
 * A page of personal events starts on the next event, so that it is never empty.
 */
export function findPageStart(
  date: IsoDate,
  filter: AgendaFilter,
  events: readonly EventContent[],
  deviceTimeZone: string,
): IsoDate | null {
  const startDate = filter === 'mine' ? findNextEventDate(date, events, deviceTimeZone) : date;
  return startDate !== undefined && startDate <= SELECTABLE_RANGE.endDate ? startDate : null;
}
