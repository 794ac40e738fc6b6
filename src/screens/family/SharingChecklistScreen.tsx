import { StackActions } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { CheckboxRow } from '../../components/molecules/CheckboxRow';
import { Notice } from '../../components/molecules/Notice';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { ListContent } from '../../components/organisms/ScrollContent';
import { MAX_SHARED_EVENT_COUNT } from '../../features/family/familyLimits';
import { hasStartedSharing, listSuggestedEvents } from '../../features/family/sharingDefaults';
import { sortByName } from '../../features/myEvents/eventOrder';
import { formatTypeAndDay } from '../../features/myEvents/eventRowText';
import { formatValidationCode } from '../../features/validation/validationText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOwnEvents } from '../../hooks/useEvents';
import { useFamilyState } from '../../hooks/useFamily';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme/metrics';
import type { EventContent } from '../../types/event';
import { StackScreen } from '../shared/StackScreen';
import { useLeaveGuard } from '../shared/useLeaveGuard';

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

/** Holds only the values that the checklist sets, so that the other events follow a sync in the meantime. */
function useChecklist() {
  const { eventStore, familyStore } = useRuntime();
  const events = sortByName(useOwnEvents());
  const [isCheckedById, setIsCheckedById] = useState(() => {
    const suggestedEvents = hasStartedSharing(familyStore.getState(), events)
      ? []
      : listSuggestedEvents(events);
    return new Map(suggestedEvents.map(({ id }) => [id, true]));
  });
  const storedAnswer = useFamilyState(state => state.choices.sharesNewEvents) ?? true;
  const [sharesNewEvents, setSharesNewEvents] = useState(storedAnswer);
  const [hasChangedSelection, setHasChangedSelection] = useState(false);
  const isChecked = ({ id, isShared }: EventContent) => isCheckedById.get(id) ?? isShared;

  function setChecked(changedEvents: EventContent[], isNowChecked: boolean): void {
    setHasChangedSelection(true);
    setIsCheckedById(
      previous => new Map([...previous, ...changedEvents.map(({ id }) => [id, isNowChecked] as const)]),
    );
  }

  async function saveChecklist(): Promise<void> {
    await eventStore.saveSharing(isCheckedById);
    await familyStore.updateChoices({ sharesNewEvents });
  }

  const hasChanges = hasChangedSelection || sharesNewEvents !== storedAnswer;
  return { events, isChecked, setChecked, sharesNewEvents, setSharesNewEvents, hasChanges, saveChecklist };
}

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
    <View style={styles.stack}>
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
    <View style={styles.stack}>
      {isOverLimit && <Notice isError message={formatValidationCode('sharedListFull', t)} />}
      {hasFailed && <Notice isError message={t('account.failures.deviceError')} />}
      <Button
        label={isInviting ? t('family.checklist.continue') : t('family.checklist.save')}
        isBusy={isBusy}
        isDisabled={isOverLimit}
        onPress={() => trackOperation(saveAndLeave())}
      />
    </View>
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
  stack: { gap: spacing.xs },
  summary: { justifyContent: 'space-between' },
});
