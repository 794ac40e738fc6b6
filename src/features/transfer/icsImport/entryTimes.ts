import ICAL from 'ical.js';
import { WINDOWS_TIME_ZONES } from '../../../data/windowsTimeZones';
import type { EventContent } from '../../../types/event';
import { parseMinuteOfDay, serializeMinuteOfDay } from '../../calendar/clockTime';
import { roundToMinute } from '../../calendar/durations';
import { isIsoDate } from '../../calendar/isoDate';
import { convertToInstantMs, getLocalDate, getMinuteOfDay, isTimeZone } from '../../calendar/timeZone';
import { memoize } from '../../memoize';
import {
  getParameter,
  getText,
  listSubcomponents,
  listValues,
  type JcalComponent,
  type RecurrenceRule,
} from '../jcal';
import type { Converted } from '../import/importTypes';

/** A date or date-time as the file states it. `timeZone` is a TZID, which need not be an IANA name. */
export type DateTime = Pick<EventContent, 'date' | 'time' | 'timeZone'>;

export type ZoneResolver = ReturnType<typeof createZoneResolver>;

/** ical.js appends "T::" to a date that lacks `VALUE=DATE`. */
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T\s*::|T((?:[01]\d|2[0-3]):[0-5]\d):\d*(Z?))?$/;

/** Returns null when the property is missing or is not a real date. */
export function readDateTime(entry: JcalComponent, name: string): DateTime | null {
  const [, date, time, utcSuffix] = DATE_TIME_PATTERN.exec(getText(entry, name)) ?? [];
  if (!isIsoDate(date)) {
    return null;
  }
  return {
    date,
    time: time ?? null,
    timeZone: utcSuffix ? 'UTC' : (getParameter(entry, name, 'tzid') ?? null),
  };
}

/** Abbreviations are ambiguous: `Intl` reads "BST" as the time of Bangladesh. */
function isKnownZoneName(name: string): boolean {
  return /^(UTC|GMT)$|\//.test(name) && isTimeZone(name);
}

function isCityZoneName(name: string): boolean {
  return name.includes('/') && !name.startsWith('Etc/') && isTimeZone(name);
}

/** Replaces a Windows zone name with its IANA name, so that a repeat follows that zone's daylight saving. */
export function replaceWindowsZone(start: DateTime): DateTime {
  const timeZone = WINDOWS_TIME_ZONES.get(start.timeZone ?? '');
  return timeZone !== undefined && isTimeZone(timeZone) ? { ...start, timeZone } : start;
}

/** ical.js expands a zone's rules from their start, often in 1601, so a more frequent rule would not finish. */
function isUsableZone(zone: JcalComponent): boolean {
  const transitions = listSubcomponents(zone);
  const rules = transitions.flatMap(transition => listValues(transition, 'rrule') as RecurrenceRule[]);
  return transitions.length > 0 && rules.every(rule => rule.freq === 'YEARLY');
}

/** Resolves IANA zones by name, and others, such as Outlook's Windows names, through the file's VTIMEZONEs. */
export function createZoneResolver(zoneComponents: JcalComponent[], deviceTimeZone: string) {
  const fileZones = new Map(
    zoneComponents
      .filter(zone => !isCityZoneName(getText(zone, 'tzid')) && isUsableZone(zone))
      .map(zone => [getText(zone, 'tzid'), new ICAL.Timezone(new ICAL.Component(zone))]),
  );

  /** A date, a floating time and a time in an unknown zone are all in the phone's zone. */
  function getInstantMs({ date, time, timeZone }: DateTime): number {
    if (time === null || timeZone === null) {
      return convertToInstantMs(date, parseMinuteOfDay(time ?? '00:00'), deviceTimeZone);
    }
    const fileZone = fileZones.get(timeZone);
    if (fileZone) {
      const wallClockTime = ICAL.Time.fromDateTimeString(`${date}T${time}:00`);
      return (wallClockTime.toUnixTime() - fileZone.utcOffset(wallClockTime)) * 1000;
    }
    return convertToInstantMs(
      date,
      parseMinuteOfDay(time),
      isKnownZoneName(timeZone) ? timeZone : deviceTimeZone,
    );
  }

  /** Keeps a time in an IANA zone as it is, and expresses a time in any other zone in the phone's. */
  function convertStart(start: DateTime): Converted<DateTime> {
    const { time, timeZone } = start;
    if (time === null || timeZone === null) {
      return { ...start, timeZone: null, adjustments: [] };
    }
    if (isCityZoneName(timeZone)) {
      return { ...start, adjustments: [] };
    }
    if (!fileZones.has(timeZone) && !isKnownZoneName(timeZone)) {
      return { ...start, timeZone: null, adjustments: ['unknownTimeZone'] };
    }
    const instantMs = getInstantMs(start);
    return {
      date: getLocalDate(instantMs, deviceTimeZone),
      time: serializeMinuteOfDay(getMinuteOfDay(roundToMinute(instantMs), deviceTimeZone)),
      timeZone: deviceTimeZone,
      adjustments: [],
    };
  }

  return { getInstantMs, convertStart };
}

function computeDurationMs(text: string): number {
  try {
    return ICAL.Duration.fromString(text).toSeconds() * 1000;
  } catch {
    return NaN;
  }
}

/** Returns NaN when `text` is not an RFC 5545 duration. A file repeats a few durations many times. */
export const parseDurationMs = memoize(computeDurationMs);
