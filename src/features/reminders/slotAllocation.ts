import type { ScheduledNotification } from '../../types/notification';
import { DAY_MS, MINUTE_MS } from '../calendar/durations';
import { groupItems } from '../collections';
import {
  buildGahNotification,
  buildOccurrenceNotification,
  buildRenewalNotice,
  buildSummaryNotification,
} from './notificationContent';
import type { GahAlert, OccurrenceReminder, ReminderContext } from './reminder';

const GAH_SLOT_COUNT = 20;

/** Each instant this near gets a slot before any gets a second, because the app may not run again in time. */
export const RESERVED_PERIOD_MS = 2 * DAY_MS;

/** Both lists are in order of `fireAtMs`, and may be incomplete after `expiryMs`. */
type Candidates = { reminders: OccurrenceReminder[]; gahAlerts: GahAlert[]; expiryMs: number };

/** `renewAtMs` is the time for the renewal notice, or Infinity when nothing is omitted. */
type Allocation = { notifications: ScheduledNotification[]; renewAtMs: number };

function getTimeAfterLastMs(notifications: ScheduledNotification[], { nowMs }: ReminderContext): number {
  return (notifications.at(-1)?.fireAtMs ?? nowMs) + MINUTE_MS;
}

/** Fits the reminders of one instant into `slotCount` notifications, of which the last may be a summary. */
function fitGroup(
  group: OccurrenceReminder[],
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  const singleCount = group.length <= slotCount ? group.length : slotCount - 1;
  const notifications = group
    .slice(0, singleCount)
    .map(reminder => buildOccurrenceNotification(reminder, context));
  return singleCount < group.length
    ? [...notifications, buildSummaryNotification(group.slice(singleCount), context.t)]
    : notifications;
}

function allocateReminders(
  reminders: OccurrenceReminder[],
  slotCount: number,
  context: ReminderContext,
): Allocation {
  const groups = groupItems(reminders, ({ fireAtMs }) => fireAtMs);
  const notifications: ScheduledNotification[] = [];
  let reservedCount = [...groups.keys()].filter(
    fireAtMs => fireAtMs < context.nowMs + RESERVED_PERIOD_MS,
  ).length;
  for (const [fireAtMs, group] of groups) {
    const freeCount = slotCount - notifications.length;
    if (freeCount <= 0) {
      const dayBeforeMs = fireAtMs - DAY_MS;
      const renewAtMs =
        dayBeforeMs > context.nowMs ? dayBeforeMs : getTimeAfterLastMs(notifications, context);
      return { notifications, renewAtMs };
    }
    reservedCount = Math.max(reservedCount - 1, 0);
    notifications.push(...fitGroup(group, Math.max(freeCount - reservedCount, 1), context));
  }
  return { notifications, renewAtMs: Infinity };
}

function allocateGahAlerts(alerts: GahAlert[], slotCount: number, context: ReminderContext): Allocation {
  const notifications = alerts.slice(0, slotCount).map(alert => buildGahNotification(alert, context));
  return {
    notifications,
    renewAtMs: alerts.length > slotCount ? getTimeAfterLastMs(notifications, context) : Infinity,
  };
}

/** Builds at most `slotCount` notifications for the soonest candidates, with a renewal notice if any is omitted. */
export function allocateSlots(
  { reminders, gahAlerts, expiryMs }: Candidates,
  slotCount: number,
  context: ReminderContext,
): ScheduledNotification[] {
  if (slotCount <= 0) {
    return [];
  }
  const needsNoticeSlot = expiryMs !== Infinity || reminders.length + gahAlerts.length > slotCount;
  const contentSlotCount = needsNoticeSlot ? slotCount - 1 : slotCount;
  const reminderSlotCount = contentSlotCount - Math.min(gahAlerts.length, GAH_SLOT_COUNT);
  const reminderAllocation = allocateReminders(reminders, reminderSlotCount, context);
  const gahSlotCount = contentSlotCount - reminderAllocation.notifications.length;
  const gahAllocation = allocateGahAlerts(gahAlerts, gahSlotCount, context);

  const notifications = [...reminderAllocation.notifications, ...gahAllocation.notifications];
  const renewAtMs = Math.min(reminderAllocation.renewAtMs, gahAllocation.renewAtMs, expiryMs);
  return renewAtMs === Infinity
    ? notifications
    : [...notifications, buildRenewalNotice(renewAtMs, context.t)];
}
