import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../store/persistedStore';
import { useAppNavigation } from './useAppNavigation';

/** Like zustand's `useStore`, but a covered screen is not rendered for a change until it is focused again. */
export function useStoreWhileFocused<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = useAppNavigation();
  const subscribe = (onChange: () => void) => {
    const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && onChange());
    const unsubscribeFromFocus = navigation.addListener('focus', onChange);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
    };
  };
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
