import type { NameScript } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import { formatMinuteOfDay, parseMinuteOfDay, type HourFormat } from '../calendar/clockTime';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import { formatFestivalName } from '../festivals/festivalText';
import { joinDetails } from '../text';
import type { Occurrence } from './occurrences';

/** Returns a key that is unique among all occurrences and stable between launches. */
export function getOccurrenceKey(occurrence: Occurrence): string {
  if (occurrence.kind === 'festival') {
    return `${occurrence.rule.id}:${occurrence.date}`;
  }
  const key = `${occurrence.event.id}:${occurrence.date}`;
  return occurrence.basis === 'observance' ? `${key}:${occurrence.observanceId}` : key;
}

export function getOccurrenceTitle(occurrence: Occurrence, script: NameScript): string {
  return occurrence.kind === 'festival'
    ? formatFestivalName(occurrence.rule, script)
    : occurrence.event.title;
}

export function listOccurrenceTitles(occurrences: Occurrence[], script: NameScript): string[] {
  return occurrences.map(occurrence => getOccurrenceTitle(occurrence, script));
}

/** Returns "Day 3 of 10", or null for a one-day festival. */
export function formatFestivalDay({ rule, dayNumber }: FestivalOccurrence): string | null {
  return rule.durationDays > 1 ? `Day ${dayNumber} of ${rule.durationDays}` : null;
}

/** Returns "Los Angeles time" for `America/Los_Angeles`. */
export function formatTimeZone(timeZone: string): string {
  const isIndia = timeZone === 'Asia/Kolkata' || timeZone === 'Asia/Calcutta';
  const location = isIndia ? 'India' : timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${location} time`;
}

/** Returns "6:30 pm" or "6:30 pm India time", or null for an all-day event. */
export function formatEventTime({ time, timeZone }: EventContent, hourFormat: HourFormat): string | null {
  if (time === null) {
    return null;
  }
  const timeText = formatMinuteOfDay(parseMinuteOfDay(time), hourFormat);
  return timeZone === null ? timeText : `${timeText} ${formatTimeZone(timeZone)}`;
}

/** Returns the secondary line that goes with `getOccurrenceTitle`. */
export function formatOccurrenceDetails(occurrence: Occurrence, hourFormat: HourFormat): string {
  return occurrence.kind === 'festival'
    ? joinDetails(formatFestivalDay(occurrence), occurrence.rule.summary)
    : joinDetails(formatOccurrenceLabel(occurrence), formatEventTime(occurrence.event, hourFormat));
}
