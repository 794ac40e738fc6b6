import type { EventContent } from '../../../types/event';
import { DAY_MS, MINUTE_MS } from '../../calendar/durations';
import { isInRange, SUPPORTED_RANGE } from '../../calendar/isoDate';
import { getTiming } from '../../reminders/leadTimes';
import type { Candidate, Converted, FileDate, ImportOptions, SkipReason } from '../import/importTypes';
import { getText, listValues, type JcalComponent } from '../jcal';
import { isGoogleContactDate } from './entryIndex';
import { readNotes } from './entryNotes';
import { convertReminders } from './entryReminders';
import { convertRepeat } from './entryRepeat';
import {
  parseDurationMs,
  readDateTime,
  replaceWindowsZone,
  type DateTime,
  type ZoneResolver,
} from './entryTimes';
import { readYearlyDate } from './entryYear';

export type EntryContext = Pick<ImportOptions, 'today' | 'reckoning' | 't'> & {
  zones: ZoneResolver;
  storedEventsById: Map<string, EventContent>;
};

function getWallClockMs({ date, time }: DateTime): number {
  return Date.parse(`${date}T${time ?? '00:00'}:00Z`);
}

/** Within one zone, clock times are subtracted directly, which avoids two slow `Intl` lookups. */
function readDurationMs(entry: JcalComponent, start: DateTime, zones: ZoneResolver): number {
  const end = readDateTime(entry, 'dtend');
  if (end === null) {
    const duration = getText(entry, 'duration');
    return duration ? parseDurationMs(duration) : 0;
  }
  const getMs = end.timeZone === start.timeZone ? getWallClockMs : zones.getInstantMs;
  return getMs(end) - getMs(start);
}

/** Some apps write an all-day event from midnight, in its own zone or the phone's, to 23:59 or a later midnight. */
function convertStart(
  entry: JcalComponent,
  start: DateTime,
  durationMs: number,
  zones: ZoneResolver,
): Converted<DateTime> {
  const convertedStart = zones.convertStart(start);
  const fillsDay =
    durationMs >= DAY_MS - MINUTE_MS || getText(entry, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const midnight = fillsDay ? [start, convertedStart].find(({ time }) => time === '00:00') : undefined;
  return midnight ? { date: midnight.date, time: null, timeZone: null, adjustments: [] } : convertedStart;
}

function listTypeHints(entry: JcalComponent): string[] {
  return [
    getText(entry, 'x-nextcloud-bc-field-type'),
    getText(entry, 'summary'),
    listValues(entry, 'categories').join(),
  ];
}

/** Converts a VEVENT of another calendar app to a candidate for the event `id`, or returns why it cannot be. */
export function convertEntry(
  entry: JcalComponent,
  id: string,
  context: EntryContext,
): Candidate | SkipReason {
  const { today, zones } = context;
  const fileStart = readDateTime(entry, 'dtstart');
  if (fileStart === null) {
    return 'invalidDate';
  }
  const recurrence = convertRepeat(entry, fileStart.date, today);
  if (typeof recurrence === 'string') {
    return recurrence;
  }
  const isContactDate = isGoogleContactDate(entry);
  const repeat = isContactDate ? 'yearlyGregorian' : recurrence.repeat;
  const isYearly = repeat === 'yearlyGregorian';
  const { date, yearStatus }: FileDate = isYearly
    ? readYearlyDate(entry, fileStart.date, context.storedEventsById)
    : { date: fileStart.date, yearStatus: 'stated' };
  if (!isInRange(date, SUPPORTED_RANGE)) {
    return 'invalidDate';
  }

  const durationMs = readDurationMs(entry, fileStart, zones);
  const zonedStart = repeat === 'none' ? fileStart : replaceWindowsZone({ ...fileStart, date });
  const start = convertStart(entry, zonedStart, durationMs, zones);
  if (!isInRange(start.date, SUPPORTED_RANGE)) {
    return 'invalidDate';
  }
  const alarms = convertReminders(entry, {
    timing: getTiming(start),
    durationMs,
    getStartMs: () => zones.getInstantMs(fileStart),
  });
  // A Fasli year has a leap day, so a Fasli Roj does not recur every 365 days.
  const reckoning =
    repeat === 'yearlyParsi' && context.reckoning === 'fasli' ? 'shenshai' : context.reckoning;

  const adjustments = [...start.adjustments, ...recurrence.adjustments, ...alarms.adjustments];
  if (durationMs > DAY_MS) {
    adjustments.push('firstDayOnly');
  }
  return {
    id,
    title: getText(entry, 'summary'),
    notes: readNotes(entry),
    typeHints: isYearly ? listTypeHints(entry) : [],
    isBirthdayByDefault: isContactDate,
    fileDate: { date: start.date, yearStatus },
    statedFields: {
      time: start.time,
      timeZone: start.timeZone,
      repeat,
      reckoning,
      reminders: alarms.reminders,
    },
    adjustments,
  };
}
