import Plus from 'lucide-react-native/icons/plus';
import BookUser from 'lucide-react-native/icons/book-user';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/atoms/Button';
import { IconButton } from '../../components/atoms/IconButton';
import { Prompt } from '../../components/molecules/Prompt';
import { ListContent } from '../../components/organisms/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { EventRow } from './EventRow';
import { ListHeader } from './ListHeader';
import { SelectionFooter } from './SelectionFooter';
import { useEventList } from './useEventList';
import { useSelection } from './useSelection';

function EmptyPrompt() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <Prompt icon={BookUser} title={t('myEvents.empty.title')} message={t('myEvents.empty.message')}>
      <Button label={t('myEvents.empty.import')} variant="secondary" onPress={() => navigate('Transfer')} />
    </Prompt>
  );
}

export function MyEventsScreen() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const list = useEventList();
  const selection = useSelection(list.events);
  const { selectedIds, selectedEvents, toggleEvent, endSelection } = selection;
  const isSelecting = selectedIds !== null;
  return (
    <StackScreen
      title={
        isSelecting ? t('myEvents.selection.count', { count: selectedEvents.length }) : t('myEvents.title')
      }
      actions={
        isSelecting ? (
          <IconButton icon={X} label={t('myEvents.selection.end')} onPress={endSelection} />
        ) : (
          <IconButton isPrimary icon={Plus} label={t('events.add')} onPress={() => navigate('EventEditor')} />
        )
      }
      footer={isSelecting && <SelectionFooter selection={selection} />}
    >
      <ListContent
        data={list.events}
        renderItem={({ item }) => (
          <EventRow
            event={item}
            day={list.day}
            showsNextDate={list.isByNextDate}
            isDuplicate={list.duplicateIds.has(item.id)}
            isSelected={selectedIds?.has(item.id)}
            onToggle={toggleEvent}
          />
        )}
        ListHeaderComponent={
          list.events.length > 0 ? <ListHeader list={list} selection={selection} /> : undefined
        }
        ListEmptyComponent={EmptyPrompt}
      />
    </StackScreen>
  );
}
