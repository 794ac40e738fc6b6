import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Notice } from '../../components/molecules/Notice';
import { HeroCard } from '../../components/organisms/HeroCard';
import { signInSchema, signUpSchema } from '../../features/sync/credentialSchemas';
import { useOwnEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { EmailField, PasswordField } from './CredentialFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';
import { MoveEventsDialog, type MoveEventsQuestion } from './MoveEventsDialog';
import { useAccountForm } from '../shared/useAccountForm';

function Introduction({ eventCount }: { eventCount: number }) {
  const t = useTranslator();
  return (
    <HeroCard>
      <AppText role="heading" variant="heading" color="onBrandFill">
        {t('account.signedOut.heading')}
      </AppText>
      <AppText variant="secondary" color="onBrandFill">
        {eventCount > 0
          ? t('account.signedOut.introductionWithEvents', { count: eventCount })
          : t('account.signedOut.introduction')}
      </AppText>
    </HeroCard>
  );
}

export function SignedOutView() {
  const t = useTranslator();
  const { account, services } = useRuntime();
  const passwordInput = useRef<TextInput>(null);
  const [isNewUser, setIsNewUser] = useState(false);
  const [question, setQuestion] = useState<MoveEventsQuestion | null>(null);
  const eventCount = useOwnEvents().length;

  async function confirmMove(email: string): Promise<boolean> {
    const isAccepted = await new Promise<boolean>(onAnswer => setQuestion({ email, eventCount, onAnswer }));
    setQuestion(null);
    return isAccepted;
  }

  const form = useAccountForm({
    schema: isNewUser ? signUpSchema : signInSchema,
    initialValues: { email: '', password: '' },
    async onSubmit(credentials) {
      if (!isNewUser && eventCount > 0 && !(await confirmMove(credentials.email))) {
        return;
      }
      await (isNewUser ? account.signUp(credentials) : account.signIn(credentials));
      services.haptics.playSuccess();
    },
  });
  const emailProps = form.getFieldProps('email');
  const modeOptions = [
    { value: false, label: t('account.signedOut.signIn') },
    { value: true, label: t('account.signedOut.newAccount') },
  ];

  function changeMode(isNowNewUser: boolean): void {
    setIsNewUser(isNowNewUser);
    form.clearErrors();
  }

  return (
    <>
      <Introduction eventCount={eventCount} />
      <ChipGroup
        label={t('account.signedOut.mode')}
        options={modeOptions}
        value={isNewUser}
        onChange={changeMode}
      />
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
        label={isNewUser ? t('account.signedOut.createAccount') : t('account.signedOut.signIn')}
        isBusy={form.isSubmitting && !question}
        onPress={form.submitForm}
      />
      {!isNewUser && <ForgotPasswordButton email={emailProps.value} />}
      {question && <MoveEventsDialog {...question} />}
    </>
  );
}
