import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useEventState } from './useAccount';
import { useToast } from './useToast';

/** Returns the pull-to-refresh props of a list. There are none while signed out. */
export function useSyncRefresh(): { refreshing?: boolean; onRefresh?(): void } {
  const { account, familyStore } = useRuntime();
  const showToast = useToast();
  const isSignedIn = useEventState(state => state.session !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshEvents(): Promise<void> {
    setIsRefreshing(true);
    await account.syncNow();
    setIsRefreshing(false);
    const { failureCode, sharesFailureCode } = account.statusStore.getState();
    if (failureCode !== null) {
      showToast('account.refreshFailed');
    } else if (sharesFailureCode !== null && familyStore.getState().lists.length > 0) {
      showToast('family.refreshFailed');
    }
  }

  return isSignedIn ? { refreshing: isRefreshing, onRefresh: () => void refreshEvents() } : {};
}
