import type { Translator } from '../../../i18n/translator';
import type { EventContent } from '../../../types/event';
import { parseMinuteOfDay } from '../../calendar/clockTime';
import { DAY_MS } from '../../calendar/durations';
import { getYear } from '../../calendar/isoDate';
import { groupItems } from '../../collections';
import { ALL_DAY_START_MINUTE } from '../../reminders/leadTimes';
import { compactEvent } from '../compactEvent';
import { buildUid } from '../icsIdentity';
import { createExportLimiter } from '../import/importLimits';
import { mapWithProgress, type Job } from '../job';
import { listEventSeries } from './eventSeries';
import { serializeCalendar, serializeComponent, serializeEntry } from './icsWriter';
import type { Series } from './series';
import { buildTimeZoneComponent } from './timeZoneComponent';

const TIME_ZONE_YEARS_AHEAD = 30;

/** Two days after its start in UTC, a date has passed in every zone. */
function hasEnded({ rule, date }: Series, nowMs: number): boolean {
  return rule === undefined && Date.parse(date) + 2 * DAY_MS < nowMs;
}

function getStartMinute(time: string | null): number {
  return time === null ? ALL_DAY_START_MINUTE : parseMinuteOfDay(time);
}

/** Counts the reminders of `event` back from `startTime`, so that a ceremony's own time does not move them. */
function listLeadTimes({ reminders, time }: EventContent, startTime: string | null): number[] {
  const offsetMinutes = getStartMinute(startTime) - getStartMinute(time);
  return reminders.map(minutes => minutes + offsetMinutes).filter(minutes => minutes >= 0);
}

function serializeEvent(event: EventContent, nowMs: number, t: Translator): string {
  const entries = listEventSeries(event, t).map((series, index) => ({
    ...series,
    uid: buildUid('event', event.id, series.key),
    description: event.notes,
    reminders: hasEnded(series, nowMs) ? [] : listLeadTimes(event, series.time),
    eventJson: index === 0 ? JSON.stringify(compactEvent(event)) : undefined,
  }));
  return entries.map(entry => serializeEntry(entry, nowMs, t)).join('');
}

function* serializeTimeZones(events: readonly EventContent[], nowMs: number): Job<string[]> {
  const texts = [];
  for (const [timeZone, zoneEvents] of groupItems(events, event => event.time && event.timeZone)) {
    if (timeZone) {
      const years = zoneEvents.map(event => getYear(event.date));
      const endYear = Math.max(new Date(nowMs).getUTCFullYear(), ...years) + TIME_ZONE_YEARS_AHEAD;
      texts.push(serializeComponent(yield* buildTimeZoneComponent(timeZone, Math.min(...years), endYear)));
    }
  }
  return texts;
}

/** Throws FileRefusalError when Divo could not import the result. */
export function* buildEventCalendar(
  events: readonly EventContent[],
  nowMs: number,
  t: Translator,
): Job<string> {
  const timeZoneTexts = yield* serializeTimeZones(events, nowMs);
  const limitExport = createExportLimiter(events.length);
  const eventTexts = yield* mapWithProgress(events, event => limitExport(serializeEvent(event, nowMs, t)));
  return serializeCalendar(t('transfer.ics.eventCalendar'), [...timeZoneTexts, ...eventTexts]);
}
