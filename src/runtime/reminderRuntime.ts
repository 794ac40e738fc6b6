import type { Core } from '../store/coreStores';
import { createNotificationPermissionStore } from '../store/notificationPermissionStore';
import type { Trigger } from '../tasks/trigger';

export function createReminderRuntime(core: Core) {
  const permissionStore = createNotificationPermissionStore(core.recordStorage, core.services.pushGateway);

  async function run(trigger: Trigger): Promise<void> {
    const isOpeningApp = trigger === 'launch' || trigger === 'foreground';
    await Promise.all([
      permissionStore.refreshPermission(),
      isOpeningApp && permissionStore.refreshRestrictions(),
    ]);
  }

  /** Shows the system prompt when the user has not yet answered it. Never rejects. */
  async function requestPermission(): Promise<void> {
    await permissionStore.requestPermission().catch(console.error);
    await permissionStore.refreshPermission().catch(console.error);
  }

  return { permissionStore, load: permissionStore.load, run, requestPermission };
}
