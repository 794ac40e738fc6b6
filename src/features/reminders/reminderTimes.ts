// Decides when the reminders of one occurrence fire.
import type { EventContent, EventOccurrence } from '../../types/event';
import type { Occurrence } from '../agenda/occurrences';
import { getOccurrenceKey } from '../agenda/occurrenceText';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { MINUTE_MS } from '../calendar/durations';
import { convertToInstantMs, selectKnownTimeZone } from '../calendar/timeZone';
import { isBirthOrDeath } from '../events/eventDay';
import { findCeremonyTimeZone, isDawnObservance } from '../events/observanceTiming';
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

/** Reminders that move to one instant become one. */
function moveReminders(
  reminders: OccurrenceReminder[],
  moveInstant: (instantMs: number) => number,
): OccurrenceReminder[] {
  const reminderByFireTime = new Map(reminders.map(reminder => [moveInstant(reminder.fireAtMs), reminder]));
  return [...reminderByFireTime].map(([fireAtMs, reminder]) => ({ ...reminder, fireAtMs }));
}

/** West of a ceremony, the phone's evening or morning can follow it. No reminder is later than the last one there. */
function moveBeforeCeremony(fireAtMs: number, occurrence: EventOccurrence, deviceTimeZone: string): number {
  const timeZone = selectKnownTimeZone(findCeremonyTimeZone(occurrence), deviceTimeZone);
  if (timeZone === deviceTimeZone) {
    return fireAtMs;
  }
  const minMinutesBefore = isDawnObservance(occurrence) ? EVENING_BEFORE_MINUTES : 0;
  const latestMs = buildAllDayReminder(occurrence, minMinutesBefore, timeZone).fireAtMs;
  return fireAtMs > latestMs ? moveToWakingHours(latestMs, deviceTimeZone) : fireAtMs;
}

function buildLeadTimeReminders(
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
  return occurrence.kind === 'event' && hasTimeOfBirthOrDeath(occurrence.event)
    ? moveReminders(reminders, fireAtMs => moveToWakingHours(fireAtMs, deviceTimeZone))
    : reminders;
}

/** Builds the reminders of `occurrence` for `leadTimes`, which are in minutes. */
export function buildReminders(
  occurrence: Occurrence,
  leadTimes: number[],
  deviceTimeZone: string,
): OccurrenceReminder[] {
  const reminders = buildLeadTimeReminders(occurrence, leadTimes, deviceTimeZone);
  return occurrence.kind === 'event' && findCeremonyTimeZone(occurrence) !== null
    ? moveReminders(reminders, fireAtMs => moveBeforeCeremony(fireAtMs, occurrence, deviceTimeZone))
    : reminders;
}

/** Builds the reminder at the start of a timed occurrence, or else at 08:00 on its date. */
export function buildExtraReminder(occurrence: Occurrence, deviceTimeZone: string): OccurrenceReminder {
  if (occurrence.kind === 'festival') {
    return buildAllDayReminder(occurrence, 0, deviceTimeZone);
  }
  const reminder = hasTimeOfBirthOrDeath(occurrence.event)
    ? buildAllDayReminder(occurrence, 0, deviceTimeZone)
    : buildReminder(occurrence, 0, deviceTimeZone);
  return { ...reminder, fireAtMs: moveBeforeCeremony(reminder.fireAtMs, occurrence, deviceTimeZone) };
}
