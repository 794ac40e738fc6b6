import { FESTIVALS } from '../../data/festivals';
import { FIRE_TEMPLES, type FireTemple } from '../../data/fireTemples';
import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate, NamedDay, Reckoning } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { formatDate } from '../calendar/dateFormat';
import { buildIsoDate, countDaysBetween, getYear } from '../calendar/isoDate';
import { formatParsiDay, formatWithReckoning, getDayName } from '../calendar/parsiNames';
import { formatPlaceName } from '../cities/cityText';
import { formatList } from '../text';
import { getDayMeaning } from './dayMeaning';
import { findCelebratedRojIndex } from './festivalRules';

type FestivalText = { name: string; summary: string; description: string };

/** A year in which every month and day exists. */
const LEAP_YEAR = 2000;

function describeMuktad({ durationDays }: FestivalRule, t: Translator): FestivalText {
  return {
    name: t('festivals.muktad.name'),
    summary: t('festivals.muktad.summary'),
    description: t(
      durationDays === 10 ? 'festivals.muktad.tenDayDescription' : 'festivals.muktad.eighteenDayDescription',
    ),
  };
}

function describeRojCelebration(roj: NamedDay, t: Translator): FestivalText {
  const { meaning, significance } = getDayMeaning(roj, t);
  return {
    name: t('festivals.rojCelebration', { roj: getDayName(roj, t) }),
    summary: meaning,
    description: significance,
  };
}

function buildFestivalText(translateField: (field: keyof FestivalText) => string): FestivalText {
  return {
    name: translateField('name'),
    summary: translateField('summary'),
    description: translateField('description'),
  };
}

export function getTempleName({ name, gujaratiName }: FireTemple, t: Translator): string {
  return t.language === 'en' ? name : gujaratiName;
}

export function describeFestival(rule: FestivalRule, t: Translator): FestivalText {
  if (rule.id === 'muktad') {
    return describeMuktad(rule, t);
  }
  const rojIndex = findCelebratedRojIndex(rule);
  const roj: NamedDay | undefined = rojIndex === undefined ? undefined : { kind: 'roj', rojIndex };
  const festival = FESTIVALS.find(({ id }) => id === rule.id);
  if (festival) {
    const values = roj && { roj: getDayName(roj, t) };
    return buildFestivalText(field => t(`festivals.byId.${festival.id}.${field}`, values));
  }
  if (roj) {
    return describeRojCelebration(roj, t);
  }
  const temple = FIRE_TEMPLES.find(({ id }) => id === rule.id);
  if (!temple) {
    throw new RangeError(`rule.id (${rule.id}) must name a festival, a Roj celebration or a fire temple`);
  }
  const values = { temple: getTempleName(temple, t), city: formatPlaceName(temple.city, t) };
  return buildFestivalText(field => t(`festivals.templeSalgreh.${field}`, values));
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
 * Returns "In 4 days", "Today", "Today, day 3 of 10" or "Until sunrise" for a `range` that is not over.
 * `rojDate` is the date of the running Parsi day, which before sunrise is the day before `today`.
 */
export function formatCountdown(
  { startDate, endDate }: DateRange,
  { today, rojDate }: { today: IsoDate; rojDate: IsoDate },
  t: Translator,
): string {
  if (rojDate < startDate) {
    const dayCount = countDaysBetween(today, startDate);
    if (dayCount > 1) {
      return t('festivals.countdown.inDays', { count: dayCount });
    }
    return t(dayCount === 0 ? 'festivals.countdown.fromSunrise' : 'dates.tomorrow');
  }
  const isBeforeSunrise = rojDate < today;
  if (startDate === endDate) {
    return t(isBeforeSunrise ? 'festivals.countdown.untilSunrise' : 'dates.today');
  }
  return t(isBeforeSunrise ? 'festivals.countdown.underWayUntilSunrise' : 'festivals.countdown.underWay', {
    dayNumber: countDaysBetween(startDate, rojDate) + 1,
    dayCount: countDaysBetween(startDate, endDate) + 1,
  });
}
