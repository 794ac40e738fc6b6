import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { Backup } from '../../features/transfer/backup/backupFile';
import type { ImportPlan } from '../../features/transfer/import/importTypes';
import type { SpreadsheetAnswers } from '../../features/transfer/spreadsheet/spreadsheetTypes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToast } from '../../hooks/useToast';
import type { MessageKey } from '../../i18n/messageKey';
import type { Message } from '../../i18n/translator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PickedFile } from '../../services/fileExchange';
import { buildExportFile, type ExportFile, type ExportKind } from '../../tasks/exportFiles';
import { previewImport, previewRestore, type ImportResult } from '../../tasks/importFiles';
import type { JobControl } from '../../tasks/runJob';
import { describeTransferError } from './transferText';
import { useJobControl } from './useJobControl';

export type StepCallbacks = { onSaved(title: Message, message: Message): void; onClose(): void };

type Retry = { retryLabelKey: MessageKey; onRetry(): void };

type Step =
  | { name: 'menu' }
  | { name: 'working'; titleKey: MessageKey }
  | ({ name: 'failed'; message: Message } & Retry)
  | { name: 'fileReady'; kind: ExportKind; file: ExportFile }
  | { name: 'paste'; text: string }
  | { name: 'importPreview'; plan: ImportPlan; onAnswer(answers: SpreadsheetAnswers): void }
  | { name: 'imported'; result: ImportResult }
  | { name: 'restorePreview'; backup: Backup }
  | { name: 'finished'; title: Message; message: Message };

type Operation = Retry & {
  titleKey: MessageKey;
  computeNextStep(control: JobControl): Promise<Step>;
};

/** The steps are views of one screen and not modals, so that iOS is always free to present its own dialogs. */
export function useTransferFlow() {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { percentStore, startJob, abortJob } = useJobControl();
  const [step, setStep] = useState<Step>({ name: 'menu' });
  const [editStatus, setEditStatus] = useState<'none' | 'edited' | 'askingToDiscard'>('none');
  const isPickerOpenRef = useRef(false);

  function returnToMenu(): void {
    abortJob();
    setEditStatus('none');
    setStep({ name: 'menu' });
  }

  function finishFlow(lastStep: Step): void {
    runtime.services.haptics.playSuccess();
    setEditStatus('none');
    setStep(lastStep);
  }

  // Without edits, Back leaves the step, and a widget link or a notification tap leaves the screen.
  usePreventRemove(step.name !== 'menu', ({ data: { action } }) => {
    if (editStatus !== 'none') {
      setEditStatus('askingToDiscard');
    } else if (action.type === 'NAVIGATE') {
      navigation.dispatch(action);
    } else {
      returnToMenu();
    }
  });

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

  const readImport = (file: PickedFile, retry: Retry, answers: SpreadsheetAnswers): Promise<void> =>
    runOperation({
      ...retry,
      titleKey: 'transfer.progress.importing',
      computeNextStep: async control => ({
        name: 'importPreview',
        plan: await previewImport(runtime, file, control, answers),
        onAnswer: newAnswers => void readImport(file, retry, { ...answers, ...newAnswers }),
      }),
    });

  const startImport = async (): Promise<void> => {
    const file = await pickFile();
    if (file) {
      await readImport(
        file,
        { retryLabelKey: 'transfer.failure.chooseAnother', onRetry: () => void startImport() },
        {},
      );
    }
  };

  function startPaste(text: string): void {
    setStep({ name: 'paste', text });
  }

  function importPastedText(text: string): Promise<void> {
    const file = { name: '', byteCount: null, readText: async () => text };
    return readImport(file, { retryLabelKey: 'transfer.paste.edit', onRetry: () => startPaste(text) }, {});
  }

  const startRestore = async (): Promise<void> => {
    const file = await pickFile();
    if (file) {
      await runOperation({
        titleKey: 'transfer.progress.importing',
        retryLabelKey: 'transfer.failure.chooseAnother',
        onRetry: () => void startRestore(),
        computeNextStep: async control => ({
          name: 'restorePreview',
          backup: await previewRestore(runtime, file, control),
        }),
      });
    }
  };

  return {
    step,
    percentStore,
    isAskingToDiscard: editStatus === 'askingToDiscard',
    markEdited: () => setEditStatus('edited'),
    keepEditing: () => setEditStatus('edited'),
    startExport,
    startImport,
    startPaste,
    importPastedText,
    startRestore,
    showResult: (title: Message, message: Message) => finishFlow({ name: 'finished', title, message }),
    showImportResult: (result: ImportResult) => finishFlow({ name: 'imported', result }),
    returnToMenu,
  };
}
