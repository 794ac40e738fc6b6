import { FIRE_TEMPLES } from '../../src/data/fireTemples';
import { listCities } from '../../src/features/cities/cityList';
import type { Catalog } from '../../src/i18n/catalogs';
import { ENGLISH_CATALOG } from '../../src/i18n/locales/en';

const CIRCLED_LETTER_OFFSET = 'ⓐ'.charCodeAt(0) - 'a'.charCodeAt(0);
const PLACEHOLDER_OR_LETTER = /({{.*?}})|[a-z]/gi;
const LATIN_PHRASE = /\p{Script=Latin}+( \p{Script=Latin}+)*/gu;
const EMAIL_ADDRESS = /\S+@\S+/g;

function convertMessage(message: string): string {
  return message.replace(
    PLACEHOLDER_OR_LETTER,
    (match, placeholder?: string) =>
      placeholder ?? String.fromCharCode(match.toLowerCase().charCodeAt(0) + CIRCLED_LETTER_OFFSET),
  );
}

function convertCatalog(catalog: Catalog): Catalog {
  // These messages are dayjs format strings.
  if (catalog === ENGLISH_CATALOG.dates.patterns) {
    return catalog;
  }
  return Object.fromEntries(
    Object.entries(catalog).map(([name, node]) => [
      name,
      typeof node === 'string' ? convertMessage(node) : convertCatalog(node),
    ]),
  );
}

/** The English catalog in circled letters ("ⓣⓞⓓⓐⓨ"), which Unicode does not count as Latin script. */
export const PSEUDO_CATALOG = convertCatalog(ENGLISH_CATALOG);

/** Splits `texts` into runs of Latin words. Any character but a single space ends a run. */
function listLatinPhrases(texts: string[]): string[] {
  return [...new Set(texts.flatMap(text => text.replace(EMAIL_ADDRESS, '').match(LATIN_PHRASE) ?? []))];
}

const DATA_PHRASES = new Set(
  listLatinPhrases([
    ...listCities().flatMap(({ name, region = '', country, timeZone }) => [
      name,
      region,
      country,
      timeZone.replaceAll('_', ' '),
    ]),
    ...FIRE_TEMPLES.flatMap(({ name, city }) => [name, city]),
  ]),
);

/**
 * Lists the Latin-script phrases of `texts` that are not data. Data is `userTexts` (whole or truncated),
 * e-mail addresses, and the names of cities, countries, zones and temples.
 */
export function listUntranslatedPhrases(texts: string[], userTexts: string[]): string[] {
  const userPhrases = listLatinPhrases(userTexts);
  return listLatinPhrases(texts).filter(
    phrase => !DATA_PHRASES.has(phrase) && !userPhrases.some(userPhrase => userPhrase.startsWith(phrase)),
  );
}
