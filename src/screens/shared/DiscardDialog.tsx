import PencilOff from 'lucide-react-native/icons/pencil-off';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';
import { useTranslator } from '../../i18n/useTranslator';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  const t = useTranslator();
  return (
    <Dialog
      icon={PencilOff}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      onClose={onClose}
    >
      <Button label={t('editor.discard.cancel')} onPress={onClose} />
      <Button label={t('editor.discard.confirm')} variant="destructive" onPress={onDiscard} />
    </Dialog>
  );
}
