import type { Translator } from '../../../i18n/translator';
import type { DateRange } from '../../../types/calendar';
import type { CeremonyDetails, EventContent, EventOccurrence } from '../../../types/event';
import { addDays, getYear } from '../../calendar/isoDate';
import { listArrangedIds, listFamilyDates } from '../../events/observanceEdits';
import { parseCustomaryDate } from '../../events/observanceNames';
import { getCeremonyDetails, getOccurrenceTime, isDawnObservance } from '../../events/observanceTiming';
import { formatLabelWithoutAge, formatOccurrenceLabel } from '../../events/occurrenceLabel';
import { listEventOccurrences } from '../../events/recurrence';
import { splitRepeat } from '../splitRepeat';
import {
  buildGregorianRecurrence,
  buildGregorianRule,
  buildParsiRecurrence,
  findReferenceYear,
  getParsiDayKey,
  groupIntoSeries,
  type Candidate,
  type Series,
} from './series';

export type EventSeries = Series &
  Pick<EventContent, 'time' | 'timeZone'> &
  Pick<CeremonyDetails, 'place'> & {
    /** Set for a ceremony that has its own entry. */
    ceremony?: EventOccurrence;
  };

/** A date and its Roj coincide until the next leap day, which is at most 8 years away. */
const MAX_COINCIDING_YEARS = 8;

/** Returns the last year that can hold a first-year ceremony, an arranged one or coinciding repeats. */
function getLastIrregularYear(event: EventContent): number {
  const arrangedIds = listArrangedIds(event);
  const arrangedDates = [
    ...arrangedIds.flatMap(id => parseCustomaryDate(id) ?? []),
    // The Uthamna before dawn is a day after a changed Uthamna.
    ...listFamilyDates(event).map(([, date]) => addDays(date, 1)),
  ];
  const yearCount = event.repeat === 'yearlyGregorianAndParsi' ? MAX_COINCIDING_YEARS : 1;
  return Math.max(getYear(event.date) + yearCount, ...arrangedDates.map(getYear));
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
    return `${event.title} (${formatLabelWithoutAge(occurrence, t)})`;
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

/** A ceremony with its own time, place or alarms cannot be a part of a series. */
function needsOwnEntry(occurrence: EventOccurrence): boolean {
  return (
    getCeremonyDetails(occurrence) !== undefined ||
    isDawnObservance(occurrence) ||
    getOccurrenceTime(occurrence).time !== occurrence.event.time
  );
}

/** Lists the series that together give exactly the occurrences of `event`. */
export function listEventSeries(event: EventContent, t: Translator): EventSeries[] {
  // A yearly date has no exceptions, so its occurrences need not be compared with its rule.
  if (event.repeat === 'yearlyGregorian' && event.type !== 'remembrance') {
    const { title, date, time, timeZone } = event;
    return [{ key: 'gregorian', summary: title, date, rule: buildGregorianRule(date), time, timeZone }];
  }
  const referenceYear = findReferenceYear(getLastIrregularYear(event) + 1, event.reckoning);
  const range = { startDate: event.date, endDate: referenceYear.endDate };
  const candidates = splitRepeat(event.repeat)
    .flatMap(repeat => listEventOccurrences({ ...event, repeat }, referenceYear))
    .map(occurrence => buildCandidate(occurrence, range, t));

  // The first date starts a series where it can. A day of passing keeps its own name.
  const firstCandidate =
    event.type === 'remembrance' ? undefined : candidates.find(({ dates }) => dates[0] === event.date);
  const buildInstance = (occurrence: EventOccurrence) => ({
    key: getInstanceKey(occurrence),
    date: occurrence.date,
    summary:
      occurrence.basis === 'first' && firstCandidate ? firstCandidate.summary : formatSummary(occurrence, t),
  });
  const occurrences = listEventOccurrences(event, range);
  const regularInstances = occurrences.filter(occurrence => !needsOwnEntry(occurrence)).map(buildInstance);
  return [
    ...groupIntoSeries(regularInstances, candidates).map(series => ({
      ...series,
      time: event.time,
      timeZone: event.timeZone,
    })),
    ...occurrences.filter(needsOwnEntry).map(occurrence => {
      const { time, timeZone } = getOccurrenceTime(occurrence);
      return {
        ...buildInstance(occurrence),
        time,
        timeZone,
        place: getCeremonyDetails(occurrence)?.place,
        ceremony: occurrence,
      };
    }),
  ];
}
