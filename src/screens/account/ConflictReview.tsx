import type { ReactNode } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { Section } from '../../components/molecules/Section';
import type { ConflictChoice } from '../../features/sync/conflictChanges';
import type { ConflictCopy } from '../../features/sync/conflictCopies';
import { hasKnownEditTime } from '../../features/sync/editTime';
import { findCalendarEvent } from '../../features/sync/replica';
import { useEventState } from '../../hooks/useAccount';
import type { MessageName } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PersonalEvent } from '../../types/event';
import { VersionFields } from '../shared/VersionFields';
import { useInstantFormatter } from './useInstantFormatter';

export type ResultName = MessageName<'account.conflict.results'>;

/** `write` is the store's write of the choice. */
type ReviewProps = { onChoice(resultName: ResultName, write: Promise<void>): void };

type VersionCardProps = { event: PersonalEvent; otherVersion?: PersonalEvent; children: ReactNode };

function VersionCard({ event, otherVersion, children }: VersionCardProps) {
  const t = useTranslator();
  const formatEdited = useInstantFormatter('edited');
  const isCurrent = event.originalEventId === null;
  const versionName = isCurrent ? t('account.conflict.currentVersion') : t('account.conflict.copy');
  return (
    <Card role="group" aria-label={versionName}>
      <Row>
        <Pill label={versionName} tone={isCurrent ? 'accent' : 'neutral'} />
      </Row>
      <VersionFields event={event} otherVersion={otherVersion} />
      {hasKnownEditTime(event) && (
        <AppText variant="secondary" color="textSecondary">
          {formatEdited(Date.parse(event.updatedAt))}
        </AppText>
      )}
      {children}
    </Card>
  );
}

/** Shows a conflict copy beside the version that won, with the choices that resolve it. */
export function ConflictReview({ copy, onChoice }: ReviewProps & { copy: ConflictCopy }) {
  const t = useTranslator();
  const { eventStore } = useRuntime();
  const currentVersion = useEventState(state => findCalendarEvent(state, copy.originalEventId));
  const resolveConflict = (choice: ConflictChoice) =>
    onChoice(choice, eventStore.resolveConflict(copy.id, choice));

  return (
    <Section
      title={currentVersion ? t('account.conflict.bothEdited') : t('account.conflict.editedAndDeleted')}
    >
      {currentVersion && (
        <VersionCard event={currentVersion} otherVersion={copy}>
          <Button
            label={t('account.conflict.useVersion')}
            variant="secondary"
            onPress={() => resolveConflict('dismiss')}
          />
        </VersionCard>
      )}
      <VersionCard event={copy} otherVersion={currentVersion}>
        <Button
          label={t('account.conflict.useVersion')}
          variant="secondary"
          onPress={() => resolveConflict('useCopy')}
        />
      </VersionCard>
      {currentVersion && (
        <Button
          label={t('account.conflict.keepBoth')}
          variant="secondary"
          onPress={() => resolveConflict('keepBoth')}
        />
      )}
      <Button
        label={t('account.conflict.dismiss')}
        variant="text"
        onPress={() => resolveConflict('dismiss')}
      />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('account.conflict.dismissHint')}
      </AppText>
    </Section>
  );
}

/** Shows an event that was deleted on this phone and that another phone has brought back. */
export function ResurrectionReview({ event, onChoice }: ReviewProps & { event: PersonalEvent }) {
  const t = useTranslator();
  const { eventStore } = useRuntime();
  return (
    <Section title={t('account.conflict.resurrected')}>
      <VersionCard event={event}>
        <Button
          label={t('account.conflict.keepEvent')}
          variant="secondary"
          onPress={() => onChoice('keepEvent', eventStore.keepResurrectedEvent(event.id))}
        />
        <Button
          label={t('account.conflict.deleteAgain')}
          variant="destructive"
          onPress={() => onChoice('deleteAgain', eventStore.deleteEvents([event.id]))}
        />
      </VersionCard>
    </Section>
  );
}
