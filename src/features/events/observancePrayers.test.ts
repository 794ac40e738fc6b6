import { isSaidInGah } from '../prayers/prayerCatalog';
import { listObservancePrayers } from './observancePrayers';

function listPrayers(id, date = '2024-08-15') {
  return listObservancePrayers({ id, date, customaryDate: date }, 'shenshai');
}

test.each([
  ['paidust', 'havan'],
  ['sarosh1', 'aiwisruthrem'],
  ['uthamna', 'uzirin'],
  ['dawnUthamna', 'ushahin'],
])('each prayer of %s has a text, and may be said in %s', (id, gahId) => {
  expect(listPrayers(id).filter(prayer => prayer.kind === 'omitted' || !isSaidInGah(prayer, gahId))).toEqual(
    [],
  );
});

test.each([
  ['chaharum', '2024-08-15', ['hoshbam', 'gah-prayer-havan']],
  ['dasmu', '2024-08-15', ['siroza-01', 'siroza-19']],
  ['masiso', '2024-09-02', ['siroza-19']],
  ['varsi', '2024-08-12', ['siroza-19']],
])('%s on %s has the prayers %j', (id, date, expectedIds) => {
  expect(listPrayers(id, date).map(prayer => prayer.id)).toEqual(expectedIds);
});
