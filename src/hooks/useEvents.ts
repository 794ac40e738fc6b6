import { listDeviceDayOccurrences, type DayOccurrences } from '../features/agenda/occurrences';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DateRange } from '../types/calendar';
import type { CalendarEvent, PersonalEvent } from '../types/event';
import { useDeviceTimeZone } from './useClock';
import { useFestivalSettings } from './useSettings';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Returns the user's own and followed events, for everything that shows a calendar. Never save one of them. */
export function useEvents(): CalendarEvent[] {
  return useStoreWhileFocused(useRuntime().calendarStore, state => state.events);
}

/** Returns the events that the user can edit, export or back up. */
export function useOwnEvents(): PersonalEvent[] {
  return useStoreWhileFocused(useRuntime().eventStore, state => state.events);
}

export function useDeviceDayOccurrences({ startDate, endDate }: DateRange): DayOccurrences[] {
  const events = useEvents();
  const settings = useFestivalSettings();
  const deviceTimeZone = useDeviceTimeZone();
  return listDeviceDayOccurrences({ startDate, endDate }, events, { ...settings, deviceTimeZone });
}
