import { MINUTE_MS, roundToMinute } from './durations';
import { getMinuteOfDay } from './timeZone';

export type HourFormat = '12h' | '24h';

/** Converts `HH:mm` to minutes after midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns "19:06" or "7:06 pm". */
export function formatMinuteOfDay(minuteOfDay: number, hourFormat: HourFormat): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  return hourFormat === '24h'
    ? `${String(hour).padStart(2, '0')}:${minuteText}`
    : `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats the wall-clock time of `instantMs`, rounded to the nearest minute. */
export function formatClockTime(instantMs: number, timeZone: string, hourFormat: HourFormat): string {
  return formatMinuteOfDay(getMinuteOfDay(roundToMinute(instantMs), timeZone), hourFormat);
}

/** Returns "2 hr 5 min", "2 hr" or "5 min", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
