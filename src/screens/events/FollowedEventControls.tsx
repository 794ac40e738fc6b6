import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/atoms/Button';
import { Section } from '../../components/molecules/Section';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { EventLimitError, MAX_EVENT_COUNT } from '../../features/events/eventLimits';
import { parseEventContent } from '../../features/events/eventSchema';
import type { FollowedEventChoice } from '../../features/family/familyState';
import { listDuplicates, type FollowedEvent } from '../../features/family/followedEvents';
import { getTiming } from '../../features/reminders/leadTimes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone } from '../../hooks/useClock';
import { useOwnEvents } from '../../hooks/useEvents';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ReminderListField } from '../shared/ReminderListField';

function CopyButton({ event }: { event: FollowedEvent }) {
  const t = useTranslator();
  const { eventStore } = useRuntime();
  const { replace } = useAppNavigation();
  const showToast = useToast();
  // The id is fixed, so that a repeated tap saves one copy.
  const [id] = useState(() => createUuid());

  function openCopy(): void {
    showToast('family.event.copied');
    replace('EventDetail', { eventId: id });
  }

  function reportError(error: unknown): void {
    showToast(error instanceof EventLimitError ? 'editor.eventLimit' : 'account.failures.deviceError', {
      count: MAX_EVENT_COUNT,
    });
  }

  const saveCopy = () =>
    void eventStore.saveEvents([parseEventContent({ ...event, id })]).then(openCopy, reportError);
  return <Button label={t('family.event.copy')} icon={Copy} variant="secondary" onPress={saveCopy} />;
}

/** What a follower can change about an event. None of it reaches the owner. */
export function FollowedEventControls({ event }: { event: FollowedEvent }) {
  const t = useTranslator();
  const { familyStore } = useRuntime();
  const showToast = useToast();
  const hasOwnVersion = listDuplicates(event, useOwnEvents(), useDeviceTimeZone()).length > 0;

  function saveChoice(choice: FollowedEventChoice): void {
    familyStore.updateEventChoice(event.id, choice).catch(() => showToast('account.failures.deviceError'));
  }

  return (
    <Section title={t('family.event.choices')}>
      <SwitchRow
        title={t('family.event.show')}
        subtitle={event.isHidden ? t('family.event.hiddenHint') : undefined}
        value={!event.isHidden}
        onChange={isShown => saveChoice({ isHidden: !isShown })}
      />
      {!event.isHidden && (
        <ReminderListField
          event={event}
          onChange={leadTimes => saveChoice({ reminders: { timing: getTiming(event), leadTimes } })}
        />
      )}
      {!hasOwnVersion && <CopyButton event={event} />}
    </Section>
  );
}
