import Copy from 'lucide-react-native/icons/copy';
import { ListRow } from '../../components/molecules/ListRow';
import { listDuplicates } from '../../features/family/followedEvents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone } from '../../hooks/useClock';
import { useOwnEvents } from '../../hooks/useEvents';
import { useFollowedEvents } from '../../hooks/useFamily';
import { useTranslator } from '../../i18n/useTranslator';
import type { CalendarEvent } from '../../types/event';

/** Leads to the versions that the calendar shows together with `event`. */
export function DuplicateRows({ event }: { event: CalendarEvent }) {
  const t = useTranslator();
  const { push } = useAppNavigation();
  const timeZone = useDeviceTimeZone();
  const ownEvents = useOwnEvents();
  const followedEvents = useFollowedEvents().filter(({ isHidden }) => !isHidden);
  const candidates: CalendarEvent[] = event.followedFrom ? [...ownEvents, ...followedEvents] : followedEvents;
  return listDuplicates(event, candidates, timeZone).map(({ id, followedFrom }) => (
    <ListRow
      key={id}
      icon={Copy}
      title={
        followedFrom
          ? t('family.event.alsoFrom', { name: followedFrom.ownerName })
          : t('family.event.ownVersion')
      }
      subtitle={t('family.event.mergedHint')}
      onPress={() => push('EventDetail', { eventId: id })}
    />
  ));
}
