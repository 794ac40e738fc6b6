import type { EventContent } from '../../../types/event';
import { assertEventCount } from '../fileRefusal';
import { parseUid } from '../icsIdentity';
import { getText, type JcalComponent } from '../jcal';
import { mapWithProgress, type Job } from '../job';
import { splitRepeat } from '../splitRepeat';
import { convertEntry, type EntryContext } from './convertEntry';
import { createEntryIndex, type EntryIndex } from './entryIndex';
import { convertRepeat, listPropertyDates } from './entryRepeat';
import { formatTitle } from './entryText';
import { createZoneResolver, readDateTime } from './entryTimes';
import { readCalendar } from './icsReader';
import type { Addition, ImportOptions, ImportPlan, SkipReason } from './importTypes';

type Context = EntryContext & {
  index: EntryIndex;
  /** The stored events and the additions so far. */
  eventsById: Map<string, EventContent>;
  storedContentKeys: Set<string>;
};

const PARSED_PROGRESS = 0.25;
const INDEXED_PROGRESS = 0.4;

/** Lists one key for each series of an event, to match an event that the user entered in both calendars. */
function listContentKeys({ title, date, time, repeat }: EventContent): string[] {
  return splitRepeat(repeat).map(seriesRepeat => `${date}|${time}|${seriesRepeat}|${title.toLowerCase()}`);
}

function findDuplicateReason(event: EventContent, context: Context): SkipReason | null {
  const knownEvent = context.eventsById.get(event.id);
  if (!knownEvent) {
    return listContentKeys(event).every(key => context.storedContentKeys.has(key)) ? 'duplicate' : null;
  }
  // The year of a birthday with no year depends on the date of the import.
  const isSameDate = knownEvent.date.endsWith(event.isYearKnown ? event.date : event.date.slice(4));
  return isSameDate && knownEvent.time === event.time ? 'duplicate' : 'duplicateWithOtherStart';
}

/** An entry with a RECURRENCE-ID is imported only when it moves a date of a supported series, or has no series. */
function findInstanceSkipReason(entry: JcalComponent, { index, zones, today }: Context): SkipReason | null {
  const replacedStart = readDateTime(entry, 'recurrence-id');
  const master = replacedStart && index.getGroup(entry).master;
  if (!master) {
    return null;
  }
  const masterStart = readDateTime(master, 'dtstart');
  if (masterStart && convertRepeat(master, masterStart.date, today) === 'unsupportedRepeat') {
    return 'unsupportedRepeat';
  }
  const start = readDateTime(entry, 'dtstart');
  return start && zones.getInstantMs(start) === zones.getInstantMs(replacedStart) ? 'editedInstance' : null;
}

function resolveForeignEntry(entry: JcalComponent, context: Context): Addition | SkipReason {
  if (getText(entry, 'status').toUpperCase() === 'CANCELLED') {
    return 'cancelled';
  }
  const { index, today } = context;
  const result =
    findInstanceSkipReason(entry, context) ?? convertEntry(entry, index.createEventId(entry), context);
  if (typeof result === 'string') {
    return result;
  }
  if (result.event.repeat !== 'none') {
    const exceptionDates = [...listPropertyDates(entry, 'exdate'), ...index.getGroup(entry).exceptionDates];
    if (exceptionDates.some(date => date >= today)) {
      result.adjustments.push('ignoredExceptions');
    }
  }
  return findDuplicateReason(result.event, context) ?? result;
}

/** Returns null for a further VEVENT of an event that Divo exported as several. */
function resolveEntry(entry: JcalComponent, context: Context): Addition | SkipReason | null {
  const source = parseUid(getText(entry, 'uid'));
  if (source) {
    const embedded = context.index.embeddedEventsById.get(source.sourceId);
    if (source.sourceKind !== 'event') {
      return 'builtIn';
    }
    if (embedded && embedded.entry !== entry) {
      return null;
    }
    if (context.eventsById.has(source.sourceId)) {
      return 'duplicate';
    }
    if (embedded) {
      return findDuplicateReason(embedded.event, context) ?? { event: embedded.event, adjustments: [] };
    }
  }
  try {
    return resolveForeignEntry(entry, context);
  } catch {
    // ical.js throws on a malformed VTIMEZONE at its first use, and the schema on an invalid event.
    return 'unreadable';
  }
}

function addToPlan(plan: ImportPlan, entry: JcalComponent, context: Context): void {
  const result = resolveEntry(entry, context);
  if (typeof result === 'string') {
    const date = readDateTime(entry, 'dtstart')?.date ?? null;
    plan.skippedEntries.push({ title: formatTitle(getText(entry, 'summary')), date, reason: result });
  } else if (result) {
    plan.additions.push(result);
    context.eventsById.set(result.event.id, result.event);
    assertEventCount(context.eventsById.size);
  }
}

/** Works out what importing an ICS file would do. Throws FileRefusalError or EventLimitError. */
export function* planImport(fileText: string, options: ImportOptions): Job<ImportPlan> {
  const { events: entries, timeZones, unreadableTitles } = yield* readCalendar(fileText, PARSED_PROGRESS);
  const index = createEntryIndex();
  yield* mapWithProgress(entries, index.addEntry, {
    startProgress: PARSED_PROGRESS,
    endProgress: INDEXED_PROGRESS,
  });

  const context: Context = {
    ...options,
    index,
    zones: createZoneResolver(timeZones, options.deviceTimeZone),
    eventsById: new Map(options.existingEvents.map(event => [event.id, event])),
    storedContentKeys: new Set(options.existingEvents.flatMap(listContentKeys)),
  };
  const plan: ImportPlan = {
    additions: [],
    skippedEntries: unreadableTitles.map(title => ({
      title: formatTitle(title),
      date: null,
      reason: 'unreadable',
    })),
  };
  yield* mapWithProgress(entries, entry => addToPlan(plan, entry, context), {
    startProgress: INDEXED_PROGRESS,
  });
  return plan;
}
