import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import { isPending, isRejected, type PendingEvent } from '../../features/sync/replica';
import { formatValidationCode } from '../../features/validation/validationText';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { ConflictReview } from './ConflictReview';

function RejectedEventRow({ record }: { record: PendingEvent }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const { rejection } = record.pendingEdit;
  return (
    <ListRow
      icon={CloudAlert}
      iconColor="negative"
      title={record.title}
      subtitle={record.deleted ? t('account.review.deletedLocally') : t('account.review.savedLocally')}
      onPress={record.deleted ? undefined : () => navigate('EventDetail', { eventId: record.id })}
    >
      {rejection && (
        <AppText variant="secondary" color="negative">
          {'code' in rejection ? formatValidationCode(rejection.code, t) : rejection.reason}
        </AppText>
      )}
    </ListRow>
  );
}

function RetryButton() {
  const t = useTranslator();
  const { account } = useRuntime();
  return <Button label={t('common.tryAgain')} isBusy={useSyncStatus().isSyncing} onPress={account.syncNow} />;
}

export function ConflictsScreen() {
  const t = useTranslator();
  const { goBack } = useAppNavigation();
  const conflictCopies = useEventState(state => state.conflictCopies);
  const rejectedRecords = useEventState(state => state.pendingRecords).filter(isRejected);
  return (
    <StackScreen title={t('account.review.title')} footer={rejectedRecords.length > 0 && <RetryButton />}>
      <ListContent
        data={[...conflictCopies, ...rejectedRecords]}
        renderItem={({ item }) =>
          isPending(item) ? <RejectedEventRow record={item} /> : <ConflictReview copy={item} />
        }
        ListEmptyComponent={
          <Prompt
            icon={CloudCheck}
            title={t('account.review.emptyTitle')}
            message={t('account.review.emptyMessage')}
          >
            <Button label={t('common.done')} onPress={goBack} />
          </Prompt>
        }
      />
    </StackScreen>
  );
}
