import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { Notice } from '../../components/molecules/Notice';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenSystemSettings } from './useOpenSystemSettings';

/** Says why no reminder can arrive and offers the fix. Renders nothing while reminders can arrive. */
export function PermissionNotice() {
  const t = useTranslator();
  const { reminders, runTasks } = useRuntime();
  const { permissionStore, lastRunStore, requestPermission } = reminders;
  const permission = useStore(permissionStore, state => state.permission);
  const isChannelBlocked = useStore(permissionStore, state => state.restrictions.includes('reminderChannel'));
  const hasFailed = useStore(lastRunStore, state => state.hasFailed);
  const isEnabled = useSetting('notificationsEnabled');
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();

  if (!isEnabled) {
    return (
      <Notice
        icon={BellOff}
        message={t('notifications.permission.turnedOff')}
        action={{
          label: t('notifications.permission.turnOn'),
          onPress: () => void updateSettings({ notificationsEnabled: true }),
        }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellOff}
        message={t('notifications.permission.undetermined')}
        action={{ label: t('notifications.permission.allow'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'denied' || isChannelBlocked) {
    return (
      <Notice
        icon={BellOff}
        message={t('notifications.permission.denied')}
        action={{
          label: t('notifications.permission.openSettings'),
          onPress: () => openSystemSettings(permission === 'denied' ? 'notifications' : 'reminderChannel'),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        isError
        message={t('notifications.schedulingFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => void runTasks('dataChange') }}
      />
    );
  }
  return null;
}
