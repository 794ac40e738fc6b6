import type { Translator } from '../../../i18n/translator';
import type { IsoDate, Reckoning } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';

export type SkipReason =
  | 'duplicate'
  | 'duplicateWithOtherStart'
  | 'builtIn'
  | 'cancelled'
  | 'unsupportedRepeat'
  | 'endedRepeat'
  | 'editedInstance'
  | 'invalidDate'
  | 'unreadable';

/** A way in which the event that Divo stores differs from the one in the file. */
export type Adjustment =
  | 'missingTitle'
  | 'truncatedTitle'
  | 'truncatedNotes'
  | 'undecodedText'
  | 'firstDayOnly'
  | 'ignoredRepeatEnd'
  | 'ignoredExceptions'
  | 'unknownTimeZone'
  | 'movedReminder'
  | 'droppedReminder';

export type Addition = {
  event: EventContent;
  adjustments: Adjustment[];
  /** True when the year of `event.date` may be the year of entry, so that its Roj may be wrong. */
  isYearUncertain?: boolean;
};
/** `title` is empty when the entry has none. */
export type SkippedEntry = { title: string; date: IsoDate | null; reason: SkipReason };
export type ImportPlan = { additions: Addition[]; skippedEntries: SkippedEntry[] };

export type ImportOptions = {
  existingEvents: readonly EventContent[];
  today: IsoDate;
  deviceTimeZone: string;
  reckoning: Reckoning;
  t: Translator;
};

/** A part of an event, with the adjustments that its conversion made. */
export type Converted<Fields> = Fields & { adjustments: Adjustment[] };
