import { StackActions } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useState } from 'react';
import { canStoreOwnPrayers } from '../../features/prayers/ownPrayerLimits';
import { ownPrayerSchema } from '../../features/prayers/prayerSchemas';
import type { MessageKey } from '../../i18n/messageKey';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { OwnPrayer } from '../../types/prayer';
import { useLeaveGuard } from '../shared/useLeaveGuard';

function replaceOrAppend(items: OwnPrayer[], prayer: OwnPrayer): OwnPrayer[] {
  return items.some(({ id }) => id === prayer.id)
    ? items.map(item => (item.id === prayer.id ? prayer : item))
    : [...items, prayer];
}

/** Edits `initialValues`, and leaves the screen after a save or a deletion. A failure keeps the form as it is. */
export function useOwnPrayerForm(initialValues: OwnPrayer) {
  const store = useRuntime().listStores.ownPrayers;
  const [failureKey, setFailureKey] = useState<MessageKey | null>(null);

  /** Resolves to whether `items` were stored. */
  async function storeItems(items: OwnPrayer[]): Promise<boolean> {
    if (!canStoreOwnPrayers(items)) {
      setFailureKey('prayers.editor.listFull');
      return false;
    }
    try {
      await store.updateState({ items });
    } catch {
      setFailureKey('prayers.saveFailed');
      return false;
    }
    return true;
  }

  const formik = useFormik({
    initialValues,
    validationSchema: ownPrayerSchema,
    onSubmit: values => storeItems(replaceOrAppend(store.getState().items, ownPrayerSchema.cast(values))),
  });
  const { leaveScreen, discardDialog } = useLeaveGuard(formik.dirty);

  async function savePrayer(): Promise<void> {
    setFailureKey(null);
    if (await formik.submitForm()) {
      leaveScreen(StackActions.pop());
    }
  }

  async function deletePrayer(): Promise<void> {
    if (await storeItems(store.getState().items.filter(({ id }) => id !== initialValues.id))) {
      // The screen under the editor is the reader of the deleted prayer.
      leaveScreen(StackActions.pop(2));
    }
  }

  return { formik, failureKey, discardDialog, savePrayer, deletePrayer };
}
