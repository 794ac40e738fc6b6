import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { addChannelName, buildTestPayload } from '../../features/reminders/notificationContent';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenSystemSettings } from '../shared/useOpenSystemSettings';

const RESTRICTION_NOTICES = [
  { restriction: 'reminderChannel', icon: BellOff },
  { restriction: 'exactAlarms', icon: AlarmClock },
  { restriction: 'battery', icon: BatteryWarning },
  { restriction: 'powerManager', icon: Smartphone },
  { restriction: 'hibernation', icon: CirclePause },
] as const;

export function DeliverySection() {
  const t = useTranslator();
  const { reminders, services } = useRuntime();
  const restrictions = useStore(reminders.permissionStore, state => state.restrictions);
  const openSystemSettings = useOpenSystemSettings();
  const showToast = useToast();

  /** Android accepts a notification for a blocked channel without an error, so the channel is read first. */
  async function sendTestNotification(): Promise<void> {
    await reminders.permissionStore.refreshRestrictions();
    if (reminders.permissionStore.getState().restrictions.includes('reminderChannel')) {
      showToast('notifications.delivery.testBlocked');
      return;
    }
    await services.pushGateway.display(addChannelName(buildTestPayload(t), t));
    showToast('notifications.delivery.testSent');
  }

  return (
    <Section title={t('notifications.delivery.title')}>
      {RESTRICTION_NOTICES.filter(({ restriction }) => restrictions.includes(restriction)).map(
        ({ restriction, icon }) => (
          <Notice
            key={restriction}
            icon={icon}
            message={t(`notifications.restrictions.${restriction}.message`)}
            action={{
              label: t(`notifications.restrictions.${restriction}.action`),
              onPress: () => openSystemSettings(restriction),
            }}
          />
        ),
      )}
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('notifications.delivery.sendTest')}
        onPress={() =>
          void sendTestNotification().catch(() => showToast('notifications.delivery.testFailed'))
        }
      />
    </Section>
  );
}
