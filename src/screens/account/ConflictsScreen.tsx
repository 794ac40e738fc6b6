import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import { isPending, isRejected, type PendingEvent } from '../../features/sync/replica';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { ConflictReview } from './ConflictReview';

function RejectedEventRow({ record }: { record: PendingEvent }) {
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={CloudAlert}
      iconColor="negative"
      title={record.title}
      subtitle={record.deleted ? 'Deleted on this phone only' : 'Saved on this phone only'}
      onPress={record.deleted ? undefined : () => navigate('EventDetail', { eventId: record.id })}
    >
      <AppText variant="secondary" color="negative">
        {record.pendingEdit.rejectionReason}
      </AppText>
    </ListRow>
  );
}

function RetryButton() {
  const { account } = useRuntime();
  return <Button label="Try again" isBusy={useSyncStatus().isSyncing} onPress={account.syncNow} />;
}

export function ConflictsScreen() {
  const { goBack } = useAppNavigation();
  const conflictCopies = useEventState(state => state.conflictCopies);
  const rejectedRecords = useEventState(state => state.pendingRecords).filter(isRejected);
  return (
    <StackScreen title="Review changes" footer={rejectedRecords.length > 0 && <RetryButton />}>
      <ListContent
        data={[...conflictCopies, ...rejectedRecords]}
        renderItem={({ item }) =>
          isPending(item) ? <RejectedEventRow record={item} /> : <ConflictReview copy={item} />
        }
        ListEmptyComponent={
          <Prompt icon={CloudCheck} title="All settled" message="There is nothing left to review.">
            <Button label="Done" onPress={goBack} />
          </Prompt>
        }
      />
    </StackScreen>
  );
}
