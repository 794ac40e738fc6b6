import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { findFestivalRule, getSalgrehRule, listCalendarRules, ROJ_CELEBRATIONS } from './festivalRules';

const TEMPLE_ID = 'iranshah-atash-behram-udvada';

function listCalendarIds(settings = {}) {
  return listCalendarRules({ ...DEFAULT_SETTINGS, ...settings }).map(({ id }) => id);
}

test('marks the calendar with Behram Roj alone of the 30 Roj celebrations', () => {
  const calendarIds = listCalendarIds();

  expect(ROJ_CELEBRATIONS).toHaveLength(30);
  expect(ROJ_CELEBRATIONS.map(({ id }) => id).filter(id => calendarIds.includes(id))).toEqual(['behram-roj']);
});

test('does not mark the calendar with a temple that is not followed', () => {
  expect(listCalendarIds()).not.toContain(TEMPLE_ID);
});

test('marks the calendar with a followed temple', () => {
  expect(listCalendarIds({ followedTempleIds: [TEMPLE_ID] })).toContain(TEMPLE_ID);
});

test('ignores an unknown followed temple', () => {
  expect(listCalendarIds({ followedTempleIds: ['unknown'] })).toEqual(listCalendarIds());
});

test('includes Kadmi New Year in another reckoning', () => {
  expect(listCalendarIds({ reckoning: 'fasli' })).toContain('kadmi-navroze');
});

test('omits Kadmi New Year in the Kadmi reckoning, where it is Navroze', () => {
  expect(listCalendarIds({ reckoning: 'kadmi' })).not.toContain('kadmi-navroze');
});

test('finds the form of Muktad that the setting selects', () => {
  expect(findFestivalRule('muktad', { ...DEFAULT_SETTINGS, muktadDayCount: 18 }).durationDays).toBe(18);
});

test('finds no rule for an unknown id', () => {
  expect(findFestivalRule('unknown', DEFAULT_SETTINGS)).toBeUndefined();
});

test.each([
  [1, 'parab-dae-1'],
  [9, 'parab-adar'],
  [17, 'sarosh-roj'],
  [20, 'behram-roj'],
])('selects for Roj %i the Salgreh rule %s', (rojIndex, expectedId) => {
  expect(getSalgrehRule(rojIndex)).toBe(findFestivalRule(expectedId, DEFAULT_SETTINGS));
});

test('gives 15 of the 30 Roj a yearly Salgreh', () => {
  const rules = ROJ_CELEBRATIONS.map((_, index) => getSalgrehRule(index + 1));

  expect(rules.filter(({ kind }) => kind === 'rojEqualsMah')).toHaveLength(15);
});
