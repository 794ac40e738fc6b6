import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TranslatorContext } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';

/** Mount it after the settings are read, so that launch evaluates only the catalog of the user's language. */
export function TranslatorProvider({ children }: { children: ReactNode }) {
  const { settingsStore, getTranslator } = useRuntime();
  const translator = useStore(settingsStore, getTranslator);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
