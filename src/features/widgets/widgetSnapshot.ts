// The format that the app writes and the widgets read. ios/DivoWidgets/WidgetSnapshot.swift mirrors it.
import { array, number, object, string, type InferType } from 'yup';
import { findCurrentInterval } from '../times/interval';

export const SNAPSHOT_VERSION = 2;

const requiredText = string().defined();
const nullableText = string().defined().nullable();
const intervalSchema = object({ startMs: number().defined(), endMs: number().defined() }).required();

const todayEntrySchema = intervalSchema.shape({
  /** "Thu, 15 Aug" */
  dateText: requiredText,
  /** "Roj Hormazd" or "Gatha Ahunavad" */
  dayText: requiredText,
  /** "Hormazd" */
  dayName: requiredText,
  /** "Mah Farvardin" or "Gatha day 5" */
  mahText: requiredText,
  /** "1394 YZ", or "1394 YZ Kadmi" in a reckoning other than Shenshai */
  yearText: requiredText,
  cityName: requiredText,
  /** "Havan", or "Sun times" on a polar day */
  gahName: requiredText,
  /** "until 12:43 pm", or "unavailable" on a polar day */
  gahDetailText: requiredText,
  festivalText: nullableText,
  /** "Hormazd from 6:20 am", between midnight and the start of the Parsi day */
  nextDayText: nullableText,
});

const eventRowSchema = object({
  title: requiredText,
  /** "Tomorrow" or "Tue, 20 Aug" */
  dateText: requiredText,
  /** "Roj birthday · turns 60" */
  detailText: requiredText,
  link: requiredText,
});

const eventsEntrySchema = intervalSchema.shape({ rows: array(eventRowSchema).defined() });

const messageSchema = object({ title: requiredText, detailText: requiredText }).required();

const labelsSchema = object({
  /** "Geh", for a screen reader */
  gah: requiredText,
  /** "Upcoming events", for a screen reader */
  upcomingEvents: requiredText,
  noEvents: messageSchema,
  /** Shown when no entry covers the current time */
  openApp: messageSchema,
}).required();

export type WidgetMessage = InferType<typeof messageSchema>;
export type WidgetLabels = InferType<typeof labelsSchema>;
export type TodayEntry = InferType<typeof todayEntrySchema>;
export type EventRow = InferType<typeof eventRowSchema>;
export type EventsEntry = InferType<typeof eventsEntrySchema>;

/** Each list is in order and has no gaps. Both reach `expiresAtMs`. */
export type WidgetSnapshot = {
  version: number;
  expiresAtMs: number;
  labels: WidgetLabels;
  todayEntries: TodayEntry[];
  eventsEntries: EventsEntry[];
};

/** What the two widgets show at one instant. */
export type WidgetContent = {
  todayEntry: TodayEntry;
  eventsEntry: EventsEntry;
  labels: WidgetLabels;
  /** The first instant at which either entry is outdated. */
  endMs: number;
  snapshotExpiresAtMs: number;
};

/** Returns null when `snapshot` does not cover `instantMs`. */
export function findWidgetContent(snapshot: WidgetSnapshot, instantMs: number): WidgetContent | null {
  const todayEntry = findCurrentInterval(snapshot.todayEntries, instantMs);
  const eventsEntry = findCurrentInterval(snapshot.eventsEntries, instantMs);
  if (!todayEntry || !eventsEntry) {
    return null;
  }
  return {
    todayEntry,
    eventsEntry,
    labels: snapshot.labels,
    endMs: Math.min(todayEntry.endMs, eventsEntry.endMs),
    snapshotExpiresAtMs: snapshot.expiresAtMs,
  };
}

/** Throws when `snapshotText` is null, unreadable or of another version. The entries are not validated. */
function parseSnapshot(snapshotText: string | null): WidgetSnapshot {
  const snapshot: WidgetSnapshot | null = JSON.parse(snapshotText ?? 'null');
  if (snapshot?.version !== SNAPSHOT_VERSION) {
    throw new RangeError(`version (${snapshot?.version}) must be ${SNAPSHOT_VERSION}`);
  }
  labelsSchema.validateSync(snapshot.labels, { strict: true });
  return snapshot;
}

/** Returns null when `snapshotText` is null, unreadable, of another version, or does not cover `instantMs`. */
export function parseWidgetContent(snapshotText: string | null, instantMs: number): WidgetContent | null {
  try {
    const content = findWidgetContent(parseSnapshot(snapshotText), instantMs);
    // Only the two entries to be drawn are validated, out of more than 400.
    todayEntrySchema.validateSync(content?.todayEntry, { strict: true });
    eventsEntrySchema.validateSync(content?.eventsEntry, { strict: true });
    return content;
  } catch {
    return null;
  }
}

/** Returns null when `snapshotText` is null, unreadable or of another version. Labels do not expire. */
export function parseWidgetLabels(snapshotText: string | null): WidgetLabels | null {
  try {
    return parseSnapshot(snapshotText).labels;
  } catch {
    return null;
  }
}
