import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { pressButton, pressControl, performAction } from '../../../tests/support/launchApp';
import { buildIcs, readFixture } from '../../../tests/support/transfer';
import { openTransfer } from '../../../tests/support/transferApp';
import { MAX_EVENT_COUNT } from '../../features/events/eventLimits';

async function openImportPreview(text = readFixture('google-style.ics')) {
  const app = await openTransfer();
  app.files.queueFile(text);
  await pressButton(/^Import from a file/);
  await screen.findByText(/events? to add$/);
  return app;
}

async function openRestorePreview(options) {
  const app = await openTransfer(options);
  app.files.queueFile(readFixture('backup-v1.json'));
  await pressButton(/^Restore a backup/);
  await screen.findByText('Backup of 1 August 2024');
  return app;
}

async function prepareBackup() {
  const app = await openTransfer({ events: [buildEvent()] });
  await pressButton(/^Make a backup/);
  await screen.findByText('Now save your backup');
  return app;
}

test('saves a backup under a dated name', async () => {
  const { files } = await prepareBackup();

  await pressButton('Save to files');

  expect(files.savedFiles).toEqual([
    {
      name: 'divo-backup-2024-08-15.json',
      mimeType: 'application/json',
      text: expect.stringContaining('Rustom'),
    },
  ]);
});

test('confirms a saved file', async () => {
  await prepareBackup();

  await pressButton('Save to files');

  expect(screen.getByText('File saved')).toBeVisible();
});

test('a cancelled save can be repeated', async () => {
  const { files } = await prepareBackup();
  files.state.saveOutcome = 'cancelled';

  await pressButton('Save to files');

  expect(screen.getByRole('button', { name: 'Save to files' })).toBeEnabled();
});

test('a cancelled save shows no error', async () => {
  const { files } = await prepareBackup();
  files.state.saveOutcome = 'cancelled';

  await pressButton('Save to files');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('reports a failed save', async () => {
  const { files } = await prepareBackup();
  files.state.saveOutcome = 'failed';

  await pressButton('Save to files');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be written/);
});

test('a cancelled picker leaves the menu open', async () => {
  await openTransfer();

  await pressButton(/^Import from a file/);

  expect(screen.getByRole('button', { name: /^Make a backup/ })).toBeVisible();
});

test('a cancelled picker shows no error', async () => {
  await openTransfer();

  await pressButton(/^Import from a file/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a file that finishes loading after Cancel opens no preview', async () => {
  const { files } = await openTransfer();
  let finishRead;
  files.queueFile('', { readText: () => new Promise(resolve => (finishRead = resolve)) });
  await pressButton(/^Import from a file/);

  await pressButton('Cancel');
  await performAction(() => finishRead(readFixture('google-style.ics')));

  expect(screen.getByRole('button', { name: /^Make a backup/ })).toBeVisible();
});

test('says why a file is refused', async () => {
  const { files } = await openTransfer();
  files.queueFile('', { byteCount: 50_000_000 });

  await pressButton(/^Restore a backup/);

  expect(screen.getByText(/larger than 40 MB/)).toBeVisible();
});

test('offers a backup in place of an export that is too large to import', async () => {
  const { runtime } = await openTransfer();
  const events = Array.from({ length: MAX_EVENT_COUNT + 1 }, () => buildEvent({ repeat: 'none' }));
  await performAction(() => runtime.eventStore.restoreBackup({ events, conflictCopies: [] }, new Set()));
  await pressButton(/^Export a spreadsheet/);
  await screen.findByText(/could not import it again/);

  expect(screen.getByRole('button', { name: 'Make a backup' })).toBeOnTheScreen();
});

test('the import preview says why an event is skipped', async () => {
  await openImportPreview();

  await pressControl('radio', 'Skipped (3)');

  expect(screen.getByText('This event was cancelled.')).toBeVisible();
});

test('Back from a preview returns to the menu', async () => {
  await openImportPreview();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Make a backup/ })).toBeVisible();
});

test('Back from a preview stores nothing', async () => {
  const { getEvents } = await openImportPreview();

  await pressButton('Back');

  expect(getEvents()).toEqual([]);
});

test('a widget link leaves an open preview', async () => {
  const { services } = await openImportPreview();

  await performAction(() => services.links.emit('divo://today'));

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('adds the Roj birthday to yearly events on request', async () => {
  const { getEvents } = await openImportPreview();

  await pressControl('switch', 'Add Roj birthdays');
  await pressButton('Add 3 events');

  await screen.findByText('3 events added');
  expect(getEvents().map(event => event.repeat)).toEqual(['yearlyGregorianAndParsi', 'none', 'none']);
});

test('offers no Roj birthday for a death anniversary', async () => {
  await openImportPreview(
    buildIcs(['SUMMARY:Papa death anniversary', 'DTSTART;VALUE=DATE:20100123', 'RRULE:FREQ=YEARLY']),
  );

  expect(screen.queryByRole('switch', { name: 'Add Roj birthdays' })).toBeNull();
});

test('offers no Roj birthday for a birthday with no year', async () => {
  await openImportPreview(readFixture('apple-style.ics'));

  expect(screen.queryByRole('switch', { name: 'Add Roj birthdays' })).toBeNull();
});

test('adds the usual reminders only to events that have none', async () => {
  const { getEvents } = await openImportPreview();

  await pressControl('switch', 'Add your usual reminders');
  await pressButton('Add 3 events');

  await screen.findByText('3 events added');
  expect(getEvents().map(event => event.reminders)).toEqual([[900], [60], [780, 0]]);
});

test('reports a failed write', async () => {
  const { services } = await openImportPreview();
  services.storage.failures.write = true;

  await pressButton('Add 3 events');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Saving did not finish/);
});

test('a failed write keeps the preview open for another try', async () => {
  const { services } = await openImportPreview();
  services.storage.failures.write = true;

  await pressButton('Add 3 events');
  await screen.findByRole('alert');

  expect(screen.getByRole('button', { name: 'Add 3 events' })).toBeEnabled();
});

test('the restore preview lists each kind of change', async () => {
  await openRestorePreview();

  expect(
    screen.getByText('3 events to add 2 reminder choices to add 1 fire temple to follow 1 setting to change'),
  ).toBeVisible();
});

test('a restore keeps the events of this phone', async () => {
  const { getEvents } = await openRestorePreview({ events: [buildEvent()] });

  await pressButton('Restore');

  expect(getEvents().map(event => event.title)).toEqual([
    'Rustom',
    'Freny Mistry',
    'Homi Daruwalla',
    'ઝરીનની નવજોત',
  ]);
});

test('a restore replaces a default setting, and keeps one that was chosen on this phone', async () => {
  const { runtime } = await openRestorePreview();

  await pressButton('Restore');

  expect(runtime.settingsStore.getState()).toMatchObject({ muktadDayCount: 18, city: { name: 'Mumbai' } });
});

describe('events that differ from the backup', () => {
  const EDITED_EVENTS = JSON.parse(readFixture('backup-v1.json'))
    .events.slice(0, 2)
    .map(({ id, title }) => buildEvent({ id, title: `${title} edited` }));
  const getFirstEventOption = name =>
    within(screen.getByLabelText('Freny Mistry edited')).getByRole('radio', { name });
  const listFirstTitles = events => events.slice(0, 2).map(({ title }) => title);

  test("keep the phone's version by default", async () => {
    const { getEvents } = await openRestorePreview({ events: EDITED_EVENTS });

    await pressButton('Restore');

    expect(listFirstTitles(getEvents())).toEqual(['Freny Mistry edited', 'Homi Daruwalla edited']);
  });

  test("take the backup's version where the user chooses it", async () => {
    const { getEvents } = await openRestorePreview({ events: EDITED_EVENTS });

    await performAction(() => void fireEvent.press(getFirstEventOption('In the backup')));
    await pressButton('Restore');

    expect(listFirstTitles(getEvents())).toEqual(['Freny Mistry', 'Homi Daruwalla edited']);
  });

  test("can all take the backup's version with one switch", async () => {
    const { getEvents } = await openRestorePreview({ events: EDITED_EVENTS });

    await pressControl('switch', 'Use the backup for all of them');
    await pressButton('Restore');

    expect(listFirstTitles(getEvents())).toEqual(['Freny Mistry', 'Homi Daruwalla']);
  });

  test('appear in the preview when they are stored while it is open', async () => {
    const { runtime } = await openRestorePreview();

    await performAction(() => runtime.eventStore.saveEvents(EDITED_EVENTS));

    expect(getFirstEventOption('On this phone')).toBeChecked();
  });
});
