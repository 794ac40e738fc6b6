import { getReckoningName } from '../../features/calendar/parsiNames';
import { formatCityName } from '../../features/cities/cityText';
import { listMissingItems } from '../../features/localLists/localLists';
import { formatLeadTime } from '../../features/reminders/leadTimes';
import type { Backup } from '../../features/transfer/backup/backupFile';
import type { BackupComparison } from '../../features/transfer/backup/compareBackup';
import { findMissingChoices, type PreferenceKey } from '../../features/transfer/backup/mergeSettings';
import type { MessageName } from '../../i18n/messageKey';
import type { Message, Translator } from '../../i18n/translator';
import type { RestoreChoices } from '../../tasks/importFiles';
import { LANGUAGE_NAMES } from '../../types/language';
import { LIST_NAMES, type LocalLists } from '../../types/localLists';
import type { Settings } from '../../types/settings';

type Restore = { backup: Backup; comparison: BackupComparison; choices: Required<RestoreChoices> };

export const PREFERENCE_FORMATTERS: Record<PreferenceKey, (settings: Settings, t: Translator) => string> = {
  city: ({ city }, t) => formatCityName(city, t),
  reckoning: ({ reckoning }, t) => getReckoningName(reckoning, t),
  timetable: ({ timetable }, t) => t(`settings.timetables.${timetable.kind}`),
  muktadDayCount: ({ muktadDayCount }, t) => t('dates.duration.days', { count: muktadDayCount }),
  language: ({ language }) => LANGUAGE_NAMES[language],
  nameScript: ({ nameScript }, t) => t(`settings.nameScripts.${nameScript}`),
  theme: ({ theme }, t) => t(`settings.themes.${theme}`),
  prayerScript: ({ prayerScript }, t) => t(`prayers.scripts.${prayerScript}`),
  readerTextScale: ({ readerTextScale }) => `${Math.round(readerTextScale * 100)}%`,
  notificationsEnabled: ({ notificationsEnabled }, t) =>
    t(notificationsEnabled ? 'settings.on' : 'settings.off'),
  defaultReminderMinutes: ({ defaultReminderMinutes }, t) =>
    formatLeadTime(defaultReminderMinutes, 'allDay', t),
};

/** Returns one line for each kind of change, such as "3 events to add". */
export function listRestoreChanges(
  { backup, comparison, choices }: Restore,
  currentSettings: Settings,
  currentLists: LocalLists,
  t: Translator,
): string[] {
  const { festivalReminders, gahAlertIds, followedTempleIds } = findMissingChoices(
    currentSettings,
    backup.settings,
  );
  const changes: { count: number; name: MessageName<'transfer.changes'> }[] = [
    { count: comparison.missingEvents.length, name: 'eventsToAdd' },
    { count: choices.replacedIds.length, name: 'eventsToUpdate' },
    { count: comparison.missingCopies.length, name: 'copiesToAdd' },
    { count: festivalReminders.length + gahAlertIds.length, name: 'remindersToAdd' },
    { count: followedTempleIds.length, name: 'templesToFollow' },
    ...LIST_NAMES.map(name => ({
      count: listMissingItems<{ id: string }>(currentLists[name], backup.lists[name]).length,
      name,
    })),
    { count: choices.replacedItemIds.length, name: 'itemsToUpdate' },
    { count: choices.preferenceKeys.length, name: 'settingsToChange' },
  ];
  return changes
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => t(`transfer.changes.${name}`, { count }));
}

export function describeRestoreResult({ replacedIds, replacedItemIds }: Required<RestoreChoices>): Message {
  if (replacedIds.length > 0) {
    return { key: 'transfer.restore.replacedVersions', values: { count: replacedIds.length } };
  }
  return { key: replacedItemIds.length > 0 ? 'transfer.restore.replacedItems' : 'transfer.restore.nextStep' };
}
