import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import type { Session } from '../../features/sync/replica';
import { useSyncStatus } from '../../hooks/useAccount';
import { useRuntime } from '../../runtime/RuntimeContext';
import { DeleteAccountButton } from './DeleteAccountButton';
import { FAILURE_MESSAGES } from './failureMessages';
import { SignInAgainForm } from './SignInAgainForm';
import { SignOutButton } from './SignOutButton';
import { ReviewNotices } from '../shared/SyncNotices';
import { SyncSummary } from './SyncSummary';

const SYNC_FAILURE_MESSAGES = {
  ...FAILURE_MESSAGES,
  unreachable: 'Your events are safe on this phone. Divo will sync when it can connect.',
  serverError: 'The service is having trouble. Your events are safe on this phone, and Divo will try again.',
};

export function SignedInView({ session }: { session: Session }) {
  const { account } = useRuntime();
  const { isSyncing, failureCode } = useSyncStatus();
  return (
    <>
      <SyncSummary session={session} />
      {failureCode !== null && <Notice message={SYNC_FAILURE_MESSAGES[failureCode]} />}
      {failureCode === 'unauthenticated' ? (
        <SignInAgainForm email={session.email} />
      ) : (
        <Button label="Sync now" icon={RefreshCw} isBusy={isSyncing} onPress={account.syncNow} />
      )}
      <ReviewNotices />
      <Section title="Manage account">
        <SignOutButton />
        <DeleteAccountButton />
      </Section>
    </>
  );
}
