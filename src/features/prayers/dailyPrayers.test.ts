import { buildOwnPrayer } from '../../../tests/support/prayers';
import { buildChoice, listDailyPrayers } from './dailyPrayers';

const NIYAYESH_IDS = ['niyayesh-khorshed', 'niyayesh-meher'];
const DAYTIME_CLOSING_IDS = ['nam-setayashne', 'namaskar-directions'];

function listIds(gahId, choices = [], ownPrayers = []) {
  return listDailyPrayers(gahId, choices, ownPrayers).map(({ id }) => id);
}

test.each([
  ['havan', ['gah-prayer-havan', ...NIYAYESH_IDS, 'vispa-humata', ...DAYTIME_CLOSING_IDS]],
  ['secondHavan', ['gah-prayer-havan', ...NIYAYESH_IDS, 'vispa-humata', ...DAYTIME_CLOSING_IDS]],
  ['rapithwin', ['gah-prayer-rapithwin', ...NIYAYESH_IDS, ...DAYTIME_CLOSING_IDS]],
  ['uzirin', ['gah-prayer-uzirin', ...NIYAYESH_IDS, ...DAYTIME_CLOSING_IDS]],
  [
    'aiwisruthrem',
    ['gah-prayer-aiwisruthrem', 'yasht-sarosh-vadi', 'nirang-sarosh-yasht-vadi', 'nam-setayashne'],
  ],
  [
    'ushahin',
    ['gah-prayer-ushahin', 'yasht-sarosh-hadokht', 'nirang-sarosh-yasht-hadokht', 'nam-setayashne'],
  ],
])('lists the obligatory prayers of %s', (gahId, expectedIds) => {
  expect(listIds(gahId)).toEqual(['kusti', 'sarosh-baj', ...expectedIds, 'doa-tandorosti']);
});

test('puts added Niyayeshes and Yashts before the Tandorosti, followed by Nam Setayashne again', () => {
  const choices = [buildChoice('havan', 'yasht-behram'), buildChoice('havan', 'niyayesh-atash')];

  expect(listIds('havan', choices).slice(-5)).toEqual([
    'namaskar-directions',
    'niyayesh-atash',
    'yasht-behram',
    'nam-setayashne',
    'doa-tandorosti',
  ]);
});

test('adds an own prayer without repeating Nam Setayashne', () => {
  const ids = listIds('havan', [buildChoice('havan', 'own-1')], [buildOwnPrayer()]);

  expect(ids.slice(-3)).toEqual(['namaskar-directions', 'own-1', 'doa-tandorosti']);
});

test('adds a Nirang by itself without repeating Nam Setayashne', () => {
  const ids = listIds('havan', [buildChoice('havan', 'nirang-ardibehesht-yasht')]);

  expect(ids.slice(-3)).toEqual(['namaskar-directions', 'nirang-ardibehesht-yasht', 'doa-tandorosti']);
});

test('adds Vispa Humata after the Meher Niyayesh in Uzirin', () => {
  expect(listIds('uzirin', [buildChoice('uzirin', 'vispa-humata')]).slice(4, 6)).toEqual([
    'niyayesh-meher',
    'vispa-humata',
  ]);
});

test('leaves out a prayer that the user has switched off', () => {
  expect(listIds('havan', [buildChoice('havan', 'kusti', false)])).not.toContain('kusti');
});

test('applies a choice only to its own Gah', () => {
  expect(listIds('uzirin', [buildChoice('havan', 'yasht-behram')])).toEqual(listIds('uzirin'));
});

test.each([
  ['aiwisruthrem', 'niyayesh-khorshed'],
  ['ushahin', 'niyayesh-avan'],
  ['aiwisruthrem', 'yasht-khorshed'],
  ['ushahin', 'yasht-avan'],
  ['havan', 'yasht-sarosh-vadi'],
  ['havan', 'nirang-sarosh-yasht-vadi'],
  ['aiwisruthrem', 'nirang-sarosh-yasht-hadokht'],
  ['aiwisruthrem', 'yasht-sarosh-hadokht'],
])('never includes in %s the prayer %s', (gahId, prayerId) => {
  expect(listIds(gahId, [buildChoice(gahId, prayerId)])).toEqual(listIds(gahId));
});

test('uses an own text in place of an omitted Nirang', () => {
  const ownPrayer = buildOwnPrayer({ replacedPrayerId: 'nirang-sarosh-yasht-vadi' });

  expect(listIds('aiwisruthrem', [], [ownPrayer]).slice(3, 5)).toEqual(['yasht-sarosh-vadi', 'own-1']);
});
