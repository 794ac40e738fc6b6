import { useCallback, useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../store/persistedStore';
import { useAppNavigation } from './useAppNavigation';

/** Like zustand's `useStore`, but a covered screen is not rendered for a change until it is focused again. */
export function useStoreWhileFocused<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && onChange());
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
