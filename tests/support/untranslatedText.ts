import { GUJARATI_PLACE_NAMES } from '../../src/data/gujaratiPlaceNames';
import { listCities } from '../../src/features/cities/cityList';
import type { Catalog } from '../../src/i18n/catalogs';
import { GUJARATI_CATALOG } from '../../src/i18n/locales/gu';
import { LANGUAGE_NAMES } from '../../src/types/language';

const LATIN_PHRASE = /\p{Script=Latin}+( \p{Script=Latin}+)*/gu;
const EMAIL_ADDRESS = /\S+@\S+/g;

function listCatalogTexts(node: Catalog | string): string[] {
  return typeof node === 'string'
    ? [node.replace(/{{.*?}}/g, '')]
    : Object.values(node).flatMap(listCatalogTexts);
}

/** Splits `texts` into runs of Latin words. Any character but a single space ends a run. */
function listLatinPhrases(texts: string[]): string[] {
  const phrases = texts.flatMap(text => text.replace(EMAIL_ADDRESS, '').match(LATIN_PHRASE) ?? []);
  return [...new Set(phrases)];
}

const PLACE_NAMES = listCities().flatMap(({ name, region = '', country, timeZone }) => [
  name,
  region,
  country,
  ...timeZone.replaceAll('_', ' ').split('/'),
]);

const ALLOWED_PHRASES = new Set(
  listLatinPhrases([
    ...PLACE_NAMES.filter(name => !GUJARATI_PLACE_NAMES.has(name)),
    ...listCatalogTexts(GUJARATI_CATALOG),
    LANGUAGE_NAMES.en,
  ]),
);

/**
 * Lists the Latin-script phrases of `texts`, apart from `userTexts` (whole or truncated), e-mail addresses,
 * places that have no Gujarati name, and the Gujarati catalog's own, such as "xlsx".
 */
export function listUntranslatedPhrases(texts: string[], userTexts: string[]): string[] {
  const userPhrases = listLatinPhrases(userTexts);
  return listLatinPhrases(texts).filter(
    phrase => !ALLOWED_PHRASES.has(phrase) && !userPhrases.some(userPhrase => userPhrase.startsWith(phrase)),
  );
}
