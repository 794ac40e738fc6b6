import { useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useEventState } from './useAccount';
import { useToast } from './useToast';

/** Returns the pull-to-refresh props of a list. There are none while signed out. */
export function useSyncRefresh(): { refreshing?: boolean; onRefresh?(): void } {
  const { account } = useRuntime();
  const showToast = useToast();
  const isSignedIn = useEventState(state => state.session !== null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshEvents(): Promise<void> {
    setIsRefreshing(true);
    await account.syncNow();
    setIsRefreshing(false);
    if (account.statusStore.getState().failureCode !== null) {
      showToast('account.refreshFailed');
    }
  }

  return isSignedIn ? { refreshing: isRefreshing, onRefresh: () => void refreshEvents() } : {};
}
