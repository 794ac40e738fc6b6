import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { updateExtraReminders } from '../../features/reminders/extraReminders';
import { listFestivalSubscriptions } from '../../features/reminders/festivalSubscriptions';
import { findNextReminder } from '../../features/reminders/nextReminder';
import type { ReminderSources } from '../../features/reminders/occurrenceReminders';
import { useDeviceTimeZone, useNowMs } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';
import { useCanRemind } from './useCanRemind';
import { useFireTimeFormatter } from './useFireTimeFormatter';

/** With `isUnsaved`, the result includes the extra reminder that a save would add. */
type Props = { sources: ReminderSources; isUnsaved?: boolean };

function useNextFireAtMs({ sources, isUnsaved }: Props): number | undefined {
  const context = {
    nowMs: useNowMs(),
    timeZone: useDeviceTimeZone(),
    extraReminders: useStore(useRuntime().reminders.logStore, log => log.extraReminders),
  };
  const extraReminders = isUnsaved ? updateExtraReminders(sources, context) : context.extraReminders;
  return findNextReminder(sources, { ...context, extraReminders })?.fireAtMs;
}

/** Says when the next reminder of `sources` comes, or that none will. */
function NextReminder(props: Props) {
  const t = useTranslator();
  const canRemind = useCanRemind();
  const fireAtMs = useNextFireAtMs(props);
  const formatFireTime = useFireTimeFormatter();
  const timeText =
    fireAtMs === undefined
      ? t('notifications.next.passed')
      : t('notifications.next.fireTime', formatFireTime(fireAtMs));
  return (
    <AppText accessibilityLiveRegion="polite" variant="secondaryStrong" color="accent">
      {canRemind ? timeText : t('notifications.next.blocked')}
    </AppText>
  );
}

export function NextEventReminder({ event, isUnsaved }: { event: EventContent; isUnsaved?: boolean }) {
  return <NextReminder sources={{ events: [event], festivals: [] }} isUnsaved={isUnsaved} />;
}

export function NextFestivalReminder({ festivalId }: { festivalId: string }) {
  const settings = useStore(useRuntime().settingsStore);
  const festivals = listFestivalSubscriptions(settings).filter(({ rule }) => rule.id === festivalId);
  return <NextReminder sources={{ events: [], festivals }} />;
}
