import { createStore } from 'zustand/vanilla';
import type { Message } from '../i18n/translator';

/** Holds the short message that is shown over the current screen. */
export function createNoticeStore() {
  return createStore<{ toastMessage: Message | null }>(() => ({ toastMessage: null }));
}
