import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Notice } from '../../components/molecules/Notice';
import { EventLimitError, MAX_EVENT_COUNT } from '../../features/events/eventLimits';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';
import { MissingEventScreen } from '../shared/MissingEventScreen';
import { StackScreen } from '../shared/StackScreen';
import { DeleteEventButton } from './DeleteEventButton';
import { EditorFooter } from './EditorFooter';
import { EventFields } from './EventFields';
import { useEventForm } from './useEventForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useStoredEvent } from './useStoredEvent';

function formatSaveError(error: unknown, t: Translator): string {
  return error instanceof EventLimitError
    ? t('editor.eventLimit', { count: MAX_EVENT_COUNT })
    : 'This event could not be saved. Check that your phone has free space, then try again.';
}

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>) {
  const t = useTranslator();
  const { eventId, initialValues } = route.params ?? {};
  const { eventStore, reminders, services } = useRuntime();
  const showToast = useToast();
  const [writeError, setWriteError] = useState<string | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { storedEvent, isDeleted, writeEvent } = useStoredEvent(eventId);
  const form = useEventForm({ storedEvent, initialValues, onSubmit: saveEvent });
  const { leaveScreen, discardDialog } = useLeaveGuard(form.hasChanges);

  async function saveEvent(event: EventContent): Promise<void> {
    try {
      await writeEvent(event);
    } catch (error) {
      setWriteError(formatSaveError(error, t));
      return;
    }
    services.haptics.playSuccess();
    if (event.reminders.length > 0) {
      void reminders.requestPermission();
    }
    const buildAction = storedEvent ? StackActions.popTo : StackActions.replace;
    leaveScreen(buildAction('EventDetail', { eventId: event.id }));
  }

  async function deleteEvent({ id }: EventContent): Promise<void> {
    setIsDeleting(true);
    try {
      await eventStore.deleteEvent(id);
    } catch {
      setIsDeleting(false);
      setWriteError('This event could not be deleted. Please try again.');
      return;
    }
    showToast('Event deleted.');
    const { routes, index } = navigation.getState();
    leaveScreen(StackActions.pop(routes[index - 1]?.name === 'EventDetail' ? 2 : 1));
  }

  function submitForm(): void {
    Keyboard.dismiss();
    setWriteError(null);
    void form.submitForm();
  }

  if (eventId !== undefined && !storedEvent) {
    return <MissingEventScreen />;
  }
  return (
    <StackScreen
      title={storedEvent ? 'Edit event' : 'New event'}
      footer={
        <EditorFooter isSaving={form.isSubmitting} onSave={submitForm} onCancel={navigation.goBack}>
          {writeError !== null && <Notice isError message={writeError} />}
          {isDeleted && !isDeleting && (
            <Notice message="This event was deleted on another phone. Saving brings it back." />
          )}
        </EditorFooter>
      }
    >
      <EventFields form={form}>
        {storedEvent && !isDeleted && (
          <DeleteEventButton title={storedEvent.title} onConfirm={() => void deleteEvent(storedEvent)} />
        )}
      </EventFields>
      {discardDialog}
    </StackScreen>
  );
}
