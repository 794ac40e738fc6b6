import { ENGLISH_TRANSLATOR } from '../../src/i18n/englishTranslator';
import { GUJARATI_TRANSLATOR } from '../../src/i18n/gujaratiTranslator';
import { ENGLISH_CATALOG } from '../../src/i18n/locales/en';
import { createTranslator } from '../../src/i18n/translator';

export const ENGLISH = ENGLISH_TRANSLATOR;

export const GUJARATI = GUJARATI_TRANSLATOR;

export const ENGLISH_WITH_GUJARATI_NAMES = createTranslator(
  { language: 'en', nameScript: 'gujarati' },
  ENGLISH_CATALOG,
);

export const ENGLISH_BY_NAME_SCRIPT = { english: ENGLISH, gujarati: ENGLISH_WITH_GUJARATI_NAMES };
