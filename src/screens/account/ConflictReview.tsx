import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { Section } from '../../components/molecules/Section';
import { EventLimitError } from '../../features/events/eventLimits';
import type { ConflictChoice } from '../../features/sync/editChanges';
import { findCalendarEvent } from '../../features/sync/replica';
import { listVersionFields } from '../../features/sync/versionFields';
import { useEventState } from '../../hooks/useAccount';
import { useHourFormat } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PersonalEvent } from '../../types/event';
import { FAILURE_MESSAGES } from './failureMessages';
import { useInstantFormatter } from './useInstantFormatter';

type VersionCardProps = { event: PersonalEvent; otherVersion?: PersonalEvent; children: ReactNode };

const RESULT_MESSAGES: Record<ConflictChoice, string> = {
  useCopy: 'That version is now in your calendar.',
  keepBoth: 'Both versions are in your calendar.',
  dismiss: 'Your calendar stays as it was.',
};
const LIMIT_MESSAGE = 'Your calendar is full. Delete an event to make room for this one.';

function VersionCard({ event, otherVersion, children }: VersionCardProps) {
  const script = useSetting('nameScript');
  const hourFormat = useHourFormat();
  const formatInstant = useInstantFormatter();
  const isCurrent = event.originalEventId === null;
  const versionName = isCurrent ? 'In your calendar' : 'Set aside';
  return (
    <Card role="group" aria-label={versionName}>
      <Row>
        <Pill label={versionName} tone={isCurrent ? 'accent' : 'neutral'} />
      </Row>
      {listVersionFields(event, otherVersion, { script, hourFormat }).map(({ label, text, isDifferent }) => (
        <View key={label}>
          <AppText variant="secondary" color={isDifferent ? 'accent' : 'textSecondary'}>
            {isDifferent ? `${label} (differs)` : label}
          </AppText>
          <AppText variant={isDifferent ? 'bodyStrong' : 'body'}>{text}</AppText>
        </View>
      ))}
      <AppText variant="secondary" color="textSecondary">
        Edited {formatInstant(Date.parse(event.updatedAt))}
      </AppText>
      {children}
    </Card>
  );
}

/** Shows a conflict copy beside the version that won, with the choices that resolve it. */
export function ConflictReview({ copy }: { copy: PersonalEvent }) {
  const { eventStore, services } = useRuntime();
  const showToast = useToast();
  const current = useEventState(state => findCalendarEvent(state, copy.originalEventId ?? copy.id));

  async function resolveConflict(choice: ConflictChoice): Promise<void> {
    try {
      await eventStore.resolveConflict(copy.id, choice);
      services.haptics.playSuccess();
      showToast(RESULT_MESSAGES[choice]);
    } catch (error) {
      showToast(error instanceof EventLimitError ? LIMIT_MESSAGE : FAILURE_MESSAGES.deviceError);
    }
  }

  return (
    <Section title={current ? 'Changed on two phones' : 'Edited on one phone, deleted on another'}>
      {current && (
        <VersionCard event={current} otherVersion={copy}>
          <Button label="Use this one" variant="secondary" onPress={() => resolveConflict('dismiss')} />
        </VersionCard>
      )}
      <VersionCard event={copy} otherVersion={current}>
        <Button label="Use this one" variant="secondary" onPress={() => resolveConflict('useCopy')} />
      </VersionCard>
      {current && (
        <Button label="Keep both" variant="secondary" onPress={() => resolveConflict('keepBoth')} />
      )}
      <Button label="Dismiss" variant="text" onPress={() => resolveConflict('dismiss')} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        Dismiss deletes the version that was set aside.
      </AppText>
    </Section>
  );
}
