import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent, EventOccurrence } from '../../types/event';
import { listMonthlyRojDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, compareByDate, countDaysBetween, isInRange } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { getEventParsiDay, getMonthlyRojIndex, getSunriseDate } from './eventDay';
import { getArrangement, listFamilyDates } from './observanceEdits';
import { parseCustomaryDate, SAROSH_IDS } from './observanceNames';

export type Observance = {
  id: string;
  /** Differs from `customaryDate` when the family has changed it. */
  date: IsoDate;
  customaryDate: IsoDate;
  /** True for a Paidust that is on `date` or the day before, until the family gives its day. */
  isUndecided?: boolean;
};
type DatesById = Record<string, IsoDate>;

const MIN_DAYS_TO_MASISO = 15;
/** More than a year, because a stored Roj can be some days after the Roj of the date of death. */
const MAX_DAYS_TO_VARSI = MIN_DAYS_TO_MASISO + 366;
const IDS_WITH_SIROZA = ['masiso', 'chhamsi', 'varsi'];

function computeFirstYearDates(event: EventContent): DatesById {
  const deathDate = getSunriseDate(event);
  const range = {
    startDate: addDays(deathDate, MIN_DAYS_TO_MASISO),
    endDate: addDays(deathDate, MAX_DAYS_TO_VARSI),
  };
  const dates: DatesById = {
    dasmu: addDays(deathDate, 9),
    varsi: getItemAt(listYearlyParsiDates(getEventParsiDay(event), event.reckoning, range), 0),
  };
  const rojIndex = getMonthlyRojIndex(event);
  if (rojIndex !== null) {
    const monthlyDates = listMonthlyRojDates(rojIndex, event.reckoning, range);
    dates.masiso = getItemAt(monthlyDates, 0);
    dates.chhamsi = getItemAt(monthlyDates, 5);
  }
  return dates;
}

/** A date before `event.date`, which an import or a merge can bring, is ignored. */
export function findFamilyDate(event: EventContent, id: string): IsoDate | undefined {
  const { date } = getArrangement(event, id);
  return date !== undefined && date >= event.date ? date : undefined;
}

function buildObservance(event: EventContent, id: string, customaryDate: IsoDate): Observance {
  return { id, customaryDate, date: findFamilyDate(event, id) ?? customaryDate };
}

/** The Paidust has no single customary day to differ from. */
export function isDateChanged({ id, date, customaryDate }: Observance): boolean {
  return id !== 'paidust' && date !== customaryDate;
}

/** Lists Paidust through Chaharum in the order of their times of day, which a sort by date keeps. */
function listFirstDayCeremonies(event: EventContent): Observance[] {
  const deathDate = getSunriseDate(event);
  const paidust = {
    ...buildObservance(event, 'paidust', addDays(deathDate, 1)),
    // After a death before sunrise, `deathDate` has no daylight left.
    isUndecided: !event.isBeforeSunrise && findFamilyDate(event, 'paidust') === undefined,
  };
  const saroshEvenings = SAROSH_IDS.map((id, index) =>
    buildObservance(event, id, addDays(deathDate, index)),
  ).filter(({ id, date }) => date >= paidust.date || findFamilyDate(event, id) !== undefined);
  const uthamna = buildObservance(event, 'uthamna', addDays(deathDate, 2));
  return [
    buildObservance(event, 'dawnUthamna', addDays(uthamna.date, 1)),
    buildObservance(event, 'chaharum', addDays(deathDate, 3)),
    paidust,
    uthamna,
    ...saroshEvenings,
  ];
}

/** A Siroza is the day before its ceremony, also when the family has moved that ceremony, but not before the death. */
function listCeremonies(event: EventContent, firstYearDates: DatesById): Observance[] {
  const ceremonies = Object.entries(firstYearDates).map(([id, date]) => buildObservance(event, id, date));
  const sirozas = ceremonies
    .filter(({ id }) => IDS_WITH_SIROZA.includes(id))
    .map(({ id, date }) =>
      buildObservance(event, `${id}Siroza`, date > event.date ? addDays(date, -1) : date),
    );
  return [...listFirstDayCeremonies(event), ...ceremonies, ...sirozas];
}

/** Lists each Baj and monthly Roj whose customary date is in `range` and is not in `firstYearDates`. */
function listRepeats(event: EventContent, firstYearDates: DatesById, range: DateRange): Observance[] {
  const ceremonyDates = Object.values(firstYearDates);
  const earliestDate = firstYearDates.masiso ?? firstYearDates.varsi ?? event.date;
  const buildRepeats = (idPrefix: string, dates: IsoDate[]) =>
    dates
      .filter(date => date >= earliestDate && !ceremonyDates.includes(date))
      .map(date => buildObservance(event, `${idPrefix}-${date}`, date));

  const bajDates = listYearlyParsiDates(getEventParsiDay(event), event.reckoning, range);
  const rojIndex = getMonthlyRojIndex(event);
  const lastMonthlyDate = event.repeat === 'monthlyRoj' ? range.endDate : firstYearDates.varsi;
  if (rojIndex === null || lastMonthlyDate === undefined) {
    return buildRepeats('baj', bajDates);
  }
  const monthlyDates = listMonthlyRojDates(rojIndex, event.reckoning, range).filter(
    date => date <= lastMonthlyDate && !bajDates.includes(date),
  );
  return [...buildRepeats('baj', bajDates), ...buildRepeats('monthlyRoj', monthlyDates)];
}

/**
 * Widens `range` to the customary date of each observance that was moved to within a day of it, because a Siroza and
 * the dawn Uthamna move with their ceremony.
 */
function widenToCustomaryDates(event: EventContent, range: DateRange): DateRange {
  const customaryDates = listFamilyDates(event)
    .filter(([, date]) => addDays(date, 1) >= range.startDate && addDays(date, -1) <= range.endDate)
    .map(([id]) => parseCustomaryDate(id) ?? event.date);
  const dates = [range.startDate, range.endDate, ...customaryDates].sort();
  return { startDate: getItemAt(dates, 0), endDate: getItemAt(dates, dates.length - 1) };
}

/** Lists, in order, Paidust through Varsi. There are none when the year of death is not known. */
export function listFirstYearCeremonies(event: EventContent): Observance[] {
  return event.isYearKnown ? listCeremonies(event, computeFirstYearDates(event)).sort(compareByDate) : [];
}

/** Lists the observances whose date or customary date is in `range`, in no particular order. */
export function listCandidateObservances(event: EventContent, range: DateRange): Observance[] {
  const searchRange = widenToCustomaryDates(event, range);
  // Without a year of death there is no first year, and `event.date` is itself a Baj.
  const includesFirstYear =
    event.isYearKnown && countDaysBetween(event.date, searchRange.startDate) <= MAX_DAYS_TO_VARSI;
  const firstYearDates = includesFirstYear ? computeFirstYearDates(event) : {};
  return [
    ...(includesFirstYear ? listCeremonies(event, firstYearDates) : []),
    ...listRepeats(event, firstYearDates, searchRange),
  ].filter(({ date, customaryDate }) => isInRange(date, range) || isInRange(customaryDate, range));
}

/** Lists, in order, the observances of a remembrance in `range`, with the family's own dates applied. */
export function listObservances(event: EventContent, range: DateRange): Observance[] {
  return listCandidateObservances(event, range)
    .filter(({ date, isUndecided }) => !isUndecided && date >= event.date && isInRange(date, range))
    .sort(compareByDate);
}

export function buildObservanceOccurrence(event: EventContent, { id, date }: Observance): EventOccurrence {
  return { kind: 'event', date, event, basis: 'observance', observanceId: id };
}
