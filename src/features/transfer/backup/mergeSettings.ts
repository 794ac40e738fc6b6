import type { FestivalReminder, Settings } from '../../../types/settings';
import { findFestivalRule } from '../../festivals/festivalRules';
import { isDeepEqual } from '../../objects';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';

/** The settings that hold one value, so that a restore must choose between the backup's and the phone's. */
const PREFERENCE_KEYS = [
  'city',
  'reckoning',
  'timetable',
  'muktadDayCount',
  'language',
  'nameScript',
  'theme',
  'prayerScript',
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
      : !isDeepEqual(backup[key], current[key]),
  );
}

/** Settings have no edit time, so a value other than the default may be newer than the backup's. */
export function isDefaultPreference(settings: Settings, key: PreferenceKey): boolean {
  return key === 'city' ? !settings.hasChosenCity : isDeepEqual(settings[key], DEFAULT_SETTINGS[key]);
}

/** Of several reminders for one festival, the last is kept. */
function indexReminders(reminders: FestivalReminder[]): Map<string, FestivalReminder> {
  return new Map(reminders.map(reminder => [reminder.festivalId, reminder]));
}

function listMissingIds<Id>(currentIds: Id[], backupIds: Id[]): Id[] {
  return [...new Set(backupIds)].filter(id => !currentIds.includes(id));
}

/**
 * Returns the reminders, Geh alerts and followed temples that only `backup` has, or has switched on. Unknown
 * and repeated ids are dropped, so that no restore takes a list past the limit of a backup.
 */
export function findMissingChoices(current: Settings, backup: Settings): Choices {
  const isKnownFestival = (festivalId: string) => findFestivalRule(festivalId, backup) !== undefined;
  const currentRemindersById = indexReminders(current.festivalReminders);
  function isMissingReminder({ festivalId, enabled }: FestivalReminder): boolean {
    const currentReminder = currentRemindersById.get(festivalId);
    return currentReminder ? enabled && !currentReminder.enabled : isKnownFestival(festivalId);
  }
  return {
    festivalReminders: backup.festivalReminders.filter(isMissingReminder),
    gahAlertIds: listMissingIds(current.gahAlertIds, backup.gahAlertIds),
    followedTempleIds: listMissingIds(current.followedTempleIds, backup.followedTempleIds).filter(
      isKnownFestival,
    ),
  };
}

/** Adds the missing choices of `backup` to `current`, and takes its values for `preferenceKeys`. */
export function mergeSettings(
  current: Settings,
  backup: Settings,
  preferenceKeys: PreferenceKey[],
): Settings {
  const missingChoices = findMissingChoices(current, backup);
  const remindersById = indexReminders([...current.festivalReminders, ...missingChoices.festivalReminders]);
  return {
    ...current,
    ...Object.fromEntries(preferenceKeys.map(key => [key, backup[key]])),
    hasChosenCity: current.hasChosenCity || preferenceKeys.includes('city'),
    foldedNoticeCityId: (preferenceKeys.includes('city') ? backup : current).foldedNoticeCityId,
    festivalReminders: [...remindersById.values()],
    gahAlertIds: [...current.gahAlertIds, ...missingChoices.gahAlertIds],
    followedTempleIds: [...current.followedTempleIds, ...missingChoices.followedTempleIds],
  };
}
