import { GUJARATI_CATALOG } from './locales/gu';
import { createTranslator } from './translator';

/** For the Gujarati names that Search matches in every language. */
export const GUJARATI_TRANSLATOR = createTranslator(
  { language: 'gu', nameScript: 'gujarati' },
  GUJARATI_CATALOG,
);
