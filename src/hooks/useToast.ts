import type { MessageKey } from '../i18n/messageKey';
import type { MessageValues } from '../i18n/translator';
import { useRuntime } from '../runtime/RuntimeContext';
import type { ToastAction } from '../store/noticeStore';

/** Returns a function that shows a message for a few seconds, also across a change of screen. */
export function useToast(): (key: MessageKey, values?: MessageValues, action?: ToastAction) => void {
  const { noticeStore } = useRuntime();
  return (key, values, action) => noticeStore.setState({ toastMessage: { key, values, action } });
}
