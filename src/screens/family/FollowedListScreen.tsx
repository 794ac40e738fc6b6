import { memo, useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { ListContent, ScrollContent } from '../../components/organisms/ScrollContent';
import type { FollowedEvent } from '../../features/family/followedEvents';
import { sortByName } from '../../features/myEvents/eventOrder';
import { formatTypeAndDay } from '../../features/myEvents/eventRowText';
import { useEventState } from '../../hooks/useAccount';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { useFamilyState, useFollowedEvents } from '../../hooks/useFamily';
import { useTranslator } from '../../i18n/useTranslator';
import { StackScreen } from '../shared/StackScreen';
import { RemoveShareDialog } from './RemoveShareDialog';

const FollowedEventRow = memo(function FollowedEventRow({ event }: { event: FollowedEvent }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      title={event.title}
      subtitle={formatTypeAndDay(event, t)}
      status={
        event.isHidden && (
          <AppText variant="secondaryStrong" color="accent">
            {t('family.list.hidden')}
          </AppText>
        )
      }
      onPress={() => navigate('EventDetail', { eventId: event.id })}
    />
  );
});

export function FollowedListScreen({ navigation, route }: ScreenProps<'FollowedList'>) {
  const t = useTranslator();
  const { ownerId } = route.params;
  const followerId = useEventState(state => state.session?.userId);
  const list = useFamilyState(state => state.lists.find(candidate => candidate.ownerId === ownerId));
  const events = sortByName(
    useFollowedEvents().filter(({ followedFrom }) => followedFrom.ownerId === ownerId),
  );
  const [isLeaving, setIsLeaving] = useState(false);
  if (!list || followerId === undefined) {
    return (
      <StackScreen title={t('family.title')}>
        <ScrollContent>
          <Notice message={t('family.list.missing')} />
        </ScrollContent>
      </StackScreen>
    );
  }
  const name = list.ownerName;
  return (
    <StackScreen
      title={t('family.fromOwner', { name })}
      footer={
        <Button label={t('family.list.leave')} variant="destructive" onPress={() => setIsLeaving(true)} />
      }
    >
      <ListContent
        data={events}
        renderItem={({ item }) => <FollowedEventRow event={item} />}
        ListHeaderComponent={
          list.hasUnreadableEvents ? <Notice message={t('family.list.unreadable')} /> : null
        }
        ListEmptyComponent={<Notice message={t('family.list.empty', { name })} />}
      />
      {isLeaving && (
        <RemoveShareDialog
          kind="list"
          name={name}
          shareIds={{ ownerId, followerId }}
          onRemoved={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </StackScreen>
  );
}
