import type { IsoDate, Reckoning } from './calendar';

export const EVENT_TYPES = ['birthday', 'anniversary', 'navjote', 'remembrance', 'custom'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_REPEATS = [
  'none',
  'yearlyGregorian',
  'yearlyParsi',
  'yearlyGregorianAndParsi',
  'monthlyRoj',
] as const;
export type EventRepeat = (typeof EVENT_REPEATS)[number];

/** What the family has arranged for one ceremony of a remembrance. */
export type CeremonyDetails = {
  /** Only for a ceremony whose id `observanceDateOverrides` cannot hold, such as the Paidust. */
  date?: IsoDate;
  /** `HH:mm`, in the local time of the ceremony. */
  time?: string;
  place?: string;
};

/** The fields that the user controls. */
export type EventContent = {
  id: string;
  title: string;
  type: EventType;
  /** True for the Salgreh of a fire temple that the user added. `title` is then the temple's name. */
  isTempleSalgreh: boolean;
  /** The first occurrence. */
  date: IsoDate;
  /** `HH:mm`, or null for an all-day event. */
  time: string | null;
  /** The zone of `time`, and of a remembrance's ceremonies. Null means the phone's zone. */
  timeZone: string | null;
  repeat: EventRepeat;
  /** The reckoning of `rojIndex`, `mahIndex` and `gathaIndex`, independent of the app's setting. */
  reckoning: Reckoning;
  rojIndex: number | null;
  mahIndex: number | null;
  gathaIndex: number | null;
  /** A birth or death before sunrise takes the Roj of the previous date. */
  isBeforeSunrise: boolean;
  /** False when only a Roj and Mah, or a day and month, are known; `date` is then the latest such day. */
  isYearKnown: boolean;
  /** The Roj that is kept each month when the event is on a Gatha day. */
  monthlyRojIndex: number | null;
  /** Remembrance dates that differ from the customary ones, by observance id. */
  observanceDateOverrides: Record<string, IsoDate>;
  /** By observance id. */
  ceremonyDetails: Record<string, CeremonyDetails>;
  /** Minutes before each occurrence. */
  reminders: number[];
  notes: string;
  /** True when the owner's followers receive the event. */
  isShared: boolean;
};

export type PersonalEvent = EventContent & {
  ownerId: string | null;
  /** An ISO 8601 instant. */
  updatedAt: string;
  deleted: boolean;
  syncState: 'local' | 'pending' | 'synced' | 'conflict';
  /** Set on a conflict copy. */
  originalEventId: string | null;
};

/** An event as the calendar shows it: one of the user's own, or a read-only one that a relative shares. */
export type CalendarEvent = EventContent & {
  /** Set on a followed event, whose `id` then includes the owner's. */
  followedFrom?: { ownerId: string; ownerName: string };
  /** The followed events that are shown as this one. Each has this event's `id` and `reminders`. */
  duplicates?: CalendarEvent[];
};

/** The rule that puts an event on a date. */
export type OccurrenceBasis = 'first' | 'gregorian' | 'parsi' | 'gregorianAndParsi' | 'monthlyRoj';

export type EventOccurrence = { kind: 'event'; date: IsoDate; event: CalendarEvent } & (
  { basis: OccurrenceBasis } | { basis: 'observance'; observanceId: string }
);
