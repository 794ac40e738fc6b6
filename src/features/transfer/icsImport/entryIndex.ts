import { v5 as createNameUuid } from 'uuid';
import type { IsoDate } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { buildDateRange } from '../../calendar/isoDate';
import { parseEventContent } from '../../events/eventSchema';
import { listOccurrenceDates } from '../../events/recurrence';
import { EVENT_PROPERTY_NAME } from '../icsIdentity';
import { getText, removeControlCharacters, type JcalComponent } from '../jcal';
import { listPropertyDates } from './entryRepeat';
import { readDateTime } from './entryTimes';

/** The VEVENTs that share a UID. A master is one that has no RECURRENCE-ID. */
type UidGroup = { master?: JcalComponent; hasDistinctMasters?: boolean; exceptionDates: IsoDate[] };

export type EntryIndex = ReturnType<typeof createEntryIndex>;

/** Changing this value would make each earlier import look new. */
const EVENT_ID_NAMESPACE = '6f0c5b0e-3d4a-4c57-9a51-7be2f1d0c9a4';

const UID_KEY_NAMES = ['uid', 'recurrence-id'];
const CONTENT_KEY_NAMES = ['uid', 'dtstart', 'summary'];

function buildKey(entry: JcalComponent, propertyNames: string[]): string {
  return JSON.stringify(propertyNames.map(name => getText(entry, name)));
}

/** The summary of an exported entry is the title, with or without a label in parentheses. */
function hasSameText(entry: JcalComponent, { title, notes }: EventContent): boolean {
  const normalizeText = (text: string) => removeControlCharacters(text).trim();
  const summary = getText(entry, 'summary');
  const hasSameTitle = summary === normalizeText(title) || summary.startsWith(normalizeText(`${title} (`));
  return hasSameTitle && getText(entry, 'description') === normalizeText(notes);
}

/** Returns the event that Divo embedded in `entry`, unless it is invalid or another app has edited the entry. */
function readEmbeddedEvent(entry: JcalComponent): EventContent | null {
  const json = getText(entry, EVENT_PROPERTY_NAME);
  const start = json ? readDateTime(entry, 'dtstart') : null;
  if (start === null) {
    return null;
  }
  try {
    const event = parseEventContent(JSON.parse(json));
    const isOccurrence = listOccurrenceDates(event, buildDateRange(start.date, 1)).length > 0;
    return isOccurrence && start.time === event.time && hasSameText(entry, event) ? event : null;
  } catch {
    return null;
  }
}

/** Collects what the conversion of one VEVENT needs to know about the others in its file. */
export function createEntryIndex() {
  const groupsByUid = new Map<string, UidGroup>();
  const embeddedEventsById = new Map<string, { event: EventContent; entry: JcalComponent }>();

  function getGroup(entry: JcalComponent): UidGroup {
    const uid = getText(entry, 'uid');
    const group = groupsByUid.get(uid) ?? { exceptionDates: [] };
    if (uid !== '') {
      groupsByUid.set(uid, group);
    }
    return group;
  }

  function addEntry(entry: JcalComponent): void {
    const group = getGroup(entry);
    const [replacedDate] = listPropertyDates(entry, 'recurrence-id');
    if (replacedDate === undefined) {
      group.master ??= entry;
      group.hasDistinctMasters ||=
        buildKey(entry, CONTENT_KEY_NAMES) !== buildKey(group.master, CONTENT_KEY_NAMES);
    } else {
      group.exceptionDates.push(replacedDate);
    }
    const event = readEmbeddedEvent(entry);
    if (event) {
      embeddedEventsById.set(event.id, { event, entry });
    }
  }

  /** Returns the same id on each import. A missing, shared or serial-number UID is extended with the content. */
  function createEventId(entry: JcalComponent): string {
    const hasUniqueUid = /\D/.test(getText(entry, 'uid')) && !getGroup(entry).hasDistinctMasters;
    const key = buildKey(entry, hasUniqueUid ? UID_KEY_NAMES : CONTENT_KEY_NAMES);
    return createNameUuid(key, EVENT_ID_NAMESPACE);
  }

  return { embeddedEventsById, addEntry, getGroup, createEventId };
}
