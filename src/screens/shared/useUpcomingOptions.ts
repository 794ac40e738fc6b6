import type { UpcomingOptions } from '../../features/festivals/festivalOccurrences';
import { useRojDate } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';

/** Starts from the running Parsi day, so that a festival stays current until the next sunrise. */
export function useUpcomingOptions(): UpcomingOptions {
  return { startDate: useRojDate(), reckoning: useSetting('reckoning') };
}
