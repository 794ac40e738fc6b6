import { createStore } from 'zustand/vanilla';
import type { TaskDependencies } from '../store/taskDependencies';
import { createNotificationLogStore } from '../store/notificationLogStore';
import { createNotificationPermissionStore } from '../store/notificationPermissionStore';
import { createReminderReconciler } from '../tasks/reconcileReminders';
import type { Trigger } from '../tasks/trigger';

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
      throw error;
    }
  }

  /** Shows the system prompt when the user has not yet answered it. Never rejects. */
  async function requestPermission(): Promise<void> {
    await permissionStore.requestPermission().catch(console.error);
    await refreshReminders('dataChange').catch(console.error);
  }

  return { logStore, permissionStore, lastRunStore, loadState, refreshReminders, requestPermission };
}
