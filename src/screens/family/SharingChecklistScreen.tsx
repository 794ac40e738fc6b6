import { StackActions } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { CheckboxRow } from '../../components/molecules/CheckboxRow';
import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ListContent } from '../../components/organisms/ScrollContent';
import { MAX_SHARED_EVENT_COUNT } from '../../features/family/familyLimits';
import { listSuggestedEvents } from '../../features/family/sharingDefaults';
import { formatTypeAndDay } from '../../features/myEvents/eventRowText';
import { formatValidationCode } from '../../features/validation/validationText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { StackScreen } from '../shared/StackScreen';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useChecklist } from './useChecklist';

type RowProps = {
  event: EventContent;
  isChecked: boolean;
  onChange(events: EventContent[], isChecked: boolean): void;
};

const ChecklistRow = memo(function ChecklistRow({ event, isChecked, onChange }: RowProps) {
  const t = useTranslator();
  return (
    <CheckboxRow
      title={event.title}
      subtitle={formatTypeAndDay(event, t)}
      isChecked={isChecked}
      onChange={isNowChecked => onChange([event], isNowChecked)}
    />
  );
});

export function SharingChecklistScreen({ route }: ScreenProps<'SharingChecklist'>) {
  const t = useTranslator();
  const { isInviting } = route.params;
  const { events, isChecked, setChecked, sharesNewEvents, setSharesNewEvents, hasChanges, saveChecklist } =
    useChecklist();
  const { leaveScreen, discardDialog } = useLeaveGuard(hasChanges);
  const { isBusy, hasFailed, trackOperation } = useOperationStatus();
  const checkedCount = events.filter(isChecked).length;
  const isOverLimit = checkedCount > MAX_SHARED_EVENT_COUNT;

  async function saveAndLeave(): Promise<void> {
    await saveChecklist();
    leaveScreen(isInviting ? StackActions.replace('Invitation') : StackActions.pop());
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="secondary" color="textSecondary">
        {t('family.checklist.introduction')}
      </AppText>
      <SwitchRow
        title={t('family.checklist.newEvents')}
        subtitle={t('family.checklist.newEventsHint')}
        value={sharesNewEvents}
        onChange={setSharesNewEvents}
      />
      {events.length === 0 ? (
        <Notice message={t('family.checklist.empty')} />
      ) : (
        <Row canWrap style={styles.summary}>
          <AppText role="heading" variant="bodyStrong" color="brand">
            {t('family.checklist.checkedCount', { checkedCount, eventCount: events.length })}
          </AppText>
          {checkedCount > 0 ? (
            <Button
              label={t('family.checklist.clear')}
              variant="text"
              onPress={() => setChecked(events, false)}
            />
          ) : (
            <Button
              label={t('family.checklist.suggest')}
              variant="text"
              onPress={() => setChecked(listSuggestedEvents(events), true)}
            />
          )}
        </Row>
      )}
    </View>
  );
  const footer = (
    <>
      {isOverLimit && <Notice isError message={formatValidationCode('sharedListFull', t)} />}
      {hasFailed && <Notice isError message={t('account.failures.deviceError')} />}
      <Button
        label={isInviting ? t('family.checklist.continue') : t('family.checklist.save')}
        isBusy={isBusy}
        isDisabled={isOverLimit}
        onPress={() => trackOperation(saveAndLeave())}
      />
    </>
  );
  return (
    <StackScreen title={t('family.checklist.title')} footer={footer}>
      <ListContent
        data={events}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ChecklistRow event={item} isChecked={isChecked(item)} onChange={setChecked} />
        )}
      />
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  summary: { justifyContent: 'space-between' },
});
