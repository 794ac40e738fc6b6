import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import Undo from 'lucide-react-native/icons/undo-2';
import { Notice } from '../../components/molecules/Notice';
import { isRejected } from '../../features/sync/replica';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { needsUserAction } from '../../tasks/syncScheduler';

/** Reports why the user's other phones may show the event `eventId` differently. */
export function EventSyncNotices({ eventId }: { eventId: string }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { failureCode } = useSyncStatus();
  const hasConflict = useEventState(state =>
    state.conflictCopies.some(copy => copy.originalEventId === eventId),
  );
  const isResurrected = useEventState(state => state.resurrectedEvents.some(({ id }) => id === eventId));
  const pendingRecord = useEventState(state => state.pendingRecords.find(({ id }) => id === eventId));
  const openReview = () => navigate('Conflicts');
  return (
    <>
      {pendingRecord && needsUserAction(failureCode) && (
        <Notice
          icon={CloudAlert}
          message={t('account.eventNotices.syncStopped')}
          action={{ label: t('account.notices.openAccount'), onPress: () => navigate('Account') }}
        />
      )}
      {pendingRecord && isRejected(pendingRecord) && (
        <Notice
          icon={CloudAlert}
          message={t('account.eventNotices.rejection')}
          action={{ label: t('account.notices.seeWhy'), onPress: openReview }}
        />
      )}
      {hasConflict && (
        <Notice
          icon={Copy}
          message={t('account.eventNotices.conflict')}
          action={{ label: t('account.notices.compareVersions'), onPress: openReview }}
        />
      )}
      {isResurrected && (
        <Notice
          icon={Undo}
          message={t('account.eventNotices.resurrection')}
          action={{ label: t('account.notices.reviewResurrections'), onPress: openReview }}
        />
      )}
    </>
  );
}
