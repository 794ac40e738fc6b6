import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ImportResult } from '../../tasks/importFiles';
import { PromptStep } from './PromptStep';
import type { StepCallbacks } from './useTransferFlow';

export function ImportedStep({ result, onSaved, onClose }: StepCallbacks & { result: ImportResult }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { eventStore } = useRuntime();
  const [undoStatus, setUndoStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const { addedEvents, replacedVersions } = result;
  const outcome = replacedVersions.length > 0 ? 'save' : 'add';

  function undoImport(): void {
    setUndoStatus('busy');
    eventStore
      .undoImport(
        addedEvents.map(({ id }) => id),
        replacedVersions,
      )
      .then(
        () => onSaved({ key: 'transfer.import.undone' }, { key: 'transfer.import.undoneMessage' }),
        () => setUndoStatus('failed'),
      );
  }

  return (
    <PromptStep
      icon={CircleCheck}
      screenTitleKey="transfer.import.title"
      title={t(`transfer.import.${outcome}.completed`, {
        count: addedEvents.length + replacedVersions.length,
      })}
      message={t('transfer.import.nextStep')}
    >
      {undoStatus === 'failed' && <Notice isError message={t('transfer.failure.save')} />}
      <Button
        label={t('transfer.import.openAgenda')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true })}
      />
      <Button
        variant="secondary"
        label={t('transfer.import.undo')}
        isBusy={undoStatus === 'busy'}
        onPress={undoImport}
      />
      <Button variant="text" label={t('common.done')} onPress={onClose} />
    </PromptStep>
  );
}
