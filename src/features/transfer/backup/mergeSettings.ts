import type { Settings } from '../../../types/settings';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';

/** The settings that hold one value, so that a restore must choose between the backup's and the phone's. */
const PREFERENCE_KEYS = [
  'city',
  'reckoning',
  'muktadDayCount',
  'nameScript',
  'theme',
  'readerTextScale',
  'notificationsEnabled',
  'defaultReminderMinutes',
] as const satisfies (keyof Settings)[];

export type PreferenceKey = (typeof PREFERENCE_KEYS)[number];
type Choices = Pick<Settings, 'festivalReminders' | 'gahAlertIds' | 'followedTempleIds'>;

export function listDifferingPreferences(current: Settings, backup: Settings): PreferenceKey[] {
  return PREFERENCE_KEYS.filter(key =>
    key === 'city'
      ? backup.hasChosenCity && (!current.hasChosenCity || backup.city.id !== current.city.id)
      : backup[key] !== current[key],
  );
}

/** Settings have no edit time, so a value other than the default may be newer than the backup's. */
export function isDefaultPreference(settings: Settings, key: PreferenceKey): boolean {
  return key === 'city' ? !settings.hasChosenCity : settings[key] === DEFAULT_SETTINGS[key];
}

/** Returns the reminders, Geh alerts and followed temples that only `backup` has. */
export function findMissingChoices(current: Settings, backup: Settings): Choices {
  const festivalIds = new Set(current.festivalReminders.map(reminder => reminder.festivalId));
  return {
    festivalReminders: backup.festivalReminders.filter(reminder => !festivalIds.has(reminder.festivalId)),
    gahAlertIds: backup.gahAlertIds.filter(id => !current.gahAlertIds.includes(id)),
    followedTempleIds: backup.followedTempleIds.filter(id => !current.followedTempleIds.includes(id)),
  };
}

/** Adds the missing choices of `backup` to `current`, and takes its values for `preferenceKeys`. */
export function mergeSettings(
  current: Settings,
  backup: Settings,
  preferenceKeys: PreferenceKey[],
): Settings {
  const missingChoices = findMissingChoices(current, backup);
  return {
    ...current,
    ...Object.fromEntries(preferenceKeys.map(key => [key, backup[key]])),
    hasChosenCity: current.hasChosenCity || preferenceKeys.includes('city'),
    festivalReminders: [...current.festivalReminders, ...missingChoices.festivalReminders],
    gahAlertIds: [...current.gahAlertIds, ...missingChoices.gahAlertIds],
    followedTempleIds: [...current.followedTempleIds, ...missingChoices.followedTempleIds],
  };
}
