import { useRuntime } from '../runtime/RuntimeContext';

/** Returns a function that shows a message for a few seconds, also across a change of screen. */
export function useToast(): (message: string) => void {
  const { noticeStore } = useRuntime();
  return toastMessage => noticeStore.setState({ toastMessage });
}
