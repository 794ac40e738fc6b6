import type { DateRange, IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { listMonthlyRojDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, compareByDate, countDaysBetween, isInRange } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { getEventParsiDay, getMonthlyRojIndex, getSunriseDate } from './eventDay';

export type Observance = { id: string; date: IsoDate };
type DatesById = Record<string, IsoDate>;

const MIN_DAYS_TO_MASISO = 15;
const MAX_DAYS_TO_VARSI = 366;
const IDS_WITH_SIROZA = ['masiso', 'chhamsi', 'varsi'];

function computeFirstYearDates(event: EventContent): DatesById {
  const deathDate = getSunriseDate(event);
  const range = {
    startDate: addDays(deathDate, MIN_DAYS_TO_MASISO),
    endDate: addDays(deathDate, MIN_DAYS_TO_MASISO + MAX_DAYS_TO_VARSI),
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

/** Lists the first-year ceremonies, and each Baj and monthly Roj of `range` that is not one of them. */
function listCustomaryObservances(event: EventContent, range: DateRange): Observance[] {
  // Without a year of death there is no first year, and `event.date` is itself a Baj.
  const includesFirstYear =
    event.isYearKnown && countDaysBetween(event.date, range.startDate) <= MAX_DAYS_TO_VARSI;
  const firstYearDates = includesFirstYear ? computeFirstYearDates(event) : {};
  const observances = Object.entries(firstYearDates).map(([id, date]) => ({ id, date }));
  const earliestRepeatDate = firstYearDates.masiso ?? firstYearDates.varsi ?? event.date;

  function addRepeats(idPrefix: string, dates: IsoDate[]): void {
    for (const date of dates) {
      if (date >= earliestRepeatDate && !observances.some(observance => observance.date === date)) {
        observances.push({ id: `${idPrefix}-${date}`, date });
      }
    }
  }

  addRepeats('baj', listYearlyParsiDates(getEventParsiDay(event), event.reckoning, range));
  const rojIndex = getMonthlyRojIndex(event);
  const lastMonthlyDate = event.repeat === 'monthlyRoj' ? range.endDate : firstYearDates.varsi;
  if (rojIndex !== null && lastMonthlyDate !== undefined) {
    addRepeats(
      'monthlyRoj',
      listMonthlyRojDates(rojIndex, event.reckoning, {
        startDate: range.startDate,
        endDate: lastMonthlyDate,
      }),
    );
  }
  return observances;
}

/** Lists, in order, the observances of a remembrance in `range`, with the family's own dates applied. */
export function listObservances(event: EventContent, range: DateRange): Observance[] {
  const overrides = event.observanceDateOverrides;
  const isCustomary = ({ id }: Observance) => overrides[id] === undefined;
  const observances = [
    ...listCustomaryObservances(event, range).filter(isCustomary),
    ...Object.entries(overrides).map(([id, date]) => ({ id, date })),
  ];
  const sirozas = observances
    .filter(({ id }) => IDS_WITH_SIROZA.includes(id))
    .map(({ id, date }) => ({ id: `${id}Siroza`, date: addDays(date, -1) }))
    .filter(isCustomary);
  return [...observances, ...sirozas]
    .filter(({ date }) => date >= event.date && isInRange(date, range))
    .sort(compareByDate);
}
