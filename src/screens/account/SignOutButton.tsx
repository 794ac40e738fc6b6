import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import type { PendingEditPolicy } from '../../features/sync/sessionChanges';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getFailureCode, type FailureCode } from '../../services/account';

function formatSignOutMessage(pendingCount: number, isRevoked: boolean, t: Translator): string {
  const eventsText = isRevoked ? t('account.signOut.revokedMessage') : t('account.signOut.message');
  if (pendingCount === 0) {
    return eventsText;
  }
  return `${t('account.signOut.pendingChanges', { count: pendingCount })} ${eventsText}`;
}

function SignOutDialog({ isSyncing, onClose }: { isSyncing: boolean; onClose(): void }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const pendingCount = useEventState(state => state.pendingRecords.length);
  const isRevoked = useSyncStatus().failureCode === 'unauthenticated';
  const [runningPolicy, setRunningPolicy] = useState<PendingEditPolicy | null>(null);
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);

  async function signOut(policy: PendingEditPolicy): Promise<void> {
    setRunningPolicy(policy);
    try {
      await account.signOut(policy);
    } catch (error) {
      setFailureCode(getFailureCode(error));
      setRunningPolicy(null);
    }
  }

  const message = isSyncing ? t('account.signOut.syncing') : formatSignOutMessage(pendingCount, isRevoked, t);
  return (
    <Dialog icon={LogOut} title={t('account.signOut.title')} message={message} onClose={onClose}>
      {failureCode !== null && <Notice isError message={t(`account.failures.${failureCode}`)} />}
      <Button
        label={t('account.signOut.confirm')}
        isBusy={isSyncing || runningPolicy === 'hold'}
        onPress={() => signOut('hold')}
      />
      {/* A deleted account never signs in again, so its held edits could not be erased later. */}
      {!isSyncing && isRevoked && pendingCount > 0 && (
        <Button
          label={t('account.signOut.erase')}
          variant="destructive"
          isBusy={runningPolicy === 'erase'}
          onPress={() => signOut('erase')}
        />
      )}
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}

/** Syncs before it asks, so that the question counts only the changes that could not be sent. */
export function SignOutButton() {
  const t = useTranslator();
  const { account } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);

  async function openDialog(): Promise<void> {
    setIsOpen(true);
    setIsSyncing(true);
    await account.syncBeforeSignOut();
    setIsSyncing(false);
  }

  return (
    <>
      <Button label={t('account.signOut.open')} icon={LogOut} variant="secondary" onPress={openDialog} />
      {isOpen && <SignOutDialog isSyncing={isSyncing} onClose={() => setIsOpen(false)} />}
    </>
  );
}
