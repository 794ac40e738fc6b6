import type { NaamgrahanEntry } from './naamgrahan';
import type { DailyPrayerChoice, FavouritePrayer, OwnPrayer } from './prayer';

/** Each name is a storage key and a section of the backup. */
export const LIST_NAMES = ['naamgrahan', 'ownPrayers', 'favouritePrayers', 'dailyPrayerChoices'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export type ListItems = {
  naamgrahan: NaamgrahanEntry;
  ownPrayers: OwnPrayer;
  favouritePrayers: FavouritePrayer;
  dailyPrayerChoices: DailyPrayerChoice;
};

export type LocalLists = { [Name in ListName]: ListItems[Name][] };
