import type { EventOccurrence, EventType } from '../../types/event';
import { countDaysBetween } from '../calendar/isoDate';
import { formatOrdinal, joinDetails } from '../text';
import { getObservanceName } from './observanceNames';

type YearlyBasis = 'gregorian' | 'parsi' | 'gregorianAndParsi';

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  birthday: 'Birthday',
  anniversary: 'Anniversary',
  navjote: 'Navjote',
  remembrance: 'Remembrance',
  custom: 'Event',
};

const BIRTHDAY_NAMES = {
  gregorian: 'Birthday',
  parsi: 'Roj birthday',
  gregorianAndParsi: 'Birthday and Roj birthday',
};
const BASIS_SUFFIXES = { gregorian: '', parsi: ' by Roj', gregorianAndParsi: ' by date and Roj' };

/**
 * Counts years in the calendar that the occurrence follows. Rounding absorbs the leap days of the
 * supported range (at most 122), and a stored Roj that is a few days from the Roj of `event.date`.
 */
function countYears({ event, date }: EventOccurrence): number {
  return Math.round(countDaysBetween(event.date, date) / 365);
}

function formatYearlyLabel(occurrence: EventOccurrence, basis: YearlyBasis): string {
  const { type, isYearKnown } = occurrence.event;
  const yearCount = isYearKnown ? countYears(occurrence) : 0;
  if (type === 'birthday') {
    return joinDetails(BIRTHDAY_NAMES[basis], yearCount > 0 && `turns ${yearCount}`);
  }
  if (yearCount > 0 && (type === 'anniversary' || type === 'navjote')) {
    const name = type === 'navjote' ? 'Navjote anniversary' : 'anniversary';
    return `${formatOrdinal(yearCount)} ${name}${BASIS_SUFFIXES[basis]}`;
  }
  return `${type === 'custom' ? 'Yearly' : EVENT_TYPE_NAMES[type]}${BASIS_SUFFIXES[basis]}`;
}

/** Returns what the day is for the event: "Roj birthday · turns 60", "25th anniversary" or "Dasmu". */
export function formatOccurrenceLabel(occurrence: EventOccurrence): string {
  const { type, isYearKnown } = occurrence.event;
  switch (occurrence.basis) {
    case 'observance':
      return getObservanceName(occurrence.observanceId);
    case 'first':
      return type === 'remembrance' && isYearKnown ? 'Day of passing' : EVENT_TYPE_NAMES[type];
    case 'monthlyRoj':
      return 'Monthly Roj';
    default:
      return formatYearlyLabel(occurrence, occurrence.basis);
  }
}
