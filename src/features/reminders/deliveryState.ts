import type { DeliveredReminder, NotificationLog, ScheduledNotification } from '../../types/notification';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../calendar/durations';
import { LOOKBACK_MS } from './reminder';

const MAX_DELIVERY_DELAY_MS = DAY_MS;

/** The timeout for a trigger from another process or zone, which may be listed and yet never fire. */
const MAX_UNCONFIRMED_DELAY_MS = HOUR_MS;

export type DeliveryState = {
  /** Pending notifications that are due or nearly due, which the system is expected to deliver. */
  inFlight: ScheduledNotification[];
  /** Reminders that the system has not delivered, and that are not too late to deliver. */
  pendingReminderIds: ReadonlySet<string>;
  deliveredReminders: DeliveredReminder[];
};

type SystemState = {
  nowMs: number;
  pendingIds: ReadonlySet<string>;
  /** The notifications that this process scheduled in the phone's current zone. */
  confirmedIds: ReadonlySet<string>;
  /** Whether the app displays an overdue notification itself, so that none needs a new trigger. */
  hasBackupAlarm: boolean;
};

/** Infers what became of each logged notification. One that is due and no longer pending was delivered. */
export function computeDeliveryState(
  log: NotificationLog,
  { nowMs, pendingIds, confirmedIds, hasBackupAlarm }: SystemState,
): DeliveryState {
  function isInFlight({ id, fireAtMs }: ScheduledNotification): boolean {
    const maxDelayMs =
      hasBackupAlarm || confirmedIds.has(id) ? MAX_DELIVERY_DELAY_MS : MAX_UNCONFIRMED_DELAY_MS;
    return pendingIds.has(id) && fireAtMs >= nowMs - maxDelayMs && fireAtMs <= nowMs + MINUTE_MS;
  }

  function listDeliverableReminderIds(pendingId: string): string[] {
    const notification = log.notifications.find(({ id }) => id === pendingId);
    if (!notification) {
      // The log was not written. A single reminder has the id of its notification.
      return [pendingId];
    }
    return notification.fireAtMs >= nowMs - MAX_DELIVERY_DELAY_MS ? notification.reminderIds : [];
  }

  const newDeliveries = log.notifications
    .filter(({ id, fireAtMs }) => fireAtMs <= nowMs && !pendingIds.has(id))
    .flatMap(({ reminderIds, fireAtMs }) => reminderIds.map(id => ({ id, fireAtMs })));
  return {
    inFlight: log.notifications.filter(isInFlight),
    pendingReminderIds: new Set([...pendingIds].flatMap(listDeliverableReminderIds)),
    // A delivery in the far future was recorded while the clock was wrong, and must not block the real one.
    deliveredReminders: [...log.deliveredReminders, ...newDeliveries].filter(
      ({ fireAtMs }) => Math.abs(nowMs - fireAtMs) <= LOOKBACK_MS,
    ),
  };
}
