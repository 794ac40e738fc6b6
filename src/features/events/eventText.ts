import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatDate, formatRelativeDate } from '../calendar/dateFormat';
import { countDaysBetween } from '../calendar/isoDate';
import { getReckoningName } from '../calendar/parsiNames';
import { joinDetails } from '../text';
import { getEventParsiYear } from './eventDay';
import { formatOccurrenceLabel } from './occurrenceLabel';
import { listNextOccurrences } from './recurrence';

/** Returns "Saturday, 23 January 2010, before sunrise", or "23 January" when the year is not known. */
export function formatFirstDate({ date, isBeforeSunrise, isYearKnown }: EventContent, t: Translator): string {
  const dateText = formatDate(date, isYearKnown ? 'full' : 'dayAndMonth', t);
  return isBeforeSunrise ? t('events.dateBeforeSunrise', { date: dateText }) : dateText;
}

/** Returns "1338 YZ · Shenshai", or only the reckoning when the year is not known. */
export function formatYearAndReckoning(event: EventContent, t: Translator): string {
  return joinDetails(
    event.isYearKnown && t('dates.parsi.year', { year: getEventParsiYear(event) }),
    getReckoningName(event.reckoning, t),
  );
}

/** Returns "Next: Mon, 5 Aug 2024" and, on a second line, "Roj birthday · turns 60". */
export function formatNextOccurrence(event: EventContent, today: IsoDate, t: Translator): string {
  const [occurrence] = listNextOccurrences(event, today, 1);
  if (!occurrence) {
    return t('events.nextOccurrence.none');
  }
  const dateText =
    occurrence.date === today
      ? t('events.nextOccurrence.today')
      : t('events.nextOccurrence.onDate', { date: formatDate(occurrence.date, 'medium', t) });
  return `${dateText}\n${formatOccurrenceLabel(occurrence, t)}`;
}

/** Returns "Mon, 19 Aug 2024 · in 4 days". A date more than a year away gets no day count. */
export function formatUpcomingDate(date: IsoDate, today: IsoDate, t: Translator): string {
  return joinDetails(
    formatDate(date, 'medium', t),
    countDaysBetween(today, date) < 365 && formatRelativeDate(date, today, t),
  );
}
