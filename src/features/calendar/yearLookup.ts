import type { DateRange, IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import { convertToAsciiDigits } from '../text';
import { listYearlyParsiDates } from './dateSeries';
import {
  addDays,
  getMonth,
  getYear,
  isInRange,
  listDates,
  SELECTABLE_RANGE,
  SUPPORTED_RANGE,
} from './isoDate';
import { convertToIsoDate } from './parsiDate';

export const GREGORIAN_YEARS = {
  min: getYear(SUPPORTED_RANGE.startDate),
  max: getYear(SUPPORTED_RANGE.endDate),
};

/** The years that lie wholly inside `SUPPORTED_RANGE` in every reckoning. */
export const PARSI_YEARS = { min: 1070, max: 1568 };

/** The years that lie wholly inside `SELECTABLE_RANGE` in every reckoning. */
export const SELECTABLE_PARSI_YEARS = { min: 1270, max: 1468 };

const YEAR_PATTERN = /^(?:yz|ay|ad)?(\d{4})(?:yz|ay|ad|ce)?$/;

/** Reads "1964", "1334 Y.Z." or "૧૩૩૪". Returns NaN for other text. */
function parseYear(yearText: string): number {
  const normalizedText = convertToAsciiDigits(yearText)
    .toLowerCase()
    .replace(/[\s.,]/g, '');
  return Number(YEAR_PATTERN.exec(normalizedText)?.[1]);
}

/** The two spans of years do not overlap, so the number alone tells the calendar. */
function findYearRange(year: number, reckoning: Reckoning): DateRange | null {
  if (year >= GREGORIAN_YEARS.min && year <= GREGORIAN_YEARS.max) {
    return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  }
  if (year >= PARSI_YEARS.min && year <= PARSI_YEARS.max) {
    const getNewYearDate = (parsiYear: number) =>
      convertToIsoDate({ kind: 'roj', year: parsiYear, mahIndex: 1, rojIndex: 1 }, reckoning);
    return { startDate: getNewYearDate(year), endDate: addDays(getNewYearDate(year + 1), -1) };
  }
  return null;
}

/**
 * Lists the dates of `day` in the Gregorian or Yazdegardi year that `yearText` names, or returns null
 * when it names no supported year. A day falls twice in a Gregorian leap year that begins on it.
 */
export function listDatesInYear(day: ParsiDay, yearText: string, reckoning: Reckoning): IsoDate[] | null {
  const range = findYearRange(parseYear(yearText), reckoning);
  return range && listYearlyParsiDates(day, reckoning, range);
}

/**
 * Returns the first date of the Gregorian `month` in the Gregorian or Yazdegardi year that `yearText` names, or null
 * when there is no such selectable date. For the month of a Parsi new year, that is the new year's day.
 */
export function findMonthInYear(month: number, yearText: string, reckoning: Reckoning): IsoDate | null {
  const yearRange = findYearRange(parseYear(yearText), reckoning);
  const date = yearRange && listDates(yearRange).find(yearDate => getMonth(yearDate) === month);
  return date && isInRange(date, SELECTABLE_RANGE) ? date : null;
}
