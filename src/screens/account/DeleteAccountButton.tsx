import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { passwordFormSchema } from '../../features/sync/credentialSchemas';
import { useToast } from '../../hooks/useToast';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PasswordField } from './CredentialFields';
import { useAccountForm } from '../shared/useAccountForm';

function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const t = useTranslator();
  const { account } = useRuntime();
  const showToast = useToast();
  const form = useAccountForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    async onSubmit({ password }) {
      await account.deleteAccount(password);
      showToast('account.deletion.completed');
    },
  });

  /** A request that was sent cannot be cancelled, so the dialog stays to show its result. */
  function closeUnlessSubmitting(): void {
    if (!form.isSubmitting) {
      onClose();
    }
  }

  return (
    <Dialog
      icon={Trash}
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      onClose={closeUnlessSubmitting}
    >
      <PasswordField {...form.getFieldProps('password')} returnKeyType="done" />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button
        label={t('account.deletion.confirm')}
        variant="destructive"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label={t('common.cancel')} variant="text" isDisabled={form.isSubmitting} onPress={onClose} />
    </Dialog>
  );
}

export function DeleteAccountButton() {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('account.deletion.open')}
        icon={Trash}
        variant="destructive"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
