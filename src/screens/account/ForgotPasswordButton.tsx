import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { emailFormSchema } from '../../features/sync/credentialSchemas';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField } from './CredentialFields';
import { useAccountForm } from '../shared/useAccountForm';

function PasswordResetDialog({ initialEmail, onClose }: { initialEmail: string; onClose(): void }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAccountForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await account.sendPasswordReset(email);
      setRecipient(email);
    },
  });

  // Both branches render one Dialog at the same position, so the modal stays presented between them.
  return recipient === null ? (
    <Dialog
      icon={KeyRound}
      title={t('account.passwordReset.title')}
      message={t('account.passwordReset.message')}
      onClose={onClose}
    >
      <EmailField {...form.getFieldProps('email')} returnKeyType="send" onSubmitEditing={form.submitForm} />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button label={t('account.passwordReset.send')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  ) : (
    <Dialog
      icon={MailCheck}
      title={t('account.passwordReset.sentTitle')}
      message={t('account.passwordReset.sentMessage', { email: recipient })}
      onClose={onClose}
    >
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}

export function ForgotPasswordButton({ email = '' }: { email?: string }) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('account.passwordReset.open')} variant="text" onPress={() => setIsOpen(true)} />
      {isOpen && <PasswordResetDialog initialEmail={email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
