import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import type { ExtraReminder, ScheduledNotification } from '../../types/notification';
import type { Settings } from '../../types/settings';
import type { Gah } from '../../types/times';
import type { Occurrence } from '../agenda/occurrences';
import type { HourFormat } from '../calendar/clockTime';
import { DAY_MS } from '../calendar/durations';
import { compareStrings } from '../text';
import type { ScheduleOptions } from '../times/daySchedule';

export const LOOKAHEAD_DAYS = 366;

/** How long a past reminder stays relevant: 24 hours of late delivery plus 26 hours between zones. */
export const LOOKBACK_MS = 3 * DAY_MS;

export type TimingContext = {
  nowMs: number;
  /** The phone's zone. */
  timeZone: string;
  extraReminders?: ExtraReminder[];
};

export type TextContext = Pick<TimingContext, 'timeZone'> & {
  settings: Settings;
  hourFormat: HourFormat;
  t: Translator;
};

export type ReminderContext = TimingContext &
  TextContext & { events: readonly EventContent[]; getSunTimes: ScheduleOptions['getSunTimes'] };

/** `id` does not depend on the phone's zone, so a reminder keeps its identity when the phone travels. */
type ReminderTime = { id: string; fireAtMs: number };

export type OccurrenceReminder = ReminderTime & { kind: 'occurrence'; occurrence: Occurrence };
export type GahAlert = ReminderTime & { kind: 'gah'; gah: Gah; date: IsoDate };
export type Reminder = OccurrenceReminder | GahAlert;

/** Orders by time and then by id, so that a plan does not depend on the order of the events. */
export function compareByFireTime(first: ReminderTime, second: ReminderTime): number {
  return first.fireAtMs - second.fireAtMs || compareStrings(first.id, second.id);
}

export function getSourceId(occurrence: Occurrence): string {
  return occurrence.kind === 'event' ? occurrence.event.id : occurrence.rule.id;
}

export function isRenewalNotice({ reminderIds }: ScheduledNotification): boolean {
  return reminderIds.length === 0;
}
