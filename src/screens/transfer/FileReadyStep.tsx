import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share-2';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { useOperationStatus } from '../../hooks/useOperationStatus';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ExportFile, ExportKind } from '../../tasks/exportFiles';
import { PromptStep } from './PromptStep';
import type { StepCallbacks } from './useTransferFlow';

type Props = StepCallbacks & { kind: ExportKind; file: ExportFile };

export function FileReadyStep({ kind, file, onSaved, onClose }: Props) {
  const t = useTranslator();
  const { fileExchange } = useRuntime().services;
  const { isBusy, hasFailed, trackOperation } = useOperationStatus();
  const fileType = kind === 'backup' || kind === 'spreadsheet' ? kind : 'calendar';

  async function saveFile(): Promise<void> {
    if (await fileExchange.saveFile(file)) {
      onSaved({ key: 'transfer.fileReady.saved' }, { key: `transfer.fileReady.${fileType}.nextStep` });
    }
  }

  return (
    <PromptStep
      icon={FileCheck}
      title={t(`transfer.fileReady.${fileType}.title`)}
      message={t(`transfer.fileReady.${fileType}.message`)}
    >
      {file.omitsPastCeremonies && <Notice message={t('transfer.fileReady.pastCeremoniesOmitted')} />}
      {hasFailed && <Notice isError message={t('transfer.failure.write')} />}
      <Button
        icon={Download}
        label={t('transfer.fileReady.save')}
        isDisabled={isBusy}
        onPress={() => trackOperation(saveFile())}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('transfer.fileReady.share')}
        isDisabled={isBusy}
        onPress={() => trackOperation(fileExchange.shareFile(file))}
      />
      <Button variant="text" label={t('common.close')} onPress={onClose} />
    </PromptStep>
  );
}
