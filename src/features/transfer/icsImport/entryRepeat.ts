import type { IsoDate } from '../../../types/calendar';
import type { EventRepeat } from '../../../types/event';
import {
  addDays,
  buildIsoDate,
  countDaysBetween,
  getDayOfMonth,
  getMonth,
  getYear,
} from '../../calendar/isoDate';
import { listValues, type JcalComponent, type RecurrenceRule } from '../jcal';
import type { Converted, SkipReason } from '../import/importTypes';

const PARSI_YEAR_DAYS = 365;
/** Keeps the last date of a rule with a very large COUNT within four-digit years. */
const MAX_REPEAT_COUNT = 1000;

/** Returns whether a yearly repeat from `date` always falls on the last day of its month. */
function isLastDayInEveryYear(date: IsoDate): boolean {
  return getDayOfMonth(addDays(date, 1)) === 1 && !date.endsWith('-02-28');
}

/** Returns the repeat that gives the same dates as `rule`, apart from its end, or null when none does. */
function matchRepeat(rule: RecurrenceRule, startDate: IsoDate): EventRepeat | null {
  const { freq, interval = 1, bymonth, bymonthday, count, until, wkst, ...otherParts } = rule;
  // A trailing semicolon is parsed as a part with no value.
  if (Object.values(otherParts).some(value => value !== undefined)) {
    return null;
  }
  if (freq === 'DAILY' && interval === PARSI_YEAR_DAYS && !bymonth && !bymonthday) {
    return 'yearlyParsi';
  }
  const isYearly = (freq === 'YEARLY' && interval === 1) || (freq === 'MONTHLY' && interval === 12);
  const isSameMonth = !bymonth || bymonth === getMonth(startDate);
  const isSameDay =
    !bymonthday ||
    bymonthday === getDayOfMonth(startDate) ||
    (bymonthday === -1 && isLastDayInEveryYear(startDate));
  return isYearly && isSameMonth && isSameDay ? 'yearlyGregorian' : null;
}

/** Returns the date after which `rule` has no occurrence, or null when it never ends. */
function getEndDate({ freq, count, until }: RecurrenceRule, startDate: IsoDate): IsoDate | null {
  if (!count) {
    const untilDate = until?.slice(0, 10) ?? null;
    // Exchange writes an endless yearly rule with its start, in UTC, as UNTIL.
    const endsAtStart = untilDate !== null && Math.abs(countDaysBetween(startDate, untilDate)) <= 1;
    return freq === 'YEARLY' && endsAtStart ? null : untilDate;
  }
  const yearCount = Math.min(count, MAX_REPEAT_COUNT) - 1;
  return freq === 'DAILY'
    ? addDays(startDate, yearCount * PARSI_YEAR_DAYS)
    : buildIsoDate(getYear(startDate) + yearCount, getMonth(startDate), getDayOfMonth(startDate));
}

/** Lists the date part of each value of the properties called `name`. */
export function listPropertyDates(entry: JcalComponent, name: string): IsoDate[] {
  return listValues(entry, name).map(value => String(value).slice(0, 10));
}

/** `startDate` is the date of DTSTART as the file states it. */
export function convertRepeat(
  entry: JcalComponent,
  startDate: IsoDate,
  today: IsoDate,
): Converted<{ repeat: EventRepeat }> | SkipReason {
  const [rule, ...otherRules] = listValues(entry, 'rrule') as RecurrenceRule[];
  if (otherRules.length > 0 || listPropertyDates(entry, 'rdate').some(date => date !== startDate)) {
    return 'unsupportedRepeat';
  }
  if (rule === undefined || rule.count === 1) {
    return { repeat: 'none', adjustments: [] };
  }
  const repeat = matchRepeat(rule, startDate);
  if (repeat === null) {
    return 'unsupportedRepeat';
  }
  const endDate = getEndDate(rule, startDate);
  if (endDate === null) {
    return { repeat, adjustments: [] };
  }
  if (endDate < addDays(startDate, PARSI_YEAR_DAYS)) {
    return { repeat: 'none', adjustments: [] };
  }
  return endDate < today ? 'endedRepeat' : { repeat, adjustments: ['ignoredRepeatEnd'] };
}
