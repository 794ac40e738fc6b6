import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { emailFormSchema } from '../../features/sync/credentialSchemas';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

function PasswordResetDialog({ initialEmail, onClose }: { initialEmail: string; onClose(): void }) {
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
      title="Reset your password"
      message="We will e-mail you a link."
      onClose={onClose}
    >
      <EmailField {...form.getFieldProps('email')} returnKeyType="send" onSubmitEditing={form.submitForm} />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button label="Send link" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  ) : (
    <Dialog
      icon={MailCheck}
      title="Check your e-mail"
      message={`If ${recipient} has a Divo account, a link is on its way. Look in Spam too.`}
      onClose={onClose}
    >
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

export function ForgotPasswordButton({ email = '' }: { email?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Forgot your password?" variant="text" onPress={() => setIsOpen(true)} />
      {isOpen && <PasswordResetDialog initialEmail={email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
