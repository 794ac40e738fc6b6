import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns the dialog, which the caller must
 * render, and a function that leaves without asking. Only the first call of that function has an effect.
 */
export function useLeaveGuard(hasChanges: boolean): {
  leaveScreen(action: NavigationAction): void;
  discardDialog: ReactNode;
} {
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
    <DiscardDialog onDiscard={() => leaveScreen(blockedAction)} onClose={closeDialog} />
  );
  return { leaveScreen, discardDialog };
}
