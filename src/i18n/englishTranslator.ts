import { ENGLISH_CATALOG } from './locales/en';
import { createTranslator } from './translator';

/** For text that must be English in every language, such as the names that Search always matches. */
export const ENGLISH_TRANSLATOR = createTranslator(
  { language: 'en', nameScript: 'english' },
  ENGLISH_CATALOG,
);
