import { array, object, string } from 'yup';
import { LIST_NAMES, type LocalLists } from '../../../types/localLists';
import type { Settings } from '../../../types/settings';
import { eventContentSchema, parseEventContent } from '../../events/eventSchema';
import { BACKUP_MIGRATIONS } from '../../formats/migrations';
import { getCurrentVersion, migrateData, NewerSchemaError, type Fields } from '../../formats/versioning';
import { parseList } from '../../localLists/localLists';
import { isPlainObject } from '../../objects';
import { settingsSchema } from '../../settings/settingsSchema';
import type { ConflictCopyContent } from '../../sync/conflictCopies';
import type { BackupRecords } from '../../sync/restoreChanges';
import { countUtf8Bytes } from '../../text';
import { compactEvent } from '../compactEvent';
import { assertFileSize, FileRefusalError } from '../fileRefusal';
import { formatTitle } from '../import/importText';
import { mapWithProgress, type Job } from '../job';
import { assertJsonValueCount, assertListLengths, MAX_BACKUP_MEGABYTES } from './backupLimits';

type BackupContents = BackupRecords & { settings: Settings; lists: LocalLists };

export type Backup = BackupContents & {
  createdAt: string;
  /** One title for each event or conflict copy of the file that is not valid. */
  unreadableTitles: string[];
};

const FORMAT_NAME = 'divo-backup';

/** The progress after the events, and before the conflict copies. */
const EVENTS_PROGRESS = 0.95;

function isInstant(value: unknown): value is string {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value));
}

const envelopeSchema = object({
  createdAt: string().required().test('instant', '${path} must be an ISO 8601 instant', isInstant),
  settings: settingsSchema.required(),
  events: array().required(),
  conflictCopies: array().required(),
});

const eventIdSchema = eventContentSchema.pick(['id']);

function compactConflictCopy(copy: ConflictCopyContent) {
  return { ...compactEvent(copy), originalEventId: copy.originalEventId };
}

/** Throws FileRefusalError instead of returning a file that `parseBackup` would refuse. */
export function* serializeBackup(
  { settings, lists, ...records }: BackupContents,
  nowMs: number,
): Job<string> {
  const backup = {
    format: FORMAT_NAME,
    version: getCurrentVersion(BACKUP_MIGRATIONS),
    createdAt: new Date(nowMs).toISOString(),
    settings,
    ...lists,
    events: yield* mapWithProgress(records.events, compactEvent, { endProgress: EVENTS_PROGRESS }),
    conflictCopies: yield* mapWithProgress(records.conflictCopies, compactConflictCopy, {
      startProgress: EVENTS_PROGRESS,
    }),
  };
  assertListLengths(backup);
  const fileText = JSON.stringify(backup);
  assertJsonValueCount(fileText);
  assertFileSize(countUtf8Bytes(fileText), MAX_BACKUP_MEGABYTES);
  return fileText;
}

function parseJson(fileText: string): unknown {
  if (!fileText.includes(FORMAT_NAME)) {
    throw new FileRefusalError('notBackup');
  }
  assertJsonValueCount(fileText);
  try {
    // `trim` removes a byte order mark.
    return JSON.parse(fileText.trim());
  } catch {
    throw new FileRefusalError('damagedBackup');
  }
}

function migrateBackup(data: unknown): Fields {
  if (!isPlainObject(data) || data.format !== FORMAT_NAME) {
    throw new FileRefusalError('notBackup');
  }
  assertListLengths(data);
  try {
    return migrateData(data, data.version, BACKUP_MIGRATIONS) as Fields;
  } catch (error) {
    throw new FileRefusalError(error instanceof NewerSchemaError ? 'newerBackup' : 'damagedBackup');
  }
}

function parseEnvelope(data: unknown) {
  if (!envelopeSchema.isValidSync(data, { strict: true })) {
    throw new FileRefusalError('damagedBackup');
  }
  return envelopeSchema.cast(data, { stripUnknown: true });
}

function parseLists(data: Fields): LocalLists {
  try {
    return Object.fromEntries(LIST_NAMES.map(name => [name, parseList(name, data[name])])) as LocalLists;
  } catch {
    throw new FileRefusalError('damagedBackup');
  }
}

function parseConflictCopy(input: { originalEventId?: unknown }): ConflictCopyContent {
  const { id: originalEventId } = eventIdSchema.validateSync({ id: input.originalEventId }, { strict: true });
  return { ...parseEventContent(input), originalEventId };
}

/** Throws FileRefusalError. An invalid event does not prevent the others from being read. */
export function* parseBackup(fileText: string): Job<Backup> {
  const data = migrateBackup(parseJson(fileText));
  const envelope = parseEnvelope(data);
  const lists = parseLists(data);
  const unreadableTitles: string[] = [];

  function parseOrReport<Input, Result>(input: Input, parseInput: (input: Input) => Result): Result[] {
    try {
      return [parseInput(input)];
    } catch {
      unreadableTitles.push(
        isPlainObject(input) && typeof input.title === 'string' ? formatTitle(input.title) : '',
      );
      return [];
    }
  }

  const events = yield* mapWithProgress(envelope.events, input => parseOrReport(input, parseEventContent), {
    endProgress: EVENTS_PROGRESS,
  });
  const copies = yield* mapWithProgress(
    envelope.conflictCopies,
    input => parseOrReport(input, parseConflictCopy),
    {
      startProgress: EVENTS_PROGRESS,
    },
  );
  return { ...envelope, lists, events: events.flat(), conflictCopies: copies.flat(), unreadableTitles };
}
