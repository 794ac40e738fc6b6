import { ReminderListField } from '../shared/ReminderListField';
import type { EventForm } from './useEventForm';

export function RemindersField({ form }: { form: EventForm }) {
  const { event, storedEvent, enteredDate, hasChanges, errors, editFields } = form;
  return (
    <ReminderListField
      event={event}
      hasDate={enteredDate !== null}
      isUnsaved={!storedEvent || hasChanges}
      error={errors.reminders}
      onChange={reminders => editFields({ reminders })}
    />
  );
}
