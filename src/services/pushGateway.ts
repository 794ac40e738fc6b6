import type { NotificationPermission, PushPayload } from '../types/notification';
import type { Unsubscribe } from './system';

/** An Android setting that can block or delay a reminder although permission is granted. */
export type DeliveryRestriction =
  'reminderChannel' | 'gahAlertChannel' | 'exactAlarms' | 'battery' | 'powerManager' | 'hibernation';

export type SystemSettingsPage = 'notifications' | DeliveryRestriction;

/** Android does not distinguish a refusal from a prompt that was never shown. */
export type SystemPermission = NotificationPermission | 'deniedOrUndetermined';

export type PushGateway = {
  /** True on Android, where a due notification can stay pending and never be displayed. */
  needsBackupAlarm: boolean;
  /** Shows the permission prompt, if the system still allows one, and resolves after the answer. */
  register(): Promise<void>;
  /** Replaces a pending notification with the same `id`. A past `fireAtMs` fires within seconds. */
  schedule(id: string, fireAtMs: number, payload: PushPayload): Promise<void>;
  /** Cancels a pending notification. One that was delivered stays in the tray. */
  cancel(id: string): Promise<void>;
  /** Displays a notification now. It silently replaces one in the tray that has the same `id`. */
  display(payload: PushPayload, id?: string): Promise<void>;
  /** Sets the names of Android's notification channels. */
  setChannelNames(names: Record<PushPayload['channel'], string>): Promise<void>;
  listPendingIds(): Promise<string[]>;
  getPermission(): Promise<SystemPermission>;
  listRestrictions(): Promise<DeliveryRestriction[]>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Reports the `divo://` URL of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
};
