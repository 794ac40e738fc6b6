import { buildOwnPrayer } from '../../../tests/support/prayers';
import { getPrayer } from '../prayers/prayerCatalog';
import { addOwnPrayerResults } from './ownPrayerSearch';

const SLEEP_RESULT = { kind: 'prayer', prayer: getPrayer('nirang-sleep') };

function listResultIds(query, fields) {
  return addOwnPrayerResults([SLEEP_RESULT], query, [buildOwnPrayer(fields)]).map(({ prayer }) => prayer.id);
}

test('puts a match of the title first', () => {
  expect(listResultIds('mamaiji')).toEqual(['own-1', 'nirang-sleep']);
});

test.each([
  ['khodae', 'Ba nāme Khodāe'],
  ['દાદાર', 'ઓ દાદાર હોરમઝદ'],
])('puts a match of %s in the text last', (query, text) => {
  expect(listResultIds(query, { text })).toEqual(['nirang-sleep', 'own-1']);
});

test.each(['navroze', '?!'])('adds nothing for the query %s', query => {
  expect(listResultIds(query)).toEqual(['nirang-sleep']);
});

test('does not also list the omitted prayer that a match replaces', () => {
  expect(listResultIds('mamaiji', { replacedPrayerId: 'nirang-sleep' })).toEqual(['own-1']);
});
