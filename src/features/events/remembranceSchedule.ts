import type { MessageName } from '../../i18n/messageKey';
import type { EventContent } from '../../types/event';
import { addDays, buildDateRange, compareByDate } from '../calendar/isoDate';
import { compareStrings } from '../text';
import { findDeviceStart, type DeviceDay } from './deviceDay';
import { getObservanceType, isFirstDaysId, parseCustomaryDate } from './observanceNames';
import { getObservanceRojDate, lastsForWholeRoj } from './observanceTiming';
import { isParsiRepeat } from './recurrence';
import {
  buildObservanceOccurrence,
  listCandidateObservances,
  listFirstYearCeremonies,
  type Observance,
} from './remembrance';

export type ScheduleSection = { id: MessageName<'remembrance.sections'>; observances: Observance[] };

type Schedule = {
  /** The first four days while they last, and then the next observance. */
  topSection: ScheduleSection;
  laterSections: ScheduleSection[];
  pastSection: ScheduleSection;
  /** The observances on the first date that is not past, in order. */
  nextIds: string[];
};

const BAJ_COUNT = 5;
/** One year's worth: the twelfth is the Baj. */
const MONTHLY_ROJ_COUNT = 11;
const MAX_DAYS_PER_YEAR = 366;

export function hasSchedule(event: EventContent): boolean {
  return event.type === 'remembrance' && isParsiRepeat(event.repeat);
}

export function isPast(
  event: EventContent,
  observance: Observance,
  { timeZone, today, rojDate }: DeviceDay,
): boolean {
  const deviceStart = findDeviceStart(buildObservanceOccurrence(event, observance), timeZone);
  if (deviceStart) {
    return deviceStart.date < today;
  }
  const { id, date } = observance;
  return getObservanceRojDate(id, date) < rojDate || (date < today && !lastsForWholeRoj(id));
}

export function listFirstDays(event: EventContent): Observance[] {
  return listFirstYearCeremonies(event).filter(({ id }) => isFirstDaysId(id));
}

export function isInFirstDays(event: EventContent, day: DeviceDay): boolean {
  return listFirstDays(event).some(observance => !isPast(event, observance, day));
}

export function isInFirstYear(event: EventContent, day: DeviceDay): boolean {
  return listFirstYearCeremonies(event).some(observance => !isPast(event, observance, day));
}

export function findObservance(event: EventContent, id: string): Observance | undefined {
  const customaryDate = parseCustomaryDate(id);
  const observances =
    customaryDate === null
      ? listFirstYearCeremonies(event)
      : listCandidateObservances(event, buildDateRange(customaryDate, 1));
  return observances.find(observance => observance.id === id);
}

/** Lists the repeats of `type` in the past year, and the next `comingCount`. */
function listRepeats(
  event: EventContent,
  type: 'baj' | 'monthlyRoj',
  comingCount: number,
  day: DeviceDay,
): Observance[] {
  const startDate = day.rojDate > event.date ? day.rojDate : event.date;
  const range = buildDateRange(addDays(startDate, -MAX_DAYS_PER_YEAR), (BAJ_COUNT + 2) * MAX_DAYS_PER_YEAR);
  // Selected by customary date, so that a date that was moved far away can still be restored.
  const repeats = listCandidateObservances(event, range)
    .filter(({ id }) => getObservanceType(id) === type)
    .sort((first, second) => compareStrings(first.customaryDate, second.customaryDate));
  return [
    ...repeats.filter(observance => isPast(event, observance, day)),
    ...repeats.filter(observance => !isPast(event, observance, day)).slice(0, comingCount),
  ].sort(compareByDate);
}

/** Lists the monthly Roj and the Baj, of the past year and to come. */
export function listRepeatSections(event: EventContent, day: DeviceDay): ScheduleSection[] {
  return [
    { id: 'monthlyRoj', observances: listRepeats(event, 'monthlyRoj', MONTHLY_ROJ_COUNT, day) },
    { id: 'yearlyBaj', observances: listRepeats(event, 'baj', BAJ_COUNT, day) },
  ];
}

/** Returns the sections that have an observance for which `isListed` is true, with only those. */
export function filterSections(
  sections: ScheduleSection[],
  isListed: (observance: Observance) => boolean,
): ScheduleSection[] {
  return sections
    .map(({ id, observances }) => ({ id, observances: observances.filter(isListed) }))
    .filter(({ observances }) => observances.length > 0);
}

/** Arranges the observances of a remembrance as of `day`. Each is listed once. */
export function buildSchedule(event: EventContent, day: DeviceDay): Schedule {
  const allSections: ScheduleSection[] = [
    { id: 'firstYear', observances: listFirstYearCeremonies(event) },
    ...listRepeatSections(event, day),
  ];
  const observances = allSections.flatMap(section => section.observances).sort(compareByDate);
  const comingObservances = observances.filter(observance => !isPast(event, observance, day));
  const nextObservances = comingObservances.filter(({ date }) => date === comingObservances[0]?.date);
  const topSection: ScheduleSection = comingObservances.some(({ id }) => isFirstDaysId(id))
    ? { id: 'firstDays', observances: observances.filter(({ id }) => isFirstDaysId(id)) }
    : { id: 'next', observances: nextObservances };
  const isBelowTop = (observance: Observance) => !topSection.observances.includes(observance);
  return {
    topSection,
    laterSections: filterSections(
      allSections,
      observance => isBelowTop(observance) && !isPast(event, observance, day),
    ),
    pastSection: {
      id: 'past',
      observances: observances.filter(observance => isBelowTop(observance) && isPast(event, observance, day)),
    },
    nextIds: nextObservances.map(({ id }) => id),
  };
}
