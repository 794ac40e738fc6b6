import { buildOwnPrayer } from '../../../tests/support/prayers';
import { listDayPrayers, listGroupPrayers, listSuggestions } from './prayerGroups';

const listIds = prayers => prayers.map(({ id }) => id);

test('lists the invocation of a Roj, then its texts, and then its omitted prayers', () => {
  expect(listIds(listDayPrayers({ kind: 'roj', rojIndex: 16 }))).toEqual([
    'siroza-16',
    'niyayesh-meher',
    'yasht-meher',
    'nirang-meher-yasht',
  ]);
});

test('lists the Muktad homage, the Gatha and the Patet on the last Gatha day', () => {
  expect(listIds(listDayPrayers({ kind: 'gatha', gathaIndex: 5 }))).toEqual([
    'namaskar-muktad',
    'gatha-vahishtoisht',
    'patet-pashemani',
  ]);
});

test('lists no prayer on the Fasli leap day', () => {
  expect(listDayPrayers({ kind: 'gatha', gathaIndex: 6 })).toEqual([]);
});

test('lists an own prayer under its occasion', () => {
  expect(listIds(listGroupPrayers('meals', [buildOwnPrayer({ occasionId: 'meals' })]))).toEqual([
    'baj-meals',
    'own-1',
  ]);
});

test('lists an own text once, in place of the omitted prayer of the same occasion', () => {
  const ownPrayer = buildOwnPrayer({ occasionId: 'sleep', replacedPrayerId: 'nirang-sleep' });

  expect(listIds(listGroupPrayers('sleep', [ownPrayer]))).toEqual([
    'kusti',
    'yasht-sarosh-vadi',
    'ashem-vohu',
    'own-1',
  ]);
});

test.each([
  [{ kind: 'roj', rojIndex: 5 }, 'amas', ['niyayesh-mah-bokhtar']],
  [{ kind: 'roj', rojIndex: 5 }, 'poonam', ['niyayesh-mah-bokhtar']],
  [{ kind: 'gatha', gathaIndex: 5 }, null, ['patet-pashemani']],
  [{ kind: 'roj', rojIndex: 5 }, null, []],
])('suggests for %j with moonDay %s the prayers %j', (day, moonDay, expectedIds) => {
  expect(listSuggestions(day, moonDay).map(({ prayer }) => prayer.id)).toEqual(expectedIds);
});
