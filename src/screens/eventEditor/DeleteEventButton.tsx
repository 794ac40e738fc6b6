import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';
import { useTranslator } from '../../i18n/useTranslator';

export function DeleteEventButton({ title, onConfirm }: { title: string; onConfirm(): void }) {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        label={t('editor.deletion.open')}
        icon={Trash}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={Trash}
          title={t('editor.deletion.title')}
          message={t('editor.deletion.message', { title })}
          onClose={closeDialog}
        >
          <Button
            label={t('editor.deletion.confirm')}
            variant="destructive"
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
          <Button label={t('editor.deletion.cancel')} variant="text" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
