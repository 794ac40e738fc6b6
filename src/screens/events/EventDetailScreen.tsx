import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { getEventTypeName } from '../../features/events/eventText';
import { hasSchedule } from '../../features/events/remembranceSchedule';
import { describeRepeat } from '../../features/events/repeatLabel';
import type { FollowedEvent } from '../../features/family/followedEvents';
import { formatLeadTime, getTiming } from '../../features/reminders/leadTimes';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { NextEventReminder } from '../shared/NextReminder';
import { PermissionNotice } from '../shared/PermissionNotice';
import { StackScreen } from '../shared/StackScreen';
import { DuplicateRows } from './DuplicateRows';
import { EventSummary } from './EventSummary';
import { EventSyncNotices } from './EventSyncNotices';
import { MissingEventScreen } from '../shared/MissingEventScreen';
import { EventWishes } from './EventWishes';
import { FollowedEventControls } from './FollowedEventControls';
import { NextOccurrences } from './NextOccurrences';
import { RemembranceSchedule } from './RemembranceSchedule';
import { useOwnOrFollowedEvent } from '../shared/useEvent';
import { useInitialScroll } from '../shared/useInitialScroll';

function DetailsSection({ event }: { event: EventContent }) {
  const t = useTranslator();
  const repeatText = describeRepeat(event.repeat, event.type, t);
  const reminderLabels = event.reminders.map(minutes => formatLeadTime(minutes, getTiming(event), t));
  return (
    <Section title={t('events.detail.details')}>
      <ListRow icon={Repeat} title={repeatText.label} subtitle={repeatText.description} />
      {reminderLabels.length > 0 ? (
        <ListRow icon={Bell} title={t('events.fields.reminders')} subtitle={reminderLabels.join('\n')}>
          <NextEventReminder event={event} />
        </ListRow>
      ) : (
        <ListRow icon={BellOff} title={t('events.detail.noReminders')} />
      )}
      {event.isShared && (
        <ListRow icon={Users} title={t('family.event.shared')} subtitle={t('family.event.sharedHint')} />
      )}
    </Section>
  );
}

type BodyProps = { event: EventContent | FollowedEvent; observanceId?: string; onEdit?(): void };

function EventBody({ event, observanceId, onEdit }: BodyProps) {
  const t = useTranslator();
  const { scrollRef, contentRef, rowRef, revealRow } = useInitialScroll();
  const isFollowed = 'followedFrom' in event;
  const notesSection = event.notes.trim() !== '' && (
    <Section title={t('events.fields.notes')}>
      <Card>
        <AppText selectable>{event.notes}</AppText>
      </Card>
    </Section>
  );
  return (
    <ScrollContent ref={scrollRef} onContentSizeChange={revealRow}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {event.reminders.length > 0 && <PermissionNotice />}
        <EventSyncNotices eventId={event.id} />
        <EventSummary event={event} />
        {isFollowed && (
          <Notice icon={Users} message={t('family.event.readOnly', { name: event.followedFrom.ownerName })} />
        )}
        <EventWishes event={event} />
        {!(isFollowed && event.isHidden) && <DuplicateRows event={event} />}
        {hasSchedule(event) ? (
          <RemembranceSchedule event={event} linkedId={observanceId} linkedRowRef={rowRef} onEdit={onEdit}>
            {notesSection}
          </RemembranceSchedule>
        ) : (
          <>
            {notesSection}
            <NextOccurrences event={event} />
          </>
        )}
        <Deferred>
          {isFollowed ? <FollowedEventControls event={event} /> : <DetailsSection event={event} />}
        </Deferred>
      </View>
    </ScrollContent>
  );
}

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const t = useTranslator();
  const { eventId, observanceId } = route.params;
  const event = useOwnOrFollowedEvent(eventId);
  if (!event) {
    return <MissingEventScreen />;
  }
  const openEditor =
    'followedFrom' in event ? undefined : () => navigation.navigate('EventEditor', { eventId: event.id });
  return (
    <StackScreen
      title={getEventTypeName(event, t)}
      footer={
        openEditor && (
          <Button label={t('events.detail.edit')} icon={Pencil} variant="secondary" onPress={openEditor} />
        )
      }
    >
      <EventBody
        key={`${event.id}:${observanceId}`}
        event={event}
        observanceId={observanceId}
        onEdit={openEditor}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
