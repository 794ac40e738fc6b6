import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { TextField } from '../../components/molecules/TextField';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { codeFormSchema } from '../../features/family/familySchemas';
import { useEventState } from '../../hooks/useAccount';
import { useFamilyState } from '../../hooks/useFamily';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { StackScreen } from '../shared/StackScreen';
import { useAccountForm } from '../shared/useAccountForm';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { NameField } from './NameField';

export function InvitationCodeScreen() {
  const t = useTranslator();
  const { account, reminders } = useRuntime();
  const showToast = useToast();
  const email = useEventState(state => state.session?.email ?? '');
  const [hasCode, setHasCode] = useState(false);
  const { leaveScreen, discardDialog } = useLeaveGuard(hasCode);
  const form = useAccountForm({
    schema: codeFormSchema,
    initialValues: { code: '', displayName: useFamilyState(state => state.choices.displayName) },
    async onSubmit(values) {
      const { ownerName } = await account.family.acceptInvitation(values);
      await account.syncNow();
      showToast('family.code.accepted', { name: ownerName });
      void reminders.requestPermission();
      leaveScreen(StackActions.pop());
    },
  });
  const codeProps = form.getFieldProps('code');

  function changeCode(text: string): void {
    setHasCode(text !== '');
    codeProps.onChangeText(text);
  }

  return (
    <StackScreen title={t('family.code.title')}>
      <ScrollContent>
        <TextField
          {...codeProps}
          label={t('family.code.label')}
          hint={t('family.code.hint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={changeCode}
        />
        <NameField
          {...form.getFieldProps('displayName')}
          hint={t('family.code.disclosure', { email })}
          onSubmitEditing={form.submitForm}
        />
        {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
        <Button label={t('family.code.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}
