import { useState } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { formatClockTime } from '../../features/calendar/clockTime';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate } from '../../features/calendar/timeZone';
import { parseLink } from '../../features/links/appLinks';
import { RENEWAL_NOTICE_ID } from '../../features/reminders/notificationContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone, useHourFormat, useNowMs } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ScheduledNotification } from '../../types/notification';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

function NotificationRow({ notification: { fireAtMs, payload } }: { notification: ScheduledNotification }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const timeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const dateText = formatDate(getLocalDate(fireAtMs, timeZone), 'short', t);
  const target = parseLink(payload.url);

  function openSource(id: string): void {
    return target.screen === 'event'
      ? navigate('EventDetail', { eventId: id })
      : navigate('FestivalDetail', { festivalId: id });
  }

  return (
    <ListRow
      title={payload.title}
      subtitle={payload.body.split('\n')[0]}
      onPress={'id' in target ? () => openSource(target.id) : undefined}
    >
      <AppText variant="secondaryStrong" color="accent">
        {t('notifications.upcoming.fireTime', {
          date: dateText,
          time: formatClockTime(fireAtMs, timeZone, hourFormat, t),
        })}
      </AppText>
    </ListRow>
  );
}

/** Omits Gah alerts, which at five a day would fill the list. */
export function UpcomingSection() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const notifications = useStore(useRuntime().reminders.logStore, log => log.notifications);
  const nowMs = useNowMs();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const upcomingReminders = notifications.filter(
    ({ id, fireAtMs, payload }) =>
      fireAtMs > nowMs && payload.channel === 'reminders' && id !== RENEWAL_NOTICE_ID,
  );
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
