import type { Translator } from '../../../i18n/translator';
import type { DateRange } from '../../../types/calendar';
import type { EventContent, EventOccurrence } from '../../../types/event';
import { getYear, isInRange, SUPPORTED_RANGE } from '../../calendar/isoDate';
import { formatOccurrenceLabel } from '../../events/occurrenceLabel';
import { listEventOccurrences } from '../../events/recurrence';
import { splitRepeat } from '../splitRepeat';
import {
  buildGregorianRecurrence,
  buildParsiRecurrence,
  findReferenceYear,
  getParsiDayKey,
  groupIntoSeries,
  type Candidate,
  type Series,
} from './series';

/** A date and its Roj coincide until the next leap day, which is at most 8 years away. */
const MAX_COINCIDING_YEARS = 8;

/** Returns the last year that can hold a first-year ceremony, a changed date or coinciding repeats. */
function getLastIrregularYear({ date, repeat, observanceDateOverrides }: EventContent): number {
  const overrideYears = Object.entries(observanceDateOverrides)
    // The id of a repeating observance ends with its customary date.
    .flatMap(([id, overrideDate]) => [id.slice(-overrideDate.length), overrideDate])
    .filter(text => isInRange(text, SUPPORTED_RANGE))
    .map(getYear);
  const yearCount = repeat === 'yearlyGregorianAndParsi' ? MAX_COINCIDING_YEARS : 1;
  return Math.max(getYear(date) + yearCount, ...overrideYears);
}

/**
 * Returns "Rustom", "Rustom (Roj birthday)" or "Homi (Dasmu)". A series has one summary, so it states no age.
 * The importer recognizes the parentheses, so they are the same in every language.
 */
function formatSummary(occurrence: EventOccurrence, t: Translator): string {
  const { event, basis } = occurrence;
  if (event.type === 'remembrance') {
    return `${event.title} (${formatOccurrenceLabel(occurrence, t)})`;
  }
  if (basis === 'parsi' || basis === 'monthlyRoj') {
    return `${event.title} (${formatOccurrenceLabel({ ...occurrence, event: { ...event, isYearKnown: false } }, t)})`;
  }
  return event.title;
}

function buildCandidate(occurrence: EventOccurrence, range: DateRange, t: Translator): Candidate {
  const { event, date, basis } = occurrence;
  const summary = formatSummary(occurrence, t);
  if (basis === 'gregorian') {
    return { key: 'gregorian', summary, ...buildGregorianRecurrence(event.date, range) };
  }
  const key = event.repeat === 'monthlyRoj' ? getParsiDayKey(date, event.reckoning) : 'parsi';
  return { key, summary, ...buildParsiRecurrence(date, event.reckoning, range) };
}

function getInstanceKey(occurrence: EventOccurrence): string {
  if (occurrence.basis === 'observance') {
    return occurrence.observanceId;
  }
  return occurrence.basis === 'first' ? 'first' : occurrence.date;
}

/** Lists the series that together give exactly the occurrences of `event`. */
export function listEventSeries(event: EventContent, t: Translator): Series[] {
  const referenceYear = findReferenceYear(getLastIrregularYear(event) + 1, event.reckoning);
  const range = { startDate: event.date, endDate: referenceYear.endDate };
  const candidates = splitRepeat(event.repeat)
    .flatMap(repeat => listEventOccurrences({ ...event, repeat }, referenceYear))
    .map(occurrence => buildCandidate(occurrence, range, t));

  // The first date starts a series where it can. A day of passing keeps its own name.
  const firstCandidate =
    event.type === 'remembrance' ? undefined : candidates.find(({ dates }) => dates[0] === event.date);
  const instances = listEventOccurrences(event, range).map(occurrence => ({
    key: getInstanceKey(occurrence),
    date: occurrence.date,
    summary:
      occurrence.basis === 'first' && firstCandidate ? firstCandidate.summary : formatSummary(occurrence, t),
  }));
  return groupIntoSeries(instances, candidates);
}
