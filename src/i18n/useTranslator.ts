import { createContext, use } from 'react';
import type { Translator } from './translator';

export const TranslatorContext = createContext<Translator | null>(null);

/** The translator's identity changes with the locale, so memoized text is never stale. */
export function useTranslator(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) {
    throw new Error('useTranslator must be called inside a TranslatorContext provider');
  }
  return translator;
}
