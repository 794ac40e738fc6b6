import { listDayOccurrences } from '../agenda/occurrences';
import { buildDateRange } from '../calendar/isoDate';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { findLeadingFestival, getDayMood, getFestivalMood } from './festivalMood';

function listFestivals(date, muktadDayCount = 10) {
  return listDayOccurrences(buildDateRange(date, 1), [], { ...DEFAULT_SETTINGS, muktadDayCount })[0]
    .festivals;
}

test.each([
  ['2024-08-15', 18, 'navroze'],
  ['2024-08-20', 18, 'khordad-sal'],
  ['2024-08-17', 18, 'muktad'],
  ['2024-08-13', 10, 'muktad'],
  ['2024-08-14', 10, 'pateti'],
  ['2024-09-03', 10, 'kukadaru-baj'],
])('on %s, with a Muktad of %i days, %s leads the other festivals', (date, muktadDayCount, expectedId) => {
  expect(findLeadingFestival(listFestivals(date, muktadDayCount)).rule.id).toBe(expectedId);
});

test.each([
  ['2024-08-15', 'joyful'],
  ['2024-08-13', 'solemn'],
  ['2024-08-16', 'ordinary'],
])('%s is %s', (date, expectedMood) => {
  expect(getDayMood(listFestivals(date))).toBe(expectedMood);
});

test('the Gahambar during Muktad is solemn', () => {
  const festivals = listFestivals('2024-08-10');
  const gahambar = festivals.find(({ rule }) => rule.id === 'gahambar-hamaspathmaidyem');

  expect(getFestivalMood(gahambar.rule, festivals)).toBe('solemn');
});
