import { useFormik } from 'formik';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useShallow } from 'zustand/react/shallow';
import { getLatestLocalDate } from '../../features/calendar/timeZone';
import {
  buildStoredBase,
  changeEventType,
  isDateMissing,
  isDeathInFuture,
  isSunriseAnswerMissing,
  type EditorSource,
} from '../../features/events/dayEntry';
import { applyEdits, buildNewEvent, type EventEdits } from '../../features/events/eventEdits';
import { eventContentSchema, parseEventContent } from '../../features/events/eventSchema';
import { hasSameContentAndSharing } from '../../features/sync/eventContent';
import { collectSchemaErrors } from '../../features/validation/schemaErrors';
import type { ValidationCode } from '../../features/validation/validationCodes';
import { formatValidationMessage } from '../../features/validation/validationText';
import { useClockValue, useDeviceTimeZone, useDeviceToday } from '../../hooks/useClock';
import { useSharesNewEvents } from '../../hooks/useFamily';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import type { EventContent, EventType } from '../../types/event';

type FieldErrors = Partial<Record<keyof EventContent, string>>;

type Options = EditorSource & { onSubmit(event: EventContent): Promise<void> };

export type SubmittableEventForm = ReturnType<typeof useEventForm>;

/** What a field reads and calls. */
export type EventForm = SubmittableEventForm['formWithoutText'];

/** Returns the previous `value` while it is shallowly equal to the new one. */
function useStableValue<Value>(value: Value): Value {
  const selectStableValue = useShallow((nextValue: Value) => nextValue);
  return selectStableValue(value);
}

/** A date of passing is that of the place of death. That is often India, where it can already be tomorrow. */
function useLatestDateOfDeath(): IsoDate {
  const timeZones = [useDeviceTimeZone(), useSetting('city').timeZone, 'Asia/Kolkata'];
  return useClockValue(nowMs => getLatestLocalDate(nowMs, timeZones));
}

/** The form's values are the user's edits; `event` is the result that the fields show and Save stores. */
export function useEventForm({ storedEvent, initialValues, onSubmit }: Options) {
  const t = useTranslator();
  // Both are fixed when the editor opens: a repeated Save replaces one event, and midnight moves no date.
  const [id] = useState(() => createUuid());
  const [today] = useState(useDeviceToday());
  const latestDate = useLatestDateOfDeath();
  const reckoning = useSetting('reckoning');
  const defaultReminderMinutes = useSetting('defaultReminderMinutes');
  const sharesNewEvents = useSharesNewEvents();

  const getBase = (edits: EventEdits) =>
    storedEvent
      ? buildStoredBase(storedEvent, edits, today)
      : buildNewEvent(
          { id, today, reckoning, defaultReminderMinutes, initialValues, sharesNewEvents },
          edits,
        );
  const buildResult = (edits: EventEdits) => applyEdits(getBase(edits), edits, today);

  function collectDayErrors(event: EventContent, edits: EventEdits): FieldErrors {
    const dayErrors: Partial<Record<keyof EventContent, ValidationCode>> = {};
    if (isDateMissing(event, edits, { storedEvent, initialValues })) {
      dayErrors.date = 'dateRequired';
    } else if (isDeathInFuture(event, latestDate, storedEvent)) {
      dayErrors.date = 'deathInFuture';
    }
    if (isSunriseAnswerMissing(event, edits, storedEvent)) {
      dayErrors.isBeforeSunrise = 'sunriseAnswerRequired';
    }
    return dayErrors;
  }

  const formik = useFormik<EventEdits>({
    initialValues: {},
    validate(edits) {
      const event = buildResult(edits);
      return { ...collectSchemaErrors(eventContentSchema, event), ...collectDayErrors(event, edits) };
    },
    onSubmit: edits => onSubmit(parseEventContent(buildResult(edits))),
  });

  const { values, errors, submitCount, isSubmitting, setValues, setFieldError, submitForm } = formik;
  const { title, notes, ...otherEdits } = values;
  const editsWithoutText = useStableValue(otherEdits);
  const visibleErrors = useStableValue<FieldErrors>(
    Object.fromEntries(
      Object.entries(errors)
        .filter(([field]) => submitCount > 0 || field in values)
        .map(([field, message]) => [field, formatValidationMessage(message, t)]),
    ),
  );
  const hasChanges = !hasSameContentAndSharing(buildResult(values), buildResult({}));

  const editFields = (edits: EventEdits) => void setValues(previousEdits => ({ ...previousEdits, ...edits }));

  /** Validates only `field`, because no rule of another field depends on it. */
  function editText(field: 'title' | 'notes', text: string): void {
    const edits = { [field]: text };
    void setValues(previousEdits => ({ ...previousEdits, ...edits }), false);
    setFieldError(field, collectSchemaErrors(eventContentSchema.pick([field]), edits)[field]);
  }

  function buildForm(edits: EventEdits) {
    const event = buildResult(edits);
    return {
      event,
      base: getBase(edits),
      storedEvent,
      errors: visibleErrors,
      enteredDate: isDateMissing(event, edits, { storedEvent, initialValues }) ? null : event.date,
      sunriseAnswer: isSunriseAnswerMissing(event, edits, storedEvent) ? null : event.isBeforeSunrise,
      hasChanges,
      editFields,
      editText,
      changeType: (type: EventType) =>
        void setValues(previousEdits => changeEventType(previousEdits, event.type, type)),
    };
  }

  return {
    formWithText: buildForm(values),
    /** For the fields that show neither the title nor the notes, so that a keystroke does not render them. */
    formWithoutText: buildForm(editsWithoutText),
    isSubmitting,
    submitCount,
    submitForm,
  };
}
