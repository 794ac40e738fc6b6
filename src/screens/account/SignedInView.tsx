import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import type { Session } from '../../features/sync/replica';
import { useSyncStatus } from '../../hooks/useAccount';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { FailureCode } from '../../services/account';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { SignInAgainForm } from './SignInAgainForm';
import { SignOutButton } from './SignOutButton';
import { ReviewNotices } from '../shared/SyncNotices';
import { SyncSummary } from './SyncSummary';
import { UnconfirmedEmailSection } from './UnconfirmedEmailSection';

/** Sync retries these two failures by itself, so their messages do not ask the user to. */
function getSyncFailureKey(code: FailureCode): MessageKey {
  return code === 'unreachable' || code === 'serverError'
    ? `account.syncFailures.${code}`
    : `account.failures.${code}`;
}

export function SignedInView({ session }: { session: Session }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const { isSyncing, failureCode } = useSyncStatus();
  const isRevoked = failureCode === 'unauthenticated';
  return (
    <>
      <SyncSummary session={session} />
      {failureCode !== null && <Notice message={t(getSyncFailureKey(failureCode))} />}
      {isRevoked ? (
        <SignInAgainForm email={session.requestedEmail ?? session.email} />
      ) : (
        <Button
          label={t('account.signedIn.syncNow')}
          icon={RefreshCw}
          isBusy={isSyncing}
          onPress={account.syncNow}
        />
      )}
      {session.isEmailConfirmed === false && !isRevoked && <UnconfirmedEmailSection session={session} />}
      <ReviewNotices />
      <Section title={t('account.signedIn.manage')}>
        <SignOutButton />
        <DeleteAccountButton />
        {!isRevoked && <ForgotPasswordButton email={session.email} />}
      </Section>
    </>
  );
}
