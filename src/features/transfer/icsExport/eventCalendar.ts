import type { Translator } from '../../../i18n/translator';
import type { EventContent } from '../../../types/event';
import { DAY_MS } from '../../calendar/durations';
import { getYear } from '../../calendar/isoDate';
import { groupItems } from '../../collections';
import { hasCeremonyTime } from '../../events/observanceTiming';
import { compactEvent } from '../compactEvent';
import { FileRefusalError } from '../fileRefusal';
import { buildUid } from '../icsIdentity';
import { createExportLimiter } from '../import/importLimits';
import { mapWithProgress, type Job } from '../job';
import { listAlarmLeadTimes, type DeviceClock } from './alarmLeadTimes';
import { listEventSeries } from './eventSeries';
import { serializeCalendar, serializeComponent, serializeEntry } from './icsWriter';
import type { Series } from './series';
import { buildTimeZoneComponent } from './timeZoneComponent';

type Context = DeviceClock & { t: Translator; includesEndedEntries: boolean };

const TIME_ZONE_YEARS_AHEAD = 30;

/** Two days after its start in UTC, a date has passed in every zone. */
function hasEnded({ rule, date }: Series, nowMs: number): boolean {
  return rule === undefined && Date.parse(date) + 2 * DAY_MS < nowMs;
}

function serializeEvent(event: EventContent, context: Context): string {
  const { nowMs, t, includesEndedEntries } = context;
  const entries = listEventSeries(event, t)
    .filter((series, index) => includesEndedEntries || index === 0 || !hasEnded(series, nowMs))
    .map((series, index) => ({
      ...series,
      uid: buildUid('event', event.id, series.key),
      description: event.notes,
      reminders: hasEnded(series, nowMs) ? [] : listAlarmLeadTimes(event, series, context),
      eventJson: index === 0 ? JSON.stringify(compactEvent(event)) : undefined,
    }));
  return entries.map(entry => serializeEntry(entry, nowMs, t)).join('');
}

function serializeEvents(events: readonly EventContent[], context: Context): Job<string[]> {
  const limitExport = createExportLimiter(events.length);
  return mapWithProgress(events, event => limitExport(serializeEvent(event, context)));
}

/** Past first-year ceremonies are most of a remembrance's entries, so an export that is too large omits them. */
function* serializeWithinLimit(
  events: readonly EventContent[],
  clock: DeviceClock,
  t: Translator,
): Job<{ eventTexts: string[]; omitsPastCeremonies: boolean }> {
  try {
    const eventTexts = yield* serializeEvents(events, { ...clock, t, includesEndedEntries: true });
    return { eventTexts, omitsPastCeremonies: false };
  } catch (error) {
    if (!(error instanceof FileRefusalError)) {
      throw error;
    }
    const eventTexts = yield* serializeEvents(events, { ...clock, t, includesEndedEntries: false });
    return { eventTexts, omitsPastCeremonies: true };
  }
}

function* serializeTimeZones(events: readonly EventContent[], nowMs: number): Job<string[]> {
  const texts = [];
  const timedEvents = events.filter(event => event.time !== null || hasCeremonyTime(event));
  for (const [timeZone, zoneEvents] of groupItems(timedEvents, event => event.timeZone)) {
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
  deviceTimeZone: string,
): Job<{ text: string; omitsPastCeremonies: boolean }> {
  const timeZoneTexts = yield* serializeTimeZones(events, nowMs);
  const { eventTexts, omitsPastCeremonies } = yield* serializeWithinLimit(
    events,
    { nowMs, deviceTimeZone },
    t,
  );
  const text = serializeCalendar(t('transfer.ics.eventCalendar'), [...timeZoneTexts, ...eventTexts]);
  return { text, omitsPastCeremonies };
}
