import type { DateRange, IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import { DAY_MS } from './durations';
import { convertFromEpochDay, convertToEpochDay, getYear, isLeapYear } from './isoDate';
import { getEpochDayInYear, getParsiYear, MAH_COUNT, ROJ_COUNT } from './parsiDate';

function selectDatesInRange(epochDays: number[], range: DateRange): IsoDate[] {
  const startDay = convertToEpochDay(range.startDate);
  const endDay = convertToEpochDay(range.endDate);
  return epochDays.filter(epochDay => epochDay >= startDay && epochDay <= endDay).map(convertFromEpochDay);
}

/** Lists each date of `month` and `day` in `range`. 29 February falls back to the 28th. */
export function listYearlyGregorianDates(month: number, day: number, range: DateRange): IsoDate[] {
  const epochDays = [];
  const endYear = getYear(range.endDate);
  for (let year = getYear(range.startDate); year <= endYear; year++) {
    const isMissingLeapDay = month === 2 && day === 29 && !isLeapYear(year);
    epochDays.push(Date.UTC(year, month - 1, isMissingLeapDay ? 28 : day) / DAY_MS);
  }
  return selectDatesInRange(epochDays, range);
}

export function listYearlyParsiDates(day: ParsiDay, reckoning: Reckoning, range: DateRange): IsoDate[] {
  const epochDays = [];
  const endYear = getParsiYear(range.endDate, reckoning);
  for (let year = getParsiYear(range.startDate, reckoning); year <= endYear; year++) {
    epochDays.push(getEpochDayInYear(day, year, reckoning));
  }
  return selectDatesInRange(epochDays, range);
}

export function listMonthlyRojDates(rojIndex: number, reckoning: Reckoning, range: DateRange): IsoDate[] {
  const epochDays = [];
  const endYear = getParsiYear(range.endDate, reckoning);
  for (let year = getParsiYear(range.startDate, reckoning); year <= endYear; year++) {
    const firstEpochDay = getEpochDayInYear({ kind: 'roj', mahIndex: 1, rojIndex }, year, reckoning);
    for (let mahOffset = 0; mahOffset < MAH_COUNT; mahOffset++) {
      epochDays.push(firstEpochDay + mahOffset * ROJ_COUNT);
    }
  }
  return selectDatesInRange(epochDays, range);
}
