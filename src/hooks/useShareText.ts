import { useRuntime } from '../runtime/RuntimeContext';
import { useToast } from './useToast';

/** Returns a function that opens the system share sheet, and tells the user when that fails. */
export function useShareText(): (text: string) => void {
  const { sharing } = useRuntime().services;
  const showToast = useToast();
  return text => void sharing.shareText(text).catch(() => showToast('common.shareFailed'));
}
