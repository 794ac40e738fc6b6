import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/atoms/Button';
import { Dialog } from '../../components/organisms/Dialog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns the dialog, which the caller must
 * render, and a function that leaves without asking. Only the first call of that function has an effect.
 */
export function useLeaveGuard(hasChanges: boolean): {
  leaveScreen(action: NavigationAction): void;
  discardDialog: ReactNode;
} {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && allowedAction === null, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (allowedAction) {
      navigation.dispatch(allowedAction);
    }
  }, [allowedAction, navigation]);

  const closeDialog = () => setBlockedAction(null);

  function leaveScreen(action: NavigationAction): void {
    closeDialog();
    setAllowedAction(firstAction => firstAction ?? action);
  }

  const discardDialog = blockedAction && (
    <Dialog
      icon={PencilOff}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      onClose={closeDialog}
    >
      <Button label={t('editor.discard.cancel')} onPress={closeDialog} />
      <Button
        label={t('editor.discard.confirm')}
        variant="destructive"
        onPress={() => leaveScreen(blockedAction)}
      />
    </Dialog>
  );
  return { leaveScreen, discardDialog };
}
