import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Copy from 'lucide-react-native/icons/copy';
import { Notice } from '../../components/molecules/Notice';
import { isRejected } from '../../features/sync/replica';
import { formatCount } from '../../features/text';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { needsUserAction } from '../../tasks/syncScheduler';

/** Reports the events that did not sync cleanly. */
export function ReviewNotices() {
  const { navigate } = useAppNavigation();
  const conflictCount = useEventState(state => state.conflictCopies.length);
  const rejectedCount = useEventState(state => state.pendingRecords.filter(isRejected).length);
  const hasUnreadableEvents = useEventState(state => state.session?.hasUnreadableEvents);
  const openReview = () => navigate('Conflicts');
  return (
    <>
      {conflictCount > 0 && (
        <Notice
          icon={Copy}
          message={`${formatCount(conflictCount, 'edit')} clashed with a change on another phone. Nothing was lost.`}
          action={{ label: 'Compare versions', onPress: openReview }}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          icon={CloudAlert}
          message={`${formatCount(rejectedCount, 'event')} on this phone could not be synced.`}
          action={{ label: 'See why', onPress: openReview }}
        />
      )}
      {hasUnreadableEvents && (
        <Notice message="Some events in your account cannot be shown on this phone. Update Divo, then sync again." />
      )}
    </>
  );
}

export function SyncNotices() {
  const { navigate } = useAppNavigation();
  const { failureCode } = useSyncStatus();
  return (
    <>
      {needsUserAction(failureCode) && (
        <Notice
          icon={CloudAlert}
          message="Sync has stopped, because your sign-in has ended. Your events are safe on this phone."
          action={{ label: 'Open Account', onPress: () => navigate('Account') }}
        />
      )}
      <ReviewNotices />
    </>
  );
}
