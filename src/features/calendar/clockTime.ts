import type { Translator } from '../../i18n/translator';
import { getItemAt } from '../collections';
import { MINUTE_MS, roundToMinute } from './durations';
import { getMinuteOfDay } from './timeZone';

export type HourFormat = '12h' | '24h';

/** A 12-hour time has one message for each part of the day, because some languages name it. */
const DAY_PERIODS = [
  { key: 'dates.clock.afterMidnight', endHour: 4 },
  { key: 'dates.clock.earlyMorning', endHour: 6 },
  { key: 'dates.clock.morning', endHour: 12 },
  { key: 'dates.clock.afternoon', endHour: 16 },
  { key: 'dates.clock.evening', endHour: 20 },
  { key: 'dates.clock.night', endHour: 24 },
] as const;

/** Converts `HH:mm` to minutes after midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Converts minutes after midnight to `HH:mm`. */
export function serializeMinuteOfDay(minuteOfDay: number): string {
  return `${formatTwoDigits(Math.floor(minuteOfDay / 60))}:${formatTwoDigits(minuteOfDay % 60)}`;
}

/** Returns "19:06" or "7:06 pm". */
export function formatMinuteOfDay(minuteOfDay: number, hourFormat: HourFormat, t: Translator): string {
  if (hourFormat === '24h') {
    return serializeMinuteOfDay(minuteOfDay);
  }
  const hour = Math.floor(minuteOfDay / 60);
  const periodIndex = DAY_PERIODS.findIndex(({ endHour }) => hour < endHour);
  const time = `${hour % 12 || 12}:${formatTwoDigits(minuteOfDay % 60)}`;
  return t(getItemAt(DAY_PERIODS, periodIndex).key, { time });
}

/** Formats the wall-clock time of `instantMs`, rounded to the nearest minute. */
export function formatClockTime(
  instantMs: number,
  timeZone: string,
  hourFormat: HourFormat,
  t: Translator,
): string {
  return formatMinuteOfDay(getMinuteOfDay(roundToMinute(instantMs), timeZone), hourFormat, t);
}

/** Returns "2 hr 5 min", "2 hr" or "5 min", rounded up to a whole minute. */
export function formatDuration(durationMs: number, t: Translator): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('dates.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('dates.duration.hours', { hours })
    : t('dates.duration.hoursAndMinutes', { hours, minutes });
}
