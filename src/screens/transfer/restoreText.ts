import { getReckoningName } from '../../features/calendar/parsiNames';
import { formatLeadTime } from '../../features/reminders/leadTimes';
import { findMissingChoices, type PreferenceKey } from '../../features/transfer/backup/mergeSettings';
import type { RestoreAction, RestorePlan } from '../../features/transfer/backup/planRestore';
import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { Settings } from '../../types/settings';

export const PREFERENCE_FORMATTERS: Record<PreferenceKey, (settings: Settings, t: Translator) => string> = {
  city: ({ city }) => city.name,
  reckoning: ({ reckoning }, t) => getReckoningName(reckoning, t),
  muktadDayCount: ({ muktadDayCount }, t) => t('dates.duration.days', { count: muktadDayCount }),
  nameScript: ({ nameScript }, t) => t(`settings.nameScripts.${nameScript}`),
  theme: ({ theme }, t) => t(`settings.themes.${theme}`),
  readerTextScale: ({ readerTextScale }) => `${Math.round(readerTextScale * 100)}%`,
  notificationsEnabled: ({ notificationsEnabled }, t) =>
    t(notificationsEnabled ? 'settings.on' : 'settings.off'),
  defaultReminderMinutes: ({ defaultReminderMinutes }, t) =>
    formatLeadTime(defaultReminderMinutes, 'allDay', t),
};

/** Returns one line for each kind of change, such as "3 events to add". */
export function listRestoreChanges(
  plan: RestorePlan,
  currentSettings: Settings,
  preferenceCount: number,
  t: Translator,
): string[] {
  const countItems = (action: RestoreAction) => plan.items.filter(item => item.action === action).length;
  const { festivalReminders, gahAlertIds, followedTempleIds } = findMissingChoices(
    currentSettings,
    plan.settings,
  );
  const changes: { count: number; name: MessageName<'transfer.changes'> }[] = [
    { count: countItems('add'), name: 'eventsToAdd' },
    { count: countItems('update'), name: 'eventsToUpdate' },
    { count: festivalReminders.length + gahAlertIds.length, name: 'remindersToAdd' },
    { count: followedTempleIds.length, name: 'templesToFollow' },
    { count: preferenceCount, name: 'settingsToChange' },
  ];
  return changes
    .filter(({ count }) => count > 0)
    .map(({ count, name }) => t(`transfer.changes.${name}`, { count }));
}
