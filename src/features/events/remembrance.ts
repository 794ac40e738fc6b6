import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { listMonthlyRojDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, compareByDate, countDaysBetween, isInRange } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { getEventParsiDay, getMonthlyRojIndex, getSunriseDate } from './eventDay';
import { parseCustomaryDate } from './observanceNames';

/** `date` differs from `customaryDate` when the family has changed it. */
export type Observance = { id: string; date: IsoDate; customaryDate: IsoDate };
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
    uthamna: addDays(deathDate, 2),
    chaharum: addDays(deathDate, 3),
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

/** An override before `event.date`, which an import or a merge can bring, is ignored. */
function buildObservance(event: EventContent, id: string, customaryDate: IsoDate): Observance {
  const overrideDate = event.observanceDateOverrides[id];
  const isOverridden = overrideDate !== undefined && overrideDate >= event.date;
  return { id, customaryDate, date: isOverridden ? overrideDate : customaryDate };
}

/** A Siroza is the day before its ceremony, also when the family has moved that ceremony, but not before the death. */
function listCeremonies(event: EventContent, firstYearDates: DatesById): Observance[] {
  const ceremonies = Object.entries(firstYearDates).map(([id, date]) => buildObservance(event, id, date));
  const sirozas = ceremonies
    .filter(({ id }) => IDS_WITH_SIROZA.includes(id))
    .map(({ id, date }) =>
      buildObservance(event, `${id}Siroza`, date > event.date ? addDays(date, -1) : date),
    );
  return [...ceremonies, ...sirozas];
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

/** Widens `range` to the customary date of each observance that was moved, or whose Siroza was moved, into it. */
function widenToCustomaryDates(event: EventContent, range: DateRange): DateRange {
  const customaryDates = Object.entries(event.observanceDateOverrides)
    .filter(([, date]) => isInRange(date, range) || isInRange(addDays(date, -1), range))
    .map(([id]) => parseCustomaryDate(id) ?? event.date);
  const dates = [range.startDate, range.endDate, ...customaryDates].sort();
  return { startDate: getItemAt(dates, 0), endDate: getItemAt(dates, dates.length - 1) };
}

/** Lists, in order, Uthamna through Varsi. There are none when the year of death is not known. */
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
    ...listCeremonies(event, firstYearDates),
    ...listRepeats(event, firstYearDates, searchRange),
  ].filter(({ date, customaryDate }) => isInRange(date, range) || isInRange(customaryDate, range));
}

/** Lists, in order, the observances of a remembrance in `range`, with the family's own dates applied. */
export function listObservances(event: EventContent, range: DateRange): Observance[] {
  return listCandidateObservances(event, range)
    .filter(({ date }) => date >= event.date && isInRange(date, range))
    .sort(compareByDate);
}
