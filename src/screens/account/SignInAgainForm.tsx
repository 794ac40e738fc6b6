import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { passwordFormSchema } from '../../features/sync/credentialSchemas';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { useAccountForm } from './useAccountForm';

/** Renews a revoked sign-in. The address is fixed, because the events on the phone belong to that account. */
export function SignInAgainForm({ email }: { email: string }) {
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
      <Button label="Sign in again" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <ForgotPasswordButton email={email} />
    </>
  );
}
