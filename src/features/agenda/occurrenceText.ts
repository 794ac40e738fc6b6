import type { Translator } from '../../i18n/translator';
import type { CalendarEvent, EventContent, EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import { formatMinuteOfDay, parseMinuteOfDay, type HourFormat } from '../calendar/clockTime';
import { formatPlaceName } from '../cities/cityText';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import { getCeremonyDetails, getOccurrenceTime } from '../events/observanceTiming';
import { describeFestival } from '../festivals/festivalText';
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

export function getOccurrenceTitle(occurrence: Occurrence, t: Translator): string {
  return occurrence.kind === 'festival' ? describeFestival(occurrence.rule, t).name : occurrence.event.title;
}

export function listOccurrenceTitles(occurrences: Occurrence[], t: Translator): string[] {
  return occurrences.map(occurrence => getOccurrenceTitle(occurrence, t));
}

/** Returns "Day 3 of 10", or null for a one-day festival. */
export function formatFestivalDay({ rule, dayNumber }: FestivalOccurrence, t: Translator): string | null {
  return rule.durationDays > 1 ? t('festivals.dayNumber', { dayNumber, dayCount: rule.durationDays }) : null;
}

/** Returns "Los Angeles time" for `America/Los_Angeles`. */
export function formatTimeZone(timeZone: string, t: Translator): string {
  if (timeZone === 'Asia/Kolkata' || timeZone === 'Asia/Calcutta') {
    return t('dates.indiaTimeZone');
  }
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return t('dates.timeZone', { city: formatPlaceName(cityName, t) });
}

/** Returns "6:30 pm" or "6:30 pm India time", or null for an all-day event. */
export function formatEventTime(
  { time, timeZone }: Pick<EventContent, 'time' | 'timeZone'>,
  hourFormat: HourFormat,
  t: Translator,
): string | null {
  if (time === null) {
    return null;
  }
  const timeText = formatMinuteOfDay(parseMinuteOfDay(time), hourFormat, t);
  return timeZone === null
    ? timeText
    : t('dates.timeInZone', { time: timeText, zone: formatTimeZone(timeZone, t) });
}

/** Like `formatEventTime`, but a ceremony has its own time. */
export function formatOccurrenceTime(
  occurrence: EventOccurrence,
  hourFormat: HourFormat,
  t: Translator,
): string | null {
  return formatEventTime(getOccurrenceTime(occurrence), hourFormat, t);
}

/** Returns "From Freny" for a followed event, or null for one of the user's own. */
export function formatEventOwner({ followedFrom }: CalendarEvent, t: Translator): string | null {
  return followedFrom ? t('family.fromOwner', { name: followedFrom.ownerName }) : null;
}

/** Returns the secondary line that goes with `getOccurrenceTitle`. */
export function formatOccurrenceDetails(
  occurrence: Occurrence,
  hourFormat: HourFormat,
  t: Translator,
): string {
  return occurrence.kind === 'festival'
    ? joinDetails(formatFestivalDay(occurrence, t), describeFestival(occurrence.rule, t).summary)
    : joinDetails(
        formatOccurrenceLabel(occurrence, t),
        formatOccurrenceTime(occurrence, hourFormat, t),
        getCeremonyDetails(occurrence)?.place,
        formatEventOwner(occurrence.event, t),
      );
}
