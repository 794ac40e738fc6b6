// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { NameScript } from '../types/calendar';
import type { Language } from '../types/language';
import type { Catalog } from './catalogs';
import type { MessageKey } from './messageKey';

/** `nameScript` is the script of the Roj, Mah and Gah names. */
type Locale = { language: Language; nameScript: NameScript };

/** `count` selects the plural form, or the ordinal form when `ordinal` is true. */
export type MessageValues = Record<string, string | number | boolean>;

/** An untranslated message. State holds this in place of text, so that it follows a change of language. */
export type Message = { key: MessageKey; values?: MessageValues };

export type Translator = Locale & ((key: MessageKey, values?: MessageValues) => string);

const MAX_CACHED_TEXT_COUNT = 5000;

export function createTranslator({ language, nameScript }: Locale, catalog: Catalog): Translator {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    resources: { [language]: { translation: catalog } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // An i18next lookup is slow without a JIT compiler, and lists repeat the same few texts.
  const cachedTexts = new Map<string, string>();

  function translateMessage(key: MessageKey, values?: MessageValues): string {
    const cacheKey = values ? key + JSON.stringify(values) : key;
    const text = cachedTexts.get(cacheKey) ?? i18next.t(key, { ...values });
    if (cachedTexts.size >= MAX_CACHED_TEXT_COUNT) {
      cachedTexts.clear();
    }
    cachedTexts.set(cacheKey, text);
    return text;
  }

  return Object.assign(translateMessage, { language, nameScript });
}
