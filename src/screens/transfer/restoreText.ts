import { getReckoningName } from '../../features/calendar/parsiNames';
import { formatLeadTime } from '../../features/reminders/leadTimes';
import { findMissingChoices, type PreferenceKey } from '../../features/transfer/backup/mergeSettings';
import type { RestoreAction, RestorePlan } from '../../features/transfer/backup/planRestore';
import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { Settings } from '../../types/settings';
import { NAME_SCRIPT_OPTIONS, THEME_OPTIONS } from '../shared/settingOptions';

type PreferenceText = { name: string; formatValue(settings: Settings, t: Translator): string | undefined };

export const PREFERENCE_TEXTS: Record<PreferenceKey, PreferenceText> = {
  city: { name: 'City', formatValue: ({ city }) => city.name },
  reckoning: { name: 'Reckoning', formatValue: ({ reckoning }, t) => getReckoningName(reckoning, t) },
  muktadDayCount: {
    name: 'Muktad',
    formatValue: ({ muktadDayCount }, t) => t('dates.duration.days', { count: muktadDayCount }),
  },
  nameScript: {
    name: 'Roj and Geh names',
    formatValue: ({ nameScript }) => NAME_SCRIPT_OPTIONS.find(option => option.value === nameScript)?.label,
  },
  theme: {
    name: 'Theme',
    formatValue: ({ theme }) => THEME_OPTIONS.find(option => option.value === theme)?.label,
  },
  readerTextScale: {
    name: 'Prayer text size',
    formatValue: ({ readerTextScale }) => `${Math.round(readerTextScale * 100)}%`,
  },
  notificationsEnabled: {
    name: 'Notifications',
    formatValue: ({ notificationsEnabled }) => (notificationsEnabled ? 'On' : 'Off'),
  },
  defaultReminderMinutes: {
    name: 'Usual reminder',
    formatValue: ({ defaultReminderMinutes }, t) => formatLeadTime(defaultReminderMinutes, 'allDay', t),
  },
};

export const ACTION_DESCRIPTIONS: Record<RestoreAction, string[]> = {
  add: [],
  update: ['The backup has a later edit, which replaces the one on this phone.'],
  keepIdentical: ['Already on this phone.'],
  keepNewer: ['This phone has a later edit, which is kept.'],
};

/** Returns one line for each kind of change, such as "3 events to add". */
export function listRestoreChanges(
  plan: RestorePlan,
  current: Settings,
  preferenceCount: number,
  t: Translator,
): string[] {
  const countItems = (action: RestoreAction) => plan.items.filter(item => item.action === action).length;
  const { festivalReminders, gahAlertIds, followedTempleIds } = findMissingChoices(current, plan.settings);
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
