import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';
import { useTranslator } from '../../i18n/useTranslator';

export type MoveEventsQuestion = { email: string; eventCount: number; onAnswer(isAccepted: boolean): void };

/** Asks before the phone's own events join an existing account, which may be a relative's. */
export function MoveEventsDialog({ email, eventCount, onAnswer }: MoveEventsQuestion) {
  const t = useTranslator();
  return (
    <Dialog
      icon={CloudUpload}
      title={t('account.moveEvents.title', { count: eventCount })}
      message={t('account.moveEvents.message', { count: eventCount, email })}
      onClose={() => onAnswer(false)}
    >
      <Button label={t('account.moveEvents.confirm')} onPress={() => onAnswer(true)} />
      <Button label={t('common.cancel')} variant="text" onPress={() => onAnswer(false)} />
    </Dialog>
  );
}
