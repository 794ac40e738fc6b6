import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { DeleteButton } from '../../components/organisms/DeleteButton';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import {
  findLivingNamesake,
  removeEntry,
  saveEntry,
  type DraftName,
} from '../../features/naamgrahan/naamgrahanEdits';
import { MAX_NAME_COUNT } from '../../features/naamgrahan/naamgrahanLimits';
import { formatRecitedName } from '../../features/naamgrahan/naamgrahanText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useEvents } from '../../hooks/useEvents';
import { useNaamgrahan } from '../../hooks/useNaamgrahan';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import type { NaamgrahanEntry } from '../../types/naamgrahan';
import { StackScreen } from '../shared/StackScreen';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { NameFields } from './NameFields';
import { useNameForm } from './useNameForm';
import { useUpdateNaamgrahan, type ListChange } from './useUpdateNaamgrahan';

export function NaamgrahanEditorScreen({ route }: ScreenProps<'NaamgrahanEditor'>) {
  const t = useTranslator();
  const showToast = useToast();
  const { entryId, eventId, group } = route.params;
  const entries = useNaamgrahan();
  const updateNaamgrahan = useUpdateNaamgrahan();
  const [storedEntry] = useState(entries.find(({ id }) => id === entryId));
  const event = useEvents().find(({ id }) => id === eventId);
  const [removesNamesake, setRemovesNamesake] = useState(false);
  const form = useNameForm({ storedEntry, event, isLiving: group === 'living', onSubmit: saveName });
  const { leaveScreen, discardDialog } = useLeaveGuard(form.hasChanges);
  // The person of a remembrance may still be among the living names.
  const findNamesake = (person: DraftName) => event && findLivingNamesake(entries, person);
  const namesake = findNamesake(form.values);

  async function updateAndLeave(applyChange: ListChange): Promise<void> {
    if (await updateNaamgrahan(applyChange)) {
      leaveScreen(StackActions.pop());
    }
  }

  async function saveName(entry: NaamgrahanEntry): Promise<void> {
    if (!storedEntry && entries.length >= MAX_NAME_COUNT) {
      return showToast('naamgrahan.limitReached', { count: MAX_NAME_COUNT });
    }
    // The person keeps the id of their living entry, so that an older backup does not add that entry again.
    const { id } = (removesNamesake && findNamesake(entry)) || entry;
    await updateAndLeave(items => saveEntry(items, { ...entry, id }));
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void form.submitForm();
  }

  return (
    <StackScreen
      title={t(storedEntry ? 'naamgrahan.editor.editTitle' : 'naamgrahan.editor.newTitle')}
      footer={<Button label={t('editor.save')} isBusy={form.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <NameFields form={form} />
        {namesake && (
          <SwitchRow
            title={t('naamgrahan.editor.removeNamesake', { name: formatRecitedName(namesake, t) })}
            subtitle={t('naamgrahan.editor.namesakeHint')}
            value={removesNamesake}
            onChange={setRemovesNamesake}
          />
        )}
        {storedEntry && (
          <DeleteButton
            label={t('naamgrahan.removal.open')}
            title={t('naamgrahan.removal.title')}
            message={formatRecitedName(storedEntry, t)}
            confirmLabel={t('naamgrahan.removal.confirm')}
            cancelLabel={t('editor.deletion.cancel')}
            onConfirm={() => void updateAndLeave(items => removeEntry(items, storedEntry.id))}
          />
        )}
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}
