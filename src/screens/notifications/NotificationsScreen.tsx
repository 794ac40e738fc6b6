import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useStore } from 'zustand';
import { AppText } from '../../components/atoms/AppText';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { useHourFormat } from '../../hooks/useClock';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SettingRow } from '../shared/SettingRow';
import { StackScreen } from '../shared/StackScreen';
import { DeliverySection } from './DeliverySection';
import { GahAlertSection } from './GahAlertSection';
import { listLeadTimeOptions } from '../shared/leadTimeOptions';
import { PermissionNotice } from '../shared/PermissionNotice';
import { UpcomingSection } from './UpcomingSection';

export function NotificationsScreen() {
  const t = useTranslator();
  const { reminders } = useRuntime();
  const isEnabled = useSetting('notificationsEnabled');
  const isGranted = useStore(reminders.permissionStore, state => state.permission === 'granted');
  const hourFormat = useHourFormat();
  const updateSettings = useUpdateSettings();
  const canNotify = isEnabled && isGranted;
  return (
    <StackScreen title={t('notifications.title')}>
      <ScrollContent>
        <SwitchRow
          icon={Bell}
          title={t('notifications.mainSwitch')}
          value={isEnabled}
          onChange={notificationsEnabled => void updateSettings({ notificationsEnabled })}
        />
        <PermissionNotice />
        <Section title={t('notifications.channels.reminders')}>
          <AppText variant="secondary" color="textSecondary">
            {t('notifications.defaultReminderHint')}
          </AppText>
          <SettingRow
            icon={CalendarClock}
            title={t('settings.names.defaultReminderMinutes')}
            settingKey="defaultReminderMinutes"
            options={listLeadTimeOptions(hourFormat, t)}
          />
        </Section>
        <GahAlertSection />
        {canNotify && <UpcomingSection />}
        {canNotify && <DeliverySection />}
      </ScrollContent>
    </StackScreen>
  );
}
