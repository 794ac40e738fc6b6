import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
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
  {
    restriction: 'exactAlarms',
    icon: AlarmClock,
    message: 'Reminders can be up to an hour late until you allow “Alarms & reminders” for Divo.',
    label: 'Allow alarms',
  },
  {
    restriction: 'battery',
    icon: BatteryWarning,
    message:
      'Battery saving can hold reminders back. Find Divo under “All apps” and choose “Don’t optimise” or “Unrestricted”.',
    label: 'Battery settings',
  },
  {
    restriction: 'powerManager',
    icon: Smartphone,
    message: 'This make of phone can put apps to sleep. Check that Divo is allowed to start by itself.',
    label: 'Power settings',
  },
  {
    restriction: 'hibernation',
    icon: CirclePause,
    message:
      'Android stops reminders if Divo is not opened for a few months. Check that the switch for unused apps is off.',
    label: 'App settings',
  },
] as const;

export function DeliverySection() {
  const t = useTranslator();
  const { reminders, services } = useRuntime();
  const restrictions = useStore(reminders.permissionStore, state => state.restrictions);
  const openSystemSettings = useOpenSystemSettings();
  const showToast = useToast();

  function sendTestNotification(): void {
    services.pushGateway.display(addChannelName(buildTestPayload(t), t)).then(
      () => showToast('Test sent. Look at the top of your screen.'),
      () => showToast('The test could not be sent. Please try again.'),
    );
  }

  return (
    <Section title="Check your phone">
      {RESTRICTION_NOTICES.filter(({ restriction }) => restrictions.includes(restriction)).map(
        ({ restriction, label, ...noticeProps }) => (
          <Notice
            key={restriction}
            {...noticeProps}
            action={{ label, onPress: () => openSystemSettings(restriction) }}
          />
        ),
      )}
      <Button variant="secondary" icon={BellRing} label="Send a test" onPress={sendTestNotification} />
    </Section>
  );
}
