import { createStore } from 'zustand/vanilla';
import type { MessageKey } from '../i18n/messageKey';
import type { Message } from '../i18n/translator';

export type ToastAction = { labelKey: MessageKey; onPress(): void };

type ToastMessage = Message & { action?: ToastAction };

/** Holds the short message that is shown over the current screen. */
export function createNoticeStore() {
  return createStore<{ toastMessage: ToastMessage | null }>(() => ({ toastMessage: null }));
}
