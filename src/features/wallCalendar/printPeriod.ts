import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate, Reckoning } from '../../types/calendar';
import { formatDate } from '../calendar/dateFormat';
import { addDays, buildIsoDate, getMonth, getYear } from '../calendar/isoDate';
import { convertToIsoDate, getParsiYear } from '../calendar/parsiDate';
import { getPageRange } from '../calendarPage/pageRange';

export const PERIOD_UNITS = ['month', 'year', 'parsiYear'] as const;

/** The month or year that contains `date`. */
export type PrintPeriod = { unit: (typeof PERIOD_UNITS)[number]; date: IsoDate; reckoning: Reckoning };

const MONTHS_PER_YEAR = 12;

/** Returns the first date of the period that is `periodCount` periods after `period`. */
export function addPeriods({ unit, date, reckoning }: PrintPeriod, periodCount: number): IsoDate {
  switch (unit) {
    case 'month':
      return buildIsoDate(getYear(date), getMonth(date) + periodCount, 1);
    case 'year':
      return buildIsoDate(getYear(date) + periodCount, 1, 1);
    case 'parsiYear': {
      const year = getParsiYear(date, reckoning) + periodCount;
      return convertToIsoDate({ kind: 'roj', year, mahIndex: 1, rojIndex: 1 }, reckoning);
    }
  }
}

/** Returns the whole Gregorian months that overlap `period`. */
export function getPrintedRange(period: PrintPeriod): DateRange {
  return {
    startDate: getPageRange(addPeriods(period, 0), 'month').startDate,
    endDate: getPageRange(addDays(addPeriods(period, 1), -1), 'month').endDate,
  };
}

export function countPages(period: PrintPeriod): number {
  const { startDate, endDate } = getPrintedRange(period);
  return (
    (getYear(endDate) - getYear(startDate)) * MONTHS_PER_YEAR + getMonth(endDate) - getMonth(startDate) + 1
  );
}

/** Returns "August 2026", "2026" or "1396 YZ". */
export function formatPeriod({ unit, date, reckoning }: PrintPeriod, t: Translator): string {
  switch (unit) {
    case 'month':
      return formatDate(date, 'monthAndYear', t);
    case 'year':
      return String(getYear(date));
    case 'parsiYear':
      return t('dates.parsi.year', { year: getParsiYear(date, reckoning) });
  }
}

/** Returns "2026-08", "2026" or "1396-yz", for a file name. */
export function serializePeriod({ unit, date, reckoning }: PrintPeriod): string {
  return {
    month: date.slice(0, 7),
    year: date.slice(0, 4),
    parsiYear: `${getParsiYear(date, reckoning)}-yz`,
  }[unit];
}
