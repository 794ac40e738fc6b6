import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type {
  DeliveredReminder,
  ExtraReminder,
  NotificationLog,
  ScheduledNotification,
} from '../types/notification';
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

function hasSourceAndDate({ sourceId, date }: ExtraReminder): boolean {
  return typeof sourceId === 'string' && typeof date === 'string';
}

function parseLog(data: unknown): NotificationLog {
  const { notifications, deliveredReminders, extraReminders } = data as NotificationLog;
  if (![...notifications, ...deliveredReminders].every(hasIdAndTime) || !notifications.every(hasContent)) {
    throw new TypeError('notifications or deliveredReminders has an entry with a missing or invalid field');
  }
  if (extraReminders && !extraReminders.every(hasSourceAndDate)) {
    throw new TypeError('extraReminders has an entry with a missing or invalid field');
  }
  return { notifications, deliveredReminders, extraReminders };
}

const LOG_KEY = 'notificationLog';
const LOG_FORMAT = { migrations: [], parseData: parseLog };

export function createNotificationLogStore(storage: RecordStorage) {
  const { setState, ...store } = createStore(() => EMPTY_LOG);
  const persistedStore = createPersistedStore(storage, {
    key: LOG_KEY,
    format: LOG_FORMAT,
    initialState: EMPTY_LOG,
  });

  async function loadState(): Promise<void> {
    await persistedStore.loadState();
    setState(persistedStore.getState());
  }

  /** Reads the stored plan without publishing it, for a process that loads no other state. */
  async function readStoredPlan(): Promise<ScheduledNotification[]> {
    const [log = EMPTY_LOG] = await storage.readRecords([LOG_KEY], LOG_FORMAT);
    return log.notifications;
  }

  /** Publishes `extraReminders`. The next `saveLog` writes them. */
  function setExtraReminders(extraReminders: ExtraReminder[]): void {
    if (!shallow(extraReminders, store.getState().extraReminders ?? [])) {
      setState({ extraReminders });
    }
  }

  /** Publishes `change` before it is written, because reminders must still be scheduled while the storage is full. */
  async function saveLog(change: Omit<NotificationLog, 'extraReminders'>): Promise<void> {
    setState(change);
    if (JSON.stringify(store.getState()) !== JSON.stringify(persistedStore.getState())) {
      await persistedStore.updateState(store.getState());
    }
  }

  return { ...store, loadState, readStoredPlan, setExtraReminders, saveLog };
}
