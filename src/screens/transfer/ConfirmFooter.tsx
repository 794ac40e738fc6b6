import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import type { Message } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { describeTransferError } from './transferText';

type Props = { label: string; onConfirm(): Promise<void> };

/** Applies a preview. After a failure, the preview and its choices stay in place for another try. */
export function ConfirmFooter({ label, onConfirm }: Props) {
  const t = useTranslator();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<Message | null>(null);

  function handlePress(): void {
    setIsSaving(true);
    setErrorMessage(null);
    onConfirm().catch(error => {
      setIsSaving(false);
      setErrorMessage(describeTransferError(error, 'transfer.failure.save'));
    });
  }

  return (
    <>
      {errorMessage !== null && <Notice isError message={t(errorMessage.key, errorMessage.values)} />}
      <Button label={label} isBusy={isSaving} onPress={handlePress} />
    </>
  );
}
