import type { Language } from '../types/language';
import { ENGLISH_CATALOG } from './locales/en';

export type Catalog = { [key: string]: string | Catalog };
export type CatalogLoader = (language: Language) => Catalog;

/** With inline requires, a catalog is evaluated only when its function is called. */
const LOADERS: Record<Language, () => Catalog> = { en: () => ENGLISH_CATALOG };

export function loadBundledCatalog(language: Language): Catalog {
  return LOADERS[language]();
}
