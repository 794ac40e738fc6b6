import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Keeps `children` that start out of view from delaying the first commit. `isInView` renders them at once. */
export function Deferred({ isInView, children }: { isInView?: boolean; children: ReactNode }) {
  const [hasCommitted, setHasCommitted] = useState(false);
  useEffect(() => startTransition(() => setHasCommitted(true)), []);
  return isInView || hasCommitted ? children : null;
}
