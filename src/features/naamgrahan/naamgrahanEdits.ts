import { NAME_TITLES, type NaamgrahanEntry, type NameTitle } from '../../types/naamgrahan';
import { foldText } from '../text';

export type DraftName = { title: NameTitle | null; name: string };

/** The words before a name that are not recited, as in "Late Dr. Homi". */
const HONORIFICS_PATTERN = /^(?:(?:the|late|mr|mrs|ms|miss|dr)[.\s]+)+/i;

/** Replaces the entry with the same id. A new entry, or one that changes group, goes last. */
export function saveEntry(entries: NaamgrahanEntry[], entry: NaamgrahanEntry): NaamgrahanEntry[] {
  const keepsPosition = entries.some(({ id, isLiving }) => id === entry.id && isLiving === entry.isLiving);
  return keepsPosition
    ? entries.map(storedEntry => (storedEntry.id === entry.id ? entry : storedEntry))
    : [...removeEntry(entries, entry.id), entry];
}

export function removeEntry(entries: NaamgrahanEntry[], entryId: string): NaamgrahanEntry[] {
  return entries.filter(({ id }) => id !== entryId);
}

/** Swaps an entry with the previous or next one of its own group, departed or living. */
export function moveEntry(entries: NaamgrahanEntry[], entryId: string, offset: -1 | 1): NaamgrahanEntry[] {
  const entry = entries.find(({ id }) => id === entryId);
  const group = entries.filter(({ isLiving }) => isLiving === entry?.isLiving);
  const neighbor = entry && group[group.indexOf(entry) + offset];
  if (!entry || !neighbor) {
    return entries;
  }
  const movedEntries = [...entries];
  movedEntries[entries.indexOf(entry)] = neighbor;
  movedEntries[entries.indexOf(neighbor)] = entry;
  return movedEntries;
}

/** Returns the title, if any, and the first name in the title of a remembrance, such as "Ervad Homi Daruwalla". */
export function suggestName(eventTitle: string): DraftName {
  const [firstWord = '', secondWord = ''] = eventTitle.replace(HONORIFICS_PATTERN, '').split(/\s+/);
  const title = NAME_TITLES.find(candidate => candidate === foldText(firstWord));
  return title ? { title, name: secondWord } : { title: null, name: firstWord };
}

/** Prefers the entry that also has `title`, because a grandchild often has the same first name. */
export function findLivingNamesake(
  entries: NaamgrahanEntry[],
  { title, name }: DraftName,
): NaamgrahanEntry | undefined {
  const namesakes = entries.filter(entry => entry.isLiving && foldText(entry.name) === foldText(name.trim()));
  return namesakes.find(entry => entry.title === title) ?? namesakes[0];
}
