import { createContext, use } from 'react';

export const ReducedMotionContext = createContext(false);

/** Unlike Reanimated's hook, this follows a change of the system setting, and keeps that library out of launch. */
export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}
