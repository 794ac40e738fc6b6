import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate, Reckoning } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { formatDate } from '../calendar/dateFormat';
import { buildIsoDate, countDaysBetween, getYear, isInRange } from '../calendar/isoDate';
import { formatParsiDay, formatWithReckoning, getDayName } from '../calendar/parsiNames';
import { formatList } from '../text';
import { findCelebratedRojIndex } from './festivalRules';

/** A year in which every month and day exists. */
const LEAP_YEAR = 2000;

export function formatFestivalName(rule: FestivalRule, t: Translator): string {
  const rojIndex = rule.kind === 'everyMonthRoj' ? findCelebratedRojIndex(rule) : undefined;
  return rojIndex === undefined
    ? rule.name
    : t('festivals.rojCelebration', { roj: getDayName({ kind: 'roj', rojIndex }, t) });
}

/** Returns "Roj Adar, Mah Adar" or the like. A reckoning other than `userReckoning` is named. */
export function formatDateRule(rule: FestivalRule, userReckoning: Reckoning, t: Translator): string {
  switch (rule.kind) {
    case 'gregorianFixed': {
      const date = buildIsoDate(LEAP_YEAR, rule.gregorianMonth, rule.gregorianDay);
      return t('festivals.dateRules.everyYear', { date: formatDate(date, 'dayAndMonth', t) });
    }
    case 'everyMonthRoj': {
      const rojNames = rule.rojIndexes.map(rojIndex => getDayName({ kind: 'roj', rojIndex }, t));
      return rojNames.length > 1
        ? t('festivals.dateRules.severalRoj', { names: formatList(rojNames, t) })
        : t('festivals.dateRules.everyMah');
    }
    default: {
      const dayText = formatParsiDay(rule.day, t);
      const text =
        rule.durationDays > 1 ? t('dates.daysFrom', { count: rule.durationDays, date: dayText }) : dayText;
      const reckoning = rule.reckoning ?? userReckoning;
      return reckoning === userReckoning ? text : formatWithReckoning(text, reckoning, t);
    }
  }
}

/** Returns "Thu, 15 Aug 2024" for one day, and "Mon, 5 Aug to Wed, 14 Aug 2024" for several. */
export function formatFestivalDates({ startDate, endDate }: DateRange, t: Translator): string {
  const endText = formatDate(endDate, 'medium', t);
  if (startDate === endDate) {
    return endText;
  }
  const startText = formatDate(startDate, getYear(startDate) === getYear(endDate) ? 'short' : 'medium', t);
  return t('dates.range', { startDate: startText, endDate: endText });
}

/**
 * Returns "In 4 days", "Today" or "Today, day 3 of 10". A `range` that ended yesterday reads
 * "Until sunrise", because it is listed only while its last Parsi day is running.
 */
export function formatCountdown(range: DateRange, today: IsoDate, t: Translator): string {
  const { startDate, endDate } = range;
  if (endDate < today) {
    return t('festivals.countdown.untilSunrise');
  }
  if (startDate !== endDate && isInRange(today, range)) {
    return t('festivals.countdown.underWay', {
      dayNumber: countDaysBetween(startDate, today) + 1,
      dayCount: countDaysBetween(startDate, endDate) + 1,
    });
  }
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount > 1) {
    return t('festivals.countdown.inDays', { count: dayCount });
  }
  return t(dayCount === 0 ? 'dates.today' : 'dates.tomorrow');
}
