import { buildEvent } from '../../../../dev/sampleEvents';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { buildIcs } from '../../../../tests/support/transfer';
import { isSelectedByDefault } from './importChoices';

const HEADER = 'Name,Occasion,Date,Roj,Mah\n';
const SOLI = buildEvent({
  title: 'Soli',
  date: '1951-07-23',
  repeat: 'yearlyGregorianAndParsi',
  notes: 'Call',
});

test.each([
  ['Birthday,23 Jul 51', '1951-07-23'],
  ['Birthday,23 Jul 15', '2015-07-23'],
  ['Death,23 Dec 24', '1924-12-23'],
  ['Navjote,23 Dec 25', '2025-12-23'],
])('reads the two-digit year of %s as %s', (cells, expectedDate) => {
  expect(importEvents(`${HEADER}Soli,${cells}`)[0].date).toBe(expectedDate);
});

test('does not trust a birthday in the current year', () => {
  expect(buildPlan(`${HEADER}Ava,Birthday,2024-03-21`).additions[0].unconfirmedYear).toBe(2024);
});

test('a Roj that falls on the date confirms its year, and gives its reckoning', () => {
  expect(importEvents(`${HEADER}Ava,Birthday,2024-07-16,Hormazd,Farvardin`)).toMatchObject([
    { isYearKnown: true, reckoning: 'kadmi' },
  ]);
});

test('asks about sunrise for a Baj that it works out from a date', () => {
  expect(buildPlan(`${HEADER}Jal,Death,2006-01-17`).additions[0].adjustments).toEqual([
    'assumedAfterSunrise',
  ]);
});

test.each([
  ['a single event that is over', buildIcs(['SUMMARY:Dentist', 'DTSTART:20240814'])],
  ['a likely duplicate of a stored event', `${HEADER}Soli’s Birthday,,1951-07-23`],
  ['an event whose Roj does not fall on its date', `${HEADER}Jal,Death,2006-01-17,Adar,Adar`],
])('%s starts unticked', (_, text) => {
  expect(buildPlan(text, { existingEvents: [SOLI] }).additions.map(isSelectedByDefault)).toEqual([false]);
});

test('of two likely duplicates in a file, the first starts ticked', () => {
  const { additions } = buildPlan(`${HEADER}Soli,Birthday,1951-07-23\nSoli Kaka,Birthday,23 July`);

  expect(additions.map(isSelectedByDefault)).toEqual([true, false]);
});

test('a spreadsheet adds and changes nothing when it is imported again years later', () => {
  const text = `${HEADER}Soli,Birthday,1951-07-23\nBanoo,Birthday,9 Sep\nJal,Baj,,Adar,Dae`;

  expect(buildPlan(text, { existingEvents: importEvents(text), today: '2031-01-01' })).toMatchObject({
    additions: [],
    differences: [],
  });
});

test('another date for a stored name changes only the date and its Roj', () => {
  const { differences } = buildPlan(`${HEADER}Soli,Birthday,1951-07-24`, { existingEvents: [SOLI] });

  expect(differences[0].fileVersion).toEqual({ ...SOLI, date: '1951-07-24', rojIndex: SOLI.rojIndex + 1 });
});

test('a namesake is a new event when the file also has the stored one', () => {
  const text = `${HEADER}Soli,Birthday,1951-07-23\nSoli,Birthday,2012-02-03`;

  expect(importEvents(text, { existingEvents: [SOLI] })).toMatchObject([{ date: '2012-02-03' }]);
});
