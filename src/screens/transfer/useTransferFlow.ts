import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Backup } from '../../features/transfer/backup/backupFile';
import type { ImportPlan } from '../../features/transfer/icsImport/importTypes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import type { MessageKey } from '../../i18n/messageKey';
import type { Message } from '../../i18n/translator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PickedFile, TextFile } from '../../services/fileExchange';
import { buildExportFile, type ExportKind } from '../../tasks/exportFiles';
import { previewImport, previewRestore } from '../../tasks/importFiles';
import type { JobControl } from '../../tasks/runJob';
import { describeTransferError } from './transferText';
import { useJobControl } from './useJobControl';

export type ImportKind = 'calendar' | 'backup';

export type StepCallbacks = { onSaved(title: Message, message: Message): void; onClose(): void };

type Step =
  | { name: 'menu' }
  | { name: 'working'; titleKey: MessageKey }
  | { name: 'failed'; message: Message; retryLabelKey: MessageKey; onRetry(): void }
  | { name: 'fileReady'; kind: ExportKind; file: TextFile }
  | { name: 'importPreview'; plan: ImportPlan }
  | { name: 'restorePreview'; backup: Backup }
  | { name: 'finished'; title: Message; message: Message };

type Operation = {
  titleKey: MessageKey;
  retryLabelKey: MessageKey;
  onRetry(): void;
  computeNextStep(control: JobControl): Promise<Step>;
};

/** The steps are views of one screen and not modals, so that iOS is always free to present its own dialogs. */
export function useTransferFlow() {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { percentStore, startJob, abortJob } = useJobControl();
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const isPickerOpenRef = useRef(false);

  function returnToMenu(): void {
    abortJob();
    setStep({ name: 'menu' });
  }

  function showResult(title: Message, message: Message): void {
    runtime.services.haptics.playSuccess();
    setStep({ name: 'finished', title, message });
  }

  // Back leaves the step. A widget link or a notification tap still leaves the screen.
  usePreventRemove(step.name !== 'menu', ({ data: { action } }) =>
    action.type === 'NAVIGATE' ? navigation.dispatch(action) : returnToMenu(),
  );

  async function runOperation({ titleKey, computeNextStep, ...retry }: Operation): Promise<void> {
    const control = startJob();
    setStep({ name: 'working', titleKey });
    const nextStep = await computeNextStep(control).catch((error): Step => ({
      name: 'failed',
      message: describeTransferError(error, 'transfer.failure.unknown'),
      ...retry,
    }));
    if (!control.signal.aborted) {
      setStep(nextStep);
    }
  }

  const startExport = (kind: ExportKind): Promise<void> =>
    runOperation({
      titleKey: 'transfer.progress.exporting',
      retryLabelKey: 'common.tryAgain',
      onRetry: () => void startExport(kind),
      computeNextStep: async control => ({
        name: 'fileReady',
        kind,
        file: await buildExportFile(runtime, kind, control),
      }),
    });

  /** Ignores a second tap, which the system picker would reject as an error. */
  async function pickFile(): Promise<PickedFile | null> {
    if (isPickerOpenRef.current) {
      return null;
    }
    isPickerOpenRef.current = true;
    const file = await runtime.services.fileExchange.pickFile().catch(() => {
      showToast('transfer.failure.picker');
      return null;
    });
    isPickerOpenRef.current = false;
    return file;
  }

  const startImport = async (kind: ImportKind): Promise<void> => {
    const file = await pickFile();
    if (file === null) {
      return;
    }
    await runOperation({
      titleKey: 'transfer.progress.importing',
      retryLabelKey: 'transfer.failure.chooseAnother',
      onRetry: () => void startImport(kind),
      computeNextStep: async control =>
        kind === 'calendar'
          ? { name: 'importPreview', plan: await previewImport(runtime, file, control) }
          : { name: 'restorePreview', backup: await previewRestore(runtime, file, control) },
    });
  };

  return { step, percentStore, startExport, startImport, showResult, returnToMenu };
}
