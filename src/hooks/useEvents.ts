import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { listDayOccurrences, type DayOccurrences } from '../features/agenda/occurrences';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DateRange } from '../types/calendar';
import type { PersonalEvent } from '../types/event';
import { useAppNavigation } from './useAppNavigation';
import { useFestivalSettings } from './useSettings';

/** A covered screen is not rendered for a change of events until it is focused again. */
export function useEvents(): PersonalEvent[] {
  const { eventStore } = useRuntime();
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = eventStore.subscribe(() => navigation.isFocused() && onChange());
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [eventStore, navigation],
  );
  return useSyncExternalStore(subscribe, () => eventStore.getState().events);
}

export function useDayOccurrences({ startDate, endDate }: DateRange): DayOccurrences[] {
  const events = useEvents();
  const settings = useFestivalSettings();
  return useMemo(
    () => listDayOccurrences({ startDate, endDate }, events, settings),
    [startDate, endDate, events, settings],
  );
}
