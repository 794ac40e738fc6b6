import { listDeviceDayOccurrences, type DayOccurrences } from '../features/agenda/occurrences';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DateRange } from '../types/calendar';
import type { PersonalEvent } from '../types/event';
import { useDeviceTimeZone } from './useClock';
import { useFestivalSettings } from './useSettings';
import { useStoreWhileFocused } from './useStoreWhileFocused';

export function useEvents(): PersonalEvent[] {
  return useStoreWhileFocused(useRuntime().eventStore, state => state.events);
}

export function useDeviceDayOccurrences({ startDate, endDate }: DateRange): DayOccurrences[] {
  const events = useEvents();
  const settings = useFestivalSettings();
  const deviceTimeZone = useDeviceTimeZone();
  return listDeviceDayOccurrences({ startDate, endDate }, events, { ...settings, deviceTimeZone });
}
