import { RECKONING_NAMES } from '../../data/names';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatDate, formatRelativeDate } from '../calendar/dateFormat';
import { countDaysBetween } from '../calendar/isoDate';
import { joinDetails } from '../text';
import { getEventParsiYear } from './eventDay';
import { formatOccurrenceLabel } from './occurrenceLabel';
import { listNextOccurrences } from './recurrence';

/** Returns "Saturday, 23 January 2010, before sunrise", or "23 January" when the year is not known. */
export function formatFirstDate({ date, isBeforeSunrise, isYearKnown }: EventContent): string {
  return formatDate(date, isYearKnown ? 'full' : 'dayAndMonth') + (isBeforeSunrise ? ', before sunrise' : '');
}

/** Returns "1338 YZ · Shenshai", or only the reckoning when the year is not known. */
export function formatYearAndReckoning(event: EventContent): string {
  return joinDetails(event.isYearKnown && `${getEventParsiYear(event)} YZ`, RECKONING_NAMES[event.reckoning]);
}

/** Returns "Next: Mon, 5 Aug 2024" and, on a second line, "Roj birthday · turns 60". */
export function formatNextOccurrence(event: EventContent, today: IsoDate): string {
  const [occurrence] = listNextOccurrences(event, today, 1);
  if (!occurrence) {
    return 'This date has passed, so there will be no reminder.';
  }
  const dateText = occurrence.date === today ? 'today' : formatDate(occurrence.date, 'medium');
  return `Next: ${dateText}\n${formatOccurrenceLabel(occurrence)}`;
}

/** Returns "Mon, 19 Aug 2024 · in 4 days". A date more than a year away gets no day count. */
export function formatUpcomingDate(date: IsoDate, today: IsoDate): string {
  return joinDetails(
    formatDate(date, 'medium'),
    countDaysBetween(today, date) < 365 && formatRelativeDate(date, today),
  );
}
