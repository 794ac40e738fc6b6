import { useStore } from 'zustand';
import { useSetting } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns whether both the master switch and the system settings allow a reminder. */
export function useCanRemind(): boolean {
  const isEnabled = useSetting('notificationsEnabled');
  const isAllowed = useStore(
    useRuntime().reminders.permissionStore,
    ({ permission, restrictions }) => permission === 'granted' && !restrictions.includes('reminderChannel'),
  );
  return isEnabled && isAllowed;
}
