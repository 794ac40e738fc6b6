import { createStore } from 'zustand/vanilla';

/** Holds the short message that is shown over the current screen. */
export function createNoticeStore() {
  return createStore<{ toastMessage: string | null }>(() => ({ toastMessage: null }));
}
