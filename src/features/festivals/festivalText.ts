import { RECKONING_NAMES } from '../../data/names';
import type { DateRange, IsoDate, NameScript, Reckoning } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { formatDate, formatRelativeDate } from '../calendar/dateFormat';
import { buildIsoDate, countDaysBetween, getYear, isInRange } from '../calendar/isoDate';
import { formatParsiDay, getDayName } from '../calendar/parsiNames';
import { findCelebratedRojIndex } from './festivalRules';

/** A year in which every month and day exists. */
const LEAP_YEAR = 2000;

/** Returns the name of `rule`. A Roj celebration has its Roj name in `script`. */
export function formatFestivalName(rule: FestivalRule, script: NameScript): string {
  const rojIndex = rule.kind === 'everyMonthRoj' ? findCelebratedRojIndex(rule) : undefined;
  return rojIndex === undefined ? rule.name : `${getDayName({ kind: 'roj', rojIndex }, script)} Roj`;
}

/** Returns "Roj Adar, Mah Adar" or the like. A reckoning other than `userReckoning` is named. */
export function formatDateRule(rule: FestivalRule, script: NameScript, userReckoning: Reckoning): string {
  switch (rule.kind) {
    case 'gregorianFixed':
      return `Every ${formatDate(buildIsoDate(LEAP_YEAR, rule.gregorianMonth, rule.gregorianDay), 'dayAndMonth')}`;
    case 'everyMonthRoj': {
      const rojNames = rule.rojIndexes.map(rojIndex => getDayName({ kind: 'roj', rojIndex }, script));
      return rojNames.length > 1 ? `Roj ${rojNames.join(', ')}` : 'Every Mah';
    }
    default: {
      const prefix = rule.durationDays > 1 ? `${rule.durationDays} days from ` : '';
      const reckoning = rule.reckoning ?? userReckoning;
      const suffix = reckoning === userReckoning ? '' : ` (${RECKONING_NAMES[reckoning]})`;
      return prefix + formatParsiDay(rule.day, script) + suffix;
    }
  }
}

/** Returns "Thu, 15 Aug 2024" for one day, and "Mon, 5 Aug to Wed, 14 Aug 2024" for several. */
export function formatFestivalDates({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, 'medium');
  if (startDate === endDate) {
    return endText;
  }
  return `${formatDate(startDate, getYear(startDate) === getYear(endDate) ? 'short' : 'medium')} to ${endText}`;
}

/**
 * Returns "In 4 days", "Today" or "Today, day 3 of 10". A `range` that ended yesterday reads
 * "Until sunrise", because it is listed only while its last Parsi day is running.
 */
export function formatCountdown(range: DateRange, today: IsoDate): string {
  const { startDate, endDate } = range;
  if (endDate < today) {
    return 'Until sunrise';
  }
  if (startDate !== endDate && isInRange(today, range)) {
    return `Today, day ${countDaysBetween(startDate, today) + 1} of ${countDaysBetween(startDate, endDate) + 1}`;
  }
  const relativeDate = formatRelativeDate(startDate, today);
  return relativeDate.charAt(0).toUpperCase() + relativeDate.slice(1);
}
