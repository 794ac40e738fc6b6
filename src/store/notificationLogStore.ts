import { createStore } from 'zustand/vanilla';
import type { DeliveredReminder, NotificationLog, ScheduledNotification } from '../types/notification';
import { createPersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

export type NotificationLogStore = ReturnType<typeof createNotificationLogStore>;

const EMPTY_LOG: NotificationLog = { notifications: [], deliveredReminders: [] };

function hasIdAndTime({ id, fireAtMs }: DeliveredReminder): boolean {
  return typeof id === 'string' && Number.isFinite(fireAtMs);
}

function hasContent({ reminderIds, payload }: ScheduledNotification): boolean {
  return (
    Array.isArray(reminderIds) &&
    [payload.title, payload.body, payload.url].every(text => typeof text === 'string')
  );
}

function parseLog(data: unknown): NotificationLog {
  const { notifications, deliveredReminders } = data as NotificationLog;
  if (![...notifications, ...deliveredReminders].every(hasIdAndTime) || !notifications.every(hasContent)) {
    throw new TypeError('notifications or deliveredReminders has an entry with a missing or invalid field');
  }
  return { notifications, deliveredReminders };
}

export function createNotificationLogStore(storage: RecordStorage) {
  const { setState, ...store } = createStore(() => EMPTY_LOG);
  const persistedStore = createPersistedStore(storage, {
    key: 'notificationLog',
    format: { migrations: [], parseData: parseLog },
    initialState: EMPTY_LOG,
  });

  async function loadState(): Promise<void> {
    await persistedStore.loadState();
    setState(persistedStore.getState());
  }

  /** Publishes `log` before it is written, because reminders must go on while the storage is full. */
  async function saveLog(log: NotificationLog): Promise<void> {
    setState(log);
    if (JSON.stringify(log) !== JSON.stringify(persistedStore.getState())) {
      await persistedStore.updateState(log);
    }
  }

  return { ...store, loadState, saveLog };
}
