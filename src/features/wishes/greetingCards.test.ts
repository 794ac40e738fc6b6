import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { listDayOccurrences } from '../agenda/occurrences';
import { buildDateRange } from '../calendar/isoDate';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { buildDayCard, buildEventCard } from './greetingCards';

function buildCardOn(date, reckoning = 'shenshai') {
  const [day] = listDayOccurrences(buildDateRange(date, 1), [], { ...DEFAULT_SETTINGS, reckoning });
  return buildDayCard(day, reckoning, ENGLISH);
}

function buildCardFor(fields, { basis = 'gregorian', name = 'Freny' } = {}) {
  return buildEventCard(
    { kind: 'event', date: '2024-08-16', event: buildEvent(fields), basis },
    name,
    ENGLISH,
  );
}

test('the card of an ordinary day names its Roj', () => {
  expect(buildCardOn('2024-08-16')).toMatchObject({
    name: 'Roj Bahman',
    parsiDateText: 'Mah Farvardin · 1394 YZ',
  });
});

test('the card of a solemn day has its summary in place of a greeting', () => {
  expect(buildCardOn('2024-08-13')).toMatchObject({ name: 'Muktad', greeting: 'Welcoming the departed' });
});

test('a card names a reckoning other than Shenshai', () => {
  expect(buildCardOn('2024-08-16', 'kadmi').message).toBe(
    'Friday, 16 August 2024 · Roj Bahman, Mah Ardibehesht, 1394 YZ (Kadmi)',
  );
});

test.each([
  ['birthday', 'gregorian', 'Happy birthday, Freny!'],
  ['birthday', 'parsi', 'Happy Roj birthday, Freny!'],
  ['anniversary', 'parsi', 'Happy anniversary, Freny!'],
  ['navjote', 'first', 'Navjote Mubarak, Freny!'],
])('a %s with the basis %s sends "%s"', (type, basis, expectedMessage) => {
  expect(buildCardFor({ type }, { basis }).message).toBe(expectedMessage);
});

test('a card with no name sends only the greeting', () => {
  expect(buildCardFor({ type: 'birthday' }, { name: '' }).message).toBe('Happy birthday!');
});

test('an event card has the Roj of the event’s own reckoning', () => {
  expect(buildCardFor({ reckoning: 'kadmi' }).parsiDateText).toBe(
    'Roj Bahman, Mah Ardibehesht, 1394 YZ (Kadmi)',
  );
});

test.each(['remembrance', 'custom'])('a %s event has no card', type => {
  expect(buildCardFor({ type })).toBeNull();
});
