import { useState } from 'react';
import {
  buildDefaultChoices,
  type Correction,
  type ImportChoices,
} from '../../features/transfer/import/importChoices';
import type { ImportPlan } from '../../features/transfer/import/importTypes';

/** Holds the choices of a preview, and calls `onEdit` for each change. */
export function useImportChoices(plan: ImportPlan, onEdit: () => void) {
  const [editedChoices, setEditedChoices] = useState<ImportChoices>();
  const choices = editedChoices ?? buildDefaultChoices(plan);

  function updateChoices(fields: Partial<ImportChoices>): void {
    setEditedChoices({ ...choices, ...fields });
    onEdit();
  }

  /** Replaces the selection among `ids` with `selectedIds`. */
  function selectAmong(ids: string[], selectedIds: string[]): void {
    const nextIds = new Set(choices.selectedIds);
    ids.forEach(id => nextIds.delete(id));
    selectedIds.forEach(id => nextIds.add(id));
    updateChoices({ selectedIds: nextIds });
  }

  function correctEvent(eventId: string, correction: Correction): void {
    updateChoices({ correctionsById: new Map(choices.correctionsById).set(eventId, correction) });
  }

  return { choices, isEdited: editedChoices !== undefined, updateChoices, selectAmong, correctEvent };
}
