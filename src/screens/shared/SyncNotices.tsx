import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import { Notice } from '../../components/molecules/Notice';
import { isRejected } from '../../features/sync/replica';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { needsUserAction } from '../../tasks/syncScheduler';
import { FamilyNotice } from './FamilyNotice';

/** Reports the events that did not sync cleanly. */
export function ReviewNotices() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const conflictCount = useEventState(state => state.conflictCopies.length);
  const resurrectedCount = useEventState(state => state.resurrectedEvents.length);
  const rejectedCount = useEventState(state => state.pendingRecords.filter(isRejected).length);
  const hasUnreadableEvents = useEventState(state => state.session?.hasUnreadableEvents);
  const openReview = () => navigate('Conflicts');
  return (
    <>
      {conflictCount > 0 && (
        <Notice
          icon={Copy}
          message={t('account.notices.conflicts', { count: conflictCount })}
          action={{ label: t('account.notices.compareVersions'), onPress: openReview }}
        />
      )}
      {resurrectedCount > 0 && (
        <Notice
          icon={Undo}
          message={t('account.notices.resurrections', { count: resurrectedCount })}
          action={{ label: t('account.notices.reviewResurrections'), onPress: openReview }}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          icon={CloudAlert}
          message={t('account.notices.rejections', { count: rejectedCount })}
          action={{ label: t('account.notices.seeWhy'), onPress: openReview }}
        />
      )}
      {hasUnreadableEvents && <Notice message={t('account.notices.unreadableEvents')} />}
    </>
  );
}

export function SyncNotices() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { failureCode } = useSyncStatus();
  return (
    <>
      {needsUserAction(failureCode) && (
        <Notice
          icon={CloudAlert}
          message={t('account.notices.syncStopped')}
          action={{ label: t('account.notices.openAccount'), onPress: () => navigate('Account') }}
        />
      )}
      <ReviewNotices />
      <FamilyNotice />
    </>
  );
}
