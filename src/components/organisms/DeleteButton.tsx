import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../atoms/Button';
import { Dialog } from './Dialog';

type Props = {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
};

/** A button that asks for confirmation in a dialog with `title` and `message`. */
export function DeleteButton({ label, title, message, confirmLabel, cancelLabel, onConfirm }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button label={label} icon={Trash} variant="destructive" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog icon={Trash} title={title} message={message} onClose={closeDialog}>
          <Button
            label={confirmLabel}
            variant="destructive"
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
          <Button label={cancelLabel} variant="text" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
