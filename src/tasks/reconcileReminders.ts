import { computeBackupAlarmMs, isLost } from '../features/reminders/backupAlarm';
import { computeDeliveryState } from '../features/reminders/deliveryState';
import { addChannelName } from '../features/reminders/notificationContent';
import { planReminders, type ReminderPlan } from '../features/reminders/planReminders';
import type { ReminderContext } from '../features/reminders/reminder';
import type { Services } from '../services/services';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import type { NotificationLogStore } from '../store/notificationLogStore';
import type { NotificationPermissionStore } from '../store/notificationPermissionStore';
import type { Language } from '../types/language';
import type { ScheduledNotification } from '../types/notification';
import { applyTimeout } from './applyTimeout';
import { createSerialTask } from './serialTask';

type Stores = { logStore: NotificationLogStore; permissionStore: NotificationPermissionStore };

const EMPTY_PLAN: ReminderPlan = { inFlight: [], upcoming: [] };

/** Reads the clock and the zone from the services, because `deviceStore` is not refreshed in the background. */
function readContext(dependencies: TaskDependencies): ReminderContext {
  const { services, settingsStore, calendarStore, sunTimesStore } = dependencies;
  const settings = settingsStore.getState();
  return {
    nowMs: services.clock.getNowMs(),
    timeZone: readDeviceTimeZone(dependencies),
    hourFormat: services.deviceSettings.getHourFormat(),
    settings,
    events: calendarStore.getState().events,
    getSunTimes: sunTimesStore.getSunTimes,
    t: dependencies.getTranslator(),
  };
}

/**
 * Runs the stages in order, and the operations of one stage concurrently, so that their timeouts overlap.
 * It continues after a failure, and rejects at the end.
 */
async function runAllStages(stages: (() => Promise<void>)[][]): Promise<void> {
  const errors: unknown[] = [];
  for (const operations of stages) {
    await Promise.all(
      operations.map(runOperation => applyTimeout(runOperation()).catch(error => errors.push(error))),
    );
  }
  if (errors.length > 0) {
    throw new Error(
      `${errors.length} of ${stages.flat().length} reminder operations failed; the first: ${errors[0]}`,
    );
  }
}

/** Schedules a run of the tasks for shortly after the next reminder of `plan`. */
export async function scheduleBackupAlarm(
  { backgroundScheduler }: Services,
  plan: ScheduledNotification[],
  nowMs: number,
): Promise<void> {
  const runAtMs = computeBackupAlarmMs(plan, nowMs);
  if (runAtMs !== null) {
    await backgroundScheduler.scheduleRun(runAtMs);
  }
}

/** Returns the task that makes the system's pending notifications equal the plan. */
export function createReminderReconciler(
  dependencies: TaskDependencies,
  { logStore, permissionStore }: Stores,
): () => Promise<void> {
  const { pushGateway } = dependencies.services;
  // What this process has scheduled, as JSON by id. It starts empty, so a cold start reschedules everything.
  const confirmedJsonById = new Map<string, string>();
  let confirmedTimeZone: string | null = null;
  let channelLanguage: Language | null = null;

  function pruneConfirmations(pendingIds: ReadonlySet<string>, timeZone: string): void {
    for (const id of [...confirmedJsonById.keys()]) {
      // An iOS trigger keeps its wall-clock time, so a change of zone moves all of them.
      if (!pendingIds.has(id) || timeZone !== confirmedTimeZone) {
        confirmedJsonById.delete(id);
      }
    }
    confirmedTimeZone = timeZone;
  }

  function isConfirmed(notification: ScheduledNotification): boolean {
    return confirmedJsonById.get(notification.id) === JSON.stringify(notification);
  }

  async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
    const payload = addChannelName(notification.payload, dependencies.getTranslator());
    await pushGateway.schedule(notification.id, notification.fireAtMs, payload);
    confirmedJsonById.set(notification.id, JSON.stringify(notification));
  }

  /** Scheduling names a channel too, but a channel may have nothing to schedule. */
  async function updateChannelNames(): Promise<void> {
    const t = dependencies.getTranslator();
    if (t.language !== channelLanguage) {
      await pushGateway.setChannelNames({
        reminders: t('notifications.channels.reminders'),
        gahAlerts: t('notifications.channels.gahAlerts'),
      });
      channelLanguage = t.language;
    }
  }

  /** The log holds `notification`, so it counts as delivered once its trigger is cancelled. */
  async function displayLostNotification(notification: ScheduledNotification): Promise<void> {
    await pushGateway.cancel(notification.id);
    await pushGateway
      .display(addChannelName(notification.payload, dependencies.getTranslator()), notification.id)
      .catch(() => scheduleNotification(notification));
  }

  async function reconcileReminders(): Promise<void> {
    updateChannelNames().catch(console.error);
    const permission = await applyTimeout(permissionStore.refreshPermission());
    const pendingIds = new Set(await applyTimeout(pushGateway.listPendingIds()));
    const log = logStore.getState();
    const context = { ...readContext(dependencies), extraReminders: log.extraReminders };
    pruneConfirmations(pendingIds, context.timeZone);

    const delivery = computeDeliveryState(log, {
      nowMs: context.nowMs,
      pendingIds,
      confirmedIds: new Set(confirmedJsonById.keys()),
      hasBackupAlarm: pushGateway.needsBackupAlarm,
    });
    const isEnabled = permission === 'granted' && context.settings.notificationsEnabled;
    const { inFlight, upcoming } = isEnabled ? planReminders(context, delivery) : EMPTY_PLAN;
    const notifications = [...inFlight, ...upcoming];
    const obsoleteIds = [...pendingIds].filter(
      pendingId => !notifications.some(({ id }) => id === pendingId),
    );
    const changedNotifications = upcoming.filter(notification => !isConfirmed(notification));
    const lostNotifications = inFlight.filter(
      notification => pushGateway.needsBackupAlarm && isLost(notification, context.nowMs),
    );

    // The log is written first, so that no delivery goes unrecorded when the process is killed part-way.
    // Cancelling precedes scheduling, so that the system's limit is never exceeded.
    await runAllStages([
      [
        () => logStore.saveLog({ notifications, deliveredReminders: delivery.deliveredReminders }),
        () => scheduleBackupAlarm(dependencies.services, notifications, context.nowMs),
      ],
      [
        ...obsoleteIds.map(id => () => pushGateway.cancel(id)),
        ...lostNotifications.map(notification => () => displayLostNotification(notification)),
      ],
      changedNotifications.map(notification => () => scheduleNotification(notification)),
    ]);
  }

  return createSerialTask(reconcileReminders);
}
