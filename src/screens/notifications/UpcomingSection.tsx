import { useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { parseLink } from '../../features/links/appLinks';
import { listDistantReminders } from '../../features/reminders/nextReminder';
import { buildOccurrenceNotification } from '../../features/reminders/notificationContent';
import { isRenewalNotice } from '../../features/reminders/reminder';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone, useHourFormat, useNowMs } from '../../hooks/useClock';
import { useEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ScheduledNotification } from '../../types/notification';
import { useFireTimeFormatter } from '../shared/useFireTimeFormatter';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

function NotificationRow({ notification: { fireAtMs, payload } }: { notification: ScheduledNotification }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const formatFireTime = useFireTimeFormatter();
  const target = parseLink(payload.url);

  function openSource(id: string): void {
    return target.screen === 'event'
      ? navigate('EventDetail', { eventId: id, observanceId: target.observanceId })
      : navigate('FestivalDetail', { festivalId: id });
  }

  return (
    <ListRow
      title={payload.title}
      subtitle={payload.body.split('\n')[0]}
      onPress={'id' in target ? () => openSource(target.id) : undefined}
    >
      <AppText variant="secondaryStrong" color="accent">
        {t('notifications.upcoming.fireTime', formatFireTime(fireAtMs))}
      </AppText>
    </ListRow>
  );
}

/** Lists the plan and the events beyond it. It omits Gah alerts, which at five a day would fill the list. */
function useUpcomingReminders(): ScheduledNotification[] {
  const { reminders, settingsStore } = useRuntime();
  const plan = useStore(reminders.logStore, log => log.notifications);
  const nowMs = useNowMs();
  const timeZone = useDeviceTimeZone();
  const textContext = {
    settings: useStore(settingsStore),
    timeZone,
    hourFormat: useHourFormat(),
    t: useTranslator(),
  };
  const distantNotifications = listDistantReminders(useEvents(), { nowMs, timeZone })
    .filter(reminder => !plan.some(({ id }) => id === reminder.id))
    .map(reminder => buildOccurrenceNotification(reminder, textContext));
  return [...plan, ...distantNotifications].filter(
    notification =>
      notification.fireAtMs > nowMs &&
      notification.payload.channel === 'reminders' &&
      !isRenewalNotice(notification),
  );
}

export function UpcomingSection() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const upcomingReminders = useUpcomingReminders();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={t('notifications.upcoming.title')}>
      {upcomingReminders.slice(0, rowCount).map(notification => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
      {upcomingReminders.length > rowCount && (
        <Button
          variant="text"
          label={t('notifications.upcoming.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      {upcomingReminders.length === 0 && (
        <Notice
          message={t('notifications.upcoming.empty')}
          action={{
            label: t('notifications.upcoming.chooseFestivals'),
            onPress: () => navigate('Festivals'),
          }}
        />
      )}
    </Section>
  );
}
