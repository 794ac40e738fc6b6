import Users from 'lucide-react-native/icons/users';
import { Notice } from '../../components/molecules/Notice';
import { useFamilyState } from '../../hooks/useFamily';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Reports new followers and removed lists, until the user dismisses it. */
export function FamilyNotice() {
  const t = useTranslator();
  const { familyStore } = useRuntime();
  const showToast = useToast();
  const notices = useFamilyState(state => state.notices);
  if (notices.length === 0) {
    return null;
  }
  const dismissNotices = () =>
    void familyStore.dismissNotices(notices).catch(() => showToast('account.failures.deviceError'));
  return (
    <Notice
      icon={Users}
      message={notices.map(({ kind, name }) => t(`family.notices.${kind}`, { name })).join('\n')}
      action={{ label: t('common.ok'), onPress: dismissNotices }}
    />
  );
}
