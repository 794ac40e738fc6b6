import type { Translator } from '../../../i18n/translator';
import type { IsoDate, Reckoning } from '../../../types/calendar';
import type { FestivalRule } from '../../../types/festival';
import type { Settings } from '../../../types/settings';
import { addDays, buildDateRange, getYear, listDates } from '../../calendar/isoDate';
import { convertToParsiDate } from '../../calendar/parsiDate';
import { formatParsiDay, getReckoningName } from '../../calendar/parsiNames';
import { getLocalDate } from '../../calendar/timeZone';
import { listFestivalStartDates } from '../../festivals/festivalOccurrences';
import { findFestivalRule, listCalendarRules } from '../../festivals/festivalRules';
import { describeFestival } from '../../festivals/festivalText';
import { buildUid } from '../icsIdentity';
import { mapWithProgress, type Job } from '../job';
import { serializeCalendar, serializeEntry } from './icsWriter';
import {
  buildParsiRecurrence,
  buildGregorianRecurrence,
  findReferenceYear,
  getParsiDayKey,
  groupIntoSeries,
  type Series,
} from './series';

const DAILY_ROJ_DAY_COUNT = 366;

function listFestivalSeries(
  rule: FestivalRule,
  today: IsoDate,
  userReckoning: Reckoning,
  t: Translator,
): Series[] {
  const reckoning = rule.reckoning ?? userReckoning;
  const referenceYear = findReferenceYear(getYear(today) + 1, reckoning);
  const range = { startDate: addDays(today, 1 - rule.durationDays), endDate: referenceYear.endDate };
  const summary = describeFestival(rule, t).name;
  const candidates = listFestivalStartDates(rule, referenceYear, reckoning).map(date => ({
    key: rule.kind === 'everyMonthRoj' ? getParsiDayKey(date, reckoning) : 'yearly',
    summary,
    ...(rule.kind === 'gregorianFixed'
      ? buildGregorianRecurrence(date, range)
      : buildParsiRecurrence(date, reckoning, range)),
  }));
  const instances = listFestivalStartDates(rule, range, reckoning).map(date => ({
    key: date,
    summary,
    date,
  }));
  return groupIntoSeries(instances, candidates);
}

/** Lists the festivals of Agenda, and any other day that has a reminder. */
function listExportedRules(settings: Settings): FestivalRule[] {
  const agendaRules = listCalendarRules(settings).filter(rule => rule.category !== 'observance');
  const remindedRules = settings.festivalReminders
    .filter(reminder => reminder.enabled)
    .flatMap(reminder => findFestivalRule(reminder.festivalId, settings) ?? []);
  return [...new Map([...agendaRules, ...remindedRules].map(rule => [rule.id, rule])).values()];
}

function listReminderMinutes({ id }: FestivalRule, settings: Settings): number[] {
  if (settings.followedTempleIds.includes(id)) {
    return [settings.defaultReminderMinutes];
  }
  return settings.festivalReminders
    .filter(reminder => reminder.enabled && reminder.festivalId === id)
    .map(reminder => reminder.minutesBefore);
}

function serializeFestival(rule: FestivalRule, settings: Settings, nowMs: number, t: Translator): string {
  const today = getLocalDate(nowMs, settings.city.timeZone);
  const reminders = listReminderMinutes(rule, settings);
  const entries = listFestivalSeries(rule, today, settings.reckoning, t).map(series => ({
    ...series,
    uid: buildUid('festival', rule.id, series.key),
    description: describeFestival(rule, t).summary,
    durationDays: rule.durationDays,
    reminders,
  }));
  return entries.map(entry => serializeEntry(entry, nowMs, t)).join('');
}

function serializeRoj(date: IsoDate, { reckoning }: Settings, nowMs: number, t: Translator): string {
  const parsiDate = convertToParsiDate(date, reckoning);
  const entry = {
    uid: buildUid('roj', date, 'day'),
    date,
    summary: formatParsiDay(parsiDate, t),
    description: t('transfer.ics.rojDescription', {
      year: parsiDate.year,
      reckoning: getReckoningName(reckoning, t),
    }),
  };
  return serializeEntry(entry, nowMs, t);
}

export function* buildFestivalCalendar(settings: Settings, nowMs: number, t: Translator): Job<string> {
  const rules = listExportedRules(settings);
  const texts = yield* mapWithProgress(rules, rule => serializeFestival(rule, settings, nowMs, t));
  return serializeCalendar(t('transfer.ics.festivalCalendar'), texts);
}

export function* buildDailyRojCalendar(settings: Settings, nowMs: number, t: Translator): Job<string> {
  const dates = listDates(buildDateRange(getLocalDate(nowMs, settings.city.timeZone), DAILY_ROJ_DAY_COUNT));
  const texts = yield* mapWithProgress(dates, date => serializeRoj(date, settings, nowMs, t));
  return serializeCalendar(t('transfer.ics.rojCalendar'), texts);
}
