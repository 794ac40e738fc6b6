import { ENGLISH } from '../../tests/support/translators';
import { LANGUAGES } from '../types/language';
import { loadBundledCatalog } from './catalogs';
import { createTranslator, PLACEHOLDER_PATTERN } from './translator';

test.each([
  [1, '1 event'],
  [1200, '1,200 events'],
])('selects the plural form for a count of %d', (count, expectedText) => {
  expect(ENGLISH('common.eventCount', { count })).toBe(expectedText);
});

test.each(['{{value}}', '{{- value}}', '$t(common.back)', '$& $1', '<b>&amp;</b>'])(
  'inserts the value %s as plain text',
  label => {
    expect(ENGLISH('common.labelAndValue', { label, value: 'Rustom' })).toBe(`${label}: Rustom`);
  },
);

test('keeps a placeholder that has no value', () => {
  expect(ENGLISH('common.labelAndValue', { value: 'Rustom' })).toBe('{{label}}: Rustom');
});

test('selects the form and inserts the values on each call with the same key', () => {
  const catalog = {
    day_one: '{{name}}: one day',
    day_other: '{{name}}: {{count}} days',
    day_ordinal_two: '{{name}}: {{count}}nd day',
  };
  const t = createTranslator({ language: 'en', nameScript: 'english' }, catalog);

  const texts = [
    t('day', { name: 'Pateti', count: 1 }),
    t('day', { name: 'Navroze', count: 1 }),
    t('day', { name: 'Muktad', count: 2 }),
    t('day', { name: 'Muktad', count: 2, ordinal: true }),
  ];

  expect(texts).toEqual(['Pateti: one day', 'Navroze: one day', 'Muktad: 2 days', 'Muktad: 2nd day']);
});

test.each(LANGUAGES)('the %s catalog has no unsupported placeholder and no nested message', language => {
  const catalogText = JSON.stringify(loadBundledCatalog(language), null, 1);

  const lines = catalogText.replace(PLACEHOLDER_PATTERN, '').split('\n');

  expect(lines.filter(line => line.includes('{{') || line.includes('$t('))).toEqual([]);
});
