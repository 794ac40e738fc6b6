import type { EventContent } from '../../types/event';
import { getLocalDate } from '../calendar/timeZone';
import { buildDayBeforeSunrise } from '../events/deviceDay';
import { hasCeremonyTime } from '../events/observanceTiming';
import { hasSchedule, isInFirstDays } from '../events/remembranceSchedule';

type DeviceTime = { nowMs: number; timeZone: string };

function hasTimedCeremony(event: EventContent, { nowMs, timeZone }: DeviceTime): boolean {
  return (
    hasSchedule(event) &&
    (hasCeremonyTime(event) ||
      isInFirstDays(event, buildDayBeforeSunrise(getLocalDate(nowMs, timeZone), timeZone)))
  );
}

/** Gives the owner's zone to a shared event with a time of day, because null would mean each follower's zone. */
export function addOwnerTimeZone(event: EventContent, deviceTime: DeviceTime): EventContent {
  const needsTimeZone =
    event.timeZone === null && (event.time !== null || hasTimedCeremony(event, deviceTime));
  return needsTimeZone ? { ...event, timeZone: deviceTime.timeZone } : event;
}
