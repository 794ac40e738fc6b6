// Expresses Divo's dates with RRULE, EXDATE and single events only, because calendar apps differ in
// their support for RDATE and BYYEARDAY.
import type { DateRange, IsoDate, Reckoning } from '../../../types/calendar';
import { listYearlyGregorianDates, listYearlyParsiDates } from '../../calendar/dateSeries';
import { getDayOfMonth, getMonth, getYear, isLeapYear, SELECTABLE_RANGE } from '../../calendar/isoDate';
import { convertToParsiDate } from '../../calendar/parsiDate';
import type { RecurrenceRule } from '../jcal';

/** A rule, and the dates that it generates in the compared range. */
type Recurrence = { rule: RecurrenceRule; dates: IsoDate[] };

export type Candidate = Recurrence & { key: string; summary: string };
type Instance = { key: string; summary: string; date: IsoDate };

/** One VEVENT, which starts on `date`. */
export type Series = Instance & { rule?: RecurrenceRule; excludedDates?: IsoDate[] };

/**
 * Returns a year of 365 days, from `minYear` on, which therefore holds each yearly repeat exactly once.
 * Fasli dates in March differ in each leap year, so they are compared up to the last selectable year.
 */
export function findReferenceYear(minYear: number, reckoning: Reckoning): DateRange {
  const firstYear = reckoning === 'fasli' ? Math.max(minYear, getYear(SELECTABLE_RANGE.endDate)) : minYear;
  const year = isLeapYear(firstYear) ? firstYear + 1 : firstYear;
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function buildGregorianRule(date: IsoDate): RecurrenceRule {
  return date.endsWith('-02-29') ? { freq: 'YEARLY', bymonth: 2, bymonthday: -1 } : { freq: 'YEARLY' };
}

export function buildGregorianRecurrence(date: IsoDate, range: DateRange): Recurrence {
  return {
    rule: buildGregorianRule(date),
    dates: listYearlyGregorianDates(getMonth(date), getDayOfMonth(date), range),
  };
}

/** Returns the yearly recurrence of the Parsi day of `date`, which must be in the reference year. */
export function buildParsiRecurrence(date: IsoDate, reckoning: Reckoning, range: DateRange): Recurrence {
  if (reckoning === 'fasli') {
    return buildGregorianRecurrence(date, range);
  }
  return {
    rule: { freq: 'DAILY', interval: 365 },
    dates: listYearlyParsiDates(convertToParsiDate(date, reckoning), reckoning, range),
  };
}

/** Returns a key that distinguishes the yearly series of a monthly repeat. */
export function getParsiDayKey(date: IsoDate, reckoning: Reckoning): string {
  const day = convertToParsiDate(date, reckoning);
  return day.kind === 'roj' ? `roj-${day.rojIndex}-mah-${day.mahIndex}` : `gatha-${day.gathaIndex}`;
}

/**
 * Covers `instances` exactly. Each candidate takes the instances that have its summary and one of its
 * dates, and excludes its other dates. An instance that no candidate takes is a single event.
 */
export function groupIntoSeries(instances: Instance[], candidates: Candidate[]): Series[] {
  const remainingInstances = new Map(instances.map(instance => [instance.date + instance.summary, instance]));
  const repeatingSeries: Series[] = [];
  for (const { key, summary, rule, dates } of candidates) {
    const startDate = dates.find(date => remainingInstances.has(date + summary));
    if (startDate !== undefined) {
      const excludedDates = dates.filter(date => date > startDate && !remainingInstances.has(date + summary));
      repeatingSeries.push({ key, summary, date: startDate, rule, excludedDates });
      dates.forEach(date => remainingInstances.delete(date + summary));
    }
  }
  return [...repeatingSeries, ...remainingInstances.values()];
}
