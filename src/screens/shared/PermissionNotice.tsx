import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { Notice } from '../../components/molecules/Notice';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenSystemSettings } from './useOpenSystemSettings';

/** Says why no reminder can arrive and offers the fix. Renders nothing while reminders can arrive. */
export function PermissionNotice() {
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
        message="Reminders are turned off in Divo."
        action={{
          label: 'Turn on reminders',
          onPress: () => void updateSettings({ notificationsEnabled: true }),
        }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellOff}
        message="Divo needs your permission to remind you."
        action={{ label: 'Allow notifications', onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'denied' || isChannelBlocked) {
    return (
      <Notice
        icon={BellOff}
        message="Divo cannot remind you. Turn on notifications in your phone’s settings, then come back here."
        action={{
          label: 'Open settings',
          onPress: () => openSystemSettings(permission === 'denied' ? 'notifications' : 'reminderChannel'),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        isError
        message="Some reminders may not be set. Check that your phone has free space."
        action={{ label: 'Try again', onPress: () => void runTasks('dataChange') }}
      />
    );
  }
  return null;
}
