// On Android the process can be frozen before notifee displays a trigger, so the app sets an alarm of its own.
import type { ScheduledNotification } from '../../types/notification';
import { DAY_MS, MINUTE_MS } from '../calendar/durations';
import { isRenewalNotice } from './reminder';

/** The time that the system gets to deliver a notification. */
const BACKUP_DELAY_MS = MINUTE_MS;

const REFILL_INTERVAL_MS = 180 * DAY_MS;

/** Returns whether the system has failed to deliver a notification that is still pending. */
export function isLost({ fireAtMs }: ScheduledNotification, nowMs: number): boolean {
  return fireAtMs + BACKUP_DELAY_MS <= nowMs;
}

/** Returns the instant of the next backup alarm for `plan`, or null when `plan` is empty. */
export function computeBackupAlarmMs(plan: ScheduledNotification[], nowMs: number): number | null {
  if (plan.length === 0) {
    return null;
  }
  const alarmTimesMs = plan
    .filter(notification => !isRenewalNotice(notification) && !isLost(notification, nowMs))
    .map(({ fireAtMs }) => fireAtMs + BACKUP_DELAY_MS);
  // For reminders beyond the lookahead. It is a fixed instant, so that successive runs set the same alarm.
  const refillAtMs = (Math.floor(nowMs / REFILL_INTERVAL_MS) + 1) * REFILL_INTERVAL_MS;
  return Math.min(refillAtMs, ...alarmTimesMs);
}
