import { useState } from 'react';
import { hasPeriodExpired } from '../../features/prayers/bookmarks';
import { useClockValue } from '../../hooks/useClock';
import { useCurrentGah, useCurrentSchedule } from '../../hooks/useDaySchedule';
import type { Bookmark, PrayerPeriod } from '../../types/prayer';

export function useCurrentPeriod(): PrayerPeriod {
  const { parsiDate, endMs } = useCurrentSchedule();
  const gah = useCurrentGah();
  return { parsiDate, gahId: gah?.id ?? null, endMs: gah?.endMs ?? endMs };
}

/**
 * Returns the period in which the recitation on this screen began, which does not follow the clock: that of
 * `bookmark` unless it has expired, and otherwise the period in which the screen opened.
 */
export function useRecitationPeriod(bookmark: Bookmark | undefined): PrayerPeriod {
  const currentPeriod = useCurrentPeriod();
  const bookmarkPeriod = useClockValue(nowMs =>
    bookmark && !hasPeriodExpired(bookmark.period, nowMs) ? bookmark.period : undefined,
  );
  const [period] = useState(bookmarkPeriod ?? currentPeriod);
  return period;
}

/** A period can expire on screen, because the app may stay on a reader until the next day. */
export function useHasExpired(period: PrayerPeriod): boolean {
  return useClockValue(nowMs => hasPeriodExpired(period, nowMs));
}
