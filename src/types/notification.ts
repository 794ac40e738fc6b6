import type { IsoDate } from './calendar';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationPayload = {
  /** Android lets the user choose a sound for each channel. */
  channel: 'reminders' | 'gahAlerts';
  title: string;
  body: string;
  /** The `divo://` URL that a tap opens. */
  url: string;
};

/** Android shows `channelName` in its notification settings. */
export type PushPayload = NotificationPayload & { channelName: string };

export type ScheduledNotification = {
  id: string;
  /** The id of the event, festival or Gah. Null for a summary and for a renewal notice. */
  sourceId: string | null;
  /** The reminders that it delivers: several for a summary, and none for a renewal notice. */
  reminderIds: string[];
  fireAtMs: number;
  payload: NotificationPayload;
};

export type DeliveredReminder = { id: string; fireAtMs: number };

/** A reminder for an occurrence whose lead times had all passed when the user saved it. */
export type ExtraReminder = { sourceId: string; date: IsoDate };

export type NotificationLog = {
  /** The latest plan. */
  notifications: ScheduledNotification[];
  /** Recent deliveries, which travel westwards would otherwise schedule again. */
  deliveredReminders: DeliveredReminder[];
  extraReminders?: ExtraReminder[];
};
