import { buildEvent } from '../../../dev/sampleEvents';
import { LONDON, TROMSO } from '../../../tests/support/cities';
import { buildAgiaryTimetable } from '../../../tests/support/timetables';
import { ENGLISH } from '../../../tests/support/translators';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { computeSunTimes } from '../times/sunTimes';
import { countPages } from './printPeriod';
import { buildWallCalendar } from './wallCalendar';

const OPTIONS = {
  ...DEFAULT_SETTINGS,
  unit: 'month',
  date: '2024-08-15',
  paper: 'a4',
  events: [],
  hourFormat: '24h',
  getSunTimes: computeSunTimes,
  t: ENGLISH,
};

const buildMarkup = overrides => buildWallCalendar({ ...OPTIONS, ...overrides }).body.markup;
const removeTags = markup => markup.replace(/(<[^>]*>|\s)+/g, ' ').trim();
const buildText = overrides => removeTags(buildMarkup(overrides));

function buildCellMarkup(date, overrides) {
  return buildMarkup({ date, ...overrides }).match(new RegExp(`<div data-date="${date}".*?</div>`, 's'))[0];
}

const buildCellText = (date, overrides) => removeTags(buildCellMarkup(date, overrides));

function buildEventsOnOneDay(count) {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ title: `Cousin ${index + 1}`, date: '1964-08-16', repeat: 'yearlyGregorian' }),
  );
}

test.each([
  { unit: 'month', reckoning: 'shenshai', expected: ['August 2024', 'August 2024', 1] },
  { unit: 'year', reckoning: 'shenshai', expected: ['January 2024', 'December 2024', 12] },
  { unit: 'parsiYear', reckoning: 'shenshai', expected: ['August 2024', 'August 2025', 13] },
  { unit: 'parsiYear', reckoning: 'fasli', expected: ['March 2024', 'March 2025', 13] },
])('a $reckoning $unit has the first page, last page and page count $expected', ({ expected, ...period }) => {
  const titles = buildMarkup(period).match(/(?<=<h1>).*(?=<\/h1>)/g);

  expect([titles[0], titles.at(-1), titles.length]).toEqual(expected);
});

test('a Parsi year that begins on the first of a month has 12 pages', () => {
  expect(countPages({ unit: 'parsiYear', date: '2081-09-01', reckoning: 'shenshai' })).toBe(12);
});

test.each([
  ['2024-08-18', '18 Shehrevar'],
  ['2024-08-15', '15 Hormazd Mah Farvardin Navroze'],
  ['2024-08-10', '10 Ahunavad Gathas Hamaspathmaidyem Gahambar Day 1 of 5 Muktad Day 6 of 10'],
  ['2025-03-13', '13 Hormazd Mah Avan Second Havan begins'],
])('the cell of %s reads "%s"', (date, expectedText) => {
  expect(buildCellText(date)).toBe(expectedText);
});

test.each([
  ['2024-08-04', 'amas'],
  ['2024-08-16', 'anRoja'],
  ['2024-08-17', 'agiaryDay'],
  ['2024-08-19', 'poonam'],
])('the cell of %s has the symbol %s', (date, symbolId) => {
  expect(buildCellMarkup(date).match(/(?<=class="symbol )\w+/g)).toEqual([symbolId]);
});

test.each([
  ['2024-08-14', 'solemn'],
  ['2024-08-15', 'joyful'],
  ['2024-08-25', 'ordinary'],
])('with the 18-day Muktad, the cell of %s is %s', (date, expectedMood) => {
  expect(buildCellMarkup(date, { muktadDayCount: 18 })).toContain(`class="${expectedMood}"`);
});

test("prints a ceremony's own time", () => {
  const ceremonyDetails = { dasmu: { time: '10:30' } };
  const events = [
    buildEvent({
      title: 'Homi',
      type: 'remembrance',
      date: '2024-08-09',
      repeat: 'yearlyParsi',
      ceremonyDetails,
    }),
  ];

  expect(buildCellText('2024-08-18', { events })).toBe('18 Shehrevar Homi Dasmu · 10:30');
});

test('names a followed Salgreh', () => {
  const followedTempleIds = ['iranshah-atash-behram-udvada'];

  expect(buildCellText('2025-04-20', { followedTempleIds })).toContain('Iranshah Atash Behram Salgreh');
});

test('prints an event without its age or notes', () => {
  const events = [
    buildEvent({ title: 'Freny', date: '1964-08-18', repeat: 'yearlyGregorian', notes: 'Gift' }),
  ];

  expect(buildCellText('2024-08-18', { events })).toBe('18 Shehrevar Freny Birthday');
});

test('moves the events that do not fit their cell to a footnote', () => {
  expect(buildText({ events: buildEventsOnOneDay(20) })).toMatch(
    /Cousin 1 Birthday .* listed below .* 16 Aug .* Cousin 20 \(Birthday\)/,
  );
});

test('counts the events that do not fit the page', () => {
  const text = buildCellText('2024-08-16', { events: buildEventsOnOneDay(500) });

  expect(text).toContain(`+${500 - text.match(/Cousin/g).length} listed at the end`);
});

test('prints every event of a day that does not fit the page', () => {
  const events = buildEventsOnOneDay(500);

  expect(buildText({ events }).match(/Cousin \d+/g)).toEqual(events.map(({ title }) => title));
});

test('lists the events that do not fit their page after the last month', () => {
  expect(buildText({ unit: 'year', events: buildEventsOnOneDay(500) })).toMatch(
    /December 2024 .* More dates in August 2024 16 Aug Cousin/,
  );
});

test('the Geh table follows the timetable', () => {
  expect(buildText({ timetable: buildAgiaryTimetable(OPTIONS.city) })).toContain(
    'Second Havan / Rapithwin 12:40 12:40 12:40 12:40 12:40',
  );
});

test('the Geh table has a column for the day on which the clocks change', () => {
  expect(buildText({ city: LONDON, date: '2027-03-01' })).toContain(
    'London 1 Mar 8 Mar 15 Mar 22 Mar 28 Mar 29 Mar',
  );
});

test('the Geh table marks and explains a time that fell back to the sun', () => {
  const timetable = buildAgiaryTimetable(LONDON, { uzirinMinuteOfDay: 18 * 60 });

  expect(buildText({ city: LONDON, date: '2026-12-01', timetable })).toMatch(
    /\* By the sun.* Uzirin 14:50\* /,
  );
});

test('a month of polar days says that it has no sun times', () => {
  expect(buildText({ city: TROMSO, date: '2026-06-01' })).toContain('Sun times unavailable');
});
