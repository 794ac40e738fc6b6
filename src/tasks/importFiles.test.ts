import fc from 'fast-check';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildSampleEvents } from '../../dev/sampleEvents';
import { buildSampleWorkbook } from '../../dev/sampleWorkbook';
import { APIA, LONDON } from '../../tests/support/cities';
import { buildPickedFile, exportBackup, JOB_CONTROL, restoreBackup } from '../../tests/support/fileActions';
import { eventArbitrary, readFixture } from '../../tests/support/transfer';
import { EventLimitError } from '../features/events/eventLimits';
import { parseEventContent } from '../features/events/eventSchema';
import { buildDefaultChoices } from '../features/transfer/import/importChoices';
import { createTaskDependencies } from '../store/taskDependencies';
import { NAME_SCRIPTS, RECKONINGS } from '../types/calendar';
import { THEME_PREFERENCES } from '../types/settings';
import { GAH_IDS } from '../types/times';
import { buildExportFile } from './exportFiles';
import { applyImport, applyRestore, previewImport, previewRestore } from './importFiles';

const LARGE_FILE_TIMEOUT_MS = 60_000;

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

test('a backup restored on a new phone loses no event', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(eventArbitrary, { selector: event => event.id }), async events => {
      const oldPhone = await createPhone({ events });
      const newPhone = await createPhone();

      await restoreBackup(newPhone, await exportBackup(oldPhone));

      expect(newPhone.eventStore.getState().events.map(parseEventContent)).toEqual(events);
    }),
    { seed: 1394 },
  );
});

test('a backup restored on a new phone loses no setting', async () => {
  await fc.assert(
    fc.asyncProperty(settingsArbitrary, async settings => {
      const oldPhone = await createPhone({ settings });
      const newPhone = await createPhone();

      await restoreBackup(newPhone, await exportBackup(oldPhone));

      expect(newPhone.settingsStore.getState()).toEqual(oldPhone.settingsStore.getState());
    }),
    { seed: 1394 },
  );
});

test(
  'restores a backup of 10,000 events with the longest titles and notes',
  async () => {
    const longestText = { title: '🪔'.repeat(80), notes: '🪔'.repeat(500) };
    const oldPhone = await createPhone({
      events: buildSampleEvents(10_000).map(event => ({ ...event, ...longestText })),
    });
    const newPhone = await createPhone();

    await restoreBackup(newPhone, await exportBackup(oldPhone));

    expect(newPhone.eventStore.getState().events).toHaveLength(10_000);
  },
  LARGE_FILE_TIMEOUT_MS,
);

test('an empty phone takes the backup of a phone that sync took past the event limit', async () => {
  const { eventStore } = await createPhone();

  await eventStore.restoreBackup({ events: buildSampleEvents(10_001), conflictCopies: [] }, new Set());

  expect(eventStore.getState().events).toHaveLength(10_001);
});

test("refuses a backup that would exceed the event limit together with the phone's own events", async () => {
  const phone = await createPhone({ events: buildSampleEvents(9_998) });

  await expect(
    previewRestore(phone, buildPickedFile(readFixture('backup-v1.json')), JOB_CONTROL),
  ).rejects.toThrow(EventLimitError);
});

test('a restore keeps an edit that was stored while its preview was open', async () => {
  const phone = await createPhone();
  const backup = await previewRestore(phone, buildPickedFile(readFixture('backup-v1.json')), JOB_CONTROL);
  await phone.eventStore.saveEvents([{ ...backup.events[0], title: 'Edited' }]);

  await applyRestore(phone, backup, { preferenceKeys: [], replacedIds: [] });

  expect(phone.eventStore.getState().events[0].title).toBe('Edited');
});

test('an import keeps an event that was stored while its preview was open', async () => {
  const phone = await createPhone();
  const plan = await previewImport(phone, buildPickedFile(readFixture('google-style.ics')), JOB_CONTROL);
  await phone.eventStore.saveEvents([{ ...plan.additions[0].event, title: 'Edited' }]);

  await applyImport(phone, plan, buildDefaultChoices(plan));

  expect(phone.eventStore.getState().events[0].title).toBe('Edited');
});

describe.each(['events', 'spreadsheet'])('an export of %s', kind => {
  test('imports as the same events', async () => {
    const events = buildSampleEvents(200);
    const { text } = await buildExportFile(await createPhone({ events }), kind, JOB_CONTROL);

    const plan = await previewImport(await createPhone(), buildPickedFile(text), JOB_CONTROL);

    expect(plan.additions.map(({ event }) => event)).toEqual(events);
  });

  test('is refused when it has more events than an import takes', async () => {
    const phone = await createPhone();
    await phone.eventStore.restoreBackup(
      { events: buildSampleEvents(10_001), conflictCopies: [] },
      new Set(),
    );

    await expect(buildExportFile(phone, kind, JOB_CONTROL)).rejects.toThrow('exportTooLarge');
  });
});

test('recognizes a workbook whose name has no extension', async () => {
  const bytes = buildSampleWorkbook({
    Dates: [
      ['Name', 'Born'],
      ['Mani', '3 May 1950'],
    ],
  });
  const file = buildPickedFile(Buffer.from(bytes).toString(), { readBytes: async () => bytes });

  expect((await previewImport(await createPhone(), file, JOB_CONTROL)).additions).toHaveLength(1);
});

test('a restore refuses a zip archive', async () => {
  const file = buildPickedFile('', { name: 'backup.zip' });

  await expect(previewRestore(await createPhone(), file, JOB_CONTROL)).rejects.toThrow('zipArchive');
});

describe.each([previewImport, previewRestore])('%p', previewFile => {
  const maxMegabytes = 40;
  const byteCount = maxMegabytes * 1024 * 1024 + 1;
  const failRead = () => Promise.reject(new Error('read failed'));

  test.each([
    [`a file over ${maxMegabytes} MB without reading it`, { byteCount, readText: failRead }, 'tooLarge'],
    [
      `a file over ${maxMegabytes} MB of unreported size`,
      { readText: async () => 'a'.repeat(byteCount) },
      'tooLarge',
    ],
    ['a file that cannot be read', { readText: failRead }, 'unreadable'],
  ])('refuses %s', async (_, overrides, reason) => {
    await expect(
      previewFile(await createPhone(), buildPickedFile('', overrides), JOB_CONTROL),
    ).rejects.toThrow(reason);
  });
});
