import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import type { PendingEditPolicy } from '../../features/sync/sessionChanges';
import { formatCount } from '../../features/text';
import { useEventState, useSyncStatus } from '../../hooks/useAccount';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getFailureCode } from '../../services/account';
import { FAILURE_MESSAGES } from './failureMessages';

function formatSignOutMessage(pendingCount: number, isRevoked: boolean): string {
  const eventsText = isRevoked
    ? 'Your events will leave this phone. If the account was deleted and you want to keep them, make a backup first.'
    : 'Your events and their reminders will leave this phone until you sign in again.';
  if (pendingCount === 0) {
    return eventsText;
  }
  return `${formatCount(pendingCount, 'change')} could not be synced, and will wait here, hidden. ${eventsText}`;
}

function SignOutDialog({ isSyncing, onClose }: { isSyncing: boolean; onClose(): void }) {
  const { account } = useRuntime();
  const pendingCount = useEventState(state => state.pendingRecords.length);
  const isRevoked = useSyncStatus().failureCode === 'unauthenticated';
  const [runningPolicy, setRunningPolicy] = useState<PendingEditPolicy | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function signOut(policy: PendingEditPolicy): Promise<void> {
    setRunningPolicy(policy);
    try {
      await account.signOut(policy);
    } catch (error) {
      setFailureMessage(FAILURE_MESSAGES[getFailureCode(error)]);
      setRunningPolicy(null);
    }
  }

  const message = isSyncing
    ? 'Syncing your latest changes first…'
    : formatSignOutMessage(pendingCount, isRevoked);
  return (
    <Dialog icon={LogOut} title="Sign out?" message={message} onClose={onClose}>
      {failureMessage !== null && <Notice isError message={failureMessage} />}
      <Button
        label="Yes, sign out"
        isBusy={isSyncing || runningPolicy === 'hold'}
        onPress={() => signOut('hold')}
      />
      {/* A deleted account never signs in again, so its held edits could not be erased later. */}
      {!isSyncing && isRevoked && pendingCount > 0 && (
        <Button
          label="Erase changes and sign out"
          variant="destructive"
          isBusy={runningPolicy === 'erase'}
          onPress={() => signOut('erase')}
        />
      )}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  );
}

/** Syncs before it asks, so that the question counts only the changes that could not be sent. */
export function SignOutButton() {
  const { account } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);

  async function openDialog(): Promise<void> {
    setIsOpen(true);
    setIsSyncing(true);
    await account.syncNow();
    setIsSyncing(false);
  }

  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="secondary" onPress={openDialog} />
      {isOpen && <SignOutDialog isSyncing={isSyncing} onClose={() => setIsOpen(false)} />}
    </>
  );
}
