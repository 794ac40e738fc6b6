import type { EventOccurrence, EventType } from '../../types/event';
import { getYear } from '../calendar/isoDate';
import { getParsiYear } from '../calendar/parsiDate';
import { formatOrdinal, joinDetails } from '../text';
import { getSunriseDate } from './eventDay';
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

/** Counts years in the calendar that the occurrence follows. */
function countYears({ event, date, basis }: EventOccurrence): number {
  return basis === 'parsi'
    ? getParsiYear(date, event.reckoning) - getParsiYear(getSunriseDate(event), event.reckoning)
    : getYear(date) - getYear(event.date);
}

function formatYearlyLabel(occurrence: EventOccurrence, basis: YearlyBasis): string {
  const { type, isYearKnown } = occurrence.event;
  if (type === 'birthday') {
    return joinDetails(BIRTHDAY_NAMES[basis], isYearKnown && `turns ${countYears(occurrence)}`);
  }
  if (isYearKnown && (type === 'anniversary' || type === 'navjote')) {
    const name = type === 'navjote' ? 'Navjote anniversary' : 'anniversary';
    return `${formatOrdinal(countYears(occurrence))} ${name}${BASIS_SUFFIXES[basis]}`;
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
