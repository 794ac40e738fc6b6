import type { ScheduledNotification } from '../../types/notification';
import { DAY_MS, MINUTE_MS } from '../calendar/durations';
import { addDays } from '../calendar/isoDate';
import { convertToInstantMs, getLocalDate } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import type { DeliveryState } from './deliveryState';
import { listFestivalSubscriptions } from './festivalSubscriptions';
import { listGahAlerts } from './gahAlerts';
import { ALL_DAY_START_MINUTE } from './leadTimes';
import { hasRemindersAfter, listOccurrenceReminders, type ReminderSources } from './occurrenceReminders';
import {
  compareByFireTime,
  LOOKAHEAD_DAYS,
  LOOKBACK_MS,
  type OccurrenceReminder,
  type Reminder,
  type ReminderContext,
} from './reminder';
import { groupReminders } from './reminderGroups';
import { allocateSlots, RESERVED_PERIOD_MS } from './slotAllocation';

/** notifee's documented limit on Android. iOS keeps 64. */
const MAX_PENDING_COUNT = 50;

const MIN_WINDOW_DAYS = 3;
const WINDOW_GROWTH_FACTOR = 3;

export type ReminderPlan = {
  /** Pending notifications that the system may deliver at any moment. They must not be touched. */
  inFlight: ScheduledNotification[];
  /** In order of `fireAtMs`. */
  upcoming: ScheduledNotification[];
};

/** Returns the first window that is likely to fill the plan, if each event reminder fires once a year. */
function estimateWindowDays({ events }: ReminderContext): number {
  const countPerDay = events.reduce((count, event) => count + event.reminders.length, 0) / LOOKAHEAD_DAYS;
  let dayCount = MIN_WINDOW_DAYS;
  while (dayCount < LOOKAHEAD_DAYS && dayCount * countPerDay <= MAX_PENDING_COUNT) {
    dayCount *= WINDOW_GROWTH_FACTOR;
  }
  return dayCount;
}

/** Lists recent and future reminders, in a window that widens until more are upcoming than can be pending. */
function listSoonestReminders(
  sources: ReminderSources,
  context: ReminderContext,
  isUpcoming: (reminder: Reminder) => boolean,
): OccurrenceReminder[] {
  for (let dayCount = estimateWindowDays(context); ; dayCount *= WINDOW_GROWTH_FACTOR) {
    const interval = {
      startMs: context.nowMs - LOOKBACK_MS,
      endMs: context.nowMs + Math.min(dayCount, LOOKAHEAD_DAYS) * DAY_MS,
    };
    const reminders = listOccurrenceReminders(sources, interval, context);
    // The last instant is not counted: a summary could hold it, and the plan would then appear complete.
    const fireTimesMs = groupReminders(reminders.filter(isUpcoming)).map(
      group => getItemAt(group, 0).fireAtMs,
    );
    const lastFireAtMs = fireTimesMs.reduce((first, second) => Math.max(first, second), 0);
    const earlierCount = fireTimesMs.filter(fireAtMs => fireAtMs < lastFireAtMs).length;
    const isFull = earlierCount >= MAX_PENDING_COUNT && lastFireAtMs >= context.nowMs + RESERVED_PERIOD_MS;
    if (isFull || dayCount >= LOOKAHEAD_DAYS) {
      return reminders;
    }
  }
}

/** Returns 08:00 on the last full day of the lookahead, or Infinity when no reminder follows that day. */
function computeExpiryMs(sources: ReminderSources, { nowMs, timeZone }: ReminderContext): number {
  const lastDate = addDays(getLocalDate(nowMs, timeZone), LOOKAHEAD_DAYS - 1);
  return hasRemindersAfter(sources, lastDate)
    ? convertToInstantMs(lastDate, ALL_DAY_START_MINUTE, timeZone)
    : Infinity;
}

/** Decides which notifications should be pending. */
export function planReminders(context: ReminderContext, delivery: DeliveryState): ReminderPlan {
  const { nowMs } = context;
  const handledIds = new Set([
    ...delivery.deliveredReminders.map(({ id }) => id),
    ...delivery.inFlight.flatMap(({ reminderIds }) => reminderIds),
  ]);
  const isUpcoming = ({ id, fireAtMs }: Reminder) => fireAtMs > nowMs && !handledIds.has(id);
  const isOverdue = ({ id, fireAtMs }: Reminder) =>
    fireAtMs <= nowMs && !handledIds.has(id) && delivery.pendingReminderIds.has(id);

  const sources = { events: context.events, festivals: listFestivalSubscriptions(context.settings) };
  const reminders = listSoonestReminders(sources, context, isUpcoming);
  const gahAlerts = listGahAlerts(context, alerts => alerts.filter(isUpcoming).length > MAX_PENDING_COUNT);
  const existingIds = new Set([...reminders, ...gahAlerts].map(({ id }) => id));
  const inFlight = delivery.inFlight.filter(({ reminderIds }) => reminderIds.some(id => existingIds.has(id)));

  const overdueReminders = reminders
    .filter(isOverdue)
    .map(reminder => ({ ...reminder, fireAtMs: nowMs + MINUTE_MS }));
  const candidates = {
    reminders: [...overdueReminders, ...reminders.filter(isUpcoming)].sort(compareByFireTime),
    gahAlerts: gahAlerts.filter(isUpcoming),
    expiryMs: computeExpiryMs(sources, context),
  };
  const upcoming = allocateSlots(candidates, MAX_PENDING_COUNT - inFlight.length, context);
  return { inFlight, upcoming: upcoming.sort(compareByFireTime) };
}
