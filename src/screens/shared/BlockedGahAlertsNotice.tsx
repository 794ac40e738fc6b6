import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { Notice } from '../../components/molecules/Notice';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenSystemSettings } from './useOpenSystemSettings';

export function BlockedGahAlertsNotice() {
  const t = useTranslator();
  const { permissionStore } = useRuntime().reminders;
  const isBlocked = useStore(permissionStore, state => state.restrictions.includes('gahAlertChannel'));
  const openSystemSettings = useOpenSystemSettings();
  return (
    isBlocked && (
      <Notice
        icon={BellOff}
        message={t('notifications.gahAlerts.blocked')}
        action={{
          label: t('notifications.gahAlerts.unblock'),
          onPress: () => openSystemSettings('gahAlertChannel'),
        }}
      />
    )
  );
}
