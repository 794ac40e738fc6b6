import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { signInSchema } from '../../features/sync/credentialSchemas';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField, PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { useAccountForm } from '../shared/useAccountForm';

/** Renews a revoked sign-in. The address is editable, because correcting it also revokes the sign-in. */
export function SignInAgainForm({ email }: { email: string }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email, password: '' },
    onSubmit: account.signIn,
  });
  const emailProps = form.getFieldProps('email');
  return (
    <>
      <EmailField {...emailProps} />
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
      <ForgotPasswordButton email={emailProps.value} />
    </>
  );
}
