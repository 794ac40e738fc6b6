import type { IsoDate } from '../../../types/calendar';
import { deriveImportId } from '../import/importId';
import { getText, type JcalComponent } from '../jcal';
import { listPropertyDates } from './entryRepeat';

/** The VEVENTs that share a UID. A master is one that has no RECURRENCE-ID. */
type UidGroup = { master?: JcalComponent; hasDistinctMasters?: boolean; exceptionDates: IsoDate[] };

export type EntryIndex = ReturnType<typeof createEntryIndex>;

/** Google writes a contact's date as one single event for each year, whose UID begins with that year. */
const GOOGLE_YEAR_PATTERN = /^\d{4}_(?=(BIRTHDAY|ANNIVERSARY)_)/;

export function isGoogleContactDate(entry: JcalComponent): boolean {
  return GOOGLE_YEAR_PATTERN.test(getText(entry, 'uid'));
}

/** Returns null for a missing UID or a serial number, which unrelated events can share. */
function getUidKey(entry: JcalComponent): string[] | null {
  const uid = getText(entry, 'uid');
  return /\D/.test(uid) ? [uid.replace(GOOGLE_YEAR_PATTERN, ''), getText(entry, 'recurrence-id')] : null;
}

function getContentKey(entry: JcalComponent): string[] {
  return ['uid', 'dtstart', 'summary'].map(name => getText(entry, name));
}

function getVersion(entry: JcalComponent): number {
  if (!isGoogleContactDate(entry)) {
    return Number(getText(entry, 'sequence')) || 0;
  }
  // Only a leap year shows that a contact's date is 29 February.
  const start = getText(entry, 'dtstart');
  return start.includes('-02-29') ? Infinity : parseInt(getText(entry, 'uid'), 10);
}

/** Omits each entry of which the file has a later version. */
export function selectLatestVersions(entries: JcalComponent[]): JcalComponent[] {
  if (entries.every(entry => getVersion(entry) === 0)) {
    return entries;
  }
  const versions = entries.map(entry => ({
    entry,
    key: getUidKey(entry)?.join(),
    version: getVersion(entry),
  }));
  const latestVersionsByKey = new Map<string | undefined, number>();
  for (const { key, version } of versions) {
    latestVersionsByKey.set(key, Math.max(version, latestVersionsByKey.get(key) ?? version));
  }
  return versions
    .filter(({ key, version }) => key === undefined || version === latestVersionsByKey.get(key))
    .map(({ entry }) => entry);
}

/** Collects what the conversion of one VEVENT needs to know about the others in its file. */
export function createEntryIndex(entries: JcalComponent[]) {
  const groupsByUid = new Map<string, UidGroup>();

  function getGroup(entry: JcalComponent): UidGroup {
    const uid = getText(entry, 'uid');
    const group = groupsByUid.get(uid) ?? { exceptionDates: [] };
    if (uid !== '') {
      groupsByUid.set(uid, group);
    }
    return group;
  }

  for (const entry of entries) {
    const group = getGroup(entry);
    const [replacedDate] = listPropertyDates(entry, 'recurrence-id');
    if (replacedDate !== undefined) {
      group.exceptionDates.push(replacedDate);
    } else if (group.master) {
      group.hasDistinctMasters ||= getContentKey(entry).join() !== getContentKey(group.master).join();
    } else {
      group.master = entry;
    }
  }

  /** Returns the same id on each import. A missing, shared or serial-number UID is extended with the content. */
  function createEventId(entry: JcalComponent): string {
    const uidKey = getGroup(entry).hasDistinctMasters ? null : getUidKey(entry);
    return deriveImportId(uidKey ?? getContentKey(entry));
  }

  return { getGroup, createEventId };
}
