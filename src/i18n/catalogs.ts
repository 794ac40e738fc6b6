import type { Language } from '../types/language';
import { ENGLISH_CATALOG } from './locales/en';
import { GUJARATI_CATALOG } from './locales/gu';

export type Catalog = { [key: string]: string | Catalog };

/** With inline requires, a catalog is evaluated only when its function is called. */
const LOADERS: Record<Language, () => typeof ENGLISH_CATALOG> = {
  en: () => ENGLISH_CATALOG,
  gu: () => GUJARATI_CATALOG,
};

export function loadBundledCatalog(language: Language): Catalog {
  return LOADERS[language]();
}
