import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { formatTransferError } from './transferText';

type Props = { label: string; onConfirm(): Promise<void> };

const SAVE_FAILURE_MESSAGE = 'Saving did not finish. Check that your phone has free space, then try again.';

/** Applies a preview. After a failure, the preview and its choices stay in place for another try. */
export function ConfirmFooter({ label, onConfirm }: Props) {
  const t = useTranslator();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handlePress(): void {
    setIsSaving(true);
    setErrorMessage(null);
    onConfirm().catch(error => {
      setIsSaving(false);
      setErrorMessage(formatTransferError(error, SAVE_FAILURE_MESSAGE, t));
    });
  }

  return (
    <View style={styles.footer}>
      {errorMessage !== null && <Notice isError message={errorMessage} />}
      <Button label={label} isBusy={isSaving} onPress={handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.xs } });
