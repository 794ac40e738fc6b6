import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';

const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;
const WEEK_MINUTES = 7 * DAY_MINUTES;
export const EVENING_BEFORE_MINUTES = 13 * HOUR_MINUTES;

/** Reminders for all-day events and festivals count back from this time in the phone's zone. */
export const ALL_DAY_START_MINUTE = 8 * HOUR_MINUTES;

export type Timing = 'allDay' | 'timed';

const WHOLE_DAY_LEAD_TIMES = [
  DAY_MINUTES,
  2 * DAY_MINUTES,
  3 * DAY_MINUTES,
  WEEK_MINUTES,
  2 * WEEK_MINUTES,
  4 * WEEK_MINUTES,
];

/** The values of `minutesBefore` that pickers offer. An imported event can have others. */
export const LEAD_TIMES: Record<Timing, number[]> = {
  allDay: [0, EVENING_BEFORE_MINUTES, ...WHOLE_DAY_LEAD_TIMES],
  timed: [0, 15, 30, HOUR_MINUTES, 2 * HOUR_MINUTES, ...WHOLE_DAY_LEAD_TIMES],
};

const UNITS = [
  { id: 'weeks', minutes: WEEK_MINUTES },
  { id: 'days', minutes: DAY_MINUTES },
  { id: 'hours', minutes: HOUR_MINUTES },
] as const;

export function getTiming({ time }: Pick<EventContent, 'time'>): Timing {
  return time === null ? 'allDay' : 'timed';
}

/** Returns "The evening before", "1 week before" and the like. */
export function formatLeadTime(minutesBefore: number, timing: Timing, t: Translator): string {
  if (minutesBefore === 0) {
    return t(
      timing === 'allDay' ? 'notifications.leadTimes.thatMorning' : 'notifications.leadTimes.atTheTime',
    );
  }
  if (timing === 'allDay' && minutesBefore === EVENING_BEFORE_MINUTES) {
    return t('notifications.leadTimes.eveningBefore');
  }
  const unit = UNITS.find(({ minutes }) => minutesBefore % minutes === 0);
  return unit
    ? t(`notifications.leadTimes.${unit.id}`, { count: minutesBefore / unit.minutes })
    : t('notifications.leadTimes.minutes', { count: minutesBefore });
}

/** "The evening before" would be 03:00 for an event at 16:00, and "1 hour before" 07:00 for an all-day one. */
function convertLeadTime(minutesBefore: number, timing: Timing): number {
  if (minutesBefore === EVENING_BEFORE_MINUTES) {
    return timing === 'timed' ? DAY_MINUTES : minutesBefore;
  }
  return timing === 'timed' ? minutesBefore : minutesBefore - (minutesBefore % DAY_MINUTES);
}

export function convertLeadTimes(leadTimes: number[], fromTiming: Timing, toTiming: Timing): number[] {
  return fromTiming === toTiming
    ? leadTimes
    : [...new Set(leadTimes.map(minutes => convertLeadTime(minutes, toTiming)))];
}

/** Converts the lead times of an edited event to its timing, except those that `base` has with the same timing. */
export function convertEditedReminders(event: EventContent, base: EventContent): number[] {
  const timing = getTiming(event);
  const keptLeadTimes = timing === getTiming(base) ? base.reminders : [];
  return [
    ...new Set(
      event.reminders.map(minutes =>
        keptLeadTimes.includes(minutes) ? minutes : convertLeadTime(minutes, timing),
      ),
    ),
  ];
}

/** Returns the reminders of a new event. A remembrance has one a week ahead, to book prayers. */
export function getDefaultReminders(
  { type, time }: Pick<EventContent, 'type' | 'time'>,
  defaultReminderMinutes: number,
): number[] {
  if (time !== null) {
    return [HOUR_MINUTES];
  }
  const reminders = [defaultReminderMinutes, 0];
  return [...new Set(type === 'remembrance' ? [WEEK_MINUTES, ...reminders] : reminders)];
}
