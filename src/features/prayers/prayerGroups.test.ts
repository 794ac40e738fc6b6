import { listDayPrayers } from './prayerGroups';

function listDayPrayerIds(day) {
  return listDayPrayers(day).map(prayer => prayer.id);
}

test('lists the invocation of a Roj before its other prayers', () => {
  expect(listDayPrayerIds({ kind: 'roj', rojIndex: 17 })).toEqual(['siroza-17', 'sarosh-baj']);
});

test('lists the Muktad homage on a Gatha day', () => {
  expect(listDayPrayerIds({ kind: 'gatha', gathaIndex: 5 })).toEqual(['namaskar-muktad']);
});

test('lists no prayer on the Fasli leap day', () => {
  expect(listDayPrayerIds({ kind: 'gatha', gathaIndex: 6 })).toEqual([]);
});
