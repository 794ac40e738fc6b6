import { StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRestoreReporter } from '../../hooks/useRestoreReporter';
import { useToast } from '../../hooks/useToast';
import type { Message } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';
import { MissingEventScreen } from '../shared/MissingEventScreen';
import { StackScreen } from '../shared/StackScreen';
import { useIsFooterCompact } from './useIsFooterCompact';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { DeleteEventButton } from './DeleteEventButton';
import { EditorFooter } from './EditorFooter';
import { EventFields } from './EventFields';
import { describeSaveError } from './saveErrorText';
import { useChangedDatesPrompt } from './useChangedDatesPrompt';
import { useEventForm } from './useEventForm';
import { useStoredEvent } from './useStoredEvent';

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>) {
  const t = useTranslator();
  const { eventId, initialValues, savedTitle } = route.params ?? {};
  const { eventStore, reminders, services } = useRuntime();
  const showToast = useToast();
  const reportRestore = useRestoreReporter();
  const [writeError, setWriteError] = useState<Message | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const isFooterCompact = useIsFooterCompact();
  const addsAnotherRef = useRef(false);
  const { storedEvent, isDeleted, writeEvent } = useStoredEvent(eventId);
  const { requestSave, changedDatesDialog } = useChangedDatesPrompt(storedEvent, saveEvent);
  const form = useEventForm({ storedEvent, initialValues, onSubmit: requestSave });
  const { formWithText, isSubmitting, submitForm } = form;
  const { isTempleSalgreh } = formWithText.event;
  const { leaveScreen, discardDialog } = useLeaveGuard(formWithText.hasChanges);

  async function saveEvent(event: EventContent): Promise<void> {
    try {
      await writeEvent(event);
    } catch (error) {
      setWriteError(describeSaveError(error));
      return;
    }
    services.haptics.playSuccess();
    if (event.reminders.length > 0) {
      void reminders.requestPermission();
    }
    if (addsAnotherRef.current) {
      const params = { initialValues: { type: event.type }, savedTitle: event.title };
      leaveScreen(StackActions.replace('EventEditor', params));
      return;
    }
    const buildAction = storedEvent ? StackActions.popTo : StackActions.replace;
    leaveScreen(buildAction('EventDetail', { eventId: event.id }));
  }

  async function deleteEvent({ id }: EventContent): Promise<void> {
    setIsDeleting(true);
    try {
      await eventStore.deleteEvents([id]);
    } catch {
      setIsDeleting(false);
      setWriteError({ key: 'editor.deletion.failed' });
      return;
    }
    const undoDeletion = () => reportRestore(eventStore.undoDeletion([id]));
    showToast('editor.deletion.completed', {}, { labelKey: 'transfer.trash.undo', onPress: undoDeletion });
    const { routes, index } = navigation.getState();
    leaveScreen(StackActions.pop(routes[index - 1]?.name === 'EventDetail' ? 2 : 1));
  }

  function startSave({ addsAnother }: { addsAnother: boolean }): void {
    addsAnotherRef.current = addsAnother;
    Keyboard.dismiss();
    setWriteError(null);
    void submitForm();
  }

  if (eventId !== undefined && !storedEvent) {
    return <MissingEventScreen />;
  }
  const addAnotherButton = !storedEvent && !isTempleSalgreh && (
    <Button
      label={t('editor.saveAndAddAnother')}
      variant="secondary"
      isDisabled={isSubmitting}
      onPress={() => startSave({ addsAnother: true })}
    />
  );
  const defaultTitle = storedEvent ? t('editor.editTitle') : t('editor.newTitle');
  return (
    <StackScreen
      title={isTempleSalgreh ? t('temples.editorTitle') : defaultTitle}
      footer={
        <EditorFooter
          isSaving={isSubmitting}
          onSave={() => startSave({ addsAnother: false })}
          onCancel={navigation.goBack}
          secondaryButton={!isFooterCompact && addAnotherButton}
        >
          {writeError !== null && <Notice isError message={t(writeError.key, writeError.values)} />}
          {isDeleted && !isDeleting && <Notice message={t('editor.deletedElsewhere')} />}
        </EditorFooter>
      }
    >
      <EventFields form={form} savedTitle={savedTitle}>
        {isFooterCompact && addAnotherButton}
        {storedEvent && !isDeleted && (
          <DeleteEventButton title={storedEvent.title} onConfirm={() => void deleteEvent(storedEvent)} />
        )}
      </EventFields>
      {changedDatesDialog}
      {discardDialog}
    </StackScreen>
  );
}
