import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Notice } from '../../components/molecules/Notice';
import { HeroCard } from '../../components/organisms/HeroCard';
import { signInSchema, signUpSchema } from '../../features/sync/credentialSchemas';
import { formatCount } from '../../features/text';
import { useEvents } from '../../hooks/useEvents';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField, PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { useAccountForm } from './useAccountForm';

const MODE_OPTIONS = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'New account' },
];

function Introduction() {
  const eventCount = useEvents().length;
  return (
    <HeroCard>
      <AppText role="heading" variant="heading" color="onBrandFill">
        Your family’s dates, on every phone
      </AppText>
      <AppText variant="secondary" color="onBrandFill">
        {eventCount > 0
          ? `An account is optional. Signing in adds your ${formatCount(eventCount, 'event')} to it.`
          : 'An account is optional. It keeps your events safe.'}
      </AppText>
    </HeroCard>
  );
}

export function SignedOutView() {
  const { account, services } = useRuntime();
  const passwordInput = useRef<TextInput>(null);
  const [isNewUser, setIsNewUser] = useState(false);
  const form = useAccountForm({
    schema: isNewUser ? signUpSchema : signInSchema,
    initialValues: { email: '', password: '' },
    async onSubmit(credentials) {
      await (isNewUser ? account.signUp(credentials) : account.signIn(credentials));
      services.haptics.playSuccess();
    },
  });
  const emailProps = form.getFieldProps('email');

  function changeMode(isNowNewUser: boolean): void {
    setIsNewUser(isNowNewUser);
    form.clearErrors();
  }

  return (
    <>
      <Introduction />
      <ChipGroup label="Account" options={MODE_OPTIONS} value={isNewUser} onChange={changeMode} />
      <EmailField
        {...emailProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordInput}
        isNew={isNewUser}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button
        label={isNewUser ? 'Create account' : 'Sign in'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {!isNewUser && <ForgotPasswordButton email={emailProps.value} />}
    </>
  );
}
