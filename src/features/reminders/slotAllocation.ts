import type { ScheduledNotification } from '../../types/notification';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../calendar/durations';
import { groupItems } from '../collections';
import {
  buildGahNotification,
  buildGroupNotification,
  buildRenewalNotice,
  buildSummaryNotification,
  GAH_RENEWAL_NOTICE_ID,
  RENEWAL_NOTICE_ID,
} from './notificationContent';
import type { GahAlert, OccurrenceReminder, ReminderContext } from './reminder';
import { groupReminders } from './reminderGroups';
import { getNextMorningMs, moveToWakingHours } from './wakingHours';

/** 20 alerts and their renewal notice. */
const GAH_SLOT_COUNT = 21;

/** Each instant this near gets a slot before any gets a second, because the app may not run again in time. */
export const RESERVED_PERIOD_MS = 2 * DAY_MS;

/** Both lists are in order of `fireAtMs`, and may be incomplete after `expiryMs`. */
type Candidates = { reminders: OccurrenceReminder[]; gahAlerts: GahAlert[]; expiryMs: number };

/** Returns the first of `preferredTimesMs` that is still ahead when moved to waking hours, or else the next 08:00. */
function selectNoticeTimeMs(preferredTimesMs: number[], { nowMs, timeZone }: ReminderContext): number {
  const wakingTimesMs = preferredTimesMs.map(instantMs => moveToWakingHours(instantMs, timeZone));
  return wakingTimesMs.find(instantMs => instantMs > nowMs) ?? getNextMorningMs(nowMs, timeZone);
}

function getLastFireAtMs(notifications: ScheduledNotification[], { nowMs }: ReminderContext): number {
  return notifications.at(-1)?.fireAtMs ?? nowMs;
}

/** Fits the reminders of one instant into `slotCount` notifications, of which the last may be a summary. */
function fitInstant(
  reminders: OccurrenceReminder[],
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  const groups = groupReminders(reminders);
  const singleCount = groups.length <= slotCount ? groups.length : slotCount - 1;
  const notifications = groups.slice(0, singleCount).map(group => buildGroupNotification(group, context));
  return singleCount < groups.length
    ? [...notifications, buildSummaryNotification(groups.slice(singleCount).flat(), context.t)]
    : notifications;
}

/** `firstOmittedMs` is the time of the first reminder that does not fit, or null when all fit. */
function fitReminders(
  reminders: OccurrenceReminder[],
  slotCount: number,
  context: ReminderContext,
): { notifications: ScheduledNotification[]; firstOmittedMs: number | null } {
  const remindersByInstant = groupItems(reminders, ({ fireAtMs }) => fireAtMs);
  const notifications: ScheduledNotification[] = [];
  let reservedCount = [...remindersByInstant.keys()].filter(
    fireAtMs => fireAtMs < context.nowMs + RESERVED_PERIOD_MS,
  ).length;
  for (const [fireAtMs, instantReminders] of remindersByInstant) {
    const freeCount = slotCount - notifications.length;
    if (freeCount <= 0) {
      return { notifications, firstOmittedMs: fireAtMs };
    }
    reservedCount = Math.max(reservedCount - 1, 0);
    notifications.push(...fitInstant(instantReminders, Math.max(freeCount - reservedCount, 1), context));
  }
  return { notifications, firstOmittedMs: null };
}

function allocateReminders(
  { reminders, expiryMs }: Candidates,
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  const needsNoticeSlot = expiryMs !== Infinity || reminders.length > slotCount;
  const { notifications, firstOmittedMs } = fitReminders(
    reminders,
    needsNoticeSlot ? slotCount - 1 : slotCount,
    context,
  );
  if (firstOmittedMs === null && expiryMs === Infinity) {
    return notifications;
  }
  const noticeAtMs = selectNoticeTimeMs(
    firstOmittedMs === null
      ? [expiryMs]
      : [firstOmittedMs - DAY_MS, getLastFireAtMs(notifications, context) + MINUTE_MS],
    context,
  );
  return [...notifications, buildRenewalNotice(RENEWAL_NOTICE_ID, noticeAtMs, context.t)];
}

/** Gah alerts have no end, so one slot is always their renewal notice. */
function allocateGahAlerts(
  alerts: GahAlert[],
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  if (alerts.length === 0 || slotCount === 0) {
    return [];
  }
  const notifications = alerts.slice(0, slotCount - 1).map(alert => buildGahNotification(alert, context));
  const noticeAtMs = selectNoticeTimeMs([getLastFireAtMs(notifications, context) - HOUR_MS], context);
  return [...notifications, buildRenewalNotice(GAH_RENEWAL_NOTICE_ID, noticeAtMs, context.t)];
}

/** Builds at most `slotCount` notifications for the soonest candidates, with a notice for each list that is cut short. */
export function allocateSlots(
  candidates: Candidates,
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  if (slotCount <= 0) {
    return [];
  }
  const { gahAlerts } = candidates;
  const reminderSlotCount = gahAlerts.length === 0 ? slotCount : Math.max(slotCount - GAH_SLOT_COUNT, 1);
  const notifications = allocateReminders(candidates, reminderSlotCount, context);
  return [...notifications, ...allocateGahAlerts(gahAlerts, slotCount - notifications.length, context)];
}
