import fc from 'fast-check';
import { buildEvent, buildSampleEvents } from '../../../../dev/sampleEvents';
import { eventArbitrary, finishJob, NOW_MS, readFixture } from '../../../../tests/support/transfer';
import { EventLimitError } from '../../events/eventLimits';
import { EVENT_DEFAULTS } from '../../events/eventSchema';
import { DEFAULT_SETTINGS } from '../../settings/settingsSchema';
import { serializeBackup } from './backupFile';
import { planRestore } from './planRestore';

const FIXTURE_TEXT = readFixture('backup-v1.json');
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const EVENT = { ...buildEvent(), updatedAt: '2024-05-01T00:00:00.000Z' };

function createBackup(events) {
  return finishJob(serializeBackup(events, DEFAULT_SETTINGS, NOW_MS));
}

function openBackup(text, storedEvents = []) {
  return finishJob(planRestore(text, storedEvents));
}

function editFixture(changes) {
  return JSON.stringify({ ...FIXTURE, ...changes });
}

test('opens a backup of format version 1', () => {
  expect(openBackup(FIXTURE_TEXT)).toMatchObject({
    settings: {
      city: { name: 'London' },
      muktadDayCount: 18,
      festivalReminders: [{ festivalId: 'navroze' }],
    },
    items: [
      {
        action: 'add',
        event: {
          title: 'Freny Mistry',
          reckoning: 'shenshai',
          rojIndex: 24,
          mahIndex: 11,
          isBeforeSunrise: true,
          isYearKnown: true,
          time: null,
        },
      },
      {
        action: 'add',
        event: { type: 'remembrance', observanceDateOverrides: { 'baj-2025-01-19': '2025-01-21' } },
      },
      {
        action: 'add',
        event: { title: 'ઝરીનની નવજોત', time: '18:30', timeZone: 'Asia/Kolkata', isBeforeSunrise: false },
      },
    ],
    unreadableTitles: [],
  });
});

test('keeps every setting of a version 1 backup, and adds the language', () => {
  expect(openBackup(FIXTURE_TEXT).settings).toMatchObject({ ...FIXTURE.settings, language: 'en' });
});

test('keeps every field of every event of a version 1 backup', () => {
  const events = openBackup(FIXTURE_TEXT).items.map(({ event }) => event);

  expect(events).toEqual(FIXTURE.events.map(event => ({ ...EVENT_DEFAULTS, ...event })));
});

test('writes format version 2', () => {
  expect(JSON.parse(createBackup([]))).toMatchObject({ version: 2, settings: { language: 'en' } });
});

test('opens a backup that an editor saved with a byte order mark', () => {
  expect(openBackup(`\uFEFF${FIXTURE_TEXT}`)).toEqual(openBackup(FIXTURE_TEXT));
});

test('a backup holds no account id', () => {
  expect(createBackup([{ ...EVENT, ownerId: 'account-123' }])).not.toMatch(/ownerId|account-123/);
});

test('a backup changes no event on the phone that made it', () => {
  fc.assert(
    fc.property(eventArbitrary, content => {
      const events = [{ ...content, updatedAt: EVENT.updatedAt }];

      expect(openBackup(createBackup(events), events).items[0].action).toBe('keepIdentical');
    }),
  );
});

test.each([
  ['2024-04-01T00:00:00.000Z', 'update'],
  ['2024-05-01T00:00:00.000Z', 'keepNewer'],
  ['2024-06-01T00:00:00.000Z', 'keepNewer'],
])('a backup edit of 1 May against a stored edit of %s gives %s', (updatedAt, expectedAction) => {
  const { items } = openBackup(createBackup([EVENT]), [{ ...EVENT, title: 'Edited', updatedAt }]);

  expect(items[0].action).toBe(expectedAction);
});

test('lists invalid events and reads the others', () => {
  const events = [{ ...EVENT, title: 'Broken', date: '2023-02-29' }, null, EVENT];

  expect(openBackup(editFixture({ events }))).toMatchObject({
    items: [{ event: EVENT }],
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

test('refuses a backup that would exceed the event limit', () => {
  expect(() => openBackup(FIXTURE_TEXT, buildSampleEvents(9_998))).toThrow(EventLimitError);
});
