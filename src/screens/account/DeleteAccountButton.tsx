import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { Dialog } from '../../components/organisms/Dialog';
import { passwordFormSchema } from '../../features/sync/credentialSchemas';
import { useToast } from '../../hooks/useToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PasswordField } from './CredentialFields';
import { useAccountForm } from './useAccountForm';

function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { account } = useRuntime();
  const showToast = useToast();
  const form = useAccountForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    async onSubmit({ password }) {
      await account.deleteAccount(password);
      showToast('Your account and its events have been deleted.');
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
      title="Delete your account?"
      message="Your account and all its events will be erased, from this phone too. This cannot be undone."
      onClose={closeUnlessSubmitting}
    >
      <PasswordField {...form.getFieldProps('password')} returnKeyType="done" />
      {form.failureMessage !== null && <Notice isError message={form.failureMessage} />}
      <Button
        label="Delete everything"
        variant="destructive"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="text" isDisabled={form.isSubmitting} onPress={onClose} />
    </Dialog>
  );
}

export function DeleteAccountButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete account" icon={Trash} variant="destructive" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
