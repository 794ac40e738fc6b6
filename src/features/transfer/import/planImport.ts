// Compares the entries of any kind of file with the stored events and with each other.
import type { IsoDate } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { groupItems } from '../../collections';
import { keepChangedDates, listAffectedDates } from '../../events/changedDates';
import { getEventParsiDay, isSameParsiDay } from '../../events/eventDay';
import { isEnteredByRoj } from '../../events/eventEdits';
import { assertEventCount } from '../../events/eventLimits';
import { createDuplicateIndex, type DuplicateIndex } from '../../events/likelyDuplicates';
import { getEventContent } from '../../sync/eventContent';
import { mapWithProgress, type Job } from '../job';
import { splitRepeat } from '../splitRepeat';
import { applyCandidateDay, buildAddition } from './buildAddition';
import { isSelectedByDefault } from './importChoices';
import { IMPORT_PHASES } from './importProgress';
import type {
  Addition,
  Candidate,
  DateDifference,
  ExportedEntry,
  FileContents,
  ImportOptions,
  ImportPlan,
  SkippedEntry,
  SkipReason,
} from './importTypes';

type FileEvent = { entry: Candidate | ExportedEntry; addition: Addition };

type Context = {
  today: IsoDate;
  storedEventsById: Map<string, EventContent>;
  findNamesake(event: EventContent): EventContent | undefined;
  /** The stored events and the file's events so far. */
  duplicateIndex: DuplicateIndex;
  comparedIds: Set<string>;
};

function hasSameStart(knownEvent: EventContent, event: EventContent): boolean {
  if (knownEvent.time !== event.time) {
    return false;
  }
  if (event.isYearKnown) {
    return knownEvent.date === event.date && knownEvent.isBeforeSunrise === event.isBeforeSunrise;
  }
  return isEnteredByRoj(event)
    ? isSameParsiDay(getEventParsiDay(knownEvent), getEventParsiDay(event))
    : knownEvent.date.endsWith(event.date.slice(4));
}

/** Returns whether `knownEvent` has the title of `event` and all its occurrences. */
function coversEvent(knownEvent: EventContent, event: EventContent): boolean {
  return (
    knownEvent.title.toLowerCase() === event.title.toLowerCase() &&
    hasSameStart(knownEvent, event) &&
    splitRepeat(event.repeat).every(repeat => splitRepeat(knownEvent.repeat).includes(repeat))
  );
}

/** The returned function finds the stored event of the same name and type, if each side has only one. */
function createNamesakeFinder(storedEvents: readonly EventContent[], fileEvents: EventContent[]) {
  const getKey = ({ type, title }: EventContent) => `${type} ${title.toLowerCase()}`;
  const fileIds = new Set(fileEvents.map(({ id }) => id));
  const unmatchedEvents = storedEvents.filter(({ id, type }) => type !== 'custom' && !fileIds.has(id));
  const storedGroups = groupItems(unmatchedEvents, getKey);
  const fileGroups = groupItems(fileEvents, getKey);
  return (event: EventContent) => {
    const key = getKey(event);
    const namesakes = storedGroups.get(key);
    return namesakes?.length === 1 && fileGroups.get(key)?.length === 1 ? namesakes[0] : undefined;
  };
}

/** Another app's entry changes only the start, so that what the user added in Divo is kept. */
function buildFileVersion(
  storedEvent: EventContent,
  entry: FileEvent['entry'],
  today: IsoDate,
): EventContent {
  if ('event' in entry) {
    return { ...entry.event, id: storedEvent.id, isShared: storedEvent.isShared };
  }
  const { repeat, reminders, reckoning, ...startFields } = entry.statedFields;
  const { event } = applyCandidateDay({ ...getEventContent(storedEvent), ...startFields }, entry, today);
  const changedDates = listAffectedDates(storedEvent, event);
  return changedDates.length > 0 ? keepChangedDates(event, changedDates) : event;
}

function compareEvent(
  { entry, addition }: FileEvent,
  context: Context,
): Addition | DateDifference | SkippedEntry {
  const { today, storedEventsById, comparedIds } = context;
  const { event } = addition;
  const skipEntry = (reason: SkipReason) => ({
    title: event.title,
    date: event.date,
    reason,
    location: entry.location,
  });
  if (comparedIds.has(event.id)) {
    return skipEntry('duplicateInFile');
  }
  comparedIds.add(event.id);

  const isStored = storedEventsById.has(event.id);
  const phoneVersion = storedEventsById.get(event.id) ?? context.findNamesake(event);
  if (phoneVersion) {
    const fileVersion = buildFileVersion(phoneVersion, entry, today);
    if (!hasSameStart(phoneVersion, fileVersion)) {
      return { phoneVersion, fileVersion, namesake: isStored ? undefined : addition };
    }
    if (isStored) {
      return skipEntry('duplicate');
    }
  }

  const similarEvent = context.duplicateIndex.addEvent(event);
  if (similarEvent && coversEvent(similarEvent, event)) {
    if (storedEventsById.has(similarEvent.id)) {
      return skipEntry('duplicate');
    }
    if (!('event' in entry) && similarEvent.notes.includes(event.notes)) {
      return skipEntry('duplicateInFile');
    }
  }
  return {
    ...addition,
    isPast: event.repeat === 'none' && event.date < today,
    similarTitle: similarEvent?.title,
  };
}

/** Works out what importing a file's entries would do. Throws EventLimitError. */
export function* planImport({ entries, spreadsheet }: FileContents, options: ImportOptions): Job<ImportPlan> {
  const { existingEvents, today } = options;
  const fileEvents = yield* mapWithProgress(
    entries.filter(entry => 'adjustments' in entry),
    (entry): FileEvent => ({ entry, addition: 'event' in entry ? entry : buildAddition(entry, options) }),
    IMPORT_PHASES.build,
  );
  const context: Context = {
    today,
    storedEventsById: new Map(existingEvents.map(event => [event.id, event])),
    findNamesake: createNamesakeFinder(
      existingEvents,
      fileEvents.map(({ addition }) => addition.event),
    ),
    duplicateIndex: createDuplicateIndex(),
    comparedIds: new Set(),
  };
  yield* mapWithProgress(existingEvents, context.duplicateIndex.addEvent, IMPORT_PHASES.indexStored);
  const results = yield* mapWithProgress(
    fileEvents,
    item => compareEvent(item, context),
    IMPORT_PHASES.compare,
  );

  const additions = results.filter(result => 'event' in result);
  const selectedCount = additions.filter(isSelectedByDefault).length;
  if (selectedCount > 0) {
    assertEventCount(existingEvents.length + selectedCount);
  }
  return {
    additions,
    differences: results.filter(result => 'fileVersion' in result),
    skippedEntries: [...entries, ...results].filter(result => 'reason' in result),
    isPlainList: entries.every(entry => 'reason' in entry || ('id' in entry && !entry.statedFields.repeat)),
    spreadsheet,
  };
}
