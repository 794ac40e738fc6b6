import { buildEvent } from '../../../../dev/sampleEvents';
import { finishJob, NOW_MS, readFixture } from '../../../../tests/support/transfer';
import { EVENT_DEFAULTS } from '../../events/eventSchema';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { LIST_NAMES } from '../../../types/localLists';
import { parseBackup, serializeBackup } from './backupFile';

const FIXTURE_TEXT = readFixture('backup-v1.json');
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const EVENT = buildEvent();

function createBackup(events, conflictCopies = []) {
  const lists = Object.fromEntries(LIST_NAMES.map(name => [name, []]));
  return finishJob(serializeBackup({ events, conflictCopies, settings: DEFAULT_SETTINGS, lists }, NOW_MS));
}

function openBackup(text) {
  return finishJob(parseBackup(text));
}

function editFixture(changes) {
  return JSON.stringify({ ...FIXTURE, ...changes });
}

test('keeps every setting of a version 1 backup, and adds the language', () => {
  expect(openBackup(FIXTURE_TEXT).settings).toMatchObject({ ...FIXTURE.settings, language: 'en' });
});

test('keeps the whole content of every event of a version 1 backup', () => {
  const expectedEvents = FIXTURE.events.map(({ updatedAt, ...content }) => ({
    ...EVENT_DEFAULTS,
    ...content,
  }));

  expect(openBackup(FIXTURE_TEXT).events).toEqual(expectedEvents);
});

test('writes format version 2', () => {
  expect(JSON.parse(createBackup([]))).toMatchObject({ version: 2, settings: { language: 'en' } });
});

test('opens a backup that an editor saved with a byte order mark', () => {
  expect(openBackup(`\uFEFF${FIXTURE_TEXT}`)).toEqual(openBackup(FIXTURE_TEXT));
});

test('a backup holds no account id', () => {
  const event = { ...EVENT, ownerId: 'account-123' };

  expect(createBackup([event], [{ ...event, originalEventId: EVENT.id }])).not.toMatch(/ownerId|account-123/);
});

test('lists a conflict copy with an invalid originalEventId as unreadable', () => {
  const conflictCopies = [{ ...EVENT, title: 'Broken', originalEventId: 7 }];

  expect(openBackup(editFixture({ conflictCopies }))).toMatchObject({
    conflictCopies: [],
    unreadableTitles: ['Broken'],
  });
});

test('lists invalid events and reads the others', () => {
  const events = [{ ...EVENT, title: 'Broken', date: '2023-02-29' }, null, EVENT];

  expect(openBackup(editFixture({ events }))).toMatchObject({
    events: [EVENT],
    unreadableTitles: ['Broken', ''],
  });
});

test.each([
  ['an empty file', '', 'notBackup'],
  ['a calendar file', readFixture('google-style.ics'), 'notBackup'],
  ['the JSON of another app', '{"version":1,"events":[]}', 'notBackup'],
  ['a truncated backup', FIXTURE_TEXT.slice(0, -20), 'damagedBackup'],
  [
    'invalid settings',
    editFixture({ settings: { ...DEFAULT_SETTINGS, reckoning: 'lunar' } }),
    'damagedBackup',
  ],
  ['missing settings', editFixture({ settings: undefined }), 'damagedBackup'],
  ['a missing version', editFixture({ version: undefined }), 'damagedBackup'],
  ['a missing event list', editFixture({ events: undefined }), 'damagedBackup'],
  ['a later format version', editFixture({ version: 3 }), 'newerBackup'],
])('refuses %s', (_, text, reason) => {
  expect(() => openBackup(text)).toThrow(reason);
});

test.each([
  [
    'a million temple ids',
    () => ({ settings: { ...FIXTURE.settings, followedTempleIds: Array(1e6).fill('a') } }),
  ],
  [
    '1,001 festival reminders',
    () => ({ settings: { ...FIXTURE.settings, festivalReminders: Array(1_001).fill({}) } }),
  ],
  ['1,001 unknown settings', () => ({ settings: { ...FIXTURE.settings, ...Array(1_001).fill(0) } })],
  ['20,001 events', () => ({ events: Array(20_001).fill({}) })],
  ['20,001 conflict copies', () => ({ conflictCopies: Array(20_001).fill({}) })],
  ['two million values inside one event', () => ({ events: [{ reminders: Array(2e6).fill(0) }] })],
])('refuses a backup with %s', (_, buildChanges) => {
  expect(() => openBackup(editFixture(buildChanges()))).toThrow('tooManyEntries');
});

test.each([
  ['too many events', 20_001, '', 'tooManyEntries'],
  ['too many bytes', 20_000, '🪔'.repeat(500), 'tooLarge'],
])('writes no backup with %s to restore', (_, eventCount, notes, reason) => {
  expect(() => createBackup(Array(eventCount).fill({ ...EVENT, notes }))).toThrow(reason);
});
