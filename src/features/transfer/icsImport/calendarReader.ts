import type { EventContent } from '../../../types/event';
import { FileRefusalError } from '../fileRefusal';
import { parseUid } from '../icsIdentity';
import { assertRowCount } from '../import/importLimits';
import { IMPORT_PHASES } from '../import/importProgress';
import { formatTitle } from '../import/importText';
import type { Candidate, ExportedEntry, FileEntry, ImportOptions, SkipReason } from '../import/importTypes';
import { getText, type JcalComponent } from '../jcal';
import { mapWithProgress, type Job } from '../job';
import { parseCalendar } from './calendarParser';
import { convertEntry, type EntryContext } from './convertEntry';
import { findExportedEventId, isFirstSeries, readEmbeddedEvent, startsOnOccurrence } from './divoEntries';
import { createEntryIndex, selectLatestVersions, type EntryIndex } from './entryIndex';
import { convertRepeat, listPropertyDates } from './entryRepeat';
import { createZoneResolver, readDateTime } from './entryTimes';

type Context = EntryContext & {
  index: EntryIndex;
  embeddedEventsById: Map<string, EventContent>;
};

/** Null stands for a VEVENT that another one in the file replaces. */
type Resolution = Candidate | SkipReason | null;

/** An entry with a RECURRENCE-ID is not imported when its series is unsupported, or already has its start. */
function findInstanceSkipReason(entry: JcalComponent, { index, zones, today }: Context): SkipReason | null {
  const replacedStart = readDateTime(entry, 'recurrence-id');
  const master = replacedStart && index.getGroup(entry).master;
  const masterStart = master && readDateTime(master, 'dtstart');
  if (!replacedStart || !master || !masterStart) {
    return null;
  }
  const recurrence = convertRepeat(master, masterStart.date, today);
  if (recurrence === 'unsupportedRepeat') {
    return recurrence;
  }
  const replacesMaster = typeof recurrence !== 'string' && recurrence.repeat === 'none';
  const start = readDateTime(entry, 'dtstart');
  const keepsStart = start !== null && zones.getInstantMs(start) === zones.getInstantMs(replacedStart);
  return keepsStart && !replacesMaster ? 'editedInstance' : null;
}

function resolveForeignEntry(entry: JcalComponent, context: Context): Resolution {
  if (getText(entry, 'status').toUpperCase() === 'CANCELLED') {
    return 'cancelled';
  }
  const { index, today } = context;
  const result =
    findInstanceSkipReason(entry, context) ?? convertEntry(entry, index.createEventId(entry), context);
  if (typeof result === 'string') {
    return result;
  }
  const { master, exceptionDates } = index.getGroup(entry);
  if (result.statedFields.repeat === 'none') {
    return entry === master && exceptionDates.length > 0 ? null : result;
  }
  if ([...listPropertyDates(entry, 'exdate'), ...exceptionDates].some(date => date >= today)) {
    result.adjustments.push('ignoredExceptions');
  }
  return result;
}

function resolveEntry(entry: JcalComponent, context: Context): Resolution {
  const source = parseUid(getText(entry, 'uid'));
  if (source && source.sourceKind !== 'event') {
    return 'builtIn';
  }
  const eventId = source && findExportedEventId(entry);
  if (eventId && context.embeddedEventsById.has(eventId)) {
    return null;
  }
  const storedEvent = eventId && context.storedEventsById.get(eventId);
  if (!storedEvent) {
    return resolveForeignEntry(entry, context);
  }
  if (isFirstSeries(entry, storedEvent, context.t)) {
    return convertEntry(entry, storedEvent.id, context);
  }
  return startsOnOccurrence(entry, storedEvent) ? 'duplicate' : 'duplicateWithOtherStart';
}

function readEntry(entry: JcalComponent, context: Context): FileEntry | null {
  let result: Resolution;
  try {
    result = resolveEntry(entry, context);
  } catch {
    // ical.js throws on a malformed VTIMEZONE at its first use.
    result = 'unreadable';
  }
  if (typeof result !== 'string') {
    return result;
  }
  const date = readDateTime(entry, 'dtstart')?.date ?? null;
  return { title: formatTitle(getText(entry, 'summary')), date, reason: result };
}

function listExportedEntries(
  entries: JcalComponent[],
  { embeddedEventsById, today }: Context,
): ExportedEntry[] {
  const movedEntries = entries.filter(entry => getText(entry, 'recurrence-id') >= today);
  const movedEventIds = new Set(movedEntries.map(entry => parseUid(getText(entry, 'uid'))?.sourceId));
  return Array.from(embeddedEventsById.values(), event => ({
    event,
    adjustments: movedEventIds.has(event.id) ? ['ignoredExceptions'] : [],
  }));
}

/** Reads an ICS file, or several that are joined. Throws FileRefusalError. */
export function* readCalendar(text: string, options: ImportOptions): Job<FileEntry[]> {
  const embeddedEventsById = new Map<string, EventContent>();

  /** An event that Divo exported can have dozens of VEVENTs, so only its embedded form is kept in memory. */
  function acceptEvent(entry: JcalComponent): boolean {
    const eventId = findExportedEventId(entry);
    const event = eventId === null ? null : readEmbeddedEvent(entry);
    if (event && event.id === eventId) {
      embeddedEventsById.set(event.id, event);
      assertRowCount(embeddedEventsById.size);
    }
    return eventId === null || !embeddedEventsById.has(eventId);
  }

  const { events, timeZones, unreadableTitles } = yield* parseCalendar(text, acceptEvent);
  if (events.length + unreadableTitles.length + embeddedEventsById.size === 0) {
    throw new FileRefusalError('emptyCalendar');
  }
  const entries = selectLatestVersions(events);
  const context: Context = {
    ...options,
    index: createEntryIndex(entries),
    zones: createZoneResolver(timeZones, options.deviceTimeZone),
    storedEventsById: new Map(options.existingEvents.map(event => [event.id, event])),
    embeddedEventsById,
  };
  const results = yield* mapWithProgress(entries, entry => readEntry(entry, context), IMPORT_PHASES.read);
  return [
    ...unreadableTitles.map((title): FileEntry => ({
      title: formatTitle(title),
      date: null,
      reason: 'unreadable',
    })),
    ...listExportedEntries(entries, context),
    ...results.filter(result => result !== null),
  ];
}
