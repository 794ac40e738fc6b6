import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { passwordFormSchema } from '../../features/sync/credentialSchemas';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { useAccountForm } from './useAccountForm';

/** Renews a revoked sign-in. The address is fixed, because the events on the phone belong to that account. */
export function SignInAgainForm({ email }: { email: string }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const form = useAccountForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => account.signIn({ email, password }),
  });
  return (
    <>
      <PasswordField
        {...form.getFieldProps('password')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button
        label={t('account.signedIn.signInAgain')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ForgotPasswordButton email={email} />
    </>
  );
}
