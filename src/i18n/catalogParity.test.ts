import { LANGUAGES } from '../types/language';
import { loadBundledCatalog } from './catalogs';
import { PLACEHOLDER_PATTERN } from './translator';

function listMessages(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, node]) =>
    typeof node === 'string' ? [[prefix + name, node]] : listMessages(node, `${prefix}${name}.`),
  );
}

const ENGLISH_MESSAGES = new Map(listMessages(loadBundledCatalog('en')));

/** Lists the keys that `language` needs for `englishKey`: itself, or one for each plural or ordinal form. */
function listRequiredKeys(englishKey, language) {
  if (!englishKey.includes('_')) {
    return [englishKey];
  }
  const type = englishKey.includes('_ordinal_') ? 'ordinal' : 'cardinal';
  const { pluralCategories } = new Intl.PluralRules(language, { type }).resolvedOptions();
  return pluralCategories.map(category => englishKey.replace(/[a-z]+$/, category));
}

/** A singular form may spell out its count, as in "Recite once". */
function getRequiredPlaceholders(key, message) {
  const placeholders = message.match(PLACEHOLDER_PATTERN) ?? [];
  return new Set(
    placeholders.filter(placeholder => !(key.endsWith('_one') && placeholder.startsWith('{{count'))),
  );
}

test.each(LANGUAGES)('the %s catalog has no missing or extra key, plural form or ordinal form', language => {
  const expectedKeys = new Set([...ENGLISH_MESSAGES.keys()].flatMap(key => listRequiredKeys(key, language)));

  const keys = listMessages(loadBundledCatalog(language)).map(([key]) => key);

  expect(keys.sort()).toEqual([...expectedKeys].sort());
});

describe('the Gujarati catalog', () => {
  const messages = listMessages(loadBundledCatalog('gu'));

  test('has the placeholders of the English one', () => {
    const getEnglishMessage = key => ENGLISH_MESSAGES.get(key.replace(/_many$/, '_other')) ?? '';

    const placeholders = messages.map(([key, message]) => [key, getRequiredPlaceholders(key, message)]);

    expect(placeholders).toEqual(
      messages.map(([key]) => [key, getRequiredPlaceholders(key, getEnglishMessage(key))]),
    );
  });

  test('has no breaking space between a number or a placeholder and its postposition', () => {
    const pattern = /[\d}] (થી|માં|માંથી|ને|નો|ની|નું|ના|નાં)(?!\p{Script=Gujarati})/u;

    expect(messages.filter(([, message]) => pattern.test(message))).toEqual([]);
  });

  test('has no message in Latin letters alone, apart from date patterns and samples of a script', () => {
    const isLatin = text => /[a-z]/i.test(text) && !/\p{Script=Gujarati}/u.test(text);

    const latinMessages = messages.filter(([, message]) => isLatin(message.replace(PLACEHOLDER_PATTERN, '')));

    expect(latinMessages.filter(([key]) => !/^dates\.patterns\.|script(Ex|S)amples\./i.test(key))).toEqual(
      [],
    );
  });
});
