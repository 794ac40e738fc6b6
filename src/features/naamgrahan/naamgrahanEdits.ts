import { NAME_TITLES, type NaamgrahanEntry, type NameTitle } from '../../types/naamgrahan';
import { foldText } from '../text';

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
export function suggestName(eventTitle: string): { title: NameTitle | null; name: string } {
  const [firstWord = '', secondWord = ''] = eventTitle.split(/\s+/);
  const title = NAME_TITLES.find(candidate => candidate === foldText(firstWord));
  return title ? { title, name: secondWord } : { title: null, name: firstWord };
}

export function findLivingNamesake(entries: NaamgrahanEntry[], name: string): NaamgrahanEntry | undefined {
  return entries.find(entry => entry.isLiving && foldText(entry.name) === foldText(name.trim()));
}
