import type { DateRange, IsoDate, Reckoning } from '../../types/calendar';
import type { FestivalOccurrence, FestivalRule } from '../../types/festival';
import { listMonthlyRojDates, listYearlyGregorianDates, listYearlyParsiDates } from '../calendar/dateSeries';
import { addDays, isInRange } from '../calendar/isoDate';

/** Lists, in order, the dates in `range` on which `rule` begins. */
export function listFestivalStartDates(
  rule: FestivalRule,
  range: DateRange,
  userReckoning: Reckoning,
): IsoDate[] {
  const reckoning = rule.reckoning ?? userReckoning;
  switch (rule.kind) {
    case 'parsiDate':
    case 'rojEqualsMah':
      return listYearlyParsiDates(rule.day, reckoning, range);
    case 'gregorianFixed':
      return listYearlyGregorianDates(rule.gregorianMonth, rule.gregorianDay, range);
    case 'everyMonthRoj':
      return rule.rojIndexes.flatMap(rojIndex => listMonthlyRojDates(rojIndex, reckoning, range)).sort();
  }
}

/** Lists each day of `rule` in `range`, including the rest of a festival that began before it. */
export function listFestivalOccurrences(
  rule: FestivalRule,
  range: DateRange,
  userReckoning: Reckoning,
): FestivalOccurrence[] {
  const startRange = { startDate: addDays(range.startDate, 1 - rule.durationDays), endDate: range.endDate };
  const occurrences: FestivalOccurrence[] = [];
  for (const startDate of listFestivalStartDates(rule, startRange, userReckoning)) {
    for (let dayNumber = 1; dayNumber <= rule.durationDays; dayNumber++) {
      occurrences.push({ kind: 'festival', date: addDays(startDate, dayNumber - 1), rule, dayNumber });
    }
  }
  return occurrences.filter(({ date }) => isInRange(date, range));
}
