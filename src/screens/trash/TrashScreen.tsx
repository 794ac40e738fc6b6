import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '../../components/atoms/AppText';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import { isExpired, TRASH_RETENTION_DAYS } from '../../features/sync/trash';
import { useEventState } from '../../hooks/useAccount';
import { useNowMs } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { TrashEntryCard } from './TrashEntryCard';

export function TrashScreen() {
  const t = useTranslator();
  const nowMs = useNowMs();
  const entries = useEventState(state => state.trashEntries)
    .filter(entry => !isExpired(entry, nowMs))
    .sort((first, second) => second.removedAtMs - first.removedAtMs);
  const introduction = t('transfer.trash.introduction', { count: TRASH_RETENTION_DAYS });
  return (
    <StackScreen title={t('transfer.trash.title')}>
      <ListContent
        data={entries}
        renderItem={({ item }) => <TrashEntryCard entry={item} />}
        ListHeaderComponent={
          entries.length > 0 ? (
            <AppText variant="secondary" color="textSecondary">
              {introduction}
            </AppText>
          ) : undefined
        }
        ListEmptyComponent={
          <Prompt icon={Trash} title={t('transfer.trash.emptyTitle')} message={introduction} />
        }
      />
    </StackScreen>
  );
}
