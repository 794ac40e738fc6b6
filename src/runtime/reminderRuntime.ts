import { createStore } from 'zustand/vanilla';
import type { TaskDependencies } from '../store/taskDependencies';
import { createNotificationLogStore } from '../store/notificationLogStore';
import { createNotificationPermissionStore } from '../store/notificationPermissionStore';
import { createReminderReconciler, scheduleBackupAlarm } from '../tasks/reconcileReminders';
import type { Trigger } from '../tasks/trigger';
import { watchReminderEdits } from '../tasks/watchReminderEdits';

export function createReminderRuntime(dependencies: TaskDependencies) {
  const logStore = createNotificationLogStore(dependencies.recordStorage);
  const permissionStore = createNotificationPermissionStore(
    dependencies.recordStorage,
    dependencies.services.pushGateway,
  );
  const lastRunStore = createStore(() => ({ hasFailed: false }));
  const reconcileReminders = createReminderReconciler(dependencies, { logStore, permissionStore });

  async function loadState(): Promise<void> {
    await Promise.all([logStore.loadState(), permissionStore.loadState()]);
  }

  async function refreshReminders(trigger: Trigger): Promise<void> {
    if (trigger === 'launch' || trigger === 'foreground') {
      permissionStore.refreshRestrictions().catch(console.error);
    }
    try {
      await reconcileReminders();
      lastRunStore.setState({ hasFailed: false });
    } catch (error) {
      lastRunStore.setState({ hasFailed: true });
      // Only a run sets the next alarm, and this one may have failed before that step.
      restoreBackupAlarm().catch(console.error);
      throw error;
    }
  }

  /** Shows the system prompt when the user has not yet answered it. Never rejects. */
  async function requestPermission(): Promise<void> {
    await permissionStore.requestPermission().catch(console.error);
    await refreshReminders('dataChange').catch(console.error);
  }

  /** Sets the backup alarm from the stored plan. It needs no `loadState`. */
  async function restoreBackupAlarm(): Promise<void> {
    const { services } = dependencies;
    await scheduleBackupAlarm(services, await logStore.readStoredPlan(), services.clock.getNowMs());
  }

  return {
    logStore,
    permissionStore,
    lastRunStore,
    loadState,
    watchEdits: () => watchReminderEdits(dependencies, logStore),
    refreshReminders,
    requestPermission,
    restoreBackupAlarm,
  };
}
