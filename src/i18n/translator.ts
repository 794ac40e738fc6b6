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

/** Matches `{{name}}`, and `{{name, number}}` for a number with digit grouping. */
export const PLACEHOLDER_PATTERN = /\{\{(\w+)(, number)?\}\}/g;

export function createTranslator({ language, nameScript }: Locale, catalog: Catalog): Translator {
  const i18next = createInstance();
  void i18next.init({ lng: language, resources: { [language]: { translation: catalog } }, initAsync: false });
  const cachedTemplates = new Map<string, string>();
  let numberFormat: Intl.NumberFormat | undefined;

  /** Only a plural or a missing message needs the key resolution of `i18next.t`. */
  function readTemplate(key: MessageKey, values?: MessageValues): string {
    const message =
      values?.count === undefined ? i18next.getResource(language, 'translation', key) : undefined;
    return message ?? i18next.t(key, { ...values, skipInterpolation: true });
  }

  /** i18next is slow without a JIT compiler, so it runs once for each `key` and `count`. */
  function getTemplate(key: MessageKey, values?: MessageValues): string {
    const cacheKey = values?.count === undefined ? key : `${key}:${values.count}:${values.ordinal}`;
    const template = cachedTemplates.get(cacheKey) ?? readTemplate(key, values);
    cachedTemplates.set(cacheKey, template);
    return template;
  }

  function formatNumber(value: number): string {
    // Creating the format takes milliseconds, and a small count has no digit groups.
    if (Number.isInteger(value) && Math.abs(value) < 1000) {
      return String(value);
    }
    numberFormat ??= new Intl.NumberFormat(language);
    return numberFormat.format(value);
  }

  function translateMessage(key: MessageKey, values?: MessageValues): string {
    const template = getTemplate(key, values);
    if (!values) {
      return template;
    }
    return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string, numberSuffix?: string) => {
      const value = values[name] ?? placeholder;
      return numberSuffix && typeof value === 'number' ? formatNumber(value) : String(value);
    });
  }

  return Object.assign(translateMessage, { language, nameScript });
}
