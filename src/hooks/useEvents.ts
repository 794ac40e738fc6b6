import { listDayOccurrences, type DayOccurrences } from '../features/agenda/occurrences';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DateRange } from '../types/calendar';
import type { PersonalEvent } from '../types/event';
import { useFestivalSettings } from './useSettings';
import { useStoreWhileFocused } from './useStoreWhileFocused';

export function useEvents(): PersonalEvent[] {
  return useStoreWhileFocused(useRuntime().eventStore, state => state.events);
}

export function useDayOccurrences({ startDate, endDate }: DateRange): DayOccurrences[] {
  const events = useEvents();
  const settings = useFestivalSettings();
  return listDayOccurrences({ startDate, endDate }, events, settings);
}
