import { ValidationError } from 'yup';
import { buildEvent } from '../../../dev/sampleEvents';
import { EVENT_DEFAULTS, parseEventContent } from './eventSchema';

const EVENT = buildEvent();
const GATHA_DAY = { rojIndex: null, mahIndex: null, gathaIndex: 3 };

test('applies the default of each omitted field', () => {
  const input = { id: EVENT.id, title: 'Dinner', type: 'custom', date: '2026-08-15', repeat: 'none' };

  expect(parseEventContent(input)).toEqual({ ...EVENT_DEFAULTS, ...input });
});

test('trims the title', () => {
  expect(parseEventContent({ ...EVENT, title: ' Freny\n' }).title).toBe('Freny');
});

test('drops unknown fields', () => {
  expect(parseEventContent({ ...EVENT, role: 'admin' })).toEqual(EVENT);
});

test.each([
  ['80 Gujarati characters', { title: 'ર'.repeat(80) }],
  ['80 emoji', { title: '🪔'.repeat(80) }],
  ['notes with surrounding white space', { notes: ' one\ntwo ' }],
  ['the sixth Fasli Gatha', { ...GATHA_DAY, gathaIndex: 6, reckoning: 'fasli' }],
  ['a time in a zone', { time: '23:59', timeZone: 'America/Toronto' }],
  ['changed dates', { observanceDateOverrides: { dasmu: '2024-01-01', 'baj-2027-01-19': '2027-01-20' } }],
])('accepts %s unchanged', (_, fields) => {
  expect(parseEventContent({ ...EVENT, ...fields })).toEqual({ ...EVENT, ...fields });
});

test.each([
  ['id', { id: '../other' }],
  ['title', { title: '  ' }],
  ['title', { title: 'a'.repeat(81) }],
  ['title', { title: 5 }],
  ['type', { type: 'party' }],
  ['date', { date: '2023-02-29' }],
  ['date', { date: '1699-12-31' }],
  ['time', { time: '24:00' }],
  ['time', { time: '' }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['rojIndex', { rojIndex: 31 }],
  ['rojIndex', { rojIndex: '3' }],
  ['rojIndex', { mahIndex: null }],
  ['rojIndex', { rojIndex: null, mahIndex: null }],
  ['rojIndex', { gathaIndex: 1 }],
  ['rojIndex', { ...GATHA_DAY, gathaIndex: 6 }],
  ['monthlyRojIndex', { ...GATHA_DAY, repeat: 'monthlyRoj' }],
  ['isBeforeSunrise', { isBeforeSunrise: 'true' }],
  ['reminders', { reminders: [0, 0] }],
  ['reminders', { reminders: [0, 1, 2, 3, 4] }],
  ['reminders', { reminders: null }],
  ['reminders[0]', { reminders: [-1] }],
  ['observanceDateOverrides', { observanceDateOverrides: { party: '2024-01-01' } }],
  ['observanceDateOverrides', { observanceDateOverrides: { 'baj-2027-99-99': '2027-01-01' } }],
  ['observanceDateOverrides', { observanceDateOverrides: { dasmu: 'soon' } }],
])('reports %s for %j', (path, fields) => {
  expect(() => parseEventContent({ ...EVENT, ...fields })).toThrow(expect.objectContaining({ path }));
});

test.each([
  ['titleRequired', { title: ' ' }],
  ['titleTooLong', { title: 'a'.repeat(81) }],
  ['notesTooLong', { notes: 'a'.repeat(501) }],
  ['dateRequired', { date: undefined }],
  ['dateInvalid', { date: '2023-02-29' }],
  ['timeInvalid', { time: '24:00' }],
  ['timeZoneUnknown', { timeZone: 'Mars/Olympus' }],
  ['parsiDayRequired', { mahIndex: null }],
  ['monthlyRojRequired', { ...GATHA_DAY, repeat: 'monthlyRoj' }],
  ['observanceDateInvalid', { observanceDateOverrides: { dasmu: 'soon' } }],
  ['tooManyReminders', { reminders: [0, 1, 2, 3] }],
  ['duplicateReminders', { reminders: [0, 0] }],
])('reports the code %s', (code, fields) => {
  expect(() => parseEventContent({ ...EVENT, ...fields })).toThrow(code);
});

test.each([[null], ['text'], [[]]])('rejects the non-object %j', input => {
  expect(() => parseEventContent(input)).toThrow(ValidationError);
});
