import { startTransition, useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Returns false while a preloaded tab has never been opened. It changes after the commit that shows the tab. */
export function useHasBeenFocused(): boolean {
  const navigation = useAppNavigation();
  const [hasBeenFocused, setHasBeenFocused] = useState(() => navigation.isFocused());
  useEffect(
    () => navigation.addListener('focus', () => startTransition(() => setHasBeenFocused(true))),
    [navigation],
  );
  return hasBeenFocused;
}
