import fc from 'fast-check';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { APIA, LONDON } from '../../tests/support/cities';
import { eventArbitrary, readFixture } from '../../tests/support/transfer';
import { parseEventContent } from '../features/events/eventSchema';
import { listDifferingPreferences } from '../features/transfer/backup/mergeSettings';
import { createTaskDependencies } from '../store/taskDependencies';
import { NAME_SCRIPTS, RECKONINGS } from '../types/calendar';
import { THEME_PREFERENCES } from '../types/settings';
import { GAH_IDS } from '../types/times';
import { buildExportFile } from './exportFiles';
import { applyImport, applyRestore, previewImport, previewRestore } from './importFiles';

const CONTROL = { onProgress() {}, signal: new AbortController().signal };
const MAX_BYTE_COUNT = 20 * 1024 * 1024;

const settingsArbitrary = fc.record({
  city: fc.constantFrom(APIA, { ...LONDON, region: 'England' }),
  hasChosenCity: fc.constant(true),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  reckoning: fc.constantFrom(...RECKONINGS),
  muktadDayCount: fc.constantFrom(10, 18),
  nameScript: fc.constantFrom(...NAME_SCRIPTS),
  readerTextScale: fc.constantFrom(0.85, 1, 1.8),
  notificationsEnabled: fc.boolean(),
  defaultReminderMinutes: fc.nat(10_080),
  gahAlertIds: fc.subarray([...GAH_IDS]),
  festivalReminders: fc.subarray([
    { festivalId: 'navroze', enabled: true, minutesBefore: 0 },
    { festivalId: 'iranshah-atash-behram-udvada', enabled: false, minutesBefore: 780 },
  ]),
  followedTempleIds: fc.subarray(['iranshah-atash-behram-udvada']),
});

async function createPhone({ settings, events = [], now } = {}) {
  const dependencies = createTaskDependencies(createFakeServices({ now }));
  await Promise.all([dependencies.settingsStore.loadState(), dependencies.eventStore.loadState()]);
  await dependencies.settingsStore.updateState({ ...settings });
  await dependencies.eventStore.saveEvents(events);
  return dependencies;
}

function buildPickedFile(text, overrides) {
  return { name: 'file', byteCount: null, readText: async () => text, ...overrides };
}

async function restoreBackup(phone, { text }) {
  const plan = await previewRestore(phone, buildPickedFile(text), CONTROL);
  await applyRestore(phone, plan, listDifferingPreferences(phone.settingsStore.getState(), plan.settings));
}

test('a backup restored on a new phone loses no event, reminder choice or setting', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(eventArbitrary, { selector: event => event.id }),
      settingsArbitrary,
      async (events, settings) => {
        const oldPhone = await createPhone({ settings, events });
        const newPhone = await createPhone();

        await restoreBackup(newPhone, await buildExportFile(oldPhone, 'backup', CONTROL));

        expect(newPhone.eventStore.getState().events.map(parseEventContent)).toEqual(events);
        expect(newPhone.settingsStore.getState()).toEqual(oldPhone.settingsStore.getState());
      },
    ),
  );
});

test('a restored event keeps its edit time, so that it never outranks a later edit', async () => {
  const phone = await createPhone();

  await restoreBackup(phone, { text: readFixture('backup-v1.json') });

  expect(phone.eventStore.getState().events[0].updatedAt).toBe('2024-03-02T09:15:00.000Z');
});

test('a restore keeps an edit that was stored while its preview was open', async () => {
  const phone = await createPhone();
  const plan = await previewRestore(phone, buildPickedFile(readFixture('backup-v1.json')), CONTROL);
  await phone.eventStore.saveEvents([parseEventContent({ ...plan.items[0].event, title: 'Edited' })]);

  await applyRestore(phone, plan, []);

  expect(phone.eventStore.getState().events[0].title).toBe('Edited');
});

test('an import keeps an event that was stored while its preview was open', async () => {
  const phone = await createPhone();
  const plan = await previewImport(phone, buildPickedFile(readFixture('google-style.ics')), CONTROL);
  await phone.eventStore.saveEvents([{ ...plan.additions[0].event, title: 'Edited' }]);

  await applyImport(phone, plan, { rojRepeatIds: new Set(), defaultReminderIds: new Set() });

  expect(phone.eventStore.getState().events[0].title).toBe('Edited');
});

describe.each([previewImport, previewRestore])('%p', previewFile => {
  const failRead = () => Promise.reject(new Error('read failed'));

  test.each([
    [
      'a file over 20 MB without reading it',
      { byteCount: MAX_BYTE_COUNT + 1, readText: failRead },
      'tooLarge',
    ],
    [
      'a file over 20 MB of unreported size',
      { readText: async () => 'a'.repeat(MAX_BYTE_COUNT + 1) },
      'tooLarge',
    ],
    ['a zip archive', { name: 'calendars.ical.zip' }, 'zipArchive'],
    ['a file that cannot be read', { readText: failRead }, 'unreadable'],
  ])('refuses %s', async (_, overrides, reason) => {
    await expect(previewFile(await createPhone(), buildPickedFile('', overrides), CONTROL)).rejects.toThrow(
      reason,
    );
  });
});
