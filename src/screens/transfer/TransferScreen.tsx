import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '../../components/atoms/Button';
import { useTranslator } from '../../i18n/useTranslator';
import { DiscardDialog } from '../shared/DiscardDialog';
import { FileReadyStep } from './FileReadyStep';
import { ImportedStep } from './ImportedStep';
import { ImportStep } from './ImportStep';
import { PasteStep } from './PasteStep';
import { ProgressBar } from './ProgressBar';
import { PromptStep } from './PromptStep';
import { RestorePreview } from './RestorePreview';
import { TransferMenu } from './TransferMenu';
import { useTransferFlow } from './useTransferFlow';

function TransferStep({ flow }: { flow: ReturnType<typeof useTransferFlow> }) {
  const t = useTranslator();
  const { step, percentStore, showResult, returnToMenu } = flow;
  switch (step.name) {
    case 'menu':
      return (
        <TransferMenu
          onExport={flow.startExport}
          onImport={flow.startImport}
          onPaste={() => flow.startPaste('')}
          onRestore={flow.startRestore}
        />
      );
    case 'paste':
      return <PasteStep initialText={step.text} onEdit={flow.markEdited} onConfirm={flow.importPastedText} />;
    case 'working':
      return (
        <PromptStep icon={Hourglass} title={t(step.titleKey)} message={t('transfer.progress.message')}>
          <ProgressBar percentStore={percentStore} />
          <Button variant="text" label={t('common.cancel')} onPress={returnToMenu} />
        </PromptStep>
      );
    case 'failed':
      return (
        <PromptStep
          icon={FileX}
          title={t('transfer.failure.title')}
          message={t(step.message.key, step.message.values)}
        >
          {step.message.key === 'transfer.refusals.exportTooLarge' ? (
            <Button label={t('transfer.menu.makeBackup')} onPress={() => void flow.startExport('backup')} />
          ) : (
            <Button label={t(step.retryLabelKey)} onPress={step.onRetry} />
          )}
          <Button variant="text" label={t('common.cancel')} onPress={returnToMenu} />
        </PromptStep>
      );
    case 'fileReady':
      return <FileReadyStep kind={step.kind} file={step.file} onSaved={showResult} onClose={returnToMenu} />;
    case 'importPreview':
      return (
        <ImportStep
          plan={step.plan}
          onAnswer={step.onAnswer}
          onEdit={flow.markEdited}
          onSaved={flow.showImportResult}
          onClose={returnToMenu}
        />
      );
    case 'imported':
      return <ImportedStep result={step.result} onSaved={showResult} onClose={returnToMenu} />;
    case 'restorePreview':
      return <RestorePreview backup={step.backup} onSaved={showResult} onClose={returnToMenu} />;
    case 'finished':
      return (
        <PromptStep
          icon={CircleCheck}
          title={t(step.title.key, step.title.values)}
          message={t(step.message.key, step.message.values)}
        >
          <Button label={t('common.done')} onPress={returnToMenu} />
        </PromptStep>
      );
  }
}

export function TransferScreen() {
  const flow = useTransferFlow();
  return (
    <>
      <TransferStep flow={flow} />
      {flow.isAskingToDiscard && <DiscardDialog onDiscard={flow.returnToMenu} onClose={flow.keepEditing} />}
    </>
  );
}
