// Decides when the reminders of one occurrence fire.
import type { EventContent } from '../../types/event';
import type { Occurrence } from '../agenda/occurrences';
import { getOccurrenceKey } from '../agenda/occurrenceText';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { MINUTE_MS } from '../calendar/durations';
import { convertToInstantMs, selectKnownTimeZone } from '../calendar/timeZone';
import { isBirthOrDeath } from '../events/eventDay';
import { isDawnObservance } from '../events/observanceTiming';
import { ALL_DAY_START_MINUTE, EVENING_BEFORE_MINUTES } from './leadTimes';
import type { OccurrenceReminder } from './reminder';
import { moveToWakingHours } from './wakingHours';

/** Such a time can be any hour of the night, and no ceremony begins at it. */
export function hasTimeOfBirthOrDeath({ time, repeat, type }: EventContent): boolean {
  return time !== null && repeat !== 'none' && isBirthOrDeath(type);
}

/** Returns the all-day lead times of a ceremony at dawn, whose last reminder is on the evening before. */
export function listDawnLeadTimes(leadTimes: number[]): number[] {
  return [...leadTimes.filter(minutes => minutes > EVENING_BEFORE_MINUTES), EVENING_BEFORE_MINUTES];
}

/** The lead time is wall-clock time, so "the evening before" is 19:00 across DST. */
function buildAllDayReminder(
  occurrence: Occurrence,
  minutesBefore: number,
  deviceTimeZone: string,
): OccurrenceReminder {
  return {
    kind: 'occurrence',
    id: `${getOccurrenceKey(occurrence)}:${minutesBefore}`,
    fireAtMs: convertToInstantMs(occurrence.date, ALL_DAY_START_MINUTE - minutesBefore, deviceTimeZone),
    occurrence,
  };
}

function buildReminder(
  occurrence: Occurrence,
  minutesBefore: number,
  deviceTimeZone: string,
): OccurrenceReminder {
  if (occurrence.kind === 'festival' || occurrence.event.time === null) {
    return buildAllDayReminder(occurrence, minutesBefore, deviceTimeZone);
  }
  const { time, timeZone } = occurrence.event;
  const knownTimeZone = selectKnownTimeZone(timeZone, deviceTimeZone);
  const startMs = convertToInstantMs(occurrence.date, parseMinuteOfDay(time), knownTimeZone);
  return {
    kind: 'occurrence',
    // An event that is moved to later in the day reminds again.
    id: `${getOccurrenceKey(occurrence)}:${minutesBefore}:${time}:${timeZone ?? 'local'}`,
    fireAtMs: startMs - minutesBefore * MINUTE_MS,
    occurrence,
  };
}

/** Builds the reminders of `occurrence` for `leadTimes`, which are in minutes. */
export function buildReminders(
  occurrence: Occurrence,
  leadTimes: number[],
  deviceTimeZone: string,
): OccurrenceReminder[] {
  if (occurrence.kind === 'event' && isDawnObservance(occurrence)) {
    return listDawnLeadTimes(leadTimes).map(minutes =>
      buildAllDayReminder(occurrence, minutes, deviceTimeZone),
    );
  }
  const reminders = leadTimes.map(minutes => buildReminder(occurrence, minutes, deviceTimeZone));
  if (occurrence.kind === 'festival' || !hasTimeOfBirthOrDeath(occurrence.event)) {
    return reminders;
  }
  const reminderByFireTime = new Map(
    reminders.map(reminder => [moveToWakingHours(reminder.fireAtMs, deviceTimeZone), reminder]),
  );
  return [...reminderByFireTime].map(([fireAtMs, reminder]) => ({ ...reminder, fireAtMs }));
}

/** Builds the reminder at the start of a timed occurrence, or else at 08:00 on its date. */
export function buildExtraReminder(occurrence: Occurrence, deviceTimeZone: string): OccurrenceReminder {
  return occurrence.kind === 'event' && hasTimeOfBirthOrDeath(occurrence.event)
    ? buildAllDayReminder(occurrence, 0, deviceTimeZone)
    : buildReminder(occurrence, 0, deviceTimeZone);
}
