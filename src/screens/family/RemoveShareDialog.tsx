import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import type { ShareIds } from '../../features/family/familyProtocol';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getFailureCode, type FailureCode } from '../../services/account';

type Props = {
  /** Whether the user removes a follower or leaves a list. */
  kind: 'follower' | 'list';
  name: string;
  shareIds: ShareIds;
  onRemoved?(): void;
  onClose(): void;
};

/** Render it only while the share exists, so that a removal closes it. */
export function RemoveShareDialog({ kind, name, shareIds, onRemoved, onClose }: Props) {
  const t = useTranslator();
  const { family } = useRuntime().account;
  const [status, setStatus] = useState<{ isBusy?: boolean; failureCode?: FailureCode }>({});

  function removeShare(): void {
    setStatus({ isBusy: true });
    family.removeShare(shareIds).then(onRemoved, error => setStatus({ failureCode: getFailureCode(error) }));
  }

  return (
    <Dialog
      icon={UserMinus}
      title={t(`family.removal.${kind}.title`, { name })}
      message={t(`family.removal.${kind}.message`)}
      onClose={onClose}
    >
      {status.failureCode && <Notice isError message={t(`account.failures.${status.failureCode}`)} />}
      <Button
        label={t(`family.removal.${kind}.confirm`)}
        variant="destructive"
        isBusy={status.isBusy}
        onPress={removeShare}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
