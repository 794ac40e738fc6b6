import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { enterText, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';
import { buildIcs } from '../../../tests/support/transfer';
import { openTransfer } from '../../../tests/support/transferApp';

const FAMILY_TEXT = 'Name,Birthday\nSoli,23/07/1951\nMani,14/02/1955';

async function importFile(text, options) {
  const app = await openTransfer(options);
  app.files.queueFile(text);
  await pressButton(/^Import from a file/);
  await screen.findByText('Import dates');
  return app;
}

async function confirmImport(label) {
  await screen.findByRole('button', { name: label });
  await pressButton(label);
  await screen.findByText(/^\d+ events? (added|saved)$/);
}

test('a spreadsheet gets Roj birthdays and reminders with no further tap', async () => {
  const { getEvents } = await importFile(FAMILY_TEXT);

  await confirmImport('Add 2 events');

  expect(getEvents()).toMatchObject(
    Array(2).fill({ repeat: 'yearlyGregorianAndParsi', reminders: [780, 0] }),
  );
});

test('an unticked event is not added', async () => {
  const { getEvents } = await importFile(FAMILY_TEXT);

  await pressControl('checkbox', /^Soli/);
  await confirmImport('Add 1 event');

  expect(getEvents()).toMatchObject([{ title: 'Mani' }]);
});

test('a correction gives the type, the year, the side of sunrise and the Roj repeat', async () => {
  const { getEvents } = await importFile(buildIcs(['SUMMARY:Pesi', 'DTSTART:20090627', 'RRULE:FREQ=YEARLY']));

  await pressButton('Correct Pesi');
  await pressControl('radio', 'Birthday');
  await pressButton('Yes, it is 2009');
  await pressControl('switch', /sunrise/);
  await pressControl('switch', 'Also keep its Roj');
  await pressButton('Done');
  await confirmImport('Add 1 event');

  expect(getEvents()).toMatchObject([
    { type: 'birthday', date: '2009-06-27', isBeforeSunrise: true, repeat: 'yearlyGregorianAndParsi' },
  ]);
});

test('a year of birth in the future is refused', async () => {
  await importFile(FAMILY_TEXT);
  await pressButton('Correct Soli');

  await enterText('Year', '2051');
  await pressButton('Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be in the future/);
});

test('Back asks before it discards the choices', async () => {
  await importFile(FAMILY_TEXT);
  await pressButton('Untick all');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a widget link asks before it discards the choices', async () => {
  const { services } = await importFile(FAMILY_TEXT);
  await pressButton('Untick all');

  await performAction(() => services.links.emit('divo://today'));

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

describe('"Change columns" after a choice', () => {
  async function pressChangeColumns() {
    await importFile(FAMILY_TEXT);
    await pressControl('checkbox', /^Soli/);
    await pressButton('Change columns');
  }

  test('keeps the choice on "Keep editing"', async () => {
    await pressChangeColumns();

    await pressButton('Keep editing');

    expect(screen.getByText('1 event to add')).toBeVisible();
  });

  test('opens the columns on "Discard"', async () => {
    await pressChangeColumns();

    await pressButton('Discard');

    expect(screen.getByText('What is in each column?')).toBeVisible();
  });
});

describe('an event that Divo has with another date', () => {
  const listDates = events => events.map(({ date }) => date).sort();

  async function importWithChoice(optionName, confirmLabel) {
    const app = await importFile(FAMILY_TEXT, {
      events: [buildEvent({ title: 'Soli', date: '1951-07-25' })],
    });
    await pressControl('radio', 'Different (1)');
    await pressControl('radio', optionName);
    await confirmImport(confirmLabel);
    return app;
  }

  test.each([
    ['On this phone', 'Add 1 event', ['1951-07-25', '1955-02-14']],
    ['In the file', 'Save 2 events', ['1951-07-23', '1955-02-14']],
    ['Keep both', 'Add 2 events', ['1951-07-23', '1951-07-25', '1955-02-14']],
  ])('follows the choice "%s"', async (optionName, confirmLabel, expectedDates) => {
    const { getEvents } = await importWithChoice(optionName, confirmLabel);

    expect(listDates(getEvents())).toEqual(expectedDates);
  });

  test('is all that remains, with its old date, after Undo', async () => {
    const { getEvents } = await importWithChoice('In the file', 'Save 2 events');

    await pressButton('Undo this import');

    expect(listDates(getEvents())).toEqual(['1951-07-25']);
  });
});

test('pasted rows with no header import after a question about columns and one about dates', async () => {
  const { getEvents } = await openTransfer();
  await pressButton(/^Paste a list/);
  await enterText('Names and dates', 'Jal\t03/07/1998\nDhun\t04/01/2003');
  await pressButton('Continue');
  await screen.findByText('What is in each column?');

  await pressButton(/^Column 2/);
  await pressControl('radio', 'Date of passing');
  await pressButton('Continue');
  await screen.findByText('Which day is 03/07/1998?');
  await pressButton('7 March');
  await confirmImport('Add 2 events');

  expect(getEvents()).toMatchObject([
    { type: 'remembrance', date: '1998-03-07' },
    { type: 'remembrance', date: '2003-04-01' },
  ]);
});
