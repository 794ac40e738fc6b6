import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '../../components/atoms/Button';
import { useTranslator } from '../../i18n/useTranslator';
import { FileReadyStep } from './FileReadyStep';
import { ImportPreview } from './ImportPreview';
import { ProgressBar } from './ProgressBar';
import { PromptStep } from './PromptStep';
import { RestorePreview } from './RestorePreview';
import { TransferMenu } from './TransferMenu';
import { useTransferFlow } from './useTransferFlow';

export function TransferScreen() {
  const t = useTranslator();
  const { step, percentStore, startExport, startImport, showResult, returnToMenu } = useTransferFlow();
  switch (step.name) {
    case 'menu':
      return <TransferMenu onExport={startExport} onImport={startImport} />;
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
          <Button label={t(step.retryLabelKey)} onPress={step.onRetry} />
          <Button variant="text" label={t('common.cancel')} onPress={returnToMenu} />
        </PromptStep>
      );
    case 'fileReady':
      return <FileReadyStep kind={step.kind} file={step.file} onSaved={showResult} onClose={returnToMenu} />;
    case 'importPreview':
      return <ImportPreview plan={step.plan} onSaved={showResult} onClose={returnToMenu} />;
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
