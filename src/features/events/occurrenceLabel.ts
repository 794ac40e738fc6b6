import type { Translator } from '../../i18n/translator';
import type { EventOccurrence } from '../../types/event';
import { countDaysBetween } from '../calendar/isoDate';
import { getObservanceName } from './observanceNames';

type YearlyBasis = 'gregorian' | 'parsi' | 'gregorianAndParsi';

/**
 * Counts years in the calendar that the occurrence follows. Rounding absorbs the leap days of the
 * supported range (at most 122), and a stored Roj that is a few days from the Roj of `event.date`.
 */
function countYears({ event, date }: EventOccurrence): number {
  return Math.round(countDaysBetween(event.date, date) / 365);
}

function formatYearlyLabel(occurrence: EventOccurrence, basis: YearlyBasis, t: Translator): string {
  const { type, isYearKnown } = occurrence.event;
  const yearCount = isYearKnown ? countYears(occurrence) : 0;
  if (yearCount <= 0 || type === 'remembrance' || type === 'custom') {
    return t(`events.yearly.${type}.${basis}`);
  }
  return t(`events.yearlyWithCount.${type}.${basis}`, { count: yearCount, ordinal: type !== 'birthday' });
}

/** Returns what the day is for the event: "Roj birthday · turns 60", "25th anniversary" or "Dasmu". */
export function formatOccurrenceLabel(occurrence: EventOccurrence, t: Translator): string {
  const { type, isYearKnown, isTempleSalgreh } = occurrence.event;
  if (isTempleSalgreh) {
    return t('temples.salgreh');
  }
  switch (occurrence.basis) {
    case 'observance':
      return getObservanceName(occurrence.observanceId, t);
    case 'first':
      return type === 'remembrance' && isYearKnown ? t('events.dayOfPassing') : t(`events.types.${type}`);
    case 'monthlyRoj':
      return t('events.monthlyRoj');
    default:
      return formatYearlyLabel(occurrence, occurrence.basis, t);
  }
}

/** Returns "Roj birthday" where `formatOccurrenceLabel` returns "Roj birthday · turns 60". */
export function formatLabelWithoutAge(occurrence: EventOccurrence, t: Translator): string {
  return formatOccurrenceLabel({ ...occurrence, event: { ...occurrence.event, isYearKnown: false } }, t);
}
