import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent, ScrollContent } from '../../components/organisms/ScrollContent';
import { EventLimitError } from '../../features/events/eventLimits';
import { isConflictCopy } from '../../features/sync/conflictCopies';
import { isPending, isRejected, type PendingEvent, type StoredEvent } from '../../features/sync/replica';
import { formatValidationCode } from '../../features/validation/validationText';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { ConflictReview, ResurrectionReview, type ResultName } from './ConflictReview';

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
  const { services } = useRuntime();
  const showToast = useToast();
  const conflictCopies = useEventState(state => state.conflictCopies);
  const resurrectedEvents = useEventState(state => state.resurrectedEvents);
  const rejectedRecords = useEventState(state => state.pendingRecords).filter(isRejected);
  // Without a pause, the next conflict's button would move under the finger and take a second tap.
  const [isPaused, setIsPaused] = useState(false);
  const records = [...conflictCopies, ...resurrectedEvents, ...rejectedRecords];

  async function reportChoice(resultName: ResultName, write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (error) {
      showToast(
        error instanceof EventLimitError ? 'account.conflict.calendarFull' : 'account.failures.deviceError',
      );
      return;
    }
    setIsPaused(true);
    services.haptics.playSuccess();
    showToast(`account.conflict.results.${resultName}`);
  }

  function renderRecord(record: StoredEvent) {
    if (isPending(record)) {
      return <RejectedEventRow record={record} />;
    }
    return isConflictCopy(record) ? (
      <ConflictReview copy={record} onChoice={reportChoice} />
    ) : (
      <ResurrectionReview event={record} onChoice={reportChoice} />
    );
  }

  if (isPaused && records.length > 0) {
    return (
      <StackScreen title={t('account.review.title')}>
        <ScrollContent>
          <Prompt
            icon={CircleCheck}
            title={t('account.review.choiceSaved')}
            message={t('account.review.remaining', { count: records.length })}
          >
            <Button label={t('account.review.showNext')} onPress={() => setIsPaused(false)} />
          </Prompt>
        </ScrollContent>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('account.review.title')} footer={rejectedRecords.length > 0 && <RetryButton />}>
      <ListContent
        data={records}
        renderItem={({ item }) => renderRecord(item)}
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
