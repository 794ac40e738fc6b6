import type { IsoDate, ParsiDay } from '../../types/calendar';
import { EVENT_REPEATS, type EventContent, type EventRepeat, type EventType } from '../../types/event';
import type { Settings } from '../../types/settings';
import { addDays } from '../calendar/isoDate';
import { isFamilyEventType } from '../family/sharingDefaults';
import { convertEditedReminders, getDefaultReminders } from '../reminders/leadTimes';
import {
  buildDayAndMonthFields,
  buildYearlessStart,
  computeParsiIndexes,
  convertToParsiIndexes,
  findLatestAnniversary,
  getEventParsiDay,
  isBirthOrDeath,
} from './eventDay';
import { EVENT_DEFAULTS } from './eventSchema';
import { isGregorianRepeat, isParsiRepeat } from './recurrence';

type DerivedField =
  'id' | 'rojIndex' | 'mahIndex' | 'gathaIndex' | 'observanceDateOverrides' | 'ceremonyDetails';

/**
 * Only the fields that the user has set in the editor. Every other field comes from the base event,
 * so it keeps its stored value and follows a change that sync makes in the meantime.
 */
export type EventEdits = Partial<Omit<EventContent, DerivedField>> & {
  /** The day when it is entered by Roj and Mah, or null when it is entered by Gregorian date. */
  parsiDay?: ParsiDay | null;
  /** The day and month that were picked while `isYearKnown` was false. Its year has no meaning. */
  yearlessDate?: IsoDate;
};

type NewEventOptions = Pick<Settings, 'reckoning' | 'defaultReminderMinutes'> & {
  id: string;
  today: IsoDate;
  initialValues?: Partial<EventContent>;
  sharesNewEvents?: boolean;
};

const DEFAULT_REPEATS: Record<EventType, EventRepeat> = {
  birthday: 'yearlyGregorianAndParsi',
  anniversary: 'yearlyGregorian',
  navjote: 'yearlyGregorian',
  remembrance: 'yearlyParsi',
  custom: 'none',
};

/** Builds the base of a new event. Its repeat, sharing and reminders follow the type and time in `edits`. */
export function buildNewEvent(options: NewEventOptions, edits: EventEdits): EventContent {
  const { id, today, reckoning, defaultReminderMinutes, initialValues, sharesNewEvents = false } = options;
  const { type = 'birthday', time = null } = { ...initialValues, ...edits };
  const event: EventContent = {
    ...EVENT_DEFAULTS,
    id,
    title: '',
    type: 'birthday',
    date: today,
    reckoning,
    repeat: DEFAULT_REPEATS[type],
    isShared: sharesNewEvents && isFamilyEventType(type),
    reminders: getDefaultReminders(
      { type, time: isBirthOrDeath(type) ? null : time },
      defaultReminderMinutes,
    ),
    ...initialValues,
  };
  const isDateFromRoj = event.isYearKnown && (event.rojIndex !== null || event.gathaIndex !== null);
  if (isDateFromRoj && edits.isBeforeSunrise) {
    // The user gave the Roj, so it stays. Its hours before sunrise are on the next date.
    return { ...event, date: addDays(event.date, 1), isBeforeSunrise: true };
  }
  return { ...event, ...convertToParsiIndexes(getEventParsiDay(event)) };
}

function isRojOnlyRepeat(repeat: EventRepeat): boolean {
  return isParsiRepeat(repeat) && !isGregorianRepeat(repeat);
}

export function isEnteredByRoj(event: EventContent): boolean {
  return !event.isYearKnown && isRojOnlyRepeat(event.repeat);
}

/** Such an event has no Roj, which depends on the year. */
export function isEnteredByDayAndMonth(event: EventContent): boolean {
  return !event.isYearKnown && !isRojOnlyRepeat(event.repeat);
}

function isSuitableRepeat(repeat: EventRepeat, event: EventContent): boolean {
  if (isEnteredByDayAndMonth(event)) {
    return repeat === 'yearlyGregorian';
  }
  return (event.isYearKnown && event.type !== 'remembrance') || isRojOnlyRepeat(repeat);
}

/** Lists the repeats that suit `event`, and the one that `base` already has for the same kind of event. */
export function listRepeatChoices(event: EventContent, base: EventContent): EventRepeat[] {
  const isSameKind = event.type === base.type && event.isYearKnown === base.isYearKnown;
  return EVENT_REPEATS.filter(
    repeat => isSuitableRepeat(repeat, event) || (isSameKind && repeat === base.repeat),
  );
}

/** An unchanged day and month keep their stored fields, so that the edit changes nothing else. */
function deriveDayAndMonthFields(
  base: EventContent,
  edits: EventEdits,
  today: IsoDate,
): Partial<EventContent> {
  const { type = base.type, date = base.date, yearlessDate = date } = edits;
  const latestDate = findLatestAnniversary(yearlessDate, today);
  if (
    isEnteredByDayAndMonth(base) &&
    type === base.type &&
    latestDate === findLatestAnniversary(base.date, today)
  ) {
    const { repeat, reckoning, isBeforeSunrise } = base;
    return { date: base.date, repeat, reckoning, isBeforeSunrise };
  }
  return buildDayAndMonthFields(latestDate, today);
}

/** Returns the date fields that follow from `edits`. A stored Roj is kept until one of its inputs changes. */
function deriveDateFields(base: EventContent, edits: EventEdits, today: IsoDate): Partial<EventContent> {
  const { parsiDay, ...event } = { ...base, ...edits };
  if (parsiDay) {
    const repeat = isRojOnlyRepeat(event.repeat) ? event.repeat : 'yearlyParsi';
    return { ...buildYearlessStart(parsiDay, event.reckoning, today), repeat };
  }
  const hasSameReckoning = event.reckoning === base.reckoning;
  if (parsiDay === undefined && isEnteredByRoj(base)) {
    return hasSameReckoning ? {} : buildYearlessStart(getEventParsiDay(base), event.reckoning, today);
  }
  const { isYearKnown = !isEnteredByDayAndMonth(base) } = edits;
  if (!isYearKnown) {
    return deriveDayAndMonthFields(base, edits, today);
  }
  const hasSameDay = event.date === base.date && event.isBeforeSunrise === base.isBeforeSunrise;
  return {
    isYearKnown,
    ...(hasSameDay && hasSameReckoning ? {} : computeParsiIndexes(event)),
  };
}

/** A birth or death has no ceremony time, unless it was already stored with one. It keeps the zone of its ceremonies. */
function deriveTimeFields(base: EventContent, { type = base.type }: EventEdits): Partial<EventContent> {
  const hasStoredTime = type === base.type && base.time !== null;
  const timeZone = type === base.type ? base.timeZone : null;
  return isBirthOrDeath(type) && !hasStoredTime ? { time: null, timeZone } : {};
}

/** Returns `base` with `edits` and the fields that depend on them. The result is not yet validated. */
export function applyEdits(base: EventContent, edits: EventEdits, today: IsoDate): EventContent {
  const { parsiDay, yearlessDate, ...event } = {
    ...base,
    ...edits,
    ...deriveDateFields(base, edits, today),
    ...deriveTimeFields(base, edits),
  };
  const repeat = listRepeatChoices(event, base).includes(event.repeat) ? event.repeat : 'yearlyParsi';
  return {
    ...event,
    repeat,
    reminders: convertEditedReminders(event, base),
    ...(isParsiRepeat(repeat) ? convertToParsiIndexes(getEventParsiDay(event)) : {}),
  };
}
