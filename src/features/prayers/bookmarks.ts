import type { Bookmark, PrayerPeriod } from '../../types/prayer';
import { HOUR_MS } from '../calendar/durations';
import { isDeepEqual } from '../objects';

/** The time after the end of its Gah for which a recitation keeps that Gah and Roj. */
const GRACE_PERIOD_MS = HOUR_MS;

export function getDailyReadingId({ gahId }: PrayerPeriod): string {
  return `daily:${gahId}`;
}

export function hasPeriodExpired({ endMs }: PrayerPeriod, nowMs: number): boolean {
  return nowMs >= endMs + GRACE_PERIOD_MS;
}

export function isUnfinished({ progress }: Bookmark): boolean {
  return progress > 0 && progress < 1;
}

function isSamePeriod(first: PrayerPeriod, second: PrayerPeriod): boolean {
  return first.gahId === second.gahId && isDeepEqual(first.parsiDate, second.parsiDate);
}

/** Returns the bookmark of `readingId` if that reading began in `period`. */
export function findBookmark(
  bookmarks: Bookmark[],
  readingId: string,
  period: PrayerPeriod,
): Bookmark | undefined {
  return bookmarks.find(
    bookmark => bookmark.readingId === readingId && isSamePeriod(bookmark.period, period),
  );
}

/** Returns the bookmark of daily prayers that began outside `currentPeriod` and can still be finished. */
export function findEarlierDailyBookmark(
  bookmarks: Bookmark[],
  currentPeriod: PrayerPeriod,
  nowMs: number,
): Bookmark | undefined {
  return bookmarks.find(
    bookmark =>
      bookmark.readingId === getDailyReadingId(bookmark.period) &&
      isUnfinished(bookmark) &&
      !isSamePeriod(bookmark.period, currentPeriod) &&
      !hasPeriodExpired(bookmark.period, nowMs),
  );
}
