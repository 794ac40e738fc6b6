import Mail from 'lucide-react-native/icons/mail';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { signInSchema } from '../../features/sync/credentialSchemas';
import type { Session } from '../../features/sync/replica';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField, PasswordField } from './CredentialFields';
import { useAccountForm } from '../shared/useAccountForm';

export function CorrectEmailDialog({ session, onClose }: { session: Session; onClose(): void }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const showToast = useToast();
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email: session.requestedEmail ?? session.email, password: '' },
    async onSubmit({ email, password }) {
      await account.requestEmailChange(email, password);
      showToast('account.confirmation.linkSent', { email });
      onClose();
    },
  });
  return (
    <Dialog
      icon={Mail}
      title={t('account.confirmation.correctionTitle')}
      message={t('account.confirmation.correctionMessage')}
      onClose={onClose}
    >
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField
        {...form.getFieldProps('password')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button label={t('account.confirmation.send')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
