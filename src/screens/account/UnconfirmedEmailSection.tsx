import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import type { Session } from '../../features/sync/replica';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getFailureCode } from '../../services/account';
import { CorrectEmailDialog } from './CorrectEmailDialog';

function ResendButton({ email }: { email: string }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);

  async function sendLink(): Promise<void> {
    setIsSending(true);
    try {
      await account.sendConfirmation();
      showToast('account.confirmation.linkSent', { email });
    } catch (error) {
      showToast(`account.failures.${getFailureCode(error)}`);
    }
    setIsSending(false);
  }

  return (
    <Button label={t('account.confirmation.resend')} variant="text" isBusy={isSending} onPress={sendLink} />
  );
}

export function UnconfirmedEmailSection({ session }: { session: Session }) {
  const t = useTranslator();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { email, requestedEmail } = session;
  return (
    <Section title={t('account.confirmation.title')}>
      <Notice
        icon={MailWarning}
        message={
          requestedEmail
            ? t('account.confirmation.changeRequested', { email: requestedEmail })
            : t('account.confirmation.message', { email })
        }
        action={{ label: t('account.confirmation.correct'), onPress: () => setIsCorrecting(true) }}
      />
      {!requestedEmail && <ResendButton email={email} />}
      {isCorrecting && <CorrectEmailDialog session={session} onClose={() => setIsCorrecting(false)} />}
    </Section>
  );
}
