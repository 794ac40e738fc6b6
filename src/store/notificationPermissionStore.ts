import { boolean, object } from 'yup';
import { createStore } from 'zustand/vanilla';
import type { DeliveryRestriction, PushGateway } from '../services/pushGateway';
import type { NotificationPermission } from '../types/notification';
import { createPersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

type PermissionState = {
  /** Null until the first `refreshPermission`. */
  permission: NotificationPermission | null;
  restrictions: DeliveryRestriction[];
};

export type NotificationPermissionStore = ReturnType<typeof createNotificationPermissionStore>;

const promptSchema = object({ wasShown: boolean().required() }).required();

/** Publishes the system's notification settings, as of the last refresh. */
export function createNotificationPermissionStore(storage: RecordStorage, pushGateway: PushGateway) {
  const { setState, ...store } = createStore<PermissionState>(() => ({ permission: null, restrictions: [] }));
  const promptStore = createPersistedStore(storage, {
    key: 'notificationPrompt',
    format: { migrations: [], parseData: data => promptSchema.validateSync(data, { strict: true }) },
    initialState: { wasShown: false },
  });
  let hasPromptedSinceLaunch = false;

  async function refreshPermission(): Promise<NotificationPermission> {
    let permission = await pushGateway.getPermission();
    if (permission === 'deniedOrUndetermined') {
      permission = hasPromptedSinceLaunch || promptStore.getState().wasShown ? 'denied' : 'undetermined';
    }
    setState({ permission });
    return permission;
  }

  async function refreshRestrictions(): Promise<void> {
    setState({ restrictions: await pushGateway.listRestrictions() });
  }

  async function requestPermission(): Promise<void> {
    if ((await refreshPermission()) === 'undetermined') {
      await pushGateway.register();
      hasPromptedSinceLaunch = true;
      await promptStore.updateState({ wasShown: true });
    }
  }

  return {
    ...store,
    loadState: promptStore.loadState,
    refreshPermission,
    refreshRestrictions,
    requestPermission,
  };
}
