import { useFormik } from 'formik';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ValidationError } from 'yup';
import {
  applyEdits,
  buildNewEvent,
  isSunriseAnswerMissing,
  type EventEdits,
} from '../../features/events/eventEdits';
import { eventContentSchema, parseEventContent } from '../../features/events/eventSchema';
import { hasSameContent } from '../../features/sync/eventContent';
import type { ValidationCode } from '../../features/validation/validationCodes';
import { formatValidationMessage } from '../../features/validation/validationText';
import { useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';

type FieldErrors = Partial<Record<keyof EventContent, string>>;

type Options = {
  storedEvent?: EventContent;
  initialValues?: Partial<EventContent>;
  onSubmit(event: EventContent): Promise<void>;
};

export type EventForm = ReturnType<typeof useEventForm>;

function collectSchemaErrors(event: EventContent): FieldErrors {
  try {
    eventContentSchema.validateSync(event, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // The error of an item, such as `reminders[0]`, is shown on its field.
    return Object.fromEntries(error.inner.map(({ path, message }) => [path?.split('[')[0], message]));
  }
}

/** The form's values are the user's edits; `event` is the result that the fields show and Save stores. */
export function useEventForm({ storedEvent, initialValues, onSubmit }: Options) {
  const t = useTranslator();
  // Both are fixed when the editor opens: a repeated Save replaces one event, and midnight moves no date.
  const [id] = useState(() => createUuid());
  const [today] = useState(useToday());
  const reckoning = useSetting('reckoning');
  const defaultReminderMinutes = useSetting('defaultReminderMinutes');

  const getBase = (edits: EventEdits) =>
    storedEvent ?? buildNewEvent({ id, today, reckoning, defaultReminderMinutes, initialValues }, edits);
  const buildResult = (edits: EventEdits) => applyEdits(getBase(edits), edits, today);

  const { values, errors, submitCount, isSubmitting, setValues, submitForm } = useFormik<EventEdits>({
    initialValues: {},
    validate(edits) {
      const event = buildResult(edits);
      const schemaErrors = collectSchemaErrors(event);
      return isSunriseAnswerMissing(event, edits, storedEvent)
        ? { ...schemaErrors, isBeforeSunrise: 'sunriseAnswerRequired' satisfies ValidationCode }
        : schemaErrors;
    },
    onSubmit: edits => onSubmit(parseEventContent(buildResult(edits))),
  });

  const event = buildResult(values);
  const visibleErrors: FieldErrors = Object.fromEntries(
    Object.entries(errors)
      .filter(([field]) => submitCount > 0 || field in values)
      .map(([field, message]) => [field, formatValidationMessage(message, t)]),
  );
  return {
    event,
    base: getBase(values),
    storedEvent,
    errors: visibleErrors,
    sunriseAnswer: isSunriseAnswerMissing(event, values, storedEvent) ? null : event.isBeforeSunrise,
    hasChanges: !hasSameContent(event, buildResult({})),
    isSubmitting,
    submitCount,
    editFields: (edits: EventEdits) => void setValues(previousEdits => ({ ...previousEdits, ...edits })),
    submitForm,
  };
}
