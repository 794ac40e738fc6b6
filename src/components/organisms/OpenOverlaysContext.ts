import { createContext } from 'react';

/** Holds the close function of each open sheet and dialog. */
export const OpenOverlaysContext = createContext<Set<() => void> | null>(null);
