import { loadBundledCatalog } from '../i18n/catalogs';
import { createTranslator, type Translator } from '../i18n/translator';
import type { Settings } from '../types/settings';
import type { ReadonlyStore } from './persistedStore';

/** Returns a function that gets the translator for the current settings. */
export function createTranslatorGetter(settingsStore: ReadonlyStore<Settings>) {
  let translator: Translator | undefined;
  return function getTranslator(): Translator {
    const { language, nameScript: storedNameScript } = settingsStore.getState();
    // The setting is left unchanged, so that it applies again after a return to English.
    const nameScript = language === 'gu' ? 'gujarati' : storedNameScript;
    if (translator?.language !== language || translator.nameScript !== nameScript) {
      translator = createTranslator({ language, nameScript }, loadBundledCatalog(language));
    }
    return translator;
  };
}
