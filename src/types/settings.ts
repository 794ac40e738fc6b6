import type { NameScript, Reckoning } from './calendar';
import type { City } from './city';
import type { Language } from './language';
import type { PrayerScript } from './prayer';
import type { GahId, Timetable } from './times';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The Salgreh reminder of a Roj uses the id of its Parab or of its monthly celebration. */
export type FestivalReminder = { festivalId: string; enabled: boolean; minutesBefore: number };

export type Settings = {
  hasCompletedOnboarding: boolean;
  /** The whole record is stored, so that launch does not load the city list. */
  city: City;
  /** False while `city` is the default that the user did not choose. */
  hasChosenCity: boolean;
  /** The city for which the user has folded Today's time zone notice to one line. */
  foldedNoticeCityId: string | null;
  theme: ThemePreference;
  reckoning: Reckoning;
  timetable: Timetable;
  muktadDayCount: 10 | 18;
  language: Language;
  nameScript: NameScript;
  /** The script of the recited words, which does not follow `language`. */
  prayerScript: PrayerScript;
  readerTextScale: number;
  notificationsEnabled: boolean;
  defaultReminderMinutes: number;
  gahAlertIds: GahId[];
  festivalReminders: FestivalReminder[];
  /** Each is also the id of the festival rule for that temple's Salgreh. */
  followedTempleIds: string[];
};
