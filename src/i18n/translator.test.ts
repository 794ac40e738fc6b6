import { ENGLISH } from '../../tests/support/translators';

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
