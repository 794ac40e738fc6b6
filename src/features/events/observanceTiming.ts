// The time of day of each observance.
import type { IsoDate } from '../../types/calendar';
import type { CeremonyDetails, EventContent, EventOccurrence } from '../../types/event';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { addDays } from '../calendar/isoDate';
import { ALL_DAY_START_MINUTE } from '../reminders/leadTimes';
import { isFirstDaysId } from './observanceNames';

const DAWN_OBSERVANCE_IDS = ['dawnUthamna', 'chaharum'];

export function getCeremonyDetails(occurrence: EventOccurrence): CeremonyDetails | undefined {
  return occurrence.basis === 'observance'
    ? occurrence.event.ceremonyDetails[occurrence.observanceId]
    : undefined;
}

export function hasCeremonyTime({ ceremonyDetails }: EventContent): boolean {
  return Object.values(ceremonyDetails).some(({ time }) => time !== undefined);
}

/** Returns a ceremony's own time, or else the event's. That never applies in the first four days, which go by Gah. */
export function getOccurrenceTime(occurrence: EventOccurrence): Pick<EventContent, 'time' | 'timeZone'> {
  const time = getCeremonyDetails(occurrence)?.time;
  if (time !== undefined) {
    return { time, timeZone: occurrence.event.timeZone };
  }
  const isInFirstDays = occurrence.basis === 'observance' && isFirstDaysId(occurrence.observanceId);
  return isInFirstDays ? { time: null, timeZone: null } : occurrence.event;
}

/** Returns whether `occurrence` is a ceremony that begins by dawn, or by the morning's reminder, on its date. */
export function isDawnObservance(occurrence: EventOccurrence): boolean {
  const time = getCeremonyDetails(occurrence)?.time;
  return (
    (time !== undefined && parseMinuteOfDay(time) <= ALL_DAY_START_MINUTE) ||
    (occurrence.basis === 'observance' && DAWN_OBSERVANCE_IDS.includes(occurrence.observanceId))
  );
}

/** Returns the event's zone for a ceremony that has a time or a Gah. It is null for any other occurrence. */
export function findCeremonyTimeZone(occurrence: EventOccurrence): string | null {
  const hasTimeOfDay =
    occurrence.basis === 'observance' &&
    (isFirstDaysId(occurrence.observanceId) || getCeremonyDetails(occurrence)?.time !== undefined);
  return hasTimeOfDay ? occurrence.event.timeZone : null;
}

/** The ceremonies before Chaharum belong to one part of the day. The others last as long as their Roj. */
export function lastsForWholeRoj(observanceId: string): boolean {
  return observanceId === 'chaharum' || !isFirstDaysId(observanceId);
}

/** Returns the date on whose sunrise the Roj of the observance on `date` began. */
export function getObservanceRojDate(observanceId: string, date: IsoDate): IsoDate {
  return observanceId === 'dawnUthamna' ? addDays(date, -1) : date;
}
