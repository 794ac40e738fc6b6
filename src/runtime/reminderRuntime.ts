import { createStore } from 'zustand/vanilla';
import type { Core } from '../store/coreStores';
import { createNotificationLogStore } from '../store/notificationLogStore';
import { createNotificationPermissionStore } from '../store/notificationPermissionStore';
import { createReminderReconciler } from '../tasks/reconcileReminders';
import type { Trigger } from '../tasks/trigger';

export function createReminderRuntime(core: Core) {
  const logStore = createNotificationLogStore(core.recordStorage);
  const permissionStore = createNotificationPermissionStore(core.recordStorage, core.services.pushGateway);
  const lastRunStore = createStore(() => ({ hasFailed: false }));
  const reconcileReminders = createReminderReconciler(core, { logStore, permissionStore });

  async function load(): Promise<void> {
    await Promise.all([logStore.load(), permissionStore.load()]);
  }

  async function run(trigger: Trigger): Promise<void> {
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
    await run('dataChange').catch(console.error);
  }

  return { logStore, permissionStore, lastRunStore, load, run, requestPermission };
}
