// Gives the alarms of an exported event the times at which Divo itself reminds.
import type { EventContent, EventOccurrence } from '../../../types/event';
import { parseMinuteOfDay } from '../../calendar/clockTime';
import { MINUTE_MS } from '../../calendar/durations';
import { convertToInstantMs, getUtcOffsetMs, selectKnownTimeZone } from '../../calendar/timeZone';
import { isDawnObservance } from '../../events/observanceTiming';
import { ALL_DAY_START_MINUTE } from '../../reminders/leadTimes';
import { buildReminders, hasTimeOfBirthOrDeath, listDawnLeadTimes } from '../../reminders/reminderTimes';
import { moveToWakingHours } from '../../reminders/wakingHours';
import type { EventSeries } from './eventSeries';

export type DeviceClock = { nowMs: number; deviceTimeZone: string };

function getStartMinute(time: string | null): number {
  return time === null ? ALL_DAY_START_MINUTE : parseMinuteOfDay(time);
}

/** A series has the same alarms in every year, so both zones count with their offsets at `nowMs`. */
function listWakingLeadTimes(event: EventContent, { nowMs, deviceTimeZone }: DeviceClock): number[] {
  const eventTimeZone = selectKnownTimeZone(event.timeZone, deviceTimeZone);
  const zoneDifferenceMs = getUtcOffsetMs(nowMs, deviceTimeZone) - getUtcOffsetMs(nowMs, eventTimeZone);
  const wallClockStartMs = getStartMinute(event.time) * MINUTE_MS + zoneDifferenceMs;
  const wallClockAlarmTimesMs = event.reminders.map(minutes =>
    moveToWakingHours(wallClockStartMs - minutes * MINUTE_MS, 'UTC'),
  );
  return [...new Set(wallClockAlarmTimesMs)].map(alarmMs => (wallClockStartMs - alarmMs) / MINUTE_MS);
}

/** Lists the minutes from each reminder of `ceremony` to `startMs`. */
function listCeremonyLeadTimes(ceremony: EventOccurrence, startMs: number, deviceTimeZone: string): number[] {
  return buildReminders(ceremony, ceremony.event.reminders, deviceTimeZone)
    .map(({ fireAtMs }) => Math.round((startMs - fireAtMs) / MINUTE_MS))
    .filter(minutes => minutes >= 0);
}

/** Lists the minutes from each reminder of `event` to the start of `series`, or to 08:00 if it is all day. */
export function listAlarmLeadTimes(event: EventContent, series: EventSeries, clock: DeviceClock): number[] {
  if (event.reminders.length === 0) {
    return [];
  }
  if (series.ceremony && series.time !== null && series.timeZone !== null) {
    const timeZone = selectKnownTimeZone(series.timeZone, clock.deviceTimeZone);
    const startMs = convertToInstantMs(series.date, parseMinuteOfDay(series.time), timeZone);
    return listCeremonyLeadTimes(series.ceremony, startMs, clock.deviceTimeZone);
  }
  const countFromSeriesStart = (leadTimes: number[], referenceTime: string | null) =>
    leadTimes
      .map(minutes => minutes + getStartMinute(series.time) - getStartMinute(referenceTime))
      .filter(minutes => minutes >= 0);
  if (series.ceremony && isDawnObservance(series.ceremony)) {
    return countFromSeriesStart(listDawnLeadTimes(event.reminders), null);
  }
  const leadTimes = hasTimeOfBirthOrDeath(event) ? listWakingLeadTimes(event, clock) : event.reminders;
  return countFromSeriesStart(leadTimes, event.time);
}
