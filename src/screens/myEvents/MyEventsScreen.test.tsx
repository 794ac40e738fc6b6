import { screen } from '@testing-library/react-native';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { getStoredEvents, selectFieldOption } from '../../../tests/support/eventActions';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

const RUSTOM = buildEvent({ title: 'Rustom', date: '1964-08-20', repeat: 'yearlyGregorian' });
const GOOL = buildEvent({
  title: 'Gool',
  date: '2024-03-02',
  repeat: 'yearlyGregorian',
  isYearKnown: false,
  reminders: [0],
});
const HOMI = buildEvent({ title: 'Homi', type: 'remembrance', date: '2010-01-23' });
const EVENTS = [RUSTOM, GOOL, HOMI];

async function openMyEvents(events = EVENTS, tabName = 'More') {
  const app = await launchApp({ events });
  await openTab(tabName);
  await pressButton(/^My events/);
  return app;
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

function listShownTitles() {
  return screen.queryAllByText(/^(Rustom|Gool|Homi)$/).map(({ props }) => props.children);
}

function getFieldByTitle(runtime, field) {
  return Object.fromEntries(getStoredEvents(runtime).map(event => [event.title, event[field]]));
}

function listStoredTitles(runtime) {
  return getStoredEvents(runtime)
    .map(({ title }) => title)
    .sort();
}

test.each(['More', 'Agenda'])('opens from %s with everyone by name', async tabName => {
  await openMyEvents(EVENTS, tabName);

  expect(listShownTitles()).toEqual(['Gool', 'Homi', 'Rustom']);
});

test('sorts by next date', async () => {
  await openMyEvents();

  await selectFieldOption('Sort by', 'Next date');

  expect(listShownTitles()).toEqual(['Rustom', 'Homi', 'Gool']);
});

test('renders only the first rows of a long list', async () => {
  await openMyEvents(buildSampleEvents(300));

  await pressButton('Select');

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});

test('Back ends the selection and keeps the list open', async () => {
  await openMyEvents();
  await pressButton('Select');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Select' })).toBeVisible();
});

test('a widget link leaves the list during a selection', async () => {
  const { services } = await openMyEvents();
  await pressButton('Select');

  await performAction(() => services.links.emit('divo://today'));

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

describe('a deletion', () => {
  test('spares a selected event that the filter hides', async () => {
    await openMyEvents();
    await pressButtons('Select', 'Select all');
    await selectFieldOption('Show', 'Birthdays');

    await pressButtons('Delete', 'Delete 2 events');

    expect(listShownTitles()).toEqual(['Homi']);
  });

  test('is undone at once', async () => {
    const { runtime } = await openMyEvents();
    await pressButtons('Select', 'Select all', 'Delete', 'Delete 3 events');

    await pressButton('Undo');

    expect(listStoredTitles(runtime)).toEqual(['Gool', 'Homi', 'Rustom']);
  });

  test('is reported when it fails', async () => {
    const { services } = await openMyEvents();
    await pressButton('Select');
    await pressControl('checkbox', /^Homi/);
    services.storage.failures.write = true;

    await pressButtons('Delete', 'Delete 1 event');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing was changed/);
  });

  test('keeps the selection when it fails', async () => {
    const { services } = await openMyEvents();
    await pressButton('Select');
    await pressControl('checkbox', /^Homi/);
    services.storage.failures.write = true;

    await pressButtons('Delete', 'Delete 1 event');

    expect(screen.getByRole('checkbox', { name: /^Homi/ })).toBeChecked();
  });

  test('of the likely duplicates keeps the more complete event', async () => {
    const copy = buildEvent({
      title: 'Birthday of Rustom',
      date: '2023-08-20',
      repeat: 'yearlyGregorian',
      isYearKnown: false,
    });
    const { runtime } = await openMyEvents([copy, ...EVENTS]);

    await pressButtons('Compare them', 'Select', 'Select duplicates', 'Delete', 'Delete 1 event');

    expect(listStoredTitles(runtime)).toEqual(['Gool', 'Homi', 'Rustom']);
  });
});

describe('an addition', () => {
  async function applyAdditionToAllEvents(additionName) {
    const { runtime } = await openMyEvents();
    await pressButtons('Select', 'Select all', 'Add…', additionName);
    return runtime;
  }

  test('gives a Roj birthday only to a birthday with a year', async () => {
    const runtime = await applyAdditionToAllEvents(/^Add Roj birthdays/);

    expect(getFieldByTitle(runtime, 'repeat')).toEqual({
      Rustom: 'yearlyGregorianAndParsi',
      Gool: 'yearlyGregorian',
      Homi: 'yearlyParsi',
    });
  });

  test('gives the usual reminders only to events that have none', async () => {
    const runtime = await applyAdditionToAllEvents(/^Add reminders/);

    expect(getFieldByTitle(runtime, 'reminders')).toEqual({
      Rustom: [780, 0],
      Gool: [0],
      Homi: [10_080, 780, 0],
    });
  });

  test('is undone, except for an event that was edited since', async () => {
    const runtime = await applyAdditionToAllEvents(/^Add reminders/);
    await performAction(() => runtime.eventStore.saveEvents([{ ...HOMI, reminders: [1440] }]));

    await pressButton('Undo');

    expect(getFieldByTitle(runtime, 'reminders')).toEqual({ Rustom: [], Gool: [0], Homi: [1440] });
  });
});
