import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';

export function DeleteEventButton({ title, onConfirm }: { title: string; onConfirm(): void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button label="Delete event" icon={Trash} variant="destructive" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          icon={Trash}
          title="Delete this event?"
          message={`“${title}” will be removed with all its dates and reminders. This cannot be undone.`}
          onClose={closeDialog}
        >
          <Button
            label="Delete"
            variant="destructive"
            onPress={() => {
              closeDialog();
              onConfirm();
            }}
          />
          <Button label="Keep it" variant="text" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
