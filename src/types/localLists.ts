import type { NaamgrahanEntry } from './naamgrahan';

/** Each name is a storage key and a section of the backup. */
export const LIST_NAMES = ['naamgrahan'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export type ListItems = {
  naamgrahan: NaamgrahanEntry;
};

export type LocalLists = { [Name in ListName]: ListItems[Name][] };
