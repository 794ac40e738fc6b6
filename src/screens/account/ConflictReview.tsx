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
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PersonalEvent } from '../../types/event';
import { useInstantFormatter } from './useInstantFormatter';

type VersionCardProps = { event: PersonalEvent; otherVersion?: PersonalEvent; children: ReactNode };

function VersionCard({ event, otherVersion, children }: VersionCardProps) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  const formatEdited = useInstantFormatter('edited');
  const isCurrent = event.originalEventId === null;
  const versionName = isCurrent ? t('account.conflict.currentVersion') : t('account.conflict.copy');
  return (
    <Card role="group" aria-label={versionName}>
      <Row>
        <Pill label={versionName} tone={isCurrent ? 'accent' : 'neutral'} />
      </Row>
      {listVersionFields(event, otherVersion, { hourFormat, t }).map(({ id, text, isDifferent }) => (
        <View key={id}>
          <AppText variant="secondary" color={isDifferent ? 'accent' : 'textSecondary'}>
            {isDifferent
              ? t('account.conflict.differingField', { label: t(`events.fields.${id}`) })
              : t(`events.fields.${id}`)}
          </AppText>
          <AppText variant={isDifferent ? 'bodyStrong' : 'body'}>{text}</AppText>
        </View>
      ))}
      <AppText variant="secondary" color="textSecondary">
        {formatEdited(Date.parse(event.updatedAt))}
      </AppText>
      {children}
    </Card>
  );
}

/** Shows a conflict copy beside the version that won, with the choices that resolve it. */
export function ConflictReview({ copy }: { copy: PersonalEvent }) {
  const t = useTranslator();
  const { eventStore, services } = useRuntime();
  const showToast = useToast();
  const currentVersion = useEventState(state => findCalendarEvent(state, copy.originalEventId ?? copy.id));

  async function resolveConflict(choice: ConflictChoice): Promise<void> {
    try {
      await eventStore.resolveConflict(copy.id, choice);
      services.haptics.playSuccess();
      showToast(`account.conflict.results.${choice}`);
    } catch (error) {
      showToast(
        error instanceof EventLimitError ? 'account.conflict.calendarFull' : 'account.failures.deviceError',
      );
    }
  }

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
