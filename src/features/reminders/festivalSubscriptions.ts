import type { DateRange, Reckoning } from '../../types/calendar';
import type { FestivalOccurrence, FestivalRule } from '../../types/festival';
import type { Settings } from '../../types/settings';
import { listFestivalStartDates } from '../festivals/festivalOccurrences';
import { findCelebratedRojIndex, findFestivalRule, getSalgrehRule } from '../festivals/festivalRules';

export type FestivalSubscription = {
  rule: FestivalRule;
  reckoning: Reckoning;
  minutesBefore: number;
  /** The Parab of a monthly Roj, if it has its own reminder. That reminder is the only one for its date. */
  excludedRule: FestivalRule | null;
};

function findExcludedRule(rule: FestivalRule, subscribedIds: string[]): FestivalRule | null {
  const rojIndex = findCelebratedRojIndex(rule);
  const salgrehRule = rojIndex === undefined ? rule : getSalgrehRule(rojIndex);
  return salgrehRule !== rule && subscribedIds.includes(salgrehRule.id) ? salgrehRule : null;
}

/** Lists the festivals whose reminder is on, and the followed temples. */
export function listFestivalSubscriptions(settings: Settings): FestivalSubscription[] {
  const reminders = [
    ...settings.festivalReminders.filter(({ enabled }) => enabled),
    ...settings.followedTempleIds.map(festivalId => ({
      festivalId,
      minutesBefore: settings.defaultReminderMinutes,
    })),
  ];
  const subscribedIds = reminders.map(({ festivalId }) => festivalId);
  return reminders.flatMap(({ festivalId, minutesBefore }) => {
    const rule = findFestivalRule(festivalId, settings);
    if (!rule) {
      return [];
    }
    const reckoning = rule.reckoning ?? settings.reckoning;
    return { rule, reckoning, minutesBefore, excludedRule: findExcludedRule(rule, subscribedIds) };
  });
}

/** Lists the first day of each occurrence that begins in `range`. */
export function expandSubscription(
  { rule, reckoning, excludedRule }: FestivalSubscription,
  range: DateRange,
): FestivalOccurrence[] {
  const excludedDates = excludedRule ? listFestivalStartDates(excludedRule, range, reckoning) : [];
  return listFestivalStartDates(rule, range, reckoning)
    .filter(date => !excludedDates.includes(date))
    .map(date => ({ kind: 'festival', date, rule, dayNumber: 1 }));
}
