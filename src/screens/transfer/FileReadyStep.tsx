import Download from 'lucide-react-native/icons/download';
import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { TextFile } from '../../services/fileExchange';
import type { ExportKind } from '../../tasks/exportFiles';
import { PromptStep } from './PromptStep';
import type { StepCallbacks } from './useTransferFlow';

type Props = StepCallbacks & { kind: ExportKind; file: TextFile };

const BACKUP_TEXT = {
  title: 'Now save your backup',
  message: 'Keep a copy away from this phone. Anyone who has it can read your events.',
  nextStep: 'On another phone, choose “Restore a backup” and pick this file.',
};
const CALENDAR_TEXT = {
  title: 'Your file is ready',
  message: 'Share it with your calendar app, or save it to import later.',
  nextStep: 'Open it with your calendar app, or import it on the calendar’s website.',
};

export function FileReadyStep({ kind, file, onSaved, onClose }: Props) {
  const { fileExchange } = useRuntime().services;
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  const { title, message, nextStep } = kind === 'backup' ? BACKUP_TEXT : CALENDAR_TEXT;

  async function saveFile(): Promise<void> {
    if (await fileExchange.saveFile(file)) {
      onSaved('File saved', nextStep);
    }
  }

  function trackStatus(operation: Promise<void>): void {
    setStatus('busy');
    operation.then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <PromptStep icon={FileCheck} title={title} message={message}>
      {status === 'failed' && (
        <Notice
          isError
          message="The file could not be written. Check that your phone has free space, then try again."
        />
      )}
      <Button
        icon={Download}
        label="Save to files"
        isDisabled={status === 'busy'}
        onPress={() => trackStatus(saveFile())}
      />
      <Button
        variant="secondary"
        icon={Share}
        label="Share"
        isDisabled={status === 'busy'}
        onPress={() => trackStatus(fileExchange.shareFile(file))}
      />
      <Button variant="text" label="Close" onPress={onClose} />
    </PromptStep>
  );
}
