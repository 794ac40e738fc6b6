import type { IsoDate, ParsiDate, ParsiDay, Reckoning } from '../../types/calendar';
import { DAY_MS } from './durations';
import { convertFromEpochDay, convertToEpochDay, getYear, isIsoDate } from './isoDate';

export const ROJ_COUNT = 30;
export const MAH_COUNT = 12;
const ROJ_DAYS_PER_YEAR = ROJ_COUNT * MAH_COUNT;
const DAYS_PER_YEAR = 365;

/** Roj Hormazd, Mah Farvardin of `ANCHOR_YEAR` in the reckonings that have no leap day. */
const ANCHOR_EPOCH_DAYS = {
  shenshai: convertToEpochDay('2024-08-15'),
  kadmi: convertToEpochDay('2024-07-16'),
};
const ANCHOR_YEAR = 1394;

/** Fasli year N starts on 21 March of Gregorian year N + 631. */
const FASLI_YEAR_OFFSET = 631;

function getNewYearEpochDay(year: number, reckoning: Reckoning): number {
  return reckoning === 'fasli'
    ? Date.UTC(year + FASLI_YEAR_OFFSET, 2, 21) / DAY_MS
    : ANCHOR_EPOCH_DAYS[reckoning] + (year - ANCHOR_YEAR) * DAYS_PER_YEAR;
}

/** Returns the Yazdegardi year that contains `date`. */
export function getParsiYear(date: IsoDate, reckoning: Reckoning): number {
  if (reckoning === 'fasli') {
    const isBeforeNewYear = date.slice(5) < '03-21';
    return getYear(date) - FASLI_YEAR_OFFSET - (isBeforeNewYear ? 1 : 0);
  }
  return ANCHOR_YEAR + Math.floor((convertToEpochDay(date) - ANCHOR_EPOCH_DAYS[reckoning]) / DAYS_PER_YEAR);
}

/** Returns 6 for a Fasli year that contains 29 February, and otherwise 5. */
export function countGathaDays(year: number, reckoning: Reckoning): number {
  return getNewYearEpochDay(year + 1, reckoning) - getNewYearEpochDay(year, reckoning) - ROJ_DAYS_PER_YEAR;
}

/** Returns the Parsi date that begins at sunrise on `date`. */
export function convertToParsiDate(date: IsoDate, reckoning: Reckoning): ParsiDate {
  if (!isIsoDate(date)) {
    throw new RangeError(`date (${date}) must be an existing date in the form YYYY-MM-DD`);
  }
  const year = getParsiYear(date, reckoning);
  const dayOffset = convertToEpochDay(date) - getNewYearEpochDay(year, reckoning);
  if (dayOffset >= ROJ_DAYS_PER_YEAR) {
    return { kind: 'gatha', year, gathaIndex: dayOffset - ROJ_DAYS_PER_YEAR + 1 };
  }
  return {
    kind: 'roj',
    year,
    mahIndex: Math.floor(dayOffset / ROJ_COUNT) + 1,
    rojIndex: (dayOffset % ROJ_COUNT) + 1,
  };
}

function assertIndex(name: string, index: number, maxIndex: number): void {
  if (!Number.isInteger(index) || index < 1 || index > maxIndex) {
    throw new RangeError(`${name} (${index}) must be an integer from 1 to ${maxIndex}`);
  }
}

/** Returns the date on whose sunrise `parsiDate` begins. Throws a RangeError when it does not exist. */
export function convertToIsoDate(parsiDate: ParsiDate, reckoning: Reckoning): IsoDate {
  if (parsiDate.kind === 'gatha') {
    assertIndex('gathaIndex', parsiDate.gathaIndex, countGathaDays(parsiDate.year, reckoning));
  } else {
    assertIndex('mahIndex', parsiDate.mahIndex, MAH_COUNT);
    assertIndex('rojIndex', parsiDate.rojIndex, ROJ_COUNT);
  }
  return convertFromEpochDay(getEpochDayInYear(parsiDate, parsiDate.year, reckoning));
}

/** Returns the epoch day of `day` in `year`. Gatha 6 falls back to Gatha 5 in a year that lacks it. */
export function getEpochDayInYear(day: ParsiDay, year: number, reckoning: Reckoning): number {
  const dayOfYear =
    day.kind === 'roj'
      ? (day.mahIndex - 1) * ROJ_COUNT + day.rojIndex
      : ROJ_DAYS_PER_YEAR + Math.min(day.gathaIndex, countGathaDays(year, reckoning));
  return getNewYearEpochDay(year, reckoning) + dayOfYear - 1;
}
