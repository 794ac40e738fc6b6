import { useToast } from '../../hooks/useToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { SystemSettingsPage } from '../../services/pushGateway';

/** Returns a function that opens a page of the system settings, and tells the user when that fails. */
export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { pushGateway } = useRuntime().services;
  const showToast = useToast();
  return page =>
    void pushGateway.openSettings(page).catch(() => showToast('notifications.permission.openSettingsFailed'));
}
