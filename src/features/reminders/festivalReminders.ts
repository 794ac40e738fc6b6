import type { FestivalReminder, Settings } from '../../types/settings';

type ReminderSettings = Pick<Settings, 'festivalReminders' | 'followedTempleIds' | 'defaultReminderMinutes'>;

/** Returns the user's choice. Without one, only a followed temple reminds, at the default lead time. */
export function getFestivalReminder(settings: ReminderSettings, festivalId: string): FestivalReminder {
  return (
    settings.festivalReminders.find(reminder => reminder.festivalId === festivalId) ?? {
      festivalId,
      enabled: settings.followedTempleIds.includes(festivalId),
      minutesBefore: settings.defaultReminderMinutes,
    }
  );
}

export function listEnabledFestivalReminders(settings: ReminderSettings): FestivalReminder[] {
  const chosenIds = settings.festivalReminders.map(({ festivalId }) => festivalId);
  return [...new Set([...chosenIds, ...settings.followedTempleIds])]
    .map(festivalId => getFestivalReminder(settings, festivalId))
    .filter(({ enabled }) => enabled);
}

/** "Off" is stored only for a followed temple. For any other, it would mute the temple once it is followed. */
export function applyFestivalReminder(
  settings: ReminderSettings,
  reminder: FestivalReminder,
): Pick<Settings, 'festivalReminders'> {
  const otherReminders = settings.festivalReminders.filter(
    ({ festivalId }) => festivalId !== reminder.festivalId,
  );
  const isStored = reminder.enabled || settings.followedTempleIds.includes(reminder.festivalId);
  return { festivalReminders: isStored ? [...otherReminders, reminder] : otherReminders };
}
