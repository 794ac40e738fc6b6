import type { IsoDate } from '../../../types/calendar';
import type { EventType } from '../../../types/event';
import { DAY_MS } from '../../calendar/durations';
import { getYear, isInRange, isIsoDate, SUPPORTED_RANGE } from '../../calendar/isoDate';
import { computeParsiIndexes } from '../../events/eventDay';
import { parseEventContent } from '../../events/eventSchema';
import { getTiming } from '../../reminders/leadTimes';
import { getText, type JcalComponent } from '../jcal';
import { convertReminders } from './entryReminders';
import { convertRepeat } from './entryRepeat';
import { convertText } from './entryText';
import { parseDurationMs, readDateTime, type DateTime, type ZoneResolver } from './entryTimes';
import type { Addition, ImportOptions, SkipReason } from './importTypes';

export type EntryContext = Pick<ImportOptions, 'today' | 'reckoning' | 't'> & { zones: ZoneResolver };

/** The first match wins, so a death anniversary is never counted like a wedding's. */
const TYPE_PATTERNS: [EventType, RegExp][] = [
  ['remembrance', /\b(death|remembrance|baj|varsi)\b/i],
  ['navjote', /\bnavjote?\b/i],
  ['birthday', /\b(birthday|b'?day)\b/i],
  ['anniversary', /\banniversary\b/i],
];

function inferYearlyType(entry: JcalComponent): EventType {
  const text = `${getText(entry, 'summary')} ${getText(entry, 'categories')}`;
  const [type = 'custom'] = TYPE_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  return type;
}

/** Users often start a yearly series at its next occurrence, and not at the birth or the wedding. */
function startsNearCreation(entry: JcalComponent, startDate: IsoDate): boolean {
  const creation = readDateTime(entry, 'created');
  return creation !== null && [0, 1].includes(getYear(startDate) - getYear(creation.date));
}

/** Returns the latest date up to `today` that has the month and day of `date`. */
function findLatestAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  for (let year = getYear(today); ; year--) {
    const anniversary = `${year}${date.slice(4)}`;
    if (anniversary <= today && isIsoDate(anniversary)) {
      return anniversary;
    }
  }
}

/** Outlook can write an all-day event as a local midnight with a flag. */
function readStart(entry: JcalComponent): DateTime | null {
  const start = readDateTime(entry, 'dtstart');
  const isFlaggedAllDay = start?.time === '00:00' && getText(entry, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  return isFlaggedAllDay ? { ...start, time: null } : start;
}

function getWallClockMs({ date, time }: DateTime): number {
  return Date.parse(`${date}T${time ?? '00:00'}:00Z`);
}

/** Within one zone, clock times are subtracted directly, which avoids two slow `Intl` lookups. */
function readDurationMs(entry: JcalComponent, start: DateTime, zones: ZoneResolver): number {
  const end = readDateTime(entry, 'dtend');
  if (end === null) {
    return parseDurationMs(getText(entry, 'duration') || 'PT0S');
  }
  const getMs = end.timeZone === start.timeZone ? getWallClockMs : zones.getInstantMs;
  return getMs(end) - getMs(start);
}

/** Converts a VEVENT of another calendar app to the event `id`, or returns why it cannot be. */
export function convertEntry(entry: JcalComponent, id: string, context: EntryContext): Addition | SkipReason {
  const { today, zones, t } = context;
  const fileStart = readStart(entry);
  if (fileStart === null) {
    return 'invalidDate';
  }
  const recurrence = convertRepeat(entry, fileStart.date, today);
  if (typeof recurrence === 'string') {
    return recurrence;
  }
  const { repeat } = recurrence;
  // Apple writes the year 1604 for a birthday with no year.
  const isYearKnown = repeat !== 'yearlyGregorian' || fileStart.date >= SUPPORTED_RANGE.startDate;
  const date = isYearKnown ? fileStart.date : findLatestAnniversary(fileStart.date, today);
  if (!isInRange(date, SUPPORTED_RANGE)) {
    return 'invalidDate';
  }

  const start = zones.convertStart({ ...fileStart, date });
  const durationMs = readDurationMs(entry, fileStart, zones);
  const text = convertText(entry, t);
  const alarms = convertReminders(entry, {
    timing: getTiming(start),
    durationMs,
    getStartMs: () => zones.getInstantMs(fileStart),
  });
  // A Fasli year has a leap day, so a Fasli Roj does not recur every 365 days.
  const reckoning =
    repeat === 'yearlyParsi' && context.reckoning === 'fasli' ? 'shenshai' : context.reckoning;
  const isYearUncertain = date > today || startsNearCreation(entry, fileStart.date);
  const event = parseEventContent({
    ...text,
    ...start,
    ...computeParsiIndexes({ date: start.date, reckoning, isBeforeSunrise: false }),
    id,
    // A custom event shows no age, which an uncertain year would make wrong.
    type: repeat === 'yearlyGregorian' && !isYearUncertain ? inferYearlyType(entry) : 'custom',
    repeat,
    reckoning,
    isYearKnown,
    reminders: alarms.reminders,
  });

  const adjustments = [text, start, recurrence, alarms].flatMap(part => part.adjustments);
  if (durationMs > DAY_MS) {
    adjustments.push('firstDayOnly');
  }
  return { event, adjustments, isYearUncertain };
}
