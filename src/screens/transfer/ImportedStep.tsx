import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ImportResult } from '../../tasks/importFiles';
import { PromptStep } from './PromptStep';
import type { StepCallbacks } from './useTransferFlow';

export function ImportedStep({ result, onSaved, onClose }: StepCallbacks & { result: ImportResult }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { eventStore } = useRuntime();
  const { isBusy, hasFailed, trackOperation } = useOperationStatus();
  const { addedEvents, replacedVersions } = result;
  const outcome = replacedVersions.length > 0 ? 'save' : 'add';

  async function undoImport(): Promise<void> {
    const addedIds = addedEvents.map(({ id }) => id);
    await eventStore.undoImport(addedIds, replacedVersions);
    onSaved({ key: 'transfer.import.undone' }, { key: 'transfer.import.undoneMessage' });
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
      {hasFailed && <Notice isError message={t('transfer.failure.save')} />}
      <Button
        label={t('transfer.import.openAgenda')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true })}
      />
      <Button
        variant="secondary"
        label={t('transfer.import.undo')}
        isBusy={isBusy}
        onPress={() => trackOperation(undoImport())}
      />
      <Button variant="text" label={t('common.done')} onPress={onClose} />
    </PromptStep>
  );
}
