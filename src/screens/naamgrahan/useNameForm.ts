import { useFormik } from 'formik';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { suggestName, type DraftName } from '../../features/naamgrahan/naamgrahanEdits';
import { naamgrahanEntrySchema } from '../../features/naamgrahan/naamgrahanSchema';
import { collectSchemaErrors } from '../../features/validation/schemaErrors';
import { formatValidationMessage } from '../../features/validation/validationText';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import type { NaamgrahanEntry } from '../../types/naamgrahan';

type Draft = Omit<NaamgrahanEntry, 'title' | 'relative'> & DraftName & { relative: DraftName };

type Options = {
  storedEntry?: NaamgrahanEntry;
  /** The remembrance whose person is being added. */
  event?: EventContent;
  isLiving: boolean;
  onSubmit(entry: NaamgrahanEntry): Promise<void>;
};

export type NameForm = ReturnType<typeof useNameForm>;

const EMPTY_NAME: DraftName = { title: null, name: '' };

function buildInitialDraft({ storedEntry, event, isLiving }: Options): Draft {
  if (storedEntry) {
    return { ...storedEntry, relative: storedEntry.relative ?? EMPTY_NAME };
  }
  const name = event ? suggestName(event.title) : EMPTY_NAME;
  return { ...name, id: createUuid(), isLiving, relative: EMPTY_NAME, eventId: event?.id ?? null };
}

/** A relative with no name is not known. The fields of a living person's relative are hidden, so they never fail. */
function normalizeDraft({ relative, ...draft }: Draft) {
  const relativeName = relative.name.trim();
  const hasRelative = !draft.isLiving && relativeName !== '';
  return {
    ...draft,
    name: draft.name.trim(),
    relative: hasRelative ? { ...relative, name: relativeName } : null,
  };
}

export function useNameForm(options: Options) {
  const t = useTranslator();
  const [initialValues] = useState(() => buildInitialDraft(options));
  const collectErrors = (draft: Draft) => collectSchemaErrors(naamgrahanEntrySchema, normalizeDraft(draft));
  const { values, dirty, submitCount, isSubmitting, setValues, submitForm } = useFormik<Draft>({
    initialValues,
    validate: collectErrors,
    validateOnChange: false,
    onSubmit: draft => options.onSubmit(naamgrahanEntrySchema.validateSync(normalizeDraft(draft))),
  });
  const errorEntries = submitCount > 0 ? Object.entries(collectErrors(values)) : [];
  return {
    values,
    /** By path, such as `relative.title`. */
    errors: Object.fromEntries(
      errorEntries.map(([path, message]) => [path, formatValidationMessage(message, t)]),
    ),
    hasChanges: dirty,
    isSubmitting,
    editFields: (change: Partial<Draft>) => void setValues(draft => ({ ...draft, ...change })),
    submitForm,
  };
}
