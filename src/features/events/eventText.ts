import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import { formatMinuteOfDay, type HourFormat } from '../calendar/clockTime';
import { formatDate, formatRelativeDate } from '../calendar/dateFormat';
import { countDaysBetween } from '../calendar/isoDate';
import { getReckoningName } from '../calendar/parsiNames';
import { joinDetails } from '../text';
import { findDeviceStart, getDeviceDate, listUpcomingOccurrences, type DeviceDay } from './deviceDay';
import { getEventParsiYear } from './eventDay';
import { formatOccurrenceLabel } from './occurrenceLabel';

/** Returns "Saturday, 23 January 2010, before sunrise", or "23 January" when the year is not known. */
export function formatFirstDate(
  { date, isBeforeSunrise, isYearKnown }: EventContent,
  t: Translator,
  style: 'full' | 'long' = 'full',
): string {
  const dateText = formatDate(date, isYearKnown ? style : 'dayAndMonth', t);
  return isBeforeSunrise ? t('events.dateBeforeSunrise', { date: dateText }) : dateText;
}

export function getEventTypeName({ type, isTempleSalgreh }: EventContent, t: Translator): string {
  return t(isTempleSalgreh ? 'temples.salgreh' : `events.types.${type}`);
}

/** Returns "1338 YZ · Shenshai", or only the reckoning when the year is not known. */
export function formatYearAndReckoning(event: EventContent, t: Translator): string {
  return joinDetails(
    event.isYearKnown && t('dates.parsi.year', { year: getEventParsiYear(event) }),
    getReckoningName(event.reckoning, t),
  );
}

function formatNextDate(date: IsoDate, today: IsoDate, t: Translator): string {
  if (date > today) {
    return t('events.nextOccurrence.onDate', { date: formatDate(date, 'medium', t) });
  }
  return t(date === today ? 'events.nextOccurrence.today' : 'events.nextOccurrence.untilSunrise');
}

/** Returns "Next: Mon, 5 Aug 2024" and, on a second line, "Roj birthday · turns 60". */
export function formatNextOccurrence(event: EventContent, day: DeviceDay, t: Translator): string {
  const [occurrence] = listUpcomingOccurrences(event, day, 1);
  if (!occurrence) {
    return t('events.nextOccurrence.none');
  }
  const dateText = formatNextDate(getDeviceDate(occurrence, day.timeZone), day.today, t);
  return `${dateText}\n${formatOccurrenceLabel(occurrence, t)}`;
}

/** Returns "7:30 pm your time", with the date if that differs too, or null unless the event is in another zone. */
export function formatDeviceTime(
  occurrence: EventOccurrence,
  deviceTimeZone: string,
  hourFormat: HourFormat,
  t: Translator,
): string | null {
  const start = findDeviceStart(occurrence, deviceTimeZone);
  if (start === null) {
    return null;
  }
  const time = formatMinuteOfDay(start.minuteOfDay, hourFormat, t);
  return start.date === occurrence.date
    ? t('events.deviceTime', { time })
    : t('events.deviceDateAndTime', { date: formatDate(start.date, 'short', t), time });
}

/** Like `formatRelativeDate`, but a past `date` reads "until sunrise": it is upcoming only while its Roj runs. */
export function formatDaysUntil(date: IsoDate, today: IsoDate, t: Translator): string {
  return date < today ? t('events.untilSunrise') : formatRelativeDate(date, today, t);
}

/** Returns "in 4 days", "until sunrise" or "today, 7:30 pm your time" for an upcoming `occurrence`. */
export function formatEventCountdown(
  occurrence: EventOccurrence,
  { today, timeZone }: DeviceDay,
  hourFormat: HourFormat,
  t: Translator,
): string {
  const start = findDeviceStart(occurrence, timeZone);
  if (start === null) {
    return formatDaysUntil(occurrence.date, today, t);
  }
  return t('events.deviceDateAndTime', {
    date: formatRelativeDate(start.date, today, t),
    time: formatMinuteOfDay(start.minuteOfDay, hourFormat, t),
  });
}

/** Returns "Mon, 19 Aug 2024 · in 4 days". A date a year or more away gets no day count. */
export function formatUpcomingDate(
  occurrence: EventOccurrence,
  day: DeviceDay,
  hourFormat: HourFormat,
  t: Translator,
): string {
  return joinDetails(
    formatDate(occurrence.date, 'medium', t),
    countDaysBetween(day.rojDate, occurrence.date) < 365
      ? formatEventCountdown(occurrence, day, hourFormat, t)
      : formatDeviceTime(occurrence, day.timeZone, hourFormat, t),
  );
}
