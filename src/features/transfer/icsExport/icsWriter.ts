import ICAL from 'ical.js';
import type { Translator } from '../../../i18n/translator';
import type { IsoDate } from '../../../types/calendar';
import { parseMinuteOfDay } from '../../calendar/clockTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../calendar/durations';
import { addDays } from '../../calendar/isoDate';
import { memoize, memoizeByObject } from '../../memoize';
import { ALL_DAY_START_MINUTE } from '../../reminders/leadTimes';
import { removeControlCharacters } from '../../text';
import { EVENT_PROPERTY_NAME } from '../icsIdentity';
import type { JcalComponent, JcalProperty } from '../jcal';
import type { Series } from './series';

type Entry = Omit<Series, 'key'> & {
  uid: string;
  description: string;
  durationDays?: number;
  time?: string | null;
  timeZone?: string | null;
  place?: string;
  reminders?: number[];
  eventJson?: string;
};

const LINE_ENDING = '\r\n';

// ical.js does not count the space that starts a continuation line, and the limit is 75 octets.
ICAL.foldLength = 74;

// Without a default type, ical.js would add `VALUE=TEXT` to the calendar's name.
Object.assign(ICAL.design.icalendar.property, { 'x-wr-calname': { defaultType: 'text' } });

function buildTextProperty(name: string, text: string): JcalProperty {
  return [name, {}, 'text', removeControlCharacters(text)];
}

function buildDurationProperty(name: string, durationMs: number): JcalProperty {
  return [name, {}, 'duration', ICAL.Duration.fromSeconds(durationMs / 1000).toString()];
}

/** A time with no zone is a floating time, which follows the phone as it does in Divo. */
function buildDateProperty(name: string, date: IsoDate, { time, timeZone }: Entry): JcalProperty {
  return time
    ? [name, timeZone ? { tzid: timeZone } : {}, 'date-time', `${date}T${time}:00`]
    : [name, {}, 'date', date];
}

/** Divo stores no end time, so a timed event lasts an hour, or until midnight if that is sooner. */
function buildEndProperty({ date, time, durationDays = 1 }: Entry): JcalProperty {
  return time
    ? buildDurationProperty('duration', Math.min(HOUR_MS, DAY_MS - parseMinuteOfDay(time) * MINUTE_MS))
    : ['dtend', {}, 'date', addDays(date, durationDays)];
}

export function serializeComponent(component: JcalComponent): string {
  return ICAL.stringify(component);
}

/** Folding visits each character, so it is skipped for a short ASCII line. */
function serializeProperty(property: JcalProperty): string {
  const line = ICAL.stringify.property(property, ICAL.design.icalendar, true);
  return line.length <= ICAL.foldLength && !/[^ -~]/.test(line) ? line : ICAL.helpers.foldline(line);
}

function joinLines(lines: string[]): string {
  return lines.join(LINE_ENDING) + LINE_ENDING;
}

const getAlarmDescriptionLine = memoizeByObject((t: Translator) =>
  serializeProperty(buildTextProperty('description', t('transfer.ics.alarmDescription'))),
);

const getTriggerLine = memoize((offsetMs: number) =>
  serializeProperty(buildDurationProperty('trigger', offsetMs)),
);

/** An all-day trigger is relative to midnight, whereas `minutesBefore` is relative to 08:00. */
function listAlarmLines(minutesBefore: number, { time }: Entry, t: Translator): string[] {
  const trigger = getTriggerLine(((time ? 0 : ALL_DAY_START_MINUTE) - minutesBefore) * MINUTE_MS);
  return ['BEGIN:VALARM', 'ACTION:DISPLAY', getAlarmDescriptionLine(t), trigger, 'END:VALARM'];
}

export function serializeEntry(entry: Entry, nowMs: number, t: Translator): string {
  const { rule, excludedDates = [], reminders = [] } = entry;
  const properties: JcalProperty[] = [
    buildTextProperty('uid', entry.uid),
    ['dtstamp', {}, 'date-time', `${new Date(nowMs).toISOString().slice(0, 19)}Z`],
    buildTextProperty('summary', entry.summary),
    buildDateProperty('dtstart', entry.date, entry),
    buildEndProperty(entry),
  ];
  if (rule) {
    properties.push(['rrule', {}, 'recur', rule]);
    properties.push(...excludedDates.map(date => buildDateProperty('exdate', date, entry)));
  }
  if (!entry.time) {
    properties.push(buildTextProperty('transp', 'TRANSPARENT'));
  }
  if (entry.place) {
    properties.push(buildTextProperty('location', entry.place));
  }
  if (entry.description) {
    properties.push(buildTextProperty('description', entry.description));
  }
  if (entry.eventJson) {
    properties.push(buildTextProperty(EVENT_PROPERTY_NAME, entry.eventJson));
  }
  const alarmLines = reminders.flatMap(minutesBefore => listAlarmLines(minutesBefore, entry, t));
  return joinLines(['BEGIN:VEVENT', ...properties.map(serializeProperty), ...alarmLines, 'END:VEVENT']);
}

/** Wraps components that were serialized one at a time, which lets a long export be suspended. */
export function serializeCalendar(name: string, componentTexts: string[]): string {
  const headerLines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Divo//Parsi calendar//EN',
    'CALSCALE:GREGORIAN',
    serializeProperty(buildTextProperty('x-wr-calname', name)),
  ];
  return joinLines(headerLines) + componentTexts.join('') + joinLines(['END:VCALENDAR']);
}
